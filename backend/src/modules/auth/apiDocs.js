import { flag, shape, text, user } from "../../lib/replyShapes.js";

export const OPERATIONS = {
  "GET /auth/methods": ["Which ways of signing in are on", "Methods"],
  "POST /auth/code": [
    "Mail a sign-in code. It is a 503, for every address, while all mail is failing",
    "Done",
    { status: 202 },
  ],
  "POST /auth/verify": ["Trade a code for a session", "Session"],
  "POST /auth/apple": ["Trade Apple's identity token for a session", "Session"],
  "POST /auth/remember": [
    "For the web app: set the cookies from which it can recover this session",
    "Done",
  ],
  "POST /auth/recover": [
    "For the web app: trade those cookies for their session",
    "Session",
  ],
  "POST /auth/sign-out": ["Revoke this token", "Done"],
};

export const REPLIES = {
  Methods: shape({ apple: flag, mail: flag }),
  Session: shape({ token: text, user }),
};
