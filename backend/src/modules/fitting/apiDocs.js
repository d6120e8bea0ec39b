import { ROUTE_STYLES } from "#rules";
import {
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
    "Turn a GPX file into points",
    "ImportedPlan",
    { takes: "application/gpx+xml" },
  ],
};

export const REPLIES = {
  ImportedPlan: shape({
    points: listOf(point),
    style: oneOf(ROUTE_STYLES),
    title: text.optional(),
    matchedShare: number,
    departures: listOf(shape({ ...position, distanceMeters: whole })),
    notes: listOf(text),
  }),
};
