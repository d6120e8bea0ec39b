import { spawn } from "node:child_process";
import { once } from "node:events";
import path from "node:path";
import { ROOT } from "../../../scripts/hashFiles.js";

const BIN = path.join(ROOT, "bin/ride-organizer.js");

/**
 * Runs the product's command on a free port. `printed(pattern)` waits for its
 * standard output to match and gives the first group; `ready()` gives its
 * address; `exited` gives `{code, stdout, stderr}`. `via` is a command line to
 * put in front of it.
 */
export default function runCommand({
  args = [],
  env,
  cwd,
  bin = BIN,
  via = [],
}) {
  const [program, ...rest] = [...via, process.execPath, bin, ...args];
  const child = spawn(program, rest, {
    cwd,
    env: { ...process.env, INIT_CWD: cwd, PORT: "0", ...env },
    stdio: ["ignore", "pipe", "pipe"],
  });
  const output = { stdout: "", stderr: "" };
  for (const name of Object.keys(output)) {
    child[name]
      .setEncoding("utf8")
      .on("data", (text) => (output[name] += text));
  }
  const exited = once(child, "close").then(([code]) => ({ code, ...output }));

  async function printed(pattern) {
    for (;;) {
      const found = pattern.exec(output.stdout);
      if (found) return found[1];
      const end = await Promise.race([once(child.stdout, "data"), exited]);
      if (!Array.isArray(end))
        throw new Error(`The command ended first: ${end.stderr}`);
    }
  }

  return {
    pid: child.pid,
    exited,
    printed,
    ready: () => printed(/is at (http\S+)\/app\//),
    codeFor: (email) => printed(new RegExp(`code for ${email}: (\\S+)\\n`)),
    stop(signal = "SIGTERM") {
      child.kill(signal);
      return exited;
    },
  };
}
