const onNode = (displayName, folder) => ({
  displayName,
  testMatch: [`<rootDir>/${folder}/**/*.test.js`],
  modulePathIgnorePatterns: ["<rootDir>/data/", "<rootDir>/frontend/dist/"],
  testEnvironment: "<rootDir>/backend/tests/support/jestEnvironment.js",
  transform: {},
});

export default {
  testTimeout: 60_000,
  projects: [
    onNode("rules", "rules"),
    onNode("backend", "backend"),
    onNode("e2e", "e2e"),
  ],
};
