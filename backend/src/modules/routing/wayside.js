import { decodePolyline, distancesAlong } from "#rules";

const FUEL_RANGE_METERS = 150_000;
const FUEL_REACH_METERS = 2000;
const OFFER_REACH_METERS = 1000;
const MOST_OFFERS = 40;

function placesAlong(places, polyline, kinds, meters) {
  const line = decodePolyline(polyline);
  return places.along(line, distancesAlong(line), kinds, meters);
}

/** Each run of 150 km or more with no fuel station near the line. */
export function fuelGapsOf({ polyline, distanceMeters }, places) {
  if (distanceMeters < FUEL_RANGE_METERS) return [];
  const stations = placesAlong(places, polyline, ["fuel"], FUEL_REACH_METERS);
  const fills = [
    0,
    ...stations.map((station) => station.alongMeters),
    distanceMeters,
  ];
  return fills
    .slice(1)
    .map((meters, i) => ({
      fromMeters: fills[i],
      distanceMeters: meters - fills[i],
    }))
    .filter((gap) => gap.distanceMeters >= FUEL_RANGE_METERS);
}

/** A town's many cafés must not crowd out the only one on the mountain. */
function spreadOut(offers, distanceMeters) {
  if (offers.length <= MOST_OFFERS) return offers;
  const countIn = new Map();
  const turnOf = new Map();
  for (const offer of offers.toSorted((a, b) => a.offMeters - b.offMeters)) {
    const part = Math.floor((offer.alongMeters / distanceMeters) * MOST_OFFERS);
    countIn.set(part, (countIn.get(part) ?? 0) + 1);
    turnOf.set(offer, countIn.get(part));
  }
  return [...turnOf.keys()]
    .sort((a, b) => turnOf.get(a) - turnOf.get(b))
    .slice(0, MOST_OFFERS);
}

/** Fuel and cafés near the line, each with where it would go among the route's points. */
export function offersAlong({ polyline, distanceMeters, marks }, places) {
  const kinds = ["fuel", "cafe"];
  const found = placesAlong(places, polyline, kinds, OFFER_REACH_METERS);
  return kinds
    .flatMap((kind) =>
      spreadOut(
        found.filter((place) => place.kind === kind),
        distanceMeters,
      ),
    )
    .sort((a, b) => a.alongMeters - b.alongMeters)
    .map((place) => {
      const next = marks.findIndex((mark) => mark.meters > place.alongMeters);
      return { ...place, insertAt: next < 0 ? marks.length - 1 : next };
    });
}
