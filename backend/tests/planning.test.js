import {
  MESSAGES,
  decodePolyline,
  distancesAlong,
  metersBetween,
} from "#rules";
import { bodyOf } from "./support/client.js";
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

  test("fuel and cafés are offered in riding order, each for its own leg", async () => {
    const points = [at.Sampleton, at.Figment, at["Make-Believe"]];
    const offers = await bodyOf(stage.rider.post("/route/places", { points }));
    expect(offers.find(({ name }) => name === "Sampleton Fuel")).toMatchObject({
      kind: "fuel",
      insertAt: 1,
    });
    expect(offers.find(({ name }) => name === "High Yarn Café")).toMatchObject({
      kind: "cafe",
      insertAt: 2,
    });
    expect(offers.map(({ name }) => name)).not.toContain("Mockford Fuel");
    expect(offers).toEqual(
      offers.toSorted((a, b) => a.alongMeters - b.alongMeters),
    );
  });

  test("150 km between fuel stations is reported", async () => {
    const [a, b] = [at.Figment, at["High Yarn"]];
    const route = await stage.route([a, b, a, b, a, b, a]);
    expect(route.fuelGaps).toEqual([
      { fromMeters: 0, distanceMeters: route.distanceMeters },
    ]);
  });

  test("a dropped pin is named for a landmark, a street or a town", async () => {
    const nameAt = async ({ lat, lng }) =>
      (await stage.server.guest.get(`/geocode/reverse?lat=${lat}&lng=${lng}`))
        .body.name;
    expect(await nameAt(await stage.find("tall tale pass"))).toMatch(
      /^Tall Tale Pass, near /,
    );
    expect(await nameAt(at.Mockford)).toMatch(/^High (Street|Lane), Mockford$/);
    expect(await nameAt(at["Nowhere Isle"])).toMatch(/^Near /);
    expect(await nameAt({ lat: 0, lng: 0 })).toBe("0.00000, 0.00000");
  });

  test.each([
    "46.5, 2.25",
    "46.5 2.25",
    "46,5 2,25",
    "(46.500, 2.250)",
    "46°30'00.0\"N 2°15'00.0\"E",
    "N 46° 30.0' E 2° 15.0'",
    "46.5° N, 2.25° E",
    "geo:46.5,2.25",
    "https://maps.example/place/@46.5,2.25,14z",
  ])("pasted coordinates: %s", async (q) => {
    const [found] = await stage.search(q);
    expect(found.kind).toBe("coordinates");
    expect(metersBetween(found, { lat: 46.5, lng: 2.25 })).toBeLessThan(1);
  });

  test.each([
    '"',
    "NEAR(a b)",
    "a AND",
    "*",
    "words:x",
    "§0y1x1",
    "\u200b",
    "",
    "ﷺ".repeat(200),
  ])("search syntax stays text: %j", async (q) => {
    const { status } = await stage.server.guest.get(
      `/geocode?q=${encodeURIComponent(q)}`,
    );
    expect(status).toBe(200);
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
