import { spawnSync } from "node:child_process";
import { existsSync, readdirSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { fileURLToPath } from "node:url";

const POSTGRES_ROOT = "/usr/lib/postgresql";

const SHARED_DIR = path.resolve(
  process.env.SHARED_DIR ??
    fileURLToPath(new URL("../../../../shared", import.meta.url)),
);
export const sharedFile = (name) => path.join(SHARED_DIR, name);

/** A program's full path, or undefined. Debian keeps servers off a user's PATH. */
export function findProgram(name) {
  const postgres = existsSync(POSTGRES_ROOT) ? readdirSync(POSTGRES_ROOT) : [];
  return [
    ...postgres.map((version) => path.join(POSTGRES_ROOT, version, "bin")),
    ...process.env.PATH.split(path.delimiter),
    "/usr/sbin",
  ]
    .map((folder) => path.join(folder, name))
    .find(existsSync);
}

/** The headless shell, which Playwright itself prefers, builds no window for each profile. */
export const findBrowser = () =>
  process.env.CHROMIUM ??
  ["chromium-headless-shell", "chromium", "chromium-browser", "google-chrome"]
    .map(findProgram)
    .find(Boolean);

const PROGRAMS = [
  "caddy",
  "gpsbabel",
  "nginx",
  "openssl",
  "osmium",
  "script",
  "ss",
  "systemd-analyze",
];

const NEEDS = {
  browser: [findBrowser, "Chromium on the PATH or in CHROMIUM"],
  postgres: [() => findProgram("initdb"), "PostgreSQL's server programs"],
  ...Object.fromEntries(
    PROGRAMS.map((name) => [
      name,
      [() => findProgram(name), `${name} on the PATH`],
    ]),
  ),
  mount: [
    () =>
      spawnSync("unshare", ["-rm", "mount", "-t", "tmpfs", "test", tmpdir()])
        .status === 0,
    "the right to mount a private disk, with unshare",
  ],
  shared: [
    () => existsSync(sharedFile("data/osm")),
    "the map extracts and cases in SHARED_DIR",
  ],
};

/**
 * `describe`, or one that skips and says what is missing. In CI a lack fails, if
 * CI could have mended it. The fast tests leave out whatever has needs.
 */
export function needs(...names) {
  if (process.env.FAST_TESTS) return describe.skip;
  const missing = names.filter((name) => !NEEDS[name][0]());
  if (missing.length === 0) return describe;
  const reason = `needs ${missing.map((name) => NEEDS[name][1]).join(" and ")}`;
  if (process.env.CI && missing.some((name) => name !== "mount"))
    throw new Error(`This test ${reason}.`);
  return (title, body) => {
    process.stderr.write(`Skipped "${title}": ${reason}.\n`);
    describe.skip(title, body);
  };
}
