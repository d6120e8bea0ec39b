import { isJoinNews, whyNotRsvp } from "#rules";
import { newId } from "../../utils/ids.js";
import withLockedRide from "./locked.js";
import { recount, selectAttendees } from "./store.js";
import { riderOf } from "./views.js";

/** Gives the function that sets a rider's RSVP. A repeat changes and sends nothing. */
export default function createRsvps(deps) {
  const { clock, noticeQueue, viewOf, emitRideChanged } = deps;

  async function setState(trx, ride, user, state) {
    const now = clock.now();
    const key = { rideId: ride.id, userId: user.id };
    const before = await trx("rsvps").where(key).first();
    if ((before?.state ?? "canceled") === state) return;

    const isNews = state === "going" && isJoinNews(before?.notifiedAt, now);
    const fields = {
      state,
      updatedAt: now,
      ...(isNews && { notifiedAt: now }),
    };
    await (before
      ? trx("rsvps").where(key).update(fields)
      : trx("rsvps").insert({
          id: newId(),
          ...key,
          ...fields,
          createdAt: now,
        }));

    await recount(trx, ride.id);
    if (state === "going") {
      await noticeQueue.riderJoined(trx, viewOf(ride), user, { isNews });
    } else if (await noticeQueue.riderLeft(trx, ride, user.id)) {
      // A join that nobody heard of starts no quiet minutes.
      await trx("rsvps").where(key).update({ notifiedAt: null });
    }
    emitRideChanged(trx, ride.id);
  }

  return (id, userId, state) =>
    withLockedRide(
      deps,
      { id, userId, whyNot: whyNotRsvp },
      async (trx, ride, user) => {
        await setState(trx, ride, user, state);
        const attendees = (await selectAttendees(trx, id)).map(riderOf);
        return { goingCount: attendees.length, attendees };
      },
    );
}
