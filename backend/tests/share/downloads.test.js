import { execFileSync } from "node:child_process";
import fc from "fast-check";
import ICAL from "ical.js";
import { MAP_CREDIT, decodePolyline, nearestOnLine } from "#rules";
import { rideCalendarOf } from "../../src/modules/share/downloads/calendar.js";
import { fileStemOf } from "../../src/utils/fileName.js";
import {
  routeGpxOf,
  trackGpxOf,
} from "../../src/modules/share/downloads/gpx.js";
import publicViewOf from "../../src/modules/share/publicView.js";
import { needs } from "../support/needs.js";
import { AWKWARD, PLACES, SLUG, rideOf, shareOf } from "./fixtures.js";
import readGpx from "./gpxReader.js";

const { douglas, peel, ramsey } = PLACES;
const viewOf = (fields) => publicViewOf(rideOf(fields));
async function garminGpxOf(fields) {
  const share = shareOf({ rides: { findBySlug: async () => rideOf(fields) } });
  return String((await share.ride.download(SLUG, "garmin")).packed.plain);
}
const names = (points) => points.map(({ name }) => name);
const vias = (route) => route.filter(({ role }) => role === "ViaPoint");
const eventOf = (view) =>
  new ICAL.Component(ICAL.parse(rideCalendarOf(view))).getFirstSubcomponent(
    "vevent",
  );

const SEEDED = { seed: 4, numRuns: 60 };
const anyText = fc
  .array(
    fc.oneof(
      fc.constantFrom(...AWKWARD, "\n", "\r", "\0", "\x1b", "\ud83c", "\uffff"),
      fc.string({ unit: "binary", maxLength: 1 }),
    ),
    { maxLength: 58, size: "max" },
  )
  .map((characters) => `a${characters.join("")}z`);

describe("route.gpx", () => {
  it("holds the exact line, the stops and the map credit", () => {
    const view = viewOf();
    const text = routeGpxOf(view);
    const { track, waypoints, route } = readGpx(text);
    expect(track).toEqual(decodePolyline(view.routePolyline));
    expect(waypoints).toEqual([douglas, peel, ramsey]);
    expect(route).toEqual([]);
    expect(text).toContain(MAP_CREDIT);
  });

  it("keeps any title and place name as text", () => {
    fc.assert(
      fc.property(anyText, anyText, (title, name) => {
        const places = [{ ...douglas, name }, peel];
        const view = viewOf({ title, places, pointsPerLeg: 3 });
        const gpx = readGpx(routeGpxOf(view));
        expect(gpx.name).toBe(view.title);
        expect(gpx.waypoints[0].name).toBe(view.startPoint.name);
      }),
      SEEDED,
    );
  });
});

it("track.gpx holds the exact line, and nothing else that Calimoto would plan through", () => {
  const view = viewOf();
  expect(readGpx(trackGpxOf(view))).toMatchObject({
    track: decodePolyline(view.routePolyline),
    waypoints: [],
    route: [],
  });
});

describe("garmin.gpx", () => {
  it("has 50 route points on the line and in order, with the stops as via points", async () => {
    const { route, track } = readGpx(await garminGpxOf());
    expect(route).toHaveLength(50);
    expect(names(vias(route))).toEqual(["Douglas", "Peel", "Ramsey"]);
    expect(route.filter(({ role }) => role === "ShapingPoint")).toHaveLength(
      47,
    );
    const spots = route.map((point) => nearestOnLine(point, track));
    expect(Math.max(...spots.map((spot) => spot.offMeters))).toBeLessThan(1);
    const order = spots.map((spot) => spot.index);
    expect(order).toEqual([...order].sort((a, b) => a - b));
  });

  it("moves a stop that stands back from the road onto the line", async () => {
    const cafe = { ...peel, lng: peel.lng - 0.004 };
    const { route, track, waypoints } = readGpx(
      await garminGpxOf({ stops: [cafe] }),
    );
    expect(nearestOnLine(vias(route)[1], track).offMeters).toBeLessThan(1);
    expect(waypoints[1].lng).toBeCloseTo(cafe.lng, 5);
  });

  it("thins a track of over 10,000 points, which route.gpx keeps whole", async () => {
    const long = { pointsPerLeg: 5100 };
    expect(readGpx(routeGpxOf(viewOf(long))).track).toHaveLength(10_201);
    expect(readGpx(await garminGpxOf(long)).track.length).toBeLessThanOrEqual(
      10_000,
    );
  });
});

describe("a GPX file", () => {
  it("gives each point a name of its own", async () => {
    const again = [
      peel,
      { ...ramsey, name: "PEEL" },
      { ...peel, name: "Peel (2)" },
    ];
    const { waypoints, route } = readGpx(
      await garminGpxOf({ places: [douglas, ...again, douglas] }),
    );
    const apart = ["Douglas", "Peel", "PEEL (2)", "Peel (2) (2)"];
    expect(names(waypoints)).toEqual(apart);
    expect(names(vias(route))).toEqual([...apart, "Douglas (finish)"]);
    expect(new Set(names(route)).size).toBe(route.length);
  });

  it("keeps to the schemas at the date line, and next to zero", async () => {
    const places = [
      { name: "Tiny", lat: 1e-7, lng: -1e-7 },
      { name: "Edge", lat: -16.8, lng: 179.999999 },
    ];
    const { waypoints } = readGpx(
      await garminGpxOf({ places, pointsPerLeg: 1 }),
    );
    expect(waypoints[1].lng).toBe(-180);
  });

  it.each([
    [/lon="[^"]+"/, 'lon="180.0"'],
    [/lat="[^"]+"/, 'lat="1e-7"'],
    [/<time>[^<]+/, "<time>Sunday"],
    [/ author="[^"]+"/, ""],
    ["<trkseg>", "<trkseg><name>x</name>"],
    ["<trp:ShapingPoint/>", "<ShapingPoint/>"],
    ["<trp:ShapingPoint/>", "<trp:Trip/>"],
    ["<trp:Trip>", "<trp:Trip><trp:ViaPoint/>"],
  ])("would fail those checks with %s as %s", async (good, bad) => {
    const gpx = await garminGpxOf({ pointsPerLeg: 3 });
    expect(() => readGpx(gpx.replace(good, bad))).toThrow(/schema/);
  });
});

needs("gpsbabel")("gpsbabel", () => {
  const rowsOf = (input, option) =>
    execFileSync(
      "gpsbabel",
      [option, ...["-i", "gpx", "-f", "-", "-o", "unicsv", "-F", "-"]],
      {
        input,
        encoding: "utf8",
      },
    )
      .trim()
      .split("\n")
      .slice(1);

  it("reads back the stops, the route and the track", async () => {
    const gpx = await garminGpxOf({ title: AWKWARD });
    expect(rowsOf(gpx, "-w")[1]).toContain('54.222100,-4.691200,"Peel"');
    expect(rowsOf(gpx, "-r")).toHaveLength(50);
    expect(rowsOf(gpx, "-t")).toHaveLength(401);
  });
});

describe("ride.ics", () => {
  it("runs from kickoff to the timetable's finish, with the link inside", () => {
    const view = viewOf();
    const event = new ICAL.Event(eventOf(view));
    expect(event.startDate.toString()).toBe("2027-06-06T08:15:00Z");
    expect(event.endDate.toString()).toBe("2027-06-06T10:00:00Z");
    expect(event.location).toBe("Douglas");
    expect(event.description).toContain(view.shareUrl);
  });

  it("starts when the group meets, at a place with its street, town and map link", () => {
    const start = {
      ...douglas,
      name: "Sea Terminal",
      detail: "Loch Promenade, Douglas",
    };
    const event = new ICAL.Event(
      eventOf(viewOf({ meetMinutes: 30, places: [start, peel] })),
    );
    expect(event.startDate.toString()).toBe("2027-06-06T07:45:00Z");
    expect(event.location).toBe("Sea Terminal, Loch Promenade, Douglas");
    expect(event.description).toContain("Meet 08:45, leave 09:15");
    expect(event.description).toContain("&query=54.15230,-4.48610");
  });

  it("keeps its UID through a cancel, with a higher SEQUENCE", () => {
    const read = (view) =>
      ["uid", "sequence", "status"].map((name) =>
        eventOf(view).getFirstPropertyValue(name),
      );
    const [uid, ...before] = read(viewOf());
    expect(before).toEqual([1, "CONFIRMED"]);
    const canceled = viewOf({
      revision: 2,
      canceledAt: "2027-06-05T17:40:00Z",
    });
    expect(read(canceled)).toEqual([uid, 2, "CANCELLED"]);
  });

  it("keeps any text as text, in lines of 75 bytes at most", () => {
    fc.assert(
      fc.property(anyText, anyText, (title, notes) => {
        const places = [{ ...douglas, name: title }, peel];
        const view = viewOf({
          title,
          places,
          notes: `${notes}\nEND:VEVENT`,
          pointsPerLeg: 3,
        });
        const event = new ICAL.Event(eventOf(view));
        expect(event.summary).toBe(view.title);
        expect(event.location).toBe(view.title);
        expect(event.description).toContain(view.notes);
        for (const line of rideCalendarOf(view).split("\r\n")) {
          expect(Buffer.byteLength(line)).toBeLessThanOrEqual(75);
          expect(line.isWellFormed()).toBe(true);
        }
      }),
      SEEDED,
    );
  });
});

describe("file names", () => {
  it.each([
    ["Sunday's café run 🏍️", "sundays-cafe-run"],
    ["黄山", "huangshan"],
    ["🏍️🏍️🏍️", "ride"],
    ['../"a"\r\nb', "a-b"],
  ])("are plain for %j", (title, stem) => {
    expect(fileStemOf(title)).toBe(stem);
  });
});
