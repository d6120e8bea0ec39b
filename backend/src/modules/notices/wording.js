import {
  changeNotice,
  isLive,
  joinNotice,
  reminderNotice,
  toMillis,
} from "#rules";

const distinct = (values) => [...new Set(values)];

/** `rsvp` is that of the rider whom the notice is about, who is still going. */
function wordsOf({ kind, untoldSince, sendAt }, ride, rsvp) {
  if (kind === "join")
    return joinNotice(ride, rsvp.displayName ?? "A new rider");
  if (kind !== "change") return reminderNotice(ride, kind);
  // What changed before they joined is no news to them.
  const changes = ride.changes.filter(
    ({ at }) => toMillis(at) >= rsvp.updatedAt,
  );
  return changeNotice({ ...ride, changes }, untoldSince ?? sendAt);
}

/**
 * Gives the function that words notices from their rides as they are now. It
 * returns the rows that are still true, each with its `title` and `body`.
 */
export default function createWording({ db, clock, rides }) {
  const riderIdOf = (row) => row.aboutUserId ?? row.userId;

  async function factsOf(rows) {
    if (rows.length === 0) return {};
    const rideIds = distinct(rows.map((row) => row.rideId));
    const rsvps = await db("rsvps")
      .join("users", "users.id", "userId")
      .select("rideId", "userId", "rsvps.updatedAt", "displayName")
      .where({ state: "going" })
      .whereIn("rideId", rideIds)
      .whereIn("userId", distinct(rows.map(riderIdOf)));
    const found = await rides.findMany(rideIds);
    return {
      rideById: new Map(found.map((ride) => [ride.id, ride])),
      rsvpByKey: new Map(rsvps.map((row) => [row.rideId + row.userId, row])),
    };
  }

  return async (rows) => {
    const { rideById, rsvpByKey } = await factsOf(
      rows.filter((row) => !row.wording),
    );
    return rows.flatMap((row) => {
      if (row.wording) return { ...row, ...JSON.parse(row.wording) };
      const ride = rideById.get(row.rideId);
      const rsvp = rsvpByKey.get(row.rideId + riderIdOf(row));
      const words =
        ride && rsvp && isLive(ride, clock.now()) && wordsOf(row, ride, rsvp);
      return words ? { ...row, ...words } : [];
    });
  };
}
