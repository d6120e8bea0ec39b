import path from "node:path";
import { GeoJSONVT } from "@maplibre/geojson-vt";
import { REGION_FILES } from "../../../src/region/files.js";
import {
  BLANK_TILE,
  MAX_TILE_ZOOM,
  tileId,
} from "../../../src/region/tiles.js";
import openScratchDatabase from "../scratchDatabase.js";
import { tagsAtZoom } from "./classes.js";
import collectFeatures from "./collectFeatures.js";
import encodeTile, { BUFFER, EXTENT } from "./encodeTile.js";
import FeatureSpool, { BANDS } from "./FeatureSpool.js";
import { joinLines } from "./shapes.js";

const GEOMETRIES = {
  point: (lines) => ({ type: "Point", coordinates: lines[0][0] }),
  line: (lines) => ({ type: "MultiLineString", coordinates: lines }),
  area: (lines) => ({ type: "Polygon", coordinates: lines }),
};

/** Joins a bucket's like lines, which the extract has in short pieces, so that they simplify and take labels. */
function joinLikeLines(features, zoom) {
  const groups = new Map();
  const others = [];
  for (const feature of features) {
    const { style, lines } = feature;
    if (style.type !== "line") {
      others.push(feature);
      continue;
    }
    const key = JSON.stringify([
      style.layer,
      style.minZoom,
      tagsAtZoom(style, zoom),
    ]);
    if (!groups.has(key)) groups.set(key, { style, lines: [] });
    for (const line of lines) groups.get(key).lines.push(line);
  }
  const joined = [...groups.values()].flatMap(({ style, lines }) =>
    joinLines(lines, { turnable: true }).map((line) => ({
      style,
      lines: [line],
    })),
  );
  return [...others, ...joined];
}

/** Cuts every tile of the base map ahead of time, so that serving one is a single read. */
export default async function buildMap({ file, dir, found, progress }) {
  const spool = new FeatureSpool();
  const hasSea = await collectFeatures(spool, {
    file,
    found,
    progress: (share) => progress(share / 3),
  });
  const db = openScratchDatabase(
    path.join(dir, REGION_FILES.map),
    "CREATE TABLE tiles (id INTEGER PRIMARY KEY, data)",
  );
  const insert = db.prepare("INSERT INTO tiles VALUES (?, ?)");
  insert.run(BLANK_TILE, encodeTile([], 0, hasSea));

  for (const bucket of spool.buckets()) {
    const { last } = BANDS.find(({ first }) => first === bucket.z);
    const depth = last - bucket.z;
    const index = new GeoJSONVT(
      {
        type: "FeatureCollection",
        features: joinLikeLines(bucket.features, last).map(
          ({ style, lines }) => ({
            type: "Feature",
            properties: style,
            geometry: GEOMETRIES[style.type](lines),
          }),
        ),
      },
      {
        coordinates: "unitSquare",
        wrap: false,
        extent: EXTENT,
        buffer: BUFFER,
        tolerance: 6,
        // The library leaves `maxZoom` unsimplified, which only the deepest tiles need.
        maxZoom: last === MAX_TILE_ZOOM ? depth : depth + 1,
        indexMaxZoom: depth,
        indexMaxPoints: 0,
      },
    );
    const cut = (z, x, y) => {
      const features = index.getTile(z, x, y)?.features;
      if (!features) return;
      const zoom = bucket.z + z;
      if (features.length > 0) {
        const id = tileId(zoom, (bucket.x << z) + x, (bucket.y << z) + y);
        insert.run(id, encodeTile(features, zoom, hasSea));
      }
      if (z === depth) return;
      for (const quarter of [0, 1, 2, 3])
        cut(z + 1, 2 * x + (quarter & 1), 2 * y + (quarter >> 1));
    };
    cut(0, 0, 0);
    progress((1 + 2 * bucket.share) / 3);
  }
  db.exec("COMMIT");
  db.close();
  return { hasSea };
}
