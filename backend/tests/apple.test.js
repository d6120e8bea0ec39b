import { hash } from "node:crypto";
import { UnsecuredJWT, generateKeyPair } from "jose";
import { DAY, HOUR, MINUTE } from "#rules";
import { startAppleServer } from "./support/appleServer.js";
import { closeAfterEach } from "./support/cleanup.js";
import { bodyOf, clientOf } from "./support/client.js";
import { createTestClock } from "./support/clock.js";
import { describeOnBoth } from "./support/postgres.js";
import { startTestServer } from "./support/testServer.js";
import { waitFor } from "./support/waitFor.js";

describeOnBoth("Apple sign-in, against a stand-in", (database) => {
  const keep = closeAfterEach();
  let apple, clock, server;

  async function start(env) {
    server = await keep(
      startTestServer({ clock, env: { ...(await database()), ...env } }),
    );
  }
  beforeEach(async () => {
    clock = createTestClock(Date.now());
    apple = await keep(startAppleServer(clock));
  });

  const tokenOf = (...parts) => apple.identityTokenOf(...parts);
  const signIn = async (token, more) =>
    server.guest.post("/auth/apple", { identityToken: await token, ...more });
  const warnings = () => server.logs.filter(({ level }) => level === "warn");

  describe("with APPLE_CLIENT_ID alone", () => {
    beforeEach(() => start(apple.env));

    const userIdOf = async (claims) =>
      (await signIn(tokenOf(claims))).body.user.id;

    test("one Apple id is one account", async () => {
      const { status, body } = await signIn(tokenOf());
      expect([status, body.user.displayName]).toEqual([200, null]);
      expect(await server.services.auth.userOfToken(body.token)).toMatchObject({
        id: body.user.id,
      });
      expect(await userIdOf()).toBe(body.user.id);
      expect(await userIdOf({ sub: "000002.test" })).not.toBe(body.user.id);
    });

    test("only a verified address joins an existing account", async () => {
      const { id, email } = await server.signIn();
      expect(
        await userIdOf({ sub: "000002.test", email, email_verified: "false" }),
      ).not.toBe(id);
      expect(await userIdOf({ email, email_verified: "true" })).toBe(id);
      expect(await userIdOf()).toBe(id);
    });

    test("signature, algorithm, issuer, audience and expiry are all checked", async () => {
      const tokens = [
        tokenOf({}, {}, (await generateKeyPair("RS256")).privateKey),
        tokenOf({}, { kid: "unknown" }),
        tokenOf({}, { alg: "HS256" }, new Uint8Array(32)),
        new UnsecuredJWT(apple.claimsWith()).encode(),
        tokenOf({ iss: "https://issuer.example.test" }),
        tokenOf({ aud: "test.example.other" }),
        tokenOf({ exp: 1 }),
        tokenOf({ exp: undefined }),
        tokenOf({ sub: undefined }),
        "not a token",
      ];
      for (const token of tokens)
        expect((await signIn(token)).body.code).toBe("appleRejected");
    });

    test("a token's nonce must match, and a hashed one can't be copied from the token", async () => {
      const hashed = hash("sha256", "once");
      for (const [claim, nonce, status] of [
        [hashed, "once", 200],
        ["once", "once", 200],
        [undefined, "once", 200],
        [hashed, hashed, 401],
        [hashed, "twice", 401],
        [hashed, undefined, 401],
        ["once", "twice", 401],
        ["once", undefined, 401],
      ]) {
        const reply = await signIn(tokenOf({ nonce: claim }), { nonce });
        expect([claim, nonce, reply.status]).toEqual([claim, nonce, status]);
      }
    });

    test("keys that can't be fetched are a 503, until they can", async () => {
      apple.fault = 500;
      expect((await signIn(tokenOf())).status).toBe(503);
      apple.fault = null;
      expect((await signIn(tokenOf())).status).toBe(200);
    });

    test("a code is not kept, and the operator is told once what to set", async () => {
      await bodyOf(signIn(tokenOf(), { authorizationCode: apple.newCode() }));
      await server.services.auth.settleWithApple();
      expect([await server.db("appleGrants"), apple.calls]).toEqual([[], []]);
      expect(warnings()).toMatchObject([
        { message: expect.stringContaining("APPLE_KEY_FILE") },
      ]);
    });
  });

  test("it is off without APPLE_CLIENT_ID", async () => {
    await start(apple.env);
    expect((await server.guest.get("/auth/methods")).body.apple).toBe(true);
    await start({ APPLE_URL: apple.env.APPLE_URL });
    expect((await server.guest.get("/auth/methods")).body.apple).toBe(false);
    expect((await signIn(tokenOf())).body.code).toBe("appleOff");
  });

  describe("deleting the account", () => {
    beforeEach(() => start({ ...apple.env, ...apple.keyEnv }));

    async function riderOf(claims, authorizationCode = apple.newCode()) {
      const session = signIn(tokenOf(claims), { authorizationCode });
      return clientOf(server.url, (await bodyOf(session)).token);
    }
    async function settleAfter(millis = 0) {
      clock.advance(millis);
      await server.services.auth.settleWithApple();
    }
    const grants = () => server.db("appleGrants");

    test("revokes each of its tokens, and nobody else's", async () => {
      await riderOf({ sub: "000002.test" });
      await settleAfter();
      const others = [...apple.liveTokens];
      await riderOf();
      const rider = await riderOf();
      await settleAfter();
      await settleAfter(100 * DAY);
      expect(apple.liveTokens.size).toBe(3);

      await bodyOf(rider.delete("/me"));
      await settleAfter();
      expect([...apple.liveTokens]).toEqual(others);
      expect(await grants().pluck("refreshToken")).toEqual(others);
      expect(warnings()).toEqual([]);
    });

    test("waits for no answer from Apple, even in the middle of the trade", async () => {
      let release;
      apple.hold = new Promise((resolve) => (release = resolve));
      const rider = await riderOf();
      const trading = settleAfter();
      await waitFor(() => apple.calls.length > 0);
      await bodyOf(rider.delete("/me"));
      release();
      await trading;
      await settleAfter(MINUTE);
      expect(apple.calls).toEqual(["/auth/token", "/auth/revoke"]);
      expect([apple.liveTokens.size, await grants()]).toEqual([0, []]);
    });

    test("while Apple is down leaves only a nameless token, until Apple is back", async () => {
      const email = "leaver@example.test";
      const rider = await riderOf({ email, email_verified: true });
      await settleAfter();
      const [token] = apple.liveTokens;
      apple.fault = 503;
      await bodyOf(rider.delete("/me"));
      for (const wait of [0, MINUTE, DAY]) await settleAfter(wait);
      expect(await grants()).toMatchObject([
        { userId: null, code: null, refreshToken: token },
      ]);
      const kept = [await server.db("users"), server.logs];
      expect(JSON.stringify(kept)).not.toMatch(/leaver|000001\.test|"r\./);

      apple.fault = null;
      await settleAfter(HOUR);
      expect([apple.liveTokens.size, await grants()]).toEqual([0, []]);
    });

    test("gives the token up after 30 days of refusals, and says so", async () => {
      const rider = await riderOf();
      await settleAfter();
      server.config.appleKey.keyId = "WRONG12345";
      await bodyOf(rider.delete("/me"));
      await settleAfter();
      await settleAfter(29 * DAY);
      expect(await grants()).toHaveLength(1);
      await settleAfter(DAY);
      expect(await grants()).toEqual([]);
      expect(warnings().at(-1)).toMatchObject({
        error: "invalid_client",
        willRetry: false,
      });
    });

    test("a code is tried again while it lives, and a bad one is dropped", async () => {
      await riderOf({}, "not-from-apple");
      await settleAfter();
      expect(await grants()).toEqual([]);

      await riderOf();
      apple.fault = 500;
      await settleAfter();
      apple.fault = null;
      await settleAfter(MINUTE);
      expect(await grants().pluck("refreshToken")).toEqual([
        ...apple.liveTokens,
      ]);
      expect(apple.liveTokens.size).toBe(1);
    });
  });
});
