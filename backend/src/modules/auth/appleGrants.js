import pLimit from "p-limit";
import { DAY, HOUR, MINUTE } from "#rules";
import { retryWaitOf } from "../../lib/outbox.js";
import { newId } from "../../utils/ids.js";
import createAppleApi from "./appleApi.js";

const BATCH = 20;
const CODE_LIFE_MS = 5 * MINUTE;
const REVOKING_LIFE_MS = 30 * DAY;
const LONGEST_RETRY_MS = 6 * HOUR;

/**
 * What a rider allowed at Apple, kept so that deleting the account can undo it.
 * A grant starts as a `code`, which is traded for a `refreshToken`. Once its
 * `userId` is null it is revoked and removed. No request waits for either step.
 */
export default function createAppleGrants(deps) {
  const { db, clock, config, logger } = deps;
  const apple = createAppleApi(deps);
  const passes = pLimit(1);
  const grants = () => db("appleGrants");
  let isKeyMissed = Boolean(config.appleClientId && !config.appleKey);

  async function trade({ id, code }) {
    const refreshToken = await apple.refreshTokenOf(code);
    await grants().where({ id }).update({ code: null, refreshToken, tries: 0 });
    // The account may have been deleted meanwhile, and then it stays due.
    await grants().where({ id }).whereNotNull("userId").update({ dueAt: null });
  }

  async function revoke({ id, refreshToken }) {
    await apple.revoke(refreshToken);
    await grants().where({ id }).delete();
  }

  async function settle(grant) {
    const { id, code, since, dueAt, tries } = grant;
    const now = clock.now();
    const wait = retryWaitOf(tries, LONGEST_RETRY_MS);
    const isClaimed = await grants()
      .where({ id, dueAt, tries })
      .update({ dueAt: now + wait, tries: tries + 1 });
    if (!isClaimed) return;
    try {
      if (!config.appleKey) throw new Error("APPLE_KEY_FILE is not set");
      await (code ? trade(grant) : revoke(grant));
    } catch (error) {
      const isHopeless =
        error.message === "invalid_grant" ||
        now + wait > since + (code ? CODE_LIFE_MS : REVOKING_LIFE_MS);
      logger.warn(
        code
          ? "Apple gave no token by which to revoke a sign-in"
          : "Apple did not revoke a deleted account's sign-in",
        { error: error.message, willRetry: !isHopeless },
      );
      if (isHopeless) await grants().where({ id, code }).delete();
    }
  }

  async function settleDue() {
    if (isKeyMissed) {
      isKeyMissed = false;
      logger.warn(
        "Deleting an account can't revoke its Apple sign-in, as the App Store requires. Set APPLE_TEAM_ID, APPLE_KEY_ID and APPLE_KEY_FILE",
      );
    }
    const due = await grants()
      .where("dueAt", "<=", clock.now())
      .orderBy("dueAt")
      .limit(BATCH);
    await Promise.all(due.map(settle));
  }

  return {
    async keep(trx, userId, code) {
      if (!code || !config.appleKey) return;
      const now = clock.now();
      const grant = { id: newId(), userId, code, since: now, dueAt: now };
      await trx("appleGrants").insert(grant);
    },
    settleDue: () => passes(settleDue),
  };
}
