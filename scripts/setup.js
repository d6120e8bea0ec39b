// Installs dependencies and builds the web app, skipping what is up to date.
// It runs before anything is installed, so it imports only Node's own modules.
import { spawnSync } from "node:child_process";
import { existsSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { ROOT, hashFiles } from "./hashFiles.js";

const at = (name) => path.join(ROOT, name);
const read = (name) =>
  existsSync(at(name)) ? readFileSync(at(name), "utf8") : "";
const packagesIn = (lockfile) =>
  JSON.parse(read(lockfile) || "{}").packages ?? {};

function run(doing, command, args) {
  console.error(`${doing}…`);
  // Standard output is left to the caller: `npm pack` prints its file's name there.
  const { status } = spawnSync(command, args, {
    cwd: ROOT,
    stdio: ["ignore", 2, 2],
  });
  if (status === 0) return;
  console.error(`${doing} failed. The cause is above.`);
  process.exit(1);
}

function install() {
  // An install ends by running this script, as the package's `prepare`.
  if (/^(ci|install)$/.test(process.env.npm_command)) return;
  const installed = packagesIn("node_modules/.package-lock.json");
  const isMissing = ([name, { version, optional, devOptional }]) =>
    name.includes("node_modules/") &&
    !optional &&
    !devOptional &&
    installed[name]?.version !== version;
  if (!Object.entries(packagesIn("package-lock.json")).some(isMissing)) return;
  run("Installing dependencies (a few minutes, the first time)", "npm", [
    "ci",
    "--include=dev",
    "--no-audit",
    "--no-fund",
  ]);
}

function buildWebApp() {
  const stampFile = "frontend/dist/.sources";
  const stamp = hashFiles(["frontend", "rules", "package-lock.json"]);
  if (read(stampFile) === stamp) return;
  run("Building the web app (about a minute)", process.execPath, [
    "frontend/scripts/buildWeb.js",
  ]);
  writeFileSync(at(stampFile), stamp);
}

// An installed package has its dependencies and its build, and no lockfile.
if (existsSync(at("package-lock.json"))) {
  install();
  buildWebApp();
}
