const { spawn, spawnSync } = require("node:child_process");
const path = require("node:path");

const APP_DIR = path.resolve(module.path, "..");

const commandOf = (args, { env, cwd = APP_DIR } = {}) => [
  process.execPath,
  [require.resolve("expo/bin/cli"), ...args],
  {
    cwd,
    stdio: ["ignore", "inherit", "inherit"],
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", ...env },
  },
];

/** Runs Expo's command line in the app's folder, with no network. Throws when it fails. */
function expo(args, options) {
  if (spawnSync(...commandOf(args, options)).status !== 0)
    throw new Error(`"expo ${args[0]}" failed. Its output is above.`);
}

/** The same without waiting: gives the child process. */
const startExpo = (args, options) => spawn(...commandOf(args, options));

module.exports = { APP_DIR, expo, startExpo };
