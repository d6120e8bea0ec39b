import {
  fromMercator,
  metersBetween,
  metersPerPixelOf,
  worldPixelsAt,
} from "#rules";
import { tidyName } from "../../../src/region/placeNames.js";
import { FIRST_ZOOM, MAX_TILE_ZOOM } from "../../../src/region/tiles.js";
import PointGrid from "../../../src/utils/PointGrid.js";
import { project } from "./shapes.js";

/** Until `allFrom`, one of each class shows in a square of so many `pixels`. */
const ROOM = {
  town: { pixels: 56, allFrom: 9 },
  village: { pixels: 72, allFrom: 10 },
  pass: { pixels: 32 },
  peak: { pixels: 200 },
  fuel: { pixels: 80 },
  viewpoint: { pixels: 80 },
  cafe: { pixels: 80 },
};

const HILL = { leastHeight: 250, spread: 7, widestMeters: 3000, fromZoom: 7 };

/** Spools `{point, minZoom, tags}`. Of those close together, the highest `rank` shows first. */
function spoolThinned(spool, layer, points) {
  const taken = new Set();
  points.sort((a, b) => b.tags.rank - a.tags.rank);
  for (const { point, minZoom: earliest, tags } of points) {
    const { pixels, allFrom = MAX_TILE_ZOOM } = ROOM[tags.class] ?? {
      allFrom: 0,
    };
    let minZoom = Math.max(earliest, allFrom);
    for (; minZoom > earliest; minZoom--) {
      const squares = worldPixelsAt(minZoom - 1) / pixels;
      const square = [
        tags.class,
        minZoom,
        ...point.map((at) => Math.floor(at * squares)),
      ].join();
      if (taken.has(square)) break;
      taken.add(square);
    }
    spool.add({ layer, minZoom, tags }, "point", [[point]]);
  }
}

export function drawTowns(spool, settlements) {
  const towns = settlements.map(({ name, kind, population, ...position }) => ({
    point: project(position),
    minZoom: FIRST_ZOOM[kind],
    tags: { class: kind, name: tidyName(name), rank: population },
  }));
  spoolThinned(spool, "towns", towns);
}

/**
 * Each is a `landmarkOf` with its `point`. A pass that `isOffRoad`, and a peak of
 * no known height, show only close up.
 */
export function drawLandmarks(spool, landmarks) {
  const points = landmarks.map(
    ({ class: kind, name, label, height, point, isOffRoad }) => ({
      point,
      minZoom:
        isOffRoad || (kind === "peak" && !height)
          ? MAX_TILE_ZOOM
          : FIRST_ZOOM[kind],
      tags: {
        class: kind,
        name,
        ...(label && { label }),
        rank: height ?? (label ? 0 : -1),
      },
    }),
  );
  spoolThinned(spool, "landmarks", points);
}

/**
 * An extract has no contours, and often no moor where there is one. So a soft
 * tint lies round each summit, wider for a higher one, and short of the sea.
 */
export function drawHills(spool, landmarks, coastlines) {
  const positionOf = ([x, y]) => fromMercator({ x, y });
  const summits = landmarks.filter(
    (one) => one.class === "peak" && one.height >= HILL.leastHeight,
  );
  if (summits.length === 0) return;
  const coast = new PointGrid(HILL.widestMeters);
  for (const line of coastlines)
    for (const point of line) coast.add(positionOf(point));
  for (const { point, height } of summits) {
    const center = positionOf(point);
    let meters = Math.min(HILL.widestMeters, height * HILL.spread);
    coast.someAround(center, meters, (shore) => {
      meters = Math.min(meters, metersBetween(center, shore));
    });
    const worldPixels = worldPixelsAt(MAX_TILE_ZOOM);
    const radius = Math.round(
      meters / metersPerPixelOf({ center, worldPixels }),
    );
    spool.add(
      { layer: "hills", minZoom: HILL.fromZoom, tags: { radius } },
      "point",
      [[point]],
    );
  }
}
