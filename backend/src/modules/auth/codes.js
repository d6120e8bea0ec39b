import { createHmac, timingSafeEqual } from "node:crypto";
import { DAY, LONG_CODE_START, MINUTE, PRODUCT_NAME } from "#rules";
import { locking, transact } from "../../lib/database/index.js";
import createOutbox, { FIRST_RETRY_MS } from "../../lib/outbox.js";
import { newId, randomText } from "../../utils/ids.js";

const LIFE_MINUTES = 10;
const SHORT_DIGITS = LONG_CODE_START.length;
const LONG_DIGITS = 24;
const TRIES_A_CODE = 5;
const WRONG_TRIES_A_DAY = 20;
const MAILS_A_DAY = 5;

const timesInLastDay = (json, now) =>
  JSON.parse(json).filter((time) => time > now - DAY);

const withTime = (json, now, most) =>
  JSON.stringify([...timesInLastDay(json, now), now].slice(-most));

const isBesieged = (row, now) =>
  timesInLastDay(row.wrongTimes, now).length >= WRONG_TRIES_A_DAY;

// Wrong tries never spend a long code, or a stranger could lock a rider out.
const isLive = (row, now) =>
  row.expiresAt > now &&
  Boolean(row.long || (row.tries < TRIES_A_CODE && !isBesieged(row, now)));

// Past the day's mails, a new one goes only when the last can't be used. So a
// mailbox is never flooded, and yet always holds a code that works.
const needsNoMail = (row, now) =>
  isLive(row, now) &&
  timesInLastDay(row.mailedTimes, now).length >= MAILS_A_DAY;

const randomDigits = (length) => randomText("0123456789", length);

function newCode(long) {
  if (long) return LONG_CODE_START + randomDigits(LONG_DIGITS - SHORT_DIGITS);
  const code = randomDigits(SHORT_DIGITS);
  return code === LONG_CODE_START ? newCode(long) : code;
}

const codeMail = (to, code) => ({
  id: newId(),
  to,
  code,
  subject: `Your ${PRODUCT_NAME} sign-in code`,
  text: [
    `Your sign-in code is ${code}`,
    `It works once, within ${LIFE_MINUTES} minutes of asking for it.`,
    "If you didn't ask for it, you can ignore this mail.\n",
  ].join("\n\n"),
});

/** One-time codes by e-mail. An address has one row, which outlives its codes by a day. */
export default function createCodes(deps) {
  const { db, clock, config, mailer } = deps;
  const lockRow = (trx, email) =>
    locking(trx("signInCodes").where({ email })).first();

  async function hashOf(trx, email, code) {
    const key = await trx("secrets").where({ id: "signInCodes" }).first();
    return createHmac("sha256", key.value)
      .update(`${email} ${code}`)
      .digest("hex");
  }

  // A code is made as it is mailed, so that a retry needs no copy of it.
  async function compose({ id, email, long, expiresAt }) {
    const code = newCode(long);
    const stored = await db("signInCodes")
      .where({ id, expiresAt })
      .where("expiresAt", ">", clock.now())
      .update({ codeHash: await hashOf(db, email, code) });
    return stored ? codeMail(email, code) : null;
  }

  const outbox = createOutbox({
    ...deps,
    table: "signInCodes",
    compose,
    longestRetryMs: MINUTE,
  });

  async function renew(trx, email) {
    const now = clock.now();
    const keepUntil = now + DAY;
    const [row] = await trx("signInCodes")
      .insert({ id: newId(), email, keepUntil })
      .onConflict("email")
      .merge(["keepUntil"])
      .returning("*");
    if (config.rateLimits && needsNoMail(row, now)) return null;
    const renewed = {
      id: newId(),
      codeHash: null,
      long: isBesieged(row, now),
      tries: 0,
      expiresAt: now + LIFE_MINUTES * MINUTE,
      mailedTimes: withTime(row.mailedTimes, now, MAILS_A_DAY),
      mailAt: now + FIRST_RETRY_MS,
      mailTries: 0,
    };
    await trx("signInCodes").where({ email }).update(renewed);
    return renewed;
  }

  return {
    async request(email) {
      const row = await transact(db, (trx) => renew(trx, email));
      const sending = row && outbox.sendNow(row);
      if (mailer.isLocal) await sending;
    },

    /** Spends the code and gives true, or counts a wrong try and gives false. */
    async redeem(trx, email, code) {
      const now = clock.now();
      const row = await lockRow(trx, email);
      if (!row) return false;
      const given = Buffer.from(await hashOf(trx, email, code));
      const right =
        isLive(row, now) &&
        row.codeHash !== null &&
        timingSafeEqual(given, Buffer.from(row.codeHash));
      const spent = { codeHash: null, expiresAt: 0, mailedTimes: "[]" };
      const missed = {
        tries: Math.min(row.tries + 1, TRIES_A_CODE),
        wrongTimes: withTime(row.wrongTimes, now, WRONG_TRIES_A_DAY),
        keepUntil: now + DAY,
      };
      await trx("signInCodes")
        .where({ email })
        .update(right ? spent : missed);
      return right;
    },

    deliverDue: outbox.sendDue,
    prune: () =>
      db("signInCodes").where("keepUntil", "<", clock.now()).delete(),
    close: outbox.close,
  };
}
