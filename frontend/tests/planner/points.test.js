import fc from "fast-check";
import { metersBetween, planOf, pointBetween } from "#rules";
import {
  NO_POINTS,
  addShapingPoint,
  addStop,
  adoptPoints,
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
  restoreName,
  setDestination,
  setPause,
  setPurpose,
  setStart,
  shapingOf,
  stopsOf,
} from "@/stores/planner/points";
import { plan, position } from "./anyPlan";
import {
  CASTLETOWN,
  DOUGLAS,
  KIRK_MICHAEL,
  SULBY,
  LAXEY,
  PEEL,
  RAMSEY,
  SEEDED,
} from "./fixtures";

const SHAPING = { lat: 54.19, lng: -4.59, shaping: true };
const namesOf = (points) =>
  points.map((point) => (point?.shaping ? "·" : (point?.name ?? null)));
const textOf = (points) => namesOf(points).join(" ");
const lengthOf = (points) =>
  points.slice(1).reduce((sum, p, i) => sum + metersBetween(points[i], p), 0);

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

  test("comes after the others while the destination is missing", () => {
    const stops = [PEEL, KIRK_MICHAEL, SULBY].reduce(
      (points, place) => addStop(points, place),
      setStart(NO_POINTS, DOUGLAS),
    );
    expect(textOf(setDestination(stops, RAMSEY))).toBe(
      "Douglas Peel Kirk Michael Sulby Ramsey",
    );
  });

  test("on a road ridden twice joins the pass that it was listed for", () => {
    const points = pointsFrom([DOUGLAS, PEEL, DOUGLAS]);
    const road = { line: [DOUGLAS, PEEL, DOUGLAS], lineIndexes: [0, 1, 2] };
    const at = (alongMeters) =>
      textOf(addStop(points, { ...SHAPING, name: "Fuel", alongMeters }, road));
    expect(at(8000)).toBe("Douglas Fuel Peel Douglas");
    expect(at(24_000)).toBe("Douglas Peel Fuel Douglas");
  });

  test("keeps its place's street and town, its purpose and the usual pause", () => {
    const garage = {
      ...LAXEY,
      detail: "Fuel · New Road",
      address: "New Road",
      purpose: "fuel",
    };
    const points = addStop(pointsFrom([DOUGLAS, RAMSEY]), garage);
    expect(planOf({ points }).points[1]).toEqual({
      ...LAXEY,
      detail: "New Road",
      purpose: "fuel",
      pauseMinutes: 15,
    });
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

  test("is still a loop after its start is cleared and chosen again", () => {
    const open = clearEnd(loop, 0);
    expect(textOf(setStart(open, CASTLETOWN))).toBe(
      "Castletown Peel Castletown",
    );
    expect(textOf(setStart(reverse(addStop(open, RAMSEY)), CASTLETOWN))).toBe(
      "Castletown Ramsey Peel Castletown",
    );
    expect(textOf(setStart(setDestination(open, LAXEY), CASTLETOWN))).toBe(
      "Castletown Peel Laxey",
    );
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

  test("keeps a stored name when nudged, but not one that is known to be the map's", () => {
    const nudged = { lat: RAMSEY.lat + 0.005, lng: RAMSEY.lng };
    expect(movePoint(points, 1, nudged)[1].name).toBe("Ramsey");
    expect(
      movePoint(setDestination(points, RAMSEY), 1, nudged)[1].name,
    ).toBeUndefined();
  });

  test("keeps the rider's name after the plan has been stored", () => {
    const stored = planOf({ points: renamePoint(points, 1, "Lunch") });
    expect(movePoint(pointsFrom(stored.points), 1, PEEL)[1].name).toBe("Lunch");
  });

  test("keeps a name that the rider gave it", () => {
    const moved = movePoint(renamePoint(points, 1, "Lunch"), 1, PEEL);
    expect(namesOf(nameUnnamed(moved, PEEL))).toEqual(["Douglas", "Lunch"]);
  });
});

test("removing the start promotes the first stop, without the old leg's shaping", () => {
  const points = pointsFrom([DOUGLAS, SHAPING, PEEL, SHAPING, RAMSEY]);
  expect(namesOf(removePoint(points, 0))).toEqual(["Peel", "·", "Ramsey"]);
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
      expect(placesOf(moved)[to]).toEqual(places[from]);
      expect(placesOf(reorderPlaces(moved, to, from))).toEqual(places);
      expect(reorderPlaces(points, from, from)).toEqual(points);
    });
    fc.assert(property, SEEDED);
  });
});

describe("shaping", () => {
  const overLaxey = { ...LAXEY, shaping: true };
  const shaped = pointsFrom([DOUGLAS, overLaxey, RAMSEY]);
  const roadOf = (points) => ({
    line: points,
    lineIndexes: [...points.keys()],
  });
  const shape = (points, gap) =>
    addShapingPoint(
      points,
      pointBetween(points[gap - 1], points[gap], 0.5),
      roadOf(points),
    );

  test("goes with an end that is replaced, cleared or dragged far", () => {
    expect(textOf(setDestination(shaped, CASTLETOWN))).toBe(
      "Douglas Castletown",
    );
    expect(textOf(setStart(shaped, PEEL))).toBe("Peel Ramsey");
    expect(shapingOf(movePoint(shaped, 2, CASTLETOWN))).toEqual([]);
    expect(clearEnd(clearEnd(shaped, 0), 1)).toEqual(NO_POINTS);
  });

  test("of a long loop goes when it is to end in the next town", () => {
    const round = [PEEL, RAMSEY, CASTLETOWN].map((at) => ({
      ...at,
      shaping: true,
    }));
    const loop = pointsFrom([DOUGLAS, ...round, DOUGLAS]);
    const onchan = { name: "Onchan", lat: 54.175, lng: -4.455 };
    expect(textOf(setDestination(loop, onchan))).toBe("Douglas Onchan");
  });

  test("stays when the meeting point moves across town", () => {
    const carPark = { name: "Car park", lat: 54.157, lng: -4.49 };
    expect(textOf(setStart(shaped, carPark))).toBe("Car park · Ramsey");
  });

  test("goes with the far-off stop that it was made for, and older shaping stays", () => {
    const detour = addStop(shaped, CASTLETOWN);
    expect(textOf(detour)).toBe("Douglas Castletown · Ramsey");
    expect(removePoint(shape(shape(detour, 2), 1), 2)).toEqual(shaped);
    const stored = pointsFrom([DOUGLAS, SHAPING, PEEL, SHAPING, RAMSEY]);
    expect(textOf(removePoint(stored, 2))).toBe("Douglas Ramsey");
  });

  test("outlasts a wayside stop, until that stop's leg leads somewhere else", () => {
    const fuel = { ...pointBetween(LAXEY, RAMSEY, 0.2), name: "Fuel" };
    const points = shape(addStop(shaped, fuel, roadOf(shaped)), 3);
    expect(textOf(removePoint(points, 2))).toBe("Douglas · · Ramsey");
    expect(textOf(removePoint(setDestination(points, CASTLETOWN), 2))).toBe(
      "Douglas Castletown",
    );
  });

  test("of a stored loop outlasts its café", () => {
    const cafe = { ...SULBY, purpose: "food" };
    const loop = pointsFrom([DOUGLAS, SHAPING, cafe, overLaxey, DOUGLAS]);
    expect(textOf(removePoint(loop, 2))).toBe("Douglas · · Douglas");
  });
});

describe("a stop's details", () => {
  const points = addStop(pointsFrom([DOUGLAS, RAMSEY]), PEEL);
  const pauseAfter = (start, ...purposes) =>
    purposes.reduce((all, purpose) => setPurpose(all, 1, purpose), start)[1]
      .pauseMinutes;

  test("a purpose brings its pause, and leaves one that the rider chose", () => {
    expect(pauseAfter(points, "food")).toBe(60);
    expect(pauseAfter(points, "food", "view")).toBe(10);
    expect(pauseAfter(points, "food", undefined)).toBeUndefined();
    expect(pauseAfter(setPause(points, 1, 20), "food", undefined)).toBe(20);
  });

  test("a renaming can be taken back whole", () => {
    expect(restoreName(renamePoint(points, 1, "L"), 1, points[1])).toEqual(
      points,
    );
  });

  test("last through a plan that the server has made of them", () => {
    const mine = setPause(renamePoint(points, 1, "Lunch"), 1, 45);
    const { lat, lng } = PEEL;
    const taken = adoptPoints(mine, [
      DOUGLAS,
      SHAPING,
      { lat, lng, style: "twisty" },
      RAMSEY,
    ]);
    expect(taken).toEqual([
      mine[0],
      { ...SHAPING, id: 4 },
      { ...mine[1], style: "twisty" },
      mine[2],
    ]);
  });
});
