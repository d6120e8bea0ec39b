import { formatKickoff } from "./format.js";
import { newsOf, newsText } from "./news.js";
import { meetText } from "./timetable.js";

/** "Sheetz, Paxton Street, Harrisburg": a place's name, and what its street and town add to it. */
export const placeText = (place) =>
  [place.name, placeDetailOf(place)].filter(Boolean).join(", ");

/** The parts of a place's street and town that its name doesn't already say. */
export function placeDetailOf({ name, detail = "" }) {
  const said = name.toLowerCase().split(", ");
  return detail
    .split(", ")
    .filter((part) => !said.includes(part.toLowerCase()))
    .join(", ");
}

/** "Sun 6 Jun, 10:15 BST from Douglas" */
export const departureText = (ride, reader) =>
  `${formatKickoff(ride.kickoffAt, ride.zone, reader)} from ${placeText(ride.startPoint)}`;

/** What each audience lets people see, in plain words. */
export const AUDIENCE_TEXTS = {
  nearby: {
    label: "Anyone nearby",
    detail: "Listed in Discover and on your page, for anyone to open and join",
  },
  page: {
    label: "People with my page",
    detail: "Listed on your page, and not in Discover",
  },
  link: {
    label: "Only people with the link",
    detail: "Listed nowhere. Anyone who is passed the link can open it",
  },
};

export const LINK_REVEALS =
  "Whoever opens the ride sees its start, route and notes, and by tapping Join, your name and who is going.";

/**
 * The link for "Share update". Chats keep a preview for each address, so it
 * names the revision; the page ignores that.
 */
export const updateUrlOf = (ride) => `${ride.shareUrl}?v=${ride.revision}`;

/** What the share sheet sends. It stands alone where no preview is shown. */
export function shareText(ride, { update = false, reader } = {}) {
  const lead = ride.canceledAt ? "Canceled: " : update ? "Updated: " : "";
  const news = newsOf(ride, reader).filter(
    ({ kind }) => update || kind === "message",
  );
  return [
    lead + ride.title,
    departureText(ride, reader),
    ...(ride.canceledAt
      ? [ride.cancelReason]
      : [meetText(ride, reader), ...news.map(newsText)]),
    lead ? updateUrlOf(ride) : ride.shareUrl,
  ]
    .filter(Boolean)
    .join("\n");
}
