import { boundsAround, decodePolyline, nearestOnLine } from "#rules";

const STREET_METERS = 150;

/** Returns `streetAt(point)`: the name of the nearest street in a place index, if one is close. */
export default function createStreetFinder(db) {
  const streetsIn = db.prepare(
    "SELECT name, line FROM streets WHERE east >= ? AND north >= ? AND west <= ? AND south <= ?",
  );
  return function streetAt(point) {
    let best = { offMeters: STREET_METERS };
    for (const { name, line } of streetsIn.all(
      boundsAround(point, STREET_METERS),
    )) {
      const { offMeters } = nearestOnLine(point, decodePolyline(line));
      if (offMeters <= best.offMeters) best = { name, offMeters };
    }
    return best.name;
  };
}
