import { locking, transact } from "../../lib/database/index.js";
import { digestOf, isId } from "../../utils/ids.js";
import { refuse } from "../../utils/refusals.js";
import { RIDE_NOT_FOUND } from "../rides/services.js";
import createReportMail, { takeDownCommandOf } from "./mail.js";

/** More of them would tell the operator nothing new. */
const WAITING_A_RIDE = 5;

export const USES = ["db", "clock", "config", "mailer", "logger", "rides"];

/** A report names no reporter, and is kept only until the operator has been mailed it. */
export default function createReportsService(deps) {
  const { db, clock, config, logger, rides } = deps;
  const mail = createReportMail(deps);

  /** Resolves to whether it is the only one of its ride that waits for a mail. */
  async function keep(trx, rideId, reason) {
    const ride = await locking(trx("rides").where({ id: rideId })).first("id");
    if (!ride) refuse(RIDE_NOT_FOUND);
    const waiting = await trx("reports").where({ rideId, mailId: null });
    if (waiting.length >= WAITING_A_RIDE) return false;
    const id = digestOf(`${rideId} ${reason}`);
    const added = await trx("reports")
      .insert({ id, rideId, reason, createdAt: clock.now() })
      .onConflict("id")
      .ignore()
      .returning("id");
    return added.length > 0 && waiting.length === 0;
  }

  return {
    async add(rideId, reason) {
      const [ride] = isId(rideId) ? await rides.findMany([rideId]) : [];
      if (!ride) refuse(RIDE_NOT_FOUND);
      if (!(await transact(db, (trx) => keep(trx, rideId, reason)))) return;
      logger.warn(
        config.contactEmail
          ? "A ride was reported"
          : "A ride was reported. Set CONTACT_EMAIL to be mailed the reasons",
        { takeDown: takeDownCommandOf(ride) },
      );
    },
    areMailed: Boolean(config.contactEmail),
    deliverDue: mail.deliverDue,
    close: mail.close,
  };
}
