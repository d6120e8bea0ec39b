import { readFileSync, readdirSync } from "node:fs";
import fc from "fast-check";
import { zipSync } from "fflate";
import { LIMITS, decodePolyline } from "#rules";
import coursesOf from "../src/modules/rideFiles/reading/courses.js";
import readFile from "../src/modules/rideFiles/reading/readFile.js";
import { needs, sharedFile } from "./support/needs.js";
import { SAMPLE_PLACES as at } from "./support/regions.js";
import serveRegion from "./support/regionServer.js";

const TOWNS = [at.Sampleton, at.Figment, at.Mockford];
const NAMES = TOWNS.map(({ name }) => name);

const tag = (name, ...inside) => `<${name}>${inside.flat().join("")}</${name}>`;
const kml = (...inside) => tag("kml", tag("Document", ...inside));
const shape = (kind, points) =>
  tag(
    kind,
    tag(
      "coordinates",
      points.map(({ lat, lng }) => `${lng}, ${lat}, 0\n`),
    ),
  );
const polygon = (points) =>
  tag("Polygon", tag("outerBoundaryIs", shape("LinearRing", points)));
const placemark = (name, inside) => tag("Placemark", tag("name", name), inside);
const pin = (place) => placemark(place.name, shape("Point", [place]));
const addressed = (name, address) => placemark(name, tag("address", address));
const link = (href) => tag("NetworkLink", tag("Link", tag("href", href)));
const zip = (files) =>
  zipSync(
    Object.fromEntries(
      Object.entries(files).map(([name, text]) => [
        name,
        new Uint8Array(Buffer.from(text)),
      ]),
    ),
    { level: 1 },
  );
const position = ({ lat, lng }) =>
  tag("Position", tag("LatitudeDegrees", lat), tag("LongitudeDegrees", lng));
const coursePoint = (name, type, point) =>
  tag(
    "CoursePoint",
    tag("Name", name),
    position(point),
    tag("PointType", type),
  );
const tcxTrack = (line) =>
  tag(
    "Track",
    "<Trackpoint/>",
    line.map((point) => tag("Trackpoint", position(point))),
  );
const tcxCourse = (line, ...points) =>
  tag(
    "TrainingCenterDatabase",
    tag(
      "Courses",
      tag("Course", tag("Name", "Sunday"), tcxTrack(line), points),
    ),
  );

const PINS = kml(TOWNS.map(pin));
const ITN = TOWNS.map(
  ({ lat, lng, name }, i) =>
    `${Math.round(lng * 1e5)}|${Math.round(lat * 1e5)}|${name}|${[4, 0, 2][i]}|\r\n`,
).join("");

const stopsOf = ({ points, message }) =>
  message ?? points.filter(({ shaping }) => !shaping).map(({ name }) => name);

describe("KML, KMZ, TCX and ITN files", () => {
  const stage = serveRegion("sample");
  const planOf = async (file) => (await stage.importGpx(file)).body;
  const lineThrough = async (...points) =>
    decodePolyline((await stage.route(points)).polyline);

  test.each([
    ["an undeclared prefix", PINS.replace(/<(\/?)/g, "<$1k:")],
    ["addresses", kml(NAMES.map((name) => addressed(name, `${name}, France`)))],
    ["an itinerary", ITN],
    [
      "a zipped itinerary with a byte-order mark",
      zip({ "a.itn": `\ufeff${ITN}` }),
    ],
    [
      "pins inside an area",
      kml(
        TOWNS.map(pin),
        placemark(
          "Area",
          polygon(
            [
              [40, 0],
              [50, 0],
              [45, 9],
            ].map(([lat, lng]) => ({ lat, lng })),
          ),
        ),
      ),
    ],
    [
      "links inside a KMZ, in a circle",
      zip({
        "unlinked.kml": kml(pin(at.Whimsy)),
        "doc.kml": kml(pin(TOWNS[0]), link("Files\\my%20ride.kml")),
        "files/my ride.kml": kml(
          pin(TOWNS[1]),
          link("../doc.kml"),
          link("end.kml"),
        ),
        "files/end.kml": kml(pin(TOWNS[2])),
      }),
    ],
  ])("%s gives the three places", async (_, file) => {
    const plan = await planOf(file);
    expect([stopsOf(plan), plan.notes]).toEqual([NAMES, []]);
  });

  test("what is not found or not inside is named, and the rest keeps its order", async () => {
    const plan = await planOf(
      kml(
        addressed("Meet", "High Street, Mockford"),
        addressed("Aunt", "High Street, Paris"),
        pin(at.Figment),
        addressed("", "Whimsy"),
        link("more.kml"),
      ),
    );
    expect(stopsOf(plan)).toEqual(["Meet", "Figment", "Whimsy"]);
    expect(plan).toMatchObject({
      leftOut: 2,
      notes: [
        expect.stringContaining("“Aunt” (High Street, Paris)"),
        expect.stringContaining("“more.kml”"),
      ],
    });
  });

  test("a polygon along roads is followed, and one of a few clicks is ridden by its corners", async () => {
    const line = await lineThrough(
      at.Sampleton,
      at.Figment,
      at["Fable Cross"],
      at.Sampleton,
    );
    const traced = await planOf(kml(placemark("Lap", polygon(line))));
    expect(traced.hasLine && traced.matchedShare).toBeGreaterThan(0.98);

    const sketched = await planOf(
      kml(
        placemark("Lap", polygon(TOWNS)),
        pin(at.Mockford),
        pin(at.Sampleton),
      ),
    );
    expect(sketched).toMatchObject({
      hasLine: false,
      points: [
        { name: "Sampleton" },
        { shaping: true },
        { name: "Mockford" },
        { name: "Sampleton" },
      ],
    });
  });

  test("a TCX course stops for food and not for turns, and an activity's laps are one ride", async () => {
    const line = await lineThrough(at.Sampleton, at.Figment);
    const half = line.length >> 1;
    const course = await planOf(
      tcxCourse(
        line,
        coursePoint("Mill Road", "Left", line[half >> 1]),
        coursePoint("Tea", "Food", line[half]),
      ),
    );
    expect([course.title, ...stopsOf(course).slice(1, -1)]).toEqual([
      "Sunday",
      "Tea",
    ]);
    const laps = [line.slice(0, half), line.slice(half)].map((part) =>
      tag("Lap", tcxTrack(part)),
    );
    const activity = await planOf(
      tag("TrainingCenterDatabase", tag("Activities", tag("Activity", laps))),
    );
    expect(activity.days).toHaveLength(1);
    for (const { matchedShare } of [course, activity])
      expect(matchedShare).toBeGreaterThan(0.98);
  });

  const chainOf = (count, padding = "") =>
    zip(
      Object.fromEntries(
        Array.from({ length: count }, (_, i) => [
          `${i}.kml`,
          kml(link(`${i + 1}.kml`)) + padding,
        ]),
      ),
    );

  test.each([
    [/line 2 has no valid latitude/, 400, () => ITN.replace(/\n\d/, "$&.")],
    [/cut off at line 3/, 400, () => ITN.slice(0, -9)],
    [/cut off at line 1/, 400, () => tcxCourse(TOWNS).slice(0, -40)],
    [/line 1 has no valid latitude/, 400, () => tcxCourse([{ lat: "north" }])],
    [/no points/, 400, () => tcxCourse([])],
    [/“Sampleton” has no valid/, 400, () => PINS.replaceAll(".", ",")],
    [/“Zzyzx”, and a ride needs two/, 422, () => kml(addressed("", "Zzyzx"))],
    [
      /not inside it, “\.\.\/a\.kml”/,
      400,
      () => zip({ "doc.kml": kml(link("../a.kml")) }),
    ],
    [
      /only links to a map online/,
      400,
      () => zip({ "doc.kml": kml(link(`${stage.server.url}/doc.kml`)) }),
    ],
    [/over 50 linked files/, 422, () => chainOf(51)],
    [/unzipped/, 413, () => chainOf(2, " ".repeat(LIMITS.gpxBytes / 2))],
  ])("a bad file is told %s", async (message, status, fileOf) => {
    expect(await stage.importGpx(fileOf())).toMatchObject({
      status,
      body: { message: expect.stringMatching(message) },
    });
  });

  test("an itinerary in an old encoding keeps its stop, under the map's name", async () => {
    const plan = await planOf(
      Buffer.from(ITN.replace("Figment", "Café"), "latin1"),
    );
    expect(stopsOf(plan)[1]).toMatch(/Figment$/);
    expect(plan.notes).toEqual([expect.stringContaining("UTF-8")]);
  });
});

test.each([
  ["UTF-8", "utf8", ""],
  ["UTF-16", "utf16le", "\ufeff"],
  ["windows-1252", "latin1", ""],
])("a bare ampersand spoils no name in %s", (declared, encoding, mark) => {
  const names = [
    "B&B Café",
    "Fish &amp; chips & peas",
    "<![CDATA[<name>R&R]]>",
  ];
  const file = `${mark}<?xml version="1.0" encoding="${declared}"?>${kml(names.map((name) => pin({ ...at.Figment, name })))}`;
  expect(
    readFile(Buffer.from(file, encoding)).waypoints.map(({ name }) => name),
  ).toEqual(["B&B Café", "Fish & chips & peas", "<name>R&R"]);
});

test("a mangled file of any format is read or refused", () => {
  const files = fc.constantFrom(
    ITN,
    tcxCourse(TOWNS),
    kml(placemark("B&B &#233;", polygon(TOWNS)), pin(at.Figment)),
    zip({ "doc.kml": kml(link("a.kml")), "a.kml": PINS }),
  );
  const edits = fc.array(fc.tuple(fc.nat(), fc.nat(255)), { maxLength: 3 });
  fc.assert(
    fc.property(files, edits, (file, changes) => {
      const bytes = Buffer.from(file);
      for (const [index, value] of changes) bytes[index % bytes.length] = value;
      try {
        return coursesOf(readFile(bytes)).length > 0;
      } catch (error) {
        return [400, 422].includes(error.status);
      }
    }),
    { seed: 1, numRuns: 1000 },
  );
});

needs("shared")("one ride as different programs write it", () => {
  const stage = serveRegion("andorra");

  test("each file gives its three places", async () => {
    for (const name of readdirSync(sharedFile("cases/files"))) {
      const { body } = await stage.importGpx(
        readFileSync(sharedFile(`cases/files/${name}`)),
      );
      expect([name, stopsOf(body)]).toEqual([
        name,
        ["La Massana", "Ordino", "Canillo"],
      ]);
    }
  });
});
