import { featuresFor } from "./baseMap.js";
import { boxAt, isClear, isInside, overlaps } from "./boxes.js";
import { isDrawable, typeset } from "./typeset.js";

const PIXELS_PER_LABEL = 9000;
const MAX_TRIED = 150;
const GAP = 5;
const NEAR_ROUTE = 20;
// A place this near a marker is where the ride goes, and is named first.
const AT_MARKER = 16;

const distance = (a, b) => Math.hypot(a.x - b.x, a.y - b.y);

function anchorOf(parts) {
  const longest = parts.reduce((a, b) => (b.length > a.length ? b : a));
  return longest[longest.length >> 1];
}

/** Every name in the frame, the most deserving first. Names along a street need a live map. */
function candidatesOf(layers, sources, frame, { markerBoxes, trace }) {
  const near = (anchor, spots, reach) =>
    spots.some((spot) => distance(anchor, spot) < reach);
  return layers
    .filter(({ type, placement }) => type === "label" && placement !== "along")
    .flatMap((layer, order) =>
      featuresFor(layer, sources, frame)
        .filter(({ properties }) => properties[layer.field])
        .map(({ properties, parts }) => {
          const anchor = anchorOf(parts);
          const isPlace = !layer.placement;
          const bonus =
            0.5 * near(anchor, trace, NEAR_ROUTE) +
            0.75 * (isPlace && near(anchor, markerBoxes, AT_MARKER));
          const text = String(properties[layer.field]);
          const rank = properties.rank ?? 0;
          return { layer, text, anchor, isPlace, rank, merit: order + bonus };
        }),
    )
    .sort((a, b) => b.merit - a.merit || b.rank - a.rank);
}

/** Where a name may stand: on its point, then around it, then clear of a marker there. */
function optionsFor({ anchor, isPlace, layer }, width, markerBoxes) {
  const height = layer.size;
  const own = boxAt(anchor, width, height);
  if (!isPlace) return [own];
  const marker = markerBoxes.find((box) => distance(anchor, box) < AT_MARKER);
  const [centre, reach] = marker ? [marker, marker.width / 2 + 2] : [anchor, 7];
  const [dx, dy] = [width / 2 + reach, height / 2 + reach];
  const offsets = [
    [dx, 0],
    [-dx, 0],
    [0, -dy],
    [0, dy],
    ...[1, -1].flatMap((side) => [
      [side * (dx - 6), -dy],
      [side * (dx - 6), dy],
    ]),
  ];
  return [
    own,
    ...offsets.map(([x, y]) =>
      boxAt({ x: centre.x + x, y: centre.y + y }, width, height),
    ),
  ];
}

/**
 * The names that fit: `{text, box, svg}`. None touches another, a `taken` box,
 * the route's `trace` or the frame's edge.
 */
export default async function placeLabels(layers, sources, frame, route) {
  const most = (frame.width * frame.height) / PIXELS_PER_LABEL;
  const labels = [];
  const boxes = [];
  const isFree = (box) =>
    isInside(box, frame) &&
    isClear(box, route.taken, 1) &&
    isClear(box, boxes, GAP) &&
    !route.trace.some((spot) => overlaps(box, boxAt(spot, 5)));

  const candidates = candidatesOf(layers, sources, frame, route);
  for (const candidate of candidates.slice(0, MAX_TRIED)) {
    if (labels.length >= most) break;
    const { text, layer } = candidate;
    if (labels.some((label) => label.text === text)) continue;
    if (!(await isDrawable(text))) continue;
    const { size, color, bold } = layer;
    const line = await typeset(text, {
      size,
      color,
      weight: bold ? 650 : 450,
      halo: 1.4,
    });
    const box = optionsFor(candidate, line.width, route.markerBoxes).find(
      isFree,
    );
    if (!box) continue;
    boxes.push(box);
    labels.push({ text, box, svg: line.at(box.x - box.width / 2, box.y) });
  }
  return labels;
}
