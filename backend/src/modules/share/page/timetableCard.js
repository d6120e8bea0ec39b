import { navigateUrlOf } from "#rules";
import { markup } from "../../../utils/markup.js";
import { timetableTextsOf } from "../wording.js";
import { icon } from "./icons.js";

export const marker = (label) =>
  markup`<span class="marker marker-${label}">${label}</span>`;

const legLine = ({ distance, duration, roads }) =>
  markup`<small class="leg">${distance} · ${duration}${roads && markup` · <b><bdi>${roads}</bdi></b>`}</small>`;

export default function timetableCard({ view, reader, progress }) {
  const item = ({ place, label, time, where, what, leg }, i) =>
    markup`<li${i === progress.next && markup` aria-current="step"`}>
      <b class="clock">${time}</b>
      ${marker(label)}
      <span class="place"><b dir="auto">${place.name}</b> ${where && markup`<small class="street" dir="auto">${where}</small>`} <small>${what}</small></span>
      <a class="go" href="${navigateUrlOf(place, reader.platform)}" aria-label="Navigate to ${place.name}">${icon("navigate")}</a>
      ${leg && legLine(leg)}
      </li>`;
  return markup`<section class="card timetable">
    <h2>Timetable</h2>
    <ol>${timetableTextsOf(view, reader).map(item)}</ol>
    </section>`;
}
