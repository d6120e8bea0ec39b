import { needs } from "../../backend/tests/support/needs.js";
import { MESSAGES, decodePolyline, metersBetween, nearestOnLine } from "#rules";
import { DESKTOP } from "../support/browser.js";
import { button, field, see, signIn, tap } from "../support/screen.js";
import { setUpStage } from "../support/stage.js";
import {
  addStop,
  choosePlace,
  finishRide,
  marker,
  openPlanner,
  planRoute,
  rerouted,
  routeShown,
} from "./steps.js";
import {
  BALLAUGH,
  IRISH_SEA,
  KIRK_MICHAEL,
  LAXEY,
  overTheMountain,
} from "./isleOfMan.js";
import { centreOf, drag, hold, projectionBy } from "./touch.js";

const stopRow = (page, name) =>
  page.getByRole("group", { name, exact: true }).first();

needs("browser", "shared")("planning on the Isle of Man", () => {
  const stage = setUpStage({ region: "isle-of-man" });
  const rideOf = async (id) =>
    (await stage.server.guest.get(`/rides/${id}`)).body;

  test("a newcomer signs in, posts Douglas to Ramsey by way of Peel, and its link opens", async () => {
    const page = await stage.open();
    await tap(page, "Post a ride");
    await signIn(page, stage.server, {
      email: "rider-a@example.test",
      name: "Rider A",
    });
    const { km } = await planRoute(page, {
      from: "Douglas",
      to: "Ramsey",
      stops: ["Peel"],
    });
    // The published distances are 11 and 16 miles, each to within a mile.
    expect(Math.abs(km - 27 * 1.609)).toBeLessThan(3.2);

    const ride = await rideOf(await finishRide(page));
    expect(ride).toMatchObject({
      title: "Douglas to Ramsey",
      stops: [{ name: "Peel" }],
    });
    expect(Math.round(ride.distanceMeters / 1000)).toBe(km);

    await page.goBack();
    await page.waitForURL(/\/app\/?$/);

    const path = `/r/${ride.shareSlug}`;
    const reader = await stage.open({ path, ...DESKTOP });
    await see(reader, "Douglas to Ramsey");
  });

  test("a pin at sea is marked with the reason and blocks Next, until it is dragged ashore", async () => {
    stage.allow(/status of 422/);
    const { page } = await openPlanner(stage);
    const { pixelOf } = await overTheMountain(page);

    await hold(page, pixelOf(IRISH_SEA));
    await see(page, MESSAGES.noRoute);
    await see(page, /: No road within 1 km$/);
    expect(await button(page, "Next").isDisabled()).toBe(true);

    const stranded = marker(page, /^Stop 1.*can't be reached$/);
    await drag(page, await centreOf(stranded), pixelOf(LAXEY));
    await routeShown(page);
    await marker(page, /^Stop 1: .*Laxey$/).waitFor();
  });

  test("a whole loop by touch: search, pin, drag, shape, twisty, undo, pauses, post, edit", async () => {
    const { page } = await openPlanner(stage);

    // Search
    await choosePlace(page, "From", "douglas");
    await tap(page, /^Back to start/);
    await button(page, "Suggest a loop").waitFor();
    await addStop(page, "peel");
    await routeShown(page);
    let route = await rerouted(page, () => addStop(page, "ramsey"));
    await routeShown(page);
    const start = marker(page, "Start and finish: Douglas");
    const pixelOf = await projectionBy(
      [start, route.points[0]],
      [marker(page, "Stop 2: Ramsey"), route.points[2]],
    );
    const startPixel = await centreOf(start);

    // Pin: it joins the leg that passes it, and gets a name.
    await hold(page, pixelOf(KIRK_MICHAEL));
    const pin = marker(page, /^Stop 2: .*Kirk Michael$/);
    await marker(page, "Stop 3: Ramsey").waitFor();

    // Drag
    await drag(page, await centreOf(pin), pixelOf(BALLAUGH));
    await marker(page, /^Stop 2: .*Ballaugh$/).waitFor();
    await routeShown(page);

    // Shape: pull the way home off the mountain and onto the coast.
    const line = decodePolyline(route.polyline);
    const [, , ramsey, home] = route.points;
    const mountain = line[(ramsey.lineIndex + home.lineIndex) >> 1];
    const { x, y } = pixelOf(mountain);
    await page.touchscreen.tap(x, y);
    const handle = await centreOf(marker(page, "Shaping point"));
    route = await rerouted(page, () => drag(page, handle, pixelOf(LAXEY)));
    const shaped = decodePolyline(route.polyline);
    expect(nearestOnLine(LAXEY, shaped).offMeters).toBeLessThan(300);
    expect(nearestOnLine(mountain, shaped).offMeters).toBeGreaterThan(1000);
    const fastest = await routeShown(page);
    expect(await centreOf(start)).toEqual(startPixel);

    // Twisty, undo and redo
    await tap(page, "Roads: Fastest");
    const twisty = await rerouted(page, () => tap(page, "Twisty", "radio"));
    expect(twisty.bendShare).toBeGreaterThan(route.bendShare);
    await tap(page, "Done");
    await tap(page, "Undo");
    await button(page, "Roads: Fastest").waitFor();
    expect(await routeShown(page)).toEqual(fastest);
    await tap(page, "Redo");
    await button(page, "Roads: Twisty").waitFor();
    await routeShown(page);

    // Pauses and a name
    await tap(page, "Stops (3)");
    await stopRow(page, "Peel").getByRole("button").first().tap();
    for (let taps = 0; taps < 5; taps++) await tap(page, "Longer pause");
    await tap(page, "Rename");
    await field(page, "Name").fill("Breakfast");
    await tap(page, "Done");

    // Post
    const id = await finishRide(page, { title: "Sunday lap" });
    const posted = await rideOf(id);
    expect(posted).toMatchObject({
      title: "Sunday lap",
      style: "twisty",
      routePolyline: twisty.polyline,
      stops: [{ name: "Breakfast", pauseMinutes: 30 }, {}, { name: "Ramsey" }],
      shapingPoints: [{ leg: 3 }],
    });
    expect(metersBetween(posted.stops[1], BALLAUGH)).toBeLessThan(300);
    await see(page, /^30 min pause/);

    // Edit
    await tap(page, "Edit");
    await routeShown(page);
    await marker(page, "Stop 2").tap();
    await tap(page, "Remove");
    await button(page, "Stops (2)").waitFor();
    await finishRide(page, {}, "Save");
    await button(page, "Share update").waitFor();
    expect(await rideOf(id)).toMatchObject({
      kickoffAt: posted.kickoffAt,
      stops: [{ name: "Breakfast" }, { name: "Ramsey" }],
      shapingPoints: [{ leg: 2 }],
    });
  });

  test("stops are reordered by their grip and by buttons, and the route reversed", async () => {
    const { page } = await openPlanner(stage);
    await planRoute(page, { from: "Douglas", to: "Ramsey", stops: ["Peel"] });
    await tap(page, "Stops (1)");

    const grip = (name) =>
      centreOf(stopRow(page, name).getByTestId("stop-grip"));
    await drag(page, await grip("Ramsey"), await grip("Peel"));
    await marker(page, "Destination: Peel").waitFor();

    await stopRow(page, "Douglas").getByRole("button").first().tap();
    await tap(page, "Move down");
    await marker(page, "Start: Ramsey").waitFor();

    await tap(page, "Done");
    await tap(page, "Reverse the route");
    await marker(page, "Start: Peel").waitFor();
    await marker(page, "Stop 1: Douglas").waitFor();
  });
});
