import Constants from "expo-constants";

const { extra, hostUri = "localhost" } = Constants.expoConfig;

/** `API_URL` from the build, or else the computer that serves the development bundle. */
export const SERVER_URL =
  extra.apiUrl ?? `http://${hostUri.replace(/:\d+$/, "")}:4000`;
