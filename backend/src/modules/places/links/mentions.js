import { parseCoordinates } from "./coordinates.js";

/**
 * What a link says of one place: where it is, or what to search for, or both.
 * It has neither where the link leaves a start or finish empty.
 *
 * @typedef {object} Mention
 * @property {?import("#rules").Position} [point]
 * @property {string} [text]
 * @property {boolean} [shaping]
 */

/**
 * What a link holds: one place, or directions, or neither.
 *
 * @typedef {object} LinkContent
 * @property {Mention} [place]
 * @property {Mention[]} [directions] From the start to the finish.
 */

export const pointIn = (text) => (text ? parseCoordinates(text) : null);

/** "My location" is wherever the sender was, which says nothing. */
export const isGiven = ({ point, text }) =>
  Boolean(point || (text && !/^(my|current|your) location$/i.test(text)));

/** "54.1,-4.4", "loc:54.1,-4.4", "54.1,-4.4 (Name)", "Name@54.1,-4.4" or a name alone. @returns {Mention} */
export function mentionOf(given) {
  const text = given.trim().replace(/^loc:|^'(.*)'$/, "$1");
  const [, before, label] = /^([-\d., ]+)\((.*)\)$/.exec(text) ?? [];
  if (pointIn(before)) return { point: pointIn(before), text: label };
  const at = text.lastIndexOf("@");
  const point = pointIn(text.slice(at + 1));
  return point ? { point, text: text.slice(0, Math.max(0, at)) } : { text };
}
