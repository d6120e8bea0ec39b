// The whole app on a pretend phone. Import this before anything of the app's.
import { AppState, Linking } from "react-native";
import {
  act,
  configure,
  fireEvent,
  render,
  screen,
} from "@testing-library/react-native";
import axios from "axios";
import http from "@/api/http";
import App from "@/app/App";
import { startApp } from "@/stores/startup";
import { startFakeServer } from "./fakeServer";

const mockFiles = {};

/** What the app has written to the phone's cache folder, by address. */
export const files = mockFiles;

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
    formatFullName: ({ givenName, familyName }) => `${givenName} ${familyName}`,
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

beforeEach(() => {
  // Replies and timers are real here, so the screens update outside act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

/** Starts the in-memory API and the app's stores. `sessionOf` signs a rider in beside the app. */
export async function startPhone(time) {
  const server = await startFakeServer(time);
  http.defaults.baseURL = server.url;
  AppState.currentState = "active";
  await startApp();

  async function sessionOf(email, displayName) {
    const api = axios.create({ baseURL: server.url });
    const { token } = (
      await api.post("/auth/verify", { email, code: "123456" })
    ).data;
    api.defaults.headers.common.Authorization = `Bearer ${token}`;
    return { api, token, user: (await api.patch("/me", { displayName })).data };
  }

  return { ...server, sessionOf };
}

export function launch(url = null) {
  jest.spyOn(Linking, "getInitialURL").mockResolvedValue(url);
  render(<App />);
}

export async function press(name, role = "button") {
  const control = await screen.findByRole(role, { name });
  await act(async () => void fireEvent.press(control));
}
