import fc from "fast-check";
import {
  LIMITS,
  ROUTE_STYLES,
  STOP_PURPOSES,
  check,
  segmentOptionsOf,
  lineKeyOf,
  newRideSchema,
  planOf,
  planOfRide,
  planSchema,
  rideFieldsOfPlan,
} from "#rules";

const degrees = fc.integer({ min: -8000, max: 8000 }).map((n) => n / 100);
const position = fc.record(
  { lat: degrees, lng: degrees },
  { noNullPrototype: true },
);
const style = fc.constantFrom(...ROUTE_STYLES);
const point = fc.record(
  {
    lat: degrees,
    lng: degrees,
    name: fc.constantFrom("Peel", "Ramsey"),
    detail: fc.constant("Main Road"),
    purpose: fc.constantFrom(...STOP_PURPOSES),
    pauseMinutes: fc.nat(60),
    shaping: fc.boolean(),
    style,
  },
  { requiredKeys: ["lat", "lng", "name"] },
);
const plans = fc
  .record(
    {
      points: fc.array(point, { minLength: 2, maxLength: LIMITS.stops + 2 }),
      style,
      avoid: fc.shuffledSubarray(["tolls", "ferries"]),
      avoidRoads: fc.array(position, { maxLength: 2 }),
      noRetrace: fc.boolean(),
    },
    { requiredKeys: ["points"] },
  )
  .map(planOf);
const holds = (test) => fc.assert(fc.property(plans, test), { seed: 1 });

test("a plan is valid, and survives storage and the spec's fields", () => {
  holds((plan) => {
    const fields = rideFieldsOfPlan(plan);
    const body = { ...fields, title: "Ride", kickoffLocal: "2027-03-28T09:00" };
    expect([
      check(planSchema, plan).message,
      check(newRideSchema, body).message,
    ]).toEqual([null, null]);
    expect(planOf(JSON.parse(JSON.stringify(plan)))).toEqual(plan);
    expect(planOfRide(fields)).toEqual(plan);
  });
});

test("names, purposes, pauses, the pace and the order of what is avoided never move the line", () => {
  holds((plan) => {
    const points = plan.points.map((each) => ({
      style: plan.style,
      ...each,
      ...{ name: "Other", detail: "Other", purpose: "view", pauseMinutes: 7 },
    }));
    const avoid = [...plan.avoid].reverse();
    expect(lineKeyOf({ ...plan, points, avoid, pace: "brisk" })).toBe(
      lineKeyOf(plan),
    );
    expect(lineKeyOf({ ...plan, noRetrace: !plan.noRetrace })).not.toBe(
      lineKeyOf(plan),
    );
  });
});

test("a stop's style holds for the whole of the leg that ends there", () => {
  const at = (lat, rest) => ({ lat, lng: 0, ...rest });
  const points = [
    at(0),
    at(1, { shaping: true }),
    at(2, { style: "twisty" }),
    at(3),
  ];
  expect(segmentOptionsOf({ points }).map((options) => options.style)).toEqual([
    "twisty",
    "twisty",
    "fastest",
  ]);
});
