import { button, field, tap } from "../support/screen.js";

/** Step 1's figures, or its message when there is no route to show. */
const routeStatus = (page) => page.getByLabel("Route", { exact: true });

export const marker = (page, name) =>
  page.getByTestId("route-map").getByRole("button", { name });

/** Waits until Next is enabled, and gives `{km, minutes}` as shown. */
export async function routeShown(page) {
  await button(page, "Next").and(page.locator(":enabled")).waitFor();
  const [, km, hours = 0, minutes = 0] =
    /([\d.]+) km · (?:(\d+) h)? ?(?:(\d+) min)?/.exec(
      await routeStatus(page).innerText(),
    );
  return { km: Number(km), minutes: hours * 60 + Number(minutes) };
}

/** Types in a search that has opened by itself, and takes the first suggestion. */
export async function typePlace(page, label, query) {
  await field(page, label).and(page.locator(":focus")).waitFor();
  await field(page, label).fill(query);
  await page
    .getByRole("group", { name: "Suggestions" })
    .and(page.locator(':not([aria-busy="true"])'))
    .getByRole("button")
    .first()
    .tap();
}

/** Searches in "From", "To" or an open "Stop". */
export async function choosePlace(page, label, query) {
  await field(page, label).tap();
  await typePlace(page, label, query);
}

export async function addStop(page, query) {
  await tap(page, "Add stop");
  await choosePlace(page, "Stop", query);
}

/** On step 1: sets each place by search, and gives the figures. */
export async function planRoute(page, { from, to, stops = [] }) {
  await choosePlace(page, "From", from);
  await choosePlace(page, "To", to);
  for (const stop of stops) await addStop(page, stop);
  return routeShown(page);
}

/** On step 2. `kickoffLocal` is the wall clock at the start, like 2027-03-28T09:00. */
export async function fillDetails(page, { title, kickoffLocal, notes }) {
  if (title !== undefined) await field(page, "Title").fill(title);
  if (kickoffLocal) {
    const [date, time] = kickoffLocal.split("T");
    await page.getByLabel("Kickoff date").fill(date);
    await page.getByLabel("Kickoff time").fill(time);
  }
  if (notes !== undefined) await field(page, "Notes").fill(notes);
}

/** From step 1 through "Post" or "Save" to Ride detail. Gives the ride's id. */
export async function finishRide(page, details = {}, label = "Post") {
  await tap(page, "Next");
  await fillDetails(page, details);
  const saved = page.waitForResponse(
    (reply) =>
      reply.request().method() !== "GET" && /\/rides\b/.test(reply.url()),
  );
  await tap(page, label);
  const { id } = await (await saved).json();
  await page.waitForURL(`**/rides/${id}`);
  return id;
}

/** From "Post a ride", signed in, to Ride detail. Takes the fields of both steps. */
export async function postRide(page, ride) {
  await tap(page, "Post a ride");
  await planRoute(page, ride);
  return finishRide(page, ride);
}

/** From the organizer's Ride detail, and back to it. Takes the fields of step 2. */
export async function editDetails(page, details) {
  await tap(page, "Edit");
  await finishRide(page, details, "Save");
}

/** Step 1 of a new ride, for a rider who is already signed in. */
export async function openPlanner(stage, options) {
  const rider = await stage.server.signIn("Rider A");
  const page = await stage.open({ as: rider, path: "/app/plan", ...options });
  return { page, rider };
}

/** Does something that changes the route, and gives the server's answer. */
export async function rerouted(page, change) {
  const reply = page.waitForResponse("**/route");
  await change();
  return (await reply).json();
}
