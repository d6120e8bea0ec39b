import { formatKickoff, formatList } from "./format.js";
import { HOUR, MINUTE } from "./limits.js";
import { currentNewsOf, newsText, quoteOf } from "./news.js";
import { isErasedRide } from "./ride.js";
import { isUpcoming } from "./rideState.js";
import { departureText } from "./rideText.js";
import { tidyLine } from "./text.js";
import { meetText } from "./timetable.js";
import { toMillis } from "./zone.js";

const REMINDER_LEADS = { remind24h: 24 * HOUR, remind1h: HOUR };
const REJOIN_QUIET_MS = 10 * MINUTE;
const NAMES_TOLD = 3;
const MESSAGES_TOLD = 10;

/** How long after a join's banner the app gathers further joins into the next. */
export const JOIN_GATHERING_MS = 25_000;

export const REMINDER_KINDS = Object.keys(REMINDER_LEADS);
export const NOTICE_TOGGLES = ["joins", "changes", "cancels", "reminders"];

/** The key of `pushEnabled` that turns each kind of notice off. */
export const TOGGLE_OF_KIND = {
  join: "joins",
  change: "changes",
  cancel: "cancels",
  remind24h: "reminders",
  remind1h: "reminders",
};

/** The same for as long as the ride keeps its kickoff, on every device. */
export const reminderIdOf = ({ rideId, kind, sendAt }) =>
  `${rideId}.${kind}.${toMillis(sendAt)}`;

/**
 * The reminders still to come for a kickoff: `{kind, sendAt, expiresAt}`. One
 * that is late stays worth sending until the next is due.
 */
export function remindersOf(kickoffAt, now) {
  const kickoff = toMillis(kickoffAt);
  return REMINDER_KINDS.map((kind, i) => ({
    kind,
    sendAt: kickoff - REMINDER_LEADS[kind],
    expiresAt: kickoff - (REMINDER_LEADS[REMINDER_KINDS[i + 1]] ?? 0),
  })).filter(({ sendAt }) => sendAt > now);
}

/** Whether a join is news, given when this rider's last one was told, if ever. */
export const isJoinNews = (notifiedAt, now) =>
  !notifiedAt || now - notifiedAt >= REJOIN_QUIET_MS;

const when = (ride) => formatKickoff(ride.kickoffAt, ride.zone);

// Each notice is worded as `{title, body}`, for a notification and a mail alike.

/** `names` are those of the riders who joined since the organizer was last told. */
export function joinNotice(ride, names) {
  const told =
    names.length > NAMES_TOLD
      ? [
          ...names.slice(0, NAMES_TOLD - 1),
          `${names.length - NAMES_TOLD + 1} others`,
        ]
      : names;
  return {
    title: `${formatList(told)} joined ${ride.title}`,
    body: `${ride.goingCount} going on ${when(ride)}.`,
  };
}

/**
 * What has changed since one rider was last told.
 *
 * @typedef {object} UntoldChanges
 * @property {import("./changes.js").Change[]} changes Newest first.
 * @property {number} messageCount How many messages there were, which may be more than `changes` kept.
 */

/**
 * Null when none of it still stands.
 *
 * @param {UntoldChanges} untold
 */
export function changeNotice(ride, { changes, messageCount }, now) {
  const news = currentNewsOf(
    { ...ride, changes },
    now,
    undefined,
    MESSAGES_TOLD,
  );
  if (news.length === 0) return null;
  const more = messageCount - MESSAGES_TOLD;
  // What was taken out is never repeated, so the rider is given what is left.
  const notesLeft =
    ride.notes &&
    newsText({
      text: "The notes now say",
      quote: quoteOf(tidyLine(ride.notes)),
    });
  const lines = [
    ...news.flatMap((item) => [
      newsText(item),
      item.kind === "notesCut" && notesLeft,
    ]),
    more > 0 && `And ${more} earlier ${more === 1 ? "message" : "messages"}`,
    ...(isUpcoming(ride, now) ? [departureText(ride), meetText(ride)] : []),
  ];
  return {
    title: `Updated: ${ride.title}`,
    body: lines.filter(Boolean).join("\n"),
  };
}

export function cancelNotice(ride) {
  const reason = isErasedRide(ride)
    ? "The organizer deleted their account."
    : (ride.cancelReason ?? "");
  return {
    title: `Canceled: ${ride.title}`,
    body: `The ride on ${when(ride)} is off. ${reason}`.trim(),
  };
}

/** It leaves out the ride's own words, which may be why it was taken down. */
export const takeDownNotice = (ride) => ({
  title: "Canceled: a ride you joined",
  body: `The ride on ${when(ride)} was taken down.`,
});

/** A phone may show it after a cancel it hasn't heard of, so it promises nothing. */
export function reminderNotice(ride, kind) {
  const isLast = kind === "remind1h";
  const sentences = [
    `Planned for ${departureText(ride)}`,
    isLast && "That is within the hour",
    meetText(ride),
    "Open to check.",
  ];
  return {
    title: `Reminder: ${ride.title}${isLast ? " starts soon" : ""}`,
    body: sentences.filter(Boolean).join(". "),
  };
}
