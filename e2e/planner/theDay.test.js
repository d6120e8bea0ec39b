import { needs } from "../../backend/tests/support/needs.js";
import { SAMPLE_PLACES } from "../../backend/tests/support/regions.js";
import { button, field, see, seeNo, tap } from "../support/screen.js";
import { setUpStage } from "../support/stage.js";
import { seeOnMap } from "./pixels.js";
import {
  fillDetails,
  finishRide,
  marker,
  openPlanner,
  planRoute,
  routeShown,
} from "./steps.js";

const CLOSED = /^Closed on the ride's date: /;

needs("browser")("the roads and the day", () => {
  const stage = setUpStage();

  test("a toll is listed and marked on the line, until it is avoided", async () => {
    const { page } = await openPlanner(stage);
    await planRoute(page, { from: "Sampleton", to: "Mockford" });
    await seeOnMap(page, "caution", 200);
    await tap(page, /\+1 more/);
    await see(page, /^Toll: \d+ km near /);
    await see(page, /^Motorway: \d+ km near /);
    await tap(page, "Done");

    await tap(page, "Roads: Fastest");
    await tap(page, "Avoid tolls", "checkbox");
    await tap(page, "Done");
    await see(page, /^Tap the line/);
  });

  test("step 2 warns of a closed road and of sunset as the kickoff moves", async () => {
    stage.setTime(Date.parse("2031-01-10T11:00:00Z"));
    const { page } = await openPlanner(stage);
    await planRoute(page, { from: "Fable Cross", to: "High Yarn" });
    await tap(page, "Next");

    await fillDetails(page, { kickoffLocal: "2031-02-09T18:00" });
    await see(page, CLOSED);
    await see(page, /^Finishes after sunset \(18:\d\d\)$/);
    await tap(page, "Back");
    await seeOnMap(page, "danger", 200);
    await tap(page, "Avoid");
    await marker(page, "Avoided road").waitFor();
    await routeShown(page);
    await seeNo(page, CLOSED);
    await tap(page, "Undo");
    await see(page, CLOSED);

    await tap(page, "Next");
    await fillDetails(page, { kickoffLocal: "2031-05-11T18:00" });
    await seeNo(page, CLOSED);
    await seeNo(page, /sunset/);
    await see(page, /^Sun 11 May, 18:00 CEST · Arrives about 18:\d\d$/);
  });

  test("Ride this again keeps the local time across a clock change", async () => {
    stage.setTime(Date.parse("2031-03-20T11:00:00Z"));
    const rider = await stage.server.signIn("Rider A");
    const first = await rider.postRide({
      title: "Sunday run",
      kickoffAt: "2031-03-23T08:00:00Z",
      startPoint: SAMPLE_PLACES.Sampleton,
      endPoint: SAMPLE_PLACES.Figment,
      stops: [],
    });
    const page = await stage.open({
      as: rider,
      path: `/app/rides/${first.id}`,
      timezoneId: "America/Los_Angeles",
    });
    await tap(page, "Ride this again");
    const { body: copy } = await rider.get(`/rides/${await finishRide(page)}`);
    expect(copy.id).not.toBe(first.id);
    expect(copy).toMatchObject({
      title: "Sunday run",
      kickoffAt: "2031-03-30T07:00:00.000Z",
      routePolyline: first.routePolyline,
    });
  });

  test("a small phone shows the route, the credit and every tool", async () => {
    const viewport = { width: 320, height: 568 };
    const { page } = await openPlanner(stage, { viewport });
    await planRoute(page, { from: "Sampleton", to: "Mockford" });
    await routeShown(page);

    // A trial tap fails when anything else is in the way.
    const names = [
      "Next",
      "Add stop",
      "More",
      "Undo",
      /^Start/,
      /^Destination/,
    ];
    for (const name of names) await button(page, name).tap({ trial: true });
    const credit = await page.getByText(/OpenStreetMap/).boundingBox();
    const undo = await button(page, "Undo").boundingBox();
    const from = await field(page, "To").boundingBox();
    expect(credit.x + credit.width).toBeLessThanOrEqual(undo.x);
    expect(credit.y).toBeGreaterThan(from.y + from.height);
    expect(credit.y + credit.height).toBeLessThan(
      (await button(page, "Next").boundingBox()).y,
    );
  });
});
