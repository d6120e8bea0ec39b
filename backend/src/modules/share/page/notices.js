import { formatRecent, isErasedRide, isLive, newsOf } from "#rules";
import { markup } from "../../../utils/markup.js";
import { part } from "./layout.js";
import linkedText from "./linkedText.js";

const ERASED =
  "Its organizer deleted their account, and the route and notes went with it.";

const pastTimeText = (time, { view, now, reader }) =>
  formatRecent(time, now, view.zone, reader);

function stateOf(page) {
  const { view, progress } = page;
  const erased = isErasedRide(view) && ERASED;
  if (progress.phase === "canceled") {
    return markup`<strong>This ride was canceled ${pastTimeText(view.canceledAt, page)}.</strong>
      <bdi>${erased || linkedText(view.cancelReason ?? "")}</bdi>`;
  }
  if (progress.phase === "finished") {
    return markup`<strong>This ride has finished.</strong> ${erased || "You can still take the route."}`;
  }
  return erased || progress.text;
}

/** It reads as `newsText` does, with the weight on whatever is new. */
function newsItem({ kind, at, text, quote }, page) {
  const words = quote
    ? markup`${text}: <b>“<bdi>${linkedText(quote)}</bdi>”</b>`
    : markup`<b><bdi>${text}</bdi></b>`;
  const verb = kind === "message" ? "Sent" : "Updated";
  return markup`<li class="news-${kind}">${words} <small>${verb} ${pastTimeText(at, page)}</small></li>`;
}

export default function notices(page) {
  const { view, now, reader } = page;
  const state = stateOf(page);
  const news = isLive(view, now) ? newsOf(view, reader) : [];
  return [
    part("state", state && markup`<p class="notice">${state}</p>`),
    part(
      "news",
      news.length > 0 &&
        markup`<ul class="notice news">${news.map((each) => newsItem(each, page))}</ul>`,
    ),
  ];
}
