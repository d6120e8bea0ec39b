import { create } from "zustand";
import * as api from "@/api/rides";

/** Every ride the app has seen, whole or as a list's card. Lists hold only ids. */
export const useRidesStore = create(() => ({ byId: {} }));

export const isWholeRide = (ride) => Boolean(ride?.routePolyline);

let writes = 0;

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

export function forgetRide(id) {
  const { [id]: _gone, ...byId } = useRidesStore.getState().byId;
  useRidesStore.setState({ byId });
}

export function keepWritten(ride) {
  writes++;
  keepRides([ride]);
  return ride;
}

/** Reads again when a write of ours finished meanwhile, as the answer may predate it. */
export async function readFresh(read) {
  const before = writes;
  const answer = await read();
  return writes === before ? answer : readFresh(read);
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
