import { characterWordsOf, placesOfRide } from "#rules";
import { markup } from "../../../utils/markup.js";
import { PICTURES } from "../pictures/kinds.js";
import { paceText } from "../wording.js";
import { icon } from "./icons.js";

/** The screens that show the larger still map. */
export const WIDE_MAP_MEDIA = "(min-width: 600px)";

/** What kind of ride the map shows. */
function caption({ view, reader }) {
  const roads = characterWordsOf(view, reader)?.text;
  const pace = paceText(view);
  return (
    (roads || pace) &&
    markup`<p class="character">${pace && markup`<b>${pace}.</b> `}<bdi>${roads}</bdi></p>`
  );
}

export default function mapCard(page) {
  const { view, path, pictures, libraryUrl } = page;
  const source = (kind) => `${path}/${pictures[kind].file}`;
  const size = (kind) =>
    markup`width="${PICTURES[kind].width}" height="${PICTURES[kind].height}"`;
  const names = placesOfRide(view).map(({ name }) => name);
  return markup`<section class="card map" aria-label="Route map" data-library="${libraryUrl}" data-drawing="${path}/drawing.json">
    <picture>
    <source media="${WIDE_MAP_MEDIA}" srcset="${source("large-map")}" ${size("large-map")}>
    <img src="${source("map")}" ${size("map")} alt="Map of the route: ${names.join(", then ")}">
    </picture>
    ${caption(page)}
    <button type="button" class="explore">${icon("expand")}<span aria-live="polite">Explore the map</span></button>
    </section>`;
}
