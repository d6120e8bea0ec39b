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
  exempt: { motorcycle: "yes", "motor_vehicle:conditional": "no @ (Jan-Dec)" },
};
const northOf = (name) => 6 * Object.keys(SHORTCUTS).indexOf(name);

const rows = Object.entries(SHORTCUTS).flatMap(([name, tags]) => {
  const y = northOf(name);
  return [
    [ROAD, [-1, y], [0, y]],
    [{ ...ROAD, ...tags }, [0, y], [1, y], [2, y]],
    [ROAD, [0, y], [0, y + 1.5], [2, y + 1.5], [2, y]],
    [ROAD, [2, y], [3, y]],
  ];
});
const turnWay = 4 * Object.keys(SHORTCUTS).indexOf("bannedTurn") + 1;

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
  ],
  nodes: [[{ barrier: "bollard" }, [1, northOf("bollard")]]],
  relations: (nodeId) => [
    {
      tags: { type: "restriction", restriction: "no_straight_on" },
      members: [
        { type: "way", role: "from", ref: turnWay },
        { type: "node", role: "via", ref: nodeId([0, northOf("bannedTurn")]) },
        { type: "way", role: "to", ref: turnWay + 1 },
      ],
    },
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
    ])("goes round the %s shortcut", async (name) => {
      expect(kmOf(await across(name, { style }))).toBe(7);
    });
  });

  test.each([
    ["summerOnly", "2027-07-04T09:00", false],
    ["summerOnly", "2027-04-04T09:00", true],
    ["holidays", "2027-07-04T11:00", true],
    ["holidays", "2027-07-04T09:00", false],
    ["holidays", "2027-07-04T09:59", true],
    ["holidays", "2027-07-05T11:00", false],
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
    [0, [km(10, 0), km(-1, 0), km(3, 0)]],
    [1, [km(-1, 0), km(10, 0), km(3, 0)]],
    [2, [km(-1, 0), km(3, 0), km(10, 0)]],
  ])(
    "point %i is blamed when it alone is cut off",
    async (pointIndex, points) => {
      const { body } = await stage.rider.post("/route", { points });
      expect(body).toMatchObject({ pointIndex, reason: "notConnected" });
    },
  );
});
