import { generateKeyPairSync, randomUUID } from "node:crypto";
import { once } from "node:events";
import { writeFile } from "node:fs/promises";
import path from "node:path";
import express from "express";
import { SignJWT, exportJWK, jwtVerify } from "jose";
import { MINUTE } from "#rules";
import { makeTempDir, removeDir } from "./testServer.js";

const ISSUER = "https://appleid.apple.com";
const [TEAM_ID, KEY_ID] = ["TEAM123456", "KEY1234567"];
const LONGEST_SECRET_SECONDS = 15_777_000;

const CLIENT_ID = "test.example.rides";

const appleKeys = generateKeyPairSync("rsa", { modulusLength: 2048 });

/** Writes a key as Apple's download has it, and gives its public half. */
export async function writeDeveloperKey(file, namedCurve = "P-256") {
  const { privateKey, publicKey } = generateKeyPairSync("ec", { namedCurve });
  await writeFile(file, privateKey.export({ type: "pkcs8", format: "pem" }));
  return publicKey;
}

/**
 * A stand-in for Apple on loopback, written from the REST API's pages on token
 * validation, token revocation, the client secret and ErrorResponse. `env` and
 * `keyEnv` are the settings that use it, and `liveTokens` is not yet revoked. Set
 * `fault` to a status for every call to fail with, or `hold` to stall them.
 */
export async function startAppleServer(clock) {
  const dir = await makeTempDir();
  const keyFile = path.join(dir, `AuthKey_${KEY_ID}.p8`);
  const developerKey = await writeDeveloperKey(keyFile);
  const codes = new Map();
  const refuse = (res, error) => res.status(400).json({ error });

  async function isOurClient({ client_id: id, client_secret: secret }) {
    const { payload, protectedHeader } = await jwtVerify(secret, developerKey, {
      algorithms: ["ES256"],
      issuer: TEAM_ID,
      audience: ISSUER,
      subject: CLIENT_ID,
      requiredClaims: ["iat", "exp"],
      currentDate: new Date(clock.now()),
    });
    const isShort = payload.exp - clock.now() / 1000 <= LONGEST_SECRET_SECONDS;
    return id === CLIENT_ID && protectedHeader.kid === KEY_ID && isShort;
  }

  async function admitClient({ body, path: call }, res, next) {
    apple.calls.push(call);
    await apple.hold;
    if (!body?.client_id || !body.client_secret)
      return refuse(res, "invalid_request");
    if (await isOurClient(body).catch(() => false)) return next();
    refuse(res, "invalid_client");
  }

  function tradeCode({ body: { code, grant_type: grantType } }, res) {
    if (grantType !== "authorization_code")
      return refuse(res, "unsupported_grant_type");
    const isLive = codes.get(code) > clock.now();
    codes.delete(code);
    if (!isLive) return refuse(res, "invalid_grant");
    const token = `r.${randomUUID()}`;
    apple.liveTokens.add(token);
    res.json({
      access_token: `a.${randomUUID()}`,
      token_type: "Bearer",
      expires_in: 3600,
      refresh_token: token,
    });
  }

  // A token that is unknown gets a 200 too.
  function revoke({ body: { token, token_type_hint: hint } }, res) {
    if (!token) return refuse(res, "invalid_request");
    if (hint === "refresh_token") apple.liveTokens.delete(token);
    res.end();
  }

  const jwk = { ...(await exportJWK(appleKeys.publicKey)), kid: "test" };
  const server = express()
    .use((_req, res, next) =>
      apple.fault ? res.status(apple.fault).send("<p>Down</p>") : next(),
    )
    .get("/auth/keys", (_req, res) => res.json({ keys: [jwk] }))
    .use(express.urlencoded(), admitClient)
    .post("/auth/token", tradeCode)
    .post("/auth/revoke", revoke)
    .listen(0, "127.0.0.1");
  await once(server, "listening");

  const claimsWith = (claims) => ({
    iss: ISSUER,
    aud: CLIENT_ID,
    sub: "000001.test",
    exp: Math.floor(clock.now() / 1000) + 600,
    ...claims,
  });

  const apple = {
    env: {
      APPLE_URL: `http://127.0.0.1:${server.address().port}`,
      APPLE_CLIENT_ID: CLIENT_ID,
    },
    keyEnv: {
      APPLE_TEAM_ID: TEAM_ID,
      APPLE_KEY_ID: KEY_ID,
      APPLE_KEY_FILE: keyFile,
    },
    calls: [],
    liveTokens: new Set(),
    claimsWith,
    identityTokenOf: (claims, header, key = appleKeys.privateKey) =>
      new SignJWT(claimsWith(claims))
        .setProtectedHeader({ alg: "RS256", kid: "test", ...header })
        .sign(key),
    /** Good for one use, within five minutes. */
    newCode() {
      const code = `c.${randomUUID()}`;
      codes.set(code, clock.now() + 5 * MINUTE);
      return code;
    },
    async close() {
      server.close().closeAllConnections();
      await removeDir(dir);
    },
  };
  return apple;
}
