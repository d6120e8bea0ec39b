import {
  flag,
  listOf,
  number,
  position,
  shape,
  text,
} from "../../lib/replyShapes.js";

export const OPERATIONS = {
  "GET /region": ["The region that this server routes in", "Region"],
};

export const REPLIES = {
  Region: shape({
    name: text,
    bounds: listOf(number),
    center: shape(position),
    sample: flag,
  }),
};
