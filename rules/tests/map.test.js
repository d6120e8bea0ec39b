import fc from "fast-check";
import {
  PALETTE,
  choiceColorsOf,
  choiceDrawingOf,
  drawingOf,
  encodePolyline,
  fromPixel,
  gapBetween,
  metersBetween,
  metersPerPixelOf,
  pinFeaturesOf,
  spreadOut,
  toPixel,
  worldPixelsAt,
} from "../index.js";

const SEEDED = { seed: 13, numRuns: 200 };
const between = (min, max) => fc.double({ min, max, noNaN: true });
const views = fc.record({
  width: fc.constant(400),
  height: fc.constant(600),
  center: fc.record({ lat: between(-70, 70), lng: between(-180, 180) }),
  worldPixels: between(6, 18).map(worldPixelsAt),
});
/** Close together, and often on the very same spot. */
const pixels = fc
  .record({
    x: fc.integer({ min: 0, max: 6 }),
    y: fc.integer({ min: 0, max: 6 }),
  })
  .map(({ x, y }) => ({ x: 150 + 15 * x, y: 250 + 15 * y }));

test("a pixel and its position lead back to each other, at the view's scale", () => {
  fc.assert(
    fc.property(views, pixels, (view, pixel) => {
      const { x, y } = toPixel(view, fromPixel(view, pixel));
      expect([x, y]).toEqual([
        expect.closeTo(pixel.x, 3),
        expect.closeTo(pixel.y, 3),
      ]);
      const step = metersBetween(
        view.center,
        fromPixel(view, { x: 201, y: 300 }),
      );
      expect(step / metersPerPixelOf(view)).toBeCloseTo(1, 3);
    }),
    SEEDED,
  );
});

test("every marker shows, none hides another, and one with room stays put", () => {
  const lists = (maxLength) => fc.array(pixels, { maxLength });
  fc.assert(
    fc.property(views, lists(10), lists(30), (view, markers, dots) => {
      const standing = (list, look) =>
        list.map((pixel) => ({ ...fromPixel(view, pixel), ...look }));
      const placed = spreadOut(view, [
        standing(markers, { radius: 15.5 }),
        standing(dots, { radius: 12, crowd: "dots" }),
      ]);
      const shown = placed.filter(({ crowd }) => !crowd);
      expect(shown).toHaveLength(markers.length);
      const overlapping = placed.filter((one, i) =>
        placed.slice(0, i).some((other) => gapBetween(one, other) < 0),
      );
      expect(overlapping).toEqual([]);
      for (const one of shown.filter(({ shownAt }) => shownAt)) {
        const home = { ...one, ...toPixel(view, one) };
        expect(
          shown.some((other) => !other.shownAt && gapBetween(home, other) < 0),
        ).toBe(true);
      }
    }),
    SEEDED,
  );
});

test("a place that is visited twice is named once", () => {
  const peel = { lat: 54.22, lng: -4.69, radius: 15, title: "Peel" };
  const view = {
    width: 0,
    height: 0,
    center: peel,
    worldPixels: worldPixelsAt(10),
  };
  const { features } = pinFeaturesOf(spreadOut(view, [[peel, peel]]));
  expect(features.map(({ properties }) => properties.title)).toEqual([
    "Peel",
    "",
  ]);
});

describe("choices", () => {
  const lineOf = (...pairs) => pairs.map(([lat, lng]) => ({ lat, lng }));
  // Both begin along one road, which the second rides the other way.
  const north = {
    id: "north",
    label: "N",
    line: lineOf([0, 0], [0, 1], [1, 1]),
  };
  const south = {
    id: "south",
    label: "S",
    line: lineOf([-1, 1], [0, 1], [0, 0]),
  };
  const [first, second] = choiceColorsOf([north, south]);
  const looksOf = (choices, route = []) =>
    choiceDrawingOf(choices, route)
      .strokes.filter(({ kind }) => kind === "choice")
      .map(({ color, width }) => [color, width]);

  test("on a shared road the lower shows as an edge, and the selected one is on top", () => {
    expect(looksOf([north, south])).toEqual([
      [second, 7],
      [second, 4],
      [first, 4],
    ]);
    expect(looksOf([north, { ...south, selected: true }])).toEqual([
      [first, 4],
      [first, 9],
      [second, 6],
    ]);
  });

  test("the present one has the route's colour and no line, and the others keep their colours", () => {
    const choices = [{ ...north, present: true }, south];
    expect(choiceColorsOf(choices)).toEqual([PALETTE.primary, second]);
    expect(looksOf(choices, north.line)).toEqual([[second, 4]]);
  });

  test("each label stands where its line is alone", () => {
    expect(choiceDrawingOf([north, south], []).labels).toMatchObject([
      { id: "north", lat: expect.closeTo(0.5), lng: 1 },
      { id: "south", lat: expect.closeTo(-0.5), lng: 1 },
    ]);
  });
});

test("an avoided road is dashed under the route, and does not widen the bounds", () => {
  const points = [
    { lat: 0, lng: 0 },
    { lat: 1, lng: 1 },
  ];
  const far = encodePolyline([
    { lat: 2, lng: 2 },
    { lat: 3, lng: 3 },
  ]);
  const { strokes, bounds } = drawingOf({
    points,
    polyline: encodePolyline(points),
    avoided: [{ polylines: [far] }],
  });
  expect(strokes.map(({ kind, dash }) => [kind, Boolean(dash)])).toEqual([
    ["casing", false],
    ["avoided", true],
    ["casing", false],
    ["route", false],
  ]);
  expect(bounds).toEqual([0, 0, 1, 1]);
});
