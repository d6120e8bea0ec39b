import { readFileSync } from "node:fs";
import fc from "fast-check";
import { LIMITS, MESSAGES, decodePolyline, resample } from "#rules";
import courseOf from "../src/modules/fitting/gpx/course.js";
import readGpx from "../src/modules/fitting/gpx/readGpx.js";
import { overlapOf, trackFileOf } from "./support/lineMeasures.js";
import { needs, sharedFile } from "./support/needs.js";
import { SAMPLE_PLACES as at } from "./support/regions.js";
import serveRegion from "./support/regionServer.js";

const gpxFile = (name) => readFileSync(sharedFile(`data/gpx/${name}.gpx`));
const element = (tag, { lat, lng, name }, inner = "") =>
  `<${tag} lat="${lat}" lon="${lng}">${name ? `<name>${name}</name>` : ""}${inner}</${tag}>`;
const stopsOf = (plan) =>
  plan.points.filter((point) => !point.shaping).map((point) => point.name);

async function overlapAfterImport(stage, line, file = trackFileOf(line)) {
  const { status, body: plan } = await stage.importGpx(file);
  expect([status, plan.message]).toEqual([200, undefined]);
  const route = await stage.route(plan.points, { style: plan.style });
  return {
    plan,
    route,
    overlap: overlapOf(line, decodePolyline(route.polyline)),
  };
}

describe("importing GPX files", () => {
  const stage = serveRegion("sample");
  const stops = [at.Sampleton, { ...at.Figment, name: "Café Ö" }, at.Mockford];
  const routeFile = `<gpx><rte><name>Day out</name>${stops.map((stop) => element("rtept", stop)).join("")}</rte></gpx>`;

  test.each([
    ["UTF-8", Buffer.from(routeFile)],
    [
      "UTF-8 with a byte-order mark",
      Buffer.from(`\ufeff<?xml version="1.0"?>\r\n${routeFile}`),
    ],
    [
      "UTF-16",
      Buffer.from(
        `\ufeff<?xml version="1.0" encoding="UTF-16"?>${routeFile}`,
        "utf16le",
      ),
    ],
    [
      "Windows-1252",
      Buffer.from(
        `<?xml version="1.0" encoding="windows-1252"?>${routeFile}`,
        "latin1",
      ),
    ],
    [
      "prefixed names",
      Buffer.from(
        routeFile
          .replace(/<(\/?)/g, "<$1g:")
          .replace(
            "<g:gpx",
            '<g:gpx xmlns:g="http://www.topografix.com/GPX/1/0"',
          ),
      ),
    ],
  ])("a route's named points become stops: %s", async (_, file) => {
    const { body } = await stage.importGpx(file);
    expect(stopsOf(body)).toEqual(["Sampleton", "Café Ö", "Mockford"]);
    expect(body.title).toBe("Day out");
  });

  test("points with serial names only shape the route", async () => {
    const { body } = await stage.importGpx(
      routeFile.replace("Café Ö", "RPT002"),
    );
    expect(body.points.map((point) => Boolean(point.shaping))).toEqual([
      false,
      true,
      false,
    ]);
  });

  test.each(["route.gpx", "garmin.gpx"])(
    "a ride's own %s comes back with its stops",
    async (name) => {
      const ride = await stage.rider.postRide({
        startPoint: at.Sampleton,
        stops: [at.Whimsy, at["High Yarn"]],
        endPoint: at.Sampleton,
        style: "twisty",
      });
      const file = await (await fetch(`${ride.shareUrl}/${name}`)).text();
      const { plan, overlap } = await overlapAfterImport(
        stage,
        decodePolyline(ride.routePolyline),
        file,
      );
      expect(stopsOf(plan)).toEqual([
        "Sampleton",
        "Whimsy",
        "High Yarn",
        "Sampleton",
      ]);
      expect(overlap).toBeGreaterThan(0.98);
    },
  );

  test("two laps stay two laps", async () => {
    const lap = [at.Sampleton, at.Figment, at["Fable Cross"]];
    const planned = await stage.route([...lap, ...lap, at.Sampleton]);
    const { route } = await overlapAfterImport(
      stage,
      decodePolyline(planned.polyline),
    );
    expect(route.distanceMeters / planned.distanceMeters).toBeCloseTo(1, 1);
  });

  test("it says where the plan leaves a line that cuts across country", async () => {
    const line = decodePolyline(
      (await stage.route([at.Sampleton, at.Figment])).polyline,
    );
    const middle = line.length >> 1;
    const { body } = await stage.importGpx(
      trackFileOf(
        line.with(middle, { ...line[middle], lng: line[middle].lng - 0.01 }),
      ),
    );
    expect(body.departures).toMatchObject([
      { distanceMeters: expect.closeTo(1500, -3), place: expect.any(String) },
    ]);
    expect(body.matchedShare).toBeLessThan(0.98);
  });

  test.each([
    ["", /empty/],
    ["Sunday, 9am", /not a GPX file/],
    ['<?xml version="1.0"?><kml/>', /not a GPX file/],
    ["<gpx/>", /no points/],
    [`<gpx>${element("wpt", at.Figment)}</gpx>`, /only one point/],
    [routeFile.slice(0, -30), /cut off at line 1/],
    ['<gpx>\n<wpt lat="north" lon="2"/></gpx>', /line 2 has no valid latitude/],
    [`<gpx>${"<a>".repeat(5000)}${"</a>".repeat(5000)}</gpx>`, /damaged/],
    [
      trackFileOf([
        { lat: 10, lng: 10 },
        { lat: 10.1, lng: 10 },
      ]),
      /outside the mapped region/,
    ],
    [trackFileOf([at.Figment, { lat: -40, lng: 170 }]), /over 3000 km/],
    [
      trackFileOf([at["Nowhere Isle"], { ...at["Nowhere Isle"], lat: 46.196 }]),
      /follows no road/,
    ],
  ])("a bad file's message names the cause (%#)", async (file, message) => {
    const { status, body } = await stage.importGpx(file);
    expect([400, 422]).toContain(status);
    expect(body.message).toMatch(message);
  });

  test("a file at the limit is read", async () => {
    const line = decodePolyline(
      (await stage.route([at.Sampleton, at["High Yarn"]])).polyline,
    );
    const dense = resample(line, 0.3);
    const file = trackFileOf(dense.slice(0, LIMITS.gpxBytes / 60)).padEnd(
      LIMITS.gpxBytes,
    );
    expect(file).toHaveLength(LIMITS.gpxBytes);
    expect((await stage.importGpx(file)).body.matchedShare).toBeGreaterThan(
      0.98,
    );
  });

  test("a file over the limit is refused", async () => {
    const { status, body } = await stage.importGpx(
      Buffer.alloc(LIMITS.gpxBytes + 1),
    );
    expect([status, body.message]).toEqual([413, MESSAGES.gpxTooLarge]);
  });

  test("entities read no file and do not multiply", () => {
    const withName = (entities) => () =>
      readGpx(
        Buffer.from(`<!DOCTYPE gpx [${entities}]><gpx><name>&e9;</name></gpx>`),
      ).name;
    const nested = Array.from(
      { length: 9 },
      (_, i) => `<!ENTITY e${i + 1} "${`&e${i};`.repeat(10)}">`,
    );
    expect(withName(`<!ENTITY e9 SYSTEM "${import.meta.url}">`)()).toBe("");
    expect(withName(`<!ENTITY e0 "ha">${nested.join("")}`)).toThrow(/damaged/);
  });

  test("a mangled file is read or refused, and never breaks the reader", () => {
    const edits = fc.array(
      fc.tuple(fc.nat(routeFile.length - 1), fc.nat(255)),
      { minLength: 1, maxLength: 4 },
    );
    fc.assert(
      fc.property(edits, (changes) => {
        const bytes = Buffer.from(routeFile);
        for (const [index, value] of changes) bytes[index] = value;
        try {
          return courseOf(readGpx(bytes)).points.length > 1;
        } catch (error) {
          return error.status === 400;
        }
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});

needs("shared")("importing tracks on the Isle of Man", () => {
  const stage = serveRegion("isle-of-man");

  test.each([
    ["twisty", ["Douglas", "Ramsey", "Peel", "Douglas"]],
    ["fastest", ["Port Erin", "Point of Ayre", "Laxey", "Cregneash"]],
  ])(
    "a %s ride's bare track comes back with few points",
    async (style, names) => {
      const planned = await stage.route(
        await Promise.all(names.map(stage.find)),
        { style },
      );
      const { plan, overlap } = await overlapAfterImport(
        stage,
        decodePolyline(planned.polyline),
      );
      expect(overlap).toBeGreaterThan(0.98);
      expect(plan.points.length).toBeLessThan(10);
    },
  );
});

needs("shared")("other programs' files", () => {
  const stage = serveRegion("andorra");

  test.each([
    ["andorra-komoot", 0.93],
    ["andorra-gpxstudio-short", 0.98],
  ])("%s comes back on the same roads", async (name, least) => {
    const { line } = readGpx(gpxFile(name)).tracks[0];
    expect(
      (await overlapAfterImport(stage, line, gpxFile(name))).overlap,
    ).toBeGreaterThan(least);
  });

  test.each([
    "basecamp-bom",
    "basecamp-via-shaping",
    "furkot-garmin-3-routes-rpt",
    "latin1-waypoints-only",
    "mapsource-2-rtept-1071-rpt",
    "route-with-7847-rtept",
  ])("%s is read, and is outside the region", async (name) => {
    expect((await stage.importGpx(gpxFile(name))).body.message).toBe(
      "This ride is outside the mapped region (Andorra)",
    );
  });

  test("a wrongly declared encoding is named", async () => {
    expect(
      (await stage.importGpx(gpxFile("g7towin-says-utf8-is-not"))).body.message,
    ).toMatch(/encoding it declares/);
  });

  test("Garmin's hidden points give the line, and only its via points are stops", () => {
    expect(
      courseOf(readGpx(gpxFile("mapsource-2-rtept-1071-rpt"))).line,
    ).toHaveLength(1073);
    expect(
      courseOf(readGpx(gpxFile("route-with-7847-rtept"))).line,
    ).toHaveLength(7847);
    expect(
      courseOf(readGpx(gpxFile("basecamp-via-shaping"))).points,
    ).toHaveLength(2);
  });
});
