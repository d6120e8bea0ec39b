const preset = require("jest-expo/jest-preset");

// These ship as ES modules or JSX, like the packages that the preset lists.
const ALSO_TRANSFORMED = "suncalc|uqr|@notifee";

module.exports = {
  preset: "jest-expo/ios",
  testMatch: ["<rootDir>/tests/**/*.test.{js,jsx}"],
  testTimeout: 60_000,
  openHandlesTimeout: 30_000,
  setupFiles: ["<rootDir>/tests/support/setup.js"],
  resolver: "react-native-worklets/jest/resolver.js",
  moduleNameMapper: {
    "^@/(.*)$": "<rootDir>/$1",
    "^#rules$": "<rootDir>/../rules/index.js",
  },
  transform: {
    "\\.m?[jt]sx?$": [
      "babel-jest",
      {
        configFile: require.resolve("./babel.config.js"),
        caller: { name: "metro", bundler: "metro", platform: "ios" },
      },
    ],
  },
  transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
    pattern.replace("(?!(", `(?!(${ALSO_TRANSFORMED}|`),
  ),
};
