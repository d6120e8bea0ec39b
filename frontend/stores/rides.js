import { create } from "zustand";
import * as api from "@/api/rides";
import { randomId } from "@/platform/ids";
import { onAccountDeleted } from "./deletedAccounts";
import { currentRider, onRiderChange } from "./session";
import { showFailure } from "./toast";

/**
 * A ride as the server last gave it, whole or as a list's card, with what else
 * the app has learnt of it.
 *
 * @typedef {object} KnownRide
 * @property {boolean} [isGoing] Whether the signed-in rider is. A card alone doesn't say.
 * @property {?string} [requestId] The draft that the rider posted it from.
 * @property {string} [unreadNews] The words of a notice that is newer than the rest of this.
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

/** A card brings a count and no names. Names that no longer agree with it are dropped. */
export function withTrueNames({ attendees, ...ride }) {
  const agree =
    attendees?.length === ride.goingCount &&
    listsRider({ attendees }) === Boolean(ride.isGoing);
  return agree ? { ...ride, attendees } : ride;
}

/**
 * A card adds to the whole ride only at the same revision, so an edit never
 * starts from a mix. What the device stored always gives way, since a server
 * restored from a backup has lower revisions.
 */
function merged(known = {}, ride) {
  if (known.revision > ride.revision && !known.isRestored) return known;
  return withTrueNames({
    requestId: known.requestId,
    ...(known.revision === ride.revision && known),
    ...ride,
    isGoing: listsRider(ride) ?? known.isGoing,
    isRestored: false,
    unreadNews: undefined,
  });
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

export const changeRide = (id, change) =>
  changeRides((ride) => (ride.id === id ? { ...ride, ...change(ride) } : ride));

/** A cancel raises the revision, so no reply that was already on its way can undo this. */
export const markCanceled = (id, canceledAt) =>
  changeRide(
    id,
    (ride) =>
      !ride.canceledAt && {
        canceledAt,
        status: "canceled",
        revision: ride.revision + 1,
        isRestored: false,
      },
  );

const forgetRides = (isGone) =>
  changeRides((ride) => (isGone(ride) ? null : ride));

onRiderChange(() =>
  changeRides(({ requestId, ...ride }) => ({
    ...ride,
    isGoing: listsRider(ride),
  })),
);

onAccountDeleted((id) =>
  changeRides((ride) => {
    if (ride.organizerId === id) return null;
    const attendees = ride.attendees?.filter((rider) => rider.id !== id);
    return attendees
      ? { ...ride, attendees, goingCount: attendees.length }
      : ride;
  }),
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

/**
 * Its reply may be lost, so a failure is checked against the ride. Where that
 * fails too, nobody knows, and the failure's `code` is "unanswered".
 */
export async function cancelRide(id, reason) {
  try {
    keepWritten(await api.postCancel(id, reason));
  } catch (error) {
    const ride = await loadRide({ id }).catch(() => null);
    if (ride?.canceledAt) countWrite();
    else throw ride ? error : Object.assign(error, { code: "unanswered" });
  }
}

export const reportRide = (id, reason) => api.postReport(id, reason);

export async function saveRsvp(id, going) {
  const { goingCount, attendees } = await api.putRsvp(id, going);
  const isGoing = listsRider({ attendees });
  changeRide(id, () => ({ goingCount, attendees, isGoing }));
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
