import { spawn } from "node:child_process";
import { once } from "node:events";

const PROGRAM =
  require.resolve("../../../backend/tests/support/sampleServerMain.js");

/** The real server on the sample region, in a process of its own, with one rider signed in. */
export async function startSampleServer() {
  const child = spawn(process.execPath, [PROGRAM], {
    stdio: ["pipe", "pipe", "inherit"],
  });
  const [line] = await once(child.stdout, "data");
  return {
    ...JSON.parse(line),
    async close() {
      child.stdin.end();
      await once(child, "exit");
    },
  };
}
