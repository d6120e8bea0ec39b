import {
  FIRST_ZOOM,
  NAMED_FROM_ZOOM,
  NUMBERED_FROM_ZOOM,
} from "../../../src/region/tiles.js";
import { valuesOf } from "../osm/tagValues.js";
import { roadClassOf, roadOf } from "../roads/roadTags.js";
import { isUnpaved } from "../roads/surfaceTags.js";

const DRAWN_AS = {
  unclassified: "minor",
  road: "minor",
  residential: "street",
  living_street: "street",
  track: "service",
};

const classesOf = (valuesByClass) =>
  new Map(
    Object.entries(valuesByClass).flatMap(([name, values]) =>
      values.split(" ").map((value) => [value, name]),
    ),
  );

const NATURAL_COVER = classesOf({
  water: "water",
  wood: "wood",
  moor: "heath moor fell tundra wetland",
  grass: "grassland scrub",
  rock: "bare_rock scree shingle",
  ice: "glacier",
  sand: "beach sand",
});
const LAND_USE_COVER = classesOf({
  water: "reservoir",
  wood: "forest",
  rock: "quarry",
  built: "residential commercial industrial retail",
});

export function coverClassOf({ natural, landuse, waterway }) {
  if (waterway === "riverbank") return "water";
  return NATURAL_COVER.get(natural) ?? LAND_USE_COVER.get(landuse) ?? null;
}

/** The `roadOf` a lane or a greater road. Streets and tracks are many, and the map need not know. */
export const throughRoadOf = (tags) =>
  tags.highway &&
  !/^(residential|living_street|service|track)$/.test(tags.highway)
    ? roadOf(tags)
    : null;

function lineClassOf(tags, road) {
  if (tags.route === "ferry") return "ferry";
  const roadClass = roadClassOf(tags);
  if (!roadClass || /^(driveway|parking_aisle)$/.test(tags.service))
    return null;
  const drawn = DRAWN_AS[roadClass];
  if (!drawn && roadClass !== "service") return roadClass;
  if (isUnpaved(tags)) return "unpaved";
  // A lane that no motorcycle may use must not pass for a way through.
  return (drawn === "minor" && !road) || !drawn ? "service" : drawn;
}

/** `{layer, minZoom, tags}` for a way that the map draws as a line, or null. `road` is its `throughRoadOf`. */
export function lineStyleOf(tags, road) {
  if (/^(river|canal)$/.test(tags.waterway) && !tags.tunnel) {
    return { layer: "rivers", minZoom: 9, tags: {} };
  }
  const name = lineClassOf(tags, road);
  if (!name) return null;
  const link = tags.highway?.endsWith("_link");
  const isTunnel =
    tags.tunnel === "yes" && FIRST_ZOOM[name] <= FIRST_ZOOM.minor;
  const labels =
    name === "ferry" ? {} : { name: tags.name, ref: valuesOf(tags.ref)[0] };
  return {
    layer: "roads",
    minZoom: Math.max(FIRST_ZOOM[name], link ? 11 : 0),
    tags: { class: isTunnel ? "tunnel" : name, ...labels },
  };
}

/** A feature's tags less the labels that this zoom does not show. */
export function tagsAtZoom({ layer, tags }, zoom) {
  if (layer !== "roads") return tags;
  const shown = { class: tags.class };
  // A lane's number waits, so that the main roads' are not lost among them.
  const wait = FIRST_ZOOM[tags.class] >= FIRST_ZOOM.minor ? 2 : 0;
  if (tags.ref && zoom >= NUMBERED_FROM_ZOOM + wait) shown.ref = tags.ref;
  if (tags.name && zoom >= NAMED_FROM_ZOOM) shown.name = tags.name;
  return shown;
}
