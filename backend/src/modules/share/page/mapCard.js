import { placesOfRide } from "#rules";
import { markup } from "../../../utils/markup.js";
import { PICTURES } from "../pictures/kinds.js";
import { icon } from "./icons.js";

export default function mapCard({ view, path, pictures, libraryUrl }) {
  const source = (kind) => `${path}/${pictures[kind].file}`;
  const size = (kind) =>
    markup`width="${PICTURES[kind].width}" height="${PICTURES[kind].height}"`;
  const names = placesOfRide(view).map(({ name }) => name);
  return markup`<section class="card map" aria-label="Route map" data-library="${libraryUrl}" data-drawing="${path}/drawing.json">
    <picture>
    <source media="(min-width: 600px)" srcset="${source("large-map")}" ${size("large-map")}>
    <img src="${source("map")}" ${size("map")} alt="Map of the route: ${names.join(", then ")}">
    </picture>
    <button type="button" class="explore">${icon("expand")}<span aria-live="polite">Explore the map</span></button>
    </section>`;
}
