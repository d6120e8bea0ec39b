import { SETTLEMENT_REACH } from "../../src/region/placeKinds.js";
import { coverClassOf } from "./map/classes.js";
import { asImportError } from "./osm/blocks.js";
import { NodeCollector } from "./osm/NodeStore.js";
import readOsm from "./osm/readOsm.js";
import { isPlaceOfInterest } from "./places/placeTags.js";
import { nodeTagsForEngine, restrictionOf } from "./roads/roadTags.js";

/**
 * The first pass: what the builders need in hand before they read the ways. It
 * decodes everything, so that a damaged file is refused before they start.
 */
export default async function survey(file, progress) {
  const nodes = new NodeCollector();
  const found = {
    declaredBounds: null,
    settlements: [],
    roadNodeTags: new Map(),
    restrictions: [],
    areas: [],
  };
  await readOsm(file, {
    progress,
    bounds: (bounds) => (found.declaredBounds = bounds),
    position: (id, lat, lng) => nodes.add(id, lat, lng),
    taggedNode({ id, lat, lng, tags }) {
      if (tags.name && Object.hasOwn(SETTLEMENT_REACH, tags.place)) {
        const { name, place: kind } = tags;
        const population = parseInt(tags.population) || 0;
        found.settlements.push({ name, kind, population, lat, lng });
      }
      const engineTags = nodeTagsForEngine(tags);
      if (engineTags) found.roadNodeTags.set(id, engineTags);
    },
    way() {},
    relation({ tags, members }) {
      const restriction = restrictionOf(tags);
      if (restriction) found.restrictions.push({ restriction, members });
      else if (
        tags.type === "multipolygon" &&
        (coverClassOf(tags) || isPlaceOfInterest(tags))
      ) {
        const ways = members.filter((member) => member.type === "way");
        found.areas.push({ tags, ways });
      }
    },
  }).catch((error) => {
    throw asImportError(error);
  });
  return { ...found, nodes: nodes.finish() };
}
