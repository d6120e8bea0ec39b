import { SignJWT } from "jose";
import { APPLE_ISSUER } from "../../config/apple.js";

const TIMEOUT_MS = 10_000;
const SECRET_LIFE_SECONDS = 300;

/** The calls of the Sign in with Apple REST API. A refusal's message is Apple's `error`. */
export default function createAppleApi({ config, clock }) {
  function clientSecret() {
    const { teamId, keyId, privateKey } = config.appleKey;
    const now = Math.floor(clock.now() / 1000);
    return new SignJWT()
      .setProtectedHeader({ alg: "ES256", kid: keyId })
      .setIssuer(teamId)
      .setSubject(config.appleClientId)
      .setAudience(APPLE_ISSUER)
      .setIssuedAt(now)
      .setExpirationTime(now + SECRET_LIFE_SECONDS)
      .sign(privateKey);
  }

  async function post(path, fields) {
    const reply = await fetch(config.appleUrl + path, {
      method: "POST",
      body: new URLSearchParams({
        client_id: config.appleClientId,
        client_secret: await clientSecret(),
        ...fields,
      }),
      redirect: "error",
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    // A revocation's reply has no body, and a fault's may not be JSON.
    const body = await reply.json().catch(() => ({}));
    if (reply.ok) return body;
    throw new Error(body.error ?? `status ${reply.status}`);
  }

  return {
    async refreshTokenOf(code) {
      const fields = { code, grant_type: "authorization_code" };
      const { refresh_token: token } = await post("/auth/token", fields);
      if (!token) throw new Error("no refresh token");
      return token;
    },
    revoke: (token) =>
      post("/auth/revoke", { token, token_type_hint: "refresh_token" }),
  };
}
