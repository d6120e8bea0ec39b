import { decodePolyline, encodePolyline } from "#rules";
import { importMadeUp, km } from "./support/madeUpRegion.js";
import serveRegion from "./support/regionServer.js";
import { makeTempDir, removeDir } from "./support/testServer.js";

const main = (ref) => ({ highway: "primary", ref });
const lane = (name) => ({ highway: "unclassified", name });
const MOTORWAY = { highway: "motorway", ref: "M1" };
const RING = { highway: "primary", junction: "roundabout" };

// Each junction is at [1, y], on a row of its own.
const ways = [
  // A crossroads.
  [main("A1"), [0, 0], [1, 0], [2, 0]],
  [main("A2"), [1, -1], [1, 0], [1, 1]],
  // A main road that bends where a lane goes straight on.
  [main("A3"), [0, 5], [1, 5], [1, 6]],
  [lane("Mill Lane"), [1, 5], [2, 5]],
  // A fork.
  [main("A4"), [0, 10], [1, 10]],
  [main("A5"), [1, 10], [2, 10.2]],
  [main("A6"), [1, 10], [2, 9.8]],
  // A roundabout, ridden anticlockwise, before which the road parts.
  [RING, [0.97, 15], [1, 14.97], [1.03, 15], [1, 15.03], [0.97, 15]],
  [main("A7"), [0, 15], [0.93, 15], [0.97, 15]],
  [{ ...main("A7"), oneway: "-1" }, [0.93, 15], [0.97, 15.012]],
  [main("A8"), [1, 14.97], [1, 14]],
  [main("A7"), [1.03, 15], [2, 15]],
  [main("A9"), [1, 15.03], [1, 16]],
  // A motorway's exit, and a ferry beyond.
  [MOTORWAY, [0, 20], [1, 20], [3, 20]],
  [
    { highway: "motorway_link", ref: "M1", oneway: "yes" },
    [1, 20],
    [1.5, 19.9],
  ],
  [main("A10"), [1.5, 19.9], [2, 19.8]],
  [{ route: "ferry", name: "Isle Ferry" }, [2, 19.8], [4, 18]],
  [lane("Quay Road"), [4, 18], [5, 18]],
  // A lane that changes its name at a drive, and passes under a road.
  [lane("Old Road"), [0, 25], [1, 25]],
  [lane("New Road"), [1, 25], [1.5, 25.2], [2.5, 25.2]],
  [{ highway: "service" }, [1, 25], [1.1, 25]],
  [main("A11"), [2, 24], [2, 26]],
  // A lane that crosses a main road, staggered by 30 m.
  [main("A12"), [1, 29], [1, 30], [1, 30.03], [1, 31]],
  [lane("West Lane"), [0, 30], [1, 30]],
  [{ ...lane("East Lane"), ref: "C7" }, [1, 30.03], [2, 30.03]],
  // Two like lanes that cross, of which one has a give-way sign.
  [lane("Signed Lane"), [0, 35], [0.99, 35], [1, 35], [2, 35]],
  [lane("Free Lane"), [1, 34], [1, 35], [1, 36]],
  // A corner where a private road goes straight on.
  [lane("Bent Lane"), [0, 40], [1, 40], [1, 41]],
  [{ ...lane("Manor Road"), access: "private" }, [1, 40], [2, 40]],
  // A lane that crosses a dual carriageway.
  [lane("Long Lane"), [0, 45], [1, 45], [1.015, 45], [2, 45]],
  [{ ...main("A13"), oneway: "yes" }, [1, 46], [1, 45], [1, 44]],
  [{ ...main("A13"), oneway: "yes" }, [1.015, 44], [1.015, 45], [1.015, 46]],
  // A lane that joins a main road at a slant.
  [main("A14"), [0, 50], [1, 50], [2, 50]],
  [lane("Slant Lane"), [0, 49.8], [1, 50]],
  // A side road that reaches a village only after heading away from it.
  [main("A15"), [0, 55], [1, 55], [1.2, 55]],
  [lane("Far Lane"), [1, 55], [1, 57], [4, 57], [4, 53], [3, 53]],
];
const nodes = [
  [{ place: "hamlet", name: "Four Ways" }, [1.05, 0.05]],
  [{ place: "village", name: "Northby" }, [1, 1.2]],
  [{ highway: "give_way" }, [0.99, 35]],
  [{ place: "village", name: "Southby" }, [3, 53]],
];

describe("roads and turns, read off a stored line", () => {
  let dataDir;
  const stage = serveRegion(async () =>
    importMadeUp((dataDir = await makeTempDir()), { ways, nodes }),
  );
  afterAll(() => removeDir(dataDir));

  const routing = () => stage.server.services.routing;
  const routeBy = (...spots) =>
    routing().route({ points: spots.map((spot) => km(...spot)) });

  test.each([
    ["straight over a crossroads", [], [0, 0], [2, 0]],
    ["turning at it", ["right A2"], [0, 0], [1, -1]],
    ["a main road's corner", ["left A3"], [0, 5], [1, 6]],
    ["leaving it straight on", ["straight Mill Lane"], [0, 5], [2, 5]],
    ["a fork's left", ["slightLeft A5"], [0, 10], [2, 10.2]],
    ["its right", ["slightRight A6"], [0, 10], [2, 9.8]],
    ["a roundabout's first exit", ["roundabout 1 A8"], [0, 15], [1, 14]],
    ["its third", ["roundabout 3 A9"], [0, 15], [1, 16]],
    ["staying on a motorway", [], [0, 20], [3, 20]],
    ["leaving it", ["slightRight A10", "ferry Isle Ferry"], [0, 20], [5, 18]],
    ["a new name, a drive and a bridge", [], [0, 25], [2.5, 25.2]],
    ["a stagger", ["left A12", "right C7"], [0, 30], [2, 30.03]],
    ["a give-way sign", ["straight Signed Lane"], [0, 35], [2, 35]],
    ["the road that it guards", [], [1, 34], [1, 36]],
    ["a private road ahead", ["left Bent Lane"], [0, 40], [1, 41]],
    ["two carriageways", ["straight Long Lane"], [0, 45], [2, 45]],
    ["joining at a slant", ["straight A14"], [0, 49.8], [2, 50]],
    ["turning round at a stop", ["uTurn A1"], [0, 0], [0.5, 0], [0.1, 0]],
  ])("%s: %j", async (_, expected, ...spots) => {
    const { cues } = await routing().withDirections(await routeBy(...spots));
    expect(
      cues.map(({ turn, exit, road }) =>
        [turn, exit, road].filter(Boolean).join(" "),
      ),
    ).toEqual(expected);
  });

  test.each([
    ["turning round", "uTurn", [0.1, 0]],
    ["turning off", "right", [1, -1]],
  ])(
    "%s just past a stop up a side road comes no earlier than the stop",
    async (_, turn, end) => {
      const route = await routeBy([0, 0], [1, 0.01], end);
      expect((await routing().withDirections(route)).cues).toMatchObject([
        { turn, atMeters: route.marks[1].meters },
      ]);
    },
  );

  test("a cue says where it is, and where the road leads", async () => {
    const route = await routeBy([0, 0], [1, 1]);
    expect((await routing().withDirections(route)).cues).toEqual([
      {
        atMeters: expect.closeTo(1000, -1),
        ...decodePolyline(route.polyline)[1],
        turn: "left",
        junction: "crossroads",
        sketch: {
          nodes: [
            {
              angle: -90,
              arms: [0, 90].map((angle) => ({ angle, kind: "major" })),
            },
          ],
        },
        road: "A2",
        place: "Four Ways",
        toward: "Northby",
      },
    ]);
  });

  test.each([
    [{ junction: "tee" }, [0, 30], [1, 31]],
    [{ road: "C7", roadName: "East Lane" }, [1, 31], [2, 30.03]],
    [{ junction: "fork" }, [0, 10], [2, 10.2]],
    [{ junction: "crossroads", crosses: "A13" }, [0, 45], [2, 45]],
    [
      { sketch: { circle: "anticlockwise", nodes: [{ arms: [{}, {}] }] } },
      [0, 15],
      [1, 14],
    ],
  ])("a cue says %j", async (fields, ...spots) => {
    const { cues } = await routing().withDirections(await routeBy(...spots));
    expect(cues).toMatchObject([fields]);
  });

  test("a road that first heads away from a village is not toward it", async () => {
    const route = await routeBy([0, 55], [3, 53]);
    const { cues } = await routing().withDirections(route);
    expect(cues.map(({ road, toward }) => [road, toward])).toEqual([
      ["Far Lane", undefined],
    ]);
  });

  test("a character counts a turn at a shaping point, and the metres of each kind of road", async () => {
    const points = [km(0, 5), { ...km(1, 5), shaping: true }, km(2, 5)];
    expect((await routing().route({ points })).character).toEqual({
      turns: 1,
      openBendShare: 0,
      laneShare: expect.closeTo(0.5),
      townShare: 0,
      via: [],
    });
    const { character } = await routeBy([0, 20], [5, 18]);
    expect(character.ferryShare).toBeCloseTo(2.69 / 5.71);
  });

  test("a line from a map whose points have since moved a little keeps its turns", async () => {
    const route = await routeBy([0, 5], [1, 6]);
    const polyline = encodePolyline([km(0, 5), km(1.004, 5.003), km(1, 6)]);
    expect(
      await routing().withDirections({ ...route, polyline, character: null }),
    ).toMatchObject({
      cues: [{ turn: "left", road: "A3" }],
      character: { turns: 1 },
    });
  });

  test("a route stored with no roads or character gets those of a new one, and nothing else changes", async () => {
    const route = await routeBy([0, 0], [1, 1], [2, 0]);
    const legs = route.legs.map((leg) => ({ ...leg, roads: [] }));
    expect(
      await routing().withDirections({ ...route, legs, character: null }),
    ).toEqual({
      ...route,
      cues: expect.any(Array),
      // The hamlet is passed on the way out and on the way back.
      character: {
        ...route.character,
        via: expect.arrayContaining(["Four Ways", "Northby"]),
      },
      departures: [
        { bearing: 90, road: "A1" },
        { bearing: 180, road: "A2", toward: "Four Ways" },
      ],
    });
    expect(route.legs.map(({ roads }) => roads)).toEqual([
      ["A1", "A2"],
      ["A2", "A1"],
    ]);
  });

  test("roads ridden out and back are listed as they are first met", async () => {
    const points = [km(0, 0), { ...km(1, 1), shaping: true }, km(0.1, 0)];
    expect((await routing().route({ points })).legs[0].roads).toEqual([
      "A1",
      "A2",
    ]);
  });

  test("a line that today's rules forbid is still read, and one off the roads is not", async () => {
    const route = await routeBy([0, 20], [2, 19.8]);
    const along = (line) =>
      routing().withDirections({ ...route, polyline: encodePolyline(line) });
    const wrongWay = decodePolyline(route.polyline).toReversed();
    expect(await along(wrongWay)).toMatchObject({ cues: expect.any(Array) });
    expect(await along([km(0, 60), km(2, 60)])).toBeNull();
  });
});
