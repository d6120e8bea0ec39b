import { metersBetween, resample } from "#rules";
import PointGrid from "../../utils/PointGrid.js";
import { coordinatesText, parseCoordinates } from "./coordinates.js";
import {
  KINDS,
  SETTLEMENT_REACH,
  placeOfRow,
} from "../../region/placeKinds.js";
import createNaming from "./naming.js";
import createSearch from "./search.js";
import Settlements from "../../region/Settlements.js";

const LANDMARKS = ["fuel", "cafe", "pass", "viewpoint", "ferry"];
const STEPS_PER_REACH = 4;
const SAME_VISIT_METERS = 5000;

export const USES = ["region"];

export default function createPlacesService({ region }) {
  const db = region.placesDb;
  const rowsOfKinds = (kinds) =>
    db
      .prepare(
        "SELECT name, kind, town, lat, lng FROM places WHERE kind IN (SELECT value FROM json_each(?))",
      )
      .all(JSON.stringify(kinds));
  const settlements = new Settlements(
    rowsOfKinds(Object.keys(SETTLEMENT_REACH)),
  );
  const landmarks = new PointGrid(2000, rowsOfKinds(LANDMARKS));
  const searchIndex = createSearch(db, region.info.name);
  const nameAt = createNaming(db, settlements, landmarks);

  return {
    nameAt,
    /** The settlement that a point belongs to, as `{name, lat, lng}`, or null. */
    settlementAt: (point) => settlements.around(point) ?? null,
    townAt: (point) => settlements.around(point)?.name ?? null,

    search(text, near) {
      const point = parseCoordinates(text);
      if (!point) return searchIndex(text, near);
      const detail = `${KINDS.coordinates.label} · ${coordinatesText(point)}`;
      return [{ name: nameAt(point), ...point, detail, kind: "coordinates" }];
    },

    /**
     * Landmarks of some kinds within `meters` of a line, in riding order, with
     * `alongMeters` and `offMeters`. One that is passed twice is listed twice.
     */
    along(line, distances, kinds, meters) {
      const visits = [];
      const latest = new Map();
      resample(line, meters / STEPS_PER_REACH, distances).forEach(
        (point, step) => {
          const alongMeters = (step * meters) / STEPS_PER_REACH;
          landmarks.someAround(point, meters, (row) => {
            if (!kinds.includes(row.kind)) return;
            const offMeters = Math.round(metersBetween(point, row));
            if (offMeters > meters) return;
            const visit = latest.get(row);
            if (!visit || alongMeters - visit.alongMeters > SAME_VISIT_METERS) {
              latest.set(row, { ...placeOfRow(row), alongMeters, offMeters });
              visits.push(latest.get(row));
            } else if (offMeters < visit.offMeters) {
              Object.assign(visit, { alongMeters, offMeters });
            }
          });
        },
      );
      return visits.sort((a, b) => a.alongMeters - b.alongMeters);
    },
  };
}
