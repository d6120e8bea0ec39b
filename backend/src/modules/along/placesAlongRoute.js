const OFFER_REACH_METERS = 1000;
const MOST_OFFERS = 40;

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

/**
 * The places of some kinds near a traced line, each with where it would go
 * among the route's points and the riding time to it.
 */
export default function placesAlongRoute(traced, places, kinds) {
  const { line, along, distanceMeters, marks, secondsAt } = traced;
  const found = places.along(line, along, kinds, OFFER_REACH_METERS);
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
      return {
        ...place,
        insertAt: next < 0 ? marks.length - 1 : next,
        ridingSeconds: Math.round(secondsAt(place.alongMeters)),
      };
    });
}
