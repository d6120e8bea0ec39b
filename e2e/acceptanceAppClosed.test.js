import { HOUR, MINUTE, toIso } from "#rules";
import { startMailServer } from "../backend/tests/support/mailServer.js";
import { needs } from "../backend/tests/support/needs.js";
import { waitFor } from "../backend/tests/support/waitFor.js";
import { editDetails } from "./planner/steps.js";
import { openRide, savingRsvp, twoRiders } from "./support/rides.js";
import { see, tap } from "./support/screen.js";
import { setUpStage } from "./support/stage.js";

const FRIDAY = Date.parse("2027-06-04T06:00:00Z");
const SUNDAY_AT_NINE = { kickoffLocal: "2027-06-06T09:00" };

needs("browser")("Acceptance with the app closed, through SMTP", () => {
  let smtp;
  const stage = setUpStage({
    async serverOptions() {
      smtp = await startMailServer();
      return {
        env: { SMTP_URL: smtp.url, MAIL_FROM: "rides@example.test" },
        codeFor: smtp.codeFor,
      };
    },
  });

  beforeEach(() => stage.setTime(FRIDAY));
  afterEach(() => smtp.close());

  const mailsTo = (rider) =>
    smtp.mails.filter(({ to, code }) => to === rider.email && !code);
  const subjectsTo = (rider) => mailsTo(rider).map(({ subject }) => subject);

  async function joinAndClose(rider, ride) {
    const page = await openRide(stage, ride, { as: rider });
    await savingRsvp(page, () => tap(page, "I'm going"));
    await page.close();
  }

  /** Moves the clock on, and gives the rider's mail that this brings, the `nth` in all. */
  async function mailAfter(millis, rider, nth) {
    await stage.advance(millis);
    return waitFor(() => mailsTo(rider)[nth - 1]);
  }

  test("6. Join notification", async () => {
    const { a, b, ride } = await twoRiders(stage.server);
    await joinAndClose(b, ride);

    const mail = await mailAfter(45_000, a, 1);

    expect(subjectsTo(a)).toEqual(["Rider B joined Breakfast run"]);
    expect(mail.text).toContain(ride.shareUrl);
  });

  test("7. Change notification", async () => {
    const { a, b, ride } = await twoRiders(stage.server, SUNDAY_AT_NINE);
    await joinAndClose(b, ride);
    const page = await openRide(stage, ride, { as: a });
    await editDetails(page, { kickoffLocal: "2027-06-06T11:30" });
    await page.close();

    expect((await mailAfter(MINUTE, b, 1)).text).toContain(
      "leaves 11:30, was 09:00",
    );
    await stage.advance(26 * HOUR);
    expect(subjectsTo(b)).toEqual(["Updated: Breakfast run"]);
    expect((await mailAfter(1.5 * HOUR, b, 2)).text).toContain(
      "Planned for Sun 6 Jun, 11:30 CEST",
    );
  });

  test("8. Cancel", async () => {
    const { a, b, ride } = await twoRiders(stage.server, SUNDAY_AT_NINE);
    await joinAndClose(b, ride);
    const page = await openRide(stage, ride, { as: a });
    await tap(page, "Cancel ride");
    await tap(page, "Yes, cancel the ride");
    await see(page, "This ride is canceled");
    await page.close();

    await mailAfter(MINUTE, b, 1);
    await stage.advance(25 * HOUR);
    await stage.advance(23 * HOUR);

    expect(subjectsTo(b)).toEqual(["Canceled: Breakfast run"]);
  });

  test("9. Reminder", async () => {
    const { b, ride } = await twoRiders(stage.server, {
      kickoffAt: toIso(FRIDAY + 25 * HOUR),
    });
    await joinAndClose(b, ride);

    for (const [sent, hours] of [1, 23].entries()) {
      await stage.advance(hours * HOUR - 5 * MINUTE);
      expect(mailsTo(b)).toHaveLength(sent);
      await mailAfter(5 * MINUTE, b, sent + 1);
    }

    expect(subjectsTo(b)).toEqual([
      "Reminder: Breakfast run",
      "Reminder: Breakfast run starts soon",
    ]);
  });
});
