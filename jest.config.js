const onNode = (folder) => ({
  displayName: folder,
  testMatch: [`<rootDir>/${folder}/**/*.test.js`],
  modulePathIgnorePatterns: ["<rootDir>/data/", "<rootDir>/frontend/dist/"],
  testEnvironment: "<rootDir>/backend/tests/support/jestEnvironment.js",
  transform: {},
});

export default {
  testTimeout: 60_000,
  // How long a loaded machine may take to exit before scripts/test.js calls it a leak.
  openHandlesTimeout: 30_000,
  // The slowest start first.
  projects: ["e2e", "backend", "rules"].map(onNode),
};
