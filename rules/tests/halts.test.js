import fc from "fast-check";
import { HOUR, haltsThatSuit, longestUnbrokenSeconds, toIso } from "#rules";

const zone = { name: "BST", spans: [{ from: 0, offsetMinutes: 60 }] };
const MIDNIGHT = Date.parse("2027-06-05T23:00Z");

/** A ride with these stops, whose legs take two hours each. */
const rideWith = (...stops) => ({
  points: [{}, { shaping: true }, ...stops, {}],
  legs: [{}, ...stops].map(() => ({ durationSeconds: 7200 })),
  zone,
});

const placeAt = (kind, ridingHours, hour, rest) => ({
  kind,
  offMeters: 20,
  ridingSeconds: ridingHours * 3600,
  ...(hour && { arriveAt: toIso(MIDNIGHT + hour * HOUR) }),
  ...rest,
});

const haltsOf = (places, ride = rideWith()) =>
  haltsThatSuit(places, ride).map(({ kind, purpose }) => `${kind} ${purpose}`);

test.each([
  [10, ["cafe coffee"]],
  [12.5, ["pub food", "cafe food"]],
  [15.5, ["cafe coffee", "pub coffee"]],
  [19, ["pub food"]],
  [23.5, []],
])("at %d o'clock the halts are %j", (hour, halts) => {
  const places = ["cafe", "pub", "fuel"].map((kind) => placeAt(kind, 1, hour));
  expect(haltsOf(places)).toEqual(halts);
});

test("mapped hours overrule the usual ones", () => {
  expect(
    haltsOf([
      placeAt("cafe", 1, 10, { shut: true }),
      placeAt("pub", 1, 10, { shut: false }),
    ]),
  ).toEqual(["pub coffee"]);
});

test("lunch a little past half way beats coffee just before it", () => {
  expect(
    haltsOf([placeAt("cafe", 1, 11.6), placeAt("cafe", 1.2, 11.8)]),
  ).toEqual(["cafe food", "cafe coffee"]);
});

test("a halt breaks the riding, and a look at a view is no rest", () => {
  const places = [0.1, 2.5, 3.95].map((hours) => placeAt("cafe", hours, 10));
  const [rested, viewed] = ["coffee", "view"].map((purpose) =>
    rideWith({ purpose, pauseMinutes: 10 }),
  );
  expect(haltsOf(places, rested)).toEqual([]);
  expect(haltsOf(places, viewed)).toEqual(["cafe coffee"]);
  expect([rested, viewed].map(longestUnbrokenSeconds)).toEqual([7200, 14_400]);
});

test("a café far off the line is not offered", () => {
  expect(haltsOf([placeAt("cafe", 1, 10, { offMeters: 900 })])).toEqual([]);
});

test("with no kickoff a place keeps its own purpose", () => {
  const place = placeAt("food", 1, null, { purpose: "food" });
  expect(haltsThatSuit([place], rideWith())).toEqual([place]);
});

test("a plan with a meal is never offered another, nor a place that is shut", () => {
  const places = fc.array(
    fc.tuple(
      fc.constantFrom("cafe", "food", "pub"),
      fc.double({ min: 0, max: 4, noNaN: true }),
      fc.integer({ min: 0, max: 23 }),
      fc.record({ shut: fc.constantFrom(true, false, undefined) }),
    ),
  );
  const meals = fc.constantFrom({ purpose: "food" }, { pauseMinutes: 60 });
  fc.assert(
    fc.property(places, meals, (some, meal) =>
      haltsThatSuit(
        some.map((place) => placeAt(...place)),
        rideWith(meal),
      ).every(({ purpose, shut }) => purpose === "coffee" && !shut),
    ),
    { seed: 5 },
  );
});
