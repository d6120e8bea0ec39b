import {
  finishPartsOf,
  formatDay,
  formatDistance,
  formatDuration,
  isErasedRide,
  meetText,
  placeDetailOf,
  placeUrlOf,
  spanAt,
} from "#rules";
import { markup } from "../../../utils/markup.js";
import { kickoffText } from "../wording.js";
import { icon } from "./icons.js";

export const badges = ({ view, progress }) => markup`<p class="badges">
  <span class="badge status">${progress.label}</span>
  ${view.sample && markup`<span class="badge">Sample ride</span>`}</p>`;

/** With a meeting time, that is the first time that a rider reads. */
export function when({ view, reader }) {
  const { kickoffAt, zone } = view;
  const meet = meetText(view, reader);
  const day = meet
    ? formatDay(kickoffAt, zone, reader)
    : kickoffText(view, reader);
  return markup`<p class="when">${icon("calendar")}<time datetime="${kickoffAt}">${day}</time></p>
    ${meet && markup`<p class="meet">${icon("clock")}<span>${meet} ${spanAt(zone, kickoffAt).label}</span></p>`}`;
}

function where({ view: { startPoint }, reader }) {
  const detail = placeDetailOf(startPoint);
  return markup`<p class="where">${icon("pin")}From <a href="${placeUrlOf(startPoint, reader.platform)}"><bdi>${startPoint.name}</bdi></a>${detail && markup`, <bdi>${detail}</bdi>`}</p>`;
}

export function heading(page) {
  const { view } = page;
  return markup`<header>
    ${badges(page)}
    <h1 dir="auto">${view.title}</h1>
    ${view.host && markup`<p class="host">Hosted by <bdi>${view.host}</bdi></p>`}
    ${when(page)}
    ${!isErasedRide(view) && where(page)}
    </header>`;
}

export function figures({ view, reader }) {
  const finish = finishPartsOf(view, reader);
  // An erased ride has lost its pauses, and with them its finish.
  return markup`<p class="card figures">
    <span><b>${formatDistance(view.distanceMeters, reader)}</b> distance</span>
    <span><b>${formatDuration(view.durationSeconds)}</b> riding</span>
    ${!isErasedRide(view) && markup`<span class="finish">${finish.label} <b>${finish.time}</b></span>`}
    <span><b>${view.goingCount}</b> going</span>
    </p>`;
}
