import { NOTICE_TOGGLES, toIso } from "#rules";
import lockActiveUser from "../../lib/database/activeUser.js";
import { locking, transact } from "../../lib/database/index.js";
import { newId } from "../../utils/ids.js";
import { refuse } from "../../utils/refusals.js";
import createDeletion from "./deletion.js";

const BLOCKED = {
  status: 403,
  code: "blocked",
  message: "This account is blocked. Ask whoever runs this server",
};

export const USES = [
  "db",
  "clock",
  "config",
  "mailer",
  "logger",
  "rides",
  "noticeQueue",
  "pages",
  "savedRoutes",
];

export default function createUsersService(deps) {
  const { db, clock, noticeQueue, pages } = deps;

  const userOf = async (from, row) => ({
    id: row.id,
    displayName: row.displayName,
    pushEnabled: Object.fromEntries(
      NOTICE_TOGGLES.map((toggle) => [toggle, Boolean(row[toggle])]),
    ),
    page: await pages.pageOf(from, row.id),
    createdAt: toIso(row.createdAt),
  });

  async function findByIdentity(trx, { email, appleSubject }) {
    const find = (where) => locking(trx("users").where(where)).first();
    return (
      (appleSubject && (await find({ appleSubject }))) ||
      (email && (await find({ email })))
    );
  }

  async function findOrCreate(trx, identity) {
    const found = await findByIdentity(trx, identity);
    if (found) return found;
    await trx("users")
      .insert({ id: newId(), ...identity, createdAt: clock.now() })
      .onConflict()
      .ignore();
    return findByIdentity(trx, identity);
  }

  return {
    ...createDeletion(deps),

    /** The user with a proven address or Apple id, new if need be. */
    async admit(trx, identity) {
      const row = await findOrCreate(trx, identity);
      if (row.blockedAt) refuse(BLOCKED);
      const { appleSubject } = identity;
      if (appleSubject && !row.appleSubject) {
        await trx("users").where({ id: row.id }).update({ appleSubject });
      }
      return userOf(trx, row);
    },

    find: async (id) => userOf(db, await db("users").where({ id }).first()),

    idOfEmail: async (email) =>
      (await db("users").where({ email }).first("id"))?.id,

    update: (id, { displayName, pushEnabled }) =>
      transact(db, async (trx) => {
        const row = await lockActiveUser(trx, id);
        const changed = {
          displayName: displayName ?? row.displayName,
          ...pushEnabled,
        };
        await trx("users").where({ id }).update(changed);
        noticeQueue.emitSync(trx, [row]);
        return userOf(trx, { ...row, ...changed });
      }),

    /** Signs a user out and refuses their sign-ins. Gives their address. */
    block: (id) =>
      transact(db, async (trx) => {
        const [{ email }] = await trx("users")
          .where({ id })
          .update({ blockedAt: clock.now() })
          .returning("email");
        await trx("sessions").where({ userId: id }).delete();
        return email;
      }),

    unblock: (id) => db("users").where({ id }).update({ blockedAt: null }),
  };
}
