import {
  RADIANS,
  bearingBetween,
  decodePolyline,
  distancesAlong,
  metersBetween,
  pointAlong,
  resample,
} from "#rules";
import PointGrid from "../../../src/utils/PointGrid.js";

/** A shorter one-way link is part of a junction. */
const SHORTEST_METERS = 60;
const SIDE_BY_SIDE_METERS = 45;
const STEP_METERS = 30;
const OPPOSITE = Math.cos(135 * RADIANS);

/** Finds the two sides of each dual carriageway, which to a rider are one road. */
export default class Carriageways {
  #middles = new PointGrid(10 * SIDE_BY_SIDE_METERS);
  #links = [];

  /** Takes a one-way link, as `{id, polyline}` and whatever else is to come back with it. */
  add(link, line) {
    const along = distancesAlong(line);
    if (along.at(-1) < SHORTEST_METERS) return;
    const { lat, lng, index } = pointAlong(line, along.at(-1) / 2, along);
    const bearing = bearingBetween(line[index], line[index + 1]);
    const middle = { lat, lng, bearing, link, apart: SIDE_BY_SIDE_METERS };
    this.#middles.add(middle);
    this.#links.push(middle);
  }

  /** Each link whose middle another passes the other way, with that one as `twin`. */
  twinned() {
    for (const { link } of this.#links) {
      const steps = resample(decodePolyline(link.polyline), STEP_METERS);
      steps.slice(1).forEach((step, i) =>
        this.#middles.someAround(step, SIDE_BY_SIDE_METERS, (middle) => {
          const apart = metersBetween(step, middle);
          if (apart >= middle.apart || middle.link === link) return;
          const turn = bearingBetween(steps[i], step) - middle.bearing;
          if (Math.cos(turn * RADIANS) < OPPOSITE)
            Object.assign(middle, { apart, twin: link });
        }),
      );
    }
    return this.#links.flatMap(({ link, twin }) =>
      twin ? [{ ...link, twin }] : [],
    );
  }
}
