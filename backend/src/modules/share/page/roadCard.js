import { cautionsOf, curvinessOf } from "#rules";
import { markup } from "../../../utils/markup.js";
import { icon } from "./icons.js";

const MAP_KEY = markup`<li class="key"><i></i><small>Outlined on the map</small></li>`;

const item = (kind, iconName, text) =>
  markup`<li class="${kind}">${icon(iconName)}<span>${text}</span></li>`;

function warningItems(view, reader) {
  const cautions = cautionsOf(view, reader);
  const itemsOf = (isOnRoad) =>
    cautions
      .filter(({ warnings }) => warnings.length > 0 === isOnRoad)
      .map(({ kind, text }) => item(isOnRoad ? kind : "day", "warning", text));
  const onRoad = itemsOf(true);
  return [
    onRoad.length > 0
      ? [onRoad, MAP_KEY]
      : item("clear", "check", "No gravel, motorway, toll or ferry mapped"),
    itemsOf(false),
  ];
}

export default function roadCard({ view, reader }) {
  const { level, label, percent } = curvinessOf(view.bendShare);
  const bars = [1, 2, 3, 4].map(
    (bar) => markup`<i${bar <= level && markup` class="on"`}></i>`,
  );
  return markup`<section class="card road">
    <h2>The road</h2>
    <p class="curviness"><span class="bars">${bars}</span><b>${label}</b> <small>${percent}% bends</small></p>
    <ul>${warningItems(view, reader)}</ul>
    </section>`;
}
