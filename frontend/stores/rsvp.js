import { create } from "zustand";
import { MESSAGES } from "#rules";
import { putRsvp } from "@/api/rides";
import { isOnline } from "./network";
import { keepWritten, useRidesStore } from "./rides";
import { currentRider, promptSignIn } from "./session";
import { showFailure, showToast } from "./toast";

/** By ride id, the last tap that the server has yet to confirm: true for going. */
export const useRsvpStore = create(() => ({ wanted: {} }));

const wantedFor = (id) => useRsvpStore.getState().wanted[id];

const setWanted = (id, going) =>
  useRsvpStore.setState(({ wanted }) => ({
    wanted: { ...wanted, [id]: going },
  }));

export const isGoing = (ride, rider) =>
  Boolean(ride.attendees?.some(({ id }) => id === rider?.id));

/** The ride as it will be once the rider's last tap is saved. */
export function withRsvp(ride, rider, going) {
  if (!rider || going === undefined || going === isGoing(ride, rider))
    return ride;
  const others = (ride.attendees ?? []).filter(({ id }) => id !== rider.id);
  return {
    ...ride,
    attendees: going
      ? [...others, { id: rider.id, displayName: rider.displayName }]
      : others,
    goingCount: ride.goingCount + (going ? 1 : -1),
  };
}

async function sendUntilSettled(id) {
  for (let sent; sent !== wantedFor(id);) {
    sent = wantedFor(id);
    const { goingCount, attendees } = await putRsvp(id, sent);
    keepWritten({
      ...useRidesStore.getState().byId[id],
      goingCount,
      attendees,
    });
  }
}

/** Shows the tap at once and saves it, with one request in flight. A guest's tap waits for sign-in. */
export async function setRsvp(id, going) {
  if (!isOnline()) return showFailure({ message: MESSAGES.offline });
  const afterSignIn = {
    then: () => setRsvp(id, going),
    reason: "Sign in to join this ride",
  };
  const rider = currentRider();
  if (!rider) return promptSignIn(afterSignIn);
  if (useRidesStore.getState().byId[id].organizerId === rider.id) return;

  const sending = wantedFor(id) !== undefined;
  setWanted(id, going);
  if (sending) return;
  try {
    await sendUntilSettled(id);
  } catch (error) {
    if (error.status === 401) promptSignIn(afterSignIn);
    else
      showToast({
        title: MESSAGES.rsvpFailed,
        text: error.message,
        tone: "danger",
      });
  } finally {
    setWanted(id, undefined);
  }
}
