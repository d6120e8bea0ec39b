import {
  LIMITS,
  decodePolyline,
  encodePolyline,
  heldLinesOf,
  heldPlanOfRide,
  metersBetween,
  nearestOnLine,
  reversedLine,
  rideFieldsOfPlan,
} from "#rules";
import affectedRides from "../../scripts/operator/affectedRides.js";
import { REPLIES } from "../../src/apiDocs.js";
import { openRegion } from "../../src/region/open.js";
import { bodyOf, clientOf } from "../support/client.js";
import { createTestClock } from "../support/clock.js";
import { importMadeUp, km } from "../support/madeUpRegion.js";
import {
  makeTempDir,
  removeDir,
  startTestServer,
} from "../support/testServer.js";

// Routes are stored on one map and opened on the next. Each case has a valley of
// its own: the A1 bends north, with a lane round its middle, and on the new map
// a bypass runs straight along the south, where any fresh route would go.

const A1 = { highway: "primary", ref: "A1" };
const LANE = { highway: "unclassified", name: "Mill Lane" };
const MIDDLE = [
  [4, 2],
  [4.9, 2],
  [5, 2],
  [5.02, 2],
  [5.1, 2],
  [6, 2],
];
const [WEST_HALF, EAST_HALF] = [MIDDLE.slice(0, 3), MIDDLE.slice(2)];

/** What the new map has for the middle of the A1. */
const CHANGES = {
  same: { ways: [[A1, ...MIDDLE]] },
  redrawn: {
    ways: [
      [A1, [4, 2], [4.3, 2.006]],
      [A1, [4.3, 2.006], [5.5, 1.995], [6, 2]],
    ],
  },
  removed: { ways: [], reason: "gone" },
  "without its bridge": {
    ways: [
      [A1, ...WEST_HALF],
      [A1, ...EAST_HALF.slice(1)],
    ],
    reason: "gone",
  },
  "banned to motorcycles": {
    ways: [[{ ...A1, motorcycle: "no" }, ...MIDDLE]],
    reason: "gone",
  },
  "one-way": { ways: [[{ ...A1, oneway: "-1" }, ...MIDDLE]], reason: "barred" },
  "behind a bollard": {
    ways: [[A1, ...MIDDLE]],
    nodes: [[{ barrier: "bollard" }, [5, 2]]],
    reason: "barred",
  },
  "past a banned turn": {
    ways: [[A1, ...MIDDLE]],
    isTurnBanned: true,
    reason: "barred",
  },
  "shut on Sundays": {
    ways: [[{ ...A1, "motorcycle:conditional": "no @ (Su)" }, ...MIDDLE]],
  },
};
const CASES = Object.keys(CHANGES);
const northOf = (name) => 10 * CASES.indexOf(name);
const at = (name, east, north) => km(east, north + northOf(name));

function mapOf(isNew) {
  const [ways, nodes, bans] = [[], [], []];
  for (const name of CASES) {
    const change = isNew ? CHANGES[name] : CHANGES.same;
    const moved = ([tags, ...course]) => [
      tags,
      ...course.map(([x, y]) => [x, y + northOf(name)]),
    ];
    if (change.isTurnBanned)
      bans.push([ways.length + 1, [4, 2 + northOf(name)]]);
    const valley = [
      [A1, [-1, 0], [0, 0], [1, 2], [3.9, 2], [4, 2]],
      ...change.ways,
      [A1, [6, 2], [6.1, 2], [9, 2], [10, 0], [11, 0]],
      [LANE, [3.9, 2], [4.2, 2.5], [5.8, 2.5], [6.1, 2]],
      ...(isNew ? [[{ ...A1, ref: "A2" }, [0, 0], [10, 0]]] : []),
    ];
    ways.push(...valley.map(moved));
    nodes.push(...(change.nodes ?? []).map(moved));
  }
  const relations = (nodeId) =>
    bans.map(([from, via]) => ({
      tags: { type: "restriction", restriction: "no_straight_on" },
      members: [
        { type: "way", ref: from, role: "from" },
        { type: "node", ref: nodeId(via), role: "via" },
        { type: "way", ref: from + 1, role: "to" },
      ],
    }));
  ways.push(
    [A1, [0, -20], [1, -20]],
    [{ route: "ferry", motorcycle: "yes" }, [1, -20], [21, -20]],
    [A1, [21, -20], [22, -20]],
  );
  return { ways, nodes, relations };
}

const endsOf = (name) => [
  { name: "West", ...at(name, -0.5, 0) },
  { name: "East", ...at(name, 10.5, 0) },
];
const SUNDAY = "2027-07-04T10:00";

const clock = createTestClock("2027-06-01T12:00:00Z");
const [dirs, regions, saved, rides] = [[], [], {}, {}];
let server, rider;

async function serve(isNew) {
  dirs.push(await makeTempDir());
  regions.push(await openRegion(await importMadeUp(dirs.at(-1), mapOf(isNew))));
  await server?.close();
  server = await startTestServer({
    clock,
    region: regions.at(-1),
    env: { DATA_DIR: dirs[0] },
  });
}

beforeAll(async () => {
  await serve(false);
  rider = await server.signIn();
  for (const name of CASES) {
    const plan = { points: endsOf(name) };
    saved[name] = await bodyOf(rider.post("/me/routes", { name, plan }));
    rides[name] = await post({ ...plan, title: name });
  }
  await serve(true);
  rider = clientOf(server.url, rider.token);
}, 360_000);

afterAll(async () => {
  await server.close();
  for (const region of regions) region.close();
  await Promise.all(dirs.map(removeDir));
});

const route = (plan) => bodyOf(rider.post("/route", plan));
const open = (name) => bodyOf(rider.get(`/me/routes/${saved[name].id}`));
const edit = ({ id }, body) => bodyOf(rider.patch(`/rides/${id}`, body));
const post = ({ title = "Ride", heldLines, ...plan }) =>
  bodyOf(
    rider.post("/rides", {
      title,
      kickoffLocal: SUNDAY,
      ...rideFieldsOfPlan(plan),
      heldLines,
    }),
  );
const passes = (polyline, point) =>
  nearestOnLine(point, decodePolyline(polyline)).offMeters < 10;

describe("a saved route", () => {
  test.each(["same", "redrawn", "shut on Sundays"])(
    "keeps its exact line on a road that is %s",
    async (name) => {
      const { plan, polyline } = await open(name);
      expect(await route(plan)).toMatchObject({ polyline, rerouted: [] });
      expect((await post(plan)).routePolyline).toBe(polyline);
      const fresh = await route({ ...plan, heldLines: [] });
      expect(fresh.legs[0].roads).toContain("A2");
    },
  );

  test.each(CASES.filter((name) => CHANGES[name].reason))(
    "goes round only the stretch that is %s, and says which",
    async (name) => {
      const found = await route((await open(name)).plan);
      expect(REPLIES.Route.validate(found).error).toBeUndefined();
      expect(found.legs[0].roads).toEqual(["A1", "Mill Lane"]);
      expect(found.rerouted).toMatchObject([
        { reason: CHANGES[name].reason, road: "A1" },
      ]);
      expect(metersBetween(found.rerouted[0], at(name, 5, 2))).toBeLessThan(
        1100,
      );
    },
  );

  test("is routed afresh in a leg with another style, and there alone", async () => {
    const stop = at("same", 9.5, 1);
    const { plan } = await bodyOf(
      rider.post("/route/stop", { plan: (await open("same")).plan, stop }),
    );
    const before = await route(plan);
    const points = plan.points.with(1, { ...stop, style: "noMotorways" });
    const restyled = await route({ ...plan, points });
    expect(plan.points).toHaveLength(3);
    expect(restyled.legs[1]).toEqual(before.legs[1]);
    const whole = await route({
      ...(await open("same")).plan,
      style: "noMotorways",
    });
    expect(whole.legs[0].roads).toContain("A2");
  });

  test("keeps its roads when it is updated with a plan that holds none", async () => {
    const { id, polyline } = await open("redrawn");
    const plan = { points: endsOf("redrawn"), pace: "relaxed" };
    const updated = await bodyOf(rider.put(`/me/routes/${id}`, { plan }));
    expect(updated.durationSeconds).toBeGreaterThan(
      saved.redrawn.durationSeconds,
    );
    expect(updated.plan.heldLines).toBeUndefined();
    expect((await open("redrawn")).polyline).toBe(polyline);
  });

  test("ridden the other way takes a one-way road that allows it", async () => {
    const { plan } = await open("one-way");
    const heldLines = plan.heldLines.map(reversedLine);
    expect(
      await route({ points: plan.points.toReversed(), heldLines }),
    ).toMatchObject({
      polyline: heldLines[0].polyline,
      rerouted: [],
    });
  });
});

test("an import lists the coming rides that it affects", async () => {
  const affected = await affectedRides({
    db: server.db,
    region: regions[1],
    clock,
  });
  const problems = Object.fromEntries(
    affected.map((ride) => [ride.title, ride.problems]),
  );
  expect(CASES.filter((name) => !problems[name])).toEqual(["same", "redrawn"]);
  expect(problems).toMatchObject({
    removed: ["A1 is no longer an open road"],
    "shut on Sundays": ["A stretch may be closed on the day"],
  });
});

describe("a ride", () => {
  test("keeps its exact line over a road that has gone, until the way round is sent", async () => {
    const ride = rides.removed;
    const { heldLines, ...plan } = heldPlanOfRide(ride);
    for (const held of [{}, { heldLines }]) {
      expect(
        await edit(ride, {
          ...rideFieldsOfPlan(plan),
          ...held,
          title: "Renamed",
        }),
      ).toMatchObject({
        routePolyline: ride.routePolyline,
        changes: [],
      });
    }
    const slower = await edit(ride, { pace: "relaxed" });
    expect(slower.routePolyline).toBe(ride.routePolyline);
    expect(slower.durationSeconds).toBeGreaterThan(ride.durationSeconds);

    const shown = await route({ ...plan, heldLines });
    expect(
      await edit(ride, { heldLines: heldLinesOf(plan, shown) }),
    ).toMatchObject({
      routePolyline: shown.polyline,
      changes: [{ route: true }],
    });
  });

  test("whose finish is moved keeps the rest of its line, and shows no held lines", async () => {
    for (const east of [10.522, 10.99]) {
      const endPoint = { name: "East", ...at("same", east, 0) };
      const moved = await edit(rides.same, { endPoint });
      expect(passes(moved.routePolyline, at("same", 5, 2))).toBe(true);
      expect(passes(moved.routePolyline, endPoint)).toBe(true);
      expect(JSON.stringify(moved)).not.toContain("heldLines");
    }
  });

  test("keeps the shaping of its other legs when it gains a stop", async () => {
    const [west, east] = endsOf("same");
    const stop = (x) => ({ name: "Stop", ...at("same", x, 2) });
    const lane = at("same", 5, 2.5);
    const ride = await post({
      points: [west, stop(3), { ...lane, shaping: true }, east],
    });
    const edited = await edit(ride, { stops: [stop(2), stop(3)] });
    expect(edited.shapingPoints).toEqual([{ ...lane, leg: 2 }]);
  });
});

describe("a pace", () => {
  test("retimes a stored line as a preview does, and steady is as it was", async () => {
    const ride = rides.redrawn;
    const seconds = [];
    for (const pace of ["relaxed", "brisk", "steady"]) {
      const edited = await edit(ride, { pace });
      const { legs, polyline } = await route(heldPlanOfRide(edited));
      expect(edited).toMatchObject({ legs, routePolyline: polyline });
      expect(polyline).toBe(ride.routePolyline);
      seconds.push(edited.durationSeconds - ride.durationSeconds);
    }
    expect(seconds.map(Math.sign)).toEqual([1, -1, 0]);
  });

  test("moves the time at which a closure is met", async () => {
    const { plan } = await open("shut on Sundays");
    const ride = await post({ ...plan, pace: "brisk" });
    // The group is past the closure in just under 6 minutes when brisk, and over 6 when relaxed.
    const early = await edit(ride, { kickoffLocal: "2027-07-03T23:54" });
    expect(early.warnings).toEqual([]);
    const late = await edit(ride, { pace: "relaxed" });
    expect(late.warnings).toMatchObject([{ kind: "closed" }]);
  });

  test("does not hurry a ferry", async () => {
    const points = [km(0.97, -20), km(21.03, -20)];
    const [steady, brisk] = await Promise.all(
      ["steady", "brisk"].map((pace) => route({ points, pace })),
    );
    expect(steady.durationSeconds).toBeGreaterThan(3600);
    expect(steady.durationSeconds - brisk.durationSeconds).toBeLessThan(3);
  });
});

describe("a held line that is not one", () => {
  const points = endsOf("same").map(({ name, ...position }) => position);
  const holding = (polyline) => ({
    points,
    heldLines: [{ from: points[0], to: points[1], options: {}, polyline }],
  });

  test.each([
    ["no polyline", "a b", /is not a polyline/],
    ["cut short", "_p~iF", /is not a polyline/],
    ["off the globe", encodePolyline([{ lat: 95, lng: 0 }]), /leave the map/],
    [
      "round the world",
      encodePolyline([0, 100, 0].map((lng) => ({ lat: 0, lng }))),
      /too long/,
    ],
    [
      "of too many points",
      "??".repeat(LIMITS.heldLines.characters / 2 + 1),
      /too long/,
    ],
  ])("is refused when it is %s", async (_, polyline, message) => {
    expect(await rider.post("/route", holding(polyline))).toMatchObject({
      status: 400,
      body: { message: expect.stringMatching(message) },
    });
  });

  test.each([
    ["over fields", [points[0], at("same", 5, -3), points[1]]],
    ["somewhere else", [km(100, 100), km(101, 100)]],
    ["in another valley", endsOf("redrawn")],
    ["of one point", [points[0]]],
  ])(
    "gives real roads between the plan's points when it is %s",
    async (_, line) => {
      const [found, fresh] = [
        await route(holding(encodePolyline(line))),
        await route({ points }),
      ];
      expect(found.distanceMeters).toBeCloseTo(fresh.distanceMeters, -1);
    },
  );
});
