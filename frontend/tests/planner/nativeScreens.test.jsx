import "react-native-gesture-handler/jestSetup";
import { fireEvent, screen } from "@testing-library/react-native";
import PlanDetailsScreen from "@/app/PlanDetailsScreen";
import PlanRouteScreen from "@/app/PlanRouteScreen";
import { currentDraft } from "@/stores/planner/drafts";
import { answerRoute, press, setUpScreens, show } from "./screens";

jest.mock("react-native-maps", () => require("./mapsMock"));
jest.mock("@react-native-community/datetimepicker", () => () => null);
jest.mock("@expo/vector-icons/Ionicons", () => () => null);
jest.mock("expo-haptics");

setUpScreens();

test("step 1 shows its figures and opens each tool on the phone", async () => {
  show(PlanRouteScreen);
  expect(screen.getByRole("button", { name: "Next" })).toBeDisabled();
  await answerRoute({
    fuelGaps: [{ fromMeters: 0, distanceMeters: 160_000 }],
  });
  expect(screen.getByText("36 km · 40 min")).toBeTruthy();
  expect(screen.getByRole("button", { name: "Next" })).toBeEnabled();

  for (const tool of [/^No fuel .* 160 km/, "Roads: Fastest", "More"]) {
    press(tool);
    press("Done");
  }

  press("Stops (1)");
  fireEvent.press(screen.getByText("Peel"));
  press("Longer pause");
  press("Rename");
  fireEvent.changeText(screen.getByDisplayValue("Peel"), "Breakfast");
  expect(currentDraft().plan.points[1]).toMatchObject({
    name: "Breakfast",
    pauseMinutes: 5,
  });
});

test("step 2 shows the timetable and blocks a title that is too short", async () => {
  show(PlanDetailsScreen);
  await answerRoute();
  expect(screen.getByText(/Arrives about 09:40$/)).toBeTruthy();
  expect(screen.getByRole("button", { name: "Post" })).toBeEnabled();

  fireEvent.changeText(screen.getByDisplayValue("Douglas to Ramsey"), "Go");
  expect(screen.getByText("Title must be 3 to 60 characters")).toBeTruthy();
  expect(screen.getByRole("button", { name: "Post" })).toBeDisabled();
});
