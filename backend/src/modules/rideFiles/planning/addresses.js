import { LIMITS, clipText } from "#rules";

/** Each costs a search. */
const MOST_SEARCHED = 200;
const MOST_NAMED = 10;

function labelOf({ name, address }) {
  const where = clipText(address, LIMITS.placeName.max);
  return where.startsWith(name) ? `“${where}”` : `“${name}” (${where})`;
}

function listOf(waypoints) {
  const more = waypoints.length - MOST_NAMED;
  return new Intl.ListFormat("en-GB").format([
    ...waypoints.slice(0, MOST_NAMED).map(labelOf),
    ...(more > 0 ? [`${more} more`] : []),
  ]);
}

/**
 * Searches the map for the waypoints that a file gives only an address. Resolves
 * to `found`, the place of each address that has a sure one, and `losses`, which
 * name the rest.
 */
export default async function findAddresses(
  waypoints,
  { places, info, pause },
) {
  const searched = waypoints.slice(0, MOST_SEARCHED);
  const found = new Map();
  for (const { address } of searched) {
    await pause();
    const { name, lat, lng } = places.surePlaceOf(address) ?? {};
    if (name) found.set(address, { name, lat, lng });
  }
  const missing = searched.filter(({ address }) => !found.has(address));
  const losses = [
    {
      count: missing.length,
      note: `The map of ${info.name} has no sure match for ${listOf(missing)}`,
    },
    {
      count: waypoints.length - searched.length,
      note: `The file has ${waypoints.length} addresses, and only the first ${MOST_SEARCHED} were searched for`,
    },
  ];
  return { found, losses: losses.filter(({ count }) => count > 0) };
}
