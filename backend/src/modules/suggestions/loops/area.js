import { boundsOf, metersBetween } from "#rules";
import { LINK_FLAGS, cellRunsAround, waysOf } from "../../../region/network.js";

/** A loop seldom gets farther from its start than this share of its length. */
const RADIUS_SHARE = 0.33;
const MARGIN_METERS = 5000;
const WIDEST_METERS = 120_000;
/** Past this many links, lanes are read only nearer the start. */
const MOST_LINKS = 20_000;
/** A ride may be slower than was guessed. */
const SLOW_RIDE = 1.25;

async function linksWithin(network, center, meters, which, pause) {
  const links = [];
  for (const cells of cellRunsAround(center, meters)) {
    for (const link of network.linksIn(cells, which)) links.push(link);
    await pause();
  }
  return links;
}

/** The links that a wish's ride might use. */
export async function linksAround(network, wish, pause) {
  const [west, south, east, north] = boundsOf([
    ...wish.places,
    ...wish.rideRoads,
  ]);
  const center = { lat: (south + north) / 2, lng: (west + east) / 2 };
  const toCorner = metersBetween(center, { lat: south, lng: west });
  const read = (meters, lanes) =>
    linksWithin(network, center, MARGIN_METERS + meters, { lanes }, pause);
  const radius = Math.min(
    WIDEST_METERS,
    Math.hypot(toCorner, RADIUS_SHARE * wish.aboutMeters),
  );
  const main = await read(radius, false);
  // There are about as many lanes as other links.
  const room = Math.max(0, MOST_LINKS - main.length) / (main.length + 1);
  return main.concat(await read(radius * Math.sqrt(Math.min(1, room)), true));
}

/**
 * The ids of the links that are `shunned`, which the router too keeps off, and of
 * those `shut` on the day, which it knows nothing of.
 */
export async function unwantedAmong(links, wish, { router, isShut }) {
  const { style, avoid, avoidRoads } = wish.options;
  const flags =
    (style === "fastest" ? 0 : LINK_FLAGS.motorway) |
    (avoid.includes("tolls") ? LINK_FLAGS.toll : 0) |
    (avoid.includes("singleTrack") ? LINK_FLAGS.narrow : 0);
  const avoided = new Set(await router.waysAvoided(avoidRoads));
  const [shunned, shut] = [new Set(), new Set()];
  for (const link of links) {
    const isAvoided =
      avoided.size > 0 && waysOf(link).some((way) => avoided.has(way));
    if (isAvoided || link.flags & flags) shunned.add(link.id);
    if (!(link.flags & LINK_FLAGS.dated)) continue;
    for (const way of waysOf(link))
      if (await isShut(way, SLOW_RIDE * wish.aboutSeconds)) shut.add(link.id);
  }
  return { shunned, shut };
}
