import { STOP_PURPOSES } from "#rules";
import {
  flag,
  listOf,
  number,
  oneOf,
  position,
  shape,
  text,
  time,
  whole,
} from "../../lib/replyShapes.js";
import { WAYSIDE_KINDS } from "../../region/placeKinds.js";
import { contact } from "../places/services.js";

export const OPERATIONS = {
  "POST /route/places": ["Fuel, food and views along a route", "PlacesAlong"],
};

export const placeAlong = shape({
  id: text.description("Differs for each time that a place is passed"),
  name: text,
  ...position,
  detail: text,
  kind: oneOf(WAYSIDE_KINDS),
  address: text,
  purpose: oneOf(STOP_PURPOSES),
  ...contact,
  alongMeters: number,
  offMeters: number,
  insertAt: whole,
  ridingSeconds: whole.description("From the start, with no pauses"),
  hours: text.optional().description("Its opening hours, as mapped"),
  arriveAt: time.optional().description("With a kickoff. Pauses count"),
  shut: flag.optional().description("At arriveAt, where its hours say"),
});

export const REPLIES = { PlacesAlong: listOf(placeAlong) };
