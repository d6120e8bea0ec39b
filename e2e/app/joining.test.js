import { MINUTE } from "#rules";
import { needs } from "../../backend/tests/support/needs.js";
import { attendee, savingRsvp, twoRiders } from "../support/rides.js";
import { button, field, see, signIn, tap } from "../support/screen.js";
import { setUpStage } from "../support/stage.js";

needs("browser")("From the link to going", () => {
  const stage = setUpStage();

  const namesGoing = async ({ id }) =>
    (await stage.server.guest.get(`/rides/${id}`)).body.attendees.map(
      ({ displayName }) => displayName,
    );

  test("a signed-in rider joins with one tap, and Back returns to the page", async () => {
    const { b, ride } = await twoRiders(stage.server);
    const page = await stage.open({ as: b, path: ride.shareUrl });
    await tap(page, "Join this ride", "link");
    await see(page, "You're going");
    expect(await namesGoing(ride)).toEqual(["Rider B"]);

    await savingRsvp(page, () => tap(page, "Cancel RSVP"));
    await page.reload();
    await button(page, "I'm going").waitFor();
    await page.goBack();
    await page.waitForURL(ride.shareUrl);
    expect(await namesGoing(ride)).toEqual([]);
  });

  test("an address alone, an old intent or another ride's joins nobody", async () => {
    const { b, ride } = await twoRiders(stage.server);
    const address = `/app/r/${ride.shareSlug}`;
    const page = await stage.open({ as: b, path: `${address}?join=1#join` });
    const rsvps = [];
    page.on(
      "request",
      (sent) => sent.url().endsWith("/rsvp") && rsvps.push(sent),
    );
    for (const intent of [
      { slug: ride.shareSlug, at: Date.now() - 3 * MINUTE },
      { slug: "another123", at: Date.now() },
    ]) {
      await button(page, "I'm going").waitFor();
      await page.evaluate(
        (text) => localStorage.setItem("joinIntent", text),
        JSON.stringify(intent),
      );
      await page.goto(address);
      await page.waitForFunction(() => !localStorage.joinIntent);
    }
    await button(page, "I'm going").waitFor();
    expect([rsvps, await namesGoing(ride)]).toEqual([[], []]);
  });

  test("a guest goes straight to the address, and lands as going through a reload at every step", async () => {
    const { ride } = await twoRiders(stage.server);
    const page = await stage.open({ path: ride.shareUrl });
    async function reloadAt(label) {
      await field(page, label).and(page.locator(":focus")).waitFor();
      await page.reload();
      await field(page, label).waitFor();
      await see(page, ride.title);
    }
    await tap(page, "Join this ride", "link");

    await reloadAt("E-mail address");
    await field(page, "E-mail address").fill("mistyped@example.test");
    await page.keyboard.press("Enter");
    await reloadAt("Code");
    await field(page, "Code").pressSequentially(
      stage.server.codeFor("mistyped@example.test"),
    );
    await reloadAt("Display name");
    await tap(page, "Use another address");
    await signIn(page, stage.server, {
      email: "rider-c@example.test",
      name: "Rider C",
    });

    await see(page, "Including you");
    await attendee(page, "Rider C").waitFor();
    await page.waitForURL(`**/app/r/${ride.shareSlug}`);
    await page.goto(ride.shareUrl);
    await page
      .getByText(/You.re going/)
      .first()
      .waitFor();
    expect(await namesGoing(ride)).toEqual(["Rider C"]);
  });
});
