import { needs } from "../../backend/tests/support/needs.js";
import { SAMPLE_PLACES } from "../../backend/tests/support/regions.js";
import {
  addStop,
  choosePlace,
  fillDetails,
  finishRide,
  openPlanner,
  planRoute,
  routeShown,
} from "../planner/steps.js";
import { openRide, postSampleRide } from "../support/rides.js";
import { button, field, see, tap } from "../support/screen.js";
import { setUpStage } from "../support/stage.js";

const { Sampleton, Figment } = SAMPLE_PLACES;

async function anotherTab(page, path) {
  const tab = await page.context().newPage();
  await tab.goto(path);
  return tab;
}

async function showSaved(page) {
  await tap(page, "More");
  await tap(page, "Saved routes");
}

needs("browser")("one captain in two places", () => {
  const stage = setUpStage();

  test("two devices share a saved route without losing either's work", async () => {
    stage.allow(/status of 40[49]/);
    const { page: desk, rider } = await openPlanner(stage);
    const phone = await stage.open({ as: rider, path: "/app/plan" });
    const {
      body: { id },
    } = await rider.post("/me/routes", {
      name: "Coast",
      plan: { points: [Sampleton, Figment] },
    });
    for (const page of [desk, phone]) {
      await tap(page, "Saved routes");
      await tap(page, "Open Coast");
      await routeShown(page);
      await addStop(page, page === desk ? "Mockford" : "Fable Cross");
      await routeShown(page);
      await showSaved(page);
      await button(page, "Open Coast").waitFor();
    }

    await tap(phone, "Update “Coast”");
    await see(phone, "This route is saved as “Coast”");
    await tap(desk, "Update “Coast”");
    await see(desk, "“Coast” was changed somewhere else");
    await tap(desk, "Save over it, and keep a copy");
    await see(desk, "This route is saved as “Coast”");
    const { routes } = (await rider.get("/me/routes")).body;
    expect(
      routes.map(({ name, plan }) => [name, plan.points[1].name]).sort(),
    ).toEqual([
      ["Coast (other version)", "Fable Cross"],
      ["Coast", "Mockford"],
    ]);

    // The phone's list is from before the desk's save.
    await tap(phone, "Open Coast");
    await routeShown(phone);
    const ride = await rider.get(`/rides/${await finishRide(phone)}`);
    const saved = await rider.get(`/me/routes/${id}`);
    expect(ride.body.routePolyline).toBe(saved.body.polyline);

    await rider.delete(`/me/routes/${id}`);
    await tap(desk, "Done");
    await showSaved(desk);
    await button(desk, "Save this route").waitFor();
  });

  test("Saturday in one tab and Sunday in another are two rides, even if Saturday's tab is closed", async () => {
    const { page: saturday, rider } = await openPlanner(stage);
    await planRoute(saturday, { from: "Sampleton", to: "Figment" });
    const sunday = await anotherTab(saturday, "/app/plan");
    await routeShown(sunday);
    await choosePlace(sunday, "To", "Mockford");
    await finishRide(sunday, { title: "Sunday" });
    expect(await field(saturday, "To").inputValue()).toBe("Figment");

    await saturday.close();
    await sunday.goto("/app/plan");
    await finishRide(sunday, { title: "Saturday" });
    const { posted } = (await rider.get("/me/rides")).body;
    expect(
      posted.map(({ title, endPoint }) => [title, endPoint.name]).sort(),
    ).toEqual([
      ["Saturday", "Figment"],
      ["Sunday", "Mockford"],
    ]);
  });

  test("an edit's typing outlasts a save in another tab and a reload, but not the account", async () => {
    stage.allow(/status of 401/);
    const rider = await stage.server.signIn("Rider A");
    const ride = await postSampleRide(rider);
    const first = await openRide(stage, ride, { as: rider });
    const second = await anotherTab(first, first.url());
    for (const [tab, details] of [
      [second, { notes: "Typed in the second" }],
      [first, { title: "Saved in the first", notes: "" }],
    ]) {
      await tap(tab, "Edit");
      await tap(tab, "Next");
      await fillDetails(tab, details);
    }
    await tap(first, "Save");
    await first.waitForURL(/\/rides\//);
    await second.reload();
    expect(await field(second, "Notes").inputValue()).toBe(
      "Typed in the second",
    );

    await first.goto("/app/profile");
    await tap(first, "Delete account");
    await tap(first.getByRole("alertdialog"), "Delete account");
    await field(second, "Notes").waitFor({ state: "detached" });
    const stored = await second.evaluate(() =>
      JSON.stringify([globalThis.localStorage, globalThis.sessionStorage]),
    );
    expect(stored).not.toMatch(/Typed in the second/);
  });
});
