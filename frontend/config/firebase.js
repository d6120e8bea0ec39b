// Read at build time, by Expo's config and by autolinking.
const { existsSync } = require("node:fs");
const path = require("node:path");

const FIREBASE_FILE = path.resolve(
  module.path,
  "..",
  "GoogleService-Info.plist",
);

module.exports = { FIREBASE_FILE, hasFirebase: existsSync(FIREBASE_FILE) };
