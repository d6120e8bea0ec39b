import { leadersOf, spreadOut, toPixel } from "#rules";
import { boxAt, isClear, isInside } from "./boxes.js";
import iconSvg, { PICTURE_SCALE, iconSizeOf } from "./iconSvg.js";
import svgPath from "./svgPath.js";
import { typeset } from "./typeset.js";

const MARKER = 22;
const ARROW_GAP = 3;
const TRACE_STEP = 4;

const stroke = (path, color, width) =>
  `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linejoin="round" stroke-linecap="round"/>`;

const disc = ({ x, y }, radius, color, ring) =>
  `<circle cx="${x}" cy="${y}" r="${radius}" fill="${color}" stroke="#fff" stroke-width="${ring}"/>`;

/** Markers with their boxes. None hides another, and each keeps its own `spot`. */
function placeMarkers(markers, frame) {
  const standing = markers.map((marker) => ({
    ...marker,
    radius: MARKER / 2,
  }));
  const fits = (pixel) => isInside(boxAt(pixel, MARKER), frame);
  return spreadOut(frame, [standing], fits)
    .sort((a, b) => a.index - b.index)
    .map((marker) => ({
      ...marker,
      spot: toPixel(frame, marker),
      box: boxAt(marker, MARKER),
    }));
}

async function markerSvg({ box, color, label }) {
  const text = await typeset(label, { size: 12.5, weight: 700, color: "#fff" });
  return (
    disc(box, MARKER / 2 - 1, color, 2) + text.at(box.x - text.width / 2, box.y)
  );
}

/** Points a few pixels apart all along a line, for labels to keep off it. */
function traceOf(pixels) {
  const trace = pixels.slice(0, 1);
  for (const { x, y } of pixels) {
    for (;;) {
      const last = trace.at(-1);
      const share = TRACE_STEP / Math.hypot(x - last.x, y - last.y);
      if (share > 1) break;
      trace.push({
        x: last.x + (x - last.x) * share,
        y: last.y + (y - last.y) * share,
      });
    }
  }
  return trace;
}

/** A `drawingOf` as SVG, with the `taken` boxes and the `trace` that labels avoid. */
export async function routeOverlay(drawing, frame) {
  const pixelsOf = (line) => line.map((point) => toPixel(frame, point));
  const pixels = pixelsOf(drawing.line);
  const markers = placeMarkers(drawing.markers, frame);
  const taken = markers.map(({ box }) => box);

  const arrows = [];
  for (const arrow of drawing.arrows) {
    const box = boxAt(toPixel(frame, arrow), iconSizeOf("arrow"));
    if (!isClear(box, taken, ARROW_GAP)) continue;
    taken.push(box);
    arrows.push(iconSvg("arrow", box, arrow.bearing - 90));
  }
  const strokes = [...drawing.strokes, ...leadersOf(markers)].map(
    ({ line, color, width }) =>
      stroke(svgPath(pixelsOf(line)), color, width * PICTURE_SCALE),
  );
  const svg = [strokes, arrows, await Promise.all(markers.map(markerSvg))];
  return { svg: svg.flat().join(""), markers, taken, trace: traceOf(pixels) };
}
