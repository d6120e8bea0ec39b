import { boundsAround, metersBetween, resample } from "#rules";
import { placeOfRow } from "../../region/placeKinds.js";
import PointGrid from "../../utils/PointGrid.js";
import { paddedBoundsOf, passOf } from "../../utils/positions.js";

const STEP_METERS = 250;
const STEPS_PER_LOOK = 32;
const SAME_VISIT_METERS = 5000;

function visitOf({ row, step }, number, track) {
  const about = step * STEP_METERS;
  const pass = passOf(row, track, about - STEP_METERS, about + STEP_METERS);
  return {
    id: `${row.id}-${number}`,
    ...placeOfRow(row),
    hours: row.hours ?? undefined,
    alongMeters: Math.round(pass.meters),
    offMeters: Math.round(pass.offMeters),
  };
}

/** Finds places of the `LANDMARK_KINDS` by position. They stay on disk, however many. */
export default function createLandmarks(db) {
  const rowsIn = db
    .prepare(
      `SELECT id, name, places.kind, address, hours, phone, website, lat, lng
     FROM landmarks CROSS JOIN places USING (id)
     WHERE east >= ? AND north >= ? AND west <= ? AND south <= ? AND instr(?, landmarks.kind || ' ')`,
    )
    .raw();
  // Rows come as lists, which the driver makes much faster than objects.
  const within = (bounds, kinds) =>
    rowsIn
      .all(bounds, `${kinds.join(" ")} `)
      .map(([id, name, kind, address, hours, phone, website, lat, lng]) => ({
        id,
        name,
        kind,
        address,
        hours,
        phone,
        website,
        lat,
        lng,
      }));

  return {
    /** The places of some kinds within `meters` of a point, nearest first. */
    near: (point, kinds, meters) =>
      within(boundsAround(point, meters), kinds)
        .map((row) => ({ row, off: metersBetween(point, row) }))
        .filter(({ off }) => off <= meters)
        .sort((a, b) => a.off - b.off)
        .map(({ row }) => placeOfRow(row)),

    /**
     * Those within `meters` of a line, in riding order, with `alongMeters`,
     * `offMeters` and any `hours`. One that is passed twice is listed twice,
     * each time with an `id` of its own.
     */
    along(line, distances, kinds, meters) {
      const steps = resample(line, STEP_METERS, distances);
      const reach = meters + STEP_METERS;
      const visitsById = new Map();
      function pass(row, step) {
        const off = metersBetween(steps[step], row);
        if (off > reach) return;
        const visits = visitsById.get(row.id) ?? [];
        const last = visits.at(-1);
        if (!last || (step - last.step) * STEP_METERS > SAME_VISIT_METERS)
          visitsById.set(row.id, [...visits, { row, step, off }]);
        else if (off < last.off) Object.assign(last, { step, off });
      }
      for (let first = 0; first < steps.length; first += STEPS_PER_LOOK) {
        const some = steps.slice(first, first + STEPS_PER_LOOK);
        const rows = within(paddedBoundsOf(some, reach), kinds);
        if (rows.length === 0) continue;
        const grid = new PointGrid(2 * reach, rows);
        some.forEach((point, i) =>
          grid.someAround(point, reach, (row) => pass(row, first + i)),
        );
      }
      return [...visitsById.values()]
        .flatMap((visits) =>
          visits.map((visit, i) =>
            visitOf(visit, i + 1, { line, along: distances }),
          ),
        )
        .filter((visit) => visit.offMeters <= meters)
        .sort((a, b) => a.alongMeters - b.alongMeters);
    },
  };
}
