import { placeOfRow } from "../../region/placeKinds.js";
import { addressText, tidyName } from "../../region/placeNames.js";
import createStreetFinder from "../../region/placeStreets.js";
import { coordinatesText } from "./links/coordinates.js";

const NAMING_KINDS = ["fuel", "cafe", "pass", "viewpoint", "ferry"];
const LANDMARK_METERS = 60;

/**
 * Returns `placeAt(point)`, a dropped pin as a place. It is named for a
 * landmark, a street or a town, and never for a house.
 */
export default function createNaming(db, settlements, landmarks) {
  const streetAt = createStreetFinder(db);

  return function placeAt({ lat, lng }) {
    const point = { lat, lng };
    const [landmark] = landmarks.near(point, NAMING_KINDS, LANDMARK_METERS);
    const town = settlements.around(point);
    const street = landmark ? null : streetAt(point)?.name;
    const name =
      addressText(landmark?.name ?? street, town).replace(/^near /, "Near ") ||
      coordinatesText(point);
    return placeOfRow({
      ...landmark,
      ...point,
      kind: landmark?.kind ?? "pin",
      address: landmark?.address ?? addressText(street, town),
      name: tidyName(name),
    });
  };
}
