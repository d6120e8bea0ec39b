import fc from "fast-check";
import {
  DAY,
  LIMITS,
  MESSAGES,
  RADIANS,
  ROUTE_STYLES,
  bearingBetween,
  decodePolyline,
  distancesAlong,
  formatDuration,
  metersBetween,
  nearestOnLine,
  placesOfPlan,
  pointAlong,
  rideFieldsOfPlan,
} from "#rules";
import { bodyOf } from "./support/client.js";
import { flowJudgeOf } from "./support/flow.js";
import { measureLoop, mostSharedOf } from "./support/loopMeasures.js";
import { importMadeUp, km } from "./support/madeUpRegion.js";
import { needs } from "./support/needs.js";
import { SAMPLE_PLACES as at } from "./support/regions.js";
import serveRegion from "./support/regionServer.js";
import { makeTempDir, removeDir } from "./support/testServer.js";

const loopsOn = (stage, asked) =>
  bodyOf(stage.rider.post("/route/loops", asked));
const lineOf = ({ polyline }) => decodePolyline(polyline);
const passes = (loop, spot) => nearestOnLine(spot, lineOf(loop)).offMeters < 30;

/** Checks each loop against the marks, and its plan against `POST /route`. */
async function expectGoodLoops(stage, asked) {
  const { loops, note } = await loopsOn(stage, asked);
  expect({ count: loops.length, note }).toEqual({ count: 3, note: undefined });
  expect(mostSharedOf(loops)).toBeLessThanOrEqual(0.7);
  for (const loop of loops) {
    const { off, twice } = measureLoop(loop, asked);
    expect(off).toBeLessThanOrEqual(0.1);
    expect(twice).toBeLessThanOrEqual(0.1);
    const { plan, polyline, distanceMeters, durationSeconds, character } = loop;
    const route = await stage.route(plan.points, plan);
    expect(route).toMatchObject({
      polyline,
      distanceMeters,
      durationSeconds,
      character,
    });
    expect(route.warnings.filter(({ kind }) => kind !== "narrow")).toEqual([]);
    const { start, stops = [], end = start } = asked;
    expect(placesOfPlan(plan)).toEqual([start, ...stops, end]);
    expect(plan.points.length).toBeLessThanOrEqual(20);
  }
  return loops;
}

describe("loops in the sample region", () => {
  const stage = serveRegion("sample");
  const start = at.Sampleton;

  test("a newcomer's first loop is a good one, with a café half way", async () => {
    const loops = await expectGoodLoops(stage, { start, minutes: 120 });
    for (const { plan, via, offers, durationSeconds, ...loop } of loops) {
      expect(plan).toMatchObject({ style: "twisty", noRetrace: true });
      const passed = await Promise.all(via.map(stage.find));
      expect(via.length).toBeGreaterThanOrEqual(3);
      expect(via).not.toContain("Sampleton");
      let ahead = lineOf(loop);
      for (const place of passed) {
        const index = ahead.findIndex(
          (spot) => metersBetween(spot, place) < 1000,
        );
        expect(index).toBeGreaterThanOrEqual(0);
        ahead = ahead.slice(index);
      }

      expect(offers).toMatchObject([{ purpose: "coffee" }]);
      expect(offers[0].ridingSeconds / durationSeconds).toBeGreaterThan(0.35);
      expect(offers[0].ridingSeconds / durationSeconds).toBeLessThan(0.65);
      expect(
        await bodyOf(stage.rider.post("/route/places", plan)),
      ).toContainEqual(offers[0]);
    }
  });

  test("a distance is met too, and a long one has fuel before the tank runs dry", async () => {
    const asked = { start, distanceMeters: 190_000, style: "noMotorways" };
    for (const { plan, offers, distanceMeters } of await expectGoodLoops(
      stage,
      asked,
    )) {
      expect(plan.style).toBe("noMotorways");
      const fills = offers.filter(({ kind }) => kind === "fuel");
      expect(fills).toHaveLength(1);
      expect(fills[0].alongMeters).toBeLessThanOrEqual(150_000);
      expect(distanceMeters - fills[0].alongMeters).toBeLessThanOrEqual(
        150_000,
      );
    }
  });

  test("the same request gives the same loops, and another seed others", async () => {
    const [first, again, more] = await Promise.all(
      [undefined, 0, 1].map((seed) =>
        loopsOn(stage, { start, minutes: 100, seed }),
      ),
    );
    expect(again).toEqual(first);
    const shown = first.loops.map(({ polyline }) => polyline);
    expect(
      more.loops.filter(({ polyline }) => !shown.includes(polyline)).length,
    ).toBeGreaterThanOrEqual(2);
    expect(first.loops.flatMap(({ offers }) => offers)).toEqual([]);
  });

  test.each([0, 90, 270])("heading %i is kept to", async (heading) => {
    const middle = at["Fable Cross"];
    const { loops } = await loopsOn(stage, {
      start: middle,
      minutes: 90,
      heading,
    });
    const line = lineOf(loops[0]);
    const farSide = pointAlong(line, distancesAlong(line).at(-1) / 2);
    const turn = bearingBetween(middle, farSide) - heading;
    expect(Math.cos(turn * RADIANS)).toBeGreaterThan(0.5);
  });

  test("a direction with no roads is apologised for", async () => {
    const asked = { start: at["High Yarn"], minutes: 75, heading: 0 };
    const { loops, note } = await loopsOn(stage, asked);
    expect(loops).toHaveLength(3);
    expect(note).toBe("Too few roads lead in that direction from here.");
  });

  test.each(["relaxed", "brisk"])("the time is met at a %s pace", (pace) =>
    expectGoodLoops(stage, { start, minutes: 120, pace }),
  );

  test("a loop from a nameless start can be posted, on the line that was shown", async () => {
    const { lat, lng } = start;
    const { loops } = await loopsOn(stage, {
      start: { lat, lng },
      minutes: 60,
    });
    const ride = await bodyOf(
      stage.rider.post("/rides", {
        title: "A loop",
        kickoffAt: new Date(stage.server.clock.now() + DAY).toISOString(),
        ...rideFieldsOfPlan(loops[0].plan),
      }),
    );
    expect(ride.routePolyline).toBe(loops[0].polyline);
  });

  test("any wish keeps its places, and each of its plans gives the line shown", async () => {
    const { "Nowhere Isle": _, ...joined } = at;
    const place = fc.constantFrom(...Object.values(joined));
    const wishes = fc.record({
      start: place,
      stops: fc.array(place, { maxLength: 2 }),
      end: place,
      minutes: fc.integer({ min: 30, max: 200 }),
      style: fc.constantFrom(...ROUTE_STYLES),
      avoidRoads: fc.array(
        place.map(({ lat, lng }) => ({ lat, lng })),
        { maxLength: 1 },
      ),
    });
    for (const asked of fc.sample(wishes, { seed: 21, numRuns: 8 })) {
      const { loops } = await loopsOn(stage, asked);
      expect(loops.length).toBeGreaterThan(0);
      for (const { plan, polyline } of loops) {
        expect(placesOfPlan(plan)).toMatchObject([
          asked.start,
          ...asked.stops,
          asked.end,
        ]);
        expect((await stage.route(plan.points, plan)).polyline).toBe(polyline);
      }
    }
  });

  test("a refusal says which stop or road is at fault", async () => {
    const atSea = { lat: 0, lng: 0 };
    const bodyFor = async (fixed) =>
      (await stage.rider.post("/route/loops", { start, minutes: 60, ...fixed }))
        .body;
    expect(await bodyFor({ stops: [at.Whimsy, atSea] })).toMatchObject({
      pointIndex: 2,
    });
    expect(await bodyFor({ rideRoads: [atSea] })).toMatchObject({
      roadIndex: 0,
    });
  });

  test("a start up a gravel road is told so", async () => {
    const { loops, note } = await loopsOn(stage, {
      start: at.Whimsy,
      minutes: 150,
    });
    expect(loops[0].retracedShare).toBeGreaterThan(0.2);
    expect(note).toMatch(/part of the way twice.*partly unpaved/);
  });

  test.each([
    [{}, 400, /minutes or its distanceMeters$/],
    [{ minutes: 60, distanceMeters: 50_000 }, 400, /not both/],
    [{ minutes: LIMITS.loopMinutes.min - 1 }, 400, /minutes/],
    [{ distanceMeters: LIMITS.loopMeters.max + 1 }, 400, /distanceMeters/],
    [
      { minutes: 60, kickoffLocal: "2027-03-28T02:30" },
      400,
      MESSAGES.kickoffSkipped,
    ],
    [
      { minutes: 60, rideRoads: Array(4).fill({ lat: 0, lng: 0 }) },
      400,
      /up to 3 roads/,
    ],
    [{ minutes: 60, stops: Array(9).fill(start) }, 400, MESSAGES.tooManyStops],
    [{ minutes: 60, start: at["Nowhere Isle"] }, 422, MESSAGES.noRoute],
    [{ minutes: 60, start: { lat: 90, lng: 180 } }, 422, MESSAGES.noRoute],
  ])("%j is refused", async (asked, status, message) => {
    const reply = await stage.rider.post("/route/loops", { start, ...asked });
    expect(reply.status).toBe(status);
    expect(reply.body.message).toMatch(message);
  });

  test("guests are refused", async () => {
    const reply = await stage.server.guest.post("/route/loops", {
      start,
      minutes: 60,
    });
    expect(reply.status).toBe(401);
  });

  test("a search stops when its caller hangs up, and one account can't keep another waiting", async () => {
    const { suggestions } = stage.server.services;
    const control = new AbortController();
    const ask = (accountId, signal) =>
      suggestions.loops({ start, minutes: 90 }, { accountId, signal }).then(
        () => 200,
        (error) => error.status,
      );
    const flood = Array.from({ length: 12 }, () =>
      ask("greedy", control.signal),
    );
    expect(await ask("other")).toBe(200);
    control.abort();
    const statuses = await Promise.all(flood);
    const countOf = (status) =>
      statuses.filter((each) => each === status).length;
    expect(countOf(503)).toBe(3);
    expect(countOf(499)).toBeGreaterThanOrEqual(6);
    expect(await ask("greedy")).toBe(200);
  });
});

const ROAD = { highway: "tertiary" };

// Each row is a ring of 30 km. Its north side has these tags, and a way round that makes it 36 km.
const SIDES = {
  open: {},
  gravel: { surface: "gravel" },
  estate: { highway: "residential" },
  ford: { ford: "yes" },
  destination: { motor_vehicle: "destination" },
  motorway: { highway: "motorway", oneway: "no" },
  toll: { toll: "yes" },
  gated: {},
  weekends: { "motorcycle:conditional": "no @ (Sa,Su)" },
};
const northOf = (name) => 40 * Object.keys(SIDES).indexOf(name);
const rings = Object.entries(SIDES).flatMap(([name, tags]) => {
  const y = northOf(name);
  return [
    [ROAD, [0, y + 7], [0, y], [4, y], [8, y], [8, y + 7]],
    [{ ...ROAD, ...tags }, [0, y + 7], [4, y + 7], [8, y + 7]],
    [ROAD, [0, y + 7], [0, y + 10], [8, y + 10], [8, y + 7]],
  ];
});

const EXTRACT = {
  ways: [
    ...rings,
    // An estate off the first ring, with a scrap of through road that joins nothing else.
    [{ highway: "residential" }, [4, 0], [4, 0.3], [4, 0.6]],
    [{ highway: "unclassified" }, [4, 0.6], [4, 2.5]],
    // A valley's one road, a dual carriageway and an islet's street.
    [ROAD, ...[0, 2, 4, 6, 8, 10].map((x) => [60 + x, 0])],
    [{ ...ROAD, oneway: "yes" }, [60, 40], [75, 40], [75, 40.02]],
    [{ ...ROAD, oneway: "yes" }, [75, 40.02], [60, 40.02], [60, 40]],
    [{ highway: "residential" }, [60, 80], [61, 80]],
  ],
  nodes: [[{ barrier: "bollard" }, [4, northOf("gated") + 7]]],
};

describe("which roads a loop takes", () => {
  let dir;
  const stage = serveRegion(async () =>
    importMadeUp((dir = await makeTempDir()), EXTRACT),
  );
  afterAll(() => removeDir(dir));

  /** Whether any loop rides a ring's north side, which would make it just the length asked for. */
  async function takesSide(name, options) {
    const y = northOf(name);
    const { loops } = await loopsOn(stage, {
      start: km(2, y),
      distanceMeters: 30_000,
      ...options,
    });
    expect(loops.length).toBeGreaterThan(0);
    return loops.some((loop) => passes(loop, km(2, y + 7)));
  }

  test.each([
    ["open", {}, true],
    ["open", { avoidRoads: [km(3, 7)] }, false],
    ["gravel", {}, false],
    ["estate", {}, false],
    ["ford", {}, false],
    ["destination", {}, false],
    ["gated", {}, false],
    ["motorway", { style: "fastest" }, true],
    ["motorway", {}, false],
    ["toll", {}, true],
    ["toll", { avoid: ["tolls"] }, false],
    ["weekends", { kickoffLocal: "2027-06-04T09:00" }, true],
    ["weekends", { kickoffLocal: "2027-06-04T23:50" }, false],
    ["weekends", { kickoffAt: "2027-06-06T09:00:00Z" }, false],
  ])("%s road, with %j: %s", async (name, options, isTaken) => {
    expect(await takesSide(name, options)).toBe(isTaken);
  });

  test("from an estate it leaves by the street, and passes over a scrap of road", async () => {
    const { loops } = await loopsOn(stage, {
      start: km(4, 0.5),
      distanceMeters: 31_000,
    });
    expect(loops[0].distanceMeters / 31_000).toBeCloseTo(1, 1);
    expect(loops[0].retracedShare).toBeCloseTo(1 / 31, 2);
  });

  test("a valley's one road is ridden to its end and back, and the note says why", async () => {
    const { loops, note } = await loopsOn(stage, {
      start: km(60, 0),
      minutes: 120,
    });
    expect(loops).toMatchObject([{ retracedShare: 1 }]);
    expect(loops[0].distanceMeters / 20_000).toBeCloseTo(1, 1);
    expect(note).toMatch(
      /rides part of the way twice.*too few roads here.*shorter than you asked/,
    );
  });

  test("back along the other carriageway is the same road twice", async () => {
    const { loops, note } = await loopsOn(stage, {
      start: km(60.1, 40),
      minutes: 30,
    });
    expect(loops[0].retracedShare).toBeGreaterThan(0.9);
    expect(note).toMatch(/part of the way twice/);
  });

  test("an islet has none, and says so", async () => {
    expect(await loopsOn(stage, { start: km(60.5, 80), minutes: 60 })).toEqual({
      loops: [],
      note: expect.stringMatching(/too few open, paved roads/),
    });
  });
});

needs("shared")("loops on the Isle of Man", () => {
  const stage = serveRegion("isle-of-man");

  test("they meet the marks from the flat north to the far south", async () => {
    const measures = [];
    for (const [town, minutes, seed] of [
      ["Douglas", 135, 0],
      ["Port Erin", 60, 0],
      ["Andreas", 75, 1],
      ["Peel", 105, 2],
      ["Ramsey", 180, 0],
    ]) {
      const asked = { start: await stage.find(town), minutes, seed };
      const loops = await expectGoodLoops(stage, asked);
      measures.push(...loops.map((loop) => measureLoop(loop, asked)));
    }
    for (const key of ["off", "twice"]) {
      const sorted = measures.map((each) => each[key]).sort((a, b) => a - b);
      expect(sorted[sorted.length >> 1]).toBeLessThanOrEqual(0.03);
    }
  }, 120_000);

  needs("osmium")("by the outside judge", () =>
    test("they flow, and one that can't be long enough is short and not padded", async () => {
      const flowOf = await flowJudgeOf("isle-of-man");
      const from = async (town, minutes) =>
        loopsOn(stage, { start: await stage.find(town), minutes });
      const firsts = [];
      for (const town of ["Onchan", "Peel", "Castletown", "Ramsey"])
        firsts.push((await from(town, 90)).loops[0]);
      const flow = flowOf(firsts);
      expect(flow.turnsPer100Km).toBeLessThanOrEqual(28);
      expect(flow.openBends).toBeGreaterThanOrEqual(10.5);
      expect(flow.lanes).toBeLessThanOrEqual(12);
      const { loops, note } = await from("Laxey", 420);
      expect(flowOf([...firsts, loops[0]]).knots).toBe(0);
      expect(note).toMatch(/shorter than you asked/);
    }, 120_000),
  );

  test("stops stay, in order, with their names and pauses, and so does another finish", async () => {
    const [start, lunch, fuel, end] = await Promise.all(
      ["Peel", "Ramsey", "Laxey", "Castletown"].map(stage.find),
    );
    const stops = [
      { ...lunch, name: "Lunch", purpose: "food", pauseMinutes: 60 },
      { ...fuel, pauseMinutes: 10 },
    ];
    await expectGoodLoops(stage, { start, stops, minutes: 120 });
    await expectGoodLoops(stage, { start, end, minutes: 90 });
  });

  test("a road that is asked for is ridden for miles", async () => {
    const { lat, lng } = await stage.find("A18");
    const asked = {
      start: await stage.find("Peel"),
      rideRoads: [{ lat, lng }],
      minutes: 100,
    };
    for (const loop of await expectGoodLoops(stage, asked)) {
      const { segments } = await stage.server.services.routing
        .routerFor()
        .trace(loop.plan);
      const meters = segments.flatMap(({ ways, along }) =>
        ways.map(({ way, from, to }) =>
          way.label === "A18" ? along[to] - along[from] : 0,
        ),
      );
      expect(passes(loop, { lat, lng })).toBe(true);
      expect(meters.reduce((a, b) => a + b)).toBeGreaterThan(4900);
    }
  });

  test("stops that take longer than was asked are kept, and it says how long they need", async () => {
    const [start, ...stops] = await Promise.all(
      ["Peel", "Ramsey", "Port Erin"].map(stage.find),
    );
    const { loops, note } = await loopsOn(stage, { start, stops, minutes: 45 });
    const least = Math.min(...loops.map((loop) => loop.durationSeconds));
    const fastest = await stage.route([start, ...stops, start]);
    expect(least / fastest.durationSeconds).toBeLessThan(1.2);
    expect(note).toContain(`by your stops needs ${formatDuration(least)}`);
  });
});
