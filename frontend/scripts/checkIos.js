// Checks the iOS side as far as can be done without Xcode: that the bundle
// exports, and that the native project generates with and without Firebase.
const assert = require("node:assert/strict");
const { execFileSync } = require("node:child_process");
const fs = require("node:fs");
const os = require("node:os");
const path = require("node:path");
const { APP_DIR, expo } = require("./expo");

const MADE_UP_FIREBASE = `<?xml version="1.0" encoding="UTF-8"?>
<plist version="1.0"><dict><key>PROJECT_ID</key><string>made-up</string></dict></plist>`;

// Prebuild rewrites package.json and replaces ios/, so it gets a project of its own.
const PROJECT_FILES = [
  "package.json",
  "app.config.js",
  "react-native.config.js",
  "config",
  "assets",
];

/** The packages whose pods CocoaPods would be told to link. */
function linkedPackages(cwd) {
  const autolinking = require.resolve("expo/bin/autolinking");
  const args = [
    autolinking,
    "react-native-config",
    "--platform",
    "ios",
    "--json",
  ];
  return Object.keys(
    JSON.parse(execFileSync(process.execPath, args, { cwd })).dependencies,
  );
}

function prebuild(cwd, { withFirebase }) {
  for (const name of PROJECT_FILES) {
    fs.cpSync(path.join(APP_DIR, name), path.join(cwd, name), {
      recursive: true,
    });
  }
  const nodeModules = path.resolve(
    require.resolve("expo/package.json"),
    "../..",
  );
  fs.symlinkSync(nodeModules, path.join(cwd, "node_modules"));
  if (withFirebase)
    fs.writeFileSync(
      path.join(cwd, "GoogleService-Info.plist"),
      MADE_UP_FIREBASE,
    );

  expo(["prebuild", "--platform", "ios", "--no-install"], {
    cwd,
    env: { API_URL: "https://rides.example.test" },
  });

  const linked = linkedPackages(cwd);
  assert.ok(linked.includes("@notifee/react-native"));
  assert.equal(
    linked.includes("@react-native-firebase/crashlytics"),
    withFirebase,
  );

  const read = (name) =>
    fs.readFileSync(path.join(cwd, "ios/RideOrganizer", name), "utf8");
  assert.equal(
    read("AppDelegate.swift").includes("FirebaseApp.configure()"),
    withFirebase,
  );
  assert.match(read("Info.plist"), /NSLocationWhenInUseUsageDescription/);
  assert.match(read("Info.plist"), /<string>rideorganizer<\/string>/);
  assert.match(read("RideOrganizer.entitlements"), /applesignin/);
  assert.match(
    read("RideOrganizer.entitlements"),
    /applinks:rides\.example\.test/,
  );
}

const scratch = fs.mkdtempSync(path.join(os.tmpdir(), "ride-ios-"));
try {
  // Hermes's compiler has no build for Linux on Arm.
  expo([
    "export",
    "--platform",
    "ios",
    "--no-bytecode",
    "--output-dir",
    path.join(scratch, "bundle"),
  ]);
  prebuild(path.join(scratch, "plain"), { withFirebase: false });
  prebuild(path.join(scratch, "firebase"), { withFirebase: true });
  console.log(
    "The iOS bundle exports, and the project generates with and without Firebase.",
  );
} finally {
  fs.rmSync(scratch, { recursive: true, force: true });
}
