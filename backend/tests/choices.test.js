import { LIMITS, decodePolyline, placesOfPlan, planOf } from "#rules";
import { bodyOf } from "./support/client.js";
import { mostSharedOf } from "./support/loopMeasures.js";
import { needs } from "./support/needs.js";
import { SAMPLE_PLACES as at } from "./support/regions.js";
import serveRegion from "./support/regionServer.js";

const withoutStyles = (plan) =>
  placesOfPlan(plan).map(({ style, ...place }) => place);

/** The choices for a leg, each checked against `POST /route`, with that reply as `route`. */
async function choicesOn(stage, request) {
  const { leg, ...plan } = request;
  const { choices, note } = await bodyOf(
    stage.rider.post("/route/choices", request),
  );
  expect(choices[0].plan).toEqual(planOf(plan));
  expect(Boolean(note)).toBe(choices.length < 3);
  expect(mostSharedOf(choices.map((choice) => choice.leg))).toBeLessThanOrEqual(
    0.75,
  );
  for (const choice of choices) {
    const { polyline, distanceMeters, durationSeconds, bendShare } = choice;
    const route = await stage.route(choice.plan.points, {
      ...plan,
      ...choice.plan,
    });
    expect(route).toMatchObject({
      polyline,
      distanceMeters,
      durationSeconds,
      bendShare,
    });
    expect(route.legs[leg]).toEqual({
      distanceMeters: choice.leg.distanceMeters,
      durationSeconds: choice.leg.durationSeconds,
      roads: choice.roads,
    });
    expect(decodePolyline(choice.leg.polyline)).toEqual(
      decodePolyline(polyline).slice(
        choice.leg.fromIndex,
        choice.leg.toIndex + 1,
      ),
    );
    expect(withoutStyles(choice.plan)).toEqual(withoutStyles(planOf(plan)));
    choice.route = route;
  }
  return choices;
}

const kindsOf = (choices) =>
  choices.flatMap(({ route }) => route.warnings.map(({ kind }) => kind));

describe("other ways in the sample region", () => {
  const stage = serveRegion("sample");

  test("only the chosen leg changes", async () => {
    const shaping = ({ lat, lng }) => ({ lat, lng, shaping: true });
    const points = [
      at["Nether Fib"],
      shaping(at.Folly),
      { ...at.Reverie, pauseMinutes: 30, style: "twisty" },
      shaping(at["Fable Cross"]),
      at.Pipedream,
      at.Mockford,
    ];
    const choices = await choicesOn(stage, { points, leg: 1 });
    expect(choices).toHaveLength(3);
    const otherLegs = ({ polyline, leg: { fromIndex, toIndex } }) =>
      decodePolyline(polyline).toSpliced(fromIndex, toIndex - fromIndex);
    for (const choice of choices)
      expect(otherLegs(choice)).toEqual(otherLegs(choices[0]));
    expect(new Set(choices.map(({ by }) => by)).size).toBe(3);
  });

  test("they honour the options, and closures on the day", async () => {
    const cities = { points: [at.Sampleton, at.Mockford], leg: 0 };
    for (const options of [{ style: "twisty" }, { avoid: ["tolls"] }]) {
      const choices = await choicesOn(stage, { ...cities, ...options });
      expect(choices).toHaveLength(3);
      expect(kindsOf(choices).filter((kind) => kind !== "narrow")).toEqual([]);
    }
    const climbs = async (kickoffLocal) => {
      const points = [
        at["Fable Cross"],
        { ...at.Folklore, shaping: true },
        at["High Yarn"],
      ];
      const choices = await choicesOn(stage, { points, leg: 0, kickoffLocal });
      return choices.some(({ roads }) => roads.includes("Yarn Climb"));
    };
    expect([
      await climbs("2027-06-06T09:00"),
      await climbs("2027-12-05T09:00"),
    ]).toEqual([true, false]);
  });

  test("a leg that is a whole loop gets other loops of about its time", async () => {
    const asked = { start: at.Sampleton, minutes: 90 };
    const { loops } = await bodyOf(stage.rider.post("/route/loops", asked));
    const choices = await choicesOn(stage, { ...loops[0].plan, leg: 0 });
    expect(choices).toHaveLength(3);
    for (const { durationSeconds } of choices)
      expect(
        Math.abs(durationSeconds / loops[0].durationSeconds - 1),
      ).toBeLessThan(0.1);
  });

  test("the only road, or a leg of no length, is the only choice", async () => {
    const points = [at.Figment, at.Figment, at.Whimsy];
    for (const leg of [0, 1])
      expect(await choicesOn(stage, { points, leg })).toHaveLength(1);
  });

  test("a plan with no room for a shaping point gets none", async () => {
    const { lat, lng } = at["Nether Fib"];
    const full = Array(LIMITS.shapingPoints).fill({ lat, lng, shaping: true });
    const points = [at["Nether Fib"], ...full, at.Sampleton, at["High Yarn"]];
    for (const { plan } of await choicesOn(stage, { points, leg: 1 }))
      expect(plan.points).toHaveLength(points.length);
  });

  test("a leg that the plan lacks is refused", async () => {
    const points = [
      at.Sampleton,
      { ...at.Figment, shaping: true },
      at.Mockford,
    ];
    const reply = await stage.rider.post("/route/choices", { points, leg: 1 });
    expect([reply.status, reply.body.message]).toEqual([
      400,
      "leg can be at most 0 for this plan",
    ]);
  });
});

needs("shared")("other ways on the Isle of Man", () => {
  const stage = serveRegion("isle-of-man");

  test.each([
    ["Douglas", "Ramsey", "fastest"],
    ["Douglas", "Peel", "twisty"],
    ["Castletown", "Port Erin", "noMotorways"],
  ])("%s to %s, %s, has three", async (from, to, style) => {
    const points = await Promise.all([from, to].map(stage.find));
    const choices = await choicesOn(stage, { points, style, leg: 0 });
    expect(choices).toHaveLength(3);
    expect(kindsOf(choices)).not.toContain("unpaved");
    for (const { plan } of choices)
      expect(plan.points.length).toBeLessThanOrEqual(6);
  });
});
