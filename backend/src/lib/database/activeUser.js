import { SIGN_IN_NEEDED, refuse } from "../../utils/refusals.js";
import { locking } from "./index.js";

/**
 * The row of a user who is about to write, held until the transaction ends, so
 * that nothing is left in the name of an account deleted or blocked meanwhile.
 * It is locked before any ride, always, which keeps deadlocks away.
 */
export default async function lockActiveUser(trx, id) {
  const active = { id, deletedAt: null, blockedAt: null };
  const user = await locking(trx("users").where(active)).first();
  return user ?? refuse(SIGN_IN_NEEDED);
}
