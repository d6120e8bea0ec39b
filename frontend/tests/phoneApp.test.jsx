import { Alert, AppState, Linking, Share } from "react-native";
import { AuthorizationStatus } from "@notifee/react-native";
import {
  act,
  configure,
  fireEvent,
  render,
  screen,
  waitFor,
} from "@testing-library/react-native";
import axios from "axios";
import { signInAsync } from "expo-apple-authentication";
import { shareAsync } from "expo-sharing";
import { defineTask } from "expo-task-manager";
import { DAY, toIso } from "#rules";
import * as account from "@/api/account";
import http from "@/api/http";
import * as rides from "@/api/rides";
import App from "@/app/App";
import { useSessionStore } from "@/stores/session";
import { startApp } from "@/stores/startup";
import { startFakeServer } from "./support/fakeServer";
import { phone } from "./support/notifeeMock";

const mockFiles = {};

jest.mock("axios", () => jest.requireActual("axios/dist/node/axios.cjs"));
jest.mock("@/api/socket", () => ({
  watchRides: () => () => {},
  onSyncRing() {},
  reconnect() {},
  disconnect() {},
}));
jest.mock("@/components/map/RouteCanvas", () => () => null);
jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-background-task", () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: async () => {},
}));
jest.mock("expo-haptics", () => ({ selectionAsync: async () => {} }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-network", () => ({
  addNetworkStateListener() {},
  getNetworkStateAsync: async () => ({ isConnected: true }),
}));
jest.mock("expo-location", () => ({
  Accuracy: {},
  requestForegroundPermissionsAsync: async () => ({ granted: true }),
  getCurrentPositionAsync: async () => ({
    coords: { latitude: 54.24, longitude: -4.48 },
  }),
}));
jest.mock("expo-file-system", () => ({
  Paths: { cache: "file:///cache" },
  File: function File(folder, name) {
    const uri = `${folder}/${name}`;
    return { uri, create() {}, write: (text) => (mockFiles[uri] = text) };
  },
}));
jest.mock("expo-apple-authentication", () => {
  const { Button } = require("react-native");
  return {
    ...jest.requireActual("expo-apple-authentication"),
    AppleAuthenticationButton: ({ onPress }) => (
      <Button title="Sign in with Apple" onPress={onPress} />
    ),
    signInAsync: jest.fn(),
  };
});
jest.mock("@/api/places", () => ({
  fetchRegion: async () => ({
    name: "Test island",
    bounds: [-5, 54, -4, 55],
    center: { lat: 54.2, lng: -4.5 },
  }),
}));

configure({ asyncUtilTimeout: 30_000 });

let server, ride;

async function press(name) {
  const button = await screen.findByRole("button", { name });
  await act(async () => void fireEvent.press(button));
}

async function sessionOf(email, displayName) {
  const api = axios.create({ baseURL: server.url });
  const { token } = (await api.post("/auth/verify", { email, code: "123456" }))
    .data;
  api.defaults.headers.common.Authorization = `Bearer ${token}`;
  return { api, token, user: (await api.patch("/me", { displayName })).data };
}

function launch(url = null) {
  jest.spyOn(Linking, "getInitialURL").mockResolvedValue(url);
  render(<App />);
}

beforeAll(async () => {
  server = await startFakeServer();
  http.defaults.baseURL = server.url;
  AppState.currentState = "active";
  const { api } = await sessionOf("rider-a@example.test", "Rider A");
  ({ data: ride } = await api.post("/rides", {
    title: "Breakfast run",
    kickoffAt: toIso(Date.now() + DAY),
    startPoint: { name: "Douglas", lat: 54.15, lng: -4.48 },
    endPoint: { name: "Ramsey", lat: 54.32, lng: -4.38 },
  }));
  await startApp();
});

beforeEach(() => {
  // Replies and timers are real here, so the screens update outside act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  phone.reset();
  useSessionStore.setState({ token: null, user: null });
});

afterAll(() => server.close());

test("a guest opens a nearby ride, and shares its link and its GPX", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({});
  jest
    .spyOn(rides, "fetchGpx")
    .mockResolvedValue({ name: "run.gpx", text: "<gpx/>" });
  launch();
  fireEvent.press(await screen.findByText("From Douglas · 10 km away"));

  await press("Share");
  expect(share.mock.lastCall[0].message.split("\n")).toEqual([
    "Breakfast run",
    expect.stringMatching(/from Douglas$/),
    ride.shareUrl,
  ]);
  await press(/Send GPX/);
  await waitFor(() =>
    expect(shareAsync).toHaveBeenCalledWith(
      "file:///cache/run.gpx",
      expect.anything(),
    ),
  );
  expect(mockFiles).toEqual({ "file:///cache/run.gpx": "<gpx/>" });
});

test("the public link opens the ride, and Apple sign-in completes a guest's RSVP", async () => {
  const { token, user } = await sessionOf("rider-b@example.test", "Rider B");
  jest.spyOn(account, "fetchSignInMethods").mockResolvedValue({ apple: true });
  const verify = jest
    .spyOn(account, "verifyApple")
    .mockResolvedValue({ token, user });
  signInAsync
    .mockRejectedValueOnce({ code: "ERR_REQUEST_CANCELED" })
    .mockResolvedValue({ identityToken: "from-apple" });
  phone.reset(AuthorizationStatus.NOT_DETERMINED);
  launch(`https://rides.example.test/r/${ride.shareSlug}?v=1`);

  await press("I'm going");
  await press("Sign in with Apple");
  await press("Sign in with Apple");

  await screen.findByText("Including you");
  expect(verify.mock.calls).toEqual([["from-apple"]]);
  await waitFor(async () =>
    expect((await rides.fetchRide(ride.id)).goingCount).toBe(1),
  );
  expect(phone.authorizationStatus).toBe(AuthorizationStatus.AUTHORIZED);
});

test("Profile leads to Settings when notifications are denied, and asks before signing out", async () => {
  const { token, user } = await sessionOf("rider-c@example.test", "Rider C");
  const openSettings = jest.spyOn(Linking, "openSettings").mockResolvedValue();
  const alert = jest.spyOn(Alert, "alert");
  phone.reset(AuthorizationStatus.DENIED);
  useSessionStore.setState({ token, user });
  launch("rideorganizer://profile");

  await press("Turn on in Settings");
  expect(openSettings).toHaveBeenCalled();
  await press("Sign out");
  await act(async () =>
    alert.mock.lastCall[2].find(({ text }) => text === "Sign out").onPress(),
  );
  await screen.findByText("You're browsing as a guest");
});

test("the background task syncs with no screen drawn", async () => {
  const { token, user } = await sessionOf("rider-d@example.test", "Rider D");
  useSessionStore.setState({ token, user });
  const get = jest.spyOn(http, "get");
  const [[, task]] = defineTask.mock.calls;
  expect(await task()).toBe(1);
  expect(get).toHaveBeenCalledWith("/me/notices");
});
