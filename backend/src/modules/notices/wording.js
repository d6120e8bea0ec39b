import {
  cancelNotice,
  changeNotice,
  isLive,
  joinNotice,
  reminderNotice,
} from "#rules";
import { itemsOf, prepareRead } from "../../lib/database/index.js";
import { newsIn } from "./queue.js";

/**
 * Gives the function that words notices from their rides as they are now. It
 * returns the rows that are still true, each with its `title` and `body`.
 */
export default function createWording({ db, clock, rides }) {
  const readStillGoing = prepareRead(db, (arg) =>
    db("rsvps")
      .join("users", "users.id", "userId")
      .select("displayName")
      .where({ rideId: arg("rideId"), state: "going" })
      .whereIn("userId", itemsOf(db, arg("riderIds")))
      .orderBy(["rsvps.updatedAt", "users.id"]),
  );

  async function joinWords(row, ride) {
    const riderIds = JSON.stringify(newsIn(row).riderIds);
    const riders = await readStillGoing({ rideId: ride.id, riderIds });
    const names = riders.map(({ displayName }) => displayName ?? "A new rider");
    return names.length > 0 && joinNotice(ride, names);
  }

  function wordsOf(row, ride) {
    const now = clock.now();
    if (row.wording) return JSON.parse(row.wording);
    if (!ride) return null;
    if (row.kind === "cancel") return cancelNotice(ride);
    if (row.kind === "change") return changeNotice(ride, newsIn(row), now);
    if (!isLive(ride, now)) return null;
    return row.kind === "join"
      ? joinWords(row, ride)
      : reminderNotice(ride, row.kind);
  }

  return async (rows) => {
    if (rows.length === 0) return [];
    const found = await rides.findMany(rows.map((row) => row.rideId));
    const rideById = new Map(found.map((ride) => [ride.id, ride]));
    const worded = [];
    for (const row of rows) {
      const words = await wordsOf(row, rideById.get(row.rideId));
      if (words) worded.push({ ...row, ...words });
    }
    return worded;
  };
}
