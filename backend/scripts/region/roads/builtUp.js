import { metersBetween } from "#rules";
import PointGrid from "../../../src/utils/PointGrid.js";
import { isThroughRoad } from "./twistiness.js";

const AROUND_METERS = 350;
/** With this much residential street around it, a road is among houses. */
const STREET_METERS = 1800;

/**
 * Sets `isBuiltUp` on stretches. Many a road through a housing estate is mapped
 * as a country lane, with no limit or lights. The streets around it give it away.
 */
export default function findBuiltUp({ stretches, store }) {
  const middleOf = ({ way, first, last }) =>
    store.pointAt(way.nodes[(first + last) >> 1]);
  const streets = new PointGrid(2 * AROUND_METERS);
  for (const stretch of stretches) {
    if (!/^(residential|living_street)$/.test(stretch.way.road.roadClass))
      continue;
    const { lat, lng } = middleOf(stretch);
    streets.add({ lat, lng, meters: Math.round(stretch.meters) });
  }
  function isBuiltUp(stretch) {
    const middle = middleOf(stretch);
    let meters = 0;
    return streets.someAround(middle, AROUND_METERS, (street) => {
      if (metersBetween(street, middle) < AROUND_METERS)
        meters += street.meters;
      return meters >= STREET_METERS;
    });
  }
  for (const stretch of stretches)
    stretch.isBuiltUp = isThroughRoad(stretch.way.road) && isBuiltUp(stretch);
}
