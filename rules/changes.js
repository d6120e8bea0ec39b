import { isSamePlace } from "./geo.js";
import { MINUTE } from "./limits.js";
import { placesOfRide } from "./ride.js";
import { RIDE_FIELDS, rideFieldKeys } from "./rideFields.js";
import { finishTimeOf } from "./timetable.js";
import { toIso, toMillis } from "./zone.js";

/**
 * What one edit means for riders. It has a field for each kind of news in it.
 *
 * @typedef {object} Change
 * @property {string} at
 * @property {string} kickoffAt The kickoff after the edit.
 * @property {string} [kickoffWas]
 * @property {string} [startWas] The meeting point's name, before it was moved or renamed.
 * @property {true} [startMoved]
 * @property {number} [meetMinutesWas] And likewise for each of `RIDE_FIELDS` that is news, but the notes.
 * @property {string} [message] The organizer's words to the riders.
 * @property {true} [route]
 * @property {string} [finishWas]
 * @property {true} [notes]
 * @property {true} [notesCut] The notes lost a sentence. Which one is not kept.
 * @property {string[]} [newWords] The sentences that the notes gained, and still have.
 */

/** The ride's own fields whose former value a change keeps. Old notes may hold what their writer has taken back. */
export const COMPARED_FIELDS = rideFieldKeys((field) => field.isNews).filter(
  (key) => key !== "notes",
);

/** Where a change keeps the former value of one of those. */
export const wasKeyOf = (key) => `${key}Was`;

/** The fields of a change that each hold one kind of news. */
const newsKeysWith = (comparedFields) => [
  "kickoffWas",
  "startWas",
  "startMoved",
  ...comparedFields.map(wasKeyOf),
  "message",
  "route",
  "finishWas",
  "notes",
  "notesCut",
];

const NEWS = newsKeysWith(COMPARED_FIELDS);

/** The fields of a change that the public link may show. */
export const CHANGE_FIELDS = [
  "at",
  "kickoffAt",
  ...newsKeysWith(COMPARED_FIELDS.filter((key) => RIDE_FIELDS[key].isPublic)),
  "newWords",
];

export const hasNews = (change, key) => change[key] !== undefined;

const FINISH_NEWS_MINUTES = 15;
const LATEST_KEPT = 10;
const MESSAGES_KEPT = 20;
const TYPO_LETTERS = 2;

/** From kickoff to the finish, pauses included. */
export const minutesOutOf = (ride) =>
  (finishTimeOf(ride) - toMillis(ride.kickoffAt)) / MINUTE;

/** Lines, each cut after its full stops. */
export const sentencesOf = (text) =>
  text
    .replace(/([.!?] |[。！？])/g, "$1\n")
    .split("\n")
    .map((sentence) => sentence.trim())
    .filter(Boolean);

const positionsOf = (ride) =>
  String(placesOfRide(ride).map(({ lat, lng }) => [lat, lng]));

function startNews({ startPoint: before }, { startPoint: after }) {
  const startMoved = !isSamePlace(before, after);
  return (
    (startMoved || before.name !== after.name) && {
      startWas: before.name,
      ...(startMoved && { startMoved }),
    }
  );
}

const fieldNews = (before, after) =>
  Object.fromEntries(
    COMPARED_FIELDS.filter(
      (key) => JSON.stringify(before[key]) !== JSON.stringify(after[key]),
    ).map((key) => [wasKeyOf(key), before[key]]),
  );

function sharedStartOf(a, b) {
  const differs = a.findIndex((letter, i) => letter !== b[i]);
  return differs < 0 ? a.length : differs;
}

/** Whether a sentence lives on in another, added to or with a typo mended. */
function livesOnIn(sentence, next) {
  const [a, b] = [[...sentence], [...next]];
  const start = sharedStartOf(a, b);
  const end = sharedStartOf(a.slice(start).reverse(), b.slice(start).reverse());
  return a.length - start - end <= TYPO_LETTERS;
}

function notesNews(before, after) {
  if (before.notes === after.notes) return null;
  const [was, is] = [before.notes, after.notes].map(sentencesOf);
  const newWords = is.filter((sentence) => !was.includes(sentence));
  const notesCut = was.some(
    (sentence) =>
      !is.includes(sentence) &&
      !newWords.some((next) => livesOnIn(sentence, next)),
  );
  return { notes: true, newWords, ...(notesCut && { notesCut }) };
}

/**
 * What riders should be told of an edit, or null. `toldMinutes` is the length
 * of the day as they last heard it, so that small changes to it add up.
 *
 * @returns {?Change}
 */
export function changeOf(before, after, { at, message, toldMinutes }) {
  const kickoff = toMillis(before.kickoffAt);
  const news = {
    ...(kickoff !== toMillis(after.kickoffAt) && {
      kickoffWas: toIso(kickoff),
    }),
    ...startNews(before, after),
    ...fieldNews(before, after),
    ...(message && { message }),
    ...((before.routePolyline !== after.routePolyline ||
      positionsOf(before) !== positionsOf(after)) && { route: true }),
    ...(Math.abs(minutesOutOf(after) - toldMinutes) >= FINISH_NEWS_MINUTES && {
      finishWas: toIso(kickoff + toldMinutes * MINUTE),
    }),
    ...notesNews(before, after),
  };
  return Object.keys(news).length > 0
    ? { at: toIso(at), kickoffAt: toIso(after.kickoffAt), ...news }
    : null;
}

/** Whether a rider who missed it would be at the wrong place, or at the wrong time. */
export const movesMeeting = (change) =>
  ["kickoffWas", "startMoved", "meetMinutesWas"].some((key) =>
    hasNews(change, key),
  );

/**
 * A ride's changes, newest first, with another. Beyond the latest few, it keeps
 * only those that riders may still need. Words taken out of the notes go from
 * the history too.
 */
export function withChange(changes, change, notes) {
  const present = new Set(sentencesOf(notes));
  const all = [change, ...changes].map((each) =>
    each.newWords
      ? { ...each, newWords: each.newWords.filter((s) => present.has(s)) }
      : each,
  );
  const needed = NEWS.flatMap((key) => {
    const having = all.filter((each) => hasNews(each, key));
    return key === "message"
      ? having.slice(0, MESSAGES_KEPT)
      : [...having.slice(0, 3), having[having.length - 1]];
  });
  return all.filter(
    (each, i) =>
      i < LATEST_KEPT ||
      needed.includes(each) ||
      (i < 4 * LATEST_KEPT && each.newWords?.length > 0),
  );
}
