import { user } from "../../lib/replyShapes.js";

export const OPERATIONS = {
  "GET /me": ["Your account", "User"],
  "PATCH /me": ["Change your name or notification toggles", "User"],
  "DELETE /me": ["Delete your account", "Done"],
};

export const REPLIES = {
  User: user,
};
