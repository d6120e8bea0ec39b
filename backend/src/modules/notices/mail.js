import {
  PRODUCT_NAME,
  REMINDER_KINDS,
  TOGGLE_OF_KIND,
  reminderIdOf,
} from "#rules";
import createOutbox from "../../lib/outbox.js";
import { isHeldByDevice } from "./devices.js";

/** Mails the notices that no device took. */
export default function createNoticeMail(deps) {
  const { db, clock, config, worded } = deps;

  const didDeviceTake = (notice) =>
    REMINDER_KINDS.includes(notice.kind)
      ? isHeldByDevice(db, notice.userId, reminderIdOf(notice), clock.now())
      : notice.acknowledged && !notice.mailAlways;

  async function compose(row) {
    const user = await db("users").where({ id: row.userId }).first();
    const wanted =
      user.email &&
      !user.blockedAt &&
      user[TOGGLE_OF_KIND[row.kind]] &&
      row.expiresAt > clock.now();
    if (!wanted || (await didDeviceTake(row))) return null;
    const [notice] = await worded([row]);
    if (!notice) return null;
    const paragraphs = [
      notice.title,
      notice.body,
      notice.shareSlug && `${config.publicUrl}/r/${notice.shareSlug}`,
      `Choose what ${PRODUCT_NAME} tells you in Profile:\n${config.publicUrl}/app/profile\n`,
    ];
    return {
      id: notice.id,
      to: user.email,
      subject: notice.title,
      text: paragraphs.filter(Boolean).join("\n\n"),
    };
  }

  return createOutbox({
    ...deps,
    table: "notices",
    compose,
    whenSent: { mailed: true },
  });
}
