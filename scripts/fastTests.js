// Usage: npm run test:fast
// Runs every test but those that build a region, start a program or draw a
// screen. That is told from what each test imports, so no list of tests is kept.
import { execFileSync, spawnSync } from "node:child_process";
import path from "node:path";
import { ROOT } from "./hashFiles.js";

const JEST = path.join(ROOT, "node_modules/jest/bin/jest.js");

const SLOW = [
  "backend/scripts/region/buildRegion.js",
  "backend/tests/support/childServer.js",
  "backend/tests/support/command.js",
  "e2e/support/browser.js",
].map((name) => path.join(ROOT, name));

const SUITES = [
  { cwd: ROOT, jest: ["--experimental-vm-modules", "--no-warnings", JEST] },
  { cwd: path.join(ROOT, "frontend"), jest: [JEST] },
];

function passes({ cwd, jest }) {
  const list = (...args) =>
    JSON.parse(
      execFileSync(
        process.execPath,
        [...jest, "--listTests", "--json", ...args],
        { cwd, stdio: "pipe" },
      ),
    );
  const slow = list("--findRelatedTests", ...SLOW);
  const fast = list().filter(
    (file) => !slow.includes(file) && !file.endsWith(".jsx"),
  );
  const { status } = spawnSync(
    process.execPath,
    [...jest, "--maxWorkers=100%", "--runTestsByPath", ...fast],
    // Within those files, `needs` then skips what uses PostgreSQL and the like.
    { cwd, stdio: "inherit", env: { ...process.env, FAST_TESTS: "1" } },
  );
  return status === 0;
}

process.exitCode = SUITES.map(passes).every(Boolean) ? 0 : 1;
