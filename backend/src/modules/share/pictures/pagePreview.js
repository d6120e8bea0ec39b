import { PALETTE } from "#rules";
import {
  PADDING,
  SOFT,
  badgeSvg,
  groundSvg,
  lineSvg,
  titleSvg,
} from "./previewPanel.js";

const TEXT_WIDTH = 410;

const HILLS = [
  ["M400 394 545 150l48 62 70-118 87 120v180z", 0.1],
  ["M330 394 500 250l70 34 96-90 84 66v134z", 0.12],
];
const ROAD =
  "M470 410C500 350 690 372 690 322S520 300 530 256 700 246 696 200 590 190 600 156 668 140 663 112";

/** A road that winds up a hill. It is no real one, as the page's rides come and go. */
const SCENE = [
  ...HILLS.map(
    ([path, opacity]) =>
      `<path d="${path}" fill="#fff" fill-opacity="${opacity}"/>`,
  ),
  `<g fill="none" stroke-linecap="round"><path d="${ROAD}" stroke="#fff" stroke-width="17"/>`,
  `<path d="${ROAD}" stroke="${PALETTE.deep}" stroke-width="2.2" stroke-dasharray="8 10"/></g>`,
].join("");

/** The preview of an organizer's page. A chat keeps it for months, so it shows no date. */
export default async function pagePreview({ title }, size) {
  const width = TEXT_WIDTH - PADDING;
  const bottom = size.height - 80;
  const parts = await Promise.all([
    groundSvg(size),
    SCENE,
    badgeSvg({ host: "GROUP RIDES" }, width),
    titleSvg(title, { width: TEXT_WIDTH + 30, bottom, largest: 56 }),
    lineSvg(
      "Upcoming rides, routes and calendar",
      bottom + 36,
      { ...SOFT, size: 21 },
      width,
    ),
  ]);
  return parts.join("");
}
