import { listOf, position, shape, text } from "../../lib/replyShapes.js";

export const OPERATIONS = {
  "GET /geocode": ["Search the region's places", "Places"],
  "GET /geocode/reverse": ["Name a position", "Place"],
};

export const REPLIES = {
  Place: shape({ name: text, ...position }),
  Places: listOf(shape({ name: text, ...position, detail: text, kind: text })),
};
