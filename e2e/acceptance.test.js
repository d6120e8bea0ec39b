import { HOUR, MINUTE, toIso } from "#rules";
import { needs } from "../backend/tests/support/needs.js";
import { editDetails, postRide } from "./planner/steps.js";
import { DESKTOP } from "./support/browser.js";
import {
  START,
  attendee,
  card,
  northOfStart,
  notice,
  openRide,
  postSampleRide,
  savingRsvp,
  twoRiders,
} from "./support/rides.js";
import { button, see, seeNo, signIn, tap } from "./support/screen.js";
import { setUpStage } from "./support/stage.js";

const FRIDAY = Date.parse("2027-06-04T06:00:00Z");
const SUNDAY_AT_NINE = { kickoffLocal: "2027-06-06T09:00" };

// Checks 3 and 4 are in planner/.
needs("browser")("Acceptance", () => {
  const stage = setUpStage();

  const reminderTimes = async (rider) =>
    (await rider.get("/me/notices")).body.reminders.map(({ kind, sendAt }) => [
      kind,
      sendAt,
    ]);

  test("1. Guest browsing", async () => {
    stage.setTime(FRIDAY);
    const { ride } = await twoRiders(stage.server, SUNDAY_AT_NINE);
    const page = await stage.open({ at: northOfStart(10) });

    await see(page, "From Sampleton · 10 km away");
    expect(await card(page, ride.title).innerText()).toMatch(
      /Sun 6 Jun, 09:00 CEST[^]*\n\d\d km\n[^]*\d+ min\n[^]*0 going/,
    );
    await card(page, ride.title).tap();
    await see(page, "Organized by Rider A");
    await page
      .getByTestId("route-map")
      .getByLabel(/Fable Cross/)
      .waitFor();
    expect(await button(page, "I'm going").isEnabled()).toBe(true);
  });

  test("2. Guest RSVP prompt", async () => {
    const { ride } = await twoRiders(stage.server);
    const page = await openRide(stage, ride);

    await tap(page, "I'm going");
    await see(page, "Sign in to join this ride");
    await savingRsvp(page, () =>
      signIn(page, stage.server, {
        email: "rider-c@example.test",
        name: "Rider C",
      }),
    );

    await attendee(page, "Rider C").waitFor();
    await button(page, "Cancel RSVP").waitFor();
    await page.waitForURL(`**/rides/${ride.id}`);
    const { body } = await stage.server.guest.get(`/rides/${ride.id}`);
    expect(body.attendees).toMatchObject([{ displayName: "Rider C" }]);
  });

  test("5. RSVP toggle", async () => {
    const { a, b, ride } = await twoRiders(stage.server);
    const pageOfA = await openRide(stage, ride, { as: a });
    const pageOfB = await openRide(stage, ride, { as: b });

    await tap(pageOfB, "I'm going");
    for (const page of [pageOfB, pageOfA]) {
      await see(page, "1 going");
      await attendee(page, "Rider B").waitFor();
    }

    await tap(pageOfB, "Cancel RSVP");
    for (const page of [pageOfB, pageOfA]) {
      await see(page, "0 going");
      expect(await attendee(page, "Rider B").count()).toBe(0);
    }
  });

  test("6. Join notification", async () => {
    const { a, b, ride } = await twoRiders(stage.server);
    const pageOfA = await stage.open({ as: a, path: "/app/profile" });
    await pageOfA
      .getByRole("switch", { name: /Joins/, checked: true })
      .waitFor();

    await tap(await openRide(stage, ride, { as: b }), "I'm going");

    await notice(pageOfA, "Rider B joined Breakfast run").tap({
      timeout: MINUTE,
    });
    await attendee(pageOfA, "Rider B").waitFor();
  });

  test("7. Change notification", async () => {
    stage.setTime(FRIDAY);
    const { a, b, ride } = await twoRiders(stage.server, SUNDAY_AT_NINE);
    await b.join(ride);
    const pageOfB = await openRide(stage, ride, { as: b });
    const pageOfA = await openRide(stage, ride, { as: a });

    await Promise.all([
      notice(pageOfB, "leaves 11:30, was 09:00").waitFor({ timeout: MINUTE }),
      editDetails(pageOfA, { kickoffLocal: "2027-06-06T11:30" }),
    ]);

    await see(pageOfB, "Sun 6 Jun, 11:30 CEST");
    await button(pageOfA, "Share update").waitFor();
    expect(await reminderTimes(b)).toEqual([
      ["remind24h", "2027-06-05T09:30:00.000Z"],
      ["remind1h", "2027-06-06T08:30:00.000Z"],
    ]);
    await pageOfA.close();
    await stage.advance(26 * HOUR);
    expect(await notice(pageOfB, "Reminder").count()).toBe(0);
    await stage.advance(1.5 * HOUR);
    await notice(pageOfB, "Planned for Sun 6 Jun, 11:30 CEST").waitFor();
  });

  test("8. Cancel", async () => {
    const { a, b, ride } = await twoRiders(stage.server);
    await b.join(ride);
    const pageOfB = await stage.open({ as: b, at: START });
    await card(pageOfB, ride.title).waitFor();
    const pageOfA = await openRide(stage, ride, { as: a });

    await tap(pageOfA, "Cancel ride");
    await pageOfA.getByLabel("Reason (optional)").fill("Ice on the pass");
    await tap(pageOfA, "Yes, cancel the ride");

    await notice(pageOfB, "Canceled: Breakfast run").tap();
    await see(pageOfB, "This ride is canceled");
    await see(pageOfB, "Ice on the pass");
    expect(await button(pageOfB, "Cancel RSVP").isDisabled()).toBe(true);
    await tap(pageOfB, "Back");
    await see(pageOfB, "No upcoming rides nearby");
    await see(pageOfA, "This ride is canceled");
    expect(await reminderTimes(b)).toEqual([]);
  });

  test("9. Reminder", async () => {
    stage.setTime(FRIDAY);
    const { b, ride } = await twoRiders(stage.server, {
      kickoffAt: toIso(FRIDAY + 25 * HOUR),
    });
    const page = await openRide(stage, ride, { as: b });
    const reminder = notice(page, "Reminder: Breakfast run");
    // The app acknowledges a sync only once it has scheduled what that listed.
    let listed;
    page.on("response", (reply) => {
      if (reply.url().endsWith("/me/notices"))
        listed = reply.json().catch(() => null);
    });
    const synced = page.waitForRequest(
      async (request) =>
        request.url().endsWith("/me/notices/ack") &&
        (await listed)?.reminders.length === 2,
    );
    await tap(page, "I'm going");
    await synced;

    for (const hours of [1, 23]) {
      await stage.advance(hours * HOUR - 5 * MINUTE);
      expect(await reminder.count()).toBe(0);
      await stage.advance(5 * MINUTE);
      await reminder
        .getByText("Planned for Sat 5 Jun, 09:00 CEST from Sampleton")
        .waitFor();
      await tap(page, "Dismiss");
    }
  });

  test("10. Public link", async () => {
    const { a, b, ride } = await twoRiders(stage.server, {
      notes: "Full tanks, please",
    });
    await b.join(ride);
    const app = await openRide(stage, ride, {
      as: a,
      permissions: ["clipboard-read", "clipboard-write"],
    });
    await tap(app, "Share");
    await see(app, "Copied. Paste it into your chat");
    const shared = await app.evaluate(() => navigator.clipboard.readText());

    const page = await stage.open({
      ...DESKTOP,
      path: shared.split("\n").at(-1),
    });

    await page.getByRole("heading", { name: ride.title }).waitFor();
    const map = page.getByRole("img", { name: /map/i }).first();
    expect(
      await map.evaluate((image) =>
        image.decode().then(() => image.naturalWidth),
      ),
    ).toBeGreaterThan(0);
    const words = await page.locator("body").innerText();
    for (const detail of ["Sampleton", "Fable Cross", "Full tanks, please"])
      expect(words).toContain(detail);
    expect(await page.content()).not.toMatch(/Rider [AB]/);
  });

  test("11. My rides lists", async () => {
    const a = await stage.server.signIn("Rider A");
    await postSampleRide(await stage.server.signIn("Rider B"), {
      title: "Evening loop",
    });
    const page = await stage.open({ as: a, at: START });
    await postRide(page, {
      from: "Sampleton",
      to: "Mockford",
      title: "Breakfast run",
    });
    await tap(page, "Back");
    await card(page, "Evening loop").tap();
    await savingRsvp(page, () => tap(page, "I'm going"));
    await tap(page, "Back");

    await tap(page, "My rides", "tab");
    await see(page, "Breakfast run");
    await seeNo(page, "Evening loop");
    await tap(page, "Going to", "radio");
    await see(page, "Evening loop");
    await seeNo(page, "Breakfast run");
    await tap(page, "Profile", "tab");
    for (const figure of [
      "Upcoming: 2",
      "Rides joined: 1",
      "Rides posted: 1",
    ]) {
      await page.getByLabel(figure).waitFor();
    }
  });

  test("12. Offline Discover", async () => {
    stage.allow(/ERR_INTERNET_DISCONNECTED|WebSocket/);
    const { b, ride } = await twoRiders(stage.server);
    const page = await stage.open({ as: b, at: START });
    await card(page, ride.title).waitFor();

    await stage.restartOffline(page);

    await see(page, "Showing saved results");
    await card(page, ride.title).tap();
    await see(page, "Organized by Rider A");
    await tap(page, "I'm going");
    await see(page, "You're offline");
    await see(page, "0 going");

    await page.context().setOffline(false);
    await seeNo(page, "Showing saved results");
    await savingRsvp(page, () => tap(page, "I'm going"));
  });
});
