import { DAY, HOUR, toIso } from "#rules";
import { needs } from "../../backend/tests/support/needs.js";
import { SAMPLE_PLACES } from "../../backend/tests/support/regions.js";
import { waitFor } from "../../backend/tests/support/waitFor.js";
import { drag } from "../planner/touch.js";
import {
  START,
  card,
  northOfStart,
  notice,
  postSampleRide,
  twoRiders,
} from "../support/rides.js";
import { button, field, see, seeNo, tap, text } from "../support/screen.js";
import { setUpStage } from "../support/stage.js";

/** A socket that connects makes the list load again by itself. */
const withoutSocket = (page) => page.routeWebSocket(/socket\.io/, () => {});

needs("browser")("Discover", () => {
  const stage = setUpStage();

  test("the radius is 50 km at first, and is remembered", async () => {
    const { ride } = await twoRiders(stage.server);
    const page = await stage.open({ at: northOfStart(30) });
    await see(page, ride.title);
    await tap(page, "25 km", "radio");
    await see(page, "No upcoming rides nearby");
    await page.reload();
    await page.getByRole("radio", { name: "25 km", checked: true }).waitFor();
    await tap(page, "Look within 100 km");
    await see(page, ride.title);
  });

  test("with location denied, it shows the region's rides and takes a postal code with Enter", async () => {
    const { ride } = await twoRiders(stage.server);
    const page = await stage.open();
    await see(page, /enter a town or postal code/);
    await see(page, "This is a made-up sample region");
    await see(page, ride.title);

    await field(page, "Town or postal code").fill("sa44dd");
    await page.keyboard.press("Enter");
    await see(page, /^From Sampleton · 2\d km from SA4 4DD$/);
    await page.reload();
    await see(page, "Upcoming rides near SA4 4DD");
  });

  test("a location prompt that is never answered holds nothing up", async () => {
    const { ride } = await twoRiders(stage.server);
    const neverAnswer = () => {
      navigator.geolocation.getCurrentPosition = () => {};
    };
    const page = await stage.open({
      at: START,
      prepare: (blank) => blank.addInitScript(neverAnswer),
    });
    await see(page, ride.title);
  });

  test("a reader outside the region is told so, and shown its rides", async () => {
    const { ride } = await twoRiders(stage.server);
    const page = await stage.open({ at: { lat: -33.87, lng: 151.21 } });
    await see(page, /^You're outside the area this app covers/);
    await see(page, ride.title);
  });

  test("the position is rounded to two decimals before it is sent", async () => {
    const page = await stage.open({ at: { lat: 46.31234, lng: 2.20789 } });
    await see(page, "Upcoming rides near you");
    const [request] = await Promise.all([
      page.waitForRequest(/\/rides\?/),
      tap(page, "Refresh"),
    ]);
    expect(new URL(request.url()).search).toBe(
      "?lat=46.31&lng=2.21&radiusKm=50",
    );
  });

  test("pulling the list down refreshes it", async () => {
    const { a } = await twoRiders(stage.server);
    const page = await stage.open({ prepare: withoutSocket });
    await see(page, "Breakfast run");
    await postSampleRide(a, { title: "Evening loop" });
    await drag(page, { x: 200, y: 300 }, { x: 200, y: 600 });
    await see(page, "Evening loop");
  });

  test("scrolling brings the next page, in order of kickoff, and it stays after a visit to a ride", async () => {
    for (let n = 35; n >= 1; n--) {
      const kickoffAt = toIso(Date.now() + DAY + n * HOUR);
      await postSampleRide(await stage.server.signIn(), {
        title: `Ride ${n}.`,
        kickoffAt,
      });
    }
    const page = await stage.open({ at: START });
    const titles = text(page, /^Ride \d+\.$/);
    await see(page, "Ride 1.");
    while ((await card(page, "Ride 35.").count()) === 0)
      await titles.last().scrollIntoViewIfNeeded();
    expect((await titles.allInnerTexts()).slice(-7)).toEqual(
      [29, 30, 31, 32, 33, 34, 35].map((n) => `Ride ${n}.`),
    );

    await card(page, "Ride 35.").tap();
    await Promise.all([page.waitForResponse(/cursor=/), tap(page, "Back")]);
    await see(page, "Ride 35.");
  });

  test("sample rides are labelled on their card and their detail", async () => {
    const kickoffAt = toIso(Date.now() + DAY);
    await stage.server.services.rides.replaceSamples([
      {
        title: "Lake run",
        kickoffAt,
        startPoint: START,
        endPoint: SAMPLE_PLACES.Figment,
      },
    ]);
    const page = await stage.open();
    await card(page, "Lake run").getByText("Sample", { exact: true }).tap();
    await see(page, "A sample ride, in a made-up region");
  });

  test("a failing server gives a message and a retry", async () => {
    stage.allow(/503/);
    const { ride } = await twoRiders(stage.server);
    const busy = { status: 503, json: { message: "The server is busy" } };
    const page = await stage.open({
      async prepare(blank) {
        await withoutSocket(blank);
        await blank.route("**/rides?*", (route) => route.fulfill(busy), {
          times: 1,
        });
      },
    });
    await see(page, "The server is busy");
    await tap(page, "Try again");
    await see(page, ride.title);
  });

  test("after a restart with no network, every list and button agrees with the last news heard", async () => {
    stage.allow(/ERR_INTERNET_DISCONNECTED|WebSocket/);
    const { a, b, ride } = await twoRiders(stage.server, {
      notes: "Full tanks",
    });
    const off = await postSampleRide(a, { title: "Evening loop" });
    for (const each of [ride, off]) await b.join(each);
    const at = northOfStart(30);
    const page = await stage.open({ as: b, at, locale: "en-GB" });
    await see(page, off.title);
    await tap(page, "Profile", "tab");
    await a.post(`/rides/${off.id}/cancel`);
    await notice(page, "Canceled: Evening loop").waitFor();
    await page.waitForFunction(() =>
      localStorage.lastDiscover.includes("Full tanks"),
    );

    await stage.restartOffline(page);
    await tap(page, "Discover", "tab");
    await see(page, ride.title);
    await seeNo(page, off.title);
    await tap(page, "15 mi", "radio");
    await see(page, /^Nothing is planned within 15 mi of you/);
    await tap(page, "60 mi", "radio");
    await see(page, "Only rides within 30 mi were saved");

    await tap(page, "My rides", "tab");
    await tap(page, "Going to", "radio");
    await seeNo(page, off.title);
    await card(page, ride.title).tap();
    await see(page, "Full tanks");
    expect(await button(page, "Cancel RSVP").isEnabled()).toBe(true);
  });

  test("on a slow link, the button waits to know whether the rider is going", async () => {
    const { b, ride } = await twoRiders(stage.server);
    await b.join(ride);
    const held = [];
    const page = await stage.open({
      as: b,
      prepare: (blank) =>
        blank.route(/\/me\/rides|(?<!app)\/rides\//, (route) =>
          held.push(route),
        ),
    });
    await card(page, ride.title).tap();
    await button(page, "Check my RSVP").waitFor();
    await (
      await waitFor(() =>
        held.find((route) => route.request().url().endsWith(ride.id)),
      )
    ).continue();
    await button(page, "Cancel RSVP").waitFor();
  });

  test("offline, posting is refused, and a damaged cache is ignored", async () => {
    stage.allow(/ERR_INTERNET_DISCONNECTED|WebSocket/);
    const { ride } = await twoRiders(stage.server);
    const page = await stage.open({ at: START });
    await see(page, ride.title);
    await page.context().setOffline(true);
    await see(page, "Showing saved results");
    await tap(page, "Post a ride");
    await see(page, "You're offline");

    await page.evaluate(() => {
      const cache = JSON.parse(localStorage.lastDiscover);
      cache.rides[0].legs = [];
      localStorage.lastDiscover = JSON.stringify(cache);
    });
    await stage.restartOffline(page);
    await see(page, "Check your connection, then try again.");
    await seeNo(page, ride.title);
  });

  test("a first visit loads neither the map nor the planner, and what it loads is compressed and kept", async () => {
    const { ride } = await twoRiders(stage.server);
    const replies = [];
    const page = await stage.open({
      prepare: (blank) => blank.on("response", (reply) => replies.push(reply)),
    });
    await see(page, ride.title);
    await page.waitForLoadState("networkidle");

    expect(
      replies
        .map((reply) => reply.url())
        .filter((url) => /\/map\/|Plan/.test(url)),
    ).toEqual([]);
    const files = replies.filter((reply) => /\.(js|ttf)$/.test(reply.url()));
    expect(files.filter((reply) => reply.url().endsWith(".ttf"))).toHaveLength(
      1,
    );
    for (const reply of files) {
      expect(reply.headers()).toMatchObject({
        "content-encoding": "br",
        "cache-control": expect.stringContaining("immutable"),
      });
    }
  });
});
