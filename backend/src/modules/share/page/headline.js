import {
  DAY,
  changeText,
  finishText,
  formatClock,
  formatDay,
  formatDistance,
  formatDuration,
  formatWeekdayClock,
  standingChanges,
  toMillis,
} from "#rules";
import { markup } from "../markup.js";
import { kickoffText } from "../wording.js";
import { icon } from "./icons.js";

const STATUS = {
  upcoming: "It’s on",
  underWay: "Under way",
  finished: "Finished",
  canceled: "Canceled",
};

export const heading = ({ view, progress }) => markup`<header>
  <p class="badges"><span class="badge status">${STATUS[progress.phase]}</span>
  ${view.sample && markup`<span class="badge">Sample ride</span>`}</p>
  <h1 dir="auto">${view.title}</h1>
  <p class="when">${icon("calendar")}<time datetime="${view.kickoffAt}">${kickoffText(view)}</time></p>
  <p class="where">${icon("pin")}From <bdi>${view.startPoint.name}</bdi></p>
  </header>`;

/** A weekday alone would be ambiguous after a week. */
const pastTimeText = (time, { view: { zone }, now }) =>
  now - toMillis(time) < 6 * DAY
    ? formatWeekdayClock(time, zone)
    : `${formatDay(time, zone)} ${formatClock(time, zone)}`;

function stateNotice(page) {
  const { view, progress } = page;
  if (progress.phase === "canceled") {
    return markup`<p><strong>This ride was canceled ${pastTimeText(view.canceledAt, page)}.</strong>
      <bdi>${view.cancelReason}</bdi></p>`;
  }
  return progress.phase === "finished"
    ? markup`<p><strong>This ride has finished.</strong> You can still take the route.</p>`
    : progress.text && markup`<p>${progress.text}</p>`;
}

export function notices(page) {
  const { view, progress } = page;
  const state = stateNotice(page);
  const isOver = ["finished", "canceled"].includes(progress.phase);
  const changes = (isOver ? [] : standingChanges(view.changes)).map(
    (change) =>
      markup`<p>Updated ${pastTimeText(change.at, page)}: ${changeText(change, view.zone)}</p>`,
  );
  return [
    state && markup`<div class="notice state">${state}</div>`,
    changes.length > 0 && markup`<div class="notice changes">${changes}</div>`,
  ];
}

export function figures({ view, units }) {
  const [, finishLabel, finishTime] = /^(.*about) (.*)$/.exec(finishText(view));
  return markup`<p class="card figures">
    <span><b>${formatDistance(view.distanceMeters, units)}</b> distance</span>
    <span><b>${formatDuration(view.durationSeconds)}</b> riding</span>
    <span class="finish">${finishLabel} <b>${finishTime}</b></span>
    <span><b>${view.goingCount}</b> going</span>
    </p>`;
}
