import { create } from "zustand";
import { MESSAGES } from "#rules";
import { isOnline } from "./network";
import { findRide, loadRide, saveRsvp, useRidesStore } from "./rides";
import { currentRider, promptSignIn } from "./session";
import { showFailure, showToast } from "./toast";

/** By ride id, the last tap that the server has yet to confirm: true for going. */
export const useRsvpStore = create(() => ({ wanted: {} }));

const wantedFor = (id) => useRsvpStore.getState().wanted[id];

const setWanted = (id, going) =>
  useRsvpStore.setState(({ wanted }) => ({
    wanted: { ...wanted, [id]: going },
  }));

/** The ride as it will be once the rider's last tap is saved. */
export function withRsvp(ride, rider, going) {
  if (!rider || going === undefined || going === Boolean(ride.isGoing))
    return ride;
  const others = (ride.attendees ?? []).filter(({ id }) => id !== rider.id);
  return {
    ...ride,
    isGoing: going,
    attendees: going
      ? [...others, { id: rider.id, displayName: rider.displayName }]
      : others,
    goingCount: ride.goingCount + (going ? 1 : -1),
  };
}

/** Shows the tap at once, with one request in flight. Resolves to whether this call saved it. */
async function send(id, going) {
  const sending = wantedFor(id) !== undefined;
  setWanted(id, going);
  if (sending) return false;
  try {
    for (let sent; sent !== wantedFor(id);) {
      sent = wantedFor(id);
      await saveRsvp(id, sent);
    }
    return true;
  } finally {
    setWanted(id, undefined);
  }
}

/** Sign-in, and then the RSVP. A join is kept as `joining`, which can outlast a reload. */
export const promptForRsvp = (address, going) =>
  promptSignIn({
    then: () => setRsvp(address, going),
    reason: going ? "Sign in to join this ride" : "Sign in to cancel your RSVP",
    joining: going ? address : undefined,
  });

/**
 * Sets whether the rider is going to the ride at `address`, an `{id}` or a
 * `{slug}`. A guest's tap waits for sign-in. Resolves to whether it was saved.
 */
export async function setRsvp(address, going) {
  const rider = currentRider();
  try {
    if (!isOnline()) showFailure({ message: MESSAGES.offline });
    else if (!rider) promptForRsvp(address, going);
    else {
      const ride =
        findRide(useRidesStore.getState().byId, address) ??
        (await loadRide(address));
      return ride.organizerId !== rider.id && (await send(ride.id, going));
    }
  } catch (error) {
    if (error.status === 401) promptForRsvp(address, going);
    else
      showToast({
        title: MESSAGES.rsvpFailed,
        text: error.message,
        tone: "danger",
      });
  }
  return false;
}
