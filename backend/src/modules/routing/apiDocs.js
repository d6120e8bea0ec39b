import {
  flag,
  listOf,
  marks,
  point,
  routeDetails,
  routeSummary,
  shape,
  text,
  time,
  whole,
} from "../../lib/replyShapes.js";

export const OPERATIONS = {
  "POST /route": ["Route through ordered points", "Route"],
};

export const REPLIES = {
  Route: shape({
    polyline: text,
    ...routeSummary,
    ...routeDetails,
    marks,
    points: listOf(
      point.keys({
        lineIndex: whole.required(),
        offMeters: whole.required().description("From the point to the line"),
      }),
    ),
    avoided: listOf(
      shape({
        road: text,
        polylines: listOf(text).description("The stretch that is kept off"),
        isRidden: flag.description("No other way leads past the spot"),
      }),
    ).description("One for each of `avoidRoads`"),
    kickoffAt: time
      .optional()
      .description("Given back when a kickoff was sent"),
  }),
};
