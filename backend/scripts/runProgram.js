import { execFile } from "node:child_process";
import { promisify } from "node:util";

/**
 * Runs one of the system's programs, with no shell, and gives what it printed.
 * A failure carries the program's own words, and the `code` "ENOENT" when it is
 * not installed.
 */
export default async function runProgram([name, ...args], env = process.env) {
  try {
    return (await promisify(execFile)(name, args, { env })).stdout;
  } catch ({ code, stderr, message }) {
    const why = stderr?.trim() || message;
    throw Object.assign(
      new Error(`\`${[name, ...args].join(" ")}\` failed: ${why}`),
      { code },
    );
  }
}

/** For a `catch`, where a missing program is no fault. */
export function unlessMissing(error) {
  if (error.code !== "ENOENT") throw error;
}
