import { hash } from "node:crypto";
import { createRemoteJWKSet, errors, jwtVerify } from "jose";
import { FIELDS, check } from "#rules";
import { APPLE_ISSUER } from "../../config/apple.js";
import { refuse } from "../../utils/refusals.js";

const OFF = {
  status: 404,
  code: "appleOff",
  message: "This server doesn't offer Apple sign-in",
};
const REJECTED = {
  status: 401,
  code: "appleRejected",
  message: "Apple didn't confirm this sign-in. Try again",
};
const UNREACHABLE = {
  status: 503,
  code: "appleUnreachable",
  message: "Can't reach Apple just now. Try again, or use your e-mail address",
};

const SHA_256 = /^[0-9a-f]{64}$/;

const isTokensFault = (error) =>
  error instanceof errors.JWKSNoMatchingKey ||
  error instanceof errors.JWKSMultipleMatchingKeys;

function verifiedEmailOf({ email, email_verified: verified }) {
  const { value, message } = check(FIELDS.email.required(), email);
  return String(verified) === "true" && !message ? value : null;
}

/**
 * The app gives Apple its nonce's SHA-256, so that a token can't be used by
 * someone who has only the token. Any other claim is the nonce itself.
 */
function isNonceOf({ nonce: claim }, nonce) {
  if (claim === undefined) return true;
  if (nonce === undefined) return false;
  return claim === (SHA_256.test(claim) ? hash("sha256", nonce) : nonce);
}

/** Gives a function from Apple's identity token and its nonce to `{appleSubject, email}`. */
export default function createAppleCheck({ config, clock }) {
  const keys = createRemoteJWKSet(new URL(config.appleKeysUrl));

  return async ({ identityToken, nonce }) => {
    if (!config.appleClientId) refuse(OFF);
    let refusal = REJECTED;
    const keyOf = (header, token) =>
      keys(header, token).catch((error) => {
        if (!isTokensFault(error)) refusal = UNREACHABLE;
        throw error;
      });
    const { payload } = await jwtVerify(identityToken, keyOf, {
      algorithms: ["RS256"],
      issuer: APPLE_ISSUER,
      audience: config.appleClientId,
      requiredClaims: ["sub", "exp"],
      currentDate: new Date(clock.now()),
    }).catch(() => refuse(refusal));
    if (!isNonceOf(payload, nonce)) refuse(REJECTED);
    return { appleSubject: payload.sub, email: verifiedEmailOf(payload) };
  };
}
