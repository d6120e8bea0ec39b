import ICAL from "ical.js";
import sharp from "sharp";
import { DAY, HOUR, MINUTE, toIso } from "#rules";
import { closeAfterEach } from "../support/cleanup.js";
import { bodyOf } from "../support/client.js";
import { createTestClock } from "../support/clock.js";
import { describeOnBoth } from "../support/postgres.js";
import { startTestServer } from "../support/testServer.js";
import { AWKWARD, textOf } from "./fixtures.js";

const NOW = Date.parse("2027-06-03T08:15:00Z");
const keep = closeAfterEach();

/** A server with an organizer who has a page, and ways to read that page. */
async function setUp(env) {
  const clock = createTestClock(NOW);
  const server = await keep(startTestServer({ env, clock }));
  const organizer = await server.signIn("Planted Organizer");
  const retitle = (title) => bodyOf(organizer.put("/me/page", { title }));
  const { url } = await retitle("Sunday riders");
  const path = new URL(url).pathname;
  const html = () => bodyOf(server.guest.get(path));
  const feed = async () =>
    new ICAL.Component(
      ICAL.parse(await bodyOf(server.guest.get(`${path}/rides.ics`))),
    );
  return {
    ...{ server, organizer, retitle, url, path, html, feed },
    text: async () => textOf(await html()),
    post: (title, days, fields) =>
      organizer.postRide({
        title,
        kickoffAt: toIso(NOW + days * DAY),
        ...fields,
      }),
    edit: (ride, body) => bodyOf(organizer.patch(`/rides/${ride.id}`, body)),
    cancel: (ride, reason) =>
      bodyOf(organizer.post(`/rides/${ride.id}/cancel`, { reason })),
    events: async () =>
      (await feed())
        .getAllSubcomponents("vevent")
        .map((event) =>
          ["uid", "sequence", "status", "dtstart", "summary"].map((name) =>
            String(event.getFirstPropertyValue(name)),
          ),
        ),
  };
}

describeOnBoth("An organizer's page", (database) => {
  it("keeps its address through a new title, and loses it with a delete", async () => {
    const { server, organizer, retitle, url, path, text, post } = await setUp(
      await database(),
    );
    const ride = await post("Coast run", 3);
    const rideText = async () =>
      textOf(await bodyOf(server.guest.get(`/r/${ride.shareSlug}`)));
    expect(await rideText()).toContain("Hosted by Sunday riders");
    expect(await text()).toContain("Sunday riders");

    const renamed = { title: "Manx riders", url };
    expect(
      await Promise.all([retitle("Manx riders"), retitle("Manx riders")]),
    ).toEqual([renamed, renamed]);
    expect(await bodyOf(organizer.get("/me/page"))).toEqual(renamed);
    expect(await text()).toContain("Manx riders");
    expect(await rideText()).toContain("Hosted by Manx riders");
    expect((await (await server.signIn()).get("/me/page")).status).toBe(404);

    await bodyOf(organizer.delete("/me/page"));
    expect((await organizer.get("/me/page")).status).toBe(404);
    expect(await rideText()).not.toContain("Hosted by");
    expect((await retitle("Again")).url).not.toBe(url);
    for (const gone of [path, `${path}/rides.ics`, "/p/", "/p/%zz"]) {
      const { status, body } = await server.guest.get(gone);
      expect([status, body]).toEqual([
        404,
        expect.stringContaining("Page not found"),
      ]);
    }
  });

  it("has a feed that outlives its account, canceled and wordless, until its rides have passed", async () => {
    const { server, organizer, path, events, feed, post, edit, cancel } =
      await setUp(await database());
    const first = await post("Planted run", 3, { notes: "Planted notes" });
    await edit(first, { message: "Planted message" });
    await cancel(await post("Planted too", 5), "Planted reason");
    await post("Secret run", 4, { audience: "link" });
    const before = await events();
    await bodyOf(organizer.delete("/me"));

    const statusOf = async (address) =>
      (await server.guest.get(address)).status;
    const after = await events();
    expect(after.map(([uid, , status, start]) => [uid, status, start])).toEqual(
      before.map(([uid, , , start]) => [uid, "CANCELLED", start]),
    );
    after.forEach(([, sequence], i) =>
      expect(Number(sequence)).toBeGreaterThan(Number(before[i][1])),
    );
    expect(JSON.stringify(await feed())).not.toMatch(/Planted|Sunday riders/);
    // Its pauses are erased, so any finish would be a false one.
    expect(JSON.stringify(await feed())).not.toContain("Back about");
    expect(await statusOf(path)).toBe(404);
    server.clock.advance(5 * DAY);
    expect(await statusOf(`${path}/rides.ics`)).toBe(200);
    server.clock.advance(3 * DAY);
    expect(await statusOf(`${path}/rides.ics`)).toBe(404);
  });

  it("has a feed that follows a change, a cancel and a ride's leaving", async () => {
    const { feed, events, post, edit, cancel } = await setUp(await database());
    const [a, b] = [await post("Coast run", 3), await post("Hill run", 4)];
    await post("Secret run", 5, { audience: "link" });
    const [uidA, uidB] = [a, b].map(
      (ride) => `${ride.shareSlug}@ride-organizer`,
    );
    expect(await events()).toEqual([
      [uidA, "1", "CONFIRMED", "2027-06-06T08:15:00Z", "Coast run"],
      [uidB, "1", "CONFIRMED", "2027-06-07T08:15:00Z", "Hill run"],
    ]);
    await edit(a, { kickoffAt: toIso(NOW + 3 * DAY + HOUR) });
    await edit(b, { audience: "link" });
    expect(await events()).toEqual([
      [uidA, "2", "CONFIRMED", "2027-06-06T09:15:00Z", "Coast run"],
    ]);
    await cancel(a, "Fog");
    expect(await events()).toEqual([
      [uidA, "3", "CANCELLED", "2027-06-06T09:15:00Z", "Canceled: Coast run"],
    ]);
    expect((await feed()).getFirstPropertyValue("x-wr-calname")).toBe(
      "Sunday riders",
    );
  });
});

it("lists its own coming rides in order, each until it would have ended", async () => {
  const { server, text, html, post, edit, cancel } = await setUp();
  expect(await text()).toContain("No rides are planned yet");
  const later = await post("Later run", 9, {
    audience: "page",
    meetMinutes: 15,
  });
  const first = await post("First run", 3);
  const off = await post("Foggy run", 5);
  await post("Secret run", 4, { audience: "link" });
  await (await server.signIn()).postRide({ title: "Another's run" });
  await (await server.signIn("Planted Rider")).join(first);
  await edit(later, { message: "Bring cash" });
  await cancel(off, "Fog");
  expect(await text()).toMatch(
    /First run Sun 6 Jun, 09:15 BST From Douglas .* 1 going.*Foggy run.*Canceled: Fog.*Later run.*Meet 09:00, leave 09:15.*From the organizer: “Bring cash”/,
  );
  expect(await html()).toContain(`href="/r/${first.shareSlug}"`);
  expect(await html()).not.toMatch(
    new RegExp(`Secret|Another|Planted|${first.id}`),
  );

  server.clock.advance(3 * DAY + MINUTE);
  expect(await text()).toMatch(/First run.*Under way/);
  server.clock.advance(3 * DAY);
  expect(await text()).not.toMatch(/First run|Foggy run/);
});

it("says how many rides it has no room for, and feeds them all", async () => {
  const { text, events, post } = await setUp();
  for (let day = 1; day <= 47; day++) await post(`Run of day ${day}.`, day);
  expect(await text()).toMatch(/Run of day 45\.(?!.*Run of day).*And 2 more/);
  expect(await events()).toHaveLength(47);
});

it("keeps any title as text, on the page and in a feed with no rides", async () => {
  const { retitle, html, feed } = await setUp();
  await retitle(AWKWARD);
  expect(await html()).not.toMatch(/<b a|a="1"/);
  const calendar = await feed();
  expect(calendar.getFirstPropertyValue("name")).toBe(
    AWKWARD.replace(/[\\;,]/g, "\\$&"),
  );
  expect(calendar.getAllSubcomponents().map(({ name }) => name)).toEqual([
    "vtimezone",
  ]);
});

it("has a chat preview that names no ride, so that a pinned one stays true", async () => {
  const { html, post } = await setUp();
  const tagsNow = async () =>
    (await html()).match(/<meta property="og:[^>]+>/g).join();
  const tags = await tagsNow();
  await post("Coast run", 3);
  expect(await tagsNow()).toBe(tags);
  expect(tags).toContain('"og:title" content="Sunday riders"');
  const reply = await fetch(/"og:image" content="([^"]+)"/.exec(tags)[1]);
  expect(await sharp(await reply.arrayBuffer()).metadata()).toMatchObject({
    format: "jpeg",
    width: 1200,
    height: 630,
  });
});

it("offers Google's subscribe link and the feed's address, and on Android no webcal: link", async () => {
  const { url } = await setUp();
  const htmlFor = async (userAgent) =>
    (await fetch(url, { headers: { "user-agent": userAgent } })).text();
  const android = await htmlFor("Mozilla/5.0 (Linux; Android 14; K)");
  const [google] = /https:\/\/calendar\.google[^"]+/.exec(android);
  const webcal = `${url.replace("http", "webcal")}/rides.ics`;
  expect(new URL(google).searchParams.get("cid")).toBe(webcal);
  expect(textOf(android)).toContain(`${url}/rides.ics`);
  expect(android).not.toContain('href="webcal:');
  expect(await htmlFor("Mozilla/5.0 (iPhone)")).toContain(`href="${webcal}"`);
});
