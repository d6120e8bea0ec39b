import fc from "fast-check";
import {
  ROUTE_STYLES,
  STOP_PURPOSES,
  check,
  encodePolyline,
  heldLinesOf,
  isWhollyHeld,
  lineKeyOf,
  metersBetween,
  optionsOf,
  planOf,
  planSchema,
  pointBetween,
} from "#rules";
import {
  commonStyleOf,
  withLegStyle,
  withOneStyle,
  withPoints,
} from "@/stores/planner/planChanges";
import * as edit from "@/stores/planner/points";
import { legsOf } from "@/stores/planner/points/legs";
import { position } from "./anyPlan";
import { DOUGLAS, PEEL, RAMSEY, SEEDED } from "./fixtures";

// Plans made by random runs of every edit, and what holds of one more edit to them.

const { hasEnds, isLoop, lastOf, legStylesOf, shapingOf, stopsOf } = edit;

const choose = (list, pick) => list[pick % list.length];
const indexesOf = (points, isWanted) =>
  [...points.keys()].filter((i) => points[i] && isWanted(points[i], i));
const middlesOf = (points) =>
  indexesOf(points, (_, i) => i > 0 && i < points.length - 1);
const stopIndexesOf = (points) =>
  middlesOf(points).filter((i) => !points[i].shaping);
const shownOf = (points) => indexesOf(points, (point) => !point.closesLoop);
const roadOf = (points) =>
  hasEnds(points) ? { line: points, lineIndexes: [...points.keys()] } : null;
const onLineOf = (points, pick) => {
  const gap = pick % (points.length - 1);
  return pointBetween(points[gap], points[gap + 1], 0.5);
};

const onOneOf = (indexesIn, change) => (points, at, pick) =>
  indexesIn(points).length > 0
    ? change(points, choose(indexesIn(points), pick), at, pick)
    : points;
const onLine = (change) => (points, _, pick) =>
  hasEnds(points)
    ? change(points, onLineOf(points, pick), roadOf(points))
    : points;

/** As the list allows: the ends of a loop or of an unfinished plan stay put. */
function reorder(points, _, pick) {
  const orders = [...edit.placeIndexesOf(points).keys()];
  const movable =
    hasEnds(points) && !isLoop(points) ? orders : orders.slice(1, -1);
  if (movable.length === 0) return points;
  const [from, to] = [pick, pick >> 8].map((each) => choose(movable, each));
  return edit.reorderPlaces(points, from, to);
}

const POINT_EDITS = [
  (points, at) => edit.dropPin(points, at, roadOf(points)),
  (points, at) => edit.dropPin(points, at),
  (points, at) => edit.addStop(points, { ...at, name: "Found" }),
  edit.setStart,
  edit.setDestination,
  edit.backToStart,
  edit.reverse,
  reorder,
  onLine(edit.addStop),
  onLine(edit.addShapingPoint),
  onLine(edit.addShapingPoint),
  onOneOf(shownOf, edit.movePoint),
  onOneOf(shownOf, edit.removePoint),
  onOneOf(middlesOf, edit.toggleShaping),
  onOneOf(stopIndexesOf, (points, i) => edit.renamePoint(points, i, "Mine")),
  onOneOf(stopIndexesOf, (points, i, _, pick) =>
    edit.setPurpose(points, i, choose(STOP_PURPOSES, pick)),
  ),
  (points, _, pick) =>
    edit.clearEnd(points, choose([0, points.length - 1], pick)),
];

const restyle = (plan, _, pick) =>
  hasEnds(plan.points)
    ? withLegStyle(
        plan,
        pick % legsOf(plan.points).length,
        choose(ROUTE_STYLES, pick >> 8),
      )
    : {};

const EDITS = [
  ...POINT_EDITS.map(
    (change) => (plan, at, pick) =>
      withPoints(plan, change(plan.points, at, pick)),
  ),
  restyle,
  restyle,
];

function frozen(plan) {
  plan.points.forEach(Object.freeze);
  Object.freeze(plan.points);
  return plan;
}

const anyPlan = fc
  .array(fc.tuple(fc.constantFrom(...EDITS), position, fc.nat()), {
    maxLength: 30,
    size: "max",
  })
  .map((steps) =>
    steps.reduce(
      (plan, [change, at, pick]) =>
        frozen({ ...plan, ...change(plan, at, pick) }),
      { points: edit.NO_POINTS, ...optionsOf({}) },
    ),
  );
const wholePlan = anyPlan.filter(({ points }) => hasEnds(points));
const planWithStop = wholePlan.filter(
  ({ points }) => stopsOf(points).length > 0,
);

const holds = (plans, claim) =>
  fc.assert(
    fc.property(plans, position, fc.nat(), (...drawn) => void claim(...drawn)),
    { ...SEEDED, numRuns: 200 },
  );

const stylesOf = (plan, points = plan.points) =>
  legStylesOf(points, plan.style);
const idsOf = (points) => points.filter(Boolean).map(({ id }) => id);

describe("after any edits", () => {
  test("the ends are places, there are no gaps, and ids are distinct", () =>
    holds(anyPlan, ({ points }) => {
      expect(points.length).toBeGreaterThanOrEqual(2);
      expect(points.slice(1, -1)).not.toContain(null);
      expect(shapingOf([points[0], lastOf(points)])).toEqual([]);
      expect(new Set(idsOf(points)).size).toBe(idsOf(points).length);
      expect(points[0]?.style).toBeUndefined();
      const waiting = indexesOf(points, (point) => point.closesLoop);
      expect(waiting).toEqual(
        !points[0] && waiting.length ? [points.length - 1] : [],
      );
    }));

  test("the plan is one that the server takes, and it opens again as it was", () =>
    holds(wholePlan, (plan) => {
      const stored = planOf(plan);
      fc.pre(stopsOf(plan.points).length <= 8);
      expect(check(planSchema, stored).message).toBeNull();
      expect(
        planOf({ ...plan, points: edit.pointsFrom(stored.points) }),
      ).toEqual(stored);
    }));

  test("a loop, and nothing else, takes a different way back", () =>
    holds(anyPlan, ({ points, noRetrace }) =>
      expect(noRetrace).toBe(edit.comesBack(points)),
    ));

  test("stops added while an end is missing keep their order", () =>
    holds(
      anyPlan.filter(({ points }) => !hasEnds(points)),
      ({ points }, at) => {
        const stops = stopsOf(edit.addStop(points, at));
        expect(stops).toEqual([
          ...stopsOf(points),
          expect.objectContaining(at),
        ]);
      },
    ));

  test("a replaced or cleared end takes its own leg's shaping, and no other's", () =>
    holds(wholePlan, ({ points }, at) => {
      fc.pre(metersBetween(at, lastOf(points)) > 2000);
      const others = legsOf(points)
        .slice(0, -1)
        .flatMap((leg) => leg.shaping);
      expect(shapingOf(edit.setDestination(points, at))).toEqual(others);
      expect(shapingOf(edit.clearEnd(points, points.length - 1))).toEqual(
        others,
      );
    }));

  test("a loop whose start is cleared and chosen again is a loop from there", () =>
    holds(
      wholePlan.filter(({ points }) => isLoop(points)),
      (plan, at) => {
        const points = edit.setStart(edit.clearEnd(plan.points, 0), at);
        expect([points[0], lastOf(points)]).toMatchObject([at, at]);
        expect(idsOf(stopsOf(points))).toEqual(idsOf(stopsOf(plan.points)));
        expect(stylesOf(plan, points)).toEqual(stylesOf(plan));
      },
    ));

  test("adding any stop and removing it gives the same line", () =>
    holds(wholePlan, (plan, at) => {
      const added = edit.addStop(plan.points, at, roadOf(plan.points));
      const index = added.findIndex(
        ({ id }) => id === edit.nextId(plan.points),
      );
      const points = edit.removePoint(added, index);
      expect(lineKeyOf({ ...plan, points })).toBe(lineKeyOf(plan));
    }));

  test("a leg that one more edit leaves alone, or turns round, still holds its line", () =>
    holds(wholePlan, (bare, at, pick) => {
      const marks = bare.points.map((_, lineIndex) => ({ lineIndex }));
      const heldLines = heldLinesOf(bare, {
        polyline: encodePolyline(bare.points),
        marks,
      });
      const plan = { ...bare, heldLines };
      const next = { ...plan, ...choose(EDITS, pick >> 4)(plan, at, pick) };
      const pointsOf = ({ from, shaping, to }) => [from, ...shaping, to];
      const keyOf = (leg, { style }) =>
        pointsOf(leg)
          .map((point) => `${point?.id} ${point?.lat} ${point?.lng}`)
          .sort() + (leg.options.style ?? style);
      const before = legsOf(plan.points).map((leg) => keyOf(leg, plan));
      for (const leg of legsOf(next.points)) {
        if (before.includes(keyOf(leg, next)))
          expect(isWhollyHeld({ ...next, points: pointsOf(leg) })).toBe(true);
      }
    }));

  test("removing a stop removes no other place", () =>
    holds(planWithStop, ({ points }, _, pick) => {
      const index = choose(stopIndexesOf(points), pick);
      const placesOf = (all) => idsOf(all.filter(({ shaping }) => !shaping));
      expect(placesOf(edit.removePoint(points, index))).toEqual(
        placesOf(points).filter((id) => id !== points[index].id),
      );
    }));

  test("riding through a stop and back loses nothing", () =>
    holds(planWithStop, ({ points }, _, pick) => {
      const index = choose(stopIndexesOf(points), pick);
      const through = edit.toggleShaping(points, index);
      expect(edit.toggleShaping(through, index)).toEqual(points);
    }));

  test("a moved stop keeps its pause, its purpose and the rider's name for it", () =>
    holds(planWithStop, ({ points }, at, pick) => {
      const index = choose(stopIndexesOf(points), pick);
      const { id, purpose, pauseMinutes } = points[index];
      const moved = edit.movePoint(
        edit.renamePoint(points, index, "Lunch"),
        index,
        at,
      );
      const stop = moved.find((point) => point.id === id);
      expect([stop.name, stop.purpose, stop.pauseMinutes]).toEqual([
        "Lunch",
        purpose,
        pauseMinutes,
      ]);
      expect(metersBetween(stop, at)).toBe(0);
    }));
});

describe("a leg's style", () => {
  test("stays with its roads when the ride is reversed", () =>
    holds(wholePlan, (plan) => {
      const turned = edit.reverse(plan.points);
      expect(stylesOf(plan, turned)).toEqual(stylesOf(plan).reverse());
      expect(planOf({ ...plan, points: edit.reverse(turned) })).toEqual(
        planOf(plan),
      );
    }));

  test("holds for both halves when a stop splits it", () =>
    holds(wholePlan, (plan, at) => {
      const points = edit.addStop(plan.points, at);
      const index = points.findIndex(
        ({ id }) => id === edit.nextId(plan.points),
      );
      const leg = edit.legAt(points, index);
      const expected = stylesOf(plan);
      expected.splice(leg, 0, expected[leg]);
      expect(stylesOf(plan, points)).toEqual(expected);
    }));

  test("stays, with its shaping, between places that are still neighbours", () =>
    holds(wholePlan, ({ points }, _, pick) => {
      const keyOf = ({ from, to }) => [from.id, to.id].sort().join();
      const wayOf = ({ options, shaping }) => [options, idsOf(shaping).sort()];
      const before = new Map(legsOf(points).map((leg) => [keyOf(leg), leg]));
      for (const leg of legsOf(reorder(points, _, pick))) {
        const old = before.get(keyOf(leg)) ?? { ...leg, shaping: [] };
        expect(wayOf(leg)).toEqual(wayOf(old));
      }
    }));

  test("is set for that leg alone, and the plan's is set for all", () =>
    holds(wholePlan, (plan, _, pick) => {
      const leg = pick % legsOf(plan.points).length;
      const expected = stylesOf(plan);
      expected[leg] = "twisty";
      expect(
        stylesOf({ ...plan, ...withLegStyle(plan, leg, "twisty") }),
      ).toEqual(expected);
      expect(commonStyleOf(withOneStyle(plan, "noMotorways"))).toBe(
        "noMotorways",
      );
    }));

  test("of the way home outlasts a new order of the stops", () => {
    const home = { ...DOUGLAS, style: "fastest" };
    const points = edit.pointsFrom([DOUGLAS, PEEL, RAMSEY, home]);
    expect(legStylesOf(edit.reorderPlaces(points, 1, 2), "twisty")).toEqual([
      "twisty",
      "twisty",
      "fastest",
    ]);
  });
});
