import {
  decodePolyline,
  distancesAlong,
  encodePolyline,
  metersBetween,
  nearestOnLine,
  planOf,
  resample,
} from "#rules";
import createFitting, { pinsByShape } from "../src/modules/fitting/services.js";
import HttpError from "../src/utils/HttpError.js";
import { overlapOf } from "./support/lineMeasures.js";
import { needs } from "./support/needs.js";
import { SAMPLE_PLACES as at } from "./support/regions.js";
import serveRegion from "./support/regionServer.js";

/** What `pinsOf` takes, for a route as `POST /route` gives it. */
const rideOf = ({ polyline, points, warnings }) => ({
  polyline,
  warnings,
  places: points.filter((point) => !point.shaping),
});

function rideThrough(corners, warnings = []) {
  const line = resample(corners, 100).concat(corners.at(-1));
  const places = [0, line.length - 1].map((lineIndex) => ({
    ...line[lineIndex],
    name: "Home",
    lineIndex,
  }));
  return { polyline: encodePolyline(line), places, warnings };
}

async function pinned(stage, points, options) {
  const route = await stage.route(points, options);
  const pins = await stage.server.services.fitting.pinsOf(rideOf(route));
  const line = decodePolyline(route.polyline);
  async function overlapThrough(lists) {
    const routes = await Promise.all(lists.map((list) => stage.route(list)));
    return overlapOf(
      line,
      routes.flatMap(({ polyline }) => decodePolyline(polyline)),
    );
  }
  return {
    ...pins,
    route,
    mapsShare: await overlapThrough(pins.mapsParts.map((part) => part.points)),
    garminShare: await overlapThrough([
      pins.garminPoints.map(({ via, ...point }) => ({
        ...point,
        shaping: !via,
      })),
    ]),
  };
}

function expectWholeParts({ mapsParts }, distanceMeters) {
  expect(mapsParts[0].fromMeters).toBe(0);
  expect(mapsParts.at(-1).toMeters).toBeCloseTo(distanceMeters, -1);
  mapsParts.forEach(({ points, fromMeters }, i) => {
    expect([2, 3, 4, 5]).toContain(points.length);
    if (i === 0) return;
    expect(fromMeters).toBe(mapsParts[i - 1].toMeters);
    expect(points[0]).toEqual(mapsParts[i - 1].points.at(-1));
  });
}

describe("points picked from a line's shape", () => {
  const corners = [
    [10, 10],
    [10.2, 10],
    [10.2, 10.2],
    [10, 10],
  ].map(([lat, lng]) => ({ lat, lng }));

  test("a Garmin gets 50, in order on the line, and a loop a via point far out", () => {
    const ride = rideThrough(corners);
    const { garminPoints } = pinsByShape(ride);
    const spots = garminPoints
      .slice(0, -1)
      .map((point) => nearestOnLine(point, decodePolyline(ride.polyline)));
    expect(garminPoints).toHaveLength(50);
    expect(Math.max(...spots.map((spot) => spot.offMeters))).toBeLessThan(1);
    expect(spots).toEqual(spots.toSorted((a, b) => a.index - b.index));
    const vias = garminPoints.filter(({ via }) => via);
    expect(vias.map(({ name }) => name)).toEqual([
      "Home",
      "Turning point",
      "Home",
    ]);
    expect(metersBetween(vias[1], corners[2])).toBeLessThan(500);
  });

  test("none is on a ferry", () => {
    const ferry = { kind: "ferry", fromIndex: 100, toIndex: 400 };
    const ride = rideThrough(corners, [ferry]);
    const { garminPoints, mapsParts } = pinsByShape(ride);
    const afloat = [...garminPoints, ...mapsParts.flatMap((p) => p.points)]
      .map((point) => nearestOnLine(point, decodePolyline(ride.polyline)))
      .filter(({ index }) => index >= 100 && index < 400);
    expect(afloat).toEqual([]);
  });

  test("a line of no length is one part", () => {
    const pins = pinsByShape(rideThrough([corners[0], corners[0]]));
    expect([pins.garminPoints.length, pins.mapsParts.length]).toEqual([2, 1]);
  });
});

describe("points picked on the sample region's roads", () => {
  const stage = serveRegion("sample");
  const loop = [at.Sampleton, at.Whimsy, at["High Yarn"], at.Sampleton];

  test("the fastest way needs no waypoint", async () => {
    const { basis, mapsParts } = await pinned(stage, [at.Figment, at.Mockford]);
    expect(basis).toBe("roads");
    expect(mapsParts.map(({ points }) => points.length)).toEqual([2]);
  });

  test("a twisty loop is held, with its stops, and the same way each time", async () => {
    const pins = await pinned(stage, loop, { style: "twisty" });
    expectWholeParts(pins, pins.route.distanceMeters);
    expect(Math.min(pins.mapsShare, pins.garminShare)).toBeGreaterThan(0.9);
    const named = pins.mapsParts.flatMap(({ points }) => points.slice(1));
    expect(named.map(({ name }) => name).filter(Boolean)).toEqual(
      loop.slice(1).map(({ name }) => name),
    );
    expect(await pinned(stage, loop, { style: "twisty" })).toEqual(pins);
  });

  test("a second lap is not skipped", async () => {
    const lap = [at.Figment, at["Fable Cross"], at.Sampleton];
    const between = [...lap, ...lap]
      .slice(0, -1)
      .map(({ lat, lng }) => ({ lat, lng, shaping: true }));
    const { route, mapsParts } = await pinned(stage, [
      at.Sampleton,
      ...between,
      at.Sampleton,
    ]);
    let ridden = 0;
    for (const { points } of mapsParts)
      ridden += (await stage.route(points)).distanceMeters;
    expect(ridden / route.distanceMeters).toBeGreaterThan(0.9);
  });

  test.each([
    ["outside the region", { lat: 10, lng: 10 }, { lat: 10.5, lng: 10 }],
    ["on roads that it lacks", at.Figment, at.Mockford],
  ])("a line %s is pinned by its shape", async (_, from, to) => {
    const ride = rideThrough([from, to]);
    const pins = await stage.server.services.fitting.pinsOf(ride);
    expect(pins.basis).toBe("shape");
    expectWholeParts(pins, metersBetween(from, to));
  });

  test("a busy router gives a stopgap that says so", async () => {
    const snap = async () => {
      throw new HttpError({ status: 503, code: "busy" });
    };
    const ride = rideThrough([at.Figment, at.Mockford]);
    const fitting = createFitting({
      region: stage.region,
      routing: { routerFor: () => ({ snap }) },
    });
    expect(await fitting.pinsOf(ride)).toEqual({
      ...pinsByShape(ride),
      basis: "busy",
    });
  });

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

needs("shared")("points picked on the Isle of Man", () => {
  const stage = serveRegion("isle-of-man");

  test.each([
    [
      "Douglas",
      "Castletown",
      "Port Erin",
      "Peel",
      "Ramsey",
      "Laxey",
      "Douglas",
    ],
    ["Port Erin", "Point of Ayre", "Port Erin"],
    ["Port Erin", "Ramsey"],
    ["Peel", "Laxey", "Jurby"],
  ])("at most 8 parts hold a twisty ride from %s by %s", async (...names) => {
    const points = await Promise.all(names.map(stage.find));
    const pins = await pinned(stage, points, { style: "twisty" });
    expectWholeParts(pins, pins.route.distanceMeters);
    expect(pins.mapsParts.length).toBeLessThanOrEqual(8);
    expect(pins.mapsShare).toBeGreaterThan(0.9);
    expect(pins.garminShare).toBeGreaterThan(0.95);
  });
});
