import { needs } from "../../backend/tests/support/needs.js";
import { DESKTOP } from "../support/browser.js";
import { button, field, see } from "../support/screen.js";
import { setUpStage } from "../support/stage.js";
import {
  BALLAUGH,
  KIRK_MICHAEL,
  LAXEY,
  metersOff,
  overTheMountain,
  shareKept,
} from "./isleOfMan.js";
import { marker, openPlanner, rerouted, routeShown } from "./steps.js";
import { centreOf } from "./touch.js";

const DESK = { ...DESKTOP, viewport: { width: 1440, height: 900 } };

async function byKeyboard(page) {
  await field(page, "From").click();
  await page.keyboard.type("Douglas\n");
  await field(page, "To").and(page.locator(":focus")).waitFor();
  await page.keyboard.type("Ramsey\n");
}

needs("browser", "shared")("planning at a desk", () => {
  const stage = setUpStage({ region: "isle-of-man" });

  test("arrow keys choose a result, and leaving a name gives the keys back to the map", async () => {
    const { page } = await openPlanner(stage, DESK);
    const { keyboard } = page;
    await overTheMountain(page, byKeyboard);
    await button(page, "Add stop").click();
    const found = page.waitForResponse("**/geocode?q=Laxey*");
    await field(page, "Stop").fill("Laxey");
    const [, { name }] = await (await found).json();
    await page.getByRole("group", { name: "Suggestions" }).waitFor();
    for (const key of [
      "ArrowDown",
      "ArrowDown",
      "ArrowDown",
      "ArrowUp",
      "Enter",
    ])
      await keyboard.press(key);
    const stop = marker(page, /^Stop 1/);

    await marker(page, `Stop 1: ${name}`).click();
    await field(page, "Name").fill("Tea");
    await keyboard.press("Enter");
    await page.locator("input:focus").waitFor({ state: "detached" });
    await keyboard.press("Control+z");
    await marker(page, `Stop 1: ${name}`).waitFor();

    await field(page, "Name").fill("Tea");
    await stop.click();
    await keyboard.press("Delete");
    await stop.waitFor({ state: "detached" });
  });

  test("a mouse and a keyboard shape, stop, avoid, undo and post, beside one panel", async () => {
    const { page } = await openPlanner(stage, DESK);
    const { mouse, keyboard } = page;
    const { route, summit, pixelOf } = await overTheMountain(page, byKeyboard);
    const moveTo = (position) => {
      const { x, y } = pixelOf(position);
      return mouse.move(x, y, { steps: 4 });
    };
    async function clickAt(position, options) {
      const { x, y } = pixelOf(position);
      await mouse.click(x, y, options);
    }
    async function dragFrom(from, to) {
      await moveTo(from);
      await mouse.down();
      await moveTo(to);
      await mouse.up();
    }
    const inCallout = (name) =>
      page
        .getByTestId("map-callout")
        .getByRole("button", { name, exact: true });
    const gone = (locator) => locator.waitFor({ state: "detached" });

    // The map fills the window beside the stops, legs, options and figures.
    const map = await page.getByTestId("route-map").boundingBox();
    expect(map).toEqual({ x: 420, y: 0, width: 1020, height: 900 });
    const direct = await routeShown(page);
    await button(page, /^\d+ km · \d+ min .*A18 Other ways/).waitFor();
    await page.getByRole("radio", { name: "Extra twisty" }).waitFor();
    await button(page, "Zoom in").waitFor();
    await see(page, /^Drag the line/);

    // Drag the line, and take it back from the keyboard.
    const coast = await rerouted(page, () => dragFrom(summit, LAXEY));
    expect(metersOff(LAXEY, coast)).toBeLessThan(300);
    expect(metersOff(summit, coast)).toBeGreaterThan(1000);
    await keyboard.press("Control+z");
    await gone(marker(page, "Shaping point"));
    await keyboard.press("Control+Shift+z");
    await marker(page, "Shaping point").click();
    await keyboard.press("Delete");
    await gone(marker(page, "Shaping point"));
    expect(await routeShown(page)).toEqual(direct);

    // Avoid a road from the line, and allow it from its sign.
    await clickAt(summit);
    const round = await rerouted(page, () =>
      inCallout("Avoid this road").click(),
    );
    expect(shareKept(route, round)).toBeLessThan(0.5);
    await see(page, "Avoiding the A18");
    await centreOf(marker(page, "Avoided road"));
    await marker(page, "Avoided road").click();
    await inCallout("Allow this road").click();
    await gone(marker(page, "Avoided road"));
    await routeShown(page);
    await button(page, "Show the whole route").click();
    await centreOf(marker(page, "Start"));

    // Click for a stop. In its name, Delete is the field's own key.
    await clickAt(KIRK_MICHAEL);
    await inCallout("Add stop").click();
    await marker(page, /^Stop 1: .*Kirk Michael$/).click();
    await field(page, "Name").click();
    await keyboard.press("Control+a");
    await keyboard.type("Tea!");
    await keyboard.press("Backspace");
    await keyboard.press("Escape");
    await dragFrom(KIRK_MICHAEL, BALLAUGH);
    await marker(page, "Stop 1: Tea").waitFor();

    // A held button or a right click drops a pin at once.
    await moveTo(KIRK_MICHAEL);
    await mouse.down();
    await marker(page, /Kirk Michael$/).waitFor();
    await mouse.up();
    await keyboard.press("Control+z");
    await clickAt(LAXEY, { button: "right" });
    await marker(page, /Laxey$/).waitFor();
    await routeShown(page);

    // Step 2 lies over the planner, whose keys then rest.
    await button(page, "Next").click();
    await field(page, "Title").waitFor();
    await keyboard.press("Control+z");
    const posted = page.waitForResponse("/rides");
    await button(page, "Post").click();
    const { stops } = await (await posted).json();
    expect(stops.map(({ name }) => name).sort()).toEqual([
      expect.stringMatching(/Laxey$/),
      "Tea",
    ]);
  });
});
