import Joi from "joi";
import {
  AVOIDABLE,
  NOTICE_TOGGLES,
  ROUTE_STYLES,
  TOGGLE_OF_KIND,
} from "#rules";

// What replies hold. The tests check real replies against these, so the
// published shapes can't drift from the server's.

const shape = (keys) =>
  Joi.object(keys)
    .fork(
      Object.keys(keys).filter((key) => !keys[key].describe().flags?.presence),
      (field) => field.required(),
    )
    .unknown();
const listOf = (item) => Joi.array().items(item);
const oneOf = (values) => Joi.string().valid(...values);

const text = Joi.string().allow("");
const number = Joi.number();
const whole = Joi.number().integer();
const flag = Joi.boolean();
const time = Joi.string().isoDate();

const position = { lat: number, lng: number };
const place = shape({ name: text, ...position });
const rider = shape({ id: text, displayName: text });
const figures = { distanceMeters: whole, durationSeconds: whole };
const warning = shape({ kind: text, distanceMeters: number, ...position });
const point = shape({
  ...position,
  name: text.optional(),
  shaping: flag.optional(),
});

const zone = shape({
  name: text,
  spans: listOf(shape({ from: whole, offsetMinutes: number, label: text })),
}).description("UTC offsets and their labels, each from a time in epoch ms");

const publicFields = {
  title: text,
  kickoffAt: time,
  timezone: text,
  zone,
  status: oneOf(["scheduled", "canceled", "completed"]),
  startPoint: place,
  endPoint: place,
  stops: listOf(shape({ name: text, ...position, pauseMinutes: whole })),
  ...figures,
  legs: listOf(shape(figures)),
  bendShare: number,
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
const cardFields = {
  id: text,
  ...publicFields,
  organizerId: text,
  organizer: rider,
  startGeo: shape(position),
  style: oneOf(ROUTE_STYLES),
  avoid: listOf(oneOf(AVOIDABLE)),
};
const detailFields = {
  notes: text,
  routePolyline: text,
  warnings: listOf(warning),
  fuelGaps: listOf(shape({ fromMeters: number, distanceMeters: number })),
  changes: listOf(
    shape({
      at: time,
      kickoffAt: time,
      kickoffWas: time.optional(),
      route: flag.optional(),
      notes: flag.optional(),
    }),
  ),
};

const user = shape({
  id: text,
  displayName: text.allow(null),
  pushEnabled: shape(
    Object.fromEntries(NOTICE_TOGGLES.map((key) => [key, flag])),
  ),
  createdAt: time,
});
const notice = shape({
  id: text,
  kind: oneOf(Object.keys(TOGGLE_OF_KIND)),
  rideId: text,
  sendAt: time,
  title: text,
  body: text,
});

export default {
  Failure: shape({ success: flag.valid(false), code: text, message: text }),
  Done: shape({ success: flag.valid(true) }),
  Health: shape({ status: oneOf(["ok"]) }),
  Region: shape({
    name: text,
    bounds: listOf(number),
    center: shape(position),
    sample: flag,
  }),
  Methods: shape({ apple: flag, mail: flag }),
  Session: shape({ token: text, user }),
  User: user,
  Route: shape({
    polyline: text,
    ...figures,
    legs: listOf(shape(figures)),
    points: listOf(point),
    warnings: listOf(warning),
    timezone: text,
    zone,
  }),
  ImportedPlan: shape({ points: listOf(point), style: oneOf(ROUTE_STYLES) }),
  Place: place,
  Places: listOf(shape({ name: text, ...position, detail: text, kind: text })),
  Ride: shape({
    ...cardFields,
    ...detailFields,
    shapingPoints: listOf(shape({ ...position, leg: whole })),
    attendees: listOf(rider),
  }),
  PublicRide: shape({ ...publicFields, ...detailFields }),
  Nearby: shape({
    rides: listOf(shape({ ...cardFields, distanceFromMeters: whole })),
    next: text.allow(null),
  }),
  Going: shape({ goingCount: whole, attendees: listOf(rider) }),
  MyRides: shape({
    posted: listOf(shape(cardFields)),
    going: listOf(shape(cardFields)),
  }),
  Stats: shape({ joined: whole, upcoming: whole, posted: whole }),
  Notices: shape({ notices: listOf(notice), reminders: listOf(notice) }),
};
