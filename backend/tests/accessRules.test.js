import { jest } from "@jest/globals";
import roadNodeOf, { isTollBooth } from "../scripts/region/roads/nodeTags.js";
import { restrictionOf } from "../scripts/region/roads/restrictions.js";
import { roadOf } from "../scripts/region/roads/roadTags.js";
import { twistinessOf } from "../scripts/region/roads/twistiness.js";
import { holdsAt } from "../src/lib/openingHours.js";
import { verdictDuring } from "../src/modules/routing/warnings/closures.js";

const PLACES = {
  germany: { lat: 50.5, lng: 10, timezone: "Europe/Berlin" },
  england: { lat: 52.67, lng: -0.73, timezone: "Europe/London" },
  andorra: { lat: 42.55, lng: 1.58, timezone: "Europe/Andorra" },
  victoria: { lat: -37, lng: 147, timezone: "Australia/Melbourne" },
};
const SUNDAY = "2027-06-20T10:00+02:00";
const WEDNESDAY = "2027-06-16T10:00+02:00";
const ASCENSION = "2027-05-06T10:00+02:00";
const FEBRUARY = "2027-02-17T10:00+01:00";

/** Tags from `key=value|key=value`. */
const tagsOf = (text) =>
  Object.fromEntries(text.split("|").map((tag) => tag.split(/=(.*)/, 2)));
const roadWith = (text) => roadOf({ highway: "tertiary", ...tagsOf(text) });

/** "open", "shut", or the words of a rule in doubt. */
async function stateOf(closures, at) {
  const time = Date.parse(at);
  for (const closure of closures) {
    const verdict = await verdictDuring(closure, time, time, PLACES.germany);
    if (verdict) return verdict.rule ?? "shut";
  }
  return "open";
}

describe("the directions that a way can be ridden in", () => {
  test.each([
    ["motor_vehicle:forward=no", "-1"],
    ["access:backward=private", "yes"],
    ["motorcycle=no|motorcycle:backward=yes", "-1"],
    ["vehicle:forward=no|motorcycle=yes", "no"],
    ["oneway:motor_vehicle=yes", "yes"],
    ["oneway:vehicle=-1", "-1"],
    ["oneway=yes|oneway:motorcycle=no", "no"],
    ["oneway=yes|oneway:bicycle=no", "yes"],
    ["oneway=yes|motorcycle=yes", "yes"],
    ["oneway=yes|motorcycle:backward=yes", "no"],
    ["oneway=alternating", "no"],
    ["junction=roundabout", "yes"],
    ["oneway=yes|oneway:conditional=no @ (Su)", "no"],
    ["oneway=yes|motor_vehicle:forward=no", undefined],
    ["access=no|access:conditional=yes @ delivery", undefined],
    ["access=no|motor_vehicle:conditional=yes @ (weight<3.5)", "no"],
    ["motor_vehicle:conditional=no @ (length<5 m)", undefined],
    ["winter_road=yes", undefined],
    ["impassable=yes", undefined],
    ["status=impassable", undefined],
    ["smoothness=bad;impassable", undefined],
    ["impassable=no", "no"],
  ])("%s: oneway is %s", (text, oneway) => {
    expect(roadWith(text)?.oneway).toBe(oneway);
  });
});

describe("dated rules on a way", () => {
  test.each([
    ["motorcycle:conditional=no @ (Sa-Su; PH)", SUNDAY, "shut"],
    ["motorcycle:conditional=no @ (Sa-Su; PH)", ASCENSION, "shut"],
    ["motorcycle:conditional=no @ (Sa-Su; PH)", WEDNESDAY, "open"],
    ["motorcycle:conditional=no @ Sa-Su; PH", ASCENSION, "shut"],
    ["access:conditional=no @ (Mo-Fr 07:00-17:00; PH off)", WEDNESDAY, "shut"],
    ["access:conditional=no @ (Mo-Fr 07:00-17:00; PH off)", ASCENSION, "open"],
    ["access:conditional=no @ winter", FEBRUARY, "shut"],
    ["access:conditional=no @ winter", SUNDAY, "open"],
    ["access:conditional=no @ winter", ASCENSION, "no @ winter"],
    ["access:conditional=no @ (Mo-Su); yes @ (Su)", SUNDAY, "open"],
    ["access:conditional=no @ (Sa); bus;psv @ (Su)", SUNDAY, "shut"],
    ["access:conditional=no @ (Sa); bus;psv @ (Su)", WEDNESDAY, "open"],
    ["access:conditional=no @ (Su AND weight>3.5)", SUNDAY, "open"],
    ["access:conditional=no @ (Su) AND (weight<3.5 t)", SUNDAY, "shut"],
    ["access:conditional=no @ (Su AND wet)", WEDNESDAY, "open"],
    ["access:conditional=no @ (Su AND wet)", SUNDAY, "no @ (Su AND wet)"],
    ["access:conditional=no @ (Su); yes @ dry", SUNDAY, "yes @ dry"],
    ["access:conditional=no @ snow; no @ (Su)", SUNDAY, "shut"],
    ['access:conditional=no @ "flag up"', SUNDAY, 'no @ "flag up"'],
    ["access:conditional=shut on Sundays", WEDNESDAY, "shut on Sundays"],
    ["access=no|vehicle:conditional=yes @ tide", SUNDAY, "yes @ tide"],
    ["access=tidal", SUNDAY, "access=tidal"],
    ["vehicle:conditional=no @ (Su)|motorcycle=yes", SUNDAY, "open"],
    ["vehicle:forward:conditional=no @ (Su)", SUNDAY, "shut"],
    ["vehicle:backward:conditional=no @ (Su)", SUNDAY, "open"],
    ["oneway:motor_vehicle:conditional=-1 @ (Su)", SUNDAY, "shut"],
    ["oneway=reversible|oneway:conditional=yes @ (Su)", SUNDAY, "open"],
    ["seasonal=spring;summer", SUNDAY, "open"],
    ["seasonal=summer", FEBRUARY, "shut"],
    ["seasonal=yes", SUNDAY, "seasonal=yes"],
    ["opening_hours=Mo-Fr 08:00-18:00", SUNDAY, "shut"],
  ])("%s, forward at %s: %s", async (text, at, expected) => {
    const closures = roadWith(text)
      .closures.filter(({ direction }) => direction === "forward")
      .map(({ closure }) => closure);
    expect(await stateOf(closures, at)).toBe(expected);
  });

  test("a closure stored by the first release is still read", async () => {
    const stored = (when) => [
      { closed: false, rules: [{ open: false, when }] },
    ];
    expect([
      await stateOf(stored("Sa,Su,PH"), ASCENSION),
      await stateOf(stored("weight>7.5"), SUNDAY),
      await stateOf(stored("snow"), SUNDAY),
    ]).toEqual(["shut", "open", "no @ (snow)"]);
  });

  test("a closure that begins and ends while the group is on the road is found", async () => {
    const closure = {
      closed: false,
      rules: [{ open: false, when: "10:20-10:40" }],
    };
    const from = Date.parse(SUNDAY);
    expect(
      await verdictDuring(closure, from, from + 3600_000, PLACES.germany),
    ).toEqual({});
  });
});

describe("times", () => {
  test.each([
    ["sunset-sunrise", "germany", "2027-06-16T19:00+02:00", false],
    ["sunset-sunrise", "germany", "2027-06-16T22:00+02:00", true],
    ["sunset-sunrise", "germany", "2027-06-16T04:30+02:00", true],
    ["sunset-sunrise", "germany", "2027-12-16T17:00+01:00", true],
    ["sunset-sunrise", "victoria", "2027-12-16T19:00+11:00", false],
    ["(sunset-03:00)-06:00", "germany", "2027-06-16T19:00+02:00", true],
    ["winter", "victoria", "2027-07-16T12:00+10:00", true],
    ["winter", "victoria", "2027-01-16T12:00+11:00", false],
    ["winter", "germany", "2028-02-29T12:00+01:00", true],
    ["winter", "germany", "2027-03-01T12:00+01:00", null],
    ["PH", "england", "2027-08-30T12:00+01:00", true],
    ["PH", "england", "2027-08-31T12:00+01:00", false],
    // The library has no calendar for Andorra, and no school holidays without a state.
    ["Su,PH", "andorra", SUNDAY, true],
    ["Su,PH", "andorra", WEDNESDAY, null],
    ["Su,PH 14:00-18:00", "andorra", WEDNESDAY, false],
    ["SH", "germany", WEDNESDAY, null],
  ])("%s in %s at %s: %s", async (text, place, at, expected) => {
    const moment = { ...PLACES[place], time: Date.parse(at) };
    const printed = jest.spyOn(console, "error");
    expect(await holdsAt(text, moment)).toBe(expected);
    expect(printed).not.toHaveBeenCalled();
    printed.mockRestore();
  });

  test("a holiday of some states is sure only where all of them keep it", async () => {
    const time = Date.parse("2027-05-27T10:00+02:00");
    const corpusChristiIn = (...states) =>
      holdsAt("PH", { ...PLACES.germany, time, states });
    expect([
      await corpusChristiIn("Bayern", "Hessen"),
      await corpusChristiIn("Bayern", "Berlin"),
      await corpusChristiIn("Berlin"),
    ]).toEqual([true, null, false]);
  });
});

describe("barriers", () => {
  test.each([
    ["barrier=gate", SUNDAY, "open"],
    ["barrier=gate|locked=yes", SUNDAY, "blocked"],
    ["barrier=lift_gate|locked=yes|access=yes", SUNDAY, "blocked"],
    ["barrier=gate|locked=yes|locked:conditional=no @ (Su)", SUNDAY, "open"],
    ["barrier=gate|locked:conditional=yes @ (Su)", SUNDAY, "shut"],
    ["barrier=gate|opening_hours=Mo-Fr", SUNDAY, "shut"],
    [
      "barrier=gate|access=private|access:conditional=no @ (Sa)",
      SUNDAY,
      "blocked",
    ],
    ["barrier=bollard|motorcycle=yes", SUNDAY, "open"],
    ["barrier=bollard|access:conditional=yes @ (Su)", WEDNESDAY, "shut"],
    ["barrier=bollard|access:conditional=no @ (Su)", WEDNESDAY, "open"],
    ["access:conditional=no @ (Su)", SUNDAY, "shut"],
    ...[
      "barrier=cattle_grid",
      "barrier=toll_booth",
      "barrier=border_control",
      "barrier=kerb",
      "barrier=height_restrictor",
      "barrier=no",
      "barrier=kissing_gate;gate",
      "barrier=lift_gate,lights",
      "barrier=yes|railway=level_crossing",
      "access=destination",
      "highway=crossing|motor_vehicle=no",
      "amenity=parking|access=private",
      "access=no|motorcycle=yes",
    ].map((text) => [text, SUNDAY, "open"]),
    ...[
      "barrier=barrier_board",
      "barrier=ditch",
      "barrier=yes",
      "barrier=bollard;block",
      "barrier=gate; block",
      "barrier=kissing_gate",
      "barrier=bollard|railway=level_crossing",
      "access=no",
      "motor_vehicle=private|foot=yes|note=Sign",
      "impassable=yes",
    ].map((text) => [text, SUNDAY, "blocked"]),
  ])("%s at %s: %s", async (text, at, expected) => {
    const node = roadNodeOf(tagsOf(text));
    expect(
      node?.tags.access === "no"
        ? "blocked"
        : await stateOf(node?.hazard?.closures ?? [], at),
    ).toBe(expected);
  });
});

test.each([
  ["surface=laterite", true],
  ["surface=asphalt;gravel", true],
  ["surface=concrete:lanes;mud:lanes", true],
  ["tracktype=grade1;grade3", true],
  ["highway=track|surface=unknown", true],
  ["surface=unknown", false],
  ["surface=Asphalt; paving stones", false],
  ["surface=concrete:plates", false],
  ["surface=chipseal", false],
  ["surface=paved;poor", false],
])("%s is unpaved: %s", (text, unpaved) => {
  expect(roadWith(text).unpaved).toBe(unpaved);
});

test.each([
  ["lit=no", "barrier=toll_booth", true],
  ["lit=no", "barrier=lift_gate;toll_booth", true],
  ["toll=no|toll:motorcycle=yes", "barrier=no", true],
  ["toll=yes|toll:motorcycle=no", "barrier=toll_booth", false],
  ["toll:hgv=yes", "highway=toll_gantry", false],
  ["lit=no", "barrier=toll_booth|toll:motorcycle=no", false],
])("a way with %s through %s is a toll: %s", (way, node, toll) => {
  const hasTollBooth = isTollBooth(tagsOf(node));
  expect(roadOf(tagsOf(`highway=trunk|${way}`), { hasTollBooth }).toll).toBe(
    toll,
  );
});

test.each([
  ["type=restriction|restriction:motor_vehicle=no_u_turn", "no_u_turn"],
  ["type=restriction:motorcycle|restriction=no_u_turn", "no_u_turn"],
  ["type=restriction|restriction:conditional=no_u_turn @ (Su)", "no_u_turn"],
  ["type=restriction|restriction:conditional=no_u_turn @ (weight>5)", null],
  ["type=restriction|restriction:hgv=no_u_turn", null],
  ["type=restriction:hgv|restriction=no_u_turn", null],
  ["type=restriction|restriction=no_u_turn|except=psv;motorcycle", null],
  ["type=restriction|restriction=no_u_turn|except=psv", "no_u_turn"],
])("the relation %s bans %s", (text, restriction) => {
  expect(restrictionOf(tagsOf(text))).toBe(restriction);
});

test.each([
  ["lanes=1", true],
  ["lanes=2;1", true],
  ["lanes=0", false],
  ["width=3,2", true],
  ["width=10'", true],
  ["passing_places=yes", true],
  ["width=5.5", false],
  ["lanes=1|oneway=yes", false],
])("%s is single-track: %s", (text, narrow) => {
  const road = roadWith(text);
  expect(road.narrow).toBe(narrow);
  expect(twistinessOf(road, 0.2) < twistinessOf(roadWith("lanes=2"), 0.2)).toBe(
    narrow,
  );
});
