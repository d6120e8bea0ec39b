// What a road is made of and what state it is in, after OpenStreetMap's
// "Key:surface", "Key:smoothness" and "Key:tracktype".
import { hasKeyword, keywordsOf } from "../osm/tagValues.js";

/** Any other surface counts as loose. "concrete:plates" and the like go by their first word. */
const PAVED =
  /^(paved|sealed|asphalt|tarmac|bitumen|chipseal|concrete|cement|paving_stones?|bricks?|sett|(unhewn_)?cobblestone|tiles|metal|metal_grid|steel|wood)(:|$)/;
/** Mappers put these in `surface` too, as in "paved;poor", though they name none. */
const NO_SURFACE = /^(good|smooth|poor|bad|unknown|unclassified|fixme|yes)$/;

export const needsFourWheelDrive = (tags) =>
  tags["4wd_only"] === "yes" || hasKeyword(tags.smoothness, /horrible$/);

/** Loose in any part, or too rough for a road bike whatever it is made of. */
export function isUnpaved(tags) {
  if (needsFourWheelDrive(tags) || tags["4wd_only"] === "recommended")
    return true;
  if (hasKeyword(tags.smoothness, /^very_bad$/)) return true;
  const surfaces = keywordsOf(tags.surface).filter(
    (word) => !NO_SURFACE.test(word),
  );
  return surfaces.length > 0
    ? !surfaces.every((surface) => PAVED.test(surface))
    : hasKeyword(tags.tracktype, /^grade[2-5]/) ||
        (tags.highway === "track" && tags.tracktype !== "grade1");
}

export const isImpassable = (tags) =>
  [tags.impassable, tags.abandoned].includes("yes") ||
  tags.passable === "no" ||
  [tags.smoothness, tags.status, tags.condition, tags.surface].some((tag) =>
    hasKeyword(tag, /^impassable$/),
  );
