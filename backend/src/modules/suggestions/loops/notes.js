import { RADIANS, bearingBetween, boundsOf } from "#rules";
import { MARKS, WANTED, isGood } from "../marks.js";

const ON_COURSE_DEGREES = 75;

const NO_ROADS =
  "No paved through road can be reached from here, so there is no loop to offer. Try another start.";

/** What the way from the start to the through roads may have. */
const LEAD_FAULTS = {
  closed: "uses a road that may be shut at that time",
  unpaved: "is partly unpaved",
  ford: "crosses a ford",
  motorway: "uses a motorway",
  toll: "has a toll",
};

function leadNote([{ faults }]) {
  const has = Object.keys(LEAD_FAULTS).find((kind) =>
    faults.some((fault) => fault.kind === kind),
  );
  return has && `The way out from this start ${LEAD_FAULTS[has]}.`;
}

function shortfallNote(loops) {
  const missing = loops.filter((loop) => !isGood(loop));
  if (missing.length === 0) return null;
  const isOne = missing.length === 1;
  const [all, some] = isOne
    ? ["this one", "the last one"]
    : ["these", "the last two"];
  const which = missing.length === loops.length ? all : some;
  const [is, rides] = isOne ? ["is", "rides"] : ["are", "ride"];
  const ways = [
    ["shorter", ({ off }) => off < -MARKS.off],
    ["longer", ({ off }) => off > MARKS.off],
  ].flatMap(([word, test]) => (missing.some(test) ? [word] : []));
  const retraces = missing.some(({ retraced }) => retraced > MARKS.retraced);
  const isOff = (loop) => Math.abs(loop.off) > MARKS.off;
  const may = (test) => (missing.every(test) ? "" : "may ");
  const faults = [
    ways.length > 0 &&
      `${missing.every(isOff) ? is : "may be"} ${ways.join(" or ")} than you asked`,
    retraces &&
      `${may(({ retraced }) => retraced > MARKS.retraced)}${rides} part of the way twice`,
  ].filter(Boolean);
  const why = retraces
    ? "Too few roads from here join up"
    : "The roads from here leave little choice of length";
  return `${why}, so ${which} ${faults.join(" and ")}.`;
}

function countNote({ length }) {
  if (length >= WANTED) return null;
  return length === 1
    ? "Any other loop would use much the same roads."
    : "A third loop would use much the same roads.";
}

function headingNote(loops, { start, heading }) {
  if (heading === undefined) return null;
  const isOnCourse = ({ route }) => {
    const [west, south, east, north] = boundsOf(route.line);
    const middle = { lat: (south + north) / 2, lng: (west + east) / 2 };
    const turn = (bearingBetween(start, middle) - heading) * RADIANS;
    return Math.cos(turn) >= Math.cos(ON_COURSE_DEGREES * RADIANS);
  };
  return loops.some(isOnCourse)
    ? null
    : "Too few roads lead in that direction from here.";
}

/** Says how and why some loops, best first, are less than was asked. Undefined when they are not. */
export default function noteOn(loops, wish) {
  if (loops.length === 0) return NO_ROADS;
  const notes = [shortfallNote, countNote, headingNote, leadNote].map((note) =>
    note(loops, wish),
  );
  return notes.filter(Boolean).join(" ") || undefined;
}
