import {
  isApplePlatform,
  isErasedRide,
  navigateUrlOf,
  progressOf,
} from "#rules";
import { markup } from "../../../utils/markup.js";
import chooserCard from "./chooserCard.js";
import { figures, heading } from "./headline.js";
import { icon } from "./icons.js";
import inAppHint from "./inAppHint.js";
import { livePage, part } from "./layout.js";
import linkedText from "./linkedText.js";
import mapCard from "./mapCard.js";
import notices from "./notices.js";
import { headlineOf, ridePreviewTags } from "./previewTags.js";
import printFitOf from "./printFit.js";
import rideFrameOf from "./rideFrame.js";
import roadCard from "./roadCard.js";
import scanCard from "./scanCard.js";
import timetableCard from "./timetableCard.js";

const button = (href, iconName, text, look = "quiet") =>
  markup`<a class="button ${look}" href="${href}">${iconName && icon(iconName)}<span>${text}</span></a>`;

/** The one thing to do next, which a phone keeps in view. */
function mainAction({ view, reader, progress: { phase, place } }) {
  if (phase === "upcoming") {
    return markup`<a class="button join" href="/app/r/${view.shareSlug}" data-slug="${view.shareSlug}">Join this ride</a>`;
  }
  return (
    place &&
    !isErasedRide(view) &&
    button(
      navigateUrlOf(place, reader.platform),
      "navigate",
      `Navigate to ${place.name}`,
      "",
    )
  );
}

function otherActions({ view, path, reader, progress: { phase } }) {
  const start = navigateUrlOf(view.startPoint, reader.platform);
  const more = button("/app/", null, "See upcoming rides");
  const buttons = {
    upcoming: [
      button(start, "navigate", "Navigate to the start"),
      button(`${path}/ride.ics`, "calendar", "Add to calendar"),
    ],
    underWay: isErasedRide(view)
      ? more
      : button(`${path}/roadbook`, "right", "Open the roadbook"),
    finished: more,
    canceled: more,
  };
  return markup`<p class="actions">${buttons[phase]}</p>
    ${phase === "upcoming" && inAppHint(reader, "Add to calendar")}`;
}

const notesCard = ({ view: { notes } }) =>
  notes &&
  markup`<section class="card notes">
    <h2>Notes</h2>
    <p dir="auto">${linkedText(notes)}</p>
    </section>`;

const openInApp = ({ view, reader }) =>
  isApplePlatform(reader.platform) &&
  markup`<a class="open-app" href="rideorganizer://r/${view.shareSlug}">Have the app? Open this ride in it</a>`;

/**
 * The page for a public view at the time `now`, for a `reader` with a `platform`.
 * `pictures` gives each kind's `file` name. `mapsLinks` may not be known yet, and
 * `openWay` is the id of a way to navigate to show open.
 */
export default function ridePage(input) {
  const { view, now, reader } = input;
  const progress = progressOf(view, now, reader);
  const page = { ...input, progress, path: `/r/${view.shareSlug}` };
  const isErased = isErasedRide(view);
  const ofRoute = (name, draw) => part(name, !isErased && draw(page));
  return livePage({
    look: "ride",
    title: headlineOf(view, reader),
    head: ridePreviewTags(page),
    classes: `${progress.phase} ${isErased ? "erased" : printFitOf(page)}`,
    parts: markup`${part("heading", heading(page))}
      <div class="summary">${notices(page)}${part("figures", figures(page))}${part("main", mainAction(page))}</div>
      ${ofRoute("map", mapCard)}
      <div class="details">
      ${part("actions", otherActions(page))}
      ${part("notes", notesCard(page))}
      ${ofRoute("timetable", timetableCard)}
      ${ofRoute("road", roadCard)}
      ${ofRoute("chooser", chooserCard)}
      ${ofRoute("scan", () => scanCard(view.shareUrl))}
      </div>`,
    footnote: openInApp(page),
    ...rideFrameOf(page),
  });
}
