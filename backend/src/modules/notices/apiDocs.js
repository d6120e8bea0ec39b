import { TOGGLE_OF_KIND } from "#rules";
import { listOf, oneOf, shape, text, time } from "../../lib/replyShapes.js";

const notice = shape({
  id: text,
  kind: oneOf(Object.keys(TOGGLE_OF_KIND)),
  rideId: text,
  sendAt: time,
  title: text,
  body: text,
});

export const OPERATIONS = {
  "GET /me/notices": [
    "Unacknowledged notices, and reminders to come",
    "Notices",
  ],
  "POST /me/notices/ack": ["Say what this device showed and holds", "Done"],
  "PUT /me/device": ["Register this device", "Done"],
};

export const REPLIES = {
  Notices: shape({ notices: listOf(notice), reminders: listOf(notice) }),
};
