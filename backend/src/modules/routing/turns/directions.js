import { decodePolyline, distancesAlong } from "#rules";
import turnsAlong, { otherArmsAt } from "./cues.js";
import legRoadsOf from "../line/legRoads.js";
import { matchSteps } from "../line/matching.js";

/** A line with less than this on the region's roads is from another map. */
const LEAST_MATCHED = 0.9;
const STEPS_A_TURN = 250;
const AT_PLACE_METERS = 300;

/** Each step's `way` and the `others` at its start. Long lines are read in turns, so that other requests get theirs. */
async function stepsOf(line, roads, inTurn) {
  const steps = [];
  const matches = matchSteps(line, roads);
  function readOn() {
    const end = Math.min(steps.length + STEPS_A_TURN, line.length - 1);
    for (let i = steps.length; i < end; i++) {
      const { way, near } = matches.next().value;
      const others = i ? otherArmsAt(line, i, steps[i - 1].way, way, near) : [];
      steps.push({ way, others });
    }
  }
  while (steps.length < line.length - 1) await inTurn(readOn);
  return steps;
}

/** The index of the line at which each leg ends: the mark that its distance reaches, since marks don't say which are stops. */
function legEndsOf({ legs, marks }) {
  let meters = 0;
  return legs.map((leg) => {
    meters += leg.distanceMeters;
    return marks.reduce((a, b) =>
      Math.abs(b.meters - meters) < Math.abs(a.meters - meters) ? b : a,
    ).lineIndex;
  });
}

function placeAt(point, places) {
  const [close] = places.placesNear(point, AT_PLACE_METERS);
  const town = places.settlementAt(point);
  return close?.name ?? (town?.within ? town.name : undefined);
}

/** The settlement that the line reaches by the next cue, if it is a new one. */
function towardOf(point, next, places) {
  const [here, there] = [point, next].map(places.settlementAt);
  return there && there.name !== here?.name ? there.name : undefined;
}

/**
 * A stored route with its legs' roads and its cues, read off its line. Null
 * where the region's roads don't run under that line.
 */
export default async function withDirections(route, { roads, places, inTurn }) {
  const line = decodePolyline(route.polyline);
  const along = distancesAlong(line);
  const steps = await stepsOf(line, roads, inTurn);
  const runs = steps.map(({ way }, i) => ({
    label: way?.label,
    meters: along[i + 1] - along[i],
  }));
  const matched = runs
    .filter(({ label }) => label !== undefined)
    .reduce((sum, { meters }) => sum + meters, 0);
  if (!(matched >= LEAST_MATCHED * along.at(-1))) return null;

  const ends = legEndsOf(route);
  const cues = turnsAlong(line, along, steps, ends).map(
    ({ index, ...turn }, i, all) => {
      const point = line[index];
      const next = line[all[i + 1]?.index ?? line.length - 1];
      const place = placeAt(point, places);
      const toward = towardOf(point, next, places);
      return {
        atMeters: Math.round(along[index]),
        ...point,
        ...turn,
        ...(place && { place }),
        ...(toward && toward !== place && { toward }),
      };
    },
  );
  const legs = route.legs.map((leg, i) =>
    leg.roads?.length
      ? leg
      : { ...leg, roads: legRoadsOf(runs.slice(ends[i - 1] ?? 0, ends[i])) },
  );
  return { ...route, legs, cues };
}
