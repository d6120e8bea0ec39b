import { needs } from "../../backend/tests/support/needs.js";
import { button, field, see, signIn, tap } from "../support/screen.js";
import { setUpStage } from "../support/stage.js";
import {
  choosePlace,
  fillDetails,
  openPlanner,
  planRoute,
  rerouted,
  routeShown,
} from "./steps.js";

const PLACES = { from: "Sampleton", to: "Figment" };

needs("browser")("the planner when things go wrong", () => {
  const stage = setUpStage();

  test("a guest's plan survives sign-in, and then a restart", async () => {
    const page = await stage.open({ path: "/app/plan" });
    await choosePlace(page, "From", PLACES.from);
    await choosePlace(page, "To", PLACES.to);
    await tap(page, "Sign in");
    await signIn(page, stage.server, {
      email: "rider-a@example.test",
      name: "Rider A",
    });
    const figures = await routeShown(page);
    await tap(page, "Next");
    await fillDetails(page, { title: "Kept", notes: "Full tanks" });

    await page.reload();
    expect(await field(page, "Title").inputValue()).toBe("Kept");
    expect(await field(page, "Notes").inputValue()).toBe("Full tanks");
    await tap(page, "Back");
    expect(await routeShown(page)).toEqual(figures);
  });

  test("a 401 on Post leads to Sign-in and back to the same form", async () => {
    stage.allow(/status of 401/);
    const { page, rider } = await openPlanner(stage);
    await planRoute(page, PLACES);
    await rerouted(page, () => tap(page, "Next"));
    await fillDetails(page, { title: "Still here" });

    await rider.post("/auth/sign-out");
    await tap(page, "Post");
    await signIn(page, stage.server, { email: rider.email });
    await tap(page, "Post");
    await page.waitForURL(/\/rides\//);
    await see(page, "Still here");
  });

  test("a route that takes over 10 seconds shows Retry", async () => {
    const { page } = await openPlanner(stage);
    await page.route("**/route", () => {}, { times: 1 });
    await choosePlace(page, "From", PLACES.from);
    await choosePlace(page, "To", PLACES.to);
    await see(page, "Finding the road…");
    expect(await button(page, "Next").isDisabled()).toBe(true);
    await tap(page, "Retry");
    await routeShown(page);
  });
});
