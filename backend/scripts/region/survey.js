import { SETTLEMENT_REACH } from "../../src/region/placeKinds.js";
import { coverClassOf } from "./map/classes.js";
import { asImportError } from "./osm/blocks.js";
import { NodeCollector } from "./osm/NodeStore.js";
import readOsm from "./osm/readOsm.js";
import { isPlaceOfInterest } from "./places/placeTags.js";
import roadNodeOf, { isTollBooth } from "./roads/nodeTags.js";
import { restrictionOf } from "./roads/restrictions.js";

const SIGNS = /^(mini_roundabout|traffic_signals|give_way|stop)$/;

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
    roadHazards: new Map(),
    roadSigns: new Map(),
    tollBooths: new Set(),
    restrictions: [],
    states: new Set(),
    areaNames: new Set(),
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
      if (SIGNS.test(tags.highway)) found.roadSigns.set(id, tags.highway);
      if (isTollBooth(tags)) found.tollBooths.add(id);
      const roadNode = roadNodeOf(tags);
      if (roadNode) found.roadNodeTags.set(id, roadNode.tags);
      if (roadNode?.hazard) found.roadHazards.set(id, roadNode.hazard);
    },
    way() {},
    relation({ tags, members }) {
      if (tags.admin_level === "4" && tags.name) found.states.add(tags.name);
      if (/^[2-6]$/.test(tags.admin_level))
        found.areaNames.add(tags.name ?? "").add(tags["name:en"] ?? "");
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
