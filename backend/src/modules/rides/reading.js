import { isUpcoming } from "#rules";
import { prepareRead } from "../../lib/database/index.js";
import { isId, isSlug } from "../../utils/ids.js";
import {
  recordOf,
  selectAttendees,
  selectCards,
  selectWithDetails,
} from "./store.js";
import { riderOf } from "./views.js";

const postedBy = (query, organizerId) => query.where({ organizerId });

const joinedBy = (query, userId) =>
  query
    .join("rsvps", "rsvps.rideId", "rides.id")
    .where({ userId, state: "going", "rides.canceledAt": null });

function prepareReads(db) {
  const rideBy = (column) =>
    prepareRead(db, (arg) => selectWithDetails(db).where(column, arg("key")));
  const cards = (narrow) =>
    prepareRead(db, (arg) =>
      narrow(selectCards(db), arg).orderBy(["kickoffAt", "rides.id"]),
    );
  const counts = (narrow) =>
    prepareRead(db, (arg) =>
      narrow(db("rides"), arg("userId")).select(
        db.raw("count(*) as total"),
        db.raw("count(*) filter (where ?? > ? and ?? is null) as upcoming", [
          "kickoffAt",
          arg("now"),
          "canceledAt",
        ]),
      ),
    );
  return {
    byId: rideBy("rides.id"),
    bySlug: rideBy("shareSlug"),
    attendees: prepareRead(db, (arg) => selectAttendees(db, arg("id"))),
    stamp: prepareRead(db, (arg) =>
      db("rides")
        .select("revision", "goingCount", "updatedAt")
        .where("shareSlug", arg("slug")),
    ),
    posted: cards((query, arg) => postedBy(query, arg("userId"))),
    going: cards((query, arg) =>
      joinedBy(query, arg("userId")).where("kickoffAt", ">", arg("now")),
    ),
    postedCounts: counts(postedBy),
    joinedCounts: counts(joinedBy),
  };
}

/** Single rides, and a rider's own lists and figures. */
export default function createReading({ db, clock, viewOf }) {
  const read = prepareReads(db);
  const viewOfRow = (row) => viewOf(recordOf(row));

  async function rideOf([row]) {
    if (!row) return null;
    const attendees = (await read.attendees(row)).map(riderOf);
    // Counted from the list, so that an RSVP between the two reads can't split them.
    return { ...viewOfRow(row), goingCount: attendees.length, attendees };
  }

  return {
    findById: async (key) =>
      isId(key) ? rideOf(await read.byId({ key })) : null,

    findBySlug: async (key) =>
      isSlug(key) ? rideOf(await read.bySlug({ key })) : null,

    /** A short text that changes whenever the public page would, or null for no ride. */
    async stampOf(slug) {
      const row = isSlug(slug) && (await read.stamp({ slug }))[0];
      return row ? `${row.revision}.${row.goingCount}.${row.updatedAt}` : null;
    },

    async listFor(userId) {
      const now = clock.now();
      const posted = (await read.posted({ userId })).map(viewOfRow);
      const going = (await read.going({ userId, now })).map(viewOfRow);
      const upcoming = posted.filter((ride) => isUpcoming(ride, now));
      const past = posted.filter((ride) => !isUpcoming(ride, now)).reverse();
      return { posted: [...upcoming, ...past], going };
    },

    async statsFor(userId) {
      const now = clock.now();
      const [joined] = await read.joinedCounts({ userId, now });
      const [posted] = await read.postedCounts({ userId, now });
      return {
        joined: joined.total,
        upcoming: joined.upcoming + posted.upcoming,
        posted: posted.total,
      };
    },
  };
}
