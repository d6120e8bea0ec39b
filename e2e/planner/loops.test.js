import { needs } from "../../backend/tests/support/needs.js";
import { button, field, see, tap } from "../support/screen.js";
import { setUpStage } from "../support/stage.js";
import { marker, openPlanner, rerouted, routeShown } from "./steps.js";

needs("browser")("suggested loops", () => {
  const stage = setUpStage();

  test("an empty planner becomes a posted loop in at most 8 taps, on the line that was shown", async () => {
    const { page } = await openPlanner(stage, {
      prepare: (blank) =>
        blank.addInitScript(() => {
          globalThis.taps = 0;
          globalThis.addEventListener(
            "pointerdown",
            () => globalThis.taps++,
            true,
          );
        }),
    });
    const suggested = page.waitForResponse("**/route/loops");
    await tap(page, "Suggest a loop");
    await field(page, "From").and(page.locator(":focus")).waitFor();
    await page.keyboard.type("Sampleton");
    await page
      .getByRole("group", { name: "Suggestions" })
      .getByRole("button")
      .first()
      .tap();

    const { loops } = await (await suggested).json();
    const rows = page
      .getByRole("radiogroup", { name: "Loops" })
      .getByRole("radio");
    await rows.nth(2).waitFor();
    expect(
      await page.getByRole("button", { name: /^On the map/ }).count(),
    ).toBe(3);
    expect(await rows.nth(1).innerText()).toContain(loops[1].via.join(", "));
    await rerouted(page, () => rows.nth(1).tap());
    await marker(page, "Start and finish: Sampleton").waitFor();

    await tap(page, "Done");
    const { minutes } = await routeShown(page);
    expect(Math.abs(minutes - 120)).toBeLessThanOrEqual(12);
    await tap(page, "Next");
    const posted = page.waitForResponse("**/rides");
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
