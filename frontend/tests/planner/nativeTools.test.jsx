import "react-native-gesture-handler/jestSetup";
import { act, fireEvent, screen } from "@testing-library/react-native";
import MapView from "react-native-maps";
import { encodePolyline, linePlanOf, pointBetween } from "#rules";
import PlanRouteScreen from "@/app/PlanRouteScreen";
import RouteCanvas from "@/components/map/RouteCanvas";
import useIsWide from "@/hooks/useIsWide";
import { pickGpxFile } from "@/platform/gpxPicker";
import { currentDraft, editDraft, forgetDrafts } from "@/stores/planner/drafts";
import { legStylesOf, pointsFrom } from "@/stores/planner/points";
import { CHARACTER, DOUGLAS, LAXEY, PEEL, RAMSEY, SULBY } from "./fixtures";
import {
  answer,
  answerRoute,
  press,
  reply,
  setUpScreens,
  show,
} from "./screens";

jest.mock("react-native-maps", () => require("./mapsMock"));
jest.mock("@expo/vector-icons/Ionicons", () => () => null);
jest.mock("@/hooks/useIsWide");
jest.mock("@/platform/gpxPicker");
jest.mock("expo-haptics");

setUpScreens();
beforeEach(() => useIsWide.mockReturnValue(false));

const plan = () => currentDraft().plan;
const names = () => plan().points.map((point) => point?.name);
const see = (text) => expect(screen.getByText(text)).toBeTruthy();
const canvas = () => screen.UNSAFE_getByType(RouteCanvas).props;
const touchMap = (handler, ...details) =>
  act(() => canvas()[handler](...details, { isMouse: false }));
const shapingAt = ({ lat, lng }) => ({ lat, lng, shaping: true });
const figures = (km, minutes, bendShare) => ({
  distanceMeters: km * 1000,
  durationSeconds: minutes * 60,
  bendShare,
});
const HALFWAY = pointBetween(PEEL, RAMSEY, 0.5);

async function showRouted(fields) {
  show(PlanRouteScreen);
  await answerRoute(fields);
}

test("a loop is suggested for the draft's date, taken in one tap, and offers its café", async () => {
  forgetDrafts();
  editDraft({ kickoffLocal: "2027-03-28T09:00" });
  show(PlanRouteScreen);
  press("Suggest a loop");
  see("Where does the loop start?");
  touchMap("onLongPress", DOUGLAS);

  const cafe = {
    ...SULBY,
    id: "c",
    kind: "cafe",
    purpose: "food",
    alongMeters: 9000,
    offMeters: 0,
  };
  const loopBy = (place) => {
    const points = [DOUGLAS, shapingAt(place), DOUGLAS];
    return {
      ...figures(98, 118, 0.2),
      plan: { points, style: "twisty", noRetrace: true },
      polyline: encodePolyline(points),
      character: { ...CHARACTER, via: [place.name] },
      offers: [cafe],
    };
  };
  await reply("POST /route/loops", (call) => call.timeOut());
  press("Retry");
  const loops = { loops: [loopBy(PEEL), loopBy(RAMSEY)], note: "Only two." };
  const first = await answer("POST /route/loops", loops);
  expect(first.body).toMatchObject({
    minutes: 120,
    seed: 0,
    style: "twisty",
    kickoffLocal: "2027-03-28T09:00",
  });
  see("Only two.");
  expect(canvas().choices.map(({ line }) => line.length)).toEqual([3, 3]);

  press("Plan the day");
  press("Options");
  press("North", "radio");
  press("By distance", "radio");
  press("Longer loop");
  press("Find rides");
  const second = await answer("POST /route/loops", loops);
  expect(second.body).toMatchObject({ distanceMeters: 125_000, heading: 0 });
  expect(second.body.minutes).toBeUndefined();
  press("More loops");
  expect((await answer("POST /route/loops", loops)).body.seed).toBe(1);

  press(/Ramsey/, "radio");
  await answerRoute();
  expect(plan()).toMatchObject(loops.loops[1].plan);
  press("Add");
  expect(names()).toEqual(["Douglas", "Sulby", undefined, "Douglas"]);
  // The other loop, which would drop the café, is no longer offered.
  expect(screen.getByRole("radio")).toBeChecked();
  press("More loops with these stops");
  expect((await answer("POST /route/loops", loops)).body.stops).toMatchObject([
    { lat: SULBY.lat, purpose: "food" },
  ]);
});

test("a leg has its own style and other ways, which stay listed while they are tried", async () => {
  await showRouted();
  touchMap("onLinePress", HALFWAY);
  expect(currentDraft().past).toHaveLength(1);
  press("Other ways");
  see("Peel to Ramsey");
  press("Twisty", "radio");
  await answerRoute();
  expect(legStylesOf(plan().points, plan().style)).toEqual([
    "fastest",
    "twisty",
  ]);

  const present = linePlanOf(plan());
  const [start, stop, end] = present.points;
  const wayBy = (points, leg, by) => ({
    plan: { ...present, points },
    leg: { ...leg, polyline: encodePolyline(points.slice(1)) },
    roads: ["A3"],
    by,
  });
  const { body } = await answer("POST /route/choices", {
    choices: [
      wayBy(present.points, figures(26, 25, 0.1), null),
      wayBy([start, stop, shapingAt(LAXEY), end], figures(26, 37, 0.2), "A18"),
    ],
  });
  expect(body.leg).toBe(1);
  press(/^\+12 min, twice the bends, by the A18/, "radio");
  expect(names()).toEqual(["Douglas", "Peel", undefined, "Ramsey"]);
  press("Clear this leg's shaping points");
  expect(names()).toEqual(["Douglas", "Peel", "Ramsey"]);
  touchMap("onChoicePress", 1);
  expect(names()).toHaveLength(4);
  touchMap("onChoicePress", 0);
  expect(screen.getByRole("radio", { name: /^By the A3/ })).toBeChecked();
  expect(names()).toEqual(["Douglas", "Peel", "Ramsey"]);
  press("Done");
  press("Roads: Mixed");
  press("Twisty", "radio");
  expect(legStylesOf(plan().points, plan().style)).toEqual([
    "twisty",
    "twisty",
  ]);
});

test("the dot of a tap on the line shapes it once it is dragged", async () => {
  await showRouted();
  touchMap("onLinePress", HALFWAY);
  touchMap("onMarkerMove", canvas().drawing.markers.at(-1).index, SULBY);
  expect(plan().points[2]).toMatchObject(shapingAt(SULBY));
  expect(canvas().drawing.markers).toHaveLength(4);
});

test("a closure is avoided in one tap, and says so when there is no way round", async () => {
  const closure = {
    ...HALFWAY,
    kind: "closed",
    distanceMeters: 2000,
    fromIndex: 1,
    toIndex: 2,
  };
  await showRouted({ warnings: [closure] });
  press("Avoid");
  expect(plan().avoidRoads).toEqual([HALFWAY]);
  await answerRoute({
    warnings: [closure],
    avoided: [{ road: "A3", polylines: [], isRidden: true }],
  });
  press(/^Closed on/);
  see("Still on the A3: there is no way round");
  expect(screen.queryByRole("button", { name: "Avoid" })).toBeNull();

  touchMap("onSpotPress", canvas().spots[0]);
  press("Allow this road");
  expect(plan().avoidRoads).toEqual([]);
});

test("a pin that was moved a long way to a road says so, and a near one does not", async () => {
  const points = [DOUGLAS, PEEL, RAMSEY].map((place, lineIndex) => ({
    ...place,
    lineIndex,
    offMeters: place === PEEL ? 420 : 60,
  }));
  await showRouted({ points });
  see("Peel: Moved 420 m to the nearest road");
  expect(screen.queryByText(/more$/)).toBeNull();
});

test("the legs add up to the figures as shown, and name their roads", async () => {
  const leg = {
    distanceMeters: 17_500,
    durationSeconds: 1170,
    roads: ["A1", "A4"],
  };
  await showRouted({
    legs: [leg, leg],
    distanceMeters: 35_000,
    durationSeconds: 2340,
  });
  see("35 km · 39 min");
  press("Stops (1)");
  see("18 km · 20 min");
  see("17 km · 19 min");
  expect(screen.getAllByText("A1, A4")).toHaveLength(2);
});

test("places along the way show when the group arrives, and which are shut then", async () => {
  await showRouted();
  act(() => void editDraft({ kickoffLocal: "2027-03-21T10:00" }));
  press("Fuel, café");
  const { body } = await answer("POST /route/places", [
    {
      ...SULBY,
      id: "p",
      kind: "pub",
      address: "",
      alongMeters: 30_000,
      offMeters: 260,
      arriveAt: "2027-03-21T10:35:00Z",
      shut: true,
      hours: "12:00-23:00",
    },
  ]);
  expect(body.kickoffAt).toBe("2027-03-21T10:00:00.000Z");
  see("The map shows no fuel near this route.");
  press("Food and coffee", "radio");
  see("10:35 · 30 km in · 260 m off");
  see("Shut then · 12:00-23:00");
  press("Done");
  expect(canvas().spots).toEqual([]);
});

test("a stop takes a purpose with its pause, and an erased name is its old one", async () => {
  await showRouted();
  const before = plan().points[1];
  touchMap("onMarkerPress", 1);
  for (const text of ["Pee", "P", ""]) {
    fireEvent.changeText(screen.getByLabelText("Name"), text);
  }
  expect(plan().points[1]).toEqual(before);
  press("Food", "radio");
  see("1 h");
});

test("a route that fails under an open panel is retried there", async () => {
  await showRouted();
  press("Roads: Fastest");
  press("Avoid tolls", "checkbox");
  await reply("POST /route", (call) => call.timeOut());
  press("Retry");
  expect(screen.queryByText(/too long/)).toBeNull();
  await answerRoute();
  see(/^36 km · 40 min/);
});

test("an import says no more than is true of its file", async () => {
  pickGpxFile.mockResolvedValue({
    size: 1,
    arrayBuffer: async () => new ArrayBuffer(1),
  });
  const days = [
    { name: "Abroad", outside: true },
    { name: "Saturday" },
    { name: "Sunday" },
  ];
  const report = {
    points: [PEEL, LAXEY],
    matchedShare: 1,
    departures: [],
    notes: [],
    leftOut: 0,
    days,
  };
  await showRouted();
  press("More");
  press("Import GPX");
  await answer("POST /route/gpx", {
    ...report,
    day: 1,
    hasLine: false,
    notes: ["No line."],
  });
  expect(screen.queryByText(/follows/)).toBeNull();
  expect(screen.getByRole("radio", { name: /^Abroad/ })).toBeDisabled();

  press("Sunday", "radio");
  const { config } = await answer("POST /route/gpx", {
    ...report,
    day: 2,
    hasLine: true,
    leftOut: 3,
  });
  expect(config.params).toEqual({ day: 2 });
  expect(screen.UNSAFE_getByProps({ tone: "caution" }).props.text).toMatch(
    /follows 100%/,
  );
});

test("a tablet has the stops, legs and options in sight, and a callout for a tapped spot", async () => {
  useIsWide.mockReturnValue(true);
  editDraft({ plan: { points: pointsFrom([DOUGLAS, RAMSEY]) } });
  await showRouted();
  expect(screen.getByLabelText("Leg to Ramsey")).toBeTruthy();
  expect(screen.getByRole("radio", { name: "Fastest" })).toBeChecked();
  touchMap("onPress", { lat: PEEL.lat, lng: PEEL.lng });
  await answer("GET /geocode/reverse", {
    name: "EVF",
    address: "Ramsey Road, Peel",
  });
  expect(canvas().callout).toMatchObject({ lat: PEEL.lat });
  fireEvent(screen.getByTestId("route-map"), "layout", {
    nativeEvent: { layout: { width: 600, height: 760 } },
  });
  fireEvent(screen.UNSAFE_getByType(MapView), "regionChangeComplete", {
    latitude: PEEL.lat,
    longitude: PEEL.lng,
    longitudeDelta: 0.5,
  });
  press("End here");
  expect(plan().points[1]).toMatchObject({
    name: "EVF",
    detail: "Ramsey Road, Peel",
  });
});
