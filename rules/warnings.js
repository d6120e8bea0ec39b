import { formatDistance, formatList, tripMeterOf } from "./format.js";
import { ANY_READER } from "./reader.js";
import { darknessText } from "./timetable.js";

/** Each kind of warning on a road, the gravest first. */
export const WARNING_LABELS = {
  closed: "Closed on the ride's date",
  ford: "Ford",
  unpaved: "Unpaved",
  ferry: "Ferry",
  toll: "Toll",
  motorway: "Motorway",
  narrow: "Single-track road",
};

/**
 * One line of a ride's list of warnings.
 *
 * @typedef {object} Caution
 * @property {string} kind A key of `WARNING_LABELS`, "fuel" or "dark".
 * @property {string} text
 * @property {import("./route.js").Warning[]} warnings The stretches that it speaks of.
 */

const MOST_LISTED = 2;
const MOST_PLACES = 3;
const MOST_DISTANCES = 8;

/** "Unpaved: 2.0 km near Peel" */
function warningText({ kind, distanceMeters, place, rule }, reader) {
  const near = place ? ` near ${place}` : "";
  if (kind === "ford") return `${WARNING_LABELS.ford}${near}`;
  const stretch = `${formatDistance(distanceMeters, reader)}${near}`;
  return rule
    ? `May be closed: ${stretch}. The map says “${rule}”`
    : `${WARNING_LABELS[kind]}: ${stretch}`;
}

/** "No fuel near the route for 180 km, from 40 km in" */
const fuelGapText = ({ fromMeters, distanceMeters }, reader) =>
  `No fuel near the route for ${formatDistance(distanceMeters, reader)}, from ${
    fromMeters < 1000 ? "the start" : `${formatDistance(fromMeters, reader)} in`
  }`;

function totalText(warnings, reader) {
  const { kind } = warnings[0];
  const places = [...new Set(warnings.map(({ place }) => place))].filter(
    Boolean,
  );
  const named = places.slice(0, MOST_PLACES).join(", ");
  const more = places.length > MOST_PLACES ? " and more" : "";
  const near = named && `, near ${named}${more}`;
  if (kind === "ford") return `${warnings.length} fords${near}`;
  const distanceMeters = warnings.reduce((sum, w) => sum + w.distanceMeters, 0);
  return `${warningText({ kind, distanceMeters }, reader)} in ${warnings.length} stretches${near}`;
}

/** Lines that read the same, as a road ridden out and back does, as one that says how often. */
function withoutRepeats(cautions) {
  return [...new Set(cautions.map(({ text }) => text))].map((text) => {
    const same = cautions.filter((caution) => caution.text === text);
    const times = same.length === 2 ? "twice" : `${same.length} times`;
    return {
      kind: same[0].kind,
      text: same.length > 1 ? `${text} (${times})` : text,
      warnings: same.flatMap(({ warnings }) => warnings),
    };
  });
}

function roadCautionsOf(all, kind, reader, mostListed) {
  const ofKind = all.filter((warning) => warning.kind === kind);
  const one = (warning) => ({
    kind,
    text: warningText(warning, reader),
    warnings: [warning],
  });
  // A total would lose the map's words.
  const quoted = ofKind.filter(({ rule }) => rule).map(one);
  const warnings = ofKind.filter(({ rule }) => !rule);
  return withoutRepeats(
    warnings.length > mostListed
      ? [{ kind, text: totalText(warnings, reader), warnings }, ...quoted]
      : [...warnings.map(one), ...quoted],
  );
}

/**
 * All that a ride or a route warns of, the gravest first. More than
 * `mostListed` stretches of one kind are given as a total.
 *
 * @returns {Caution[]}
 */
export function cautionsOf(ride, reader, mostListed = MOST_LISTED) {
  const { warnings = [], fuelGaps = [], kickoffAt, endPoint } = ride;
  const darkness = kickoffAt && endPoint && darknessText(ride, reader);
  const offRoad = (kind, text) => ({ kind, text, warnings: [] });
  return [
    ...Object.keys(WARNING_LABELS).flatMap((kind) =>
      roadCautionsOf(warnings, kind, reader, mostListed),
    ),
    ...fuelGaps.map((gap) => offRoad("fuel", fuelGapText(gap, reader))),
    ...(darkness ? [offRoad("dark", darkness)] : []),
  ];
}

/**
 * "At 3.1 and 12.4 km from the start": where a caution's stretches begin, as the
 * roadbook counts. Each needs its `atMeters`.
 *
 * @param {Caution} caution
 */
export function cautionWhereText({ warnings }, reader = ANY_READER) {
  const all = warnings.map(({ atMeters }) => tripMeterOf(atMeters, reader));
  const distances = [...new Set(all.sort((a, b) => a - b))];
  const listed = distances.slice(0, MOST_DISTANCES).map((at) => at.toFixed(1));
  const more = distances.length > MOST_DISTANCES ? ", and later" : "";
  return `At ${formatList(listed)} ${reader.units} from the start${more}`;
}
