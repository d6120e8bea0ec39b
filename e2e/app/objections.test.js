import { needs } from "../../backend/tests/support/needs.js";
import { expectAccessible } from "../link/stage.js";
import {
  START,
  card,
  openRide,
  postSampleRide,
  twoRiders,
} from "../support/rides.js";
import { button, field, see, seeNo, tap } from "../support/screen.js";
import { setUpStage } from "../support/stage.js";

const CONTACT_EMAIL = "operator@example.test";
const viewport = { width: 320, height: 568 };

needs("browser")("Objecting to a ride", () => {
  const stage = setUpStage({
    serverOptions: () => ({ env: { CONTACT_EMAIL } }),
  });

  test("a guest goes from the public page to the privacy page and to a report, which a failure doesn't lose", async () => {
    stage.allow(/503/);
    const { server } = stage;
    const { ride } = await twoRiders(server);
    const page = await stage.open({ path: ride.shareUrl, viewport });
    await tap(page, "Privacy and contact", "link");
    await see(page, CONTACT_EMAIL);
    await expectAccessible(page);
    await page.goBack();

    await tap(page, "Report this ride", "link");
    await field(page, "What is wrong? (optional)").fill("It's an advert");
    const failing = { status: 503, json: { message: "Try again later" } };
    await page.route("**/report", (route) => route.fulfill(failing), {
      times: 1,
    });
    await tap(page, "Send report");
    await see(page, "Try again later");
    await expectAccessible(page);
    await tap(page, "Send report");
    await see(page, "Report sent. Thank you");
    await button(page, "Send report").waitFor({ state: "detached" });
    expect(new URL(page.url()).search).toBe("");

    await server.services.reports.deliverDue();
    expect(server.mails.filter(({ to }) => to === CONTACT_EMAIL)).toMatchObject(
      [{ text: expect.stringContaining("> It's an advert") }],
    );
  });

  test("a hidden organizer stays out of Discover until Profile shows them again, and the way to navigate is remembered", async () => {
    const { a, b, ride } = await twoRiders(stage.server);
    // More than a page of them.
    for (let i = 0; i < 30; i++) await postSampleRide(a);
    await postSampleRide(b, { title: "Evening run" });
    const page = await openRide(stage, ride, { at: START, viewport });
    await tap(page, "Garmin", "radio");
    await tap(page, "More");
    await page.getByRole("button", { name: /Hide this organizer/ }).dblclick();
    await see(page, "Show this organizer again");

    await page.goto("/app/");
    await card(page, "Evening run").tap();
    await page.getByRole("radio", { name: "Garmin", checked: true }).waitFor();
    await tap(page, "Back");
    expect(await card(page, ride.title).count()).toBe(0);
    await tap(page, "Profile", "tab");
    await see(page, "Hidden organizers");
    await expectAccessible(page);
    await tap(page, "Show Rider A");
    await seeNo(page, "Hidden organizers");
    await tap(page, "Discover", "tab");
    await card(page, ride.title).first().waitFor();
  });
});
