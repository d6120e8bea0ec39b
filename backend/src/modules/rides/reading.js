import { DAY, isLive, isUpcoming } from "#rules";
import { itemsOf, prepareRead } from "../../lib/database/index.js";
import { isId, isSlug } from "../../utils/ids.js";
import {
  recordOf,
  selectAttendees,
  selectCards,
  selectWholeRides,
  selectWithDetails,
} from "./store.js";
import { riderOf } from "./views.js";

// The longest ride, with every pause at its longest, is over within this.
const LONGEST_RIDE_MS = 7 * DAY;

const NO_END = Number.MAX_SAFE_INTEGER;

const postedBy = (query, organizerId) => query.where({ organizerId });

const onPageOf = (query, arg) =>
  postedBy(query, arg("organizerId"))
    .whereNot({ audience: "link" })
    .where("kickoffAt", ">", arg("since"));

const inWindowOf = (query, arg) =>
  onPageOf(query, arg)
    .where("kickoffAt", "<=", arg("until"))
    .orderBy(["kickoffAt", "rides.id"]);

const joinedBy = (query, userId) =>
  query
    .join("rsvps", "rsvps.rideId", "rides.id")
    .where({ userId, state: "going", "rides.canceledAt": null });

function prepareReads(db) {
  const rideBy = (column) =>
    prepareRead(db, (arg) => selectWholeRides(db).where(column, arg("key")));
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
        .leftJoin("pages", "pages.id", "organizerId")
        .select("revision", "goingCount", "rides.updatedAt", "pages.title")
        .where("shareSlug", arg("slug")),
    ),
    role: prepareRead(db, (arg) =>
      db("rides")
        .leftJoin("rsvps", (join) =>
          join.on("rsvps.rideId", "rides.id").onVal("userId", arg("userId")),
        )
        .select("organizerId", "state")
        .where("shareSlug", arg("slug")),
    ),
    pageStamp: prepareRead(db, (arg) =>
      inWindowOf(db("rides"), arg).select("id", "revision", "goingCount"),
    ),
    onPage: prepareRead(db, (arg) => inWindowOf(selectWithDetails(db), arg)),
    kickoffOnPage: prepareRead(db, (arg) =>
      onPageOf(db("rides"), arg)
        .select("kickoffAt")
        .orderByRaw("?? limit 1 offset ?", ["kickoffAt", arg("skip")]),
    ),
    countOnPage: prepareRead(db, (arg) =>
      onPageOf(db("rides"), arg).count({ count: "*" }),
    ),
    posted: cards((query, arg) => postedBy(query, arg("userId"))),
    going: cards((query, arg) =>
      joinedBy(query, arg("userId")).where("kickoffAt", ">", arg("since")),
    ),
    many: prepareRead(db, (arg) =>
      selectWithDetails(db).whereIn("rides.id", itemsOf(db, arg("ids"))),
    ),
    postedCounts: counts(postedBy),
    joinedCounts: counts(joinedBy),
  };
}

/** Single rides, and a rider's own lists and figures. */
export default function createReading({ db, clock, viewOf, withDirections }) {
  const read = prepareReads(db);
  const viewOfRow = (row) => viewOf(recordOf(row));

  async function rideOf([row]) {
    if (!row) return null;
    const ride = viewOf(await withDirections(recordOf(row)));
    const attendees = (await read.attendees(row)).map(riderOf);
    // Counted from the list, so that an RSVP between the two reads can't split them.
    return Object.assign(ride, { goingCount: attendees.length, attendees });
  }

  return {
    findById: async (key) =>
      isId(key) ? rideOf(await read.byId({ key })) : null,

    findBySlug: async (key) =>
      isSlug(key) ? rideOf(await read.bySlug({ key })) : null,

    /** A short text that changes whenever the public page would, or null for no ride. */
    async stampOf(slug) {
      const row = isSlug(slug) && (await read.stamp({ slug }))[0];
      return row ? Object.values(row).join(".") : null;
    },

    /** What a user is to the ride behind a link: "organizer", "going" or null. */
    async roleOf(slug, userId) {
      const row = isSlug(slug) && (await read.role({ slug, userId }))[0];
      if (row?.organizerId === userId) return "organizer";
      return row?.state === "going" ? "going" : null;
    },

    /** Rides with their notes and changes, but no line. */
    findMany: async (ids) =>
      (await read.many({ ids: JSON.stringify(ids) })).map(viewOfRow),

    /** The same, for what an organizer's page may list between two kickoffs, canceled rides too. */
    listOnPage: async (organizerId, since, until = NO_END) =>
      (await read.onPage({ organizerId, since, until })).map(viewOfRow),

    /** A text that changes whenever that list would. */
    stampOfPage: async (organizerId, since, until = NO_END) =>
      (await read.pageStamp({ organizerId, since, until }))
        .map(Object.values)
        .join(),

    /** `{until, later}`: the kickoff by which a page has `most` coming rides, and how many follow. */
    async endOfPage(organizerId, most) {
      const [last] = await read.kickoffOnPage({
        organizerId,
        since: clock.now(),
        skip: most - 1,
      });
      if (!last) return { until: NO_END, later: 0 };
      const [{ count }] = await read.countOnPage({
        organizerId,
        since: last.kickoffAt,
      });
      return { until: last.kickoffAt, later: count };
    },

    async listFor(userId) {
      const now = clock.now();
      const posted = (await read.posted({ userId })).map((row) =>
        Object.assign(viewOfRow(row), { requestId: row.requestId }),
      );
      const since = now - LONGEST_RIDE_MS;
      const joined = (await read.going({ userId, since })).map(viewOfRow);
      const upcoming = posted.filter((ride) => isUpcoming(ride, now));
      const past = posted.filter((ride) => !isUpcoming(ride, now)).reverse();
      return {
        posted: [...upcoming, ...past],
        going: joined.filter((ride) => isUpcoming(ride, now)),
        underWay: joined.filter(
          (ride) => !isUpcoming(ride, now) && isLive(ride, now),
        ),
      };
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
