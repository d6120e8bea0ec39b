import fc from "fast-check";
import { DAY, HOUR, MINUTE } from "../limits.js";
import { isJoinNews, reminderIdOf, remindersOf } from "../notices.js";

const KICKOFF = Date.parse("2027-03-28T08:00:00Z");

test("reminders fall 24 hours and 1 hour before kickoff", () => {
  expect(remindersOf(KICKOFF, KICKOFF - 25 * HOUR)).toEqual([
    { kind: "remind24h", sendAt: KICKOFF - DAY, expiresAt: KICKOFF - HOUR },
    { kind: "remind1h", sendAt: KICKOFF - HOUR, expiresAt: KICKOFF },
  ]);
});

test("exactly the reminders still ahead are kept", () => {
  fc.assert(
    fc.property(fc.integer({ min: -60, max: 1500 }), (minutesLeft) => {
      const ahead = [1440, 60].filter((lead) => minutesLeft > lead);
      expect(remindersOf(KICKOFF, KICKOFF - minutesLeft * MINUTE)).toHaveLength(
        ahead.length,
      );
    }),
    { seed: 1, examples: [[60], [1440]] },
  );
});

test("a reminder's id follows its time, however that is written", () => {
  const idAt = (sendAt) =>
    reminderIdOf({ rideId: "a", kind: "remind1h", sendAt });
  expect(idAt(KICKOFF)).toBe(idAt("2027-03-28T09:00:00+01:00"));
  expect(idAt(KICKOFF)).not.toBe(idAt(KICKOFF + MINUTE));
});

test("a first join is news, and another only after ten minutes", () => {
  const told = [null, KICKOFF - 10 * MINUTE + 1, KICKOFF - 10 * MINUTE];
  expect(told.map((time) => isJoinNews(time, KICKOFF))).toEqual([
    true,
    false,
    true,
  ]);
});
