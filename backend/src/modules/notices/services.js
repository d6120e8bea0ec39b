import {
  NOTICE_TOGGLES,
  REMINDER_KINDS,
  TOGGLE_OF_KIND,
  reminderIdOf,
  toIso,
} from "#rules";
import { locking, prepareRead, transact } from "../../lib/database/index.js";
import { SIGN_IN_NEEDED, refuse } from "../../utils/refusals.js";
import { saveDevice } from "./devices.js";
import createNoticeMail from "./mail.js";
import createWording from "./wording.js";

export * as queue from "./queue.js";

export const MAX_LISTED = 200;

const isReminder = ({ kind }) => REMINDER_KINDS.includes(kind);

const viewOf = (row) => ({
  id: isReminder(row) ? reminderIdOf(row) : row.id,
  kind: row.kind,
  rideId: row.rideId,
  sendAt: toIso(row.sendAt),
  title: row.title,
  body: row.body,
});

export const USES = ["db", "clock", "config", "mailer", "logger", "rides"];

export default function createNoticesService(deps) {
  const { db, clock } = deps;
  const worded = createWording(deps);
  const mail = createNoticeMail({ ...deps, worded });

  const readWaiting = prepareRead(db, (arg) =>
    db("notices")
      .join("users", "users.id", "userId")
      .select("notices.id", "rideId", "kind", "sendAt", "news", "wording")
      .select(NOTICE_TOGGLES)
      .where({ userId: arg("userId") })
      .whereRaw("not acknowledged")
      .where("expiresAt", ">", arg("now"))
      .orderBy(["sendAt", "notices.id"]),
  );

  const updateDevice = (user, token, fields) =>
    transact(db, async (trx) => {
      const session = trx("sessions").where({ id: user.sessionId });
      if (!(await locking(session).first("id"))) refuse(SIGN_IN_NEEDED);
      await saveDevice(trx, user, token, { ...fields, updatedAt: clock.now() });
    });

  return {
    /** What no device has acknowledged and what is still to come, oldest first. */
    async listFor(userId) {
      const now = clock.now();
      const rows = await readWaiting({ userId, now });
      const wanted = rows.filter((row) => row[TOGGLE_OF_KIND[row.kind]]);
      // News that is no longer true must not crowd out what is.
      const news = wanted
        .filter((row) => !isReminder(row))
        .slice(-5 * MAX_LISTED);
      const reminders = wanted
        .filter((row) => isReminder(row) && row.sendAt > now)
        .slice(0, MAX_LISTED);
      const all = await worded([...news, ...reminders]);
      return {
        notices: all
          .filter((row) => !isReminder(row))
          .slice(0, MAX_LISTED)
          .map(viewOf),
        reminders: all.filter(isReminder).map(viewOf),
      };
    },

    registerDevice: (user, { token, platform }) =>
      updateDevice(user, token, { platform }),

    async acknowledge(user, { deviceToken, noticeIds, reminderIds }) {
      if (noticeIds?.length > 0) {
        await db("notices")
          .where({ userId: user.id })
          .whereIn("id", noticeIds)
          .update({ acknowledged: true });
      }
      if (!reminderIds) return;
      // A caller that names no device is taken to be one: its session.
      await updateDevice(user, deviceToken ?? user.sessionId, {
        reminderIds: JSON.stringify(reminderIds),
      });
    },

    deliverDue: mail.sendDue,
    async prune() {
      await db("notices").where("expiresAt", "<", clock.now()).delete();
    },
    close: mail.close,
  };
}
