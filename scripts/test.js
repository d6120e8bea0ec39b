// Usage: npm test [-- PATTERN or Jest's own flags]
// Runs the tests a few files to a process, one process to a core. Jest's own
// workers would last the whole run, and neither a test file's modules nor a
// routing engine is ever freed, so they grow to gigabytes and are slow to exit.
import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtemp, readFile, rm } from "node:fs/promises";
import { availableParallelism, tmpdir } from "node:os";
import path from "node:path";
import jestConfig from "../jest.config.js";
import { ROOT } from "./hashFiles.js";
import { APP_SUITE, NODE_SUITE, testFilesOf } from "./jestSuites.js";

/** Files to a process. Any other project runs whole in one. */
const BATCH_SIZES = { e2e: 2, backend: 4 };

const args = process.argv.slice(2);
const reportsDir = await mkdtemp(path.join(tmpdir(), "ride-reports-"));

function planBatches() {
  const files = testFilesOf(NODE_SUITE, args);
  const batches = jestConfig.projects.flatMap(({ displayName: project }) => {
    const own = files.filter((file) => file.startsWith(ROOT + project));
    const count = Math.ceil(
      own.length / (BATCH_SIZES[project] ?? files.length),
    );
    return Array.from({ length: count }, (_, i) => ({
      ...NODE_SUITE,
      name: `${project} ${i + 1} of ${count}`,
      flags: [`--selectProjects=${project}`, `--shard=${i + 1}/${count}`],
    }));
  });
  if (testFilesOf(APP_SUITE, args).length === 0) return batches;
  return [{ ...APP_SUITE, name: "app", flags: [] }, ...batches];
}

/** Prints a batch's output when it ends, and gives Jest's counts and whether it `passed`. */
async function runBatch({ name, cwd, jest, flags }) {
  const report = path.join(reportsDir, `${name}.json`);
  const child = spawn(
    process.execPath,
    [
      ...jest,
      ...flags,
      "--runInBand",
      "--json",
      `--outputFile=${report}`,
      ...args,
    ],
    { cwd, stdio: ["ignore", "pipe", "pipe"] },
  );
  let output = "";
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding("utf8").on("data", (text) => {
      output += text;
      // A test left something running. That fails the batch, and must not hang the run.
      if (text.includes("Jest did not exit")) child.kill("SIGKILL");
    });
  }
  const [code] = await once(child, "close");
  console.log(
    `\n── ${name} ──\n${output.replace(/^(Running one project|Ran all test|Test results written).*\n/gm, "")}`,
  );
  const counts = await readFile(report).then(JSON.parse, () => ({}));
  return { ...counts, name, passed: code === 0 };
}

const waiting = planBatches();
const results = [];
await Promise.all(
  Array.from({ length: availableParallelism() }, async () => {
    while (waiting.length > 0) results.push(await runBatch(waiting.shift()));
  }),
);
await rm(reportsDir, { recursive: true });

const total = (key) => results.reduce((sum, each) => sum + (each[key] ?? 0), 0);
const failed = results.filter(({ passed }) => !passed);
for (const { name, testResults = [] } of failed) {
  const files = testResults
    .filter(({ status }) => status === "failed")
    .map((file) => path.relative(ROOT, file.name));
  console.log(
    `Failed in ${name}: ${files.join(", ") || "Jest did not end well"}`,
  );
}
console.log(
  `In all: ${total("numPassedTests")} passed, ${total("numFailedTests")} failed and ${total("numPendingTests")} skipped, in ${total("numTotalTestSuites")} files.`,
);
process.exitCode = failed.length > 0 || results.length === 0 ? 1 : 0;
