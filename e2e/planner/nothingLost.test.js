import { needs } from "../../backend/tests/support/needs.js";
import { SAMPLE_PLACES } from "../../backend/tests/support/regions.js";
import { MESSAGES } from "#rules";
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
  const postedBy = async (rider) => (await rider.get("/me/rides")).body.posted;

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

  test("a Post whose answer is lost makes one ride, with the last title", async () => {
    stage.allow(/ERR_FAILED/);
    const { page, rider } = await openPlanner(stage);
    await planRoute(page, PLACES);
    await tap(page, "Next");
    const loseAnswer = async (call) => {
      await call.fetch();
      await call.abort();
    };
    await page.route("**/rides", loseAnswer, { times: 1 });
    await tap(page, "Post");
    await see(page, "Can't reach the server");

    await fillDetails(page, { title: "Second thoughts" });
    await tap(page, "Post");
    await page.waitForURL(/\/rides\//);
    expect(await postedBy(rider)).toMatchObject([{ title: "Second thoughts" }]);
  });

  test("a stale edit is refused and reloaded, and the new ride's draft is untouched", async () => {
    stage.allow(/status of 409/);
    const { page, rider } = await openPlanner(stage);
    await planRoute(page, PLACES);
    const ride = await rider.postRide({
      startPoint: SAMPLE_PLACES.Mockford,
      endPoint: SAMPLE_PLACES["Fable Cross"],
      stops: [],
    });
    await page.goto(`/app/rides/${ride.id}`);
    await tap(page, "Edit");
    await tap(page, "Next");
    await fillDetails(page, { notes: "From this phone" });

    await rider.patch(`/rides/${ride.id}`, { title: "From the laptop" });
    await tap(page, "Save");
    await see(page, MESSAGES.staleEdit);
    await tap(page, "Reload");
    await page.locator('input[value="From the laptop"]').waitFor();
    await fillDetails(page, { notes: "From this phone" });
    await tap(page, "Save");
    await see(page, "From this phone");

    await tap(page, "Back");
    await tap(page, "Post a ride");
    expect(await field(page, "To").inputValue()).toBe(PLACES.to);
  });
});
