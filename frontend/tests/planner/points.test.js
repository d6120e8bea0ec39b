import fc from "fast-check";
import { metersBetween } from "#rules";
import {
  NO_POINTS,
  addShapingPoint,
  addStop,
  backToStart,
  clearEnd,
  dropPin,
  isLoop,
  movePoint,
  nameUnnamed,
  placeIndexesOf,
  pointsFrom,
  removePoint,
  renamePoint,
  reorderPlaces,
  reverse,
  setDestination,
  setStart,
  shapingOf,
  stopsOf,
  toggleShaping,
} from "@/stores/planner/points";
import { DOUGLAS, LAXEY, PEEL, RAMSEY, SEEDED } from "./fixtures";

const SHAPING = { lat: 54.19, lng: -4.59, shaping: true };
const namesOf = (points) =>
  points.map((point) => (point?.shaping ? "·" : (point?.name ?? null)));
const lengthOf = (points) =>
  points.slice(1).reduce((sum, p, i) => sum + metersBetween(points[i], p), 0);

// A grid a kilometre wide, so that two places are the same or clearly apart.
const position = fc
  .tuple(fc.nat(30), fc.nat(30))
  .map(([y, x]) => ({ lat: 54 + y / 100, lng: -4.7 + x / 60 }));
const middle = fc
  .tuple(position, fc.boolean())
  .map(([at, shaping]) => ({ ...at, shaping }));
const plan = fc
  .tuple(position, fc.array(middle, { maxLength: 10 }), position)
  .map(([start, between, end]) => pointsFrom([start, ...between, end]));

const choose = (list, pick) => list[pick % list.length];
const setIndexes = (points) => [...points.keys()].filter((i) => points[i]);
const onSetPoint = (edit) => (points, at, pick) =>
  points.some(Boolean)
    ? edit(points, choose(setIndexes(points), pick), at)
    : points;
const EDITS = [
  (points, at) => dropPin(points, at),
  (points, at) => addStop(points, at),
  setStart,
  setDestination,
  backToStart,
  reverse,
  onSetPoint(movePoint),
  onSetPoint(removePoint),
  (points, _, pick) => clearEnd(points, choose([0, points.length - 1], pick)),
  (points, _, pick) =>
    points.length > 2
      ? toggleShaping(points, 1 + (pick % (points.length - 2)))
      : points,
];

describe("any edits", () => {
  test("keep two ends that are places, no gaps, and distinct ids", () => {
    const step = fc.tuple(fc.constantFrom(...EDITS), position, fc.nat());
    const property = fc.property(fc.array(step, { maxLength: 30 }), (steps) => {
      let points = NO_POINTS;
      for (const [edit, at, pick] of steps) {
        points.forEach(Object.freeze);
        points = edit(Object.freeze(points), at, pick);
        const ids = points.filter(Boolean).map(({ id }) => id);
        expect(points.length).toBeGreaterThanOrEqual(2);
        expect(points.slice(1, -1)).not.toContain(null);
        expect(shapingOf([points[0], points.at(-1)])).toEqual([]);
        expect(new Set(ids).size).toBe(ids.length);
      }
    });
    fc.assert(property, SEEDED);
  });
});

describe("a new stop", () => {
  test("follows the start and the destination when pins are dropped", () => {
    const points = [DOUGLAS, RAMSEY, PEEL].reduce(
      (points, place) => dropPin(points, place),
      NO_POINTS,
    );
    expect(namesOf(points)).toEqual(["Douglas", "Peel", "Ramsey"]);
  });

  test("joins the gap where it adds least", () => {
    const property = fc.property(plan, position, (points, place) => {
      const lengths = points
        .slice(1)
        .map((_, i) =>
          lengthOf([...points.slice(0, i + 1), place, ...points.slice(i + 1)]),
        );
      expect(lengthOf(addStop(points, place))).toBeLessThan(
        Math.min(...lengths) + points.length,
      );
    });
    fc.assert(property, SEEDED);
  });

  test("keeps the order of adding on an out-and-back loop", () => {
    const loop = pointsFrom([DOUGLAS, PEEL, DOUGLAS]);
    expect(namesOf(addStop(loop, RAMSEY))).toEqual([
      "Douglas",
      "Peel",
      "Ramsey",
      "Douglas",
    ]);
  });

  test("beside the road joins the leg that passes it, not the nearest points", () => {
    const points = pointsFrom([DOUGLAS, PEEL, RAMSEY]);
    const line = [DOUGLAS, PEEL, LAXEY, RAMSEY];
    const nearLaxey = { ...LAXEY, lat: LAXEY.lat + 0.001 };
    const viaFirstLeg = { line: [DOUGLAS, LAXEY, PEEL, RAMSEY] };
    expect(
      namesOf(addStop(points, nearLaxey, { line, lineIndexes: [0, 1, 3] })),
    ).toEqual(["Douglas", "Peel", "Laxey", "Ramsey"]);
    expect(
      namesOf(
        addStop(points, nearLaxey, { ...viaFirstLeg, lineIndexes: [0, 2, 3] }),
      ),
    ).toEqual(["Douglas", "Laxey", "Peel", "Ramsey"]);
  });
});

test("a tap beside the line puts a shaping point on it, in that leg", () => {
  const points = pointsFrom([DOUGLAS, PEEL, RAMSEY]);
  const road = { line: [DOUGLAS, PEEL, RAMSEY], lineIndexes: [0, 1, 2] };
  const halfway = {
    lat: (PEEL.lat + RAMSEY.lat) / 2,
    lng: (PEEL.lng + RAMSEY.lng) / 2,
  };
  const tapped = { ...halfway, lat: halfway.lat + 0.001 };
  const shaped = addShapingPoint(points, tapped, road);
  expect(namesOf(shaped)).toEqual(["Douglas", "Peel", "·", "Ramsey"]);
  expect(metersBetween(shaped[2], halfway)).toBeLessThan(70);
  expect(stopsOf(shaped)).toHaveLength(1);
});

describe("a loop", () => {
  const loop = backToStart(pointsFrom([DOUGLAS, PEEL]));

  test("keeps the old destination as a stop", () => {
    expect(namesOf(loop)).toEqual(["Douglas", "Peel", "Douglas"]);
    expect(backToStart(loop)).toBe(loop);
  });

  test("moves and renames its start and finish as one", () => {
    expect(isLoop(movePoint(loop, 0, LAXEY))).toBe(true);
    expect(namesOf(setStart(loop, LAXEY))).toEqual(["Laxey", "Peel", "Laxey"]);
    expect(namesOf(renamePoint(loop, 0, "Club"))).toEqual([
      "Club",
      "Peel",
      "Club",
    ]);
  });

  test("starts from its first stop when the start is removed", () => {
    const longer = pointsFrom([DOUGLAS, PEEL, RAMSEY, DOUGLAS]);
    expect(namesOf(removePoint(longer, 0))).toEqual(["Peel", "Ramsey", "Peel"]);
    expect(removePoint(pointsFrom([PEEL, PEEL]), 0)).toEqual(NO_POINTS);
  });

  test("ends at its last stop when the finish is removed", () => {
    expect(namesOf(removePoint(loop, 2))).toEqual(["Douglas", "Peel"]);
  });
});

describe("a moved point", () => {
  const points = pointsFrom([DOUGLAS, RAMSEY]);

  test("waits for the name of where it now is", () => {
    const moved = movePoint(points, 1, PEEL);
    expect(namesOf(moved)).toEqual(["Douglas", null]);
    expect(nameUnnamed(moved, RAMSEY)).toBe(moved);
    expect(namesOf(nameUnnamed(moved, PEEL))).toEqual(["Douglas", "Peel"]);
  });

  test("keeps a name that the rider gave it", () => {
    const moved = movePoint(renamePoint(points, 1, "Lunch"), 1, PEEL);
    expect(namesOf(nameUnnamed(moved, PEEL))).toEqual(["Douglas", "Lunch"]);
  });
});

test("removing the start promotes the first stop, without the old leg's shaping", () => {
  const points = pointsFrom([DOUGLAS, SHAPING, PEEL, SHAPING, RAMSEY]);
  expect(namesOf(removePoint(points, 0))).toEqual(["Peel", "·", "Ramsey"]);
  expect(namesOf(removePoint(points, 2))).toEqual([
    "Douglas",
    "·",
    "·",
    "Ramsey",
  ]);
});

describe("reordering", () => {
  test("keeps the shaping of legs that survive, turned round if need be", () => {
    const [first, second] = [SHAPING, { ...SHAPING, lat: 54.3 }];
    const points = pointsFrom([
      DOUGLAS,
      SHAPING,
      PEEL,
      first,
      second,
      RAMSEY,
      LAXEY,
    ]);
    const moved = reorderPlaces(points, 1, 2);
    expect(namesOf(moved).join(" ")).toBe("Douglas Ramsey · · Peel Laxey");
    expect(shapingOf(moved).map(({ lat }) => lat)).toEqual([54.3, 54.19]);
  });

  test("moves one place, loses none, and can be moved back", () => {
    const placesOf = (points) => placeIndexesOf(points).map((i) => points[i]);
    const property = fc.property(plan, fc.nat(), fc.nat(), (points, a, b) => {
      const places = placesOf(points);
      const [from, to] = [a % places.length, b % places.length];
      const moved = reorderPlaces(points, from, to);
      expect(placesOf(moved)[to]).toBe(places[from]);
      expect(placesOf(reorderPlaces(moved, to, from))).toEqual(places);
      expect(reorderPlaces(points, from, from)).toEqual(points);
    });
    fc.assert(property, SEEDED);
  });
});
