import {
  flag,
  listOf,
  marks,
  oneOf,
  point,
  position,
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
        riddenMeters: whole.description(
          "How much of that stretch is still ridden",
        ),
      }),
    ).description("One for each of `avoidRoads`"),
    rerouted: listOf(
      shape({
        reason: oneOf(["gone", "barred"]),
        polyline: text,
        distanceMeters: whole,
        ...position,
        road: text,
        place: text.allow(null),
      }),
    ).description(
      "The stretches of `heldLines` that can no longer be ridden, and that the line goes round",
    ),
    displacedMeters: whole
      .optional()
      .description(
        "How much more of `heldLines` is left, to get round those stretches or an avoided road, or to reach a stop. Absent when none is",
      ),
    kickoffAt: time
      .optional()
      .description("Given back when a kickoff was sent"),
  }),
};
