import fc from "fast-check";
import {
  ROUTE_STYLES,
  decodePolyline,
  encodePolyline,
  heldLinesOf,
  nearestOnLine,
  pointAlong,
} from "#rules";
import { createRouter } from "../../src/modules/routing/services.js";
import { hasFlag } from "../../src/region/roadTable.js";
import { bodyOf } from "../support/client.js";
import {
  MANX_TOWNS,
  briskSecondsOf,
  keptShareOf,
  overlapOf,
} from "../support/lineMeasures.js";
import { needs } from "../support/needs.js";
import serveRegion from "../support/regionServer.js";

needs("shared")("edits on the Isle of Man", () => {
  const stage = serveRegion("isle-of-man");
  let towns;
  beforeAll(async () => {
    towns = await Promise.all(MANX_TOWNS.map(stage.find));
  });
  const town = (name) => towns[MANX_TOWNS.indexOf(name)];

  /** A plan's route, and the plan held to it, as the app keeps them. */
  async function shown({ points, ...rest }) {
    const route = await stage.route(points, rest);
    const heldLines = heldLinesOf({ points, ...rest }, route);
    return {
      route,
      line: decodePolyline(route.polyline),
      plan: { points, ...rest, heldLines },
    };
  }

  /** Each leg's line, by all that was asked of that leg. */
  function linesByLeg({ plan: { points, style }, route: { marks }, line }) {
    const ends = [...points.keys()].filter((i) => !points[i].shaping);
    return new Map(
      ends.slice(1).map((end, leg) => {
        const own = points
          .slice(ends[leg], end + 1)
          .map(({ lat, lng }) => [lat, lng]);
        const [from, to] = [ends[leg], end].map((i) => marks[i].lineIndex);
        return [
          `${own} ${points[end].style ?? style}`,
          encodePolyline(line.slice(from, to + 1)),
        ];
      }),
    );
  }

  function spotAt({ route, line }, share) {
    const { lat, lng, index } = pointAlong(line, share * route.distanceMeters);
    return {
      spot: { lat, lng },
      gap: route.marks.findIndex(({ lineIndex }) => lineIndex > index),
    };
  }
  const northOf = (point, degrees) => ({ ...point, lat: point.lat + degrees });
  const among = (count, share) => Math.floor(count * share);
  const inserting = (degrees, fields) => (now, share) => {
    const { spot, gap } = spotAt(now, share);
    return now.plan.points.toSpliced(gap, 0, {
      ...northOf(spot, degrees),
      ...fields,
    });
  };
  const moving =
    (degrees) =>
    ({ plan: { points } }, share) => {
      const index = among(points.length, share);
      return points.with(index, northOf(points[index], degrees));
    };

  /** Each gives a plan's new points. */
  const EDITS = {
    nudge: moving(0.0002),
    move: moving(0.005),
    addStop: inserting(0.002),
    shape: inserting(0.005, { shaping: true }),
    remove: ({ plan: { points } }, share) =>
      points.length > 3
        ? points.toSpliced(1 + among(points.length - 2, share), 1)
        : points,
    restyle({ plan: { points } }, share) {
      const index = 1 + among(points.length - 1, share);
      return points.with(index, {
        ...points[index],
        style: ROUTE_STYLES[among(100, share) % 4],
      });
    },
  };

  const share = fc.integer({ min: 1, max: 98 }).map((n) => n / 100);
  const anyRide = fc.record({
    names: fc.shuffledSubarray(MANX_TOWNS, { minLength: 3, maxLength: 4 }),
    isLoop: fc.boolean(),
    style: fc.constantFrom(...ROUTE_STYLES),
    edits: fc.array(fc.tuple(fc.constantFrom(...Object.keys(EDITS)), share), {
      minLength: 5,
      maxLength: 5,
    }),
    share,
  });
  const holds = (claim) =>
    fc.assert(
      fc.asyncProperty(anyRide, async (ride) => {
        const { names, isLoop, style } = ride;
        const points = [...names, ...(isLoop ? [names[0]] : [])].map(town);
        await claim(await shown({ points, style, noRetrace: isLoop }), ride);
      }),
      {
        seed: 1907,
        numRuns: 8,
        unbiased: true,
        endOnFailure: true,
      },
    );

  test(
    "every leg that an edit does not name stays where it was, on any server",
    () =>
      holds(async (first, { edits }) => {
        let now = first;
        for (const [name, at] of edits) {
          const before = linesByLeg(now);
          now = await shown({ ...now.plan, points: EDITS[name](now, at) });
          for (const [leg, polyline] of linesByLeg(now))
            expect([name, polyline]).toEqual([
              name,
              before.get(leg) ?? polyline,
            ]);
        }
        const elsewhere = await createRouter(stage.region).trace(now.plan);
        expect(elsewhere.lost).toEqual([]);
        expect(overlapOf(elsewhere.line, now.line)).toBe(1);
      }),
    300_000,
  );

  test(
    "a wayside stop costs only its detour, and leaves no trace when removed",
    () =>
      holds(async (first, ride) => {
        const added = await shown({
          ...first.plan,
          points: EDITS.addStop(first, ride.share),
        });
        expect(keptShareOf(first.line, added.line)).toBeGreaterThan(0.95);
        const removed = await shown({
          ...added.plan,
          points: first.plan.points,
        });
        expect(removed.route.polyline).toBe(first.route.polyline);
      }),
    300_000,
  );

  test(
    "a road that is avoided and allowed again comes back",
    () =>
      holds(async (first, ride) => {
        const avoidRoads = [spotAt(first, ride.share).spot];
        const avoiding = await shown({ ...first.plan, avoidRoads });
        const { distanceMeters } = first.route;
        const left = 1 - keptShareOf(first.line, avoiding.line);
        expect(avoiding.route.displacedMeters ?? 0).toBeLessThan(
          left * distanceMeters + 500,
        );
        const allowed = await shown({ ...avoiding.plan, avoidRoads: [] });
        expect(allowed.route.polyline).toBe(first.route.polyline);
      }),
    300_000,
  );

  test("a way round counts all the road that it takes off a loop, past its shaping points too", async () => {
    const STEP_METERS = 100;
    const { loops } = await bodyOf(
      stage.rider.post("/route/loops", { start: town("Peel"), minutes: 75 }),
    );
    for (const { plan } of loops) {
      const first = await shown(plan);
      const samples = Array.from(
        { length: first.route.distanceMeters / STEP_METERS },
        (_, i) => pointAlong(first.line, i * STEP_METERS),
      );
      for (const at of [0.1, 0.3, 0.5, 0.7, 0.9]) {
        const avoidRoads = [spotAt(first, at).spot];
        const { route, line } = await shown({ ...first.plan, avoidRoads });
        const avoided = route.avoided[0].polylines.map((each) =>
          decodePolyline(each),
        );
        const left = samples.filter((sample) =>
          [line, ...avoided].every(
            (other) => nearestOnLine(sample, other).offMeters > 2,
          ),
        );
        expect(
          Math.abs((route.displacedMeters ?? 0) - left.length * STEP_METERS),
        ).toBeLessThan(500);
      }
    }
  }, 300_000);

  test(
    "a reversed ride takes the same roads, and none of them the wrong way",
    () =>
      holds(async ({ plan, line }) => {
        const reversed = await createRouter(stage.region).trace({
          ...plan,
          points: plan.points.toReversed(),
        });
        expect(overlapOf(line, reversed.line)).toBeGreaterThan(0.85);
        const wrongWay = reversed.segments.flatMap(({ ways, along }) =>
          ways.filter(
            ({ way, forward, from, to }) =>
              along[to] - along[from] > 5 &&
              !hasFlag(way, forward ? "forward" : "backward"),
          ),
        );
        expect(wrongWay).toEqual([]);
      }),
    300_000,
  );

  test("an avoided road is left although a shaping point lies on it, held or not", async () => {
    const santon = { lat: 54.11271, lng: -4.57875 };
    const points = [
      town("Douglas"),
      { ...santon, shaping: true },
      town("Castletown"),
    ];
    const { plan, route } = await shown({ points, style: "twisty" });
    expect(route.legs[0].roads).toContain("A25");
    for (const heldLines of [plan.heldLines, undefined]) {
      const avoiding = await shown({
        ...plan,
        heldLines,
        avoidRoads: [santon],
      });
      expect(avoiding.route.avoided).toMatchObject([
        { road: "A25", riddenMeters: 0 },
      ]);
    }
  });

  test("avoiding a road leaves alone the numbered road that it runs into", async () => {
    const points = [
      { lat: 54.24851, lng: -4.56615 },
      { lat: 54.24486, lng: -4.5228 },
    ];
    const plain = await stage.route(points);
    const avoiding = await stage.route(points, {
      avoidRoads: [{ lat: 54.2327, lng: -4.52441 }],
    });
    expect(plain.legs[0].roads).toEqual(["B10"]);
    expect(avoiding).toMatchObject({
      polyline: plain.polyline,
      avoided: [{ road: "B22", riddenMeters: 0 }],
    });
  });

  test("another way out leaves the way home, and its total is the one offered", async () => {
    const points = ["Peel", "Ramsey", "Peel"].map(town);
    const first = await shown({ points, noRetrace: true });
    const { choices } = await bodyOf(
      stage.rider.post("/route/choices", { points, noRetrace: true, leg: 0 }),
    );
    expect(choices.length).toBeGreaterThan(1);
    const homeOf = (now) => [...linesByLeg(now).values()][1];
    for (const { plan, distanceMeters, durationSeconds } of choices) {
      const taken = await shown(plan);
      expect(homeOf(taken)).toBe(homeOf(first));
      expect(taken.route).toMatchObject({ distanceMeters, durationSeconds });
    }
  });

  test(
    "a brisk pace stays within the corners",
    () =>
      holds(async ({ plan, route, line }) => {
        const { durationSeconds } = (await shown({ ...plan, pace: "brisk" }))
          .route;
        expect(durationSeconds).toBeLessThan(route.durationSeconds);
        expect(durationSeconds).toBeGreaterThan(briskSecondsOf(line));
      }),
    300_000,
  );
});

needs("shared")("edits in Andorra", () => {
  const stage = serveRegion("andorra");

  test("a one-way pass can't be reversed, and the reply says how much road goes with it", async () => {
    const points = [
      await stage.find("Ordino"),
      { lat: 42.452846, lng: 1.464369, shaping: true },
      { lat: 42.460373, lng: 1.449417, shaping: true },
      await stage.find("Sant Julià de Lòria"),
    ];
    const there = await stage.route(points);
    const back = await stage.route(points.toReversed(), {
      heldLines: heldLinesOf({ points }, there),
    });
    expect(there.displacedMeters).toBeUndefined();
    expect(back.displacedMeters).toBeGreaterThan(15_000);
    expect(back.rerouted).toContainEqual(
      expect.objectContaining({ reason: "barred", road: "CS-142" }),
    );
  });
});
