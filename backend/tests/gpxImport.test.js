import { readFileSync } from "node:fs";
import fc from "fast-check";
import { zipSync } from "fflate";
import { LIMITS, MESSAGES, decodePolyline, resample } from "#rules";
import coursesOf from "../src/modules/rideFiles/reading/courses.js";
import readFile from "../src/modules/rideFiles/reading/readFile.js";
import withoutStrays from "../src/modules/rideFiles/reading/strays.js";
import { overlapOf, trackFileOf } from "./support/lineMeasures.js";
import { needs, sharedFile } from "./support/needs.js";
import { SAMPLE_PLACES as at } from "./support/regions.js";
import serveRegion from "./support/regionServer.js";

const gpxFile = (name) => readFileSync(sharedFile(`data/gpx/${name}.gpx`));
const element = (tag, { lat, lng, name }, inner = "") =>
  `<${tag} lat="${lat}" lon="${lng}">${name ? `<name>${name}</name>` : ""}${inner}</${tag}>`;
const courseIn = async (bytes) => coursesOf(readFile(bytes))[0];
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
    ['<?xml version="1.0"?><html/>', /not a GPX file/],
    ["<kml/>", /no points/],
    [
      "<kml><NetworkLink><Link><href>map.kml</href></Link></NetworkLink></kml>",
      /only links to a map/,
    ],
    [
      "<kml><Placemark><name>Far</name><Point><coordinates>2,91</coordinates></Point></Placemark></kml>",
      /“Far” has no valid/,
    ],
    [zipSync({ "notes.txt": new Uint8Array(9) }), /not a GPX file/],
    [
      zipSync({ "doc.kml": new Uint8Array(Buffer.from(routeFile)) }).slice(
        0,
        80,
      ),
      /KMZ file is damaged/,
    ],
    [routeFile + routeFile, /damaged at line 1/],
    [routeFile.replace("</rtept>", ""), /damaged at line 1/],
    [` <?xml version="1.0"?><gpx>${"<x:y/>".repeat(200)}<trk>`, /cut off/],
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

  test("so is one that swells past it, whatever its zip says", async () => {
    const zip = Buffer.from(
      zipSync({ "doc.kml": new Uint8Array(LIMITS.gpxBytes + 1) }, { level: 1 }),
    );
    zip.writeUInt32LE(100, 22);
    const { status, body } = await stage.importGpx(zip);
    expect([status, body.message]).toEqual([
      413,
      expect.stringMatching(/unzipped/),
    ]);
  });

  test("entities read no file and do not multiply", () => {
    const withName = (entities) =>
      readFile(
        Buffer.from(`<!DOCTYPE gpx [${entities}]><gpx><name>&e9;</name></gpx>`),
      );
    const nested = Array.from(
      { length: 9 },
      (_, i) => `<!ENTITY e${i + 1} "${`&e${i};`.repeat(10)}">`,
    );
    expect(withName(`<!ENTITY e9 SYSTEM "${import.meta.url}">`).name).toBe("");
    expect(() => withName(`<!ENTITY e0 "ha">${nested.join("")}`)).toThrow(
      /damaged/,
    );
  });

  test("a mangled file is read or refused, and never breaks the reader", async () => {
    const edits = fc.array(
      fc.tuple(fc.nat(routeFile.length - 1), fc.nat(255)),
      { minLength: 1, maxLength: 4 },
    );
    await fc.assert(
      fc.asyncProperty(edits, async (changes) => {
        const bytes = Buffer.from(routeFile);
        for (const [index, value] of changes) bytes[index] = value;
        try {
          return (await courseIn(bytes)).points.length > 1;
        } catch (error) {
          return error.status === 400;
        }
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});

describe("files as programs really write them", () => {
  const stage = serveRegion("sample");
  const planOf = async (file, query) =>
    (await stage.importGpx(file, query)).body;
  const lineBetween = async (...points) =>
    resample(
      decodePolyline((await stage.route(points, { style: "twisty" })).polyline),
      25,
    );
  const trackOf = (name, line) =>
    `<trk><name>${name}</name><trkseg>${line.map((point) => element("trkpt", point)).join("")}</trkseg></trk>`;
  const fileOf = (...parts) =>
    `<?xml version="1.0"?>\n<gpx>${parts.join("")}</gpx>`;
  let line, clean, plan;
  beforeAll(async () => {
    line = await lineBetween(at.Sampleton, at.Whimsy);
    clean = fileOf(trackOf("Moor and back", line));
    plan = await planOf(clean);
  });

  test("the clean one is followed whole", () => {
    expect(plan).toMatchObject({
      hasLine: true,
      leftOut: 0,
      notes: [],
      day: 0,
    });
    expect(plan.matchedShare).toBeGreaterThan(0.99);
    expect(plan.days).toHaveLength(1);
    expect(plan.points[0].detail).toMatch(/Sampleton$/);
  });

  test.each([
    ["blanks before the declaration", (file) => ` \r\n${file}`],
    [
      "a bare ampersand",
      (file) => file.replace("<trk>", "<trk><desc>B&B</desc>"),
    ],
    [
      "an undeclared prefix",
      (file) =>
        file.replaceAll(
          "</trkpt>",
          "<extensions><x:hr>9</x:hr></extensions></trkpt>",
        ),
    ],
    ["trailing NULs", (file) => file + "\0".repeat(5000)],
    [
      "zipped",
      (file) => zipSync({ "ride.gpx": new Uint8Array(Buffer.from(file)) }),
    ],
  ])("%s gives the same plan", async (_, change) => {
    expect(await planOf(change(clean))).toEqual(plan);
  });

  test.each([
    ["at 0,0", 0, () => ({ lat: 0, lng: 0 })],
    ["in the next county", 200, ({ lat, lng }) => ({ lat: lat + 0.1, lng })],
  ])(
    "so does a stray fix %s, and it is owned up to",
    async (_, index, moved) => {
      const file = fileOf(
        trackOf("Moor and back", line.toSpliced(index, 0, moved(line[index]))),
      );
      expect(await planOf(file)).toEqual({
        ...plan,
        notes: ["1 stray GPS fix was ignored"],
      });
    },
  );

  test("strays go wherever they are, and a gap in the recording stays", () => {
    const gapped = line.toSpliced(100, 150);
    const strays = fc.tuple(
      fc.nat(gapped.length),
      fc.integer({ min: 1, max: 4 }),
      fc.integer({ min: 2, max: 200 }),
    );
    fc.assert(
      fc.property(strays, ([index, count, tenths]) => {
        const far = Array(count).fill({
          ...line[0],
          lat: line[0].lat + 0.5 + tenths / 10,
        });
        expect(withoutStrays(gapped.toSpliced(index, 0, ...far))).toEqual(
          gapped,
        );
      }),
      { seed: 1, numRuns: 60 },
    );
  });

  test.each([
    ["KML", (text) => Buffer.from(text)],
    [
      "KMZ",
      (text) =>
        zipSync({
          "images/a.png": new Uint8Array(9),
          "doc.kml": new Uint8Array(Buffer.from(text)),
        }),
    ],
  ])("a %s line is followed, and its pins are stops", async (_, pack) => {
    const coordinates = (points) =>
      `<coordinates>${points.map(({ lat, lng }) => `\n ${lng},${lat},0`).join("")}</coordinates>`;
    const pin = (name, point) =>
      `<Placemark><name>${name}</name><Point>${coordinates([point])}</Point></Placemark>`;
    const found = await planOf(
      pack(`<?xml version="1.0" encoding="UTF-8"?>
        <kml xmlns="http://www.opengis.net/kml/2.2"><Document><name>My map</name><Folder>
        <Placemark><name>Sunday</name><LineString>${coordinates(line)}</LineString></Placemark>
        ${pin("Home", line[0])}${pin("<![CDATA[Café & bar]]>", line[300])}${pin("Away", line.at(-1))}
        </Folder></Document></kml>`),
    );
    expect([found.title, ...stopsOf(found)]).toEqual([
      "Sunday",
      "Home",
      "Café & bar",
      "Away",
    ]);
    expect(found.matchedShare).toBeGreaterThan(0.99);
  });

  test("of several days, the first at home is taken, and any can be chosen", async () => {
    const abroad = line.map(({ lat, lng }) => ({ lat: lat - 5, lng }));
    const next = await lineBetween(at.Whimsy, at.Figment);
    const file = fileOf(
      trackOf("Abroad", abroad),
      trackOf("Sat", line),
      trackOf("Sun", next),
    );
    const first = await planOf(file);
    expect(first.days.map(({ name, outside }) => [name, outside])).toEqual([
      ["Abroad", true],
      ["2 parts together, from Sat", false],
      ["Sat", false],
      ["Sun", false],
    ]);
    expect(first.day).toBe(1);
    expect(await planOf(file, "?day=2")).toMatchObject({
      day: 2,
      title: "Sat",
      points: plan.points,
    });
    expect((await planOf(file, "?day=0")).code).toBe("gpxOutsideRegion");
    expect((await planOf(file, "?day=4")).message).toBe(
      "day must be under 4 for this file",
    );
  });

  test("points alone claim no line, and those left out are counted", async () => {
    const far = [1, 2, 3].map((lat) => ({ lat, lng: 9 }));
    const points = [at.Figment, ...far, at.Whimsy];
    expect(
      await planOf(fileOf(...points.map((point) => element("wpt", point)))),
    ).toMatchObject({
      hasLine: false,
      matchedShare: 0.4,
      leftOut: 3,
      notes: [expect.stringMatching(/^3 of the file's 5 points were left out/)],
    });
  });

  test.each([
    ["close together are a line", 15, /^The file names 1361 stops/],
    [
      "far apart are thinned",
      600,
      /^The file names 1361 stops.*more points than a ride has room/,
    ],
  ])("1,363 waypoints %s, to the last", async (_, step, notes) => {
    const laps = Array.from({ length: 60 }, (_, i) =>
      i % 2 ? line.toReversed() : line,
    ).flat();
    const points = resample(laps, step)
      .slice(0, 1363)
      .map((point, i) => ({ ...point, name: `Halt ${i}` }));
    const found = await planOf(
      fileOf(...points.map((point) => element("wpt", point))),
    );
    expect(found.points.at(-1).name).toBe("Halt 1362");
    expect(found.notes.join()).toMatch(notes);
    expect(found.notes.join()).not.toMatch(/far from/);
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
    const { line } = await courseIn(gpxFile(name));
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

  test("a track just over the border is outside the region", async () => {
    for (const corners of [
      [
        [42.358, 1.46],
        [42.415, 1.461],
      ],
      [
        [42.435, 1.76],
        [42.45, 1.78],
      ],
    ]) {
      const file = trackFileOf(corners.map(([lat, lng]) => ({ lat, lng })));
      expect((await stage.importGpx(file)).body.code).toBe("gpxOutsideRegion");
    }
  });

  test("a wrongly declared encoding is named", async () => {
    expect(
      (await stage.importGpx(gpxFile("g7towin-says-utf8-is-not"))).body.message,
    ).toMatch(/encoding it declares/);
  });

  test("Garmin's hidden points give the line, and only its via points are stops", async () => {
    expect(
      (await courseIn(gpxFile("mapsource-2-rtept-1071-rpt"))).line,
    ).toHaveLength(1073);
    expect(
      (await courseIn(gpxFile("route-with-7847-rtept"))).line,
    ).toHaveLength(7847);
    expect(
      (await courseIn(gpxFile("basecamp-via-shaping"))).points,
    ).toHaveLength(2);
  });
});
