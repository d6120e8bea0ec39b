import { flag, shape, user } from "../../lib/replyShapes.js";

export const OPERATIONS = {
  "GET /me": ["Your account", "User"],
  "PATCH /me": ["Change your name or notification toggles", "User"],
  "DELETE /me": ["Delete your account", "Done"],
  "GET /accounts/{id}": [
    "Whether an account was deleted, so that a device can forget it",
    "AccountState",
  ],
};

export const REPLIES = {
  User: user,
  AccountState: shape({ deleted: flag }),
};
