// Usage: npm run test:fast
// Runs every test but those that build a region, start a program or draw a
// screen. That is told from what each test imports, so no list of tests is kept.
import { spawnSync } from "node:child_process";
import path from "node:path";
import { ROOT } from "./hashFiles.js";
import { APP_SUITE, NODE_SUITE, testFilesOf } from "./jestSuites.js";

const SLOW = [
  "backend/scripts/region/buildRegion.js",
  "backend/tests/support/childServer.js",
  "backend/tests/support/command.js",
  "e2e/support/browser.js",
].map((name) => path.join(ROOT, name));

function passes(suite) {
  const { cwd, jest } = suite;
  const slow = testFilesOf(suite, ["--findRelatedTests", ...SLOW]);
  const fast = testFilesOf(suite).filter(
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

process.exitCode = [NODE_SUITE, APP_SUITE].map(passes).every(Boolean) ? 0 : 1;
