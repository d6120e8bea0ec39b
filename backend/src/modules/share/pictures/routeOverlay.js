import { PALETTE, RADIANS } from "#rules";
import { boxAt, isClear, isInside } from "./boxes.js";
import { toPixel } from "./frame.js";
import svgPath from "./svgPath.js";
import { typeset } from "./typeset.js";

const MARKER = 22;
const ARROW = 13;
const ARROW_GAP = 3;
const TRACE_STEP = 4;
/** A picture is smaller than a live map. */
const STROKE_SCALE = 0.8;

const stroke = (path, color, width) =>
  `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linejoin="round" stroke-linecap="round"/>`;

const disc = ({ x, y }, radius, color, ring) =>
  `<circle cx="${x}" cy="${y}" r="${radius}" fill="${color}" stroke="#fff" stroke-width="${ring}"/>`;

/** A marker's own spot, or the nearest free one when another marker covers it. */
function freeSpotNear(spot, taken, frame) {
  const around = [1, 2].flatMap((ring) =>
    [0, 180, 90, 270, 45, 225, 135, 315].map((degrees) => ({
      x: spot.x + ring * MARKER * Math.sin(degrees * RADIANS),
      y: spot.y - ring * MARKER * Math.cos(degrees * RADIANS),
    })),
  );
  return (
    [spot, ...around]
      .map((option) => boxAt(option, MARKER))
      .find((box) => isInside(box, frame) && isClear(box, taken, -3)) ??
    boxAt(spot, MARKER)
  );
}

/** Markers with their boxes. None hides another; a moved one keeps a `spot` to point at. */
function placeMarkers(markers, frame) {
  const boxes = [];
  return markers.map((marker) => {
    const spot = toPixel(frame, marker);
    boxes.push(freeSpotNear(spot, boxes, frame));
    return { ...marker, spot, box: boxes.at(-1) };
  });
}

async function markerSvg({ box, color, label }) {
  const text = await typeset(label, { size: 12.5, weight: 700, color: "#fff" });
  return (
    disc(box, MARKER / 2 - 1, color, 2) + text.at(box.x - text.width / 2, box.y)
  );
}

const leaderSvg = ({ spot, box, color }) =>
  stroke(svgPath([spot, box]), color, 1.5) + disc(spot, 2.5, color, 1);

const arrowSvg = ({ x, y }, bearing, color) =>
  `<path transform="translate(${x} ${y}) rotate(${bearing})" d="M0-7 6 5.5 0 2.5-6 5.5z" fill="${color}" stroke="#fff" stroke-width="1.5" stroke-linejoin="round"/>`;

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
    const box = boxAt(toPixel(frame, arrow), ARROW);
    if (!isClear(box, taken, ARROW_GAP)) continue;
    taken.push(box);
    arrows.push(arrowSvg(box, arrow.bearing, PALETTE.deep));
  }
  const svg = [
    drawing.strokes.map(({ line, color, width }) =>
      stroke(svgPath(pixelsOf(line)), color, width * STROKE_SCALE),
    ),
    arrows,
    markers.map(leaderSvg),
    await Promise.all(markers.map(markerSvg)),
  ];
  return {
    svg: svg.flat().join(""),
    markers,
    taken,
    trace: traceOf(pixels),
  };
}
