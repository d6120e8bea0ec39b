import { overlapOf } from "../../backend/tests/support/lineMeasures.js";
import { needs } from "../../backend/tests/support/needs.js";
import { decodePolyline, encodePolyline } from "#rules";
import { field, see, tap } from "../support/screen.js";
import { setUpStage } from "../support/stage.js";
import { shareKept } from "./isleOfMan.js";
import {
  addStop,
  finishRide,
  openPlanner,
  planRoute,
  rerouted,
  routeShown,
} from "./steps.js";

function legsOf({ polyline, marks: [, { lineIndex }] }) {
  const line = decodePolyline(polyline);
  return [line.slice(0, lineIndex + 1), line.slice(lineIndex)];
}

needs("browser", "shared")("a route keeps its roads", () => {
  const stage = setUpStage({ region: "isle-of-man" });
  const rideOf = async (id) =>
    (await stage.server.guest.get(`/rides/${id}`)).body;

  test("through Reverse, a wayside stop whose route fails, a reload and posting", async () => {
    stage.allow(/ERR_FAILED/);
    const { page } = await openPlanner(stage);
    await planRoute(page, { from: "Douglas", to: "Ramsey" });
    await field(page, "To").tap();
    const first = await rerouted(page, () => tap(page, /^Back to start/));
    const reverse = () => rerouted(page, () => tap(page, "Reverse the route"));

    const reversed = await reverse();
    const [[out, home], [newOut, newHome]] = [first, reversed].map(legsOf);
    expect(overlapOf(out, home)).toBeLessThan(0.3);
    expect(overlapOf(newOut, home)).toBeGreaterThan(0.95);
    expect(overlapOf(newHome, out)).toBeGreaterThan(0.95);
    expect((await reverse()).polyline).toBe(first.polyline);
    expect((await reverse()).polyline).toBe(reversed.polyline);

    await page.route("**/route", (call) => call.abort(), { times: 1 });
    await addStop(page, "Laxey");
    await see(page, "Retry");
    const stopped = await rerouted(page, () => page.reload());
    expect(shareKept(reversed, stopped)).toBeGreaterThan(0.97);
    await tap(page, "Stops (2)");
    const without = await rerouted(page, () => tap(page, "Remove Laxey"));
    expect(without).toMatchObject({
      polyline: reversed.polyline,
      points: [{}, {}, {}],
    });
    await tap(page, "Done");
    const ride = await rideOf(await finishRide(page));
    expect(ride.routePolyline).toBe(reversed.polyline);
  });

  /** Moves the middle of a stored line into the fields, where an older map might have had a road. */
  async function strandLineOf({ id }) {
    const stored = () => stage.server.db("rideDetails").where({ id });
    const route = JSON.parse((await stored().first()).route);
    const line = decodePolyline(route.polyline).map((point, i, { length }) =>
      Math.abs(i - length / 2) < 12
        ? { ...point, lat: point.lat + 0.004 }
        : point,
    );
    route.polyline = encodePolyline(line);
    await stored().update({ route: JSON.stringify(route) });
    return route.polyline;
  }

  test("when one has gone from under a ride, until its organizer goes round", async () => {
    const rider = await stage.server.signIn("Rider A");
    const ride = await rider.postRide();
    const posted = await strandLineOf(ride);
    const page = await stage.open({ as: rider, path: `/app/rides/${ride.id}` });

    await tap(page, "Edit");
    await see(page, /of the A18.* gone from the map$/);
    await finishRide(page, { title: "Renamed" }, "Save");
    expect(await rideOf(ride.id)).toMatchObject({
      title: "Renamed",
      routePolyline: posted,
      changes: [],
    });

    await tap(page, "Edit");
    await routeShown(page);
    const round = await rerouted(page, () => tap(page, "Go round"));
    await finishRide(page, {}, "Save");
    expect(round.polyline).not.toBe(posted);
    expect(await rideOf(ride.id)).toMatchObject({
      routePolyline: round.polyline,
      changes: [{ route: true }],
    });
  });
});
