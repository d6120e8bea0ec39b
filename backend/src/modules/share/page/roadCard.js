import { cautionWhereText, cautionsOf } from "#rules";
import { markup } from "../../../utils/markup.js";
import { icon } from "./icons.js";

const MAP_KEY = markup`<li class="key"><i></i><small>Outlined on the map</small></li>`;

const item = (kind, iconName, text) =>
  markup`<li class="${kind}">${icon(iconName)}<span>${text}</span></li>`;

function warningItems(view, reader) {
  const cautions = cautionsOf(view, reader);
  const isOnRoad = ({ warnings }) => warnings.length > 0;
  const onRoad = cautions
    .filter(isOnRoad)
    .map((caution) =>
      item(
        caution.kind,
        "warning",
        markup`${caution.text} <small>${cautionWhereText(caution, reader)}</small>`,
      ),
    );
  return [
    onRoad.length > 0
      ? [onRoad, MAP_KEY]
      : item("clear", "check", "No gravel, motorway, toll or ferry mapped"),
    cautions
      .filter((caution) => !isOnRoad(caution))
      .map(({ text }) => item("day", "warning", text)),
  ];
}

export default function roadCard({ view, reader }) {
  return markup`<section class="card road">
    <h2>The road</h2>
    <ul>${warningItems(view, reader)}</ul>
    </section>`;
}
