import { needs } from "../../backend/tests/support/needs.js";
import { MESSAGES, decodePolyline, metersBetween } from "#rules";
import { button, see, seeNo, tap } from "../support/screen.js";
import { setUpStage } from "../support/stage.js";
import { seeOnMap } from "./pixels.js";
import {
  fillDetails,
  openPlanner,
  planRoute,
  rerouted,
  routeShown,
} from "./steps.js";

async function checkRoadRoute(stage, places) {
  const { page } = await openPlanner(stage);
  const route = await rerouted(page, () => planRoute(page, places));

  const apart = metersBetween(...route.points);
  expect(apart).toBeGreaterThan(40_000);
  expect(route.distanceMeters).toBeGreaterThan(apart * 1.05);
  expect(decodePolyline(route.polyline).length).toBeGreaterThan(100);
  expect(await routeShown(page)).toEqual({
    km: Math.round(route.distanceMeters / 1000),
    minutes: Math.round(route.durationSeconds / 60),
  });
  await seeOnMap(page, "primary", 500);
}

needs("browser")("planning in the sample region", () => {
  const stage = setUpStage();

  test("check 3: a road-following line appears, with distance and time", () =>
    checkRoadRoute(stage, { from: "Sampleton", to: "High Yarn" }));

  test("check 4: a kickoff 10 minutes ahead disables Post and says why", async () => {
    // The sample region is an hour ahead of UTC in March.
    stage.setTime(Date.parse("2031-03-10T11:00:00Z"));
    const { page } = await openPlanner(stage);
    await planRoute(page, { from: "Sampleton", to: "Fable Cross" });
    await tap(page, "Next");

    await fillDetails(page, { kickoffLocal: "2031-03-10T12:10" });
    await see(page, "Kickoff must be at least 30 minutes from now");
    expect(await button(page, "Post").isDisabled()).toBe(true);

    await fillDetails(page, { kickoffLocal: "2031-03-10T12:45" });
    await seeNo(page, MESSAGES.kickoffTooSoon);
    expect(await button(page, "Post").isEnabled()).toBe(true);
  });
});

needs("browser", "shared")("planning on the Faroe Islands", () => {
  const stage = setUpStage({ region: "faroe-islands" });

  test("check 3: Sørvágur to Klaksvík follows the roads", () =>
    checkRoadRoute(stage, { from: "Sorvagur", to: "Klaksvik" }));
});
