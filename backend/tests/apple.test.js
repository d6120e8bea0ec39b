import { once } from "node:events";
import { createServer } from "node:http";
import { SignJWT, UnsecuredJWT, exportJWK, generateKeyPair } from "jose";
import { closeAfterEach } from "./support/cleanup.js";
import { describeOnBoth } from "./support/postgres.js";
import { startTestServer } from "./support/testServer.js";

const CLIENT_ID = "test.example.rides";

describeOnBoth(
  "Apple sign-in, against keys that the test serves",
  (database) => {
    const keep = closeAfterEach();
    let keys, keyServer, keyStatus, server;

    beforeAll(async () => {
      keys = await generateKeyPair("RS256");
      const jwk = { ...(await exportJWK(keys.publicKey)), kid: "test" };
      keyServer = createServer((_req, res) =>
        res.writeHead(keyStatus).end(JSON.stringify({ keys: [jwk] })),
      );
      await once(keyServer.listen(0, "127.0.0.1"), "listening");
    });
    afterAll(() => keyServer.close());

    const start = async (env) =>
      keep(
        startTestServer({
          env: { ...(await database()), ...env },
          config: {
            appleKeysUrl: `http://127.0.0.1:${keyServer.address().port}`,
          },
        }),
      );
    beforeEach(async () => {
      keyStatus = 200;
      server = await start({ APPLE_CLIENT_ID: CLIENT_ID });
    });

    const claimsWith = (claims) => ({
      iss: "https://appleid.apple.com",
      aud: CLIENT_ID,
      sub: "000001.test",
      exp: Math.floor(Date.now() / 1000) + 600,
      ...claims,
    });
    const tokenOf = (claims, header, key = keys.privateKey) =>
      new SignJWT(claimsWith(claims))
        .setProtectedHeader({ alg: "RS256", kid: "test", ...header })
        .sign(key);
    const signIn = async (token) =>
      server.guest.post("/auth/apple", { identityToken: await token });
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
        new UnsecuredJWT(claimsWith()).encode(),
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

    test("keys that can't be fetched are a 503, until they can", async () => {
      keyStatus = 500;
      expect((await signIn(tokenOf())).status).toBe(503);
      keyStatus = 200;
      expect((await signIn(tokenOf())).status).toBe(200);
    });

    test("it is off without APPLE_CLIENT_ID", async () => {
      expect((await server.guest.get("/auth/methods")).body.apple).toBe(true);
      server = await start({});
      expect((await server.guest.get("/auth/methods")).body.apple).toBe(false);
      expect((await signIn(tokenOf())).body.code).toBe("appleOff");
    });
  },
);
