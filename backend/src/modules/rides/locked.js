import lockActiveUser from "../../lib/database/activeUser.js";
import { transact } from "../../lib/database/index.js";
import { isId } from "../../utils/ids.js";
import { refuse } from "../../utils/refusals.js";
import { RIDE_NOT_FOUND } from "./refusals.js";
import { lockRides } from "./store.js";

/**
 * Runs `work(trx, ride, user)` in a transaction that holds both the user and
 * the ride, provided that `whyNot`, one of the rules, then allows it.
 */
export default function withLockedRide(
  { db, clock, viewOf },
  { id, userId, whyNot },
  work,
) {
  return transact(db, async (trx) => {
    const user = await lockActiveUser(trx, userId);
    const [ride] = isId(id) ? await lockRides(trx, { id }) : [];
    refuse(ride ? whyNot(viewOf(ride), userId, clock.now()) : RIDE_NOT_FOUND);
    return work(trx, ride, user);
  });
}
