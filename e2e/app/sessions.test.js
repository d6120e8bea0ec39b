import { needs } from "../../backend/tests/support/needs.js";
import { waitFor } from "../../backend/tests/support/waitFor.js";
import { CUT_OFF, goOffline, loseReply } from "../support/network.js";
import { openRide, postSampleRide, twoRiders } from "../support/rides.js";
import { agree, button, see, signIn, tap } from "../support/screen.js";
import { setUpStage } from "../support/stage.js";

const GUEST = "You're browsing as a guest";

needs("browser")("Sessions that end, and that don't", () => {
  const stage = setUpStage();

  const openProfile = (rider) =>
    stage.open({ as: rider, path: "/app/profile" });
  const cookiesSet = (page) =>
    waitFor(async () => (await page.context().cookies()).length === 2);
  const storedText = (page) =>
    page.evaluate(() => JSON.stringify([localStorage, sessionStorage]));

  /** As Safari does after a week without a visit. */
  async function clearStorageAndReturn(page) {
    await page.evaluate(() => localStorage.clear());
    await page.goto("about:blank");
    await page.context().setOffline(false);
    await page.goto("/app/profile");
  }

  async function signOutOffline(rider) {
    stage.allow(CUT_OFF);
    const page = await openProfile(rider);
    await cookiesSet(page);
    await goOffline(page);
    await tap(page, "Sign out");
    await agree(page, "Sign out");
    await see(page, GUEST);
    return page;
  }

  test("a rider is still signed in after the browser clears the app's storage, which has a manifest", async () => {
    const page = await stage.open({ path: "/app/sign-in" });
    await signIn(page, stage.server, {
      email: "c@example.test",
      name: "Rider C",
    });
    await cookiesSet(page);
    await see(page, "No upcoming rides nearby");
    await clearStorageAndReturn(page);
    await see(page, "Rider C");

    const session = await page.context().newCDPSession(page);
    const { errors, data } = await session.send("Page.getAppManifest");
    expect(errors).toEqual([]);
    for (const { src, type } of JSON.parse(data).icons) {
      expect((await page.request.get(src)).headers()["content-type"]).toBe(
        type,
      );
    }
  });

  test("a sign-out made offline is revoked once the network is back, even after a restart", async () => {
    const rider = await stage.server.signIn();
    const page = await signOutOffline(rider);
    await stage.restartOffline(page);
    await see(page, GUEST);
    expect((await rider.get("/me")).status).toBe(200);
    await page.context().setOffline(false);
    await waitFor(async () => (await rider.get("/me")).status === 401);
  });

  test("a sign-out that the server never heard of is not recovered", async () => {
    const page = await signOutOffline(await stage.server.signIn());
    await clearStorageAndReturn(page);
    await see(page, GUEST);
    expect((await page.request.post("/auth/recover")).status()).toBe(401);
  });

  test("a deletion whose reply is lost is told, and leaves no draft or name on either device", async () => {
    stage.allow(CUT_OFF);
    stage.allow(/401/);
    const { a, b, ride } = await twoRiders(stage.server, {
      notes: "Ring 555 0100",
    });
    await a.join(await postSampleRide(b, { title: "Evening run" }));
    const desk = await openRide(stage, ride, {
      as: await stage.server.signIn("Rider A", a.email),
    });
    await tap(desk, "Ride this again");
    await desk.waitForURL(/plan/);
    await desk.goto("about:blank");

    const phone = await openProfile(a);
    await loseReply(phone, "DELETE", "**/me", { thenOffline: true });
    await tap(phone, "Delete account");
    await agree(phone, "Delete account");
    await see(phone, /^No answer came/);
    await phone.context().setOffline(false);
    await see(phone, "Your account is deleted");
    await desk.goto("/app/profile");
    await see(desk, "Your account is deleted");
    for (const page of [phone, desk]) {
      await see(page, GUEST);
      expect(await button(page, "Send code").count()).toBe(0);
      await waitFor(
        async () => !/Rider A|Breakfast|555 0100/.test(await storedText(page)),
      );
    }
  });
});
