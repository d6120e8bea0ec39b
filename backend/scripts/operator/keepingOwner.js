import { statSync } from "node:fs";
import runProgram from "../runProgram.js";

/**
 * Runs `work()`. If root does so in a folder of the service's, what it made
 * there is then given to the service, which could otherwise not change it.
 */
export default async function keepingOwner({ dataDir, backupDir }, work) {
  try {
    return await work();
  } finally {
    for (const dir of [dataDir, backupDir].filter(Boolean)) {
      const { uid, gid } = statSync(dir, { throwIfNoEntry: false }) ?? {};
      if (process.getuid() === 0 && uid > 0)
        await runProgram([
          "chown",
          "-hR",
          "--from=0",
          `${uid}:${gid}`,
          `${dir}/`,
        ]);
    }
  }
}
