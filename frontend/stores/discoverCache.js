import Joi from "joi";
import { FIELDS, RADII_KM } from "#rules";
import { readStored, writeStored } from "@/platform/storage";

const KEY = "lastDiscover";
const MAX_RIDES = 60;

const text = Joi.string();
const number = Joi.number().unsafe();
const listOf = (item) => Joi.array().items(item);
const place = Joi.object({ name: text, lat: FIELDS.lat, lng: FIELDS.lng });

const ride = Joi.object({
  id: text,
  revision: number,
  title: text,
  kickoffAt: text,
  zone: {
    spans: listOf({ from: number, offsetMinutes: number, label: text }).min(1),
  },
  startPoint: place,
  endPoint: place,
  stops: listOf(place.optional()),
  legs: listOf({ distanceMeters: number, durationSeconds: number }).length(
    Joi.ref("stops.length", { adjust: (stops) => stops + 1 }),
  ),
  distanceMeters: number,
  durationSeconds: number,
  goingCount: number,
  organizer: { displayName: text },
});

const cacheSchema = Joi.object({
  origin: place.keys({ kind: Joi.valid("device", "place", "region") }),
  radiusKm: Joi.valid(...RADII_KM),
  fetchedAt: number,
  rides: listOf(ride.optional()),
}).prefs({ presence: "required" });

/** The last search and its rides, or null. */
export const readDiscoverCache = () => readStored(KEY, cacheSchema);

export const writeDiscoverCache = ({ origin, radiusKm, rides }) =>
  writeStored(KEY, {
    origin,
    radiusKm,
    fetchedAt: Date.now(),
    rides: rides.slice(0, MAX_RIDES),
  });
