import { decodePolyline, heldLinesOf, nearestOnLine } from "#rules";
import { createRouter } from "../src/modules/routing/services.js";
import { importMadeUp, km } from "./support/madeUpRegion.js";
import serveRegion from "./support/regionServer.js";
import { makeTempDir, removeDir } from "./support/testServer.js";

const road = (ref, tags) => ({ highway: "primary", ref, ...tags });
const SUNDAYS = { "motorcycle:conditional": "no @ (Su)" };
const range = (count) => Array.from({ length: count }, (_, i) => i);

const ways = [
  // The A1 runs 12 km east, with a lane round its middle, and the A2 and a motorway beside it.
  [road("A1"), [-1, 0], [0, 0], [5.7, 0], [6, 0], [6.3, 0], [12, 0], [13, 0]],
  [{ highway: "unclassified" }, [5.7, 0], [6, -0.2], [6.3, 0]],
  [road("A2"), [0, 0], [1, 2], [11, 2], [12, 0]],
  // A 24 km closure under two numbers, with a lane back to it every 4 km, and a long way round.
  [road("B1"), [-1, 20], [0, 20]],
  ...range(6).flatMap((i) => [
    [road(i < 3 ? "B1" : "B2", SUNDAYS), [4 * i, 20], [4 * i + 4, 20]],
    [road("C1"), [4 * i, 20], [4 * i, 17]],
  ]),
  [road("B2"), [24, 20], [25, 20]],
  [road("B3"), ...range(7).map((i) => [4 * i, 17]), [24, 20]],
  // A valley whose only other ways out are very long, or loose.
  [road("V1"), [0, 40], [5, 40]],
  [road("V2"), [0, 40], [0, 52], [5, 52], [5, 40]],
  [road("V3", { surface: "gravel" }), [0, 40], [2.5, 39], [5, 40]],
  // A dual carriageway, and the old road.
  [road("D1", { oneway: "yes" }), [0, 70], [0.1, 69.99], [5.9, 69.99], [6, 70]],
  [
    road("D1", { oneway: "yes" }),
    [6, 70],
    [5.9, 70.01],
    [3, 70.01],
    [0.1, 70.01],
    [0, 70],
  ],
  [road("D2"), [-1, 70], [0, 70], [3, 73], [6, 70], [7, 70]],
  // A single-track short cut, the way round it, and a farm that only single track reaches.
  [road("S1", { lanes: "1" }), [0, 90], [6, 90], [7, 90]],
  [road("S2"), [-1, 90], [0, 90], [3, 98], [6, 90], [6, 89]],
  // A motorway, and the old road.
  [road("A5"), [-1, 60], [0, 60], [0, 61], [9, 61], [9, 60], [10, 60]],
  [road("M1", { highway: "motorway", oneway: "no" }), [0, 60], [9, 60]],
];

describe("a plan's options", () => {
  let dataDir;
  const stage = serveRegion(async () =>
    importMadeUp((dataDir = await makeTempDir()), { ways }),
  );
  afterAll(() => removeDir(dataDir));

  const roadsOf = (route) => route.legs.map(({ roads }) => roads.join(" "));
  const [west, east] = [km(-0.2, 0), km(12.2, 0)];

  test("each leg has its own style, shaping points included", async () => {
    const [home, away] = [km(-0.2, 60), km(9.2, 60)];
    const route = await stage.route(
      [
        home,
        { ...km(-0.1, 60), shaping: true },
        { ...away, style: "noMotorways" },
        home,
      ],
      { style: "fastest" },
    );
    expect(roadsOf(route)).toEqual(["A5", "M1"]);
  });

  describe.each(["fastest", "twisty", "extraTwisty"])("%s", (style) => {
    test("single track is kept off when asked, but for what can't be helped", async () => {
      const by = async (end, avoid) =>
        roadsOf(await stage.route([km(-0.5, 90), end], { style, avoid }))[0];
      expect(await by(km(6, 89.5), [])).toContain("S1");
      expect(await by(km(6, 89.5), ["singleTrack"])).toBe("S2");
      expect(await by(km(6.9, 90), ["singleTrack"])).toBe("S2");
    });

    test("two points at one spot of an avoided road are no trouble", async () => {
      const route = await stage.route([km(3, 0), km(3, 0), east], {
        style,
        avoidRoads: [km(6, 0)],
      });
      expect(route.legs[0].distanceMeters).toBe(0);
    });

    test("an avoided road is left for a good stretch, in both directions, and is named", async () => {
      const route = await stage.route([west, east, west], {
        style,
        avoidRoads: [km(6, 0.01)],
      });
      expect(roadsOf(route)).toEqual(["A2", "A2"]);
      const [{ polylines, ...avoided }] = route.avoided;
      expect(avoided).toEqual({
        road: "A1",
        isRidden: false,
        riddenMeters: 800,
      });
      const offOf = (polyline) =>
        nearestOnLine(km(2, 0), decodePolyline(polyline)).offMeters;
      expect(Math.min(...polylines.map(offOf))).toBeLessThan(2);
    });

    test("a road with no way round is ridden and said to be, and a spot far from any changes nothing", async () => {
      const points = [km(-1, 0), km(-0.2, 0)];
      const usual = await stage.route(points, { style });
      const route = await stage.route(points, {
        style,
        avoidRoads: [km(-0.5, 0), km(6, 9), { lat: 90, lng: 180 }],
      });
      expect(route.polyline).toBe(usual.polyline);
      const nothing = { road: "", polylines: [], isRidden: false };
      expect(route.avoided).toMatchObject([
        { isRidden: true },
        nothing,
        nothing,
      ]);
    });

    test("a closure's warning, avoided, keeps the route off all of it", async () => {
      const points = [km(-1, 20), km(25, 20)];
      const plan = { style, kickoffLocal: "2027-07-04T10:00" };
      const { warnings } = await stage.route(points, plan);
      expect(warnings).toMatchObject([
        { kind: "closed", distanceMeters: expect.closeTo(24_000, -3) },
      ]);
      const [{ lat, lng }] = warnings;
      const avoidRoads = [{ lat, lng }];
      const route = await stage.route(points, { ...plan, avoidRoads });
      expect(route.warnings).toEqual([]);
    });

    test("a different way back is taken after a stop or a shaping point", async () => {
      const plan = { style, noRetrace: true };
      const turn = km(12, 0);
      expect([
        roadsOf(await stage.route([west, east, west], plan)),
        roadsOf(
          await stage.route([west, { ...turn, shaping: true }, west], plan),
        ),
        roadsOf(await stage.route([west, east, west], { style })),
      ]).toEqual([["A1", "A2"], ["A1 A2"], ["A1", "A1"]]);
    });

    test("a way out that is routed again keeps off a held way back", async () => {
      const points = [west, east, west];
      const plan = { style, noRetrace: true };
      const route = await stage.route(points, { style });
      const heldLines = heldLinesOf({ points, ...plan }, route).slice(1);
      const again = await stage.route(points, { ...plan, heldLines });
      expect(roadsOf(again)).toEqual(["A2", "A1"]);
    });

    test("the other side of a dual carriageway is no different way", async () => {
      const points = [km(-0.1, 70), km(6.1, 70), km(-0.1, 70)];
      const route = await stage.route(points, { style, noRetrace: true });
      expect(roadsOf(route)).toEqual(["D1", "D2"]);
    });

    test("no other way back is taken that is very long, or loose", async () => {
      const route = await stage.route([km(0, 40), km(5, 40), km(0, 40)], {
        style,
        noRetrace: true,
      });
      expect(roadsOf(route)).toEqual(["V1", "V1"]);
    });
  });

  test("a plan gives the same line whatever was planned before it", async () => {
    const plans = [[], [km(6, 0)], [km(6, 2)], [km(6, 2), km(6, 0)]].flatMap(
      (avoidRoads) =>
        [false, true].flatMap((noRetrace) =>
          [east, { ...km(9, 2), style: "twisty" }].map((stop) => ({
            points: [west, km(3, 0), stop, west],
            avoidRoads,
            noRetrace,
          })),
        ),
    );
    const linesBy = (routerOf) =>
      Promise.all(
        plans.map(async (plan) => (await routerOf().trace(plan)).polyline),
      );
    const used = createRouter(stage.region);
    const fresh = await linesBy(() => createRouter(stage.region));
    expect(await linesBy(() => used)).toEqual(fresh);
    expect(await linesBy(() => used)).toEqual(fresh);
    expect(new Set(fresh).size).toBeGreaterThan(3);
  });

  test("a traced line, its distances and its clock agree with the route's figures", async () => {
    const traced = await createRouter(stage.region).trace({
      points: [west, km(6, 2), east],
    });
    expect(traced.line).toEqual(decodePolyline(traced.polyline));
    expect(Math.round(traced.along.at(-1))).toBe(traced.distanceMeters);
    const { distanceMeters, durationSeconds } = traced.legs[0];
    expect(traced.secondsAt(distanceMeters + 1)).toBeCloseTo(
      durationSeconds,
      -0.5,
    );
  });
});
