import { MINUTE } from "#rules";
import { faultOf, logFieldsOf } from "./refusals.js";

const CHECK_AGAIN_MS = 30_000;
const REFUSALS_LAPSE_MS = 5 * MINUTE;
const ADDRESSES_REFUSED = 2;

/**
 * Knows whether all mail is failing, which no one address can make it believe.
 * That is when `connect()`, which names no address, fails, or when the relay
 * refuses the sender, or new mail to several addresses in a row.
 */
export default function createRelayWatch({ connect, clock, logger }) {
  const refused = new Set();
  let isSenderRefused = false;
  let refusedAt = -Infinity;
  let isUnreachable = false;
  let checkAt = -Infinity;
  let checking;

  function recover() {
    if (isUnreachable) logger.info("The mail server at SMTP_URL works again");
    isUnreachable = isSenderRefused = false;
    refused.clear();
  }

  async function tryConnecting() {
    try {
      await connect();
      if (isUnreachable) recover();
      checkAt = Infinity;
    } catch (error) {
      if (!isUnreachable) {
        logger.error(
          "The mail server at SMTP_URL can't be used. Mail waits until it can",
          logFieldsOf(error),
        );
      }
      isUnreachable = true;
      checkAt = clock.now() + CHECK_AGAIN_MS;
    }
  }

  /** Tries the relay if that is due: at the start, after a fault, and while it is down. */
  async function check() {
    if (clock.now() < checkAt) return;
    await (checking ??= tryConnecting().finally(() => (checking = null)));
  }

  return {
    check,
    sent: recover,

    async failed({ to, isRetry }, error) {
      if (faultOf(error) !== "relay") return;
      // Old mail that is stuck says nothing of the rest.
      if (!isRetry && refused.size < ADDRESSES_REFUSED) refused.add(to);
      if (error.command === "MAIL FROM") isSenderRefused = true;
      refusedAt = clock.now();
      if (!isUnreachable) checkAt = refusedAt;
      await check();
    },

    isFailing: () =>
      isUnreachable ||
      ((isSenderRefused || refused.size >= ADDRESSES_REFUSED) &&
        clock.now() < refusedAt + REFUSALS_LAPSE_MS),
  };
}
