import {
  finishPartsOf,
  formatDistance,
  formatDuration,
  formatRecent,
  newsOf,
  newsText,
} from "#rules";
import { markup } from "../../../utils/markup.js";
import { kickoffText } from "../wording.js";
import { icon } from "./icons.js";

export const heading = ({ view, progress, reader }) => markup`<header>
  <p class="badges"><span class="badge status">${progress.label}</span>
  ${view.sample && markup`<span class="badge">Sample ride</span>`}</p>
  <h1 dir="auto">${view.title}</h1>
  <p class="when">${icon("calendar")}<time datetime="${view.kickoffAt}">${kickoffText(view, reader)}</time></p>
  <p class="where">${icon("pin")}From <bdi>${view.startPoint.name}</bdi></p>
  </header>`;

const pastTimeText = (time, { view, now, reader }) =>
  formatRecent(time, now, view.zone, reader);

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
  const changes = (isOver ? [] : newsOf(view, page.reader)).map(
    (news) =>
      markup`<p><bdi>${newsText(news)}</bdi> <small>Updated ${pastTimeText(news.at, page)}</small></p>`,
  );
  return [
    state && markup`<div class="notice state">${state}</div>`,
    changes.length > 0 && markup`<div class="notice changes">${changes}</div>`,
  ];
}

export function figures({ view, reader }) {
  const finish = finishPartsOf(view, reader);
  return markup`<p class="card figures">
    <span><b>${formatDistance(view.distanceMeters, reader)}</b> distance</span>
    <span><b>${formatDuration(view.durationSeconds)}</b> riding</span>
    <span class="finish">${finish.label} <b>${finish.time}</b></span>
    <span><b>${view.goingCount}</b> going</span>
    </p>`;
}
