import { readFile } from "node:fs/promises";
import jsQR from "jsqr";
import sharp from "sharp";
import { HOUR, toIso } from "#rules";
import { needs } from "../../backend/tests/support/needs.js";
import { waitFor } from "../../backend/tests/support/waitFor.js";
import { drag } from "../planner/touch.js";
import { attendee, openRide, savingRsvp, twoRiders } from "../support/rides.js";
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

  test("a reader of the public link joins from it, with no app", async () => {
    const { ride } = await twoRiders(stage.server);
    const page = await stage.open({ path: ride.shareUrl });
    await tap(page, "Join this ride", "link");
    await tap(page, "I'm going");
    await signIn(page, stage.server, {
      email: "reader@example.test",
      name: "Rider C",
    });
    await button(page, "Cancel RSVP").waitFor();
    const count = async () =>
      (await stage.server.guest.get(`/public/rides/${ride.shareSlug}`)).body
        .goingCount;
    expect(await waitFor(count)).toBe(1);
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
