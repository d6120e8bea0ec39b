import ical from "ical-generator";
import { MINUTE, PRODUCT_NAME, finishTimeOf, toMillis } from "#rules";
import { cancelText, marked, summaryText } from "../wording.js";

/** The ride as one calendar event, which a later download replaces. */
export default function calendarOf(view) {
  const { name, lat, lng } = view.startPoint;
  const start = toMillis(view.kickoffAt);
  const calendar = ical({
    method: "PUBLISH",
    prodId: { company: PRODUCT_NAME, product: "Ride link", language: "EN" },
  });
  calendar.createEvent({
    id: `${view.shareSlug}@ride-organizer`,
    sequence: view.revision,
    status: view.canceledAt ? "CANCELLED" : "CONFIRMED",
    stamp: new Date(view.updatedAt),
    start: new Date(start),
    end: new Date(Math.max(finishTimeOf(view), start + MINUTE)),
    summary: marked(view, view.title),
    location: { title: name, geo: { lat, lon: lng } },
    url: view.shareUrl,
    description: [
      view.canceledAt && cancelText(view),
      summaryText(view),
      view.notes,
      `Route and latest changes: ${view.shareUrl}`,
    ]
      .filter(Boolean)
      .join("\n\n"),
  });
  // RFC 5545 ends every line with CRLF, and the library leaves off the last.
  return `${calendar.toString().trimEnd()}\r\n`;
}
