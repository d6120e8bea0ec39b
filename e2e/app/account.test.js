import axe from "axe-core";
import { needs } from "../../backend/tests/support/needs.js";
import { waitFor } from "../../backend/tests/support/waitFor.js";
import { START, card, notice, openRide, twoRiders } from "../support/rides.js";
import { agree, field, see, seeNo, tap, text } from "../support/screen.js";
import { setUpStage } from "../support/stage.js";

const MIN_TARGET = 44;

needs("browser")("Accounts", () => {
  const stage = setUpStage();

  const openProfile = (rider) =>
    stage.open({ as: rider, path: "/app/profile" });

  test("Sign-in explains a bad address, failing mail, a wrong code and a short name, then returns to its caller", async () => {
    stage.allow(/400|503/);
    const email = "rider-c@example.test";
    const page = await stage.open({ path: "/app/my-rides" });
    const enter = async (label, words, action) => {
      await field(page, label).fill(words);
      await tap(page, action);
    };
    await tap(page, "Sign in");

    await enter("E-mail address", "rider-c", "Send code");
    await see(page, "Enter an e-mail address like name@example.com");
    const failing = { status: 503, json: { message: "No mail can be sent" } };
    await page.route("**/auth/code", (route) => route.fulfill(failing), {
      times: 1,
    });
    await enter("E-mail address", email, "Send code");
    await see(page, "No mail can be sent");
    await tap(page, "Send code");
    await enter("Code", "123", "Continue");
    await see(page, /^That code is wrong/);
    await tap(page, "Send a new code");
    await seeNo(page, /^That code is wrong/);
    await see(page, /If none comes, the last one may still work$/);
    await see(page, /Your code is in the terminal/);
    const code = stage.server.codeFor(email);
    await field(page, "Code").fill(code === "000000" ? "111111" : "000000");
    await see(page, /^That code is wrong/);
    await field(page, "Code").fill(` ${code} `);
    await enter("Display name", " C ", "Save name");
    await see(page, "Name must be 2 to 30 characters");
    await enter("Display name", "Rider C", "Save name");

    await see(page, "You haven't posted a ride yet");
    await page.reload();
    await tap(page, "Going to", "radio");
    await tap(page, "Discover rides");
    await see(page, "No upcoming rides nearby");
  });

  test("the name and the toggles are saved", async () => {
    const { b } = await twoRiders(stage.server);
    const page = await openProfile(b);
    await tap(page, "Edit name");
    await field(page, "Display name").fill("Rider Bee");
    await tap(page, "Save name");
    await see(page, "Rider Bee");
    await tap(page, /Reminders/, "switch");

    await waitFor(async () => !(await b.get("/me")).body.pushEnabled.reminders);
    expect((await b.get("/me")).body).toMatchObject({
      displayName: "Rider Bee",
      pushEnabled: {
        joins: true,
        changes: true,
        cancels: true,
        reminders: false,
      },
    });
  });

  test("an organizer makes, shares, renames and deletes their page", async () => {
    const { a } = await twoRiders(stage.server);
    const page = await stage.open({
      as: a,
      path: "/app/profile",
      permissions: ["clipboard-read", "clipboard-write"],
    });
    await tap(page, "Make your page");
    await field(page, "Page title").fill("Sunday Riders");
    await tap(page, "Make the page");
    await tap(page, "Share page");
    await see(page, "Copied. Paste it into your chat");
    const { url } = (await a.get("/me/page")).body;
    expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
      `Sunday Riders\n${url}`,
    );

    await tap(page, "Rename page");
    await field(page, "Page title").fill("Saturday Riders");
    await tap(page, "Save title");
    await see(page, "Saturday Riders");
    expect((await a.get("/me")).body.page).toEqual({
      title: "Saturday Riders",
      url,
    });

    await tap(page, "Delete page");
    await agree(page, "Delete page");
    await see(page, "Make your page");
    expect((await a.get("/me/page")).status).toBe(404);
    // This is a phone's browser, where no notification can work.
    await see(page, /^This browser can't show notifications/);
    expect(await page.getByText(/^Turn on/).count()).toBe(0);
  });

  test("offline, a toggle goes back and says why", async () => {
    stage.allow(/ERR_INTERNET_DISCONNECTED|WebSocket/);
    const page = await openProfile(await stage.server.signIn());
    await page.getByLabel("Upcoming: 0").waitFor();
    await page.waitForLoadState("networkidle");
    await page.context().setOffline(true);
    await tap(page, /Joins/, "switch");
    await see(page, "You're offline");
    await page.getByRole("switch", { name: /Joins/, checked: true }).waitFor();
  });

  test("signing out asks first, doesn't wait for the server, and revokes the session", async () => {
    const rider = await stage.server.signIn();
    const page = await openProfile(rider);
    await tap(page, "Sign out");
    await agree(page, "Cancel");
    expect((await rider.get("/me")).status).toBe(200);
    const held = [];
    await page.route("**/auth/sign-out", (route) => held.push(route));
    await tap(page, "Sign out");
    await agree(page, "Sign out");
    await see(page, "You're browsing as a guest");
    await (await waitFor(() => held[0])).continue();
    const isRevoked = async () => (await rider.get("/me")).status === 401;
    expect(await waitFor(isRevoked)).toBe(true);
  });

  test("deleting an account cancels its ride on a rider's open screen", async () => {
    const { a, b, ride } = await twoRiders(stage.server);
    await b.join(ride);
    const pageOfB = await openRide(stage, ride, { as: b });
    const pageOfA = await openProfile(a);
    await tap(pageOfA, "Delete account");
    await see(pageOfA, /saved routes and page are erased/);
    await agree(pageOfA, "Delete account");

    await notice(pageOfB, "Canceled: Ride from Sampleton").waitFor();
    await see(pageOfB, "Organized by Former rider");
    await see(pageOfB, "Ride from Sampleton");
    await tap(pageOfB, "Dismiss");
    await see(pageOfB, /^The organizer deleted their account, so/);
    const controls = pageOfB.getByRole("button").or(pageOfB.getByRole("link"));
    expect(
      await controls.evaluateAll((all) => all.map((each) => each.ariaLabel)),
    ).toEqual(["Back"]);
    await see(pageOfA, "You're browsing as a guest");
  });

  test("at 320 px, each screen passes axe-core and has 44-point targets", async () => {
    const { a, b, ride } = await twoRiders(stage.server, {
      title: "W".repeat(60),
      notes: "n".repeat(200),
    });
    await b.join(ride);
    const displayName = "M".repeat(30);
    for (const rider of [a, b]) await rider.patch("/me", { displayName });
    const viewport = { width: 320, height: 568 };

    async function inspect(page, words) {
      await see(page, words);
      await page.evaluate(axe.source);
      const { violations } = await page.evaluate(() => window.axe.run());
      expect(
        violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
      ).toEqual([]);
      for (const name of await text(page, /M{30}/).all()) {
        const { x, width } = await name.boundingBox();
        expect(x + width).toBeLessThanOrEqual(viewport.width);
      }
      for (const role of ["button", "radio", "switch", "tab", "textbox"]) {
        for (const control of await page.getByRole(role).all()) {
          const { x, width, height } = await control.boundingBox();
          expect(Math.min(width, height)).toBeGreaterThanOrEqual(MIN_TARGET);
          expect(x + width).toBeLessThanOrEqual(viewport.width);
        }
      }
    }

    const page = await stage.open({ as: b, at: START, viewport });
    await inspect(page, ride.title);
    await tap(page, "Profile", "tab");
    await inspect(page, displayName);
    await tap(page, "My rides", "tab");
    await inspect(page, "You haven't posted a ride yet");
    await tap(page, "Going to", "radio");
    await card(page, ride.title).tap();
    await inspect(page, "Including you");
    await inspect(
      await stage.open({ path: "/app/sign-in", viewport }),
      "Send code",
    );
  });
});
