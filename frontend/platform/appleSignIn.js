import {
  AppleAuthenticationScope,
  formatFullName,
  signInAsync,
} from "expo-apple-authentication";
import { CryptoDigestAlgorithm, digestStringAsync } from "expo-crypto";
import { randomId } from "./ids";

const FAILED =
  "Apple sign-in didn't finish. Try again, or use your e-mail address";

/** Apple gives the name only the first time, and that try may not reach the server. */
const namesByUser = new Map();

function namesOf({ user, fullName }) {
  if (fullName?.givenName || fullName?.familyName) {
    namesByUser.set(user, [formatFullName(fullName), fullName.givenName]);
  }
  return namesByUser.get(user) ?? [];
}

/**
 * Shows Apple's sheet. Resolves to null when the rider closes it, and otherwise
 * to the `proof` for the server and the `names` they gave, the fullest first.
 */
export async function askApple() {
  const nonce = randomId();
  const { FULL_NAME, EMAIL } = AppleAuthenticationScope;
  try {
    const credential = await signInAsync({
      requestedScopes: [FULL_NAME, EMAIL],
      nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce),
    });
    const { identityToken, authorizationCode } = credential;
    return {
      proof: { identityToken, authorizationCode, nonce },
      names: namesOf(credential),
    };
  } catch (cause) {
    if (cause.code === "ERR_REQUEST_CANCELED") return null;
    throw new Error(FAILED, { cause });
  }
}
