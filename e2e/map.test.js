import { needs } from "../backend/tests/support/needs.js";
import { SAMPLE_PLACES } from "../backend/tests/support/regions.js";
import { decodePolyline } from "#rules";
import { seeOnMap } from "./planner/pixels.js";
import {
  addStop,
  marker,
  openPlanner,
  planRoute,
  rerouted,
} from "./planner/steps.js";
import { centreOf, projectionBy } from "./planner/touch.js";
import { DESKTOP } from "./support/browser.js";
import { button } from "./support/screen.js";
import { setUpStage } from "./support/stage.js";

const TABLET = { ...DESKTOP, hasTouch: true };

needs("browser")("our own map", () => {
  const stage = setUpStage();

  test("a pass joins the plan by name, a drag can be called off, and no marker hides another", async () => {
    const { page, rider } = await openPlanner(stage, TABLET);
    const { mouse } = page;
    const route = await rerouted(page, () =>
      planRoute(page, { from: "Sampleton", to: "Make-Believe" }),
    );
    const pixelOf = await projectionBy(
      [marker(page, "Start"), SAMPLE_PLACES.Sampleton],
      [marker(page, "Destination"), SAMPLE_PLACES["Make-Believe"]],
    );
    await seeOnMap(page, "primary", 500);

    const line = decodePolyline(route.polyline);
    const onLine = pixelOf(line[line.length >> 1]);
    const handle = page.getByRole("img", { name: "Drag to shape" });
    await mouse.move(onLine.x, onLine.y);
    await handle.waitFor();
    await mouse.down();
    await mouse.move(onLine.x, onLine.y - 60, { steps: 3 });
    await page.keyboard.press("Escape");
    await mouse.up();
    await handle.waitFor({ state: "detached" });

    const { body } = await rider.get("/geocode?q=Tall Tale Pass");
    const pass = pixelOf(body[0]);
    // The cursor tells when the pass has been drawn.
    const canvas = page.locator("canvas");
    const cursor = () => canvas.evaluate(({ style }) => style.cursor);
    for (let nudge = 1; (await cursor()) !== "pointer"; nudge = -nudge)
      await mouse.move(pass.x + nudge, pass.y);
    await mouse.click(pass.x, pass.y);
    const longer = await rerouted(page, () =>
      page
        .getByTestId("map-callout")
        .getByRole("button", { name: "Add stop" })
        .click(),
    );
    // The drag that was called off left no shaping point.
    expect(longer.points).toHaveLength(3);
    await marker(page, "Stop 1: Tall Tale Pass").waitFor();

    await addStop(page, "Tall Tale Pass");
    const [first, second] = [
      await centreOf(marker(page, "Stop 1")),
      await centreOf(marker(page, "Stop 2")),
    ];
    expect(
      Math.hypot(first.x - second.x, first.y - second.y),
    ).toBeGreaterThanOrEqual(30);

    const scale = page.getByRole("img", { name: /^Scale/ });
    const before = await scale.getAttribute("aria-label");
    await button(page, "Zoom in").dblclick();
    await scale.and(page.locator(`:not([aria-label="${before}"])`)).waitFor();
  });
});
