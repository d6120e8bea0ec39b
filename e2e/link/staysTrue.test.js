import { HOUR, MINUTE, toIso } from "#rules";
import { needs } from "../../backend/tests/support/needs.js";
import { SAMPLE_PLACES } from "../../backend/tests/support/regions.js";
import setUpLinkStage, { expectAccessible } from "./stage.js";

const { Whimsy } = SAMPLE_PLACES;

// A test that breaks the network has Chromium report it.
const QUIET = { report: () => {} };
const withClock = { prepare: (page) => page.clock.install() };
// The longest that it waits, short of the 30 seconds that a change may take.
const untilNextCheck = (page) => page.clock.fastForward(20_000);
const comeBack = (page) =>
  page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));

needs("browser")("an open page", () => {
  const stage = setUpLinkStage();

  it("follows a moved start and a cancel by itself, and leaves alone what the reader opened", async () => {
    const ride = await stage.postRide();
    const page = await stage.open(ride.shareUrl, withClock);
    await page.getByText("Google Maps", { exact: true }).tap();
    const part = page.getByRole("link", { name: /^Part 1 of 2/ });
    await part.focus();

    await stage.edit(ride, { startPoint: Whimsy, notes: "" });
    await untilNextCheck(page);
    await page.getByText("Now starts at Whimsy, was Sampleton").waitFor();
    const hrefOf = (link) => link.getAttribute("href");
    const lat = Whimsy.lat.toFixed(5);
    expect(
      await hrefOf(page.getByRole("link", { name: "Navigate to the start" })),
    ).toContain(lat);
    expect(await hrefOf(page.locator(":focus"))).toContain(`origin=${lat}`);
    expect(await page.getByText("Bring cash").count()).toBe(0);

    await stage.cancel(ride);
    await untilNextCheck(page);
    await page.getByText("This ride was canceled").waitFor();
    expect(await page.getByText(/It’s on|Join this ride/).count()).toBe(0);
    expect(await page.title()).toMatch(/^Canceled: /);
  });

  it("catches up at once on Back, and on coming back to its tab", async () => {
    const ride = await stage.postRide();
    const page = await stage.open(ride.shareUrl, withClock);
    await page.clock.pauseAt(Date.now() + 5000);
    await page.getByRole("link", { name: "Add to calendar" }).waitFor();
    await page.goto(`${ride.shareUrl}/roadbook`);
    await stage.edit(ride, {
      kickoffAt: toIso(Date.parse(ride.kickoffAt) + HOUR),
    });
    await comeBack(page);
    await page.getByText("Now leaves").waitFor();
    await page.goBack();
    await page.getByText("Now leaves").waitFor();
    expect(page.url()).toBe(ride.shareUrl);
  });

  it("says how old it is while the server can't be reached", async () => {
    const ride = await stage.postRide();
    const page = await stage.open(ride.shareUrl, { ...QUIET, ...withClock });
    await page.context().setOffline(true);
    await page.clock.fastForward(12 * MINUTE);
    const warning = page.getByText("Can't reach the server");
    await warning.getByText("is from 12 minutes ago").waitFor();
    await expectAccessible(page);
    await page.context().setOffline(false);
    await warning.waitFor({ state: "detached" });

    await page.route(ride.shareUrl, (route) =>
      route.fulfill({ body: "<main>Sign in to our Wi-Fi</main>" }),
    );
    await untilNextCheck(page);
    await warning.waitFor();
    expect(await page.locator("h1").innerText()).toBe("Sunday run");
  });

  it("says that a ride which was taken down is gone, from the organizer's page too", async () => {
    const ride = await stage.postRide({ title: "Short-lived run" });
    const page = await stage.open(ride.shareUrl, QUIET);
    const list = await stage.open(await stage.pageUrl(), withClock);
    const listed = list.getByRole("link", { name: "Short-lived run" });
    await listed.waitFor();
    await stage.server.services.rides.takeDown(ride.id);
    await comeBack(page);
    await page.getByRole("heading", { name: "Ride not found" }).waitFor();
    await untilNextCheck(list);
    await listed.waitFor({ state: "detached" });
    expect(await list.locator("h1").innerText()).toBe("Sunday riders");
  });

  it("leaves an intent to join only on a click, and then says who is going for as long as it is true", async () => {
    const ride = await stage.postRide();
    const rider = await stage.server.signIn();
    const prepare = (page) =>
      page
        .context()
        .route("**/app/**", (route) =>
          route.fulfill({ contentType: "text/html", body: "The app" }),
        );
    const page = await stage.open(ride.shareUrl, { prepare });
    const takeIntent = () =>
      page.evaluate(() => {
        const intent = JSON.parse(localStorage.getItem("joinIntent"));
        localStorage.removeItem("joinIntent");
        return intent;
      });
    const link = (name) => page.getByRole("link", { name });
    expect(await takeIntent()).toBe(null);
    await link("Join this ride").tap();
    await page.waitForURL(`**/app/r/${ride.shareSlug}`);
    expect(await takeIntent()).toEqual({
      slug: ride.shareSlug,
      at: expect.any(Number),
    });

    const app = await page.context().newPage();
    await app.goto("/app/");
    const signInAs = ({ token }) =>
      app.evaluate(
        (value) => localStorage.setItem("session", value),
        JSON.stringify({ token }),
      );
    await signInAs(rider);
    await rider.join(ride);
    await page.goBack();
    await link("You're going").waitFor();
    await expectAccessible(page);
    await link("You're going").tap();
    await page.waitForURL("**/app/**");
    expect(await takeIntent()).toBe(null);
    await page.goBack();
    await link("You're going").waitFor();

    // On another device, while someone else keeps the count the same.
    await rider.leave(ride);
    await (await stage.server.signIn()).join(ride);
    await comeBack(page);
    await link("Join this ride").waitFor();
    await signInAs(stage.rider);
    await link("You're the organizer").waitFor();
    await signInAs({ token: null });
    await link("Join this ride").waitFor();
  });
});
