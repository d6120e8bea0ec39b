import { randomBytes } from "node:crypto";
import { DAY } from "#rules";
import { prepareRead } from "../../lib/database/index.js";
import { digestOf } from "../../utils/ids.js";

export const SESSION_LIFE_MS = 180 * DAY;

/** Sessions are stored under the hash of their token. */
export default function createSessions({ db, clock }) {
  const readSession = prepareRead(db, (arg) =>
    db("sessions")
      .select("userId as id", "id as sessionId")
      .where("id", arg("id"))
      .where("expiresAt", ">", arg("now")),
  );

  return {
    async open(trx, userId) {
      const token = randomBytes(32).toString("base64url");
      const expiresAt = clock.now() + SESSION_LIFE_MS;
      await trx("sessions").insert({ id: digestOf(token), userId, expiresAt });
      return token;
    },

    /** `{id, sessionId}` of the user whom a token signs in, or null. */
    async userOfToken(token) {
      if (typeof token !== "string") return null;
      const rows = await readSession({ id: digestOf(token), now: clock.now() });
      return rows[0] ?? null;
    },

    revoke: (id) => db("sessions").where({ id }).delete(),
    prune: () => db("sessions").where("expiresAt", "<", clock.now()).delete(),
  };
}
