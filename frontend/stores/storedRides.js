import Joi from "joi";
import { FIELDS, RADII_KM, isCardField, ownFieldsOf } from "#rules";
import { readStored, writeStored } from "@/platform/storage";
import coalesce from "@/utils/coalesce";
import { nearbyRidesOf, restoreSearch, useDiscoverStore } from "./discover";
import { currentMyRides, useMyRidesStore } from "./myRides";
import { useRidesStore } from "./rides";
import { currentRider } from "./session";

const KEY = "lastDiscover";
const MOST_IN_A_LIST = 60;
/** Lines are large, and a browser's few megabytes must leave room for the drafts. */
const MOST_WHOLE = 10;

const text = Joi.string();
const number = Joi.number().unsafe();
const listOf = (item) => Joi.array().items(item);
const someOf = (keys) => listOf(Joi.object(keys).optional());
const place = { name: text, lat: FIELDS.lat, lng: FIELDS.lng };

const ride = {
  id: text,
  revision: number,
  title: text,
  kickoffAt: text,
  zone: {
    spans: listOf({ from: number, offsetMinutes: number, label: text }).min(1),
  },
  startPoint: place,
  endPoint: place,
  stops: someOf(place),
  legs: listOf({ distanceMeters: number, durationSeconds: number }).length(
    Joi.ref("stops.length", { adjust: (stops) => stops + 1 }),
  ),
  distanceMeters: number,
  durationSeconds: number,
  goingCount: number,
  organizer: { displayName: text },
  routePolyline: text.allow("").optional(),
  notes: text.allow("").optional(),
  changes: someOf({ at: text }).optional(),
  warnings: someOf({ kind: text }).optional(),
  attendees: someOf({ id: text, displayName: text }).optional(),
};

/** The last search, its rides and the rider's own. Version 1 has no number, and only the first two. */
const storedSchema = Joi.object({
  version: Joi.valid(2).optional(),
  origin: Joi.object({
    ...place,
    kind: Joi.valid("device", "place", "region"),
  }).allow(null),
  radiusKm: Joi.valid(...RADII_KM),
  fetchedAt: number.allow(null),
  rides: someOf(ride),
  ids: listOf(text.optional()).optional(),
  riderId: text.allow(null).optional(),
  hasMyRides: Joi.boolean().optional(),
}).prefs({ presence: "required" });

const idsOf = (rides) => rides.map(({ id }) => id);

/** Call it once the session is restored. Another account's rides are left out. */
export async function restoreRides() {
  const stored = await readStored(KEY, storedSchema);
  if (!stored) return;
  const { origin, radiusKm, fetchedAt, ids = idsOf(stored.rides) } = stored;
  const isOurs = stored.riderId === currentRider()?.id;
  const rides = isOurs
    ? stored.rides
    : stored.rides
        .filter(({ id }) => ids.includes(id))
        .map(({ isGoing, requestId, ...seenByAnyone }) => seenByAnyone);
  const entries = rides.map((each) => [
    each.id,
    {
      ...each,
      ...ownFieldsOf(each, each.changes ? undefined : isCardField),
      isRestored: true,
    },
  ]);
  useRidesStore.setState({ byId: Object.fromEntries(entries) });
  useMyRidesStore.setState({ isLoaded: isOurs && Boolean(stored.hasMyRides) });
  if (origin) restoreSearch({ origin, radiusKm, fetchedAt, ids });
}

const withoutLine = ({
  routePolyline,
  shapingPoints,
  marks,
  cues,
  departures,
  ...rest
}) => rest;

function storeRides() {
  const { results, radiusKm } = useDiscoverStore.getState();
  const { byId } = useRidesStore.getState();
  const { live, posted } = currentMyRides();
  const lists = [live, nearbyRidesOf(byId, results, Date.now()), posted];
  const [mine, nearby, past] = lists.map((list) =>
    list.slice(0, MOST_IN_A_LIST),
  );
  let lines = 0;
  return writeStored(KEY, {
    version: 2,
    origin: results?.origin ?? null,
    radiusKm: results?.radiusKm ?? radiusKm,
    fetchedAt: results?.fetchedAt ?? null,
    ids: idsOf(nearby),
    riderId: currentRider()?.id ?? null,
    hasMyRides: useMyRidesStore.getState().isLoaded,
    rides: [...new Set([...mine, ...nearby, ...past])].map((each) =>
      each.routePolyline && ++lines > MOST_WHOLE ? withoutLine(each) : each,
    ),
  });
}

/** From now on, the device holds what the lists show. */
export function keepRidesStored() {
  const store = coalesce(storeRides);
  for (const source of [useRidesStore, useMyRidesStore, useDiscoverStore]) {
    source.subscribe(store);
  }
}
