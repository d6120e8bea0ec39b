import {
  character,
  figures,
  listOf,
  number,
  plan,
  shape,
  text,
  whole,
} from "../../lib/replyShapes.js";
import { placeAlong } from "../along/services.js";

export const OPERATIONS = {
  "POST /route/loops": [
    "Suggest rides of a length, by any stops, finish and roads that are fixed",
    "Loops",
  ],
  "POST /route/choices": ["Other ways for one leg of a plan", "Choices"],
};

const line = { polyline: text, ...figures, bendShare: number };
const note = text.optional().description("Why there is less than was asked");

export const REPLIES = {
  Loops: shape({
    loops: listOf(
      shape({
        plan,
        ...line,
        character,
        retracedShare: number.description(
          "On roads ridden twice. Out and back is 1",
        ),
        via: listOf(text).description("A few places that it passes, in order"),
        offers: listOf(placeAlong).description("A café, and fuel if needed"),
      }),
    ).description("Up to three, the best first"),
    note,
  }),
  Choices: shape({
    choices: listOf(
      shape({
        plan,
        ...line,
        character,
        roads: listOf(text).description("That leg's"),
        leg: shape({ ...line, fromIndex: whole, toIndex: whole }),
        by: text
          .allow(null)
          .description("The road that most sets it apart from the others"),
      }),
    ).description("Up to three, the present one first"),
    note,
  }),
};
