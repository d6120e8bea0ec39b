import { MAX_TILE_ZOOM } from "../../../src/region/tiles.js";
import { NodeStore } from "../osm/NodeStore.js";
import readOsm from "../osm/readOsm.js";
import BendyRoads from "./BendyRoads.js";
import { coverClassOf, lineStyleOf, throughRoadOf } from "./classes.js";
import landOf from "./coast.js";
import { drawHills, drawLandmarks, drawTowns } from "./drawPoints.js";
import { landmarkOf } from "./landmarks.js";
import {
  areaOf,
  boxOf,
  isClosed,
  joinLines,
  project,
  ringHolds,
} from "./shapes.js";

const WITNESS_EVERY = 20;

/** The first zoom at which an area covers about `pixels` squared. */
const zoomShowing = (ring, pixels) =>
  Math.min(
    MAX_TILE_ZOOM,
    Math.ceil(Math.log2(pixels / 512 / Math.sqrt(Math.abs(areaOf(ring))))),
  );

function middleOf(shape) {
  const [left, top, right, bottom] = boxOf([shape]);
  return [(left + right) / 2, (top + bottom) / 2];
}

/** Puts everything that the base map draws into the spool. Returns whether there is a sea. */
export default async function collectFeatures(
  spool,
  { file, found, progress },
) {
  const nodes = new NodeStore(found.nodes);
  const areas = found.areas.filter(({ tags }) => coverClassOf(tags));
  const memberRefs = new Map(
    areas.flatMap(({ ways }) => ways.map(({ ref }) => [ref, []])),
  );
  const shapesOf = (refs) =>
    nodes.linesOf(refs).map((line) => line.map(project));
  const coastlines = [];
  const witnesses = [];
  const bendyRoads = new BendyRoads();
  const landmarks = [];
  const isOnRoad = new Uint8Array(nodes.ids.length);
  let roads = 0;

  function addCover(name, rings) {
    const minZoom = Math.max(
      zoomShowing(rings[0], name === "water" ? 4 : 6),
      name === "water" ? 0 : 7,
    );
    spool.add(
      { layer: "cover", minZoom, tags: { class: name } },
      "area",
      rings,
    );
  }

  await readOsm(file, {
    progress,
    taggedNode({ id, tags, ...position }) {
      const landmark = landmarkOf(tags);
      if (landmark)
        landmarks.push({ ...landmark, point: project(position), id });
    },
    way({ id, tags, refs }) {
      if (memberRefs.has(id)) memberRefs.set(id, refs);
      const road = throughRoadOf(tags);
      const style = lineStyleOf(tags, road);
      const landmark = landmarkOf(tags);
      const cover = coverClassOf(tags);
      const isCoast = tags.natural === "coastline";
      if (!style && !cover && !isCoast && !landmark) return;
      for (const [i, run] of nodes.runsOf(refs).entries()) {
        const shape = nodes.lineOf(run).map(project);
        if (landmark && i === 0)
          landmarks.push({ ...landmark, point: middleOf(shape) });
        if (style && road) {
          bendyRoads.add(style, road, shape);
          if (!road.unpaved) for (const index of run) isOnRoad[index] = 1;
        }
        if (isCoast) coastlines.push(shape);
        if (style) spool.add(style, "line", [shape]);
        if (cover && shape.length > 3 && isClosed(shape))
          addCover(cover, [shape]);
        if (style && tags.highway && roads++ % WITNESS_EVERY === 0)
          witnesses.push(shape[0]);
      }
    },
  });

  bendyRoads.drawOn(spool);
  drawTowns(spool, found.settlements);
  drawHills(spool, landmarks, coastlines);
  drawLandmarks(
    spool,
    landmarks.map(({ id, ...landmark }) => ({
      ...landmark,
      // Most passes of a range are for walkers and trail bikes.
      isOffRoad: landmark.class === "pass" && isOnRoad[nodes.indexOf(id)] !== 1,
    })),
  );

  for (const { tags, ways } of areas) {
    const ringsOf = (inner) =>
      joinLines(
        ways
          .filter(({ role }) => (role === "inner") === inner)
          .flatMap(({ ref }) => shapesOf(memberRefs.get(ref))),
        { turnable: true },
      ).filter((ring) => ring.length > 3 && isClosed(ring));
    const holes = ringsOf(true);
    for (const outer of ringsOf(false)) {
      addCover(coverClassOf(tags), [
        outer,
        ...holes.filter((hole) => ringHolds(outer, hole[0])),
      ]);
    }
  }

  const land = landOf(coastlines, witnesses);
  for (const ring of land ?? []) {
    spool.add(
      { layer: "land", minZoom: zoomShowing(ring, 1), tags: {} },
      "area",
      [ring],
    );
  }
  return land !== null;
}
