import { flag, shape } from "../../lib/replyShapes.js";

export const OPERATIONS = {
  "POST /rides/{id}/report": [
    "Tell the server's operator that a ride should be taken down. A guest may too",
    "Reported",
    { status: 202 },
  ],
};

export const REPLIES = {
  Reported: shape({
    success: flag.valid(true),
    isMailed: flag.description(
      "False where the operator has given no address, and it is only logged",
    ),
  }),
};
