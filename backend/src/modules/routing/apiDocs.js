import {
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
    points: listOf(point.keys({ lineIndex: whole.required() })),
    kickoffAt: time
      .optional()
      .description("Given back when a kickoff was sent"),
  }),
};
