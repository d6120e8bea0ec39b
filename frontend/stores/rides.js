import { create } from "zustand";
import * as api from "@/api/rides";

/**
 * Every ride the app has seen, whole or as a list's card; lists hold only ids.
 * `writes` counts the changes that this app has saved.
 */
export const useRidesStore = create(() => ({ byId: {}, writes: 0 }));

export const isWholeRide = (ride) => ride?.routePolyline !== undefined;

/** A card adds to the whole ride only at the same revision, so an edit never starts from a mix. */
function merged(known, ride) {
  if (known?.revision > ride.revision) return known;
  return known?.revision === ride.revision ? { ...known, ...ride } : ride;
}

export function keepRides(rides) {
  const byId = { ...useRidesStore.getState().byId };
  for (const ride of rides) byId[ride.id] = merged(byId[ride.id], ride);
  useRidesStore.setState({ byId });
}

export function keepWritten(ride) {
  keepRides([ride]);
  useRidesStore.setState(({ writes }) => ({ writes: writes + 1 }));
  return ride;
}

/** Reads again when a write of ours finished meanwhile, as the answer may predate it. */
export async function readFresh(read) {
  const { writes } = useRidesStore.getState();
  const answer = await read();
  return writes === useRidesStore.getState().writes ? answer : readFresh(read);
}

export async function loadRide({ id, slug }) {
  const ride = await readFresh(() =>
    id ? api.fetchRide(id) : api.fetchRideBySlug(slug),
  );
  keepRides([ride]);
  return ride;
}

/** Posts a ride when `id` is null, and otherwise edits it. */
export const saveRide = async (id, body) =>
  keepWritten(await (id ? api.patchRide(id, body) : api.postRide(body)));

export const cancelRide = async (id, reason) =>
  keepWritten(await api.postCancel(id, reason));
