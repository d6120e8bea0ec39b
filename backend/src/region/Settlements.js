import { metersBetween } from "#rules";
import PointGrid from "../utils/PointGrid.js";
import { SETTLEMENT_REACH } from "./placeKinds.js";

const SEARCH_METERS = [7000, 30_000];

/** Says which town a point belongs to. */
export default class Settlements {
  #grid;

  constructor(settlements) {
    const naming = settlements.filter(({ kind }) => SETTLEMENT_REACH[kind]);
    this.#grid = new PointGrid(SEARCH_METERS[0], naming);
  }

  /** `{name, lat, lng, within}` of the one that is nearest for its size, or null. */
  around(point, except) {
    let best = null;
    let least = Infinity;
    for (const meters of SEARCH_METERS) {
      this.#grid.someAround(point, meters, (town) => {
        const off = metersBetween(point, town);
        const reaches = off / SETTLEMENT_REACH[town.kind];
        if (off <= meters && reaches < least && town.name !== except) {
          [best, least] = [town, reaches];
        }
      });
      if (!best) continue;
      const { name, lat, lng } = best;
      return { name, lat, lng, within: least <= 1 };
    }
    return null;
  }
}
