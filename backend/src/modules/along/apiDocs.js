import {
  listOf,
  number,
  position,
  shape,
  text,
  whole,
} from "../../lib/replyShapes.js";

export const OPERATIONS = {
  "POST /route/places": ["Fuel and cafés along a route", "PlacesAlong"],
};

export const REPLIES = {
  PlacesAlong: listOf(
    shape({
      name: text,
      ...position,
      detail: text,
      kind: text,
      alongMeters: number,
      offMeters: number,
      insertAt: whole,
    }),
  ),
};
