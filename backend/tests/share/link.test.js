import sharp from "sharp";
import { DAY, HOUR, toIso } from "#rules";
import { RATE_LIMITS } from "../../src/config/limits.js";
import { PLACES, bodyOf } from "../support/client.js";
import { createTestClock } from "../support/clock.js";
import {
  makeTempDir,
  removeDir,
  startTestServer,
} from "../support/testServer.js";
import { AWKWARD, textOf } from "./fixtures.js";

const UNKNOWN = "AbCdEfGh23";
const LINE_FILES = [
  "roadbook",
  "route.gpx",
  "track.gpx",
  "garmin.gpx",
  "drawing.json",
];
const FILES = [...LINE_FILES, "google", "ride.ics"];

let server;
let organizer;

beforeAll(async () => {
  server = await startTestServer({
    clock: createTestClock("2027-06-03T08:15:00Z"),
    env: { APPLE_APP_ID: "ABCDE12345.test.example.rides" },
  });
  organizer = await server.signIn("Planted Organizer");
});
afterAll(() => server.close());

const pathOf = (ride) => `/r/${ride.shareSlug}`;
const pageOf = (ride, from = server) => bodyOf(from.guest.get(pathOf(ride)));
const previewUrlIn = (html) => /"og:image" content="([^"]+)"/.exec(html)[1];
const pictureUrlsIn = (html) => [
  previewUrlIn(html),
  ...[...html.matchAll(/src(?:set)?="([^"]+\.webp)"/g)].map(
    (match) => server.url + match[1],
  ),
];
const bytesOf = async (reply) => Buffer.from(await reply.arrayBuffer());

describe("the page", () => {
  it("is kept from search engines, and may run only the server's own script", async () => {
    const { headers, body } = await server.guest.get(
      pathOf(await organizer.postRide()),
    );
    expect(headers.get("content-type")).toBe("text/html; charset=utf-8");
    expect(headers.get("x-robots-tag")).toContain("noindex");
    expect(body).toContain('<meta name="robots" content="noindex');
    const policy = headers.get("content-security-policy");
    expect(policy).toContain("default-src 'none'; script-src 'self';");
    expect(policy).not.toMatch(/unsafe|\*|https?:/);
  });

  it.each([
    ["en-GB,en;q=0.9", " mi"],
    ["de-DE,en-US;q=0.8", " km"],
    ["", " km"],
  ])("takes its units from Accept-Language %j", async (language, unit) => {
    const { shareUrl } = await organizer.postRide();
    const reply = await fetch(shareUrl, {
      headers: { "accept-language": language },
    });
    expect(await reply.text()).toContain(`${unit}</b> distance`);
    expect(reply.headers.get("vary")).toContain("Accept-Language");
  });

  it("shows a join, an edit and a cancel on the very next request", async () => {
    const ride = await organizer.postRide();
    const rider = await server.signIn();
    expect(await pageOf(ride)).toContain("<b>0</b> going");
    await rider.join(ride);
    expect(await pageOf(ride)).toContain("<b>1</b> going");
    await rider.leave(ride);
    expect(await pageOf(ride)).toContain("<b>0</b> going");

    const kickoffAt = toIso(Date.parse(ride.kickoffAt) + HOUR);
    await bodyOf(
      organizer.patch(`/rides/${ride.id}`, { kickoffAt, stops: [PLACES.peel] }),
    );
    expect(await pageOf(ride)).toContain("Now leaves 10:15, was 09:15");
    await bodyOf(organizer.post(`/rides/${ride.id}/cancel`, { reason: "Fog" }));
    expect(await pageOf(ride)).toMatch(/"og:title" content="Canceled: .*Fog/s);
    const calendar = await bodyOf(server.guest.get(`${pathOf(ride)}/ride.ics`));
    expect(calendar).toMatch(/SEQUENCE:3.*STATUS:CANCELLED/s);
  });

  it("answers 304 until the ride changes", async () => {
    const ride = await organizer.postRide();
    const etag = (await fetch(ride.shareUrl)).headers.get("etag");
    const headers = { "if-none-match": etag, "cache-control": "max-age=0" };
    expect((await fetch(ride.shareUrl, { headers })).status).toBe(304);
    await bodyOf(organizer.patch(`/rides/${ride.id}`, { title: "Renamed" }));
    expect((await fetch(ride.shareUrl, { headers })).status).toBe(200);
  });

  it("follows the clock, as does the JSON's status", async () => {
    const ride = await organizer.postRide();
    const status = async () =>
      (await bodyOf(server.guest.get(`/public/rides/${ride.shareSlug}`)))
        .status;
    expect([await status(), await pageOf(ride)]).toEqual([
      "scheduled",
      expect.stringContaining("It’s on"),
    ]);
    server.clock.advance(3 * DAY);
    expect(await pageOf(ride)).toContain("Under way");
    server.clock.advance(DAY);
    expect([await status(), await pageOf(ride)]).toEqual([
      "completed",
      expect.stringContaining("Finished"),
    ]);
    server.clock.advance(-4 * DAY);
  });

  it("keeps markup in any field as text", async () => {
    const ride = await organizer.postRide({
      title: AWKWARD,
      notes: AWKWARD,
      startPoint: { ...PLACES.douglas, name: AWKWARD },
      stops: [{ ...PLACES.peel, name: AWKWARD }],
    });
    await bodyOf(
      organizer.post(`/rides/${ride.id}/cancel`, { reason: AWKWARD }),
    );
    const html = await pageOf(ride);
    expect(html).toContain("&lt;b a=&quot;1&quot;&gt;&amp;amp;&#39;");
    expect(html).not.toMatch(/<b a|a="1"/);
  });
});

describe("privacy", () => {
  it("lets no name, address or id into anything a link gives", async () => {
    const ride = await organizer.postRide({ requestId: "planted-request" });
    const rider = await server.signIn("Planted Rider");
    await rider.join(ride);
    const page = await bodyOf(organizer.put("/me/page", { title: "Club" }));
    await bodyOf(organizer.patch(`/rides/${ride.id}`, { notes: "Full tanks" }));
    const urls = [
      `${server.url}/public/rides/${ride.shareSlug}`,
      ride.shareUrl,
      ...FILES.map((file) => `${ride.shareUrl}/${file}`),
      ...pictureUrlsIn(await pageOf(ride)),
    ];
    const secrets = [
      page.url.slice(-10),
      ride.id,
      organizer.id,
      organizer.email,
      rider.id,
      rider.email,
    ];
    for (const url of urls) {
      const reply = await fetch(url);
      expect(reply.status).toBe(200);
      const all =
        [...reply.headers] + (await reply.text()).replaceAll("\r\n ", "");
      expect(all).not.toMatch(/planted/i);
      for (const secret of secrets) expect(all).not.toContain(secret);
    }
  });

  it("still gives the spec's fields as JSON", async () => {
    const ride = await organizer.postRide({
      notes: "Full tanks",
      stops: [PLACES.peel],
    });
    const { title, kickoffAt, timezone, routePolyline, stops, notes } = ride;
    expect(
      await bodyOf(server.guest.get(`/public/rides/${ride.shareSlug}`)),
    ).toMatchObject({
      ...{ title, kickoffAt, timezone, routePolyline, stops, notes },
      goingCount: 0,
    });
  });
});

describe("the preview picture", () => {
  it("is 1200 by 630, under 300 KB, and answered directly", async () => {
    const url = previewUrlIn(await pageOf(await organizer.postRide()));
    const reply = await fetch(url, { redirect: "error" });
    const bytes = await bytesOf(reply);
    expect(await sharp(bytes).metadata()).toMatchObject({
      format: "jpeg",
      width: 1200,
      height: 630,
    });
    expect(bytes.length).toBeLessThan(300_000);
    expect(reply.headers.get("content-length")).toBe(String(bytes.length));
    expect(reply.headers.get("cache-control")).toContain("immutable");
  });

  it("moves with its content only, and its old address still answers", async () => {
    const ride = await organizer.postRide();
    const before = pictureUrlsIn(await pageOf(ride));
    const oldBytes = await bytesOf(await fetch(before[0]));
    await (await server.signIn()).join(ride);
    expect(pictureUrlsIn(await pageOf(ride))).toEqual(before);

    await bodyOf(organizer.patch(`/rides/${ride.id}`, { title: "Renamed" }));
    const [preview, ...maps] = pictureUrlsIn(await pageOf(ride));
    expect(preview).not.toBe(before[0]);
    expect(maps).toEqual(before.slice(1));
    const newBytes = await bytesOf(await fetch(preview));
    expect(newBytes.equals(oldBytes)).toBe(false);
    const old = await fetch(before[0]);
    expect(old.headers.get("cache-control")).toBe("no-cache");
    expect((await bytesOf(old)).equals(newBytes)).toBe(true);
  });
});

describe("downloads", () => {
  it.each([
    ["route.gpx", "application/gpx+xml", "2027-06-06-test-ride.gpx"],
    ["garmin.gpx", "application/gpx+xml", "2027-06-06-test-ride-garmin.gpx"],
    ["ride.ics", "text/calendar", "2027-06-06-test-ride.ics"],
  ])("%s needs no account and has a plain name", async (file, type, name) => {
    const { headers } = await server.guest.get(
      `${pathOf(await organizer.postRide())}/${file}`,
    );
    expect(headers.get("content-type")).toContain(type);
    expect(headers.get("content-disposition")).toBe(
      `attachment; filename="${name}"`,
    );
  });
});

it.each([
  ["en-US,en", /Meet 8:45 AM\\, leave 9:15 AM\. \d+ mi\\,/],
  ["de", /Meet 08:45\\, leave 09:15\. \d+ km\\,/],
  ["*", /Meet 08:45\\, leave 09:15\. \d+ km \(\d+ mi\)/],
])("words a calendar file for the language %j", async (language, words) => {
  const { shareUrl } = await organizer.postRide({ meetMinutes: 30 });
  await fetch(`${shareUrl}/ride.ics`);
  const reply = await fetch(`${shareUrl}/ride.ics`, {
    headers: { "accept-language": language },
  });
  expect((await reply.text()).replaceAll("\r\n ", "")).toMatch(words);
  expect(reply.headers.get("vary")).toContain("Accept-Language");
});

it("tells iOS to open ride links, but not their files, in the app", async () => {
  const { applinks } = await bodyOf(
    server.guest.get("/.well-known/apple-app-site-association"),
  );
  expect(applinks.details).toEqual([
    {
      appIDs: ["ABCDE12345.test.example.rides"],
      components: [{ "/": "/r/*/?*", exclude: true }, { "/": "/r/*" }],
    },
  ]);
});

it("forgives the punctuation that a sentence leaves on a link", async () => {
  const { shareSlug } = await organizer.postRide();
  const page = await bodyOf(organizer.put("/me/page", { title: "Club" }));
  for (const path of [
    `/r/${shareSlug}`,
    `/r/${shareSlug}/roadbook`,
    `/public/rides/${shareSlug}`,
    `/rides/by-slug/${shareSlug}`,
    new URL(page.url).pathname,
  ]) {
    for (const ending of [".", "),", "”", "%", "!?"]) {
      const { status } = await server.guest.get(path + ending);
      expect([path, ending, status]).toEqual([path, ending, 200]);
    }
  }
});

it("tells a signed-in reader their own part in a ride, and nobody else's", async () => {
  const ride = await organizer.postRide();
  const [rider, other] = [await server.signIn(), await server.signIn()];
  const roleOf = async (client, slug = ride.shareSlug) =>
    (await bodyOf(client.get(`/me/role/${slug}`))).role;
  await rider.join(ride);
  expect(
    await Promise.all([organizer, rider, other].map((each) => roleOf(each))),
  ).toEqual(["organizer", "going", null]);
  await rider.leave(ride);
  expect([await roleOf(rider), await roleOf(rider, UNKNOWN)]).toEqual([
    null,
    null,
  ]);
});

it("offers nothing that is gone, once the organizer's account is", async () => {
  const leaver = await server.signIn();
  const ride = await leaver.postRide({ notes: "Ring me", meetMinutes: 15 });
  await bodyOf(leaver.delete("/me"));
  const html = await pageOf(ride);
  expect(textOf(html)).toMatch(/This ride was canceled.*deleted their account/);
  expect(html).not.toMatch(
    /Ring me|Douglas|Timetable|Join this|Navigate|Back about|<img/,
  );
  const offered = [...html.matchAll(/href="(\/r\/[^"]+)"/g)].map(
    ([, path]) => path,
  );
  expect(offered).toEqual([]);
  expect(await bodyOf(server.guest.get(`${pathOf(ride)}/ride.ics`))).toContain(
    "CANCELLED",
  );
  for (const file of LINE_FILES) {
    expect((await server.guest.get(`${pathOf(ride)}/${file}`)).status).toBe(
      404,
    );
  }
  expect(
    await bodyOf(server.guest.get(`/public/rides/${ride.shareSlug}`)),
  ).toMatchObject({ cues: [], mapsLinks: [], host: null });
});

describe("a link that leads nowhere", () => {
  it.each([
    `/r/${UNKNOWN}`,
    "/r/%00",
    "/r",
    "/r/",
    "/r/%E0%A4%A",
    "/r/AbCd",
    `/r/${UNKNOWN}/no/such/thing`,
    `/r/${UNKNOWN}/roadbook`,
    `/r/${UNKNOWN}/route.gpx`,
    `/r/${UNKNOWN}/preview.1.jpg`,
    `/public/rides/${UNKNOWN}`,
  ])("%s is a 404", async (path) => {
    const { status, headers, body } = await server.guest.get(path);
    expect(status).toBe(404);
    expect(headers.get("content-type")).toContain(
      path.startsWith("/r") ? "text/html" : "application/json",
    );
    expect(JSON.stringify(body)).toContain("Ride not found");
  });

  it("leads back to the ride, from under a good link", async () => {
    const path = pathOf(await organizer.postRide());
    const { status, body } = await server.guest.get(`${path}/roadb`);
    expect(status).toBe(404);
    expect(body).toContain(`href="${path}"`);
  });

  it("is a 503 when the database is at fault, and recovers", async () => {
    const ride = await organizer.postRide();
    const rename = (from, to) => server.db.schema.renameTable(from, to);
    await rename("rides", "ridesAway");
    const page = await server.guest.get(pathOf(ride));
    await rename("ridesAway", "rides");
    expect(page.status).toBe(503);
    expect(page.body).toContain("not your link");
    expect(page.body).not.toContain("not found");
    expect(await pageOf(ride)).toContain("Test ride");
  });
});

describe("with a second server on the same data", () => {
  let dataDir;
  let pair;

  beforeAll(async () => {
    dataDir = await makeTempDir();
    const env = { DATA_DIR: dataDir, RATE_LIMITS: "on" };
    pair = [await startTestServer({ env }), await startTestServer({ env })];
  });
  afterAll(async () => {
    for (const each of pair) await each.close();
    await removeDir(dataDir);
  });

  it("shows on one what was changed on the other", async () => {
    const author = await pair[0].signIn();
    const ride = await author.postRide();
    expect(await pageOf(ride, pair[1])).toContain("Test ride");
    await bodyOf(author.patch(`/rides/${ride.id}`, { title: "Renamed" }));
    expect(await pageOf(ride, pair[1])).toContain("Renamed");
  });

  it("has no app links unless they are configured", async () => {
    const { status } = await pair[1].guest.get(
      "/.well-known/apple-app-site-association",
    );
    expect(status).toBe(404);
  });

  it("throttles misses, whichever address they come by, and still opens every good link", async () => {
    const author = await pair[0].signIn();
    const { shareSlug } = await author.postRide();
    const { url } = await bodyOf(author.put("/me/page", { title: "Club" }));
    const pathsOf = (slug, pageSlug) => [
      `/r/${slug}`,
      `/r/${slug}/route.gpx`,
      `/r/${slug}/map.1.webp`,
      `/public/rides/${slug}`,
      `/rides/by-slug/${slug}`,
      `/p/${pageSlug}`,
      `/p/${pageSlug}/rides.ics`,
    ];
    const statusOf = async (path) => (await pair[0].guest.get(path)).status;
    const bad = pathsOf(UNKNOWN, UNKNOWN);
    for (let i = 0; i < RATE_LIMITS.pageMiss.limit; i++) {
      expect(await statusOf(bad[i % bad.length])).toBe(404);
    }
    for (const path of bad) expect(await statusOf(path)).toBe(429);
    for (const path of pathsOf(shareSlug, url.slice(-10))) {
      expect(await statusOf(path)).toBe(200);
    }
    const { body, headers } = await pair[0].guest.get(bad[0]);
    expect(body).toContain("Ride not found");
    expect(Number(headers.get("retry-after"))).toBeGreaterThan(0);
  });
});
