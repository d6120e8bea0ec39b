import { decodePolyline } from "#rules";
import { sharedFile } from "./needs.js";
import { sourceOf } from "./regions.js";

const FAR_METERS = 15_000;

/**
 * Returns `flowOf(routes)`: their `{km, turnsPer100Km, openBends, lanes, knots}`
 * together. The judge comes with the test data, reads only the extract, and needs osmium.
 */
export async function flowJudgeOf(extract) {
  const { judgeOf, totalOf } = await import(sharedFile("tools/flow.mjs"));
  const judge = judgeOf(sourceOf(extract));
  const lineOf = ({ polyline }) =>
    decodePolyline(polyline).map(({ lat, lng }) => [lat, lng]);
  return (routes) => totalOf(routes.map((route) => judge(lineOf(route))));
}

/** By style, the flow of the routes between all pairs of towns over 15 km apart by road. */
export async function flowAmong(towns, flowOf, route) {
  const found = { fastest: [], twisty: [], extraTwisty: [] };
  for (const points of towns.flatMap((a, i) =>
    towns.slice(i + 1).map((b) => [a, b]),
  )) {
    if ((await route({ points })).distanceMeters <= FAR_METERS) continue;
    for (const style in found)
      found[style].push(await route({ points, style }));
  }
  return Object.fromEntries(
    Object.entries(found).map(([style, routes]) => [style, flowOf(routes)]),
  );
}
