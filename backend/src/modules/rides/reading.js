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

const goingTo = (query, userId) =>
  query
    .join("rsvps", "rsvps.rideId", "rides.id")
    .where({ userId, state: "going", "rides.canceledAt": null });

/** Single rides, and a rider's own lists and figures. */
export default function createReading({ db, clock, viewOf }) {
  const readBy = (column) =>
    prepareRead(db, (arg) => selectWithDetails(db).where(column, arg("key")));
  const readById = readBy("rides.id");
  const readBySlug = readBy("shareSlug");
  const readAttendees = prepareRead(db, (arg) =>
    selectAttendees(db, arg("id")),
  );
  const readStamp = prepareRead(db, (arg) =>
    db("rides")
      .select("revision", "goingCount", "updatedAt")
      .where("shareSlug", arg("slug")),
  );

  async function rideOf([row]) {
    if (!row) return null;
    const attendees = (await readAttendees(row)).map(riderOf);
    // Counted from the list, so that an RSVP between the two reads can't split them.
    return {
      ...viewOf(recordOf(row)),
      goingCount: attendees.length,
      attendees,
    };
  }

  const cardsOf = async (query) =>
    (await query.orderBy(["kickoffAt", "rides.id"])).map((row) =>
      viewOf(recordOf(row)),
    );

  const countsOf = (query) =>
    query.first(
      db.raw("count(*) as total"),
      db.raw("count(*) filter (where ?? > ? and ?? is null) as upcoming", [
        "kickoffAt",
        clock.now(),
        "canceledAt",
      ]),
    );

  return {
    findById: async (key) =>
      isId(key) ? rideOf(await readById({ key })) : null,

    findBySlug: async (key) =>
      isSlug(key) ? rideOf(await readBySlug({ key })) : null,

    /** A short text that changes whenever the public page would, or null for no ride. */
    async stampOf(slug) {
      const row = isSlug(slug) && (await readStamp({ slug }))[0];
      return row ? `${row.revision}.${row.goingCount}.${row.updatedAt}` : null;
    },

    async listFor(userId) {
      const now = clock.now();
      const posted = await cardsOf(
        selectCards(db).where({ organizerId: userId }),
      );
      const going = await cardsOf(
        goingTo(selectCards(db), userId).where("kickoffAt", ">", now),
      );
      const upcoming = posted.filter((ride) => isUpcoming(ride, now));
      const past = posted.filter((ride) => !isUpcoming(ride, now)).reverse();
      return { posted: [...upcoming, ...past], going };
    },

    async statsFor(userId) {
      const joined = await countsOf(goingTo(db("rides"), userId));
      const posted = await countsOf(db("rides").where({ organizerId: userId }));
      return {
        joined: joined.total,
        upcoming: joined.upcoming + posted.upcoming,
        posted: posted.total,
      };
    },
  };
}
