import fc from "fast-check";
import {
  DAY,
  LIMITS,
  MESSAGES,
  MINUTE,
  check,
  newRideSchema,
  whyNotPlan,
} from "#rules";
import {
  EMPTY_PLAN,
  comingSundayMorning,
  draftToEdit,
  draftToRepeat,
  emptyDraft,
  errorsOf,
  kickoffOf,
  redo,
  rideBodyOf,
  titleOf,
  undo,
  withPinName,
  withPlan,
} from "@/stores/planner/drafts";
import { drawingOfPlan } from "@/stores/planner/planView";
import { pointsFrom } from "@/stores/planner/points";
import { DOUGLAS, PEEL, RAMSEY, RIDE, SEEDED, ZONE } from "../planner/fixtures";

const ROUTE = { zone: ZONE, timezone: ZONE.name };
const NOW = Date.parse("2027-03-17T12:00:00Z");

const planOf = (...places) => ({ ...EMPTY_PLAN, points: pointsFrom(places) });
const planNumber = (n) => planOf(DOUGLAS, { ...PEEL, name: `Plan ${n}` });
const repeat = (times, step, draft) =>
  Array.from({ length: times }).reduce((current) => step(current), draft);

describe("undo and redo", () => {
  test("walk back and forth through every plan", () => {
    const property = fc.property(fc.nat(20), fc.nat(25), (edits, undos) => {
      const plans = Array.from({ length: edits }, (_, n) => planNumber(n));
      const last = plans.reduce((d, plan) => withPlan(d, plan), emptyDraft());
      const undone = repeat(undos, undo, last);
      expect(undone.plan).toEqual(plans[edits - 1 - undos] ?? EMPTY_PLAN);
      expect(repeat(undos, redo, undone)).toEqual(last);
    });
    fc.assert(property, SEEDED);
  });

  test("skip an edit that changes nothing, and take a run back in one step", () => {
    const first = withPlan(emptyDraft(), planNumber(0));
    expect(withPlan(first, planNumber(0))).toBe(first);
    const typed = [1, 2, 3].reduce(
      (draft, n) => withPlan(draft, planNumber(n), "name 2"),
      first,
    );
    expect(undo(typed).plan).toEqual(planNumber(0));
  });

  test("keep a bounded history, and drop the redo after a new edit", () => {
    let draft = emptyDraft();
    for (let n = 0; n < 150; n++) draft = withPlan(draft, planNumber(n));
    expect(draft.past).toHaveLength(100);
    expect(withPlan(undo(draft), planNumber(-1)).future).toEqual([]);
  });

  test("bring back a pin with the name that arrived later", () => {
    const pinned = planOf(DOUGLAS, { lat: PEEL.lat, lng: PEEL.lng });
    const movedOn = withPlan(withPlan(emptyDraft(), pinned), planNumber(1));
    expect(undo(withPinName(movedOn, PEEL)).plan.points[1].name).toBe("Peel");
  });
});

test("shaping points have their own limit and are not stops", () => {
  const between = (stops, shaping) =>
    planOf(
      DOUGLAS,
      ...Array(stops).fill(PEEL),
      ...Array(shaping).fill({ ...PEEL, shaping: true }),
      RAMSEY,
    );
  expect(whyNotPlan(between(8, 60))).toBeNull();
  expect(whyNotPlan(between(9, 0))).toBe(MESSAGES.tooManyStops);
  expect(whyNotPlan(between(0, 61))).toBe(MESSAGES.tooManyShapingPoints);
});

test("a destination with no start is still drawn as B", () => {
  const { markers, bounds } = drawingOfPlan([null, RAMSEY], null);
  expect(markers).toMatchObject([{ index: 1, label: "B" }]);
  expect(bounds).toEqual([RAMSEY.lng, RAMSEY.lat, RAMSEY.lng, RAMSEY.lat]);
  expect(drawingOfPlan([null, null], null).bounds).toBeNull();
});

describe("riding again", () => {
  test("keeps the local time across a clock change", () => {
    const draft = draftToRepeat(RIDE, Date.parse(RIDE.kickoffAt) + DAY);
    expect(draft.kickoffLocal).toBe("2027-03-28T09:00");
    expect(kickoffOf(draft, ZONE)).toBe(Date.parse("2027-03-28T08:00:00Z"));
    expect(draft.original).toBeNull();
  });

  test("finds the first such weekday that can be posted", () => {
    const property = fc.property(fc.nat(150 * 24 * 60), (minutes) => {
      const now = Date.parse(RIDE.kickoffAt) + minutes * MINUTE;
      const draft = draftToRepeat(RIDE, now);
      expect(draft.kickoffLocal).toMatch(/T09:00$/);
      expect(new Date(`${draft.kickoffLocal}Z`).getUTCDay()).toBe(0);
      expect(errorsOf(draft, ROUTE, now).kickoff).toBeNull();
      expect(kickoffOf(draft, ZONE) - now).toBeLessThan(7.1 * DAY);
    });
    fc.assert(property, SEEDED);
  });

  test("posts the same route, pauses and options as a new ride", () => {
    const body = rideBodyOf(draftToRepeat(RIDE, NOW), ROUTE);
    const {
      id: _id,
      revision: _r,
      changes,
      kickoffAt,
      zone,
      timezone,
      ...same
    } = RIDE;
    expect(body).toEqual({
      ...same,
      kickoffLocal: "2027-03-28T09:00",
      heldLines: [],
    });
    expect(check(newRideSchema, body).message).toBeNull();
  });
});

describe("step 2", () => {
  const draftAt = (kickoffLocal) => ({
    ...withPlan(emptyDraft(), planOf(DOUGLAS, RAMSEY)),
    kickoffLocal,
  });

  test.each([
    ["2027-03-17T12:10", MESSAGES.kickoffTooSoon],
    ["2027-03-17T12:30", null],
    ["2027-03-28T01:30", MESSAGES.kickoffSkipped],
    ["2027-09-20T09:00", MESSAGES.kickoffTooFar],
    ["T09:00", MESSAGES.kickoffInvalid],
    ["0202-03-28T09:00", MESSAGES.kickoffInvalid],
  ])("checks a kickoff of %s", (local, message) => {
    expect(errorsOf(draftAt(local), ROUTE, NOW).kickoff).toBe(message);
  });

  test("refuses a meeting time that has passed", () => {
    const draft = { ...draftAt("2027-03-17T12:40"), meetMinutes: 60 };
    expect(errorsOf(draft, ROUTE, NOW)).toMatchObject({
      kickoff: null,
      meetMinutes: expect.stringMatching(/meet/i),
    });
  });

  test("checks and sends an edit's kickoff only when it moves", () => {
    const draft = draftToEdit(RIDE);
    const tenBefore = Date.parse(RIDE.kickoffAt) - 10 * MINUTE;
    expect(errorsOf(draft, ROUTE, tenBefore).kickoff).toBeNull();
    expect(rideBodyOf(draft, ROUTE)).not.toHaveProperty("kickoffLocal");

    const moved = { ...draft, kickoffLocal: "2027-03-21T09:05" };
    expect(errorsOf(moved, ROUTE, tenBefore).kickoff).toBe(
      MESSAGES.kickoffTooSoon,
    );
    const elsewhere = { ...ROUTE, timezone: "Europe/Paris" };
    expect(rideBodyOf(draft, elsewhere)).toMatchObject({
      kickoffLocal: "2027-03-21T09:00",
    });
  });

  test("suggests a title that follows the route and is always valid", () => {
    const titled = (...places) =>
      titleOf({ title: null, plan: planOf(...places) });
    const quay = { ...PEEL, name: "East Quay, Peel" };
    const long = { ...PEEL, name: "x".repeat(120) };
    expect(titled(DOUGLAS, quay)).toBe("Douglas to Peel");
    expect(titled(DOUGLAS, PEEL, DOUGLAS)).toBe("Loop from Douglas");
    expect(titled(DOUGLAS, long)).toHaveLength(LIMITS.title.max);
  });

  test.each([
    [
      {
        name: "Shell, by the pumps",
        ownName: true,
        detail: "Peel Road, Onchan",
      },
      "Onchan to Peel",
    ],
    [{ name: "by the pumps", ownName: true }, "Ride to Peel"],
    [{ name: "54.25000, -4.50000" }, "Ride to Peel"],
    [{ name: "EVF", detail: "A2, Laxey" }, "Laxey to Peel"],
    [{ name: "A18, near Laxey", detail: "A18, near Laxey" }, "Laxey to Peel"],
    [{ name: "Cregneash", detail: "near Port Erin" }, "Cregneash to Peel"],
    [{ name: "East Quay, Peel" }, "Ride from Peel"],
  ])("titles a ride from %j", (start, title) => {
    const plan = planOf({ ...DOUGLAS, ...start }, PEEL);
    expect(titleOf({ title: null, plan })).toBe(title);
  });

  test("starts from the coming Sunday, a week on when it is Sunday", () => {
    expect(comingSundayMorning(ZONE, NOW)).toBe("2027-03-21T09:00");
    const sunday = Date.parse("2027-04-03T23:30:00Z");
    expect(comingSundayMorning(ZONE, sunday)).toBe("2027-04-11T09:00");
  });
});
