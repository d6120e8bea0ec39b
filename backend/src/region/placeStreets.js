import { boundsAround, decodePolyline, nearestOnLine } from "#rules";

const STREET_METERS = 150;

/**
 * Returns `streetAt(point, name?)`: the nearest spot on a street of a place
 * index, or on the one so named, as `{name, lat, lng}`. Null if none is close.
 */
export default function createStreetFinder(db) {
  const streetsIn = db.prepare(
    "SELECT name, line FROM streets WHERE east >= ? AND north >= ? AND west <= ? AND south <= ?",
  );
  return function streetAt(point, wanted) {
    let best = null;
    for (const { name, line } of streetsIn.all(
      boundsAround(point, STREET_METERS),
    )) {
      if (wanted && name !== wanted) continue;
      const spot = nearestOnLine(point, decodePolyline(line));
      if (spot.offMeters <= (best?.offMeters ?? STREET_METERS))
        best = { ...spot, name };
    }
    return best;
  };
}
