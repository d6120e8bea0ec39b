import { gzipSync } from "node:zlib";
import { DAY, distancesAlong, encodePolyline, toIso } from "#rules";
import { zoneOf } from "../../src/lib/timeZones.js";
import { pinsByShape } from "../../src/modules/fitting/services.js";
import createShareService from "../../src/modules/share/services.js";

/** Sun 6 Jun 2027, 09:15 BST. */
export const KICKOFF = Date.parse("2027-06-06T08:15:00Z");
export const SLUG = "AbCdEfGh23";

/** Text that is markup or a separator in one format or another. */
export const AWKWARD = `<b a="1">&amp;', ;\\ ]]> \${x} é 黄山 🏍️`;

/** A winding line through some places, and the index at which it passes each. */
function windingLine(places, pointsPerLeg = 200) {
  const line = places.slice(1).flatMap((to, leg) =>
    Array.from({ length: pointsPerLeg }, (_, i) => {
      const [from, share] = [places[leg], i / pointsPerLeg];
      const swing = 0.06 * Math.sin(share * 6 * Math.PI);
      const [north, east] = [to.lat - from.lat, to.lng - from.lng];
      return {
        lat: from.lat + north * share + east * swing * 0.6,
        lng: from.lng + east * share - north * swing,
      };
    }),
  );
  return [...line, places.at(-1)];
}

export const PLACES = {
  douglas: { name: "Douglas", lat: 54.1523, lng: -4.4861 },
  peel: { name: "Peel", lat: 54.2221, lng: -4.6912 },
  ramsey: { name: "Ramsey", lat: 54.3212, lng: -4.3845 },
};

/** A ride as the rides service gives it. Each leg takes half an hour. */
export function rideOf({ places, pointsPerLeg = 200, ...fields } = {}) {
  places ??= [
    PLACES.douglas,
    { ...PLACES.peel, pauseMinutes: 45 },
    PLACES.ramsey,
  ];
  const line = windingLine(places, pointsPerLeg);
  const along = distancesAlong(line);
  const legs = places.slice(1).map((_, i) => ({
    distanceMeters: Math.round(
      along[(i + 1) * pointsPerLeg] - along[i * pointsPerLeg],
    ),
    durationSeconds: 1800,
    roads: [],
  }));
  const createdAt = toIso(KICKOFF - 20 * DAY);
  return {
    id: "ride-id",
    organizerId: "organizer-id",
    organizer: { id: "organizer-id", displayName: "Rider A" },
    attendees: [],
    title: "Sunday run",
    notes: "",
    kickoffAt: toIso(KICKOFF),
    meetMinutes: 0,
    timezone: "Europe/Isle_of_Man",
    zone: zoneOf("Europe/Isle_of_Man", createdAt, KICKOFF + 15 * DAY),
    startPoint: places[0],
    stops: places.slice(1, -1),
    endPoint: places.at(-1),
    shapingPoints: [],
    routePolyline: encodePolyline(line),
    distanceMeters: Math.round(along.at(-1)),
    durationSeconds: 1800 * legs.length,
    legs,
    marks: places.map((_, i) => ({
      lineIndex: i * pointsPerLeg,
      meters: Math.round(along[i * pointsPerLeg]),
    })),
    cues: [],
    host: null,
    warnings: [],
    fuelGaps: [],
    bendShare: 0.18,
    goingCount: 3,
    shareSlug: SLUG,
    shareUrl: `https://rides.example.test/r/${SLUG}`,
    revision: 1,
    changes: [],
    sample: false,
    createdAt,
    updatedAt: createdAt,
    canceledAt: null,
    cancelReason: null,
    ...fields,
  };
}

/** The share service with no server, around stand-ins for what it uses. */
export const shareOf = ({ rides, now = KICKOFF, ...others }) =>
  createShareService({
    rides: { stampOf: async () => "1", ...rides },
    map: emptyMap(),
    places: { settlementAt: () => null },
    fitting: { pinsOf: async (ride) => pinsByShape(ride) },
    clock: { now: () => now },
    ...others,
  });

/** What a reader sees of a page, on one line. */
export const textOf = (html) =>
  String(html)
    .split("<body>")[1]
    .replace(/<[^>]+>/g, "")
    .replace(/\s+/g, " ");

/** A map service whose region holds nothing. */
export const emptyMap = () => ({
  info: { id: "empty", sample: false },
  libraryUrl: "/map/lib/",
  tile: () => gzipSync(""),
});
