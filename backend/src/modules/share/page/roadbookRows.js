import {
  JUNCTION_LABELS,
  TURN_LABELS,
  WARNING_LABELS,
  formatDistance,
  formatRoad,
  tripMeterOf,
} from "#rules";
import { markup } from "../../../utils/markup.js";
import { timetableTextsOf } from "../wording.js";
import { icon } from "./icons.js";
import junctionSketch from "./junctionSketch.js";
import { marker } from "./timetableCard.js";

/**
 * @typedef {object} Row
 * @property {string} kind "stop", "turn" or "hazard".
 * @property {number} meters From the start.
 * @property {object} sign Its picture, as markup.
 * @property {object} words Markup.
 */

const ORDINALS = ["th", "st", "nd", "rd"];
const COMPASS = [
  "north",
  "north-east",
  "east",
  "south-east",
  "south",
  "south-west",
  "west",
  "north-west",
];
/** A shorter gap is given in metres or yards, since tenths are too coarse for it. */
const CLOSE_METERS = 85;
const SAME_SPOT_METERS = 5;

const roadWords = ({ road, roadName }) =>
  markup`<b><bdi>${formatRoad(road)}</bdi></b>${roadName && markup` <bdi class="name">${roadName}</bdi>`}`;

function junctionText({ turn, exit, junction }) {
  const name = JUNCTION_LABELS[junction];
  return exit ? (name ?? turn) : name && `at the ${name}`;
}

/** @returns {Row} */
function turnRow(cue, i, cues) {
  const { atMeters, turn, exit, road, crosses, place, toward, sketch } = cue;
  const label = exit
    ? `${exit}${ORDINALS[exit] ?? "th"} exit`
    : TURN_LABELS[turn];
  const details = [
    junctionText(cue),
    crosses && `over ${formatRoad(crosses)}`,
    // Several turns through one town name it once.
    place !== cues[i - 1]?.place && place && `near ${place}`,
    toward && `toward ${toward}`,
  ].filter(Boolean);
  return {
    kind: "turn",
    meters: atMeters,
    sign: sketch ? junctionSketch(sketch) : icon(turn),
    words: markup`${label}${road && markup` ${roadWords(cue)}`} ${details.length > 0 && markup`<small><bdi>${details.join(", ")}</bdi></small>`}`,
  };
}

/** `cue` is the turn at the place itself, if there is one. */
function departureWords(departure, isStart, cue) {
  const { bearing, road, toward } = departure;
  let verb = isStart || cue ? "Set off" : "Carry on";
  if (cue?.turn === "uTurn") verb = "Turn round and go";
  const heading = COMPASS[Math.round(bearing / 45) % COMPASS.length];
  return markup`<span class="departure"><b>${verb} ${heading}</b>${road && markup` on ${roadWords(departure)}`}${toward && markup`, toward <bdi>${toward}</bdi>`}</span>`;
}

/** @returns {Row} */
function stopRow({ place, label, time, what }, i, view) {
  const { meters } = view.placeMarks[i];
  const departure = view.departures?.[i];
  const cue = view.cues.find((each) => isAt(each, meters));
  return {
    kind: "stop",
    meters,
    sign: marker(label),
    words: markup`<b dir="auto">${place.name}</b>
      <small><b>${time}</b> · ${what}</small>
      ${departure && departureWords(departure, i === 0, cue)}`,
  };
}

/** A stop's distance and a cue's are rounded apart. */
const isAt = ({ atMeters }, meters) => Math.abs(atMeters - meters) <= 1;

/** @returns {Row} */
function hazardRow({ kind, atMeters, distanceMeters, rule }, reader) {
  const label = rule ? "May be closed" : WARNING_LABELS[kind];
  return {
    kind: "hazard",
    meters: atMeters,
    sign: icon("warning"),
    words: markup`<b>${label}</b> ${kind !== "ford" && markup`<small>for ${formatDistance(distanceMeters, reader)}</small>`}`,
  };
}

/** The stops, turns and hazards in riding order. What lies at a stop comes after it, as the way out. */
function rowsOf({ view, reader }) {
  const stops = timetableTextsOf(view, reader).map((row, i) =>
    stopRow(row, i, view),
  );
  const finish = stops.pop();
  const stopAt = (cue) => stops.find(({ meters }) => isAt(cue, meters));
  const isToldByStop = (cue) =>
    cue.turn === "uTurn" && view.departures?.length > 0 && stopAt(cue);
  const turns = view.cues
    .filter((cue) => !isToldByStop(cue))
    .map((cue) => ({ ...cue, atMeters: stopAt(cue)?.meters ?? cue.atMeters }))
    .map(turnRow);
  // A ferry has a cue of its own.
  const hazards = view.warnings
    .filter(({ kind }) => kind !== "ferry")
    .map((warning) => hazardRow(warning, reader));
  return [...stops, ...turns, ...hazards]
    .sort((a, b) => a.meters - b.meters)
    .concat(finish);
}

/**
 * A ride's rows, each with its distances as text: the `trip` from the last stop,
 * the `gap` from the row before, and the `total` from the start.
 */
export default function roadbookRowsOf(page) {
  const { reader } = page;
  let [zero, before] = [0, 0];
  const tripAt = (meters) => tripMeterOf(meters - zero, reader);
  function gapTo(meters) {
    const [gap, shown] = [meters - before, tripAt(meters) - tripAt(before)];
    if (gap < SAME_SPOT_METERS) return "";
    return gap >= CLOSE_METERS && shown > 0
      ? `+${shown.toFixed(1)}`
      : `+${formatDistance(gap, reader)}`;
  }
  return rowsOf(page).map((row) => {
    const meters = Math.max(before, row.meters);
    const distances = {
      trip: tripAt(meters).toFixed(1),
      gap: gapTo(meters),
      total: tripMeterOf(meters, reader).toFixed(1),
    };
    before = meters;
    if (row.kind === "stop") zero = meters;
    return { ...row, ...distances };
  });
}
