import path from "node:path";
import importRegion from "../../scripts/region/importRegion.js";
import OsmWriter from "../../scripts/region/osm/OsmWriter.js";
import { pointOf } from "../../scripts/region/sample/geography.js";
import { currentRegionDir } from "../../src/region/files.js";

/** A point some kilometres east and north of the made-up origin. */
export const km = (east, north) => pointOf([east, north]);

/**
 * Writes an extract. `ways` are `[tags, ...[east, north]]` and share a node
 * where they share a position; `nodes` are `[tags, [east, north]]`.
 * `relations(nodeId)` lists relations, in which way ids count from 1.
 */
export function writeExtract(file, { ways, nodes = [], relations = () => [] }) {
  const byPosition = new Map();
  const nodeAt = (at) => {
    if (!byPosition.has(`${at}`))
      byPosition.set(`${at}`, { id: byPosition.size + 1, ...pointOf(at) });
    return byPosition.get(`${at}`);
  };
  const refsOf = ways.map(([, ...course]) => course.map((at) => nodeAt(at).id));
  for (const [tags, at] of nodes) nodeAt(at).tags = tags;
  const writer = new OsmWriter(file);
  for (const node of byPosition.values()) writer.node(node);
  ways.forEach(([tags], i) => writer.way({ id: i + 1, tags, refs: refsOf[i] }));
  relations((at) => nodeAt(at).id).forEach((relation, i) =>
    writer.relation({ id: i + 1, ...relation }),
  );
  writer.close();
  return file;
}

export async function importMadeUp(dataDir, extract) {
  await importRegion(dataDir, {
    source: writeExtract(path.join(dataDir, "made-up.osm.pbf"), extract),
  });
  return currentRegionDir(dataDir);
}
