import { execFileSync } from "node:child_process";
import path from "node:path";
import { ROOT } from "./hashFiles.js";

const JEST = path.join(ROOT, "node_modules/jest/bin/jest.js");

/** @typedef {{cwd: string, jest: string[]}} Suite Where Node runs Jest, and with what arguments. */

export const APP_SUITE = { cwd: path.join(ROOT, "frontend"), jest: [JEST] };
export const NODE_SUITE = {
  cwd: ROOT,
  jest: ["--experimental-vm-modules", "--no-warnings", JEST],
};

/** The test files that Jest would run for a {@link Suite}, given further arguments. */
export const testFilesOf = ({ cwd, jest }, args = []) =>
  JSON.parse(
    execFileSync(
      process.execPath,
      [...jest, "--listTests", "--json", ...args],
      { cwd, stdio: "pipe", encoding: "utf8" },
    ),
  );
