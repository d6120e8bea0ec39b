import { digestOf } from "../../utils/ids.js";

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

export async function isHeldByDevice(db, userId, reminderId) {
  const lists = await db("devices").where({ userId }).pluck("reminderIds");
  return lists.some((list) => JSON.parse(list).includes(reminderId));
}
