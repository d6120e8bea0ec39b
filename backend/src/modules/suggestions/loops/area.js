import { LINK_FLAGS, cellRunsAround } from "../../../region/network.js";

/** A loop seldom gets farther from its start than this share of its length. */
const RADIUS_SHARE = 0.33;
const MARGIN_METERS = 5000;
const WIDEST_METERS = 120_000;
/** Past this many links, lanes are read only nearer the start. */
const MOST_LINKS = 30_000;

async function linksWithin(network, center, meters, which, pause) {
  const links = [];
  for (const cells of cellRunsAround(center, meters)) {
    for (const link of network.linksIn(cells, which)) links.push(link);
    await pause();
  }
  return links;
}

/** The links that a loop of about `loopMeters` might use. */
export async function linksAround(network, center, loopMeters, pause) {
  const read = (meters, lanes) =>
    linksWithin(network, center, MARGIN_METERS + meters, { lanes }, pause);
  const radius = Math.min(WIDEST_METERS, RADIUS_SHARE * loopMeters);
  const main = await read(radius, false);
  // There are about as many lanes as other links.
  const room = Math.max(0, MOST_LINKS - main.length) / (main.length + 1);
  return main.concat(await read(radius * Math.sqrt(Math.min(1, room)), true));
}

/**
 * Those of `links` that a plan's options allow, less any with a way in
 * `avoidedWays` or one for which `isShut(way)` holds.
 */
export async function allowedLinks(
  links,
  { style, avoid },
  avoidedWays,
  isShut,
) {
  const shunned =
    (style === "fastest" ? 0 : LINK_FLAGS.motorway) |
    (avoid.includes("tolls") ? LINK_FLAGS.toll : 0);
  const avoided = new Set(avoidedWays);
  const waysOf = (link) => JSON.parse(link.ways);
  const allowed = [];
  for (const link of links) {
    if (link.flags & shunned) continue;
    if (avoided.size > 0 && waysOf(link).some((way) => avoided.has(way)))
      continue;
    const shut =
      link.flags & LINK_FLAGS.dated &&
      (await Promise.all(waysOf(link).map(isShut))).includes(true);
    if (!shut) allowed.push(link);
  }
  return allowed;
}
