import { RATE_LIMITS } from "../src/config/limits.js";
import { closeAfterEach } from "./support/cleanup.js";
import { rideBody } from "./support/client.js";
import { allEndpoints } from "./support/endpoints.js";
import { createStraightLineRouting } from "./support/straightLineRouting.js";
import { startTestServer } from "./support/testServer.js";

const keep = closeAfterEach();
const start = (env, overrides) => keep(startTestServer({ env, overrides }));

test("every write but signing in and reporting, and all of /me, needs a token", async () => {
  const server = await start();
  const guarded = allEndpoints(server).filter(
    ({ method, path }) =>
      path.startsWith("/me") ||
      (method !== "GET" &&
        !/^\/auth\/(code|verify|apple)$|\/report$/.test(path)),
  );
  expect(guarded.length).toBeGreaterThan(14);
  for (const { method, path } of guarded) {
    for (const authorization of ["", "Bearer", "Bearer wrong"]) {
      const { status } = await fetch(server.url + path, {
        method,
        headers: { authorization },
      });
      expect([method, path, status]).toEqual([method, path, 401]);
    }
  }
});

test("ids and slugs follow no sequence", async () => {
  const rider = await (await start()).signIn();
  const rides = await Promise.all(
    Array.from({ length: 20 }, () => rider.postRide()),
  );
  for (const { id, shareSlug } of rides) {
    expect(`${id} ${rider.id} ${shareSlug}`).toMatch(
      /^(\w{8}-\w{4}-4\w{3}-\w{4}-\w{12} ){2}\w{10}$/,
    );
  }
  expect(new Set(rides.map((ride) => ride.shareSlug.slice(0, 6))).size).toBe(
    20,
  );
});

test("no reply shows a rider's address", async () => {
  const server = await start();
  const [a, b] = [await server.signIn(), await server.signIn()];
  const ride = await a.postRide();
  await b.join(ride);
  const paths = [
    `/rides/${ride.id}`,
    "/rides?lat=54.15&lng=-4.48",
    "/me",
    "/me/rides",
    "/me/notices",
  ];
  for (const path of paths)
    expect(JSON.stringify((await a.get(path)).body)).not.toContain(
      "example.test",
    );
});

test("links come from PUBLIC_URL, whatever the headers say", async () => {
  const server = await start({
    PUBLIC_URL: "http://club.local",
    TRUST_PROXY: "1",
  });
  const { id, shareSlug } = await (await server.signIn()).postRide();
  const headers = {
    "x-forwarded-host": "other.example.test",
    "x-forwarded-proto": "https",
  };
  const ride = await (
    await fetch(`${server.url}/rides/${id}`, { headers })
  ).json();
  expect(ride.shareUrl).toBe(`http://club.local/r/${shareSlug}`);
});

test("a JSON reply is not cached, sniffed or framed, and plain HTTP is not upgraded", async () => {
  const { headers } = await (await (await start()).signIn()).get("/me");
  expect(Object.fromEntries(headers)).toMatchObject({
    "cache-control": "no-store",
    "content-type": "application/json; charset=utf-8",
    "content-security-policy":
      "default-src 'none';base-uri 'none';form-action 'none';frame-ancestors 'none'",
    "x-content-type-options": "nosniff",
  });
  expect([
    headers.has("x-powered-by"),
    headers.has("strict-transport-security"),
  ]).toEqual([false, false]);

  const secure = await start({ PUBLIC_URL: "https://club.local" });
  expect(
    (await secure.guest.get("/health")).headers.has(
      "strict-transport-security",
    ),
  ).toBe(true);
});

test("logs hold route patterns, and no position, search, address or token", async () => {
  const server = await start({ LOG_LEVEL: "http" });
  const rider = await server.signIn("Planted Name", "planted@example.test");
  const ride = await rider.postRide({ title: "Planted title" });
  await rider.get(`/rides/${ride.id}?q=planted`);
  await rider.get("/planted");
  await server.db.schema
    .dropTable("signInCodes")
    .dropTable("rsvps")
    .dropTable("rideDetails")
    .dropTable("rides");
  await rider.get("/rides?lat=54.1234&lng=-4.4321");
  await rider.post("/auth/code", { email: rider.email });
  await server.close();

  expect(server.logs).toContainEqual(
    expect.objectContaining({ route: "/rides/:id", status: 200 }),
  );
  expect(server.logs).toContainEqual(
    expect.objectContaining({
      level: "error",
      route: "/auth/code",
      status: 503,
    }),
  );
  const secrets = ["planted", "54\\.1234", "4\\.4321", ride.id, rider.token];
  expect(JSON.stringify(server.logs)).not.toMatch(
    new RegExp(secrets.join("|"), "i"),
  );
});

test("a fault of ours is logged, and the reply says nothing of it", async () => {
  const route = () => Promise.reject(new Error("Inner detail"));
  const server = await start(
    {},
    { routing: { ...createStraightLineRouting(), route } },
  );
  const { status, body } = await (
    await server.signIn()
  ).post("/rides", rideBody(server.clock));
  expect([status, body.message]).toEqual([
    500,
    "Something went wrong on the server",
  ]);
  expect(server.logs[0].error).toContain("Inner detail");
});

describe("Rate limits", () => {
  /** How many calls of a flood got each status. */
  async function flood(count, call) {
    const tally = {};
    for (let i = 0; i < count; i++) {
      const { status } = await call(i);
      tally[status] = (tally[status] ?? 0) + 1;
    }
    return tally;
  }

  test("a flood of one kind is shed, while other riders on that Wi-Fi and other kinds go on", async () => {
    const server = await start({ RATE_LIMITS: "on" });
    const [a, b] = [await server.signIn(), await server.signIn()];
    const ride = await a.postRide();
    const body = { points: [ride.startPoint, ride.endPoint] };
    const { limit } = RATE_LIMITS.route;
    expect(await flood(limit + 5, () => a.post("/route", body))).toEqual({
      200: limit,
      429: 5,
    });

    const shed = await a.post("/route", body);
    expect(shed.body).toMatchObject({
      success: false,
      code: "tooManyRequests",
    });
    expect(Number(shed.headers.get("retry-after"))).toBeGreaterThan(0);
    expect((await b.post("/route", body)).status).toBe(200);
    expect((await a.get("/rides?lat=54&lng=-4")).status).toBe(200);
    expect((await a.get(`/public/rides/${ride.shareSlug}`)).status).toBe(200);
  });

  test("guessing at links is throttled, and reading a real one is not", async () => {
    const server = await start({ RATE_LIMITS: "on" });
    const rider = await server.signIn();
    const { shareSlug } = await rider.postRide();
    const { limit } = RATE_LIMITS.pageMiss;
    const open = (client, slug) => client.get(`/rides/by-slug/${slug}`);
    expect(await flood(limit + 5, () => open(server.guest, shareSlug))).toEqual(
      { 200: limit + 5 },
    );
    expect(await flood(limit + 5, (i) => open(server.guest, i))).toEqual({
      404: limit,
      429: 5,
    });
    expect((await server.guest.get("/public/rides/0000000000")).status).toBe(
      429,
    );
    expect((await open(server.guest, shareSlug)).status).toBe(200);
    expect((await open(rider, 0)).status).toBe(404);
  });

  test.each([
    ["off", 1],
    ["1", undefined],
  ])(
    "with TRUST_PROXY=%s, X-Forwarded-For counts only behind a proxy",
    async (TRUST_PROXY, shed) => {
      const { url } = await start({ RATE_LIMITS: "on", TRUST_PROXY });
      const tally = await flood(RATE_LIMITS.code.limit + 1, (i) =>
        fetch(`${url}/auth/code`, {
          method: "POST",
          headers: { "x-forwarded-for": `192.0.2.${i}` },
        }),
      );
      expect(tally[429]).toBe(shed);
    },
  );
});
