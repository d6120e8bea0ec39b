import { MARKS, WANTED } from "../marks.js";

const ORDINALS = ["first", "second", "third"];

const NO_ROADS =
  "The map has too few open, paved roads here to make a loop. Try another start.";

/** What the way from the start to the through roads may have. */
const LEAD_FAULTS = {
  closed: "uses a road that may be shut at that time",
  unpaved: "is partly unpaved",
  ford: "crosses a ford",
  motorway: "uses a motorway",
  toll: "has a toll",
};

function leadNote([{ leadFaults }]) {
  const has = Object.keys(LEAD_FAULTS).find((kind) =>
    leadFaults.some((fault) => fault.kind === kind),
  );
  return has && `The way out from this start ${LEAD_FAULTS[has]}.`;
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
    ? "There are too few roads here for so long a ride"
    : "The roads from here leave little choice of length";
  return `${why}, so ${misses.join(" and ")} than you asked.`;
}

function countNote({ length }) {
  if (length >= WANTED) return null;
  return length === 1
    ? "Any other loop would use much the same roads."
    : "A third loop would use much the same roads.";
}

const headingNote = (loops) =>
  loops.every(({ onCourse }) => onCourse <= 0) &&
  "Too few roads lead in that direction from here.";

/** Says how and why some loops, best first, are less than was asked. Undefined when they are not. */
export default function noteOn(loops) {
  if (loops.length === 0) return NO_ROADS;
  const notes = [
    retracingNote,
    lengthNote,
    countNote,
    headingNote,
    leadNote,
  ].map((note) => note(loops));
  return notes.filter(Boolean).join(" ") || undefined;
}
