import { act, fireEvent, render, screen } from "@testing-library/react-native";
import MapView, { Marker, Polyline } from "react-native-maps";
import { MAP_CREDIT, PALETTE, drawingOf, encodePolyline } from "#rules";
import RouteCanvas from "@/components/map/RouteCanvas";
import { DOUGLAS, LAXEY, PEEL, RAMSEY } from "./fixtures";
import { camera } from "./mapsMock";

jest.mock("react-native-maps", () => require("./mapsMock"));
jest.mock("expo-haptics");

const POINTS = [DOUGLAS, PEEL, RAMSEY];
const DRAWING = drawingOf({
  points: POINTS,
  polyline: encodePolyline(POINTS),
  warnings: [{ kind: "unpaved", fromIndex: 1, toIndex: 2 }],
});

const coordinateOf = ({ lat, lng }) => ({ latitude: lat, longitude: lng });
const eventAt = (place) => ({
  nativeEvent: { coordinate: coordinateOf(place) },
});
const propsOfAll = (type) =>
  screen.UNSAFE_queryAllByType(type).map(({ props }) => props);
const map = () => propsOfAll(MapView)[0];
const markers = () => propsOfAll(Marker).filter((m) => m.accessibilityLabel);

/** A map 800 points high on which a point is about 50 m. */
function show(props) {
  const canvas = (more) => (
    <RouteCanvas interactive drawing={DRAWING} {...props} {...more} />
  );
  render(canvas());
  const layout = { width: 390, height: 800 };
  fireEvent(screen.getByTestId("route-map"), "layout", {
    nativeEvent: { layout },
  });
  act(() => {
    map().onMapReady();
    map().onRegionChangeComplete({
      ...coordinateOf(PEEL),
      latitudeDelta: 0.36,
    });
  });
  return (more) => screen.rerender(canvas(more));
}

beforeEach(() => jest.clearAllMocks());

describe("the phone's map", () => {
  test("draws the line, its warning, arrows, lettered markers and the credit", () => {
    show();
    expect(propsOfAll(Polyline)).toMatchObject([
      {
        strokeColor: PALETTE.caution,
        coordinates: [PEEL, RAMSEY].map(coordinateOf),
      },
      { strokeColor: PALETTE.ground },
      { strokeColor: PALETTE.primary, coordinates: POINTS.map(coordinateOf) },
    ]);
    expect(markers()).toMatchObject([
      { accessibilityLabel: "Start: Douglas", draggable: false },
      { accessibilityLabel: "Stop 1: Peel" },
      { accessibilityLabel: "Destination: Ramsey" },
    ]);
    expect(propsOfAll(Marker)).toHaveLength(3 + DRAWING.arrows.length);
    expect(screen.getByText(MAP_CREDIT)).toBeTruthy();
  });

  test("dims an old line and drops its arrows", () => {
    show({ dimmed: true });
    expect(propsOfAll(Polyline)[2].strokeColor).toBe(`${PALETTE.primary}59`);
    expect(propsOfAll(Marker)).toHaveLength(3);
  });

  test("fits the route clear of what covers it, and stays put with no frame", () => {
    const update = show({ insets: { top: 140, bottom: 200 } });
    expect(camera.fitToCoordinates.mock.calls).toEqual([
      [
        [
          { latitude: DOUGLAS.lat, longitude: PEEL.lng },
          { latitude: RAMSEY.lat, longitude: RAMSEY.lng },
        ],
        {
          edgePadding: { top: 172, bottom: 252, left: 42, right: 42 },
          animated: false,
        },
      ],
    ]);
    update({ frame: null, drawing: drawingOf({ points: [DOUGLAS, LAXEY] }) });
    expect(camera.fitToCoordinates).toHaveBeenCalledTimes(1);
  });

  test("lifts a chosen marker only when the panel would hide it", () => {
    const update = show({ frame: null, insets: { top: 0, bottom: 300 } });
    update({ selectedIndex: 2 });
    expect(camera.animateCamera).not.toHaveBeenCalled();
    // Douglas is 560 points down, and 448 is the lowest that is clear.
    update({ selectedIndex: 0 });
    const [[{ center }]] = camera.animateCamera.mock.calls;
    expect(center.latitude).toBeCloseTo(PEEL.lat - (112 * 0.36) / 800, 4);
  });

  test("tells a tap on the line, on a marker and on nothing apart", () => {
    const handlers = {
      onLinePress: jest.fn(),
      onMarkerPress: jest.fn(),
      onPress: jest.fn(),
    };
    show(handlers);
    const besideLine = { lat: 54.19, lng: -4.586 };
    for (const place of [besideLine, PEEL, LAXEY])
      map().onPress(eventAt(place));
    expect(handlers.onLinePress.mock.calls).toEqual([[besideLine]]);
    expect(handlers.onMarkerPress.mock.calls).toEqual([[1]]);
    expect(handlers.onPress).toHaveBeenCalledTimes(1);
  });

  test("drops a pin on a hold, but not on the hold that starts a drag", () => {
    const [onLongPress, onMarkerMove] = [jest.fn(), jest.fn()];
    show({ onLongPress, onMarkerMove });
    const laxey = { lat: LAXEY.lat, lng: LAXEY.lng };
    map().onLongPress(eventAt(PEEL));
    markers()[1].onDragEnd(eventAt(LAXEY));
    map().onLongPress(eventAt(LAXEY));
    expect(onMarkerMove.mock.calls).toEqual([[1, laxey]]);
    expect(onLongPress.mock.calls).toEqual([[laxey]]);
  });
});
