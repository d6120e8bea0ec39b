// A TomTom itinerary has a line for each point: `longitude|latitude|name|flags|`,
// with positions in hundred-thousandths of a degree.
import { tidyName } from "../../../region/placeNames.js";
import badFile from "./badFile.js";
import positionOf from "./positionOf.js";

const PER_DEGREE = 100_000;
const STOPOVER_FLAG = 2;
const WHOLE_NUMBER = /^\s*[+-]?\d+\s*$/;
const FIRST_LINE = /^\s*[+-]?\d+ *\| *[+-]?\d+ *\|/;
/** What stands for each byte that is not UTF-8. The format can't declare another encoding. */
const UNREADABLE = "\ufffd";

export const isItn = (bytes) => FIRST_LINE.test(bytes.toString("utf8", 0, 256));

function pointOf(row, number) {
  const [lng, lat, ...rest] = row.split("|");
  const position = positionOf(
    [lat, lng].map((text) => (WHOLE_NUMBER.test(text) ? text : "")),
    () => `The point on line ${number}`,
    PER_DEGREE,
  );
  if (rest.at(-1) === "") rest.pop();
  const flags = rest.pop();
  if (rest.length === 0 || !WHOLE_NUMBER.test(flags)) {
    throw badFile(
      "gpxDamaged",
      `This file is damaged or cut off at line ${number}. Export or download it again`,
    );
  }
  const name = tidyName(rest.join("|"));
  return name.includes(UNREADABLE)
    ? { ...position, name: null, via: true }
    : { ...position, name, via: Boolean(flags & STOPOVER_FLAG) };
}

/** @returns {Partial<import("./readFile.js").RideFile>} */
export default function readItn(bytes) {
  const points = bytes
    .toString()
    .split(/\r\n?|\n/)
    .flatMap((row, i) => (row.trim() ? [pointOf(row.trim(), i + 1)] : []));
  const unread = points.filter(({ name }) => name === null).length;
  return {
    routes: [{ name: "", points, line: points }],
    losses: [
      {
        count: unread,
        note: `The file is not in the UTF-8 encoding, so the map names ${unread} of its places instead`,
      },
    ],
  };
}
