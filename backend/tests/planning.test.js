import { MESSAGES, decodePolyline, distancesAlong } from "#rules";
import { SAMPLE_PLACES as at } from "./support/regions.js";
import serveRegion from "./support/regionServer.js";

describe("planning in the sample region", () => {
  const stage = serveRegion("sample");
  const kindsOf = async (points, options) =>
    (await stage.route(points, options)).warnings.map(({ kind }) => kind);

  test("it is labelled a sample, and has each kind of road", async () => {
    expect((await stage.server.guest.get("/region")).body).toMatchObject({
      name: "Sample region",
      sample: true,
    });
    expect(await kindsOf([at.Sampleton, at.Mockford])).toEqual([
      "toll",
      "motorway",
    ]);
    expect(await kindsOf([at.Figment, at.Whimsy])).toEqual(["unpaved"]);
    expect(await kindsOf([at["Mirage Quay"], at["Far Shore"]])).toEqual([
      "ferry",
    ]);
  });

  test("options keep a route off what they name", async () => {
    const cities = [at.Sampleton, at.Mockford];
    expect(await kindsOf(cities, { avoid: ["tolls"] })).toEqual([]);
    expect(await kindsOf(cities, { style: "noMotorways" })).toEqual([]);
    expect(
      await kindsOf([at["Mirage Quay"], at["Far Shore"]], {
        style: "twisty",
        avoid: ["ferries"],
      }),
    ).toEqual([]);
  });

  test("legs add up, and a warning's indexes span its length", async () => {
    const route = await stage.route([at.Sampleton, at.Figment, at.Whimsy]);
    for (const field of ["distanceMeters", "durationSeconds"]) {
      expect(route.legs[0][field] + route.legs[1][field]).toBe(route[field]);
    }
    const along = distancesAlong(decodePolyline(route.polyline));
    for (const { fromIndex, toIndex, distanceMeters } of route.warnings) {
      expect(along[toIndex] - along[fromIndex]).toBeCloseTo(distanceMeters, -1);
    }
    expect(route.warnings).toMatchObject([
      { kind: "unpaved", place: expect.stringMatching(/Whimsy|Figment/) },
    ]);
  });

  test("the saved line is the previewed one", async () => {
    const preview = await stage.route([at.Sampleton, at.Figment, at.Mockford], {
      style: "twisty",
    });
    const ride = await stage.rider.postRide({
      startPoint: at.Sampleton,
      stops: [at.Figment],
      endPoint: at.Mockford,
      style: "twisty",
    });
    expect(ride).toMatchObject({
      routePolyline: preview.polyline,
      legs: preview.legs,
      timezone: "Europe/Paris",
    });
  });

  test("a loop needs a point between, and a skipped hour is refused", async () => {
    const refusal = async (body) =>
      (await stage.rider.post("/route", body)).body.message;
    expect(await refusal({ points: [at.Figment, at.Figment] })).toBe(
      MESSAGES.loopNeedsStop,
    );
    expect(
      await refusal({
        points: [at.Figment, at.Mockford],
        kickoffLocal: "2027-03-28T02:30",
      }),
    ).toBe(MESSAGES.kickoffSkipped);
  });

  test("150 km between fuel stations is reported", async () => {
    const [a, b] = [at.Figment, at["High Yarn"]];
    const route = await stage.route([a, b, a, b, a, b, a]);
    expect(route.fuelGaps).toEqual([
      { fromMeters: 0, distanceMeters: route.distanceMeters },
    ]);
  });

  test("a flood of routes is shed while searches keep answering", async () => {
    const flood = Array.from({ length: 120 }, (_, i) => {
      const nudged = (place) => ({ ...place, lat: place.lat + i / 1e6 });
      const points = [
        at.Sampleton,
        at["Make-Believe"],
        at.Whimsy,
        at.Mockford,
      ].map(nudged);
      return stage.server.services.routing.route({ points }).then(
        () => 200,
        (error) => error.status,
      );
    });
    expect((await stage.find("figment")).name).toBe("Figment");
    expect(new Set(await Promise.all(flood))).toEqual(new Set([200, 503]));
  });
});
