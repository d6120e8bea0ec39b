import "react-native-gesture-handler/jestSetup";
import DateTimePicker from "@react-native-community/datetimepicker";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { Linking } from "react-native";
import { PALETTE, encodePolyline } from "#rules";
import PlanRouteScreen from "@/app/PlanRouteScreen";
import RouteCanvas from "@/components/map/RouteCanvas";
import { currentDraft, editDraft } from "@/stores/planner/drafts";
import { pauseAt, renameAt } from "@/stores/planner/edits";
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
jest.mock("expo-haptics");

setUpScreens();

const LOOPS = "POST /route/loops";

const see = (text) => expect(screen.getByText(text)).toBeTruthy();
const canvas = () => screen.UNSAFE_getByType(RouteCanvas).props;
const at = ({ lat, lng }) => ({ lat, lng });

function setWheels(label, local) {
  const picker = screen
    .UNSAFE_getAllByType(DateTimePicker)
    .find(({ props }) => props.accessibilityLabel === label);
  act(() => void picker.props.onValueChange({}, new Date(`${local}Z`)));
}

function rideBy(place, minutes) {
  const points = [
    at(DOUGLAS),
    { ...at(place), shaping: true },
    at(PEEL),
    at(RAMSEY),
  ];
  return {
    plan: { points, style: "twisty" },
    polyline: encodePolyline(points),
    distanceMeters: 100_000,
    durationSeconds: minutes * 60,
    character: { ...CHARACTER, via: [place.name] },
    offers: [],
  };
}
const RIDES = { loops: [rideBy(LAXEY, 130), rideBy(SULBY, 140)] };

beforeEach(async () => {
  renameAt(1, "Lunch");
  pauseAt(1, 45);
  show(PlanRouteScreen);
  await answerRoute({ character: CHARACTER });
});

test("making a plan longer keeps its finish, and its stop's name and pause", async () => {
  see(/^Sweeping main roads\s14 turns$/);
  const { points } = currentDraft().plan;
  press("More");
  press("Make it about 2 h");
  expect((await answer(LOOPS, RIDES)).body).toMatchObject({
    minutes: 120,
    stops: [at(PEEL)],
    end: at(RAMSEY),
  });
  expect(canvas().drawing.markers).toHaveLength(3);
  press(/Laxey/, "radio");
  press(/Sulby/, "radio");
  const { plan } = currentDraft();
  expect(plan.points.filter(({ shaping }) => !shaping)).toEqual(points);
  expect([plan.points[1].lat, plan.heldLines]).toEqual([SULBY.lat, []]);
  press("Undo");
  expect(currentDraft().plan.points).toEqual(points);
});

test("back by is asked as riding time less the pauses, with a road tapped on the map", async () => {
  press("More");
  press("Plan the day");
  setWheels("Leaving", "2027-03-21T11:00");
  setWheels("Back by", "2000-01-01T12:00");
  see(/^That leaves under 30 min to ride/);
  expect(screen.getByRole("button", { name: "Find rides" })).toBeDisabled();
  setWheels("Back by", "2000-01-01T14:00");
  press("Relaxed", "radio");
  await answerRoute();

  press("Add road");
  act(() => canvas().onPress(at(SULBY), { isMouse: false }));
  await answer("GET /geocode/reverse", { name: "Sulby Glen Road" });
  press("Ride this road");
  press("Find rides");
  expect((await answer(LOOPS, RIDES)).body).toMatchObject({
    minutes: 135,
    pace: "relaxed",
    rideRoads: [at(SULBY)],
    kickoffLocal: "2027-03-21T11:00",
  });
  expect(screen.getByText(/^Arrive 13:55/)).toHaveStyle({
    color: PALETTE.text,
  });
  expect(screen.getByText(/^Arrive 14:05/)).toHaveStyle({
    color: PALETTE.cautionText,
  });

  press("More rides");
  await reply(LOOPS, (call) =>
    call.refuse(422, { roadIndex: 0, reason: "noRoadNear" }),
  );
  see(/^Sulby Glen Road: No road/);
});

test("a search for a road leads with roads and passes", async () => {
  press("More");
  press("Plan the day");
  press("Add road");
  fireEvent.changeText(screen.getByLabelText("Road"), "Mountain");
  await answer("GET /geocode", [
    { ...PEEL, name: "Mountain View", kind: "street" },
    { ...LAXEY, name: "Mountain Road", kind: "road" },
  ]);
  fireEvent(screen.getByLabelText("Road"), "submitEditing");
  see("Ride Mountain Road");
  expect(canvas().spots).toMatchObject([at(LAXEY)]);
});

test("the clock times each stop, and offers a halt that can be rung", async () => {
  expect(screen.queryByText(/^Leave/)).toBeNull();
  act(() => pauseAt(1, 10));
  press("Stops (1)");
  press("Times");
  setWheels("Leaving", "2027-03-21T09:00");
  const leg = { distanceMeters: 60_000, durationSeconds: 3600 };
  await answerRoute({ legs: [leg, leg] });
  press("Done");
  for (const text of ["Leave 09:00", "10:00 to 10:10", "Arrive 11:10"])
    see(text);
  press("Done");
  see("Leave Sun 09:00, arrive 11:10");

  press("Fuel, café");
  const halfway = {
    alongMeters: 55_000,
    ridingSeconds: 3300,
    offMeters: 0,
    arriveAt: "2027-03-21T09:55:00Z",
  };
  await answer("POST /route/places", [
    { ...LAXEY, ...halfway, id: "p", kind: "pub" },
    {
      ...SULBY,
      ...halfway,
      id: "c",
      kind: "cafe",
      shut: false,
      phone: "+44 (0)1632 960001",
    },
  ]);
  see("Laxey");
  press(/Coffee at 09:55 · 55 km in · Open then/);
  Linking.openURL.mockResolvedValue();
  fireEvent.press(screen.getAllByRole("link")[0]);
  expect(Linking.openURL).toHaveBeenCalledWith("tel:+441632960001");
});

test("a road that has gone is named and drawn, until that is dismissed", async () => {
  const dashed = () => canvas().drawing.strokes.filter(({ dash }) => dash);
  act(() => void editDraft({ plan: { style: "twisty" } }));
  const polyline = encodePolyline([SULBY, RAMSEY]);
  await answerRoute({
    rerouted: [
      {
        ...at(SULBY),
        polyline,
        reason: "gone",
        distanceMeters: 2000,
        road: "A3",
        place: "Sulby",
      },
    ],
  });
  see("Rerouted: 2.0 km of the A3 near Sulby is closed or gone from the map");
  expect(dashed()).toMatchObject([{ color: PALETTE.danger }]);
  press("OK");
  expect([screen.queryByText(/^Rerouted/), dashed()]).toEqual([null, []]);
});
