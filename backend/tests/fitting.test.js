import { decodePolyline, distancesAlong, planOf } from "#rules";
import { overlapOf } from "./support/lineMeasures.js";
import { SAMPLE_PLACES as at } from "./support/regions.js";
import serveRegion from "./support/regionServer.js";

describe("on the sample region's roads", () => {
  const stage = serveRegion("sample");
  const loop = [at.Sampleton, at.Whimsy, at["High Yarn"], at.Sampleton];

  test.each([0, 12])(
    "a plan in another style follows a line, from %i hints",
    async (count) => {
      const { fitting, routing } = stage.server.services;
      const route = await stage.route(loop, { style: "twisty" });
      const line = decodePolyline(route.polyline);
      const hints = Array.from({ length: count }, (_, i) =>
        Math.floor((i * line.length) / count),
      );
      const found = await fitting.planAlong(
        { line, places: route.points, options: { style: "fastest" }, hints },
        routing.routerFor({}),
      );
      expect(found.plan).toEqual(planOf(found.plan));
      expect(found.plan.points.filter((p) => !p.shaping)).toMatchObject(loop);
      const got = decodePolyline(found.route.polyline);
      expect(overlapOf(line, got)).toBeGreaterThan(0.98);
      expect(distancesAlong(got).at(-1) / route.distanceMeters).toBeCloseTo(
        1,
        1,
      );
    },
  );
});
