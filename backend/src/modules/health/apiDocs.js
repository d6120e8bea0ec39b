import { oneOf, shape } from "../../lib/replyShapes.js";

export const OPERATIONS = {
  "GET /health": ["Whether the server is ready", "Health"],
};

export const REPLIES = {
  Health: shape({ status: oneOf(["ok"]) }),
};
