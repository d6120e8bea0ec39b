import badFile from "./badFile.js";

/**
 * The position that two texts give, or else a refusal. `describe()` says which
 * point it is, and `perDegree` is how many of the file's units make a degree.
 */
export default function positionOf(latAndLng, describe, perDegree = 1) {
  const [lat, lng] = latAndLng.map(
    (text) => Number(text?.trim() || NaN) / perDegree,
  );
  if (Math.abs(lat) <= 90 && Math.abs(lng) <= 180) return { lat, lng };
  throw badFile(
    "gpxDamaged",
    `${describe()} has no valid latitude and longitude`,
  );
}
