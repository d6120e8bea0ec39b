import { SETTLEMENT_KINDS } from "../../region/placeKinds.js";
import Settlements from "../../region/Settlements.js";
import createLandmarks from "./landmarks.js";
import createPasted from "./links/pasted.js";
import createNaming from "./naming.js";
import openPlaceIndex from "./search/placeIndex.js";
import createSearch from "./search/search.js";

export { contact } from "./apiDocs.js";

const MAPPED_METERS = 2000;

export const USES = ["region"];

export default function createPlacesService({ region }) {
  const db = region.placesDb;
  const settlements = new Settlements(
    db
      .prepare(
        "SELECT name, kind, lat, lng FROM places WHERE kind IN (SELECT value FROM json_each(?))",
      )
      .all(JSON.stringify(SETTLEMENT_KINDS)),
  );
  const landmarks = createLandmarks(db);
  const placeAt = createNaming(db, settlements, landmarks);
  const index = openPlaceIndex(db);
  const { search, matchName } = createSearch(db, index, {
    regionName: region.info.name,
    settlements,
    landmarks,
  });
  const { readPasted, surePlaceOf } = createPasted({
    search,
    matchName,
    placeAt,
    region: region.info,
  });

  return {
    placeAt,
    nameAt: (point) => placeAt(point).name,
    /** The settlement that a point belongs to, as `{name, lat, lng, within}`, or null. */
    settlementAt: (point) => settlements.around(point),
    townAt: (point) => settlements.around(point)?.name ?? null,
    /** Settlements of every size, and passes, nearest first. */
    placesNear: (point, meters) =>
      landmarks.near(point, [...SETTLEMENT_KINDS, "pass"], meters),
    along: landmarks.along,
    /** Whether the map names anything near a point, which it does not beyond its edge. */
    isMapped: (point) => index.hasAnyIn(point, MAPPED_METERS),
    surePlaceOf,
    search: (text, near, answers) =>
      readPasted(text, near, answers) ?? search(text, near),
  };
}
