import { execFileSync } from "node:child_process";
import fc from "fast-check";
import ICAL from "ical.js";
import {
  MAP_CREDIT,
  decodePolyline,
  encodePolyline,
  metersBetween,
  nearestOnLine,
} from "#rules";
import calendarOf from "../../src/modules/share/downloads/calendar.js";
import { fileStemOf } from "../../src/utils/fileName.js";
import {
  garminGpxOf,
  routeGpxOf,
} from "../../src/modules/share/downloads/gpx.js";
import publicViewOf from "../../src/modules/share/publicView.js";
import { needs } from "../support/needs.js";
import { AWKWARD, PLACES, rideOf } from "./fixtures.js";
import readGpx from "./gpxReader.js";

const { douglas, peel, ramsey } = PLACES;
const viewOf = (fields) => publicViewOf(rideOf(fields));
const names = (points) => points.map(({ name }) => name);
const vias = (route) => route.filter(({ role }) => role === "ViaPoint");
const eventOf = (view) =>
  new ICAL.Component(ICAL.parse(calendarOf(view))).getFirstSubcomponent(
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

describe("garmin.gpx", () => {
  it("has 50 route points on the line and in order, with the stops as via points", () => {
    const { route, track } = readGpx(garminGpxOf(viewOf()));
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

  it("moves a stop that stands back from the road onto the line", () => {
    const cafe = { ...peel, lng: peel.lng - 0.004 };
    const { route, track, waypoints } = readGpx(
      garminGpxOf(viewOf({ stops: [cafe] })),
    );
    expect(nearestOnLine(vias(route)[1], track).offMeters).toBeLessThan(1);
    expect(waypoints[1].lng).toBeCloseTo(cafe.lng, 5);
  });

  it("gives a loop with no stop a via point far from its start", () => {
    const loop = rideOf({ places: [douglas, peel, ramsey, douglas] });
    const legs = [
      { distanceMeters: loop.distanceMeters, durationSeconds: 5400 },
    ];
    const { route } = readGpx(
      garminGpxOf(publicViewOf({ ...loop, stops: [], legs })),
    );
    expect(names(vias(route))).toEqual(["Douglas", "Turning point", "Douglas"]);
    expect(metersBetween(douglas, vias(route)[1])).toBeGreaterThan(19_000);
  });

  it("puts no shaping point on a ferry", () => {
    const ferry = {
      kind: "ferry",
      distanceMeters: 9000,
      fromIndex: 50,
      toIndex: 150,
    };
    const { route, track } = readGpx(
      garminGpxOf(viewOf({ warnings: [ferry] })),
    );
    const steps = route.map((point) => nearestOnLine(point, track).index);
    expect(steps.filter((index) => index >= 50 && index < 150)).toEqual([]);
  });

  it("thins a track of over 10,000 points, which route.gpx keeps whole", () => {
    const view = viewOf({ pointsPerLeg: 5100 });
    expect(readGpx(routeGpxOf(view)).track).toHaveLength(10_201);
    expect(readGpx(garminGpxOf(view)).track.length).toBeLessThanOrEqual(10_000);
  });

  it("copes with a line of no length", () => {
    const view = viewOf({ routePolyline: encodePolyline([peel, peel]) });
    expect(readGpx(garminGpxOf(view)).route).toHaveLength(3);
  });
});

needs("gpsbabel")("gpsbabel", () => {
  const rowsOf = (option) =>
    execFileSync(
      "gpsbabel",
      [option, ...["-i", "gpx", "-f", "-", "-o", "unicsv", "-F", "-"]],
      {
        input: garminGpxOf(viewOf({ title: AWKWARD })),
        encoding: "utf8",
      },
    )
      .trim()
      .split("\n")
      .slice(1);

  it("reads back the stops, the route and the track", () => {
    expect(rowsOf("-w")[1]).toContain('54.222100,-4.691200,"Peel"');
    expect(rowsOf("-r")).toHaveLength(50);
    expect(rowsOf("-t")).toHaveLength(401);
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
        for (const line of calendarOf(view).split("\r\n")) {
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
