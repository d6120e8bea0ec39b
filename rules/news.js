import { COMPARED_FIELDS, hasNews, sentencesOf, wasKeyOf } from "./changes.js";
import { formatClock, formatDayClock, isSameDay } from "./format.js";
import { HOUR } from "./limits.js";
import { isLive } from "./progress.js";
import { RIDE_FIELDS } from "./rideFields.js";
import { closingTimeOf, isUpcoming } from "./rideState.js";
import { clipText, textLength } from "./text.js";
import {
  finishPartsOf,
  finishTimeOf,
  meetTimeOf,
  rideClockOf,
} from "./timetable.js";
import { toMillis } from "./zone.js";

/**
 * One thing about a ride that has changed and still stands.
 *
 * @typedef {object} News
 * @property {string} kind "message", "kickoff", "start", "meet", "route", "finish", "notes", "notesCut", or the name of another of `RIDE_FIELDS`.
 * @property {string} at When it last changed.
 * @property {string} text
 * @property {string} [quote] The organizer's own words, which `text` leads into.
 */

export const MESSAGES_SHOWN = 3;
const LONGEST_QUOTE = 300;

/** The values that a field had, oldest first, less the one that it has now. */
const formerOf = (changes, key, isPresent) =>
  changes
    .map((change) => change[key])
    .filter((value) => value !== undefined && !isPresent(value))
    .reverse();

/** After a change and its undoing, "was" would be untrue for a rider who heard of neither. */
const wasText = (former, isUndone) =>
  isUndone ? ` after all, not ${former}` : `, was ${former}`;

function kickoffWords({ kickoffAt, zone }, changes, reader) {
  const isPresent = (time) => toMillis(time) === toMillis(kickoffAt);
  const former = formerOf(changes, "kickoffWas", isPresent);
  if (former.length === 0) return null;
  const otherDay = former.find((time) => !isSameDay(time, kickoffAt, zone));
  const say = (time) =>
    (otherDay ? formatDayClock : formatClock)(time, zone, reader);
  const was = [...new Set([former[0], otherDay ?? former[0]])].map(say);
  const isUndone = isPresent(changes.at(-1).kickoffWas);
  return {
    text: `Now leaves ${say(kickoffAt)}${wasText(was.join(isUndone ? " or " : ", then "), isUndone)}`,
  };
}

function startWords({ startPoint: { name } }, changes) {
  const [was] = formerOf(changes, "startWas", (each) => each === name);
  if (!was) return { text: `The meeting point at ${name} has moved` };
  const isUndone = changes.at(-1).startWas === name;
  return {
    text: changes.some((change) => change.startMoved)
      ? `Now starts at ${name}${wasText(was, isUndone)}`
      : `The meeting point is now called “${name}”${wasText(`“${was}”`, isUndone)}`,
  };
}

/** The times at which riders were once asked to meet, oldest first. */
function formerMeetTimes({ meetMinutes }, changes) {
  return changes
    .flatMap(({ kickoffAt, kickoffWas = kickoffAt, meetMinutesWas }) => {
      meetMinutes = meetMinutesWas ?? meetMinutes;
      return meetMinutes
        ? meetTimeOf({ kickoffAt: kickoffWas, meetMinutes })
        : [];
    })
    .reverse();
}

function meetWords(ride, changes, reader) {
  const clock = (time) => formatClock(time, ride.zone, reader);
  const meet = clock(meetTimeOf(ride));
  const former = formerMeetTimes(ride, changes).map(clock);
  const was = former.find((time) => time !== meet);
  if (!ride.meetMinutes) {
    return (
      was && {
        text: `No earlier meeting time now: be ready to leave at ${meet}`,
      }
    );
  }
  if (was)
    return { text: `Now meets at ${meet}${wasText(was, former[0] === meet)}` };
  return (
    changes.some((change) => hasNews(change, "meetMinutesWas")) && {
      text: `Now meets at ${meet}, to leave at ${clock(ride.kickoffAt)}`,
    }
  );
}

function finishWords(ride, changes, reader) {
  const finish = finishTimeOf(ride);
  // A finish on a day that the ride has since left is no use to compare with.
  const [was] = formerOf(
    changes.filter((change) =>
      isSameDay(
        change.kickoffWas ?? change.kickoffAt,
        ride.kickoffAt,
        ride.zone,
      ),
    ),
    "finishWas",
    (time) => toMillis(time) === finish,
  );
  const { label, time } = finishPartsOf(ride, reader);
  const isUndone = toMillis(changes.at(-1).finishWas) === finish;
  const before = was ? wasText(rideClockOf(ride, reader)(was), isUndone) : "";
  return { text: `Now ${label.toLowerCase()} ${time}${before}` };
}

/** The organizer's words, cut short where they would crowd out other news. */
export const quoteOf = (words) =>
  textLength(words) > LONGEST_QUOTE
    ? `${clipText(words, LONGEST_QUOTE).trim()}…`
    : words;

function notesWords({ notes }, changes) {
  const present = new Set(sentencesOf(notes));
  const words = [...new Set(changes.flatMap((each) => each.newWords ?? []))]
    .filter((sentence) => present.has(sentence))
    .reduce(
      (text, next) =>
        `${text}${/(^|[.!?。！？])$/.test(text) ? "" : " ·"} ${next}`,
      "",
    )
    .trim();
  if (!words) {
    return (
      !changes.some((each) => each.notesCut) && { text: "The notes changed" }
    );
  }
  return { text: "New in the notes", quote: quoteOf(words) };
}

const notesCutWords = ({ notes }) => ({
  text: notes
    ? "Something was removed from the notes"
    : "The notes were removed",
});

/** The fields that are news, and have no wording of their own above. */
const PLAINLY_WORDED = COMPARED_FIELDS.filter((key) => key !== "meetMinutes");

function sayPlainly(value) {
  if (typeof value === "boolean") return value ? "yes" : "no";
  return [value].flat().join(", ") || "not given";
}

const fieldWords = (key) => (ride, changes) => {
  const { label, say = sayPlainly } = RIDE_FIELDS[key];
  const now = say(ride[key]);
  const former = formerOf(changes, wasKeyOf(key), (was) => say(was) === now);
  return (
    former.length > 0 && {
      text: `The ${label} is now ${now}, was ${say(former[0])}`,
    }
  );
};

const routeWords = () => ({
  text: "The route changed. If you have its GPX, download it again",
});

/** `[latest, earlier]`. A message that came with a new kickoff is an earlier one once the kickoff moves again. */
function messagesOf(changes, lastMove) {
  const [first] = changes;
  const isCurrent = !first?.kickoffWas || first === lastMove;
  const worded =
    (text) =>
    ({ at, message }) => ({ kind: "message", at, text, quote: message });
  const latest = isCurrent ? 1 : 0;
  return [
    changes.slice(0, latest).map(worded("From the organizer")),
    changes.slice(latest).map(worded("Earlier from the organizer")),
  ];
}

/**
 * Every change of a ride that still stands: the organizer's latest message,
 * the rest from the gravest down, and then earlier messages. The app, the page,
 * notices and shared text all say this and nothing else.
 *
 * @param {import("./ride.js").Ride} ride
 * @returns {News[]}
 */
export function newsOf(ride, reader, mostMessages = MESSAGES_SHOWN) {
  const having = (...keys) =>
    (ride.changes ?? []).filter((change) =>
      keys.some((key) => hasNews(change, key)),
    );
  function news(kind, wordsOf, changes) {
    const words = changes.length > 0 && wordsOf(ride, changes, reader);
    return words ? [{ kind, at: changes[0].at, ...words }] : [];
  }
  const [latest, earlier] = messagesOf(
    having("message").slice(0, mostMessages),
    having("kickoffWas")[0],
  );
  return [
    ...latest,
    ...news("kickoff", kickoffWords, having("kickoffWas")),
    ...news("start", startWords, having("startWas")),
    ...news("meet", meetWords, having("meetMinutesWas", "kickoffWas")),
    ...news("route", routeWords, having("route")),
    ...news("finish", finishWords, having("finishWas")),
    ...PLAINLY_WORDED.flatMap((key) =>
      news(key, fieldWords(key), having(wasKeyOf(key))),
    ),
    ...news("notes", notesWords, having("notes")),
    ...news("notesCut", notesCutWords, having("notesCut")),
    ...earlier,
  ];
}

/**
 * As much of that as is of use at `now`. The meeting time goes at kickoff. Past
 * the finish it is only the day's messages, and not for long.
 */
export function currentNewsOf(ride, now, reader, mostMessages) {
  if (ride.canceledAt || now >= closingTimeOf(ride) + HOUR) return [];
  const news = newsOf(ride, reader, mostMessages);
  if (isUpcoming(ride, now)) return news;
  if (isLive(ride, now)) return news.filter(({ kind }) => kind !== "meet");
  return news.filter(
    ({ kind, at }) =>
      kind === "message" && toMillis(at) >= toMillis(ride.kickoffAt),
  );
}

/** A piece of news on one line. */
export const newsText = ({ text, quote }) =>
  quote ? `${text}: “${quote}”` : text;
