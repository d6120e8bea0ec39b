import Joi from "joi";
import {
  COMPARED_FIELDS,
  NOTICE_TOGGLES,
  PLAN_OPTION_KEYS,
  TURN_LABELS,
  WARNING_LABELS,
  isCardField,
  ownFieldSchemas,
  planSchema,
  pointSchema,
  wasKeyOf,
} from "#rules";

// The parts from which each module's apiDocs.js describes its replies.

/** An object that has these keys, unless one is marked optional, and may gain more. */
export const shape = (keys) =>
  Joi.object(keys)
    .fork(
      Object.keys(keys).filter((key) => !keys[key].describe().flags?.presence),
      (field) => field.required(),
    )
    .unknown();
export const listOf = (item) => Joi.array().items(item);
export const oneOf = (values) => Joi.string().valid(...values);

export const text = Joi.string().allow("");
export const number = Joi.number();
export const whole = Joi.number().integer();
export const flag = Joi.boolean();
export const time = Joi.string().isoDate();

export const position = { lat: number, lng: number };
export const figures = { distanceMeters: whole, durationSeconds: whole };
export const plan = planSchema;
export const point = pointSchema.unknown();
const place = point.keys({ name: text.required() });
export const rider = shape({ id: text, displayName: text });

export const zone = shape({
  name: text,
  spans: listOf(shape({ from: whole, offsetMinutes: number, label: text })),
}).description("UTC offsets and their labels, each from a time in epoch ms");

export const user = shape({
  id: text,
  displayName: text.allow(null),
  pushEnabled: shape(
    Object.fromEntries(NOTICE_TOGGLES.map((key) => [key, flag])),
  ),
  page: shape({ title: text, url: text })
    .allow(null)
    .description("Your organizer's page"),
  createdAt: time,
});

export const character = shape({
  turns: whole,
  openBendShare: number,
  laneShare: number,
  townShare: number,
  ferryShare: number.optional(),
  via: listOf(text).description("A few places passed, in order"),
})
  .allow(null)
  .description(
    "What kind of ride it is. Null where the region lacks its roads",
  );

/** What a list shows of a route. */
export const routeSummary = {
  ...figures,
  legs: listOf(shape({ ...figures, roads: listOf(text) })),
  bendShare: number,
  character: character.optional(),
  timezone: text,
  zone,
};

export const routeDetails = {
  warnings: listOf(
    shape({
      kind: oneOf(Object.keys(WARNING_LABELS)),
      distanceMeters: number,
      ...position,
      fromIndex: whole,
      toIndex: whole,
      place: text.allow(null),
      rule: text.optional().description("A rule that can't be read, as mapped"),
    }),
  ),
  fuelGaps: listOf(shape({ fromMeters: number, distanceMeters: number })),
};

export const marks = listOf(
  shape({ lineIndex: whole, meters: number }),
).description("Where each point, shaping points included, falls on the line");

const arm = shape({
  angle: number,
  kind: oneOf(["major", "road", "minor", "barred"]),
});

const sketch = shape({
  nodes: listOf(shape({ angle: number, arms: listOf(arm) })),
  circle: oneOf(["clockwise", "anticlockwise"]).optional(),
}).description("The junction's shape, for drawing it");

export const cues = listOf(
  shape({
    atMeters: number,
    ...position,
    turn: oneOf(Object.keys(TURN_LABELS)),
    road: text,
    exit: whole.optional(),
    place: text.optional(),
    toward: text.optional(),
    roadName: text.optional(),
    junction: oneOf(["tee", "crossroads", "fork", "miniRoundabout"]).optional(),
    crosses: text.optional().description("The bigger road that it crosses"),
    sketch: sketch.optional(),
  }),
);

export const departures = listOf(
  shape({
    bearing: number,
    road: text,
    roadName: text.optional(),
    toward: text.optional(),
  }),
).description("Which way each leg sets off");

/** What both a card and the public view say of a ride. */
export const rideSummary = {
  ...ownFieldSchemas((field) => field.isPublic && !field.isLong),
  kickoffAt: time,
  status: oneOf(["scheduled", "canceled", "completed"]),
  startPoint: place,
  endPoint: place,
  stops: listOf(place.keys({ pauseMinutes: whole.required() })),
  ...routeSummary,
  goingCount: whole,
  shareSlug: text,
  shareUrl: text,
  revision: whole,
  sample: flag,
  createdAt: time,
  updatedAt: time,
  canceledAt: time.allow(null),
  cancelReason: text.allow(null),
};

export const rideCard = {
  id: text,
  ...rideSummary,
  ...PLAN_OPTION_KEYS,
  ...ownFieldSchemas(isCardField),
  organizerId: text,
  organizer: rider,
  startGeo: shape(position),
};

const formerValues = Object.fromEntries(
  COMPARED_FIELDS.map((key) => [
    wasKeyOf(key),
    ownFieldSchemas()[key].optional(),
  ]),
);

/** What a whole ride and the public view add to that. */
export const rideDetails = {
  ...ownFieldSchemas((field) => field.isPublic && field.isLong),
  routePolyline: text,
  ...routeDetails,
  changes: listOf(
    shape({
      at: time,
      kickoffAt: time,
      kickoffWas: time.optional(),
      startWas: text.optional().description("The meeting point's former name"),
      startMoved: flag.optional(),
      ...formerValues,
      message: text.optional(),
      route: flag.optional(),
      finishWas: time.optional(),
      notes: flag.optional(),
      newWords: listOf(text)
        .optional()
        .description("Sentences new to the notes"),
    }),
  ).description("The edits that were news, newest first"),
};

export const COMMON_REPLIES = {
  Failure: shape({ success: flag.valid(false), code: text, message: text }),
  Done: shape({ success: flag.valid(true) }),
};
