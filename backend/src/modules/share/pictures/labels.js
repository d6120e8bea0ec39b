import { PALETTE } from "#rules";
import { featuresFor } from "./baseMap.js";
import { boxAt, isClear, isInside, overlaps } from "./boxes.js";
import iconSvg, { iconSizeOf } from "./iconSvg.js";
import { isDrawable, wrap } from "./typeset.js";

const PIXELS_PER_LABEL = 8000;
/** Of the peaks and the like that the route does not pass. */
const MAX_SIGHTS = 3;
const MAX_TRIED = 150;
const MAX_WIDTH = 150;
const SHORT_NAME = 16;
const GAP = 5;
const NEAR_ROUTE = 20;
const AT_MARKER = 14;
const STOP_NAME = { size: 11.5, color: PALETTE.slate };

const distance = (a, b) => Math.hypot(a.x - b.x, a.y - b.y);

function anchorOf(parts) {
  const longest = parts.reduce((a, b) => (b.length > a.length ? b : a));
  return longest[longest.length >> 1];
}

/** The base map's names, the most deserving first. Names along a street need a live map. */
function mapNamesOf(layers, sources, frame, { markers, trace }) {
  return layers
    .filter(({ type, placement }) => type === "label" && placement !== "along")
    .filter(({ namedFrom = 0 }) => frame.detailZoom >= namedFrom)
    .flatMap((layer, order) =>
      featuresFor(layer, sources, frame)
        .filter(({ properties }) => properties[layer.field])
        .map(({ properties, parts }) => {
          const anchor = anchorOf(parts);
          const isPlace = !layer.placement;
          const isPassed = trace.some(
            (spot) => distance(anchor, spot) < NEAR_ROUTE,
          );
          return {
            text: String(properties[layer.field]).replace("\n", " "),
            style: layer,
            anchor,
            isPlace,
            isSight: layer.source === "landmarks" && !isPassed,
            marker:
              layer.source === "towns" &&
              markers.find(({ spot }) => distance(anchor, spot) < AT_MARKER),
            merit: order + (isPassed ? 0.5 : 0),
            rank: properties.rank ?? 0,
          };
        }),
    )
    .sort((a, b) => b.merit - a.merit || b.rank - a.rank);
}

/** Markers are named first. A long name waits behind the town that it stands in. */
function candidatesOf(mapNames, markers) {
  const towns = mapNames.filter(({ marker }) => marker);
  const ownNames = markers.map((marker) => {
    const town = towns.find(({ text }) => text === marker.name);
    return { text: marker.name, style: town?.style ?? STOP_NAME, marker };
  });
  return [
    ...ownNames.filter(({ text }) => text.length <= SHORT_NAME),
    ...towns,
    ...ownNames,
    ...mapNames.filter(({ marker }) => !marker),
  ].slice(0, MAX_TRIED);
}

/** Where a name may stand: a road's on the road, and a place's around its point. */
function optionsFor({ anchor, isPlace, marker, style }, width) {
  if (!isPlace && !marker) return [boxAt(anchor, width, style.size)];
  const clearance = style.icon ? iconSizeOf(style.icon) / 2 + 1 : 4;
  const centre = marker ? marker.box : anchor;
  return (marker ? [13] : [clearance, clearance + 5]).flatMap((reach) => {
    const [dx, dy] = [width / 2 + reach, style.size / 2 + reach];
    const slides = [0, width / 2, -width / 2, dx, -dx];
    return [
      [dx, 0],
      [-dx, 0],
      ...slides.flatMap((slide) => [
        [slide, -dy],
        [slide, dy],
      ]),
    ].map(([x, y]) =>
      boxAt({ x: centre.x + x, y: centre.y + y }, width, style.size),
    );
  });
}

/**
 * The names that fit: `{text, box, svg}`. None touches another, a `taken` box,
 * the route's `trace` or the frame's edge.
 */
export default async function placeLabels(layers, sources, frame, route) {
  const most = (frame.width * frame.height) / PIXELS_PER_LABEL;
  const labels = [];
  const boxes = [];
  const hasRoom = (box, gap) =>
    isInside(box, frame) &&
    isClear(box, route.taken, 1) &&
    isClear(box, boxes, gap);
  const isFree = (box) =>
    hasRoom(box, GAP) &&
    !route.trace.some((spot) => overlaps(box, boxAt(spot, 5)));

  const mapNames = mapNamesOf(layers, sources, frame, route);
  for (const candidate of candidatesOf(mapNames, route.markers)) {
    if (labels.length >= most) break;
    const { text, style, marker, anchor, isSight } = candidate;
    if (isSight && labels.filter((one) => one.isSight).length >= MAX_SIGHTS)
      continue;
    // Only a town is worth a second name beside a marker.
    const isRepeat = (label) =>
      label.text === text || (marker && label.marker === marker && !style.bold);
    if (labels.some(isRepeat) || !(await isDrawable(text))) continue;
    const icon = style.icon && !marker && boxAt(anchor, iconSizeOf(style.icon));
    if (icon && !hasRoom(icon, 0)) continue;

    const { size, color, bold } = style;
    const font = { size, color, weight: bold ? 650 : 450, halo: 1.4 };
    const {
      lines: [line],
      whole,
    } = await wrap(text, font, { width: MAX_WIDTH, maxLines: 1 });
    if (!whole && !marker) continue;
    const box = line && optionsFor(candidate, line.width).find(isFree);
    if (!box) continue;
    boxes.push(box, ...(icon ? [icon] : []));
    const svg =
      (icon ? iconSvg(style.icon, icon) : "") +
      line.at(box.x - box.width / 2, box.y);
    labels.push({ text, marker, isSight, box, svg });
  }
  return labels;
}
