import {
  formatRecent,
  isErasedRide,
  currentNewsOf,
  rideStatus,
  toMillis,
} from "#rules";
import { markup } from "../../../utils/markup.js";
import { part } from "./layout.js";
import linkedText from "./linkedText.js";

const ERASED =
  "Its organizer deleted their account, and the route and notes went with it.";

const pastTimeText = (time, { view, now, reader }) =>
  formatRecent(time, now, view.zone, reader);

function stateOf(page) {
  const { view, now, progress } = page;
  const erased = isErasedRide(view) && ERASED;
  if (progress.phase === "canceled") {
    return markup`<strong>This ride was canceled ${pastTimeText(view.canceledAt, page)}.</strong>
      <bdi>${erased || linkedText(view.cancelReason ?? "")}</bdi>
      ${now < toMillis(view.kickoffAt) && markup`<small>If you added it to your calendar, delete it there.</small>`}`;
  }
  if (progress.phase === "finished") {
    const mayBeLate = rideStatus(view, now) === "scheduled";
    const after = mayBeLate
      ? "That is by its timetable: a late group may still be out."
      : "You can still take the route.";
    return markup`<strong>This ride has finished.</strong> ${erased || after}`;
  }
  return erased || progress.text;
}

/** It reads as `newsText` does, with the weight on whatever is new. */
const newsWords = ({ text, quote }) =>
  quote
    ? markup`${text}: <b>“<bdi>${linkedText(quote)}</bdi>”</b>`
    : markup`<b><bdi>${text}</bdi></b>`;

/** A message has its own time. Other lines from one edit share one, after the last of them. */
function newsCard(page) {
  const news = currentNewsOf(page.view, page.now, page.reader);
  const items = news.map((each, i) => {
    const isMessage = ({ kind }) => kind === "message";
    const next = news[i + 1];
    const sharesTime = next?.at === each.at && ![each, next].some(isMessage);
    const time =
      !sharesTime &&
      markup`<small>${isMessage(each) ? "Sent" : "Updated"} ${pastTimeText(each.at, page)}</small>`;
    return markup`<li class="news-${each.kind}">${newsWords(each)} ${time}</li>`;
  });
  return (
    news.length > 0 &&
    markup`<ul class="notice news" aria-label="What changed">${items}</ul>`
  );
}

export default function notices(page) {
  const state = stateOf(page);
  // What the organizer says of the day outranks what the timetable does.
  return [
    part("news", newsCard(page)),
    part("state", state && markup`<p class="notice state">${state}</p>`),
  ];
}
