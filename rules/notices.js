import { formatKickoff } from "./format.js";
import { HOUR, MINUTE } from "./limits.js";
import { newsOf, newsText } from "./news.js";
import { departureText } from "./rideText.js";
import { meetText } from "./timetable.js";
import { toMillis } from "./zone.js";

const REMINDER_LEADS = { remind24h: 24 * HOUR, remind1h: HOUR };
const REJOIN_QUIET_MS = 10 * MINUTE;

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

export const joinNotice = (ride, riderName) => ({
  title: `${riderName} joined ${ride.title}`,
  body: `${ride.goingCount} going on ${when(ride)}.`,
});

/** Null when nothing that changed still stands. */
export function changeNotice(ride, untoldSince) {
  const news = newsOf(ride, undefined, untoldSince).map(newsText);
  const body = [...news, departureText(ride), meetText(ride)]
    .filter(Boolean)
    .join("\n");
  return news.length > 0 ? { title: `Updated: ${ride.title}`, body } : null;
}

export const cancelNotice = (ride) => ({
  title: `Canceled: ${ride.title}`,
  body: `The ride on ${when(ride)} is off. ${ride.cancelReason ?? ""}`.trim(),
});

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
