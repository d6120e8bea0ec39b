import { formatMinutes, legTextsOf, rideClockOf, timetableOf } from "#rules";
import { markup } from "../../../utils/markup.js";
import { placeLabelsOf } from "../wording.js";
import { icon } from "./icons.js";
import { mapsLink } from "./mapsLinks.js";

export default function timetableCard({ view, reader, platform, progress }) {
  const clock = rideClockOf(view, reader);
  const legs = legTextsOf(view.legs, reader);
  const labels = placeLabelsOf(view);
  const rows = timetableOf(view);

  const detailOf = ({ place, arriveAt, leaveAt }) => {
    if (!arriveAt) return "Start";
    if (!leaveAt) return "Finish";
    return place.pauseMinutes > 0
      ? `${formatMinutes(place.pauseMinutes)} stop, leave ${clock(leaveAt)}`
      : "No pause";
  };
  const item = (row, i) => {
    const onward = legs[i];
    return markup`<li${i === progress.next && markup` aria-current="step"`}>
      <b class="clock">${clock(row.arriveAt ?? row.leaveAt)}</b>
      <span class="marker marker-${labels[i]}">${labels[i]}</span>
      <span class="place"><b dir="auto">${row.place.name}</b> <small>${detailOf(row)}</small></span>
      <a class="go" href="${mapsLink(row.place, platform)}" aria-label="Navigate to ${row.place.name}">${icon("navigate")}</a>
      ${onward && markup`<small class="leg">${onward.distance} · ${onward.duration}</small>`}
      </li>`;
  };
  return markup`<section class="card timetable">
    <h2>Timetable</h2>
    <ol>${rows.map(item)}</ol>
    </section>`;
}
