import { HOUR, MINUTE, completionTimeOf } from "#rules";
import { needs } from "../../backend/tests/support/needs.js";
import { SAMPLE_PLACES } from "../../backend/tests/support/regions.js";
import { CUT_OFF, loseReply } from "../support/network.js";
import {
  card,
  notice,
  openRide,
  postSampleRide,
  twoRiders,
} from "../support/rides.js";
import { button, field, see, seeNo, tap } from "../support/screen.js";
import { setUpStage } from "../support/stage.js";

const LONG_LUNCH = { stops: [{ ...SAMPLE_PLACES.Figment, pauseMinutes: 240 }] };
const CANCELED = "This ride is canceled";

needs("browser")("When plans change", () => {
  const stage = setUpStage();

  test("after kickoff a late rider finds the ride, and gets a message that took two taps", async () => {
    const { a, b, ride } = await twoRiders(stage.server, LONG_LUNCH);
    await b.join(ride);
    stage.setTime(Date.parse(ride.kickoffAt) + 10 * MINUTE);
    const rider = await stage.open({ as: b, path: "/app/my-rides" });
    await card(rider, ride.title).tap();
    await see(rider, "Including you");

    const organizer = await openRide(stage, ride, { as: a });
    await tap(organizer, "Message riders");
    await field(organizer, "Message")
      .and(organizer.locator(":focus"))
      .waitFor();
    await organizer.keyboard.type("Puncture, ring 07700900123");
    await tap(organizer, "Send");
    await notice(rider, "Puncture").waitFor();
    expect(await rider.getByTestId("news").allTextContents()).toEqual([
      "From the organizer: “Puncture, ring 07700900123”",
    ]);
    await rider.locator('a[href="tel:07700900123"]:not([target])').waitFor();
  });

  test("a cancel that comes too late is offered as a message", async () => {
    stage.allow(/409/);
    const { a, ride } = await twoRiders(stage.server, LONG_LUNCH);
    stage.setTime(completionTimeOf(ride) - HOUR);
    const page = await openRide(stage, ride, { as: a });
    await tap(page, "Cancel ride");
    await field(page, "Reason (optional)").fill("Storm coming");
    stage.server.clock.advance(HOUR);
    await tap(page, "Yes, cancel the ride");
    await tap(page, "Send as a message");
    await see(page, "Message sent");
    expect((await a.get(`/rides/${ride.id}`)).body.changes).toMatchObject([
      { message: "The ride is off. Storm coming" },
    ]);
  });

  test("a Cancel whose reply is lost never offers to keep the ride", async () => {
    stage.allow(CUT_OFF);
    const { a, ride } = await twoRiders(stage.server);
    const page = await openRide(stage, ride, { as: a });
    await loseReply(page, "POST", "**/cancel", { thenOffline: true });
    await tap(page, "Cancel ride");
    await tap(page, "Yes, cancel the ride");
    await see(page, /^The ride may already be canceled/);
    expect(await button(page, "Keep the ride").count()).toBe(0);
    await page.context().setOffline(false);
    await see(page, CANCELED);
    await seeNo(page, "Cancel this ride?");
  });

  test("a guest is not asked to sign in to a canceled ride, from the link or from Sign-in", async () => {
    const { a, ride } = await twoRiders(stage.server);
    const page = await openRide(stage, ride);
    await tap(page, "I'm going");
    await see(page, "Sign in to join this ride");
    await a.post(`/rides/${ride.id}/cancel`);
    await seeNo(page, "Sign in to join this ride");

    const intent = JSON.stringify({ slug: ride.shareSlug, at: Date.now() });
    await page.evaluate(
      (text) => localStorage.setItem("joinIntent", text),
      intent,
    );
    await page.goto(`/app/r/${ride.shareSlug}`, { waitUntil: "networkidle" });
    await see(page, CANCELED);
    // The banner scrolls away, and the foot does not.
    await see(page, "Canceled");
    expect(await button(page, "Send code").count()).toBe(0);
  });

  test("Profile's counts follow another device, a cancel and the clock", async () => {
    stage.setTime(Date.now());
    const { a, b, ride } = await twoRiders(stage.server);
    const page = await stage.open({ as: b, path: "/app/profile" });
    const seeCounts = (...counts) =>
      Promise.all(
        ["Rides joined", "Upcoming", "Rides posted"].map((label, i) =>
          page.getByLabel(`${label}: ${counts[i]}`).waitFor(),
        ),
      );
    await seeCounts(0, 0, 0);
    await tap(await openRide(stage, ride, { as: b }), "I'm going");
    await seeCounts(1, 1, 0);
    await postSampleRide(b);
    await seeCounts(1, 2, 1);
    await a.post(`/rides/${ride.id}/cancel`);
    await seeCounts(0, 1, 1);
    stage.server.clock.advance(73 * HOUR);
    await page.context().clock.fastForward(73 * HOUR);
    await seeCounts(0, 0, 1);
    expect((await b.get("/me/stats")).body.upcoming).toBe(0);
  });
});
