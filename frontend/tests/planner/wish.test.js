import fc from "fast-check";
import { emptyDraft } from "@/stores/planner/drafts";
import { pointsFrom } from "@/stores/planner/points";
import {
  backByOf,
  lengthOf,
  punctualFirst,
  whyNotSuggest,
} from "@/stores/planner/wish";
import { PEEL, RAMSEY, SEEDED } from "./fixtures";

const dayOf = (leave, length, pauseMinutes) => ({
  ...emptyDraft(),
  plan: { points: pointsFrom([PEEL, { ...RAMSEY, pauseMinutes }, PEEL]) },
  kickoffLocal: `2027-03-21T${leave}`,
  wish: { length },
});

test("back by and the riding time each give the other, past midnight too", () => {
  const property = fc.property(
    fc.nat(23),
    fc.integer({ min: 30, max: 480 }),
    fc.nat(720),
    (hour, minutes, pause) => {
      const leave = `${String(hour).padStart(2, "0")}:15`;
      const backBy = backByOf(dayOf(leave, { minutes }, pause));
      expect(lengthOf(dayOf(leave, { backBy }, pause))).toEqual({ minutes });
    },
  );
  fc.assert(property, SEEDED);
});

test.each([
  ["11:00", "12:15", /under 30 min/],
  ["11:00", "02:00", /^That is 14 h of riding/],
  ["", "14:00", /^Fill in/],
  ["11:00", "", /^Fill in/],
])("leaving at %j and back by %j is refused", (leave, backBy, message) => {
  expect(whyNotSuggest(dayOf(leave, { backBy }, 60))).toMatch(message);
});

test.each([
  [{ backBy: "14:00" }, [118, 120, 121, 125]],
  [{ minutes: 120 }, [125, 118, 121, 120]],
])("asked for %j, rides come in the order %j", (length, order) => {
  const day = dayOf("11:00", length, 60);
  const loops = [125, 118, 121, 120].map((n) => ({ durationSeconds: 60 * n }));
  const sorted = punctualFirst(day, { loops });
  expect(punctualFirst(day, { loops, note: "The first is longer" })).toEqual(
    loops,
  );
  expect(sorted.map((ride) => ride.durationSeconds / 60)).toEqual(order);
});
