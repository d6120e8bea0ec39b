import { NAVIGATION_QUESTION, isOnTheDay, waysToNavigateOf } from "#rules";
import { markup } from "../../../utils/markup.js";
import { icon } from "./icons.js";
import inAppHint from "./inAppHint.js";

const ICONS = {
  google: "pin",
  apple: "map",
  garmin: "satNav",
  tomtom: "satNav",
  calimoto: "navigate",
  phoneApp: "phone",
  paper: "print",
};

const PRINT_PAGE = markup`<button type="button" class="button quiet print">Print the map and timetable</button>`;

const linkButton = ({ label, detail, url }) =>
  markup`<a class="button quiet" href="${url}">${label}${detail && markup` <small><bdi>${detail}</bdi></small>`}</a>`;

export default function chooserCard(page) {
  const { view, now, path, mapsLinks, openWay, reader } = page;
  const ride = { shareUrl: path, mapsLinks, isRideDay: isOnTheDay(view, now) };
  function choice({ id, label, howTo, links }) {
    // Until a line's parts are worked out, this leads to a page that waits for them.
    const pending = markup`<a class="button quiet pending" href="${path}/${id}#${id}">Get the links</a>`;
    return markup`<details id="${id}" name="way"${id === openWay && markup` open`}>
      <summary>${icon(ICONS[id])}${label}</summary>
      <p>${howTo}</p>
      ${links?.some(({ isFile }) => isFile) && inAppHint(reader, "Downloads")}
      <p class="links">${links?.map(linkButton) ?? pending}${id === "paper" && PRINT_PAGE}</p>
      </details>`;
  }
  return markup`<section class="card chooser">
    <h2>${NAVIGATION_QUESTION}</h2>
    ${waysToNavigateOf(ride, reader).map(choice)}
    </section>`;
}
