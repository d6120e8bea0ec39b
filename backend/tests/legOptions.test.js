import { jest } from "@jest/globals";
import Joi from "joi";
import { PLAN_OPTIONS, POINT_OPTIONS } from "../../rules/plan.js";

// The recipe in docs/developing.md, for an option that keeps a leg off motorways.
// Its rows go in before anything that follows the tables is loaded.
const row = { schema: Joi.boolean(), movesLine: true };
PLAN_OPTIONS.learners = { ...row, fallback: false };
POINT_OPTIONS.learners = { ...row, roles: ["stop", "finish"] };

const COSTING = "../src/modules/routing/line/costing.js";
const costing = await import(COSTING);
jest.unstable_mockModule(COSTING, () => ({
  ...costing,
  costingsOf: (options) =>
    costing.costingsOf(
      options.learners ? { ...options, style: "noMotorways" } : options,
    ),
}));

const { heldLinesOf, rideFieldsOfPlan } = await import("#rules");
const { bodyOf } = await import("./support/client.js");
const { importMadeUp, km } = await import("./support/madeUpRegion.js");
const { default: serveRegion } = await import("./support/regionServer.js");
const { makeTempDir, removeDir } = await import("./support/testServer.js");

const ways = [
  [
    { highway: "primary", ref: "A5" },
    [-1, 0],
    [0, 0],
    [0, 1],
    [9, 1],
    [9, 0],
    [10, 0],
  ],
  [{ highway: "motorway", ref: "M1", oneway: "no" }, [0, 0], [9, 0]],
];
const [home, away] = [-0.2, 9.2].map((east) => ({
  name: "Café",
  ...km(east, 0),
}));
const roadsOf = ({ legs }) => legs.map(({ roads }) => roads.join());

describe("a leg's option that is added to the tables", () => {
  let dataDir;
  const stage = serveRegion(async () =>
    importMadeUp((dataDir = await makeTempDir()), { ways }),
  );
  afterAll(() => removeDir(dataDir));

  test("moves its own leg, past kept segments and held lines", async () => {
    const plain = { points: [home, away, home] };
    const before = await stage.route(plain.points);
    expect(roadsOf(before)).toEqual(["M1", "M1"]);
    const points = [home, { ...away, learners: true }, home];
    for (const heldLines of [undefined, heldLinesOf(plain, before)])
      expect(roadsOf(await stage.route(points, { heldLines }))).toEqual([
        "A5",
        "M1",
      ]);
  });

  test("overrules the plan's, and is stored and edited with a ride", async () => {
    const points = [home, { ...away, learners: false }, home];
    const ride = await stage.rider.postRide(
      rideFieldsOfPlan({ points, learners: true }),
    );
    expect(roadsOf(ride)).toEqual(["M1", "A5"]);
    const edited = await bodyOf(
      stage.rider.patch(`/rides/${ride.id}`, { stops: [away] }),
    );
    expect([edited.learners, ...roadsOf(edited)]).toEqual([true, "A5", "A5"]);
  });

  test("holds for both halves of a leg that a stop splits", async () => {
    const body = {
      plan: { points: [home, { ...away, learners: true }] },
      stop: km(5, 1),
    };
    const { plan } = await bodyOf(stage.rider.post("/route/stop", body));
    expect(plan.points.map(({ learners }) => learners)).toEqual([
      undefined,
      true,
      true,
    ]);
  });
});
