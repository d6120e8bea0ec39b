jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("@notifee/react-native", () => require("./notifeeMock"));
jest.mock("expo-constants", () => ({
  __esModule: true,
  default: {
    expoConfig: {
      scheme: "rideorganizer",
      extra: { apiUrl: "https://rides.example.test", appleSignIn: true },
    },
    executionEnvironment: "bare",
  },
  ExecutionEnvironment: {
    Bare: "bare",
    Standalone: "standalone",
    StoreClient: "storeClient",
  },
}));
jest.mock("expo-localization", () => ({
  getLocales: jest.fn(() => [{ languageTag: "en-IE" }]),
  getCalendars: jest.fn(() => [
    { uses24hourClock: true, timeZone: require("./notifeeMock").phone.zone },
  ]),
}));
jest.mock("expo-crypto", () => ({
  getRandomBytes: require("node:crypto").randomBytes,
  CryptoDigestAlgorithm: { SHA256: "SHA-256" },
  digestStringAsync: async (algorithm, text) =>
    require("node:crypto").hash(algorithm, text),
}));
