// Checks the iOS side as far as can be done without Xcode: that the bundle
// exports, and what the native project holds for each kind of build.
const assert = require("node:assert/strict");
const { execFileSync, spawnSync } = require("node:child_process");
const fs = require("node:fs");
const os = require("node:os");
const path = require("node:path");
const { APP_DIR, expo } = require("./expo");

const SERVER = "https://rides.example.test";
const MADE_UP_FIREBASE = `<?xml version="1.0" encoding="UTF-8"?>
<plist version="1.0"><dict><key>PROJECT_ID</key><string>made-up</string></dict></plist>`;

// Prebuild rewrites package.json and replaces ios/, so it gets a project of its own.
const PROJECT_FILES = [
  "package.json",
  "app.config.js",
  "react-native.config.js",
  "firebase.json",
  "config",
  "plugins",
  "assets",
];
const NODE_MODULES = path.resolve(
  require.resolve("expo/package.json"),
  "../..",
);

// It refuses syntax and patterns that a phone would, but has no build for Linux on Arm.
const HAS_HERMES_COMPILER =
  process.platform !== "linux" || process.arch === "x64";

// Each project is to have only the settings in its own .env.
for (const name of ["API_URL", "IOS_ACCOUNT", "IOS_BUNDLE_ID"])
  delete process.env[name];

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

/** Generates the Xcode project beside `files`, and gives a reader of its files. */
function prebuild(cwd, files) {
  for (const name of PROJECT_FILES) {
    fs.cpSync(path.join(APP_DIR, name), path.join(cwd, name), {
      recursive: true,
    });
  }
  fs.symlinkSync(NODE_MODULES, path.join(cwd, "node_modules"));
  for (const [name, text] of Object.entries(files))
    fs.writeFileSync(path.join(cwd, name), text);
  expo(["prebuild", "--platform", "ios", "--no-install"], { cwd });
  return (name) =>
    fs.readFileSync(path.join(cwd, "ios/RideOrganizer", name), "utf8");
}

/** Runs the script by which an Xcode build gives the app its settings. */
function embedSettings(cwd, configuration) {
  const script = path.join(
    NODE_MODULES,
    "expo-constants/scripts/getAppConfig.js",
  );
  const out = path.join(cwd, "ios");
  const { status, stderr } = spawnSync(process.execPath, [script, cwd, out], {
    env: { ...process.env, CONFIGURATION: configuration },
    encoding: "utf8",
  });
  return status === 0
    ? JSON.parse(fs.readFileSync(path.join(out, "app.config"))).extra
    : { refusal: stderr };
}

function checkUsageStrings(infoPlist) {
  const strings = [
    ...infoPlist.matchAll(/NS(\w+)UsageDescription<\/key>\s*<string>(.*?)</g),
  ];
  assert.deepEqual(strings.map(([, name]) => name).sort(), [
    "LocalNetwork",
    "LocationWhenInUse",
    "Motion",
  ]);
  for (const [, , text] of strings)
    assert.doesNotMatch(text, /PRODUCT_NAME|Expo/);
}

function checkProject(cwd, read, { withFirebase }) {
  const linked = linkedPackages(cwd);
  assert.ok(linked.includes("@notifee/react-native"));
  assert.equal(
    linked.includes("@react-native-firebase/crashlytics"),
    withFirebase,
  );

  const [delegate, infoPlist] = ["AppDelegate.swift", "Info.plist"].map(read);
  assert.equal(delegate.includes("FirebaseApp.configure()"), withFirebase);
  assert.match(infoPlist, /UIApplicationSceneManifest.*ExpoAppSceneDelegate/s);
  assert.match(delegate, /ExpoReactNativeFactoryProvider/);
  assert.doesNotMatch(delegate, /startReactNative/);
  assert.match(infoPlist, /<string>rideorganizer<\/string>/);
  checkUsageStrings(infoPlist);
}

function checkPaidBuild(cwd) {
  const read = prebuild(cwd, {
    ".env": `API_URL=${SERVER}`,
    "GoogleService-Info.plist": MADE_UP_FIREBASE,
  });
  checkProject(cwd, read, { withFirebase: true });
  assert.match(read("../Podfile.properties.json"), /useFrameworks": "static/);
  assert.match(read("../../firebase.json"), /crashlytics_debug_enabled": true/);
  assert.match(
    read("RideOrganizer.entitlements"),
    /applesignin.*applinks:rides\.example\.test/s,
  );
  assert.deepEqual(embedSettings(cwd, "Release"), {
    apiUrl: SERVER,
    appleSignIn: true,
    crashReports: true,
  });
}

function checkFreeBuild(cwd) {
  const read = prebuild(cwd, { ".env": `API_URL=${SERVER}\nIOS_ACCOUNT=free` });
  checkProject(cwd, read, { withFirebase: false });
  assert.doesNotMatch(read("RideOrganizer.entitlements"), /<key>/);
  assert.equal(embedSettings(cwd, "Release").appleSignIn, false);

  fs.rmSync(path.join(cwd, ".env"));
  assert.match(embedSettings(cwd, "Release").refusal, /Set API_URL in/);
  assert.deepEqual(embedSettings(cwd, "Debug"), {
    appleSignIn: true,
    crashReports: false,
  });
}

const scratch = fs.mkdtempSync(path.join(os.tmpdir(), "ride-ios-"));
try {
  expo([
    "export",
    "--platform",
    "ios",
    ...(HAS_HERMES_COMPILER ? [] : ["--no-bytecode"]),
    "--output-dir",
    path.join(scratch, "bundle"),
  ]);
  checkPaidBuild(path.join(scratch, "paid"));
  checkFreeBuild(path.join(scratch, "free"));
  console.log(
    "The iOS bundle exports, and the project generates for a paid account with Firebase and a free one without.",
  );
} finally {
  fs.rmSync(scratch, { recursive: true, force: true });
}
