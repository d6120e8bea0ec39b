import { MAP_CREDIT, PRODUCT_NAME, progressOf } from "#rules";
import { markup } from "../../../utils/markup.js";
import { SCRIPT_URL } from "./assets.js";
import { figures, heading, notices } from "./headline.js";
import { icon } from "./icons.js";
import layout from "./layout.js";
import mapCard from "./mapCard.js";
import { mapsLink } from "./mapsLinks.js";
import { headlineOf, previewTags } from "./previewTags.js";
import printFitOf from "./printFit.js";
import qrCode from "./qrCode.js";
import roadCard from "./roadCard.js";
import timetableCard from "./timetableCard.js";

function actions({ view, platform, progress }) {
  const navigate = (place, name, look) =>
    markup`<a class="button ${look}" href="${mapsLink(place, platform)}">${icon("navigate")}<span>Navigate to ${name}</span></a>`;
  const buttons = {
    upcoming: [
      markup`<a class="button" href="/app/r/${view.shareSlug}">Join this ride</a>`,
      navigate(view.startPoint, "the start", "quiet"),
    ],
    underWay: progress.place && navigate(progress.place, progress.place.name),
  };
  return markup`<p class="actions">${
    buttons[progress.phase] ??
    markup`<a class="button quiet" href="/app/">See upcoming rides</a>`
  }</p>`;
}

const notesCard = ({ view: { notes } }) =>
  notes &&
  markup`<section class="card notes">
    <h2>From the organizer</h2>
    <p dir="auto">${notes}</p>
    </section>`;

function takeAwayCard({ view, path }) {
  const row = (iconName, title, detail) =>
    markup`${icon(iconName)}<span><b>${title}</b> <small>${detail}</small></span>`;
  const calendar = view.canceledAt
    ? row("calendar", "Update your calendar", "Marks the ride as canceled")
    : row("calendar", "Add to calendar", "With the start and this link");
  return markup`<section class="card take">
    <h2>Take it with you</h2>
    <a href="${path}/route.gpx">${row("download", "GPX track", "The exact line and stops, for phone apps")}</a>
    <a href="${path}/garmin.gpx">${row("satNav", "GPX for Garmin", "A route that holds the unit to our roads")}</a>
    <a href="${path}/ride.ics">${calendar}</a>
    <button type="button" class="print" hidden>${row("print", "Print a tank-bag sheet", "One page, with the map and timetable")}</button>
    </section>`;
}

const scanCard = ({
  view,
}) => markup`<p class="card scan">${qrCode(view.shareUrl)}
  <span><b>Scan for the latest</b> <small>${view.shareUrl}</small></span></p>`;

const footer = ({ view, platform }) => markup`<footer>
  <p>${platform === "apple" && markup`<a class="open-app" href="rideorganizer://r/${view.shareSlug}">Have the app? Open this ride in it</a>`}
  Times are estimates. Planned with <a href="/app/">${PRODUCT_NAME}</a>.
  Map data <a href="https://www.openstreetmap.org/copyright">${MAP_CREDIT}</a></p>
  </footer>`;

/**
 * The page for a public view at the time `now`. `reader` and `platform` describe
 * who asks, and `pictures` gives each kind's `file` name.
 */
export default function ridePage(input) {
  const page = {
    ...input,
    path: `/r/${input.view.shareSlug}`,
    progress: progressOf(input.view, input.now, input.reader),
  };
  return layout({
    title: headlineOf(page.view),
    head: markup`${previewTags(page)}
      <script type="module" src="${SCRIPT_URL}"></script>`,
    body: markup`<main class="ride ${page.progress.phase} ${printFitOf(page.view)}">
      ${heading(page)}
      <div class="summary">${notices(page)}${figures(page)}</div>
      ${mapCard(page)}
      <div class="details">
      ${[actions, timetableCard, notesCard, roadCard, takeAwayCard, scanCard].map((part) => part(page))}
      </div>
      </main>
      ${footer(page)}`,
  });
}
