import { FIRST_ZOOM } from "../../../src/region/tiles.js";
import { isUnpaved, roadClassOf } from "../roads/roadTags.js";

const DRAWN_AS = {
  unclassified: "minor",
  road: "minor",
  residential: "street",
  living_street: "street",
  track: "service",
};
const NAMED_FROM_ZOOM = 13;
const NUMBERED_FROM_ZOOM = 11;

export function coverClassOf(tags) {
  if (
    tags.natural === "water" ||
    tags.waterway === "riverbank" ||
    tags.landuse === "reservoir"
  ) {
    return "water";
  }
  if (tags.natural === "wood" || tags.landuse === "forest") return "wood";
  return /^(residential|commercial|industrial|retail)$/.test(tags.landuse)
    ? "built"
    : null;
}

function lineClassOf(tags) {
  if (tags.route === "ferry") return "ferry";
  const roadClass = roadClassOf(tags);
  if (!roadClass || /^(driveway|parking_aisle)$/.test(tags.service))
    return null;
  const drawn = DRAWN_AS[roadClass] ?? roadClass;
  return isUnpaved(tags) && FIRST_ZOOM[drawn] > FIRST_ZOOM.tertiary
    ? "unpaved"
    : drawn;
}

/** `{layer, minZoom, tags}` for a way that the map draws as a line, or null. */
export function lineStyleOf(tags) {
  if (/^(river|canal)$/.test(tags.waterway) && !tags.tunnel) {
    return { layer: "rivers", minZoom: 9, tags: {} };
  }
  const name = lineClassOf(tags);
  if (!name) return null;
  const link = tags.highway?.endsWith("_link");
  const labels =
    name === "ferry" ? {} : { name: tags.name, ref: tags.ref?.split(";")[0] };
  return {
    layer: "roads",
    minZoom: Math.max(FIRST_ZOOM[name], link ? 11 : 0),
    tags: { class: name, ...labels },
  };
}

/** A feature's tags less the labels that this zoom does not show. */
export function tagsAtZoom({ layer, tags }, zoom) {
  if (layer !== "roads") return tags;
  const shown = { class: tags.class };
  if (tags.ref && zoom >= NUMBERED_FROM_ZOOM) shown.ref = tags.ref;
  if (tags.name && zoom >= NAMED_FROM_ZOOM) shown.name = tags.name;
  return shown;
}
