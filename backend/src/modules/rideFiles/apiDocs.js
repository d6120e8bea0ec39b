import { ROUTE_STYLES } from "#rules";
import {
  flag,
  listOf,
  number,
  oneOf,
  point,
  position,
  shape,
  text,
  whole,
} from "../../lib/replyShapes.js";

export const OPERATIONS = {
  "POST /route/gpx": [
    "Turn a GPX, KML, KMZ, TCX or ITN file into points",
    "ImportedPlan",
    { takes: "application/gpx+xml" },
  ],
};

export const REPLIES = {
  ImportedPlan: shape({
    points: listOf(point),
    style: oneOf(ROUTE_STYLES),
    title: text.optional(),
    hasLine: flag.description("False when the file has only separate points"),
    matchedShare: number.description(
      "Of the line, or else of the file's points",
    ),
    departures: listOf(shape({ ...position, distanceMeters: whole })),
    notes: listOf(text),
    leftOut: whole.description("How many points and stops the plan lacks"),
    days: listOf(
      shape({ name: text, distanceMeters: whole, outside: flag }),
    ).description("The rides that the file holds"),
    day: whole.description("The index of the one that this is"),
  }),
};
