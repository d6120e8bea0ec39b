import { hash, randomInt } from "node:crypto";

export { randomUUID as newId } from "node:crypto";

// No 0, O, 1, l or I: a slug is also read off a printed sheet.
const SLUG_LETTERS =
  "23456789abcdefghijkmnopqrstuvwxyzABCDEFGHJKLMNPQRSTUVWXYZ";

export const randomText = (letters, length) =>
  Array.from({ length }, () => letters[randomInt(letters.length)]).join("");

export const newSlug = () => randomText(SLUG_LETTERS, 10);

const matching = (pattern) => (text) =>
  typeof text === "string" && pattern.test(text);

export const isSlug = matching(/^[0-9A-Za-z]{10}$/);
export const isId = matching(/^[0-9a-f-]{36}$/);

export const digestOf = (text) => hash("sha256", text, "base64url");
