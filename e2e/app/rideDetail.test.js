import { readFile } from "node:fs/promises";
import jsQR from "jsqr";
import sharp from "sharp";
import { HOUR, navigateUrlOf, toIso } from "#rules";
import { needs } from "../../backend/tests/support/needs.js";
import { SAMPLE_PLACES } from "../../backend/tests/support/regions.js";
import { waitFor } from "../../backend/tests/support/waitFor.js";
import { planRoute } from "../planner/steps.js";
import { drag } from "../planner/touch.js";
import {
  START,
  attendee,
  notice,
  openRide,
  postSampleRide,
  savingRsvp,
  twoRiders,
} from "../support/rides.js";
import { button, see, signIn, tap } from "../support/screen.js";
import { setUpStage } from "../support/stage.js";

needs("browser")("Ride detail", () => {
  const stage = setUpStage();

  /** Holds every RSVP request until the test lets it go. */
  async function holdRsvps(page) {
    const held = [];
    await page.route("**/rsvp", (route) => held.push(route));
    return () => waitFor(() => held.shift());
  }

  test("an RSVP shows before it is saved, and rolls back when the save fails", async () => {
    stage.allow(/503/);
    const { b, ride } = await twoRiders(stage.server);
    const page = await openRide(stage, ride, { as: b });
    const nextRequest = await holdRsvps(page);
    await tap(page, "I'm going");
    await attendee(page, "Rider B").waitFor();

    await (
      await nextRequest()
    ).fulfill({ status: 503, json: { message: "The server is busy" } });
    await see(page, "Couldn't update RSVP");
    await see(page, "0 going");
    expect(await attendee(page, "Rider B").count()).toBe(0);
  });

  test("the last of several quick taps wins", async () => {
    const { b, ride } = await twoRiders(stage.server);
    const page = await openRide(stage, ride, { as: b });
    const nextRequest = await holdRsvps(page);
    for (const label of [
      "I'm going",
      "Cancel RSVP",
      "I'm going",
      "Cancel RSVP",
    ])
      await tap(page, label);

    for (const state of ["going", "canceled"]) {
      const route = await nextRequest();
      expect(route.request().postDataJSON()).toEqual({ state });
      await savingRsvp(page, () => route.continue());
    }
    await see(page, "0 going");
    expect((await b.get(`/rides/${ride.id}`)).body.goingCount).toBe(0);
  });

  test("a 401 leads to Sign-in and back, and the tap is completed", async () => {
    stage.allow(/401/);
    const { b, ride } = await twoRiders(stage.server);
    const page = await openRide(stage, ride, { as: b });
    const nextRequest = await holdRsvps(page);
    await tap(page, "I'm going");
    const request = await nextRequest();
    await b.post("/auth/sign-out");
    await request.continue();

    await signIn(page, stage.server, { email: b.email });
    await savingRsvp(page, async () => (await nextRequest()).continue());
    await attendee(page, "Rider B").waitFor();
  });

  test("a guest who backs out of Sign-in is not joined by a later one", async () => {
    const { b, ride } = await twoRiders(stage.server);
    const page = await openRide(stage, ride);
    await tap(page, "I'm going");
    await see(page, "Sign in to join this ride");
    await tap(page, "Back");
    await see(page, ride.title);
    await tap(page, "Back");
    await tap(page, "Profile", "tab");
    await tap(page, "Sign in");
    await signIn(page, stage.server, { email: b.email });
    await page.getByLabel("Rides joined: 0").waitFor();
    expect((await b.get("/me/stats")).body.joined).toBe(0);
  });

  test("a ride on a clock-change Sunday reads in its own zone, and in the reader's units", async () => {
    stage.setTime("2027-03-20T12:00:00Z");
    const { ride } = await twoRiders(stage.server, {
      kickoffLocal: "2027-03-28T01:50",
    });
    const page = await openRide(stage, ride, {
      locale: "en-US",
      timezoneId: "America/Los_Angeles",
    });
    await see(page, "Sun, Mar 28, 1:50 AM CET");
    await see(page, /^Arrives about 3:\d\d AM$/);
    await page.getByLabel(/^Distance: 1\d mi$/).waitFor();
  });

  test("at kickoff, editing and RSVP close on screens left open", async () => {
    stage.setTime(Date.now());
    const { a, b, ride } = await twoRiders(stage.server, {
      kickoffAt: toIso(Date.now() + HOUR),
    });
    const pageOfA = await openRide(stage, ride, { as: a });
    const pageOfB = await openRide(stage, ride, { as: b });
    await button(pageOfA, "Edit").waitFor();
    await stage.advance(1.1 * HOUR);

    for (const page of [pageOfA, pageOfB]) await see(page, "Under way");
    expect(await button(pageOfA, "Edit").count()).toBe(0);
    expect(await button(pageOfB, "I'm going").isDisabled()).toBe(true);
  });

  test("a link's slug opens the ride, with markup as text, and an unknown one says so", async () => {
    stage.allow(/404/);
    const notes = "<img src=x onerror=alert(1)>\nSecond line";
    const { ride } = await twoRiders(stage.server, { notes });
    const page = await stage.open({ path: `/app/r/${ride.shareSlug}?v=2` });
    expect(await page.getByText("<img src=x").innerText()).toBe(notes);
    await page.reload();
    await see(page, "Organized by Rider A");
    expect(new URL(page.url()).pathname).toBe(`/app/r/${ride.shareSlug}`);

    await page.goto("/app/r/unknown123");
    await see(page, "Ride not found");
    await tap(page, "Discover rides");
    await see(page, ride.title);
  });

  test("in a wide window the map stands beside a ride that says where, by which roads, and how to follow it", async () => {
    stage.setTime("2027-06-04T06:00:00Z");
    const { a, ride } = await twoRiders(stage.server, {
      kickoffLocal: "2027-06-06T09:00",
      meetMinutes: 15,
      audience: "link",
      notes: "Menu at www.example.org/menu.",
      startPoint: { ...START, detail: "Quay Street, Sampleton" },
      stops: [{ ...SAMPLE_PLACES.Mockford, purpose: "fuel" }],
    });
    const viewport = { width: 1440, height: 900 };
    const page = await openRide(stage, ride, { as: a, viewport });
    const hrefOf = (name) =>
      page.getByRole("link", { name }).first().getAttribute("href");
    for (const words of [
      "Meet 08:45, leave 09:00",
      "Quay Street",
      "Fuel",
      new RegExp(` min · ${ride.legs[0].roads.join(", ")}$`),
      "Only people with the link",
    ]) {
      await see(page, words);
    }
    expect(await hrefOf("example.org")).toBe("https://www.example.org/menu");
    expect(await hrefOf("Navigate")).toBe(navigateUrlOf(START));
    expect(await hrefOf("Add to calendar")).toBe(`${ride.shareUrl}/ride.ics`);
    expect(await page.getByTestId("route-map").boundingBox()).toMatchObject({
      x: 420,
      height: viewport.height,
    });

    await tap(page, "Google Maps", "radio");
    const { body } = await a.get(`/public/rides/${ride.shareSlug}`);
    expect(await hrefOf(/^(Part 1|Open in Google)/)).toBe(
      body.mapsLinks[0].url,
    );
  });

  test("the second half of a double tap on Post presses nothing, and Cancel ride is not the widest button", async () => {
    const page = await stage.open({ as: await stage.server.signIn() });
    await tap(page, "Post a ride");
    await planRoute(page, { from: "Sampleton", to: "Mockford" });
    await tap(page, "Next");
    // A second tap would go to whatever is on top, in the instant that the button is drawn.
    await page.evaluate(() => {
      window.isCancelOnTop = new Promise((resolve) => {
        new MutationObserver(() => {
          const cancel = document.querySelector('[aria-label="Cancel ride"]');
          const { x, y, width, height } = cancel?.getBoundingClientRect() ?? {};
          if (!width) return;
          const top = document.elementFromPoint(x + width / 2, y + height / 2);
          resolve(cancel.contains(top));
        }).observe(document.body, { childList: true, subtree: true });
      });
    });
    await tap(page, "Post");

    expect(await page.evaluate(() => window.isCancelOnTop)).toBe(false);
    const boxOf = (name) => button(page, name).boundingBox();
    const cancel = await boxOf("Cancel ride");
    expect(cancel.width).toBeLessThan((await boxOf("Share")).width);
    expect(cancel.x + cancel.width).toBeLessThan(390 / 2);
  });

  test("a message reaches a rider's banner and screen, and is acknowledged only once shown", async () => {
    const { a, b, ride } = await twoRiders(stage.server);
    const other = await postSampleRide(a, { title: "Evening loop" });
    for (const each of [ride, other]) await b.join(each);
    const waiting = async () =>
      (await b.get("/me/notices")).body.notices.map(({ title }) => title);
    const pageOfB = await openRide(stage, ride, { as: b });
    await a.post(`/rides/${other.id}/cancel`);
    await notice(pageOfB, "Canceled: Evening loop").waitFor();

    await a.patch(`/rides/${ride.id}`, { message: "Frost until nine" });
    await see(pageOfB, "From the organizer: “Frost until nine”");
    await waitFor(async () => (await waiting()).length === 1);
    expect(await waiting()).toEqual(["Updated: Breakfast run"]);

    await tap(pageOfB, "Dismiss");
    const banner = notice(pageOfB, "Updated: Breakfast run");
    expect(await banner.innerText()).toMatch(/nine”\n.* from Sampleton/);
    await waitFor(async () => (await waiting()).length === 0);
  });

  test("a drag that starts on the map scrolls the screen", async () => {
    const { ride } = await twoRiders(stage.server);
    const page = await openRide(stage, ride);
    const map = page.getByTestId("route-map");
    await map.getByLabel(/^Start/).waitFor();
    const { y } = await map.boundingBox();
    await drag(page, { x: 60, y: y + 200 }, { x: 60, y: y + 20 });
    await waitFor(async () => (await map.boundingBox()).y < y - 100);
  });

  test("the share sheet gets text that stands alone, and a cancel offers an update", async () => {
    stage.setTime("2027-06-04T06:00:00Z");
    const { a, ride } = await twoRiders(stage.server, {
      kickoffLocal: "2027-06-06T09:00",
    });
    const page = await openRide(stage, ride, { as: a });
    const shared = [];
    await page.exposeFunction("recordShare", ({ text }) => shared.push(text));
    await page.evaluate(() => {
      navigator.share = window.recordShare;
    });

    await tap(page, "Share");
    await tap(page, "Cancel ride");
    await page.getByLabel("Reason (optional)").fill("Fog");
    await tap(page, "Yes, cancel the ride");
    await tap(page, "Share update");

    await waitFor(() => shared.length === 2);
    const summary = "Breakfast run\nSun 6 Jun, 09:00 CEST from Sampleton";
    expect(shared).toEqual([
      `${summary}\n${ride.shareUrl}`,
      `Canceled: ${summary}\nFog\n${ride.shareUrl}?v=${ride.revision + 1}`,
    ]);
  });

  test("the GPX downloads, and the QR code scans to the link", async () => {
    const { ride } = await twoRiders(stage.server);
    const page = await openRide(stage, ride);
    await tap(page, "TomTom", "radio");
    const [download] = await Promise.all([
      page.waitForEvent("download"),
      tap(page, "Download the GPX track"),
    ]);
    expect(download.suggestedFilename()).toMatch(/-breakfast-run\.gpx$/);
    const { body: served } = await stage.server.guest.get(
      `/r/${ride.shareSlug}/route.gpx`,
    );
    expect(await readFile(await download.path(), "utf8")).toBe(served);

    await tap(page, "More");
    await tap(page, "Show QR code");
    const picture = await page
      .getByRole("img", { name: /QR code/ })
      .screenshot({ animations: "disabled" });
    const { data, info } = await sharp(picture)
      .ensureAlpha()
      .raw()
      .toBuffer({ resolveWithObject: true });
    expect(
      jsQR(new Uint8ClampedArray(data), info.width, info.height).data,
    ).toBe(ride.shareUrl);
  });
});
