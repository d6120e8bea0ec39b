import { formatDuration } from "#rules";
import { MARKS, WANTED } from "../marks.js";

const ORDINALS = ["first", "second", "third"];

const NO_ROADS =
  "The map has too few open, paved roads here to make a loop. Try another start.";

const FAULTS = {
  closed: "uses a road that may be shut at that time",
  ferry: "takes a ferry",
  unpaved: "is partly unpaved",
  ford: "crosses a ford",
  motorway: "uses a motorway",
  toll: "has a toll",
  narrow: "has some single track",
};

function faultNote([{ faults }]) {
  const has = Object.keys(FAULTS).find((kind) =>
    faults.some((fault) => fault.kind === kind),
  );
  return has && `Every way that was found ${FAULTS[has]}.`;
}

/** `[subject, isOne]` for the loops that pass a test, as in "the second and third", or null for none. */
function subjectOf(loops, test) {
  const ordinals = ORDINALS.filter((_, i) => loops[i] && test(loops[i]));
  if (ordinals.length === 0) return null;
  const isOne = ordinals.length === 1;
  const all = isOne ? "this one" : "these";
  return [
    ordinals.length === loops.length ? all : `the ${ordinals.join(" and ")}`,
    isOne,
  ];
}

function retracingNote(loops) {
  const [which, isOne] =
    subjectOf(loops, ({ retraced }) => retraced > MARKS.retraced) ?? [];
  return (
    which &&
    `Too few roads from here join up, so ${which} ${isOne ? "rides" : "ride"} part of the way twice.`
  );
}

function lengthNote(loops) {
  const misses = [
    ["shorter", subjectOf(loops, ({ off }) => off < -MARKS.off)],
    ["longer", subjectOf(loops, ({ off }) => off > MARKS.off)],
  ]
    .filter(([, subject]) => subject)
    .map(
      ([word, [which, isOne]]) => `${which} ${isOne ? "is" : "are"} ${word}`,
    );
  if (misses.length === 0) return null;
  const why = loops.every(({ off }) => off < -MARKS.off)
    ? "There are too few roads here for so long a ride without laps"
    : "The roads from here leave little choice of length";
  return `${why}, so ${misses.join(" and ")} than you asked.`;
}

/** For a wish whose fixed parts are more than its size. */
function neededNote(loops, { places, rideRoads }) {
  const seconds = Math.min(...loops.map(({ route }) => route.durationSeconds));
  const parts = [
    places.length > 2 && (places.length > 3 ? "stops" : "stop"),
    rideRoads.length > 0 && (rideRoads.length > 1 ? "roads" : "road"),
  ].filter(Boolean);
  const what =
    parts.length > 0 ? `by your ${parts.join(" and ")}` : "to your finish";
  return `The way ${what} needs ${formatDuration(seconds)} of riding, which is longer than you asked.`;
}

function countNote({ length }) {
  if (length >= WANTED) return null;
  return length === 1
    ? "No other good ride was found that differs enough."
    : "No good third ride was found that differs enough.";
}

const headingNote = (loops) =>
  loops.every(({ onCourse }) => onCourse <= 0) &&
  "Too few roads lead in that direction from here.";

/** Says how and why some loops, best first, are less than was asked. Undefined when they are not. */
export default function noteOn({ rides: loops, isTooMuch }, wish) {
  if (loops.length === 0) return NO_ROADS;
  const notes = [
    ...(isTooMuch ? [neededNote] : [retracingNote, lengthNote, countNote]),
    headingNote,
    faultNote,
  ].map((note) => note(loops, wish));
  return notes.filter(Boolean).join(" ") || undefined;
}
