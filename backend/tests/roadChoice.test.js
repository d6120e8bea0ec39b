import { metersBetween } from "#rules";
import { km, importMadeUp } from "./support/madeUpRegion.js";
import serveRegion from "./support/regionServer.js";
import { makeTempDir, removeDir } from "./support/testServer.js";

const ROAD = { highway: "tertiary" };

// Each row is a 2 km shortcut with these tags, and a 5 km way round.
const SHORTCUTS = {
  open: {},
  gravel: { surface: "gravel" },
  track: { highway: "track" },
  destination: { motor_vehicle: "destination" },
  forestry: { vehicle: "forestry" },
  carsOnlyBanned: { motor_vehicle: "no", motorcycle: "yes" },
  wrongWay: { oneway: "-1" },
  bollard: {},
  bannedTurn: {},
  summerOnly: { access: "no", "motor_vehicle:conditional": "yes @ (May-Oct)" },
  holidays: { "motorcycle:conditional": "no @ (Sa,Su,PH 10:00-18:00)" },
  lorries: { "motor_vehicle:conditional": "no @ (weight>7.5)" },
  locked: {},
  fordAtNode: {},
  motorVehicleTurn: {},
  ford: { ford: "yes" },
  rough: { smoothness: "very_bad" },
  ice: { ice_road: "yes" },
  fourWheelDrive: { "4wd_only": "yes" },
  reversible: { oneway: "reversible" },
  oneWayForMotors: { "oneway:motor_vehicle": "-1" },
  singleTrack: { lanes: "1" },
  marketDays: { "oneway:conditional": "-1 @ (Su)" },
  snow: { "access:conditional": "no @ snow" },
  exempt: { motorcycle: "yes", "motor_vehicle:conditional": "no @ (Jan-Dec)" },
};
const northOf = (name) => 3 * Object.keys(SHORTCUTS).indexOf(name) - 30;

const rows = Object.entries(SHORTCUTS).flatMap(([name, tags]) => {
  const y = northOf(name);
  return [
    [ROAD, [-1, y], [0, y]],
    [{ ...ROAD, ...tags }, [0, y], [1, y], [2, y]],
    [ROAD, [0, y], [0, y + 1.5], [2, y + 1.5], [2, y]],
    [ROAD, [2, y], [3, y]],
  ];
});

function banOnEntering(name, key, nodeId) {
  const from = 4 * Object.keys(SHORTCUTS).indexOf(name) + 1;
  return {
    tags: { type: "restriction", [key]: "no_straight_on" },
    members: [
      { type: "way", role: "from", ref: from },
      { type: "node", role: "via", ref: nodeId([0, northOf(name)]) },
      { type: "way", role: "to", ref: from + 1 },
    ],
  };
}

const ONLY_WAYS = [
  [{ ford: "yes" }, { kind: "ford" }],
  [{ "4wd_only": "yes" }, { kind: "unpaved" }],
  [{ smoothness: "horrible" }, { kind: "unpaved" }],
  [{ lanes: "1" }, { kind: "narrow" }],
  [{ motorroad: "yes" }, { kind: "motorway" }],
  [{ oneway: "reversible" }, { kind: "closed", rule: "oneway=reversible" }],
];

const EXTRACT = {
  ways: [
    ...rows,
    // A one-way stub that leads nowhere, off a road with many junctions.
    ...Array.from({ length: 80 }, (_, i) => [
      ROAD,
      [20 + i / 20, 0],
      [20 + (i + 1) / 20, 0],
    ]),
    ...Array.from({ length: 80 }, (_, i) => [
      ROAD,
      [20 + i / 20, 0],
      [20 + i / 20, -0.1],
    ]),
    [{ ...ROAD, oneway: "yes" }, [22, 0], [22, 0.4]],
    // A main road, with a 300 m dead end, a 900 m dead end and a tunnel under a lane.
    [ROAD, [10, 0], [11, 0], [12, 0], [13, 0]],
    [ROAD, [11, 0], [11, 0.15], [11, 0.3]],
    [ROAD, [12, 0], [12, 0.4], [12, 0.9]],
    [{ ...ROAD, tunnel: "yes" }, [10, 5], [13, 5]],
    [ROAD, [10, 5], [11.5, 5.4], [13, 5]],
    // A road, and a motorway 500 m from it.
    [ROAD, [40, 0], [41, 0], [45, 0], [46, 0]],
    [{ highway: "motorway" }, [41, 0], [41, 0.5], [45, 0.5], [45, 0]],
    // Roads that are the only way.
    ...ONLY_WAYS.flatMap(([tags], i) => [
      [ROAD, [30, 3 * i], [31, 3 * i]],
      [{ ...ROAD, ...tags }, [31, 3 * i], [32, 3 * i]],
      [ROAD, [32, 3 * i], [33, 3 * i]],
    ]),
  ],
  nodes: [
    [{ barrier: "bollard" }, [1, northOf("bollard")]],
    [{ barrier: "gate", locked: "yes" }, [1, northOf("locked")]],
    [{ ford: "yes" }, [1, northOf("fordAtNode")]],
    [{ ford: "yes" }, [11, 0.15]],
    [{ barrier: "gate", "access:conditional": "no @ (Nov-Apr)" }, [12, 0.4]],
  ],
  relations: (nodeId) => [
    banOnEntering("bannedTurn", "restriction", nodeId),
    banOnEntering("motorVehicleTurn", "restriction:motor_vehicle", nodeId),
  ],
};

describe("choosing roads", () => {
  let dataDir;
  const stage = serveRegion(async () =>
    importMadeUp((dataDir = await makeTempDir()), EXTRACT),
  );
  afterAll(() => removeDir(dataDir));

  const across = (name, options) =>
    stage.route([km(-1, northOf(name)), km(3, northOf(name))], options);
  const kmOf = (route) => Math.round(route.distanceMeters / 100) / 10;

  describe.each(["fastest", "twisty"])("%s", (style) => {
    test.each(["open", "carsOnlyBanned"])(
      "takes the %s shortcut",
      async (name) => {
        expect(kmOf(await across(name, { style }))).toBe(4);
      },
    );

    test.each([
      "gravel",
      "track",
      "destination",
      "forestry",
      "wrongWay",
      "bollard",
      "bannedTurn",
      "motorVehicleTurn",
      "locked",
      "ford",
      "fordAtNode",
      "rough",
      "ice",
      "fourWheelDrive",
      "reversible",
      "oneWayForMotors",
    ])("goes round the %s shortcut", async (name) => {
      expect(kmOf(await across(name, { style }))).toBe(7);
    });

    test.each(ONLY_WAYS.map((row, i) => [...row, 3 * i]))(
      "rides %j where it is the only way, and warns",
      async (_, warning, y) => {
        const route = await stage.route([km(30, y), km(33, y)], { style });
        expect(route.warnings).toMatchObject([
          { ...warning, distanceMeters: expect.closeTo(1000, -2) },
        ]);
      },
    );

    test("a ford or a dated gate is warned of at its own spot, and only when it is passed", async () => {
      const warningsTo = async (end) =>
        (
          await stage.route([km(10, 0), end], {
            style,
            kickoffLocal: "2027-02-14T10:00",
          })
        ).warnings;
      for (const [kind, x, y] of [
        ["ford", 11, 0.15],
        ["closed", 12, 0.4],
      ]) {
        const [warning, ...rest] = await warningsTo(km(x, 2 * y));
        expect([warning.kind, rest]).toEqual([kind, []]);
        expect(metersBetween(warning, km(x, y))).toBeLessThan(2);
        expect(await warningsTo(km(x, y / 2))).toEqual([]);
      }
    });
  });

  test.each([
    ["summerOnly", "2027-07-04T09:00", false],
    ["summerOnly", "2027-04-04T09:00", true],
    ["holidays", "2027-07-04T11:00", true],
    ["holidays", "2027-07-04T09:00", false],
    ["holidays", "2027-07-04T09:59", true],
    ["holidays", "2027-07-05T11:00", false],
    ["holidays", "2027-07-14T11:00", true],
    ["marketDays", "2027-07-04T11:00", true],
    ["marketDays", "2027-07-05T11:00", false],
    ["lorries", "2027-07-04T11:00", false],
    ["exempt", "2027-07-04T11:00", false],
  ])(
    "%s at %s by the local clock: closed is %s",
    async (name, kickoffLocal, closed) => {
      const route = await across(name, { kickoffLocal });
      expect(kmOf(route)).toBe(4);
      expect(route.warnings.map(({ kind }) => kind)).toEqual(
        closed ? ["closed"] : [],
      );
    },
  );

  test("a one-way rule for Sundays leaves the other direction alone", async () => {
    const y = northOf("marketDays");
    const route = await stage.route([km(3, y), km(-1, y)], {
      kickoffLocal: "2027-07-04T11:00",
    });
    expect([kmOf(route), route.warnings]).toEqual([4, []]);
  });

  test.each([{}, { kickoffLocal: "2027-07-04T11:00" }])(
    "a rule that can't be read is given in its own words, with %j",
    async (date) => {
      expect((await across("snow", date)).warnings).toMatchObject([
        { kind: "closed", rule: "no @ snow" },
      ]);
    },
  );

  test("a single-track road takes longer", async () => {
    const secondsAcross = async (name) => (await across(name)).durationSeconds;
    expect(await secondsAcross("singleTrack")).toBeGreaterThan(
      60 + (await secondsAcross("open")),
    );
  });

  test("a pause moves the group into a closure", async () => {
    const y = northOf("holidays");
    const points = [km(-1, y), { ...km(-0.5, y), pauseMinutes: 90 }, km(3, y)];
    const { warnings } = await stage.route(points, {
      kickoffLocal: "2027-07-04T09:00",
    });
    expect(warnings).toMatchObject([
      { kind: "closed", distanceMeters: expect.closeTo(2000, -2) },
    ]);
  });

  test.each([
    ["a short dead end is left out", km(11, 0.3), 3],
    ["a long dead end is ridden", km(12, 0.9), 4.8],
  ])("shaping: %s", async (_, point, expected) => {
    expect(
      kmOf(
        await stage.route([km(10, 0), { ...point, shaping: true }, km(13, 0)]),
      ),
    ).toBe(expected);
  });

  test("a shaping point on a side road is ridden through, not to and back", async () => {
    const route = await stage.route([
      km(-1, 0),
      { ...km(0, 1), shaping: true },
      km(3, 0),
    ]);
    expect(kmOf(route)).toBe(7);
  });

  test("a stop that can be reached but not left moves to the road beside it", async () => {
    expect(kmOf(await stage.route([km(20, 0), km(22, 0.3), km(24, 0)]))).toBe(
      4,
    );
  });

  test("a stop above a tunnel is on the surface, and a shaping point in it stays in it", async () => {
    const through = async (extra) =>
      kmOf(
        await stage.route([km(10, 5), { ...km(11.5, 5), ...extra }, km(13, 5)]),
      );
    expect([await through({}), await through({ shaping: true })]).toEqual([
      3.1, 3,
    ]);
  });

  test.each([
    ["noMotorways", 100, 6],
    ["twisty", 100, 6],
    ["twisty", 10, 7],
    ["fastest", 100, 7],
  ])(
    "%s by a stop %i m from a motorway is %i km",
    async (style, meters, expected) => {
      const points = [km(40, 0), km(43, 0.5 - meters / 1000), km(46, 0)];
      expect(kmOf(await stage.route(points, { style }))).toBe(expected);
    },
  );

  test.each([
    [0, [km(10, 0), km(-1, 0), km(3, 0)]],
    [1, [km(-1, 0), km(10, 0), km(3, 0)]],
    [2, [km(-1, 0), km(3, 0), km(10, 0)]],
    [0, [km(10, 5), km(20, 0)]],
    [1, [km(20, 0), km(10, 5)]],
    [0, [km(10, 5), km(20, 0), km(10, 5)]],
  ])(
    "point %i is blamed when it alone is cut off",
    async (pointIndex, points) => {
      const { body } = await stage.rider.post("/route", { points });
      expect(body).toMatchObject({ pointIndex, reason: "notConnected" });
    },
  );
});
