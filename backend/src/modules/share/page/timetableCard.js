import {
  formatClockAfter,
  formatDistance,
  formatDuration,
  timetableOf,
} from "#rules";
import { markup } from "../markup.js";
import { placeLabelsOf } from "../wording.js";
import { icon } from "./icons.js";
import { mapsLink } from "./mapsLinks.js";

export default function timetableCard({ view, units, platform, progress }) {
  const clock = (time) => formatClockAfter(time, view.kickoffAt, view.zone);
  const labels = placeLabelsOf(view);
  const rows = timetableOf(view);

  const detailOf = ({ place, arriveAt, leaveAt }) => {
    if (!arriveAt) return "Start";
    if (!leaveAt) return "Finish";
    return place.pauseMinutes > 0
      ? `${formatDuration(place.pauseMinutes * 60)} stop, leave ${clock(leaveAt)}`
      : "No pause";
  };
  const item = (row, i) => {
    const onward = rows[i + 1]?.leg;
    return markup`<li${i === progress.next && markup` aria-current="step"`}>
      <b class="clock">${clock(row.arriveAt ?? row.leaveAt)}</b>
      <span class="marker marker-${labels[i]}">${labels[i]}</span>
      <span class="place"><b dir="auto">${row.place.name}</b> <small>${detailOf(row)}</small></span>
      <a class="go" href="${mapsLink(row.place, platform)}" aria-label="Navigate to ${row.place.name}">${icon("navigate")}</a>
      ${onward && markup`<small class="leg">${formatDistance(onward.distanceMeters, units)} · ${formatDuration(onward.durationSeconds)}</small>`}
      </li>`;
  };
  return markup`<section class="card timetable">
    <h2>Timetable</h2>
    <ol>${rows.map(item)}</ol>
    </section>`;
}
