import ical, { escape } from "ical-generator";
import {
  MINUTE,
  PRODUCT_NAME,
  finishTimeOf,
  isErasedRide,
  meetTimeOf,
  newsOf,
  newsText,
  placeText,
  placeUrlOf,
} from "#rules";
import { cancelText, marked, summaryText } from "../wording.js";

export const CALENDAR_TYPE = "text/calendar; charset=utf-8";

const REFRESH_SECONDS = 3600;

// RFC 5545 wants a component in every calendar. An app that turned down an empty
// feed would go on showing the last ride that it held.
const FILLER = [
  "BEGIN:VTIMEZONE",
  "TZID:UTC",
  "BEGIN:STANDARD",
  "DTSTART:19700101T000000",
  "TZOFFSETFROM:+0000",
  "TZOFFSETTO:+0000",
  "END:STANDARD",
  "END:VTIMEZONE",
];

/** It starts when the group meets, so that a calendar's alarm is for that. */
function eventOf(view, reader) {
  const { startPoint } = view;
  const start = meetTimeOf(view);
  const isOn = !view.canceledAt && !isErasedRide(view);
  const news = newsOf(view, reader);
  return {
    id: `${view.shareSlug}@ride-organizer`,
    sequence: view.revision,
    status: view.canceledAt ? "CANCELLED" : "CONFIRMED",
    stamp: new Date(view.updatedAt),
    lastModified: new Date(view.updatedAt),
    start: new Date(start),
    end: new Date(Math.max(finishTimeOf(view), start + MINUTE)),
    summary: marked(view, view.title),
    location: {
      title: placeText(startPoint),
      geo: { lat: startPoint.lat, lon: startPoint.lng },
    },
    url: view.shareUrl,
    description: [
      view.canceledAt ? cancelText(view) : news.map(newsText).join("\n"),
      summaryText(view, reader),
      view.notes,
      `Route and latest changes: ${view.shareUrl}`,
      isOn && `The meeting point on a map: ${placeUrlOf(startPoint)}`,
    ]
      .filter(Boolean)
      .join("\n\n"),
  };
}

function calendarOf(events, about) {
  const lines = ical({
    method: "PUBLISH",
    prodId: { company: PRODUCT_NAME, product: "Ride link", language: "EN" },
    events,
    ...about,
  })
    .toString()
    .trimEnd()
    .split("\r\n");
  if (events.length === 0) lines.splice(-1, 0, ...FILLER);
  // RFC 5545 ends every line with CRLF, and the library leaves off the last.
  return `${lines.join("\r\n")}\r\n`;
}

/** The ride as one calendar event. */
export const rideCalendarOf = (view, { reader } = {}) =>
  calendarOf([eventOf(view, reader)]);

/** An organizer's rides. A subscriber's calendar drops any that is no longer among them. */
export const feedOf = ({ title, rides }) =>
  // The library escapes every text but the name.
  calendarOf(
    rides.map((view) => eventOf(view)),
    { name: escape(title), ttl: REFRESH_SECONDS },
  );
