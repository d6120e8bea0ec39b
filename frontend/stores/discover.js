import { create } from "zustand";
import {
  DEFAULT_RADIUS_KM,
  LIMITS,
  MINUTE,
  isInBounds,
  isUpcoming,
  metersBetween,
} from "#rules";
import { fetchNearbyRides } from "@/api/rides";
import { currentPosition } from "@/platform/location";
import byKickoff from "@/utils/byKickoff";
import { usePreferencesStore } from "./preferences";
import { loadRegion, useRegionStore } from "./region";
import { keepRides, readFresh } from "./rides";

/** How long a first search waits on the permission prompt before it shows the region's rides. */
const LOCATION_WAIT_MS = 1500;
const POSITION_FRESH_MS = 10 * MINUTE;

/**
 * A search starts from an origin, `{kind, name, lat, lng}`: the typed `place`,
 * or else the `device`, or else the middle of the region. `results` is the last
 * answer: `{origin, radiusKm, fetchedAt, ids, next, outside}`, where `outside` is
 * an origin that the region does not reach.
 */
export const useDiscoverStore = create(() => ({
  place: null,
  device: null,
  radiusKm: DEFAULT_RADIUS_KM,
  results: null,
}));

const { getState, setState } = useDiscoverStore;

let lastAsked = null;

const originOf = (kind, name, { lat, lng }) => ({ kind, name, lat, lng });

/** The rides that a search found, less those that it would not find by what is known of them now. */
export function nearbyRidesOf(
  byId,
  results,
  now,
  radiusKm = results?.radiusKm,
) {
  const isFound = (ride) =>
    ride?.audience === "nearby" &&
    isUpcoming(ride, now) &&
    metersBetween(results.origin, ride.startPoint) <= radiusKm * 1000;
  return (results?.ids ?? [])
    .map((id) => byId[id])
    .filter(isFound)
    .sort(byKickoff);
}

export function restoreSearch(results) {
  const { origin, radiusKm } = results;
  setState({
    results,
    radiusKm,
    place: origin.kind === "place" ? origin : null,
    device: origin.kind === "device" ? origin : null,
  });
}

/** Resolves to whether the device gave its position. */
export async function locate() {
  const position = await currentPosition();
  const device = position && originOf("device", "you", position);
  if (!isSameOrigin(device, getState().device)) setState({ device });
  return Boolean(device);
}

export const choosePlace = (place) =>
  setState({ place: place && originOf("place", place.name, place) });

export const chooseRadius = (radiusKm) => setState({ radiusKm });

const isSameOrigin = (a, b) => a?.lat === b?.lat && a?.lng === b?.lng;

/** The server leaves hidden organizers out, or one with many rides would fill the page. */
function fetchPage(origin, radiusKm, cursor) {
  const hidden = usePreferencesStore
    .getState()
    .hiddenOrganizers.slice(-LIMITS.hiddenOrganizers);
  const except = hidden.map(({ id }) => id).join() || undefined;
  return fetchNearbyRides({ ...origin, radiusKm, cursor, except });
}

/** Pages from the first, until as many rides are held as the reader had scrolled through. */
async function search(origin, radiusKm) {
  const { results } = getState();
  const wanted = isSameOrigin(origin, results?.origin) ? results.ids.length : 0;
  const rides = [];
  let cursor;
  do {
    const page = await fetchPage(origin, radiusKm, cursor);
    rides.push(...page.rides);
    cursor = page.next;
  } while (cursor && rides.length < wanted);
  return { origin, radiusKm, rides, next: cursor };
}

async function searchFromReader() {
  const { place, device, radiusKm } = getState();
  const { region } = useRegionStore.getState();
  const searchRegion = () =>
    search(originOf("region", region.name, region.center), radiusKm);
  const origin = place ?? device;
  if (!origin) return searchRegion();
  const found = await search(origin, radiusKm);
  return found.rides.length === 0 && !isInBounds(origin, region.bounds)
    ? { ...(await searchRegion()), outside: origin }
    : found;
}

/** Asks once a launch, and again now and then if the device answered, as riders move. */
async function followDevice() {
  const { device, results } = getState();
  if (lastAsked && !(device && Date.now() - lastAsked > POSITION_FRESH_MS))
    return;
  lastAsked = Date.now();
  const located = locate();
  if (results) return;
  await Promise.race([
    located,
    new Promise((resolve) => setTimeout(resolve, LOCATION_WAIT_MS)),
  ]);
}

export async function loadDiscover() {
  await Promise.all([loadRegion(), followDevice()]);
  const { rides, ...results } = await readFresh(searchFromReader);
  keepRides(rides);
  const ids = rides.map(({ id }) => id);
  setState({ results: { ...results, ids, fetchedAt: Date.now() } });
}

export async function loadMoreRides() {
  const { results } = getState();
  if (!results?.next) return;
  const { origin, radiusKm, next, ids } = results;
  const page = await fetchPage(origin, radiusKm, next);
  if (results !== getState().results) return;
  keepRides(page.rides);
  const all = new Set([...ids, ...page.rides.map(({ id }) => id)]);
  setState({ results: { ...results, ids: [...all], next: page.next } });
}
