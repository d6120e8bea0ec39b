import { FIRST_ZOOM, MAX_TILE_ZOOM } from "../../../src/region/tiles.js";
import { NodeStore } from "../osm/NodeStore.js";
import readOsm from "../osm/readOsm.js";
import { coverClassOf, lineStyleOf } from "./classes.js";
import landOf from "./coast.js";
import { areaOf, isClosed, joinLines, project, ringHolds } from "./shapes.js";

const WITNESS_EVERY = 20;

/** The first zoom at which an area covers about `pixels` squared. */
const zoomShowing = (ring, pixels) =>
  Math.min(
    MAX_TILE_ZOOM,
    Math.ceil(Math.log2(pixels / 512 / Math.sqrt(Math.abs(areaOf(ring))))),
  );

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
  let roads = 0;

  function addCover(name, rings) {
    const minZoom = Math.max(
      zoomShowing(rings[0], 4),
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
    way({ id, tags, refs }) {
      if (memberRefs.has(id)) memberRefs.set(id, refs);
      const style = lineStyleOf(tags);
      const cover = coverClassOf(tags);
      const isCoast = tags.natural === "coastline";
      if (!style && !cover && !isCoast) return;
      for (const shape of shapesOf(refs)) {
        if (isCoast) coastlines.push(shape);
        if (style) spool.add(style, "line", [shape]);
        if (cover && shape.length > 3 && isClosed(shape))
          addCover(cover, [shape]);
        if (style && tags.highway && roads++ % WITNESS_EVERY === 0)
          witnesses.push(shape[0]);
      }
    },
  });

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

  for (const { name, kind, population, ...point } of found.settlements) {
    const tags = { class: kind, name, rank: population };
    spool.add({ layer: "towns", minZoom: FIRST_ZOOM[kind], tags }, "point", [
      [project(point)],
    ]);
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
