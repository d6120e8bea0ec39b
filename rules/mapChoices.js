import { distancesAlong, pointAlong } from "./geo.js";
import { PALETTE } from "./palette.js";

/**
 * A line on offer: a suggested loop, or another way for a leg.
 *
 * @typedef {object} Choice
 * @property {string | number} id
 * @property {import("./geo.js").Position[]} line
 * @property {string} label A few characters, shown on the line.
 * @property {boolean} [selected]
 * @property {boolean} [present] It is the route as it stands, so it needs no line of its own.
 */

/** None is the route's blue or a warning's amber or red, and each bears white text. */
const COLORS = ["#7c3aed", "#0f766e", "#9a5b13", "#475569"];
const WIDTH = 4;
const SELECTED_WIDTH = 6;
/** Where choices share a road, each shows as this much edge under the one above. */
const SHARED_EDGE = 3;
const CASING = 3;

/** Each choice's colour, for its line and for its row in a list. It goes by the place in the list. */
export const choiceColorsOf = (choices) =>
  choices.map(({ present }, i) =>
    present ? PALETTE.primary : COLORS[i % COLORS.length],
  );

/** A name for each step of a line. Lines from one router share the points of a shared road. */
function stepsOf(line) {
  const names = line.map(({ lat, lng }) => `${lat} ${lng}`);
  return names.slice(1).map((name, i) => [name, names[i]].sort().join());
}

/** A line cut wherever the value of its steps changes. */
function stretchesOf(line, values) {
  const stretches = [];
  values.forEach((value, i) => {
    if (i === 0 || value !== values[i - 1])
      stretches.push({ value, line: [line[i]] });
    stretches.at(-1).line.push(line[i + 1]);
  });
  return stretches;
}

/** The middle of the longest stretch that the fewest others share. */
function labelSpotOf({ line, steps }, sharers) {
  const [{ line: best, along }] = stretchesOf(line, steps.map(sharers))
    .map((stretch) => ({ ...stretch, along: distancesAlong(stretch.line) }))
    .sort((a, b) => a.value - b.value || b.along.at(-1) - a.along.at(-1));
  const { lat, lng } = pointAlong(best, along.at(-1) / 2, along);
  return { lat, lng };
}

/**
 * Choices as `strokes`, bottom first, which go under those of the route, and
 * `labels`. The selected one lies on top of the others, and then the first.
 */
export function choiceDrawingOf(choices, routeLine) {
  const colors = choiceColorsOf(choices);
  const drawn = choices
    .map((choice, i) => ({ ...choice, color: colors[i] }))
    .filter(({ line }) => line.length > 1)
    .map((choice) => ({ ...choice, steps: stepsOf(choice.line) }));
  if (drawn.length === 0) return { strokes: [], labels: [] };

  const offered = drawn.filter(({ present }) => !present);
  const routeSteps = new Set(stepsOf(routeLine));
  const widthAbove = new Map();
  const strokes = [
    ...offered.filter(({ selected }) => selected),
    ...offered.filter(({ selected }) => !selected),
  ].flatMap(({ line, steps, color, selected }) => {
    const own = selected ? SELECTED_WIDTH : WIDTH;
    const widths = steps.map((step) =>
      widthAbove.has(step) && !routeSteps.has(step)
        ? widthAbove.get(step) + SHARED_EDGE
        : own,
    );
    steps.forEach((step, i) => widthAbove.set(step, widths[i]));
    return stretchesOf(line, widths).map(({ value: width, line: stretch }) => ({
      kind: "choice",
      color,
      width,
      line: stretch,
    }));
  });
  strokes.reverse();
  const casings = strokes.map(({ width, line }) => ({
    kind: "casing",
    color: PALETTE.ground,
    width: width + CASING,
    line,
  }));

  const users = [routeSteps, ...offered.map(({ steps }) => new Set(steps))];
  const sharers = (step) => users.filter((steps) => steps.has(step)).length;
  const labels = drawn.map((choice) => {
    const { id, label, color, selected = false } = choice;
    return { id, label, color, selected, ...labelSpotOf(choice, sharers) };
  });
  return { strokes: [...casings, ...strokes], labels };
}
