import { transact } from "../../lib/database/index.js";
import { SIGN_IN_NEEDED, refuse } from "../../utils/refusals.js";
import createAppleCheck from "./apple.js";
import createAppleGrants from "./appleGrants.js";
import createCodes from "./codes.js";
import createSealing from "./sealing.js";
import createSessions from "./sessions.js";

const WRONG_CODE = {
  status: 400,
  code: "wrongCode",
  message: "That code is wrong or has expired. Check it, or ask for a new one",
};
const MAIL_FAILING = {
  status: 503,
  code: "mailFailing",
  message:
    "This server can't send e-mail just now. Try again in a few minutes, and tell your club if it goes on",
};

export const USES = ["db", "clock", "config", "mailer", "logger", "users"];

export default function createAuthService(deps) {
  const { db, users, config, mailer } = deps;
  const codes = createCodes(deps);
  const sessions = createSessions(deps);
  const { seal, unseal } = createSealing(deps);
  const checkAppleToken = createAppleCheck(deps);
  const appleGrants = createAppleGrants(deps);

  async function signIn(trx, identity) {
    const user = await users.admit(trx, identity);
    return { token: await sessions.open(trx, user.id), user };
  }

  return {
    methods: () => ({
      apple: Boolean(config.appleClientId),
      mail: Boolean(config.smtpUrl),
    }),

    async requestCode(email) {
      // Read first, so that this address has no say in the answer. Its mail is
      // still tried, which is how a relay that refused everything is seen to work.
      const isMailFailing = mailer.isFailing?.();
      await codes.request(email);
      if (isMailFailing) refuse(MAIL_FAILING);
    },

    async signInWithCode({ email, code }) {
      // Refused outside the transaction, which must commit to count the try.
      const session = await transact(db, async (trx) =>
        (await codes.redeem(trx, email, code)) ? signIn(trx, { email }) : null,
      );
      return session ?? refuse(WRONG_CODE);
    },

    async signInWithApple({ authorizationCode, ...proof }) {
      const identity = await checkAppleToken(proof);
      return transact(db, async (trx) => {
        const session = await signIn(trx, identity);
        await appleGrants.keep(trx, session.user.id, authorizationCode);
        return session;
      });
    },
    settleWithApple: appleGrants.settleDue,

    userOfToken: sessions.userOfToken,
    sealToken: seal,

    /** The session of a sealed token, unless it has ended. */
    async recover(sealed) {
      const token = sealed && (await unseal(sealed));
      const { id } =
        (await sessions.userOfToken(token)) ?? refuse(SIGN_IN_NEEDED);
      return { token, user: await users.find(id) };
    },

    signOut: (user) => sessions.revoke(user.sessionId),

    deliverDue: codes.deliverDue,
    async prune() {
      await codes.prune();
      await sessions.prune();
    },
    close: codes.close,
  };
}
