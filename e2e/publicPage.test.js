import { createRequire } from "node:module";
import { DAY, HOUR, LIMITS, MINUTE, toIso } from "#rules";
import { bodyOf } from "../backend/tests/support/client.js";
import { needs } from "../backend/tests/support/needs.js";
import serveRegion from "../backend/tests/support/regionServer.js";
import { SAMPLE_PLACES } from "../backend/tests/support/regions.js";
import { DESKTOP, launchBrowser, openProfile } from "./support/browser.js";

const { source: axeSource } = createRequire(import.meta.url)("axe-core");
const { Sampleton, Figment, Whimsy, Mockford } = SAMPLE_PLACES;

const NARROW = { viewport: { width: 320, height: 640 } };
const LONGEST = {
  title: "Annual Memorial Weekend Marathon Over Every Mountain We Know",
  notes: `${"https://club.example.test/".repeat(6)}\n${"Full tanks.\n".repeat(70)}`,
  stops: Array.from({ length: LIMITS.stops }, (_, i) => ({
    ...(i % 2 ? Whimsy : Figment),
    name: `Stop${i}`.repeat(24),
    pauseMinutes: 150,
  })),
};

needs("browser")("the public page", () => {
  const stage = serveRegion("sample");
  let browser, contexts, problems;

  beforeAll(async () => {
    browser = await launchBrowser();
  });
  afterAll(() => browser?.close());
  beforeEach(() => {
    [contexts, problems] = [[], []];
  });
  afterEach(async () => {
    const seen = [...problems];
    await Promise.all(contexts.map((context) => context.close()));
    stage.server.clock.set(Date.now());
    expect(seen).toEqual([]);
  });

  const postRide = (fields) =>
    stage.rider.postRide({
      title: "Sunday run",
      notes: "Full tanks.\nBring cash.",
      startPoint: Sampleton,
      stops: [{ ...Figment, pauseMinutes: 30 }],
      endPoint: Mockford,
      ...fields,
    });

  async function newPage(options) {
    const report = (problem) => problems.push(problem);
    contexts.push(
      await openProfile(browser, {
        origin: stage.server.url,
        report,
        ...options,
      }),
    );
    return contexts.at(-1).newPage();
  }

  async function open(ride, options) {
    const page = await newPage(options);
    await page.goto(ride.shareUrl);
    return page;
  }

  async function expectAccessible(page) {
    await page.evaluate(axeSource);
    const { violations } = await page.evaluate("axe.run()");
    expect(
      violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
    ).toEqual([]);
    expect(await page.evaluate("document.documentElement.scrollWidth")).toBe(
      page.viewportSize().width,
    );
  }

  it("check 10: a desktop shows the route beside the details, and no attendee names", async () => {
    const ride = await postRide();
    await (await stage.server.signIn("Planted Rider")).join(ride);
    const page = await open(ride, DESKTOP);

    const text = await page.locator("main").innerText();
    for (const part of [
      "Sunday run",
      "Sampleton",
      "Figment",
      "Mockford",
      "Full tanks.\nBring cash.",
      "1\ngoing",
    ]) {
      expect(text).toContain(part);
    }
    expect(await page.content()).not.toMatch(/Planted|Rider \d/);
    const map = page.getByRole("img", { name: /^Map of the route/ });
    expect(await map.evaluate((image) => image.naturalWidth)).toBeGreaterThan(
      600,
    );
    const [left, right] = [
      await map.boundingBox(),
      await page.locator(".timetable").boundingBox(),
    ];
    expect(left.x + left.width).toBeLessThan(right.x);
  });

  it("fits the facts and the map on a phone's first screen, without JavaScript", async () => {
    const viewport = { width: 390, height: 664 };
    const ride = await postRide({ title: LONGEST.title });
    const page = await open(ride, { viewport, javaScriptEnabled: false });
    const { y, height } = await page.locator(".map img").boundingBox();
    expect(y + height).toBeLessThanOrEqual(viewport.height);
    expect((await page.locator(".figures").boundingBox()).y).toBeLessThan(y);
    expect(await page.getByRole("button").count()).toBe(0);
    expect(
      await page
        .getByRole("link", { name: "Join this ride" })
        .getAttribute("href"),
    ).toBe(`/app/r/${ride.shareSlug}`);
  });

  it.each([
    ["a phone", {}],
    ["a desktop", DESKTOP],
  ])("loads 70 KB at most on %s", async (_, options) => {
    const page = await newPage(options);
    const requests = [];
    page.on("request", (request) => requests.push(request));
    await page.goto((await postRide(LONGEST)).shareUrl);
    const sizes = await Promise.all(requests.map((request) => request.sizes()));
    expect(requests.map((request) => request.resourceType()).sort()).toEqual([
      "document",
      "image",
      "script",
    ]);
    expect(
      sizes.reduce((sum, size) => sum + size.responseBodySize, 0),
    ).toBeLessThanOrEqual(70_000);
  });

  it.each([
    ["320 px", NARROW],
    ["a desktop", DESKTOP],
  ])(
    "passes axe and never scrolls sideways, in every state, at %s",
    async (_, options) => {
      const ride = await postRide(LONGEST);
      const kickoff = Date.parse(ride.kickoffAt) + HOUR;
      await bodyOf(
        stage.rider.patch(`/rides/${ride.id}`, { kickoffAt: toIso(kickoff) }),
      );
      const page = await newPage(options);
      const check = async (time, status) => {
        stage.server.clock.set(time);
        await page.goto(ride.shareUrl);
        expect(await page.locator(".status").innerText()).toBe(status);
        await expectAccessible(page);
      };
      await check(kickoff + 10 * MINUTE, "Under way");
      await check(kickoff + 2 * DAY, "Finished");
      await check(kickoff - DAY, "It’s on");
      await bodyOf(
        stage.rider.post(`/rides/${ride.id}/cancel`, { reason: "Fog" }),
      );
      await check(kickoff - DAY, "Canceled");
    },
  );

  it("says that an unknown link is not found", async () => {
    const page = await open(
      { shareUrl: "/r/AbCdEfGh23" },
      { report: () => {} },
    );
    expect(await page.getByRole("heading").innerText()).toBe("Ride not found");
    await expectAccessible(page);
  });

  it("opens and closes the interactive map by keyboard", async () => {
    const page = await open(await postRide(), DESKTOP);
    const tile = page.waitForResponse(/\/map\/tiles\//);
    await page.keyboard.press("Tab");
    await page.keyboard.press("Enter");
    expect((await tile).status()).toBe(200);
    const close = page.getByRole("button", { name: "Back to the overview" });
    await close.waitFor();
    expect(await page.locator(".map img").isVisible()).toBe(false);
    await expectAccessible(page);

    const stop = page.getByRole("img", { name: "1: Figment" });
    const before = await stop.getAttribute("style");
    await page.keyboard.press("ArrowLeft");
    await page.waitForFunction(
      ([marker, style]) => marker.getAttribute("style") !== style,
      [await stop.elementHandle(), before],
    );
    await close.press("Enter");
    expect(await page.locator(".map img").isVisible()).toBe(true);
  });

  it("keeps the still map when the interactive one can't load", async () => {
    const page = await open(await postRide(), { report: () => {} });
    await page.route("**/map/style.json", (route) => route.abort());
    await page.getByRole("button", { name: "Explore the map" }).tap();
    await page.getByRole("button", { name: "Couldn't load the map" }).waitFor();
    expect(await page.locator(".map img").isVisible()).toBe(true);
  });

  it.each([
    ["a plain ride", {}],
    ["the longest ride", LONGEST],
  ])("prints %s on one sheet, with a QR code", async (_, fields) => {
    const page = await open(await postRide(fields), DESKTOP);
    for (const format of ["A4", "Letter"]) {
      const pdf = (await page.pdf({ format })).toString("latin1");
      expect(pdf.match(/\/Type \/Page\b/g)).toHaveLength(1);
    }
    await page.emulateMedia({ media: "print" });
    expect(await page.getByRole("img", { name: /^QR code/ }).isVisible()).toBe(
      true,
    );
  });
});
