import {
  MARKER_RADIUS,
  drawingOf,
  leadersOf,
  pinFeaturesOf,
  spreadOut,
  strokeFeaturesOf,
  worldPixelsAt,
} from "#rules";
import { routeOf } from "../pictures/subjects.js";

/** Markers are placed for each of these zooms, and hold until the next. */
const ZOOMS = Array.from({ length: 43 }, (_, i) => 4 + i / 3);

function placingAt(markers, zoom) {
  const view = {
    width: 0,
    height: 0,
    center: markers[0],
    worldPixels: worldPixelsAt(zoom),
  };
  const standing = markers.map((marker) => ({
    ...marker,
    title: marker.name,
    radius: MARKER_RADIUS,
  }));
  const pins = spreadOut(view, [standing]).sort((a, b) => a.index - b.index);
  return {
    fromZoom: zoom,
    positions: pins.map(({ lat, lng, shownAt }) => shownAt ?? { lat, lng }),
    data: {
      "route-pins": pinFeaturesOf(pins),
      "route-leaders": strokeFeaturesOf(leadersOf(pins)),
    },
  };
}

/**
 * What the page's interactive map draws. `data` fills the style's sources by
 * name. Each of `placings` holds from its zoom on: the `positions` of the
 * markers, where none hides another, and more `data` that goes with them.
 */
export default function liveDrawingOf(view) {
  const route = routeOf(view);
  const { bounds, markers, strokes } = drawingOf(route);
  const placings = ZOOMS.map((zoom) => placingAt(markers, zoom));
  const isSame = (a, b) =>
    JSON.stringify(a.positions) === JSON.stringify(b?.positions);
  const data = {
    route: strokeFeaturesOf(strokes),
    "route-course": strokeFeaturesOf(
      strokes.filter(({ kind }) => kind === "route"),
    ),
  };
  return {
    bounds: route.around ?? bounds,
    markers,
    data,
    placings: placings.filter((one, i) => !isSame(one, placings[i - 1])),
  };
}
