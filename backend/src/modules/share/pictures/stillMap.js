import { MAP_CREDIT, PALETTE, drawingOf } from "#rules";
import { baseMapSvg, featuresOf } from "./baseMap.js";
import { boxAt } from "./boxes.js";
import placeLabels from "./labels.js";
import { routeOverlay } from "./routeOverlay.js";
import { typeset } from "./typeset.js";

const CREDIT_HEIGHT = 15;

async function creditOf(frame, sample) {
  const text = sample ? `Sample map · ${MAP_CREDIT}` : MAP_CREDIT;
  const line = await typeset(text, { size: 9.5, color: PALETTE.slate });
  const width = line.width + 12;
  const [left, top] = [frame.width - width, frame.height - CREDIT_HEIGHT];
  const box = boxAt(
    { x: left + width / 2, y: top + CREDIT_HEIGHT / 2 },
    width,
    CREDIT_HEIGHT,
  );
  const ground = `<rect x="${left}" y="${top}" width="${width + 5}" height="${CREDIT_HEIGHT + 5}" rx="5" fill="#fff" fill-opacity=".85"/>`;
  return { box, svg: ground + line.at(left + 6, box.y) };
}

/** A route on the base map, as SVG the size of the frame, and where its parts stand. */
export default async function stillMap({
  route,
  frame,
  tiles,
  layers,
  sampleMap,
}) {
  const sources = featuresOf(tiles, frame);
  const overlay = await routeOverlay(drawingOf(route), frame);
  const credit = await creditOf(frame, sampleMap);
  const labels = await placeLabels(layers, sources, frame, {
    ...overlay,
    taken: [...overlay.taken, credit.box],
  });
  const svg = [
    baseMapSvg(layers, sources, frame),
    overlay.svg,
    ...labels.map((label) => label.svg),
    credit.svg,
  ].join("");
  return { svg, labels, markers: overlay.markers };
}
