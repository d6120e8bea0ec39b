import { ruleForEdit } from "#rules";
import lockActiveUser from "../../lib/database/activeUser.js";
import { transact } from "../../lib/database/index.js";
import { digestOf, isId } from "../../utils/ids.js";
import { refuse } from "../../utils/refusals.js";
import withLockedRide from "./locked.js";
import { RIDE_NOT_FOUND, STALE_EDIT } from "./refusals.js";
import {
  insertRide,
  recordOf,
  selectWholeRides,
  updateCard,
  updateDetails,
} from "./store.js";

const EDIT_TRIES = 10;

async function findPosted(db, organizerId, requestId) {
  if (!requestId) return undefined;
  return (await db("rides").where({ organizerId, requestId }).first("id"))?.id;
}

/** Posts and edits. Routing is slow, so it comes before any lock is taken. */
export default function createPosting(deps) {
  const { db, clock, noticeQueue, building, emitRideChanged } = deps;

  async function readForEdit(id) {
    const query = selectWholeRides(db);
    const row = isId(id) && (await query.where("rides.id", id).first());
    return row ? recordOf(row) : refuse(RIDE_NOT_FOUND);
  }

  /** Gives false when another edit got in while this one was being routed. */
  async function tryEdit(id, userId, body) {
    const before = await readForEdit(id);
    const lastEdit = body.requestId && digestOf(JSON.stringify(body));
    const isRepeat = lastEdit && lastEdit === before.lastEdit;
    if (isRepeat && before.organizerId === userId) return true;
    const whyNot = ruleForEdit(body);
    refuse(whyNot(deps.viewOf(before), userId, clock.now()));
    if ((body.revision ?? before.revision) !== before.revision)
      refuse(STALE_EDIT);

    const edited = await building.editedRide(before, body);
    if (!edited) return true;
    const action = { id, userId, whyNot };
    return withLockedRide(
      deps,
      action,
      async (trx, { revision, goingCount }) => {
        if (revision !== before.revision) return false;
        const ride = { ...edited.ride, goingCount, lastEdit };
        await updateCard(trx, ride);
        await updateDetails(trx, ride);
        await noticeQueue.rideEdited(trx, deps.viewOf(ride), edited.change);
        emitRideChanged(trx, id);
        return true;
      },
    );
  }

  return {
    /** `{id, isNew}`: a repeated `requestId` gives the ride it made before. */
    async post(userId, body) {
      const { requestId } = body;
      const earlier = await findPosted(db, userId, requestId);
      if (earlier) return { id: earlier, isNew: false };
      const ride = await deps.readDirections(
        await building.newRide(userId, body),
      );
      return transact(db, async (trx) => {
        await lockActiveUser(trx, userId);
        const rival = await findPosted(trx, userId, requestId);
        if (rival) return { id: rival, isNew: false };
        await insertRide(trx, ride);
        noticeQueue.emitSync(trx, [{ id: userId }]);
        return { id: ride.id, isNew: true };
      });
    },

    async edit(id, userId, body) {
      for (let tries = 0; tries < EDIT_TRIES; tries++) {
        if (await tryEdit(id, userId, body)) return;
      }
      refuse(STALE_EDIT);
    },
  };
}
