import { formatClock, formatList } from "#rules";
import { needs } from "../../backend/tests/support/needs.js";
import { button, field, see, tap } from "../support/screen.js";
import { setUpStage } from "../support/stage.js";
import { metersOff } from "./isleOfMan.js";
import {
  marker,
  openPlanner,
  rerouted,
  routeShown,
  typePlace,
} from "./steps.js";

const MOUNTAIN_ROAD = { lat: 54.24623, lng: -4.46628 };

const countTaps = (blank) =>
  blank.addInitScript(() => {
    globalThis.taps = 0;
    globalThis.addEventListener("pointerdown", () => globalThis.taps++, true);
  });

needs("browser")("suggested loops", () => {
  const stage = setUpStage();

  test("an empty planner becomes a posted loop in at most 8 taps, on the line that was shown", async () => {
    const { page } = await openPlanner(stage, { prepare: countTaps });
    const suggested = page.waitForResponse("**/route/loops");
    await tap(page, "Suggest a loop");
    await typePlace(page, "From", "Sampleton");

    const { loops } = await (await suggested).json();
    const rows = page
      .getByRole("radiogroup", { name: "Loops" })
      .getByRole("radio");
    await rows.nth(2).waitFor();
    expect(
      await page.getByRole("button", { name: /^On the map/ }).count(),
    ).toBe(3);
    expect(await rows.nth(1).innerText()).toContain(formatList(loops[1].via));
    await rerouted(page, () => rows.nth(1).tap());
    await marker(page, "Start and finish: Sampleton").waitFor();

    await tap(page, "Done");
    const { minutes } = await routeShown(page);
    expect(Math.abs(minutes - 120)).toBeLessThanOrEqual(12);
    await tap(page, "Next");
    const posted = page.waitForResponse("/rides");
    await tap(page, "Post");
    expect(await (await posted).json()).toMatchObject({
      title: "Loop from Sampleton",
      routePolyline: loops[1].polyline,
    });
    await button(page, "Edit").waitFor();
    await see(page, "Loop from Sampleton");
    expect(await page.evaluate(() => globalThis.taps)).toBeLessThanOrEqual(8);

    // The next ride can start from the same place without a search.
    await page.goto("/app/plan");
    await field(page, "From").tap();
    await tap(page, /^Sampleton/);
    await marker(page, "Start: Sampleton").waitFor();
  });
});

needs("browser", "shared")("a whole day", () => {
  const stage = setUpStage({ region: "isle-of-man" });

  test("“Leave Peel at eleven, over the Mountain, lunch in Ramsey, home by two” is posted in at most 15 taps", async () => {
    const { page } = await openPlanner(stage, { prepare: countTaps });
    async function setTime(label, time) {
      await page.getByLabel(label).tap({ position: { x: 16, y: 24 } });
      await page.getByLabel(label).fill(time);
    }
    await tap(page, "Suggest a loop");
    await typePlace(page, "From", "Peel");
    await tap(page, "Plan the day");
    await setTime("Leaving time", "11:00");
    await setTime("Back by", "14:00");
    await tap(page, "Add road");
    await typePlace(page, "Road", "Mountain");
    await tap(page, "Add lunch");
    await typePlace(page, "Lunch", "Ramsey");

    const suggested = page.waitForResponse("**/route/loops");
    await tap(page, "Find rides");
    const { loops } = await (await suggested).json();
    await page
      .getByRole("radio", { name: /^Back 1[34]:\d\d/ })
      .first()
      .tap();
    await tap(page, "Done");
    await see(page, /^Leave Sun 11:00, back 1[34]:\d\d/);
    await tap(page, "Next");
    const posted = page.waitForResponse("/rides");
    await tap(page, "Post");

    const ride = await (await posted).json();
    expect(ride).toMatchObject({
      title: "Loop from Peel",
      stops: [{ name: "Ramsey", purpose: "food", pauseMinutes: 60 }],
      routePolyline: loops[0].polyline,
    });
    expect(formatClock(ride.kickoffAt, ride.zone)).toBe("11:00");
    expect(Math.abs(ride.durationSeconds / 60 - 120)).toBeLessThanOrEqual(12);
    expect(metersOff(MOUNTAIN_ROAD, loops[0])).toBeLessThan(50);
    expect(await page.evaluate(() => globalThis.taps)).toBeLessThanOrEqual(15);
  });

  test("a halt keeps the ride that was taken, and shows how late that now is", async () => {
    const { page } = await openPlanner(stage);
    await tap(page, "Suggest a loop");
    await typePlace(page, "From", "Peel");
    await tap(page, "Plan the day");
    await page.getByLabel("Leaving time").fill("11:00");
    await page.getByLabel("Back by").fill("14:00");
    await tap(page, "Find rides");
    const rides = page.getByRole("radio", { name: /^Back / });
    await rides.first().tap();
    await rerouted(page, () => tap(page, "Add"));

    await see(page, "More loops with these stops");
    expect(await rides.isChecked()).toBe(true);
    await see(page, /^Back 1[45]:\d\d · /);
  });
});
