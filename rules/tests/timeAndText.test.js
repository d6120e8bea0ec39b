import fc from "fast-check";
import * as rules from "#rules";
import { timezoneAt, zoneOf } from "../../backend/src/lib/timeZones.js";

const [FROM, TO] = [Date.UTC(2027, 0, 1), Date.UTC(2028, 5, 1)];
const zone = (name) => zoneOf(name, FROM, TO);
const paris = zone("Europe/Paris");

test("the wall clock agrees with the system's zone data, and reads back", () => {
  const names = [
    "Europe/Isle_of_Man",
    "America/New_York",
    "Australia/Lord_Howe",
    "Asia/Kathmandu",
    "Africa/Casablanca",
    "Pacific/Auckland",
  ];
  const minute = fc.integer({
    min: FROM / rules.MINUTE,
    max: TO / rules.MINUTE,
  });
  fc.assert(
    fc.property(fc.constantFrom(...names), minute, (timeZone, minutes) => {
      const time = minutes * rules.MINUTE;
      const text = rules.toLocalText(time, zone(timeZone));
      expect(text).toBe(
        new Date(time)
          .toLocaleString("sv", { timeZone })
          .slice(0, 16)
          .replace(" ", "T"),
      );
      expect(
        rules.toLocalText(
          rules.fromLocalText(text, zone(timeZone)),
          zone(timeZone),
        ),
      ).toBe(text);
    }),
    { seed: 1, numRuns: 300 },
  );
});

test("a skipped hour has no time, and a repeated one means the first", () => {
  expect(rules.fromLocalText("2027-03-28T02:30", paris)).toBeNull();
  expect(rules.toIso(rules.fromLocalText("2027-10-31T02:30", paris))).toBe(
    "2027-10-31T00:30:00.000Z",
  );
});

test.each([
  [47.14, 9.52, "Europe/Vaduz", "Sun 4 Jul, 10:00 CEST"],
  [54.15, -4.48, "Europe/Isle_of_Man", "Sun 4 Jul, 09:00 BST"],
  [62.01, -6.77, "Atlantic/Faroe", "Sun 4 Jul, 09:00 WEST"],
  [33.45, -112.07, "America/Phoenix", "Sun 4 Jul, 01:00 MST"],
  [32.9, 117.4, "Asia/Shanghai", "Sun 4 Jul, 16:00 CST"],
])("%d, %d is in %s", (lat, lng, name, text) => {
  expect(timezoneAt({ lat, lng })).toBe(name);
  expect(rules.formatKickoff("2027-07-04T08:00Z", zone(name))).toBe(text);
});

describe("the timetable", () => {
  const home = { name: "Home", lat: 48.85, lng: 2.35 };
  const loopAt = (kickoffAt) => ({
    kickoffAt,
    zone: paris,
    startPoint: home,
    stops: [{ name: "Café", lat: 49, lng: 3, pauseMinutes: 45 }],
    endPoint: home,
    legs: [{ durationSeconds: 3600 }, { durationSeconds: 4320 }],
  });

  test("counts pauses, across a clock change", () => {
    const ride = loopAt("2027-03-28T00:30Z");
    const clock = (time) => time && rules.formatClock(time, paris);
    expect(
      rules
        .timetableOf(ride)
        .map((row) => [clock(row.arriveAt), clock(row.leaveAt)]),
    ).toEqual([
      [null, "01:30"],
      ["03:30", "04:15"],
      ["05:27", null],
    ]);
    expect(rules.finishText(ride)).toBe("Back about 05:27");
  });

  test("legs, clock times and totals add up as shown", () => {
    const leg = fc.record({
      distanceMeters: fc.oneof(fc.nat(900), fc.nat(90_000)),
      durationSeconds: fc.nat(9000),
    });
    const amountOf = (text) =>
      text.startsWith("under") ? 0 : parseFloat(text);
    const minutesOf = (text) =>
      text.includes("h")
        ? 60 * amountOf(text) + Number(/(\d+) min/.exec(text)?.[1] ?? 0)
        : amountOf(text);
    const sum = (numbers) => numbers.reduce((a, b) => a + b, 0);
    fc.assert(
      fc.property(
        fc.array(leg, { minLength: 1, maxLength: 9 }),
        fc.constantFrom("en-US", "de-DE"),
        (legs, locale) => {
          const reader = rules.readerOf(locale);
          const stops = legs
            .slice(1)
            .map((_, pauseMinutes) => ({ ...home, pauseMinutes }));
          const rows = rules.timetableOf({
            ...loopAt("2027-01-10T09:00Z"),
            stops,
            legs,
          });
          const texts = rules.legTextsOf(legs, reader);
          const total = (key) => sum(legs.map((each) => each[key]));
          const minutes = texts.map(({ duration }) => minutesOf(duration));
          expect(minutes).toEqual(
            legs.map(
              (_, i) => (rows[i + 1].arriveAt - rows[i].leaveAt) / rules.MINUTE,
            ),
          );
          expect(sum(minutes)).toBe(
            minutesOf(rules.formatDuration(total("durationSeconds"))),
          );
          expect(
            sum(texts.map(({ distance }) => amountOf(distance))),
          ).toBeCloseTo(
            amountOf(rules.formatDistance(total("distanceMeters"), reader)),
          );
        },
      ),
      { seed: 1, numRuns: 300 },
    );
  });

  test("a road with a bare number doesn't read as one of a leg's figures", () => {
    const leg = { distanceMeters: 1, durationSeconds: 1, roads: ["10", "A5"] };
    expect(rules.legTextsOf([leg])[0].roads).toBe("road 10, A5");
  });

  test("a ride is under way through a long lunch, when its status is completed", () => {
    const ride = { ...loopAt("2027-01-10T09:00Z"), durationSeconds: 7920 };
    ride.stops[0].pauseMinutes = 240;
    const now = Date.parse("2027-01-10T13:30Z");
    expect([
      rules.rideStatus(ride, now),
      rules.progressOf(ride, now),
    ]).toMatchObject([
      "completed",
      {
        label: "Under way",
        text: "At 14:30 the timetable puts the group at Café, leaving at 15:00.",
      },
    ]);
  });

  test("says when the finish is in the dark", () => {
    expect(rules.darknessText(loopAt("2027-01-10T09:00Z"))).toBeNull();
    expect(rules.darknessText(loopAt("2027-01-10T14:00Z"))).toMatch(
      /^Finishes after sunset \(17:1\d\)$/,
    );
    expect(rules.darknessText(loopAt("2027-01-10T22:00Z"))).toMatch(
      /^Finishes in the dark/,
    );
  });
});

test.each([
  [994, "km", "990 m"],
  [8440, "km", "8.4 km"],
  [9990, "km", "10 km"],
  [60_720, "mi", "38 mi"],
  [91, "mi", "100 yd"],
])("%i m in %s is %s", (meters, units, text) =>
  expect(rules.formatDistance(meters, { units })).toBe(text),
);

test("durations read as riders say them", () => {
  expect([5, 3590, 7800].map(rules.formatDuration)).toEqual([
    "under 1 min",
    "1 h",
    "2 h 10 min",
  ]);
});

test.each([
  ["en-US", "Wed, Jan 13, 6:30 PM CET", "62 mi"],
  ["zh-Hans-US", "Wed 13 Jan, 6:30 PM CET", "62 mi"],
  ["en_GB", "Wed 13 Jan, 18:30 CET", "62 mi"],
  ["en-AU", "Wed 13 Jan, 6:30 PM CET", "100 km"],
  ["en-CA", "Wed, Jan 13, 6:30 PM CET", "100 km"],
  ["fr-CA", "Wed 13 Jan, 18:30 CET", "100 km"],
  ["en", "Wed 13 Jan, 18:30 CET", "100 km"],
  [undefined, "Wed 13 Jan, 18:30 CET", "100 km"],
])("a reader in %s sees %s and %s", (locale, ...texts) => {
  const reader = rules.readerOf(locale);
  expect([
    rules.formatKickoff("2027-01-13T17:30Z", paris, reader),
    rules.formatDistance(100_000, reader),
  ]).toEqual(texts);
});

test("a title or a name must be seen, and nobody is the former rider", () => {
  const { title, displayName, message } = rules.FIELDS;
  for (const blank of [
    "\u200b",
    "\u2060",
    "\u3164",
    "\u2800",
    "\ufe0f",
    "\u200e ",
    "\u{e0020}",
  ]) {
    expect(rules.check(title, blank.repeat(5)).message).toMatch(/must be 3/);
    expect(rules.check(displayName, `a${blank.repeat(5)}`).message).toMatch(
      /must be 2/,
    );
    expect(rules.check(message, blank).value).toBe("");
  }
  for (const name of [
    "Former rider",
    " former  RIDER.",
    "Former\u200b rider",
    "Ｆormer rider",
  ]) {
    expect(rules.check(displayName, name).message).toMatch(/deleted accounts/);
  }
  expect(rules.check(displayName, "👩‍👩‍👧 A").value).toBe("👩‍👩‍👧 A");
});

test("lengths count trimmed characters, an emoji as one", () => {
  const messageOf = (title) => rules.check(rules.FIELDS.title, title).message;
  expect(messageOf(` ${"🙂".repeat(60)} `)).toBeNull();
  for (const title of ["  ab  ", "a".repeat(61)])
    expect(messageOf(title)).toBe("Title must be 3 to 60 characters");
  for (const title of ["abc\0", "abc\ud83d"])
    expect(messageOf(title)).toMatch(/isn't text/);
});

test("tidied text has no control characters, and tidying it again changes nothing", () => {
  const awkward = fc.string({
    unit: fc.constantFrom(..."a é\n\r\t\x07\x85\u2028\uffff🙂"),
  });
  fc.assert(
    fc.property(awkward, (text) => {
      const line = rules.tidyLine(text);
      return !/[\p{Cc}\uffff]/u.test(line) && rules.tidyLine(line) === line;
    }),
    { seed: 1 },
  );
});
