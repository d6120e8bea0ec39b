import { create } from "zustand";
import * as api from "@/api/rides";
import { randomId } from "@/platform/ids";
import { currentRider, onRiderChange } from "./session";
import { showFailure } from "./toast";

/**
 * A ride as the server last gave it, whole or as a list's card, with what else
 * the app has learnt of it.
 *
 * @typedef {object} KnownRide
 * @property {boolean} [isGoing] Whether the signed-in rider is. A card alone doesn't say.
 * @property {?string} [requestId] The draft that the rider posted it from.
 * @property {boolean} [isRestored] Read from the device, and not yet heard of again.
 */

/**
 * All that the app knows of each ride. Every list and screen is worked out from
 * `byId`. `writes` counts the changes that this app has saved.
 */
export const useRidesStore = create(() => ({ byId: {}, writes: 0 }));

const { getState, setState } = useRidesStore;

export const isWholeRide = (ride) => ride?.routePolyline !== undefined;

/** A ride by its `id` or its link's `slug`. */
export const findRide = (byId, { id, slug }) =>
  id ? byId[id] : Object.values(byId).find((ride) => ride.shareSlug === slug);

const listsRider = ({ attendees }) =>
  attendees?.some(({ id }) => id === currentRider()?.id);

/**
 * A card adds to the whole ride only at the same revision, so an edit never
 * starts from a mix. What the device stored always gives way, since a server
 * restored from a backup has lower revisions.
 */
function merged(known = {}, ride) {
  if (known.revision > ride.revision && !known.isRestored) return known;
  return {
    requestId: known.requestId,
    ...(known.revision === ride.revision && known),
    ...ride,
    isGoing: listsRider(ride) ?? known.isGoing,
    isRestored: false,
  };
}

export function keepRides(rides) {
  const byId = { ...getState().byId };
  for (const ride of rides) byId[ride.id] = merged(byId[ride.id], ride);
  setState({ byId });
}

/** Replaces each known ride with what `change` makes of it, or forgets it for null. */
export function changeRides(change) {
  const rides = Object.values(getState().byId).map(change).filter(Boolean);
  setState({ byId: Object.fromEntries(rides.map((ride) => [ride.id, ride])) });
}

export const forgetRides = (isGone) =>
  changeRides((ride) => (isGone(ride) ? null : ride));

onRiderChange(() =>
  changeRides(({ requestId, ...ride }) => ({
    ...ride,
    isGoing: listsRider(ride),
  })),
);

const countWrite = () => setState(({ writes }) => ({ writes: writes + 1 }));

export function keepWritten(ride) {
  keepRides([ride]);
  countWrite();
  return ride;
}

/** Reads again when a write of ours finished meanwhile, as the answer may predate it. */
export async function readFresh(read) {
  const { writes } = getState();
  const answer = await read();
  return writes === getState().writes ? answer : readFresh(read);
}

export async function loadRide({ id, slug }) {
  try {
    const ride = await readFresh(() =>
      id ? api.fetchRide(id) : api.fetchRideBySlug(slug),
    );
    keepRides([ride]);
    return ride;
  } catch (error) {
    if (error.code === "rideNotFound") {
      forgetRides((ride) => ride.id === id || ride.shareSlug === slug);
    }
    throw error;
  }
}

/** Loads these rides whole. One that fails stays as it was. */
export const refreshRides = (ids) =>
  Promise.allSettled([...new Set(ids)].map((id) => loadRide({ id })));

/** Gives `take` the whole ride, loading it if `ride` is a card, or says why it can't. */
export const withWholeRide = (ride, take) =>
  isWholeRide(ride) ? take(ride) : loadRide(ride).then(take, showFailure);

/** Posts a ride when `id` is null, and otherwise edits it. */
export const saveRide = async (id, body) =>
  keepWritten(await (id ? api.patchRide(id, body) : api.postRide(body)));

export const cancelRide = async (id, reason) =>
  keepWritten(await api.postCancel(id, reason));

export const reportRide = (id, reason) => api.postReport(id, reason);

export async function saveRsvp(id, going) {
  const { goingCount, attendees } = await api.putRsvp(id, going);
  const isGoing = listsRider({ attendees });
  changeRides((ride) =>
    ride.id === id ? { ...ride, goingCount, attendees, isGoing } : ride,
  );
  countWrite();
}

let unanswered = null;

/** The same words sent again after a failure keep their `requestId`, so riders get them once. */
export async function messageRiders(id, message) {
  if (unanswered?.id !== id || unanswered.message !== message) {
    unanswered = { id, message, requestId: randomId() };
  }
  await saveRide(id, { message, requestId: unanswered.requestId });
  unanswered = null;
}
