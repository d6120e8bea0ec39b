// Usage: node scripts/setup.js [--install-only]
// Installs dependencies, readies their native parts and builds the web app,
// skipping what is up to date.
// It runs before anything is installed, so it imports only Node's own modules.
import { spawn, spawnSync } from "node:child_process";
import { once } from "node:events";
import { existsSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { ROOT, hashFiles } from "./hashFiles.js";

const at = (name) => path.join(ROOT, name);
const read = (name) =>
  existsSync(at(name)) ? readFileSync(at(name), "utf8") : "";
const packagesIn = (lockfile) =>
  JSON.parse(read(lockfile) || "{}").packages ?? {};

async function run(doing, command, args) {
  console.error(`${doing}…`);
  // Standard output is left to the caller: `npm pack` prints its file's name there.
  const child = spawn(command, args, { cwd: ROOT, stdio: ["ignore", 2, 2] });
  const [status] = await once(child, "exit");
  if (status !== 0) throw new Error(`${doing} failed. The cause is above.`);
}

async function install() {
  // An install ends by running this script, as the package's `prepare`.
  if (/^(ci|install)$/.test(process.env.npm_command)) return;
  const installed = packagesIn("node_modules/.package-lock.json");
  const isMissing = ([name, { version, optional, devOptional }]) =>
    name.includes("node_modules/") &&
    !optional &&
    !devOptional &&
    installed[name]?.version !== version;
  if (!Object.entries(packagesIn("package-lock.json")).some(isMissing)) return;
  await run("Installing dependencies", "npm", [
    "ci",
    "--include=dev",
    // Only better-sqlite3's script is needed. It runs next, beside the web app's build.
    "--ignore-scripts",
    "--no-audit",
    "--no-fund",
  ]);
}

/** better-sqlite3's binary fits one major version of Node. The other addons fit all. */
async function buildSqlite() {
  const trial = 'new (require("better-sqlite3"))(":memory:")';
  const { status } = spawnSync(process.execPath, ["-e", trial], { cwd: ROOT });
  if (status === 0) return;
  await run(
    `Building better-sqlite3 for Node ${process.version} (up to two minutes)`,
    "npm",
    ["rebuild", "better-sqlite3"],
  );
}

async function buildWebApp() {
  const stampFile = "frontend/dist/.sources";
  const stamp = hashFiles(["frontend", "rules", "package-lock.json"]);
  if (read(stampFile) === stamp) return;
  await run("Building the web app (about a minute)", process.execPath, [
    "frontend/scripts/buildWeb.js",
  ]);
  writeFileSync(at(stampFile), stamp);
}

// An installed package has its dependencies and its build, and no lockfile.
if (existsSync(at("package-lock.json"))) {
  try {
    await install();
    if (!process.argv.includes("--install-only"))
      await Promise.all([buildSqlite(), buildWebApp()]);
  } catch (error) {
    console.error(error.message);
    process.exitCode = 1;
  }
}
