// Usage: node scripts/checkInstall.js tarball|git
// Installs the package outside the checkout, starts it, and posts a ride.
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { existsSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { pathToFileURL } from "node:url";
import {
  bodyOf,
  clientOf,
  signInHelper,
} from "../backend/tests/support/client.js";
import runCommand from "../backend/tests/support/command.js";
import { SAMPLE_PLACES } from "../backend/tests/support/regions.js";
import { makeTempDir, removeDir } from "../backend/tests/support/testServer.js";
import { ROOT } from "./hashFiles.js";

const home = await makeTempDir();
const npm = (cwd, ...args) =>
  execFileSync("npm", args, {
    cwd,
    encoding: "utf8",
    stdio: ["ignore", "pipe", "inherit"],
  });

/** Offers better-sqlite3's installer the checkout's binary, in place of compiling the same one again. */
function offerSqliteBinary() {
  const from = path.join(ROOT, "node_modules/better-sqlite3");
  const { version } = JSON.parse(readFileSync(path.join(from, "package.json")));
  const { versions, platform, arch } = process;
  const name = `better-sqlite3-v${version}-node-v${versions.modules}-${platform}-${arch}.tar.gz`;
  execFileSync(
    "tar",
    ["-czf", path.join(home, name), "build/Release/better_sqlite3.node"],
    { cwd: from },
  );
  process.env.npm_config_better_sqlite3_local_prebuilds = home;
}

const spec =
  process.argv[2] === "git"
    ? `git+${pathToFileURL(path.resolve(ROOT))}`
    : path.join(
        home,
        npm(ROOT, "pack", "--silent", "--pack-destination", home).trim(),
      );
writeFileSync(path.join(home, "package.json"), "{}");
offerSqliteBinary();
npm(home, "install", "--loglevel=error", spec);

const command = runCommand({
  cwd: home,
  bin: path.join(home, "node_modules/.bin/ride-organizer"),
});
try {
  const url = await command.ready();
  const guest = clientOf(url);
  const rider = await signInHelper({
    url,
    clock: Date,
    codeFor: command.codeFor,
  })();
  const ride = await rider.postRide({
    startPoint: SAMPLE_PLACES.Sampleton,
    endPoint: SAMPLE_PLACES.Mockford,
  });
  assert.ok(ride.distanceMeters > 50_000);
  assert.match(await bodyOf(guest.get("/app/")), /<script/);
  const page = await bodyOf(guest.get(`/r/${ride.shareSlug}`));
  await bodyOf(
    guest.get(
      /property="og:image" content="http:\/\/[^/]+([^"]+)"/.exec(page)[1],
    ),
  );
  assert.ok(existsSync(path.join(home, "data/regions")));
  console.log(
    `Installed from ${spec}, it served the app, a ride, its page and its picture.`,
  );
} finally {
  await command.stop();
  await removeDir(home);
}
