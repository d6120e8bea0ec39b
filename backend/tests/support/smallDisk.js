import { spawn } from "node:child_process";
import { once } from "node:events";
import { appendFileSync, rmSync } from "node:fs";
import path from "node:path";
import { makeTempDir, removeDir } from "./testServer.js";

/**
 * A real, small file system at `dir`, seen only by commands that are run `via`
 * it. This process reaches the same files under `outside`.
 */
export default async function mountSmallDisk(megabytes) {
  const dir = await makeTempDir();
  const script = `mount -t tmpfs -o size=${megabytes}m small "$0" && echo && exec cat`;
  const holder = spawn("unshare", ["-rm", "sh", "-c", script, dir]);
  await once(holder.stdout, "data");
  const outside = `/proc/${holder.pid}/root${dir}`;
  const filler = path.join(outside, "filler");
  return {
    dir,
    outside,
    via: [
      "nsenter",
      `--target=${holder.pid}`,
      "--user",
      "--mount",
      "--preserve-credentials",
    ],
    fill() {
      try {
        appendFileSync(filler, Buffer.alloc(megabytes * 2 ** 20));
      } catch (error) {
        if (error.code !== "ENOSPC") throw error;
      }
    },
    makeRoom: () => rmSync(filler),
    async close() {
      holder.stdin.end();
      await once(holder, "exit");
      await removeDir(dir);
    },
  };
}
