import {
  TURN_LABELS,
  cautionsOf,
  formatDistance,
  formatRoad,
  progressOf,
  tripMeterOf,
} from "#rules";
import { markup } from "../../../utils/markup.js";
import { timetableTextsOf } from "../wording.js";
import { heading } from "./headline.js";
import { icon } from "./icons.js";
import { livePage, part } from "./layout.js";
import notices from "./notices.js";
import { headlineOf, ridePreviewTags } from "./previewTags.js";
import rideFrameOf from "./rideFrame.js";
import scanCard from "./scanCard.js";
import { legLine, marker } from "./timetableCard.js";

const ORDINALS = ["th", "st", "nd", "rd"];

/** What joins a turn's label to its road, where "onto" would not read. */
const JOINERS = { straight: "", uTurn: " on", ferry: ":" };

function turnEntry({ atMeters, turn, exit, road, place, toward }, i, cues) {
  const label = exit
    ? `${exit}${ORDINALS[exit] ?? "th"} exit`
    : TURN_LABELS[turn];
  // A run of turns through one town names it once.
  const at = place && place !== cues[i - 1]?.place && `at ${place}`;
  const where = [
    [exit && TURN_LABELS[turn], at].filter(Boolean).join(" "),
    toward && `toward ${toward}`,
  ].filter(Boolean);
  return {
    meters: atMeters,
    kind: "turn",
    body: markup`<span class="sign">${icon(turn)}</span>
      <span>${label}${road && markup`${JOINERS[turn] ?? " onto"} <b><bdi>${formatRoad(road)}</bdi></b>`}
      ${where.length > 0 && markup`<small><bdi>${where.join(", ")}</bdi></small>`}</span>`,
  };
}

function stopEntry({ place, label, time, what, leg }, i, view) {
  const isTimeSaid = i === 0 && view.meetMinutes > 0;
  return {
    meters: view.placeMarks[i].meters,
    kind: "stop",
    body: markup`<span class="sign">${marker(label)}</span>
      <span><b dir="auto">${place.name}</b>
      <small>${isTimeSaid ? markup`<b>${what}</b>` : markup`<b>${time}</b> · ${what}`}</small>
      ${leg && legLine(leg)}</span>`,
  };
}

/** The turns with the stops among them. A turn at a stop is the way out of it. */
function entriesOf({ view, reader }) {
  const stops = timetableTextsOf(view, reader).map((row, i) =>
    stopEntry(row, i, view),
  );
  const finish = stops.pop();
  return [...stops, ...view.cues.map(turnEntry)]
    .sort((a, b) => a.meters - b.meters)
    .concat(finish);
}

function turnList(page) {
  const { view, reader } = page;
  let before = 0;
  const items = entriesOf(page).map(({ meters, kind, body }) => {
    const trip = Math.max(before, tripMeterOf(meters, reader));
    const since = trip - before;
    before = trip;
    return markup`<li class="${kind}">
      <span class="trip"><b>${trip.toFixed(1)}</b> ${since > 0 && markup`<small>+${since.toFixed(1)}</small>`}</span>
      ${body}</li>`;
  });
  return markup`<section>
    <h2>Roadbook, ${formatDistance(view.distanceMeters, reader)}</h2>
    <p class="legend">In ${reader.units === "mi" ? "miles" : "kilometres"} from the start, so zero your trip meter.
    ${view.cues.length > 0 ? "Between turns, stay on your road." : "No turns are listed for this route, so check it on the map."}</p>
    <ol class="turns">${items}</ol>
    </section>`;
}

function cautionList({ view, reader }) {
  const items = cautionsOf(view, reader).map(
    ({ text }) => markup`<li>${icon("warning")}<span>${text}</span></li>`,
  );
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
