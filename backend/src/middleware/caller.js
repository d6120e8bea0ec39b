/**
 * Who a slow call is for, so that work is shared fairly between accounts.
 *
 * @typedef {object} Caller
 * @property {string} [accountId]
 * @property {AbortSignal} [signal] Aborts when they hang up unanswered.
 */

/** @returns {Caller} */
export default function callerOf(req, res) {
  const control = new AbortController();
  res.once("close", () => res.writableFinished || control.abort());
  return { accountId: req.user?.id, signal: control.signal };
}
