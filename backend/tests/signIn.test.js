import { DAY, MINUTE } from "#rules";
import { TABLES } from "../src/migrations/index.js";
import { bodyOf } from "./support/client.js";
import { createTestClock } from "./support/clock.js";
import { describeOnBoth } from "./support/postgres.js";
import { startTestServer } from "./support/testServer.js";

const EMAIL = "rider-a@example.test";
const WRONG = "1";

describeOnBoth("Sign-in by e-mail code", (database) => {
  let server, clock;
  beforeEach(async () => {
    clock = createTestClock("2027-03-01T12:00:00Z");
    server = await startTestServer({
      clock,
      env: { ...(await database()), RATE_LIMITS: "on" },
    });
  });
  afterEach(() => server.close());

  async function askForCode(email = EMAIL) {
    await bodyOf(server.guest.post("/auth/code", { email }));
    return server.codeFor(email);
  }
  const verify = (code, email = EMAIL) =>
    server.guest.post("/auth/verify", { email, code });
  const statusOf = async (code) => (await verify(code)).status;
  const guess = (times) =>
    Promise.all(Array.from({ length: times }, () => verify(WRONG)));
  const everythingStored = async () =>
    JSON.stringify(await Promise.all(TABLES.map((table) => server.db(table))));

  test("the reply has no code, and is the same for a known address", async () => {
    const known = await server.signIn();
    for (const email of [known.email, EMAIL]) {
      const { status, body } = await server.guest.post("/auth/code", { email });
      expect([status, body]).toEqual([202, { success: true }]);
    }
  });

  test("a code has six digits, works once, and only for its address", async () => {
    const code = await askForCode();
    await askForCode("rider-b@example.test");
    expect(code).toMatch(/^\d{6}$/);
    expect((await verify(code, "rider-b@example.test")).status).toBe(400);
    const statuses = await Promise.all([code, code, code].map(statusOf));
    expect(statuses.sort()).toEqual([200, 400, 400]);
  });

  test("an address's case and a code's spaces don't matter", async () => {
    const { id } = await server.signIn("Rider A", EMAIL);
    const code = await askForCode();
    const { body } = await verify(
      `${code.slice(0, 3)} ${code.slice(3)}`,
      " Rider-A@Example.test",
    );
    expect(body.user).toMatchObject({ id, displayName: "Rider A" });
  });

  test("a code lasts ten minutes", async () => {
    for (const [age, status] of [
      [10 * MINUTE - 1, 200],
      [10 * MINUTE, 400],
    ]) {
      const code = await askForCode();
      clock.advance(age);
      expect(await statusOf(code)).toBe(status);
    }
  });

  test("a code takes five tries, even when they race", async () => {
    for (const [wrongTries, status] of [
      [4, 200],
      [5, 400],
    ]) {
      const code = await askForCode();
      await guess(wrongTries);
      expect(await statusOf(code)).toBe(status);
    }
  });

  test("after 20 wrong tries in a day the code is long, and no stranger can spend it", async () => {
    let short;
    for (let i = 0; i < 5; i++) {
      short = await askForCode();
      expect(short).toHaveLength(6);
      await guess(4);
    }
    expect(await statusOf(short)).toBe(400);

    const long = await askForCode();
    expect(long).toHaveLength(24);
    await guess(30);
    await askForCode();
    expect(await statusOf(long)).toBe(200);

    expect(await askForCode()).toHaveLength(24);
    clock.advance(DAY);
    expect(await askForCode()).toHaveLength(6);
  });

  test("a mailbox can't be flooded, and still holds a code that works", async () => {
    for (let i = 0; i < 30; i++) await askForCode();
    expect(server.mails).toHaveLength(5);
    clock.advance(10 * MINUTE);
    await Promise.all(Array.from({ length: 30 }, () => askForCode()));
    expect(server.mails).toHaveLength(6);
    expect(await statusOf(server.codeFor(EMAIL))).toBe(200);
  });

  test("neither a code nor a token is stored", async () => {
    const code = await askForCode();
    expect(await everythingStored()).not.toMatch(new RegExp(`\\b${code}\\b`));
    const { token } = (await verify(code)).body;
    expect(token).toMatch(/^[\w-]{43}$/);
    expect(await everythingStored()).not.toContain(token);
  });

  test("sign-out ends one session, and time ends the rest", async () => {
    const phone = await server.signIn("Rider A", EMAIL);
    const laptop = await server.signIn("Rider A", EMAIL);
    await phone.post("/auth/sign-out");
    clock.advance(180 * DAY - 1);
    expect([
      (await phone.get("/me")).status,
      (await laptop.get("/me")).status,
    ]).toEqual([401, 200]);
    clock.advance(1);
    expect((await laptop.get("/me")).status).toBe(401);

    clock.advance(1);
    await server.services.auth.prune();
    expect([
      await server.db("sessions"),
      await server.db("signInCodes"),
    ]).toEqual([[], []]);
  });

  test("deleting an account erases its address, name, sessions, devices and queued mail", async () => {
    const leaver = await server.signIn("Planted Name", EMAIL);
    const other = await server.signIn();
    await leaver.put("/me/device", { token: "device-1", platform: "ios" });
    await leaver.join(await other.postRide());
    await other.join(await leaver.postRide());
    await bodyOf(leaver.delete("/me"));

    expect(await everythingStored()).not.toMatch(/Planted Name|rider-a@/);
    for (const table of ["sessions", "devices", "rsvps", "notices"]) {
      expect(await server.db(table).where({ userId: leaver.id })).toEqual([]);
    }
  });
});
