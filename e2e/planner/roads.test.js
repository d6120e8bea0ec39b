import { HALT_KINDS } from "#rules";
import { needs } from "../../backend/tests/support/needs.js";
import { button, field, see, tap } from "../support/screen.js";
import { setUpStage } from "../support/stage.js";
import { overTheMountain, shareKept } from "./isleOfMan.js";
import {
  choosePlace,
  marker,
  openPlanner,
  rerouted,
  routeShown,
} from "./steps.js";
import { centreOf, doubleTap } from "./touch.js";

const DIRECTIONS = "https://www.google.com/maps/dir/Douglas/Peel/Sulby/Ramsey/";

needs("browser", "shared")("choosing roads and stops by touch", () => {
  const stage = setUpStage({ region: "isle-of-man" });

  test("another way is taken from the line, a wayside stop keeps it, and a new end drops it", async () => {
    const { page } = await openPlanner(stage);
    const { route, summit, pixelOf } = await overTheMountain(page);

    const { x, y } = pixelOf(summit);
    await page.touchscreen.tap(x, y);
    await tap(page, "Other ways");
    const ways = page
      .getByRole("radiogroup", { name: "Ways" })
      .getByRole("radio");
    await ways.nth(2).waitFor();
    expect(await ways.nth(2).innerText()).toMatch(/^\+\d+ min, .*by /);
    const other = await rerouted(page, () => ways.nth(2).tap());
    expect(shareKept(route, other)).toBeLessThan(0.75);
    expect(await ways.nth(2).isChecked()).toBe(true);
    await tap(page, "Done");

    await tap(page, "Fuel, café");
    await tap(page, "Food and coffee", "radio");
    const cafes = page
      .getByRole("group")
      .filter({ hasText: /\d\d:\d\d · .* off/ });
    await cafes.first().waitFor();
    const cafe = cafes.nth((await cafes.count()) >> 1);
    const name = await cafe.getAttribute("aria-label");
    const stopped = await rerouted(page, () => button(cafe, "Add").tap());
    expect(shareKept(other, stopped)).toBeGreaterThan(0.97);
    await button(page, "Added").first().waitFor();
    await tap(page, "Done");
    await tap(page, "Stops (1)");
    await see(page, /^(Food · 1 h|Coffee · 20 min) pause/);
    const without = await rerouted(page, () => tap(page, `Remove ${name}`));
    expect(shareKept(other, without)).toBeGreaterThan(0.97);
    await tap(page, "Done");

    await rerouted(page, () => choosePlace(page, "To", "Castletown"));
    expect((await routeShown(page)).km).toBeLessThan(20);
  });

  test("lists, double taps, names and failures leave the plan as a captain expects", async () => {
    stage.allow(/ERR_FAILED/);
    const { page } = await openPlanner(stage);
    const failOnce = (address) =>
      page.route(address, (call) => call.abort(), { times: 1 });

    // A pasted link is a plan, after a search that failed.
    await failOnce("**/geocode?*");
    await field(page, "From").tap();
    await field(page, "From").fill(DIRECTIONS);
    await tap(page, "Retry");
    await page
      .getByRole("group", { name: "Suggestions" })
      .getByRole("button")
      .tap();
    expect((await routeShown(page)).km).toBe(44);

    // A double tap removes one stop, and a route that fails is retried in the panel.
    await tap(page, "Stops (2)");
    await failOnce("**/route");
    await button(page, "Remove Sulby").hover();
    await doubleTap(page, await centreOf(button(page, "Remove Sulby")));
    const { points } = await rerouted(page, () => tap(page, "Retry"));
    expect(points).toHaveLength(3);
    await tap(page, "Remove Ramsey");
    await tap(page, "Done");

    // An erased name is the old one.
    await marker(page, "Destination").tap();
    await field(page, "Name").tap();
    await page.keyboard.press("End");
    for (let left = "Peel".length; left > 0; left--)
      await page.keyboard.press("Backspace");
    await tap(page, "Done");
    await marker(page, "Destination: Peel").waitFor();

    // Out and back on one road, each place is passed twice.
    await field(page, "To").tap();
    await tap(page, /^Back to start/);
    await tap(page, "Roads: Fastest");
    await rerouted(page, () => tap(page, "A different way back", "checkbox"));
    await tap(page, "Done");
    const listed = page.waitForResponse("**/route/places");
    await tap(page, "Fuel, café");
    const places = await (await listed).json();
    await tap(page, "Food and coffee", "radio");
    const rows = await page.getByRole("region").getByRole("group").all();
    const halts = places.filter(({ kind }) => HALT_KINDS.includes(kind));
    // The halt that suits the hour may follow the list.
    const ofList = rows.slice(0, halts.length);
    expect(
      await Promise.all(ofList.map((row) => row.getAttribute("aria-label"))),
    ).toEqual(halts.map(({ name }) => name));
    await tap(page, "Done");
    expect(await marker(page).count()).toBe(2);

    // The loop follows a new start.
    await tap(page, "Clear From");
    await choosePlace(page, "From", "Castletown");
    await marker(page, "Start and finish: Castletown").waitFor();
  });
});
