import {
  finishTimeOf,
  formatDistance,
  formatDuration,
  isUpcoming,
  newsOf,
  newsText,
  placeText,
  progressOf,
  wallClock,
} from "#rules";
import { markup } from "../../../utils/markup.js";
import { cancelText, kindOfRideText } from "../wording.js";
import feedCard from "./feedCard.js";
import { badges, when } from "./headline.js";
import { icon } from "./icons.js";
import { livePage, part } from "./layout.js";
import { previewTags } from "./previewTags.js";
import scanCard from "./scanCard.js";

// As many as keep the page within 70 KB when every text is at its longest.
export const MOST_LISTED = 45;

const MEETING_NEWS = ["kickoff", "start", "meet"];

/** The news that a rider can least afford to miss. The ride's own page has the rest. */
function alertText(view, { now, reader }) {
  if (view.canceledAt) return cancelText(view);
  const all = newsOf(view, reader);
  const movesMeeting = ({ kind }) => MEETING_NEWS.includes(kind);
  const news = (isUpcoming(view, now) && all.find(movesMeeting)) || all[0];
  const more = all.length > 1 ? ` (+${all.length - 1} more)` : "";
  return news && newsText(news) + more;
}

function rideCard(view, { now, reader }) {
  const page = { view, reader, progress: progressOf(view, now, reader) };
  const { phase } = page.progress;
  const day = wallClock(view.kickoffAt, view.zone);
  const kind = kindOfRideText(view, reader);
  const alert = alertText(view, { now, reader });
  return markup`<li class="card listed ${phase}">
    <span class="tile" aria-hidden="true">${day.format("MMM")} <b>${day.format("D")}</b></span>
    <div>
    <h2><a href="/r/${view.shareSlug}" dir="auto">${view.title}</a></h2>
    ${when(page)}
    <p class="where">From <bdi>${placeText(view.startPoint)}</bdi></p>
    <p class="facts">${formatDistance(view.distanceMeters, reader)} · ${formatDuration(view.durationSeconds)} riding · ${view.goingCount} going</p>
    ${kind && markup`<p class="facts">${kind}</p>`}
    ${phase === "underWay" && badges(page)}
    </div>
    ${alert && markup`<p class="notice" dir="auto">${alert}</p>`}
    </li>`;
}

function rideList(page) {
  // A canceled ride stays until it would have ended, so that nobody turns up.
  const coming = page.rides.filter((view) => finishTimeOf(view) > page.now);
  if (coming.length === 0) {
    return markup`<p class="card empty">${icon("calendar")}<b>No rides are planned yet</b>
      <small>Keep this link. The next one will appear here.</small></p>`;
  }
  const later = page.later + Math.max(0, coming.length - MOST_LISTED);
  return markup`<ol class="rides">${coming.slice(0, MOST_LISTED).map((view) => rideCard(view, page))}</ol>
    ${later > 0 && markup`<p class="later">And ${later} more after these, all in the calendar.</p>`}`;
}

/** An organizer's coming `rides`, each a public summary, under the page's `title`. */
export default function organizerPage(page) {
  const { title, url, preview } = page;
  const link = new URL(url).pathname;
  return livePage({
    look: "organizer",
    title,
    // A pinned message keeps its preview for months, so this names no ride.
    head: previewTags({
      title,
      description:
        "Our coming rides, always up to date: when, where from, the route, and a calendar to subscribe to.",
      url,
      image: `${url}/${preview.file}`,
      imageText: title,
    }),
    copy: { link, pages: [link] },
    parts: [
      part(
        "heading",
        markup`<header><h1 dir="auto">${title}</h1><p class="host">Coming rides</p></header>`,
      ),
      part("rides", rideList(page)),
      part("feed", feedCard(`${url}/rides.ics`, page.reader)),
      part("scan", scanCard(url)),
    ],
  });
}
