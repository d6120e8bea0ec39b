import {
  WARNING_LABELS,
  curvinessOf,
  darknessText,
  fuelGapText,
  warningText,
} from "#rules";
import { markup } from "../markup.js";
import { icon } from "./icons.js";

const MAX_LISTED = 2;
const MAX_PLACES = 3;
const MAP_KEY = markup`<li class="key"><i></i><small>Outlined on the map</small></li>`;

/** One kind's stretches: each by itself when they are few, otherwise as a total. */
function stretchTexts(stretches, units) {
  if (stretches.length <= MAX_LISTED) {
    return stretches.map((stretch) => warningText(stretch, units));
  }
  const distanceMeters = stretches.reduce(
    (sum, s) => sum + s.distanceMeters,
    0,
  );
  const total = warningText({ kind: stretches[0].kind, distanceMeters }, units);
  const places = [...new Set(stretches.map((s) => s.place).filter(Boolean))];
  const named = places.slice(0, MAX_PLACES).join(", ");
  const near =
    named && `, near ${named}${places.length > MAX_PLACES ? " and more" : ""}`;
  return [`${total} in ${stretches.length} stretches${near}`];
}

const item = (kind, iconName, text) =>
  markup`<li class="${kind}">${icon(iconName)}<span>${text}</span></li>`;

function warningItems(view, units) {
  const onRoad = Object.keys(WARNING_LABELS).flatMap((kind) =>
    stretchTexts(
      view.warnings.filter((warning) => warning.kind === kind),
      units,
    ).map((text) => item(kind, "warning", text)),
  );
  const onDay = [
    ...view.fuelGaps.map((gap) => fuelGapText(gap, units)),
    darknessText(view),
  ].filter(Boolean);
  return [
    onRoad.length > 0
      ? [onRoad, MAP_KEY]
      : item("clear", "check", "No gravel, motorway, toll or ferry mapped"),
    onDay.map((text) => item("day", "warning", text)),
  ];
}

export default function roadCard({ view, units }) {
  const { level, label, percent } = curvinessOf(view.bendShare);
  const bars = [1, 2, 3, 4].map(
    (bar) => markup`<i${bar <= level && markup` class="on"`}></i>`,
  );
  return markup`<section class="card road">
    <h2>The road</h2>
    <p class="curviness"><span class="bars">${bars}</span><b>${label}</b> <small>${percent}% bends</small></p>
    <ul>${warningItems(view, units)}</ul>
    </section>`;
}
