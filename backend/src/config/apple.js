import { createPrivateKey } from "node:crypto";
import { readFileSync } from "node:fs";
import path from "node:path";

export const APPLE_ISSUER = "https://appleid.apple.com";

const KEY_SETTINGS = ["APPLE_TEAM_ID", "APPLE_KEY_ID", "APPLE_KEY_FILE"];

function readId(env, name) {
  if (/^[A-Z0-9]{10}$/.test(env[name])) return env[name];
  throw new Error(
    `Set ${name} to the 10 capitals and digits that Apple shows, not "${env[name]}".`,
  );
}

function readPrivateKey(file) {
  try {
    const key = createPrivateKey(readFileSync(file));
    if (key.asymmetricKeyDetails.namedCurve === "prime256v1") return key;
    throw new Error("it is another kind of key");
  } catch (cause) {
    throw new Error(
      `Set APPLE_KEY_FILE to the .p8 file of a Sign in with Apple key. It can't be read as one: ${cause.code ?? cause.message}`,
      { cause },
    );
  }
}

/** `{teamId, keyId, privateKey}`, by which the server proves itself to Apple, or null. */
export function readAppleKey(env, workDir) {
  if (!KEY_SETTINGS.some((name) => env[name])) return null;
  const missing = [...KEY_SETTINGS, "APPLE_CLIENT_ID"].filter(
    (name) => !env[name],
  );
  if (missing.length > 0) {
    throw new Error(
      `Apple's key is half set. Set ${missing.join(" and ")} too.`,
    );
  }
  return {
    teamId: readId(env, "APPLE_TEAM_ID"),
    keyId: readId(env, "APPLE_KEY_ID"),
    privateKey: readPrivateKey(path.resolve(workDir, env.APPLE_KEY_FILE)),
  };
}
