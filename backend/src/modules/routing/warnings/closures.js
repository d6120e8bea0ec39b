import { MINUTE } from "#rules";
import { holdsAt, isReadable } from "../../../lib/openingHours.js";
import { datedPartsOf } from "../../../region/conditions.js";

const CHECK_EVERY = 15 * MINUTE;

const wordsOf = ({ open, when, text }) =>
  text ?? `${open ? "yes" : "no"} @ (${when})`;

/** True, false, or null when it can't be told. */
async function holds(when, moment) {
  const parts = datedPartsOf(when);
  if (!parts) return false;
  const states = await Promise.all(parts.map((part) => holdsAt(part, moment)));
  if (states.includes(false)) return false;
  return states.includes(null) ? null : true;
}

/** `{}` when a closure is in force, `{rule}` when it may be, and null when the road is open. */
async function verdictAt({ closed, rules }, moment) {
  const doubts = [];
  let isShut = closed;
  for (const rule of rules.toReversed()) {
    const state = await holds(rule.when, moment);
    if (state === false) continue;
    if (state && rule.open !== null) {
      isShut = !rule.open;
      break;
    }
    doubts.push(rule);
  }
  const doubt = doubts.find(({ open }) => open === null || open === isShut);
  if (doubt) return { rule: wordsOf(doubt) };
  return isShut ? {} : null;
}

/** The gravest verdict on a closure between two times, at a place: `{lat, lng, timezone, states}`. */
export async function verdictDuring(closure, from, to, place) {
  let gravest = null;
  for (let time = from; time < to + CHECK_EVERY; time += CHECK_EVERY) {
    const moment = { ...place, time: Math.min(time, to) };
    const verdict = await verdictAt(closure, moment);
    if (verdict && !verdict.rule) return verdict;
    gravest ??= verdict;
  }
  return gravest;
}

/** The dated stretches that are shut while the group is on them, or may be: those have a `rule`. */
export async function closedStretches(
  stretches,
  { kickoffAt, pauses, ...area },
) {
  const found = [];
  for (const stretch of stretches) {
    const { closure, leg, fromSeconds, toSeconds, lat, lng } = stretch;
    const paused = pauses
      .slice(0, leg)
      .reduce((sum, minutes) => sum + minutes, 0);
    const [from, to] = [fromSeconds, toSeconds].map(
      (seconds) => kickoffAt + paused * MINUTE + seconds * 1000,
    );
    const place = { ...area, lat, lng };
    const verdict = await verdictDuring(closure, from, to, place);
    if (verdict) found.push({ ...stretch, ...verdict });
  }
  return found;
}

/** The stretches with a rule that no date will settle, each with its words as `rule`. */
export async function unreadableStretches(stretches) {
  const found = [];
  for (const stretch of stretches) {
    const { closed, rules } = stretch.closure;
    for (const rule of rules) {
      const parts = datedPartsOf(rule.when) ?? [];
      const readable = await Promise.all(parts.map(isReadable));
      const matters = closed || !rule.open;
      if (rule.open === null || (matters && readable.includes(false))) {
        found.push({ ...stretch, rule: wordsOf(rule) });
        break;
      }
    }
  }
  return found;
}
