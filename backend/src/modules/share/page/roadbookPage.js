import { cautionsOf, formatDistance, progressOf } from "#rules";
import { markup } from "../../../utils/markup.js";
import { heading } from "./headline.js";
import { icon } from "./icons.js";
import { SKETCH_PARTS } from "./junctionSketch.js";
import { livePage, part } from "./layout.js";
import notices from "./notices.js";
import { headlineOf, ridePreviewTags } from "./previewTags.js";
import rideFrameOf from "./rideFrame.js";
import roadbookRowsOf from "./roadbookRows.js";
import scanCard from "./scanCard.js";

function legendOf({ view, reader }) {
  const units = reader.units === "mi" ? "miles" : "kilometres";
  const counting =
    view.stops.length > 0
      ? `In ${units} from the last stop, so zero your trip meter at each. The total is on the right.`
      : `In ${units} from the start, so zero your trip meter.`;
  const between =
    view.cues.length > 0
      ? "Between rows, carry on along your road."
      : "No turns are listed for this route, so check it on the map.";
  return `${counting} ${between}`;
}

function turnList(page) {
  const { view, reader } = page;
  const items = roadbookRowsOf(page).map(
    ({ kind, trip, gap, total, sign, words }) => markup`<li class="${kind}">
      <span class="trip"><b>${trip}</b> ${gap && markup`<small>${gap}</small>`}</span>
      ${sign}
      <span>${view.stops.length > 0 && markup`<small class="total">${total}</small>`} ${words}</span></li>`,
  );
  return markup`<section>
    <h2>Roadbook, ${formatDistance(view.distanceMeters, reader)}</h2>
    <p class="legend">${legendOf(page)}</p>
    ${SKETCH_PARTS}
    <ol class="turns">${items}</ol>
    </section>`;
}

/** What a rider must know before setting off. The other warnings stand among the rows. */
function cautionList({ view, reader }) {
  const items = cautionsOf(view, reader)
    .filter(({ kind }) => ["closed", "ferry", "fuel", "dark"].includes(kind))
    .map(({ text }) => markup`<li>${icon("warning")}<span>${text}</span></li>`);
  return items.length > 0 && markup`<ul class="cautions">${items}</ul>`;
}

/** The turns in large type, for a phone on the bars or a tank bag. It takes what `ridePage` does. */
export default function roadbookPage(input) {
  const { view, now, reader } = input;
  const page = { ...input, progress: progressOf(view, now, reader) };
  return livePage({
    look: "roadbook",
    title: `Roadbook: ${headlineOf(view, reader)}`,
    head: ridePreviewTags(page, "/roadbook"),
    classes: page.progress.phase,
    ...rideFrameOf(page),
    parts: markup`<nav class="tools">
      <a href="/r/${view.shareSlug}">${icon("back")}The ride</a>
      <button type="button" class="print">${icon("print")}Print</button>
      </nav>
      ${part("heading", heading(page))}
      ${notices(page)}
      ${part("cautions", cautionList(page))}
      ${part("turns", turnList(page))}
      ${part("scan", scanCard(view.shareUrl))}`,
  });
}
