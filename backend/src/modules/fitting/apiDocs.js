import { ROUTE_STYLES } from "#rules";
import {
  listOf,
  number,
  oneOf,
  plan,
  point,
  position,
  shape,
  text,
  whole,
} from "../../lib/replyShapes.js";

export const OPERATIONS = {
  "POST /route/stop": [
    "Add a stop to a plan, and keep its line",
    "PlanWithStop",
  ],
  "POST /route/gpx": [
    "Turn a GPX file into points",
    "ImportedPlan",
    { takes: "application/gpx+xml" },
  ],
};

export const REPLIES = {
  PlanWithStop: shape({
    plan,
    index: whole.description("Of the new stop among the plan's points"),
  }),
  ImportedPlan: shape({
    points: listOf(point),
    style: oneOf(ROUTE_STYLES),
    title: text.optional(),
    matchedShare: number,
    departures: listOf(shape({ ...position, distanceMeters: whole })),
    notes: listOf(text),
  }),
};
