import { DAY, HOUR, MINUTE, toIso } from "#rules";
import { needs } from "../../backend/tests/support/needs.js";
import { SAMPLE_PLACES } from "../../backend/tests/support/regions.js";
import { DESKTOP } from "../support/browser.js";
import setUpLinkStage, { LONGEST, expectAccessible } from "./stage.js";

const { Figment, Whimsy } = SAMPLE_PLACES;

const NARROW = { viewport: { width: 320, height: 640 } };

needs("browser")("the public page", () => {
  const stage = setUpLinkStage();
  const { postRide } = stage;
  const open = (ride, options) => stage.open(ride.shareUrl, options);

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
  ])("loads 70 KB at most on %s, as do the other pages", async (_, options) => {
    const { shareUrl } = await postRide(LONGEST);
    for (const [url, types] of [
      [shareUrl, ["document", "image", "script"]],
      [`${shareUrl}/google`, ["document", "image", "script"]],
      [`${shareUrl}/roadbook`, ["document", "script"]],
      [await stage.pageUrl(), ["document", "script"]],
    ]) {
      const requests = [];
      const prepare = (page) =>
        page.on("request", (each) => requests.push(each));
      await stage.open(url, { ...options, prepare });
      const sizes = await Promise.all(requests.map((each) => each.sizes()));
      expect(requests.map((each) => each.resourceType()).sort()).toEqual(types);
      expect(
        sizes.reduce((sum, size) => sum + size.responseBodySize, 0),
      ).toBeLessThanOrEqual(70_000);
    }
  });

  it("leads to the maps links without JavaScript", async () => {
    const ride = await postRide({ stops: [Whimsy] });
    const page = await open(ride, { javaScriptEnabled: false });
    await page.getByText("Apple Maps").tap();
    await page.getByRole("link", { name: "Get the links" }).tap();
    const link = page.getByRole("link", { name: /^Part 1 of 2.* to Whimsy/ });
    expect(await link.getAttribute("href")).toContain("maps.apple.com");
  });

  it("breaks no stop's name within a word at 320 px", async () => {
    const stops = [{ ...Figment, name: "Llanfairpwllgwyngyll Refreshments" }];
    const page = await open(await postRide({ stops }), {
      ...NARROW,
      locale: "en-US",
    });
    const firstWordLines = await page.evaluate(() => {
      const range = new Range();
      const text = document.querySelectorAll(".place b")[1].firstChild;
      range.setStart(text, 0);
      range.setEnd(text, text.data.indexOf(" "));
      return range.getClientRects().length;
    });
    expect(firstWordLines).toBe(1);
  });

  it.each([
    ["320 px", NARROW],
    ["a desktop", DESKTOP],
  ])(
    "passes axe and never scrolls sideways, in every state, at %s",
    async (_, options) => {
      const ride = await postRide(LONGEST);
      const kickoff = Date.parse(ride.kickoffAt) + HOUR;
      await stage.edit(ride, {
        kickoffAt: toIso(kickoff),
        meetMinutes: 30,
        message: "See https://club.example.test/weather",
      });
      const page = await stage.open(await stage.pageUrl(), options);
      const check = async (time, status, ending = "") => {
        stage.server.clock.set(time);
        await page.goto(ride.shareUrl + ending);
        expect(await page.locator(".status").innerText()).toBe(status);
        await expectAccessible(page);
      };
      await check(kickoff + 10 * MINUTE, "Under way");
      await check(kickoff + 2 * DAY, "Finished");
      await check(kickoff - DAY, "It’s on", "/google");
      await check(kickoff - DAY, "It’s on", "/roadbook");
      await stage.cancel(ride);
      await check(kickoff - DAY, "Canceled");
      await page.goto(await stage.pageUrl());
      await expectAccessible(page);
    },
  );

  it.each([
    ["a phone", {}],
    ["a desktop", DESKTOP],
  ])(
    "keeps a cancel in view at the foot of the page, on %s",
    async (_, options) => {
      const ride = await postRide(LONGEST);
      await stage.cancel(ride);
      for (const ending of ["", "/roadbook"]) {
        const page = await stage.open(ride.shareUrl + ending, {
          ...options,
          javaScriptEnabled: false,
        });
        await page.getByText("Privacy and contact").focus();
        expect((await page.locator("h1").boundingBox()).y).toBeLessThan(0);
        const bar = page.getByText("Canceled", { exact: true });
        expect((await bar.boundingBox()).y).toBe(0);
      }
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
    await page.getByRole("button", { name: "Explore the map" }).focus();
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

  it("says when the interactive map's tiles fail, and tries them again", async () => {
    const page = await open(await postRide(), { report: () => {} });
    let isDown = true;
    await page.route("**/map/tiles/**", (route) =>
      isDown ? route.abort() : route.continue(),
    );
    await page.getByRole("button", { name: "Explore the map" }).tap();
    await page.getByText("Some of the map didn't load").waitFor();
    isDown = false;
    const tile = page.waitForResponse(/\/map\/tiles\//);
    await page.getByRole("button", { name: "Try again" }).tap();
    expect((await tile).ok()).toBe(true);
  });
});
