import reference from "@mapbox/polyline";
import fc from "fast-check";
import * as rules from "#rules";

const holds = (...args) => fc.assert(fc.property(...args), { seed: 1 });
const degrees = (most) =>
  fc.integer({ min: -most * 1e5, max: most * 1e5 }).map((n) => n / 1e5);
const point = fc.record(
  { lat: degrees(85), lng: degrees(180) },
  { noNullPrototype: true },
);
const localLine = fc.array(
  fc.record({ lat: degrees(0.05), lng: degrees(0.05) }),
  { minLength: 2, maxLength: 30 },
);

test("polylines match another encoder, read back, and join by concatenation", () => {
  holds(fc.array(point, { minLength: 2 }), (line) => {
    const text = rules.encodePolyline(line);
    expect(text).toBe(reference.encode(line.map(({ lat, lng }) => [lat, lng])));
    expect(rules.decodePolyline(text)).toEqual(line);
    expect(
      rules.encodePolyline([line[0]]) +
        rules.encodePolyline(line.slice(1), line[0]),
    ).toBe(text);
  });
});

test("distance is the great circle's, across the date line too", () => {
  expect(
    rules.metersBetween({ lat: 0, lng: 0 }, { lat: 90, lng: 0 }),
  ).toBeCloseTo(10_007_557, -1);
  expect(
    rules.metersBetween({ lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 }),
  ).toBeCloseTo(111_195, 0);
});

test("the box around a point holds everything within reach", () => {
  holds(point, degrees(1), degrees(1), (center, dLat, dLng) => {
    const other = { lat: center.lat + dLat, lng: center.lng + dLng };
    return rules.isInBounds(
      other,
      rules.boundsAround(center, rules.metersBetween(center, other) + 1),
    );
  });
});

test("a simplified line stays within its tolerance", () => {
  holds(localLine, fc.integer({ min: 1, max: 2000 }), (line, meters) => {
    const simple = rules.simplifyLine(line, meters);
    return line.every(
      (each) => rules.nearestOnLine(each, simple).offMeters <= meters,
    );
  });
});

test("samples lie on the line, one for each step of its length", () => {
  holds(localLine, (line) => {
    const samples = rules.resample(line, 500);
    expect(samples).toHaveLength(
      Math.floor(rules.distancesAlong(line).at(-1) / 500) + 1,
    );
    return samples.every(
      (each) => rules.nearestOnLine(each, line).offMeters < 0.1,
    );
  });
});

test("a closure is drawn over a toll, and the line over both", () => {
  const line = [0, 1, 2].map((lat) => ({ lat, lng: 0 }));
  const warnings = ["closed", "toll"].map((kind) => ({
    kind,
    fromIndex: 0,
    toIndex: 1,
  }));
  const { strokes } = rules.drawingOf({
    points: line,
    polyline: rules.encodePolyline(line),
    warnings,
  });
  expect(strokes.map(({ kind }) => kind)).toEqual([
    "toll",
    "closed",
    "casing",
    "route",
  ]);
});

test("every piece of an avoided road is drawn where it lies", () => {
  const pieces = [1, 2, 3].map((lat) => [
    { lat, lng: 0 },
    { lat, lng: 1 },
  ]);
  const avoided = [
    { polylines: pieces.map((line) => rules.encodePolyline(line)) },
  ];
  const { strokes } = rules.drawingOf({ points: [], avoided });
  expect(
    strokes.filter(({ kind }) => kind === "avoided").map(({ line }) => line),
  ).toEqual(pieces);
});

test("stops are numbered past shaping points, and a loop has one marker for both ends", () => {
  const [home, far] = [
    { lat: 0, lng: 0 },
    { lat: 1, lng: 1 },
  ];
  const labels = (last) =>
    rules
      .drawingOf({ points: [home, { ...far, shaping: true }, far, last] })
      .markers.map(({ kind, label }) => `${kind} ${label}`);
  expect(labels(far)).toEqual(["start A", "shaping ", "stop 1", "finish B"]);
  expect(labels(home)).toEqual(["loop A", "shaping ", "stop 1"]);
  expect(rules.drawingOf({ points: [home, home] }).markers).toMatchObject([
    { kind: "loop" },
  ]);
});
