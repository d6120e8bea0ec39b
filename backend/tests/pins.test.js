import {
  decodePolyline,
  encodePolyline,
  metersBetween,
  nearestOnLine,
  resample,
} from "#rules";
import { partsOfLeg } from "../src/modules/fitting/pins/mapsParts.js";
import { pinsByShape } from "../src/modules/fitting/services.js";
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
  const { fitting, places } = stage.server.services;
  const pins = await fitting.pinsOf({
    ...rideOf(route),
    settlementAt: places.settlementAt,
  });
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

  test("a part that must end before a stop ends in a town, where that costs no further part", () => {
    const town = { lat: 10.1, lng: 10 };
    const pointAt = (meters) => ({ lat: 10 + meters / 1e5, lng: 10 });
    const ride = {
      track: { pointAt, clearOfJunctions: (meters) => meters },
      isAfloat: () => false,
      settlementAt: () => town,
    };
    const endsOf = (...kilometers) =>
      partsOfLeg(
        ride,
        kilometers.map((km) => ({ meters: km * 1000 })),
      ).map((part) => Math.round(part.at(-1).meters / 1000));
    expect(endsOf(0, 2, 4, 6, 12, 14, 16)).toEqual([10, 16]);
    expect(endsOf(0, 2, 4, 6, 12, 14, 16, 18, 20)).toEqual([12, 20]);
  });

  test("a leg avoids what its plan does, unless its line could not", () => {
    const toll = { kind: "toll", fromIndex: 10, toIndex: 20 };
    const { mapsParts } = pinsByShape({
      ...rideThrough(corners, [toll]),
      legAvoids: [["motorways", "tolls", "singleTrack"]],
    });
    expect(mapsParts[0].avoid).toEqual(["motorways"]);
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

  test("a twisty loop is held, with a part ending at each stop, and the same way each time", async () => {
    const pins = await pinned(stage, loop, { style: "twisty" });
    expectWholeParts(pins, pins.route.distanceMeters);
    expect(Math.min(pins.mapsShare, pins.garminShare)).toBeGreaterThan(0.9);
    const named = pins.mapsParts.map(({ points }) => points.at(-1));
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
});

needs("shared")("points picked on the Isle of Man", () => {
  const stage = serveRegion("isle-of-man");

  test.each([
    ["Douglas", "Port Erin", "Peel", "Ramsey", "Douglas"],
    ["Peel", "Ramsey", "Laxey", "Castletown", "Peel"],
    ["Port Erin", "Point of Ayre", "Port Erin"],
    ["Port Erin", "Ramsey"],
  ])("at most 6 parts hold a twisty ride from %s by %s", async (...names) => {
    const points = await Promise.all(names.map(stage.find));
    const pins = await pinned(stage, points, { style: "twisty" });
    expectWholeParts(pins, pins.route.distanceMeters);
    expect(
      pins.mapsParts.flatMap((part) => part.points.at(-1).name ?? []),
    ).toEqual(points.slice(1).map(({ name }) => name));
    expect(pins.mapsParts.length).toBeLessThanOrEqual(6);
    expect(pins.mapsShare).toBeGreaterThan(0.9);
    expect(pins.garminShare).toBeGreaterThan(0.95);
  });
});
