import { STOP_PURPOSES } from "#rules";
import {
  listOf,
  oneOf,
  point,
  position,
  shape,
  text,
} from "../../lib/replyShapes.js";

export const OPERATIONS = {
  "GET /geocode": [
    "Search the region's places, or read coordinates, a Plus Code or a map's link",
    "Places",
  ],
  "GET /geocode/reverse": ["Name a position", "Place"],
};

export const contact = {
  phone: text.optional().description("As mapped"),
  website: text.optional().description("A whole http or https address"),
};

const place = {
  name: text,
  ...position,
  kind: text,
  detail: text.description("A label for a list"),
  address: text.description("Its street and town, to keep as a point's detail"),
  purpose: oneOf(STOP_PURPOSES).optional(),
  ...contact,
};

export const REPLIES = {
  Place: shape(place),
  Places: listOf(
    shape({
      ...place,
      role: oneOf(["finish"])
        .optional()
        .description("For a directions link that gives only its destination"),
      points: listOf(point)
        .optional()
        .description('The plan of a directions link, whose kind is "route"'),
    }),
  ),
};
