import { DAY } from "#rules";
import { digestOf } from "../../utils/ids.js";

/** Nothing says that an app was deleted, so a device silent for this long holds nothing. */
const TRUSTED_FOR_MS = 7 * DAY;

/**
 * Records a device under its session, so that signing out forgets it and the
 * reminders it held. A token that another account used before starts afresh.
 */
export async function saveDevice(trx, user, token, fields) {
  const id = digestOf(token);
  const { sessionId } = user;
  await trx("devices")
    .where((rival) => rival.where({ id }).whereNot({ userId: user.id }))
    .orWhere((older) => older.where({ sessionId }).whereNot({ id }))
    .delete();
  await trx("devices")
    .insert({ id, userId: user.id, sessionId, ...fields })
    .onConflict("id")
    .merge();
}

export async function isHeldByDevice(db, userId, reminderId, now) {
  const lists = await db("devices")
    .where({ userId })
    .where("updatedAt", ">", now - TRUSTED_FOR_MS)
    .pluck("reminderIds");
  return lists.some((list) => JSON.parse(list).includes(reminderId));
}
