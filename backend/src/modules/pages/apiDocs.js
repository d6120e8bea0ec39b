import { shape, text } from "../../lib/replyShapes.js";

export const OPERATIONS = {
  "GET /me/page": ["Your organizer's page, or 404 if you have none", "Page"],
  "PUT /me/page": ["Make your page, or retitle it at the same address", "Page"],
  "DELETE /me/page": ["Remove your page. Its address dies", "Done"],
};

export const REPLIES = { Page: shape({ title: text, url: text }) };
