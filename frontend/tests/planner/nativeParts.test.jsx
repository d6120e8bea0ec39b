import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { StyleSheet, Text } from "react-native";
import MapView, { Marker, Polyline } from "react-native-maps";
import {
  MAP_CREDIT,
  PALETTE,
  choiceColorsOf,
  drawingOf,
  encodePolyline,
  fromPixel,
  pointBetween,
  toPixel,
} from "#rules";
import { scaleBarOf } from "@/components/map/MapScale";
import RouteCanvas from "@/components/map/RouteCanvas";
import { DOUGLAS, LAXEY, PEEL, RAMSEY } from "./fixtures";
import { camera, overlays } from "./mapsMock";

jest.mock("react-native-maps", () => require("./mapsMock"));
jest.mock("expo-haptics");

const POINTS = [DOUGLAS, PEEL, RAMSEY];
const drawingThrough = (points, warnings) =>
  drawingOf({ points, polyline: encodePolyline(points), warnings });
const DRAWING = drawingThrough(POINTS, [
  { kind: "unpaved", fromIndex: 1, toIndex: 2 },
]);

const coordinateOf = ({ lat, lng }) => ({ latitude: lat, longitude: lng });
const eventAt = (place) => ({
  nativeEvent: { coordinate: coordinateOf(place) },
});
const propsOfAll = (type) =>
  screen.UNSAFE_queryAllByType(type).map(({ props }) => props);
const map = () => propsOfAll(MapView)[0];
const firstViewOf = (marker) => marker.find(({ type }) => type === "View");
const marker = (label) =>
  screen
    .UNSAFE_getAllByType(Marker)
    .find((one) => firstViewOf(one).props["aria-label"] === label).props;

const SIZE = { width: 390, height: 800 };
const viewOf = ({ latitude, longitude, longitudeDelta }) => ({
  ...SIZE,
  center: { lat: latitude, lng: longitude },
  worldPixels: (360 * SIZE.width) / longitudeDelta,
});
/** The whole route is in view, and a point is about 80 m. */
const REGION = { latitude: 54.23, longitude: -4.54, longitudeDelta: 0.48 };
const VIEW = viewOf(REGION);
const lastMove = () => viewOf(camera.animateToRegion.mock.lastCall[0]);

function show(props) {
  const canvas = (more) => (
    <RouteCanvas interactive drawing={DRAWING} {...props} {...more} />
  );
  render(canvas());
  fireEvent(screen.getByTestId("route-map"), "layout", {
    nativeEvent: { layout: SIZE },
  });
  act(() => {
    map().onMapReady();
    map().onRegionChangeComplete(REGION);
  });
  return (more) => screen.rerender(canvas(more));
}

beforeEach(() => jest.clearAllMocks());

describe("the phone's map", () => {
  const colorsOnTheMap = () =>
    [...overlays.values()].map(({ strokeColor }) => strokeColor);

  test("draws the line, its warning, arrows, markers and the credit", () => {
    show();
    expect(propsOfAll(Polyline)).toMatchObject([
      {
        strokeColor: PALETTE.caution,
        coordinates: [PEEL, RAMSEY].map(coordinateOf),
      },
      { strokeColor: PALETTE.ground },
      { strokeColor: PALETTE.primary, coordinates: POINTS.map(coordinateOf) },
    ]);
    expect(marker("Start: Douglas")).toMatchObject({
      coordinate: coordinateOf(DOUGLAS),
      draggable: false,
    });
    expect(propsOfAll(Marker)).toHaveLength(3 + DRAWING.arrows.length);
    expect(screen.getByText(MAP_CREDIT)).toBeTruthy();
  });

  test("dims an old line and drops its arrows", () => {
    show({ dimmed: true });
    expect(propsOfAll(Polyline)[2].strokeColor).toBe(`${PALETTE.primary}59`);
    expect(propsOfAll(Marker)).toHaveLength(3);
  });

  test("keeps the route on top when only a warning changes", () => {
    const update = show();
    update({
      drawing: drawingThrough(POINTS, [
        { kind: "closed", fromIndex: 0, toIndex: 1 },
      ]),
    });
    expect(colorsOnTheMap()).toEqual([
      PALETTE.danger,
      PALETTE.ground,
      PALETTE.primary,
    ]);
  });

  test("gives each marker a first view that stays, unturned, and a label inside it", () => {
    const onMarkerPress = jest.fn();
    show({
      drawing: drawingThrough([
        DOUGLAS,
        { ...PEEL, name: undefined, shaping: true },
        RAMSEY,
      ]),
      spots: [{ id: 1, ...LAXEY, icon: "fuel", label: "Laxey fuel" }],
      onMarkerPress,
    });
    const views = screen
      .UNSAFE_getAllByType(Marker)
      .map((one) => firstViewOf(one).props);
    for (const { collapsable, style } of views) {
      expect(collapsable).toBe(false);
      expect(StyleSheet.flatten(style)?.transform).toBeUndefined();
    }
    expect(
      views
        .filter(({ accessible }) => accessible)
        .map((view) => view["aria-label"]),
    ).toEqual([
      "Start: Douglas",
      "Shaping point",
      "Destination: Ramsey",
      "Laxey fuel",
    ]);
    fireEvent(
      screen.getByRole("button", { name: "Shaping point" }),
      "accessibilityTap",
    );
    expect(onMarkerPress.mock.calls).toEqual([[1]]);
  });

  test("shows both markers of a place that is visited twice", () => {
    show({ drawing: drawingThrough([DOUGLAS, PEEL, RAMSEY, PEEL, LAXEY]) });
    const [first, second] = ["Stop 1: Peel", "Stop 3: Peel"].map((label) => {
      const { latitude, longitude } = marker(label).coordinate;
      return toPixel(VIEW, { lat: latitude, lng: longitude });
    });
    expect(Math.hypot(first.x - second.x, first.y - second.y)).toBeCloseTo(32);
  });

  test("fits the route clear of what covers it, and stays put with no frame", () => {
    const update = show({ insets: { top: 140, bottom: 200, left: 30 } });
    expect(camera.fitToCoordinates.mock.calls).toEqual([
      [
        [
          { latitude: DOUGLAS.lat, longitude: PEEL.lng },
          { latitude: RAMSEY.lat, longitude: RAMSEY.lng },
        ],
        {
          edgePadding: { top: 172, bottom: 252, left: 72, right: 42 },
          animated: false,
        },
      ],
    ]);
    update({ frame: null, drawing: drawingOf({ points: [DOUGLAS, LAXEY] }) });
    expect(camera.fitToCoordinates).toHaveBeenCalledTimes(1);
    expect(camera.animateToRegion).not.toHaveBeenCalled();
  });

  test("lifts a chosen marker only when the panel would hide it", () => {
    const update = show({ frame: null, insets: { bottom: 300 } });
    update({ selectedIndex: 2 });
    expect(camera.animateToRegion).not.toHaveBeenCalled();
    update({ selectedIndex: 0 });
    expect(toPixel(lastMove(), DOUGLAS).y).toBeCloseTo(800 - 300 - 52);
    expect(lastMove().worldPixels).toBeCloseTo(VIEW.worldPixels);
  });

  test("keeps a route that was in view from under a sheet that opens", () => {
    const update = show({ frame: null, insets: { bottom: 100 } });
    update({ insets: { bottom: 200 } });
    expect(camera.animateToRegion).not.toHaveBeenCalled();
    update({ insets: { bottom: 560 } });
    expect(toPixel(lastMove(), RAMSEY).y).toBeCloseTo(32);
    expect(toPixel(lastMove(), DOUGLAS).y).toBeCloseTo(800 - 560 - 52);
  });

  test("tells a tap on the line, a choice, a marker and nothing apart", () => {
    const [onLinePress, onChoicePress, onMarkerPress, onPress] = Array.from(
      { length: 4 },
      () => jest.fn(),
    );
    const choices = [
      { id: "coast", line: [DOUGLAS, LAXEY, RAMSEY], label: "+5 min" },
    ];
    show({ choices, onLinePress, onChoicePress, onMarkerPress, onPress });
    const onLine = pointBetween(DOUGLAS, PEEL, 0.5);
    const atSea = { lat: 54.1, lng: -4.35 };
    // A tap on a marker reaches the map as well.
    marker("Stop 1: Peel").onPress();
    for (const place of [
      { ...onLine, lat: onLine.lat + 0.002 },
      PEEL,
      pointBetween(DOUGLAS, LAXEY, 0.5),
      atSea,
    ])
      map().onPress(eventAt(place));
    expect(onLinePress.mock.calls).toEqual([
      [
        {
          lat: expect.closeTo(onLine.lat, 2),
          lng: expect.closeTo(onLine.lng, 2),
        },
        { isMouse: false },
      ],
    ]);
    expect(onMarkerPress.mock.calls).toEqual([[1]]);
    expect(onChoicePress.mock.calls).toEqual([["coast"]]);
    expect(onPress.mock.calls).toEqual([[atSea, { isMouse: false }]]);
    expect(colorsOnTheMap().slice(1, 3)).toEqual([
      choiceColorsOf(choices)[0],
      PALETTE.caution,
    ]);
  });

  test("answers a hold before the map has reported where it is", () => {
    const onLongPress = jest.fn();
    render(<RouteCanvas drawing={DRAWING} onLongPress={onLongPress} />);
    fireEvent(screen.getByTestId("route-map"), "layout", {
      nativeEvent: { layout: SIZE },
    });
    map().onLongPress(eventAt(LAXEY));
    expect(onLongPress).toHaveBeenCalledTimes(1);
  });

  test("drops a pin on a hold, but not on the hold that starts a drag", () => {
    const [onLongPress, onMarkerMove] = [jest.fn(), jest.fn()];
    show({ onLongPress, onMarkerMove });
    const laxey = { lat: LAXEY.lat, lng: LAXEY.lng };
    map().onLongPress(eventAt(PEEL));
    marker("Stop 1: Peel").onDragEnd(eventAt(LAXEY));
    map().onLongPress(eventAt(LAXEY));
    expect(onMarkerMove.mock.calls).toEqual([[1, laxey]]);
    expect(onLongPress.mock.calls).toEqual([[laxey, { isMouse: false }]]);
  });

  test.each([
    ["above its spot", { x: 200, y: 400 }, [100, 282]],
    ["below a spot at the top", { x: 200, y: 120 }, [100, 138]],
    ["inside the window at its edge", { x: 385, y: 400 }, [182, 282]],
    ["clear of the sheet", { x: 5, y: 790 }, [8, 484]],
  ])("puts a callout %s", (_, pixel, [translateX, translateY]) => {
    const callout = { ...fromPixel(VIEW, pixel), content: <Text>Here</Text> };
    show({ callout, insets: { top: 100, bottom: 200 } });
    const bubble = screen.getByTestId("map-callout");
    fireEvent(bubble, "layout", {
      nativeEvent: { layout: { width: 200, height: 100 } },
    });
    expect(StyleSheet.flatten(bubble.props.style).transform).toEqual([
      { translateX },
      { translateY },
    ]);
  });

  test("zooms about the middle of what is not covered", () => {
    const onTouch = jest.fn();
    show({ controls: true, insets: { bottom: 400 }, onTouch });
    fireEvent.press(screen.getByRole("button", { name: "Zoom in" }));
    const middle = fromPixel(VIEW, { x: 195, y: 200 });
    expect(toPixel(lastMove(), middle).y).toBeCloseTo(200);
    expect(lastMove().worldPixels).toBeCloseTo(2 * VIEW.worldPixels);
    expect(onTouch).toHaveBeenCalledTimes(1);
  });

  test.each([
    [80, "km", "5 km", 62.5],
    [3, "km", "200 m", 66.7],
    [80, "mi", "2 mi", 40.2],
    [10, "mi", "0.5 mi", 80.5],
    [1, "mi", "100 yd", 91.4],
  ])("at %d m a point, the scale in %s is %s", (meters, units, text, width) => {
    expect(scaleBarOf(meters, { units })).toEqual({
      text,
      width: expect.closeTo(width, 1),
    });
  });
});
