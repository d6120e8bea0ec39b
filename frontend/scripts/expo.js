const { spawnSync } = require("node:child_process");
const path = require("node:path");

const APP_DIR = path.resolve(module.path, "..");

/** Runs Expo's command line in the app's folder, with no network. Throws when it fails. */
function expo(args, { env, cwd = APP_DIR } = {}) {
  const cli = require.resolve("expo/bin/cli");
  const { status } = spawnSync(process.execPath, [cli, ...args], {
    cwd,
    stdio: ["ignore", "inherit", "inherit"],
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", ...env },
  });
  if (status !== 0)
    throw new Error(`"expo ${args[0]}" failed. Its output is above.`);
}

module.exports = { APP_DIR, expo };
