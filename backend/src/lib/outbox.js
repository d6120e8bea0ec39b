import pLimit from "p-limit";
import { MINUTE } from "#rules";
import { faultOf, logFieldsOf } from "./mail/refusals.js";

const AT_ONCE = 4;
const BATCH = 40;
const BACKLOG = 1000;
// Longer than a send can take, and how long a killed sender's mail waits.
const CLAIM_MS = 2 * MINUTE;

export const FIRST_RETRY_MS = 15_000;

/** The wait after a failure, which doubles with each of the `tries` before it. */
export const retryWaitOf = (tries, longestMs) =>
  Math.min(FIRST_RETRY_MS * 2 ** tries, longestMs);

/**
 * Mails the rows of a table with `id`, `mailAt` and `mailTries` columns, each at
 * least once, whichever server gets there first. `compose(row)` gives the mail,
 * or null when none is wanted any more. Only that, or an address that will never
 * take mail, ends the retries. A row whose mail was taken is given the columns
 * in `whenSent`.
 */
export default function createOutbox({
  table,
  compose,
  whenSent = {},
  longestRetryMs = 15 * MINUTE,
  db,
  mailer,
  clock,
  logger,
}) {
  const slots = pLimit(AT_ONCE);
  const passes = pLimit(1);
  const running = new Set();
  let closed = false;

  async function trySending(mail) {
    try {
      await mailer.send(mail);
      return "sent";
    } catch (error) {
      logger.warn("A mail was not sent", logFieldsOf(error));
      return faultOf(error) === "noMailbox" ? "dropped" : "failed";
    }
  }

  async function claimAndSend({ id, mailAt, mailTries }) {
    if (closed) return false;
    const claim = { id, mailTries: mailTries + 1 };
    const [row] = await db(table)
      .where({ id, mailAt, mailTries })
      .update({ mailTries: claim.mailTries, mailAt: clock.now() + CLAIM_MS })
      .returning("*");
    if (!row) return true;
    const mail = await compose(row);
    const outcome = mail
      ? await trySending({ ...mail, isRetry: mailTries > 0 })
      : "dropped";
    const done = outcome !== "failed";
    await db(table)
      .where(claim)
      .update({
        ...(outcome === "sent" && whenSent),
        mailAt: done
          ? null
          : clock.now() + retryWaitOf(mailTries, longestRetryMs),
      });
    return done;
  }

  /** Resolves to whether the row is dealt with, and never rejects. */
  function send(row) {
    const sending = slots(claimAndSend, row)
      .catch((error) => {
        logger.warn("A mail was put off", { error: error.message });
        return false;
      })
      .finally(() => running.delete(sending));
    running.add(sending);
    return sending;
  }

  async function sendBatches() {
    while (!closed) {
      const due = await db(table)
        .select("id", "mailAt", "mailTries")
        .where("mailAt", "<=", clock.now())
        .orderBy("mailAt")
        .limit(BATCH);
      const done = await Promise.all(due.map(send));
      if (due.length < BATCH || !done.some(Boolean)) return;
    }
  }

  return {
    /** Sends a row ahead of its time, unless there is a backlog. */
    async sendNow(row) {
      if (slots.pendingCount < BACKLOG) await send(row);
    },
    sendDue: () => passes(sendBatches),
    async close() {
      closed = true;
      await Promise.all(running);
    },
  };
}
