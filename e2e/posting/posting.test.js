import { MESSAGES, addLocalDays, toLocalText } from "#rules";
import { needs } from "../../backend/tests/support/needs.js";
import {
  fillDetails,
  finishRide,
  openPlanner,
  planRoute,
} from "../planner/steps.js";
import { openRide, postSampleRide } from "../support/rides.js";
import { button, field, see, signIn, tap } from "../support/screen.js";
import { setUpStage } from "../support/stage.js";

const PLACES = { from: "Sampleton", to: "Figment" };
const MESSAGE = "Message to riders (optional)";

/** The next write to a ride reaches the server, and its reply doesn't come back. */
async function tapAndLoseReply(page, label) {
  async function lose(call) {
    if (call.request().method() === "GET") return call.fallback();
    await call.fetch();
    return call.abort();
  }
  const rides = /\/rides(\/[\w-]+)?$/;
  await page.route(rides, lose);
  await tap(page, label);
  await see(page, "Can't reach the server");
  await page.unroute(rides, lose);
}

needs("browser")("posting and saving", () => {
  const stage = setUpStage();
  const postedBy = async (rider) => (await rider.get("/me/rides")).body.posted;

  async function postAndLoseReply() {
    stage.allow(/ERR_FAILED/);
    const { page, rider } = await openPlanner(stage);
    await planRoute(page, PLACES);
    await tap(page, "Next");
    await tapAndLoseReply(page, "Post");
    return { page, rider };
  }

  async function editOnStepTwo(fields) {
    const rider = await stage.server.signIn("Rider A");
    const ride = await postSampleRide(rider, fields);
    const page = await openRide(stage, ride, { as: rider });
    await tap(page, "Edit");
    await tap(page, "Next");
    return { page, rider, ride };
  }

  test("second thoughts after a lost reply can change that ride, with its meeting time and audience", async () => {
    const { page, rider } = await postAndLoseReply();

    await fillDetails(page, { title: "Second thoughts" });
    await tap(page, "15 min", "radio");
    await see(page, "Meet 08:45, leave 09:00");
    await tap(page, /^Only people with the link/, "radio");
    await tap(page, "Post");
    await tap(page, "Change the first ride");
    await page.waitForURL(/\/rides\//);
    expect(await postedBy(rider)).toMatchObject([
      { title: "Second thoughts", meetMinutes: 15, audience: "link" },
    ]);
  });

  test("next week's ride after a lost reply is asked about, and leaves the first with its rider", async () => {
    const { page, rider } = await postAndLoseReply();
    const [first] = await postedBy(rider);
    await (await stage.server.signIn()).join(first);

    await fillDetails(page, {
      title: "Next week",
      kickoffLocal: addLocalDays(toLocalText(first.kickoffAt, first.zone), 7),
    });
    await page.reload();
    await tap(page, "Post");
    await see(page, /is posted for .*, and 1 rider is going/);
    await tap(page, "Post as another ride");
    await page.waitForURL(/\/rides\//);
    expect(await postedBy(rider)).toMatchObject([
      { ...first, goingCount: 1 },
      { title: "Next week" },
    ]);
  });

  test("a draft whose Post did arrive is gone later, and the next Post is a second ride", async () => {
    const { page, rider } = await postAndLoseReply();
    const [first] = await postedBy(rider);
    await (await stage.server.signIn()).join(first);

    await page.goto("/app/");
    await tap(page, "Post a ride");
    await see(page, /^Your earlier Post went through/);
    expect(await field(page, "From").inputValue()).toBe("");
    await planRoute(page, { from: "Mockford", to: "Fable Cross" });
    expect(await finishRide(page)).not.toBe(first.id);
    expect(await postedBy(rider)).toContainEqual({ ...first, goingCount: 1 });
  });

  test("a Save after a lost reply is not called someone else's, and its message goes once", async () => {
    stage.allow(/ERR_FAILED|status of 409/);
    const { page, rider, ride } = await editOnStepTwo();
    await fillDetails(page, { notes: "First" });
    await field(page, MESSAGE).fill("Ice on the pass");
    await tapAndLoseReply(page, "Save");
    await fillDetails(page, { notes: "Second" });
    await tap(page, "Save");
    await button(page, "Share update").waitFor();
    const { notes, changes } = (await rider.get(`/rides/${ride.id}`)).body;
    expect([notes, changes.map(({ message }) => message)]).toEqual([
      "Second",
      [undefined, "Ice on the pass"],
    ]);
  });

  test("a stale edit is refused, and Reload keeps both sides' changes", async () => {
    stage.allow(/status of 409/);
    const { page, rider, ride } = await editOnStepTwo();
    await fillDetails(page, { notes: "From this phone" });
    await rider.patch(`/rides/${ride.id}`, { title: "From the laptop" });
    await tap(page, "Save");
    await see(page, MESSAGES.staleEdit);
    await tap(page, "Reload");
    await see(page, /^The ride's title changed somewhere else/);
    await tap(page, "Save");
    await page.waitForURL(/\/rides\//);
    expect(await postedBy(rider)).toMatchObject([{ title: "From the laptop" }]);
    await see(page, "From this phone");

    await tap(page, "Edit");
    await finishRide(page, {}, "Save");
    await button(page, "Edit").waitFor();
    expect(await button(page, "Share update").count()).toBe(0);
  });

  test("a second account on the device doesn't see the first one's draft", async () => {
    stage.allow(/status of 401/);
    const { page, rider } = await openPlanner(stage);
    await planRoute(page, PLACES);
    await tap(page, "Next");
    await fillDetails(page, { notes: "Private" });
    await rider.post("/auth/sign-out");
    await tap(page, "Post");
    await signIn(page, stage.server, {
      email: "rider-b@example.test",
      name: "Rider B",
    });
    await tap(page, "Open the map");
    expect(await field(page, "From").inputValue()).toBe("");
  });
});
