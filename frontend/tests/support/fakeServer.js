import { spawn } from "node:child_process";
import { once } from "node:events";
import { pathToFileURL } from "node:url";

const FAKE_API = pathToFileURL(
  require.resolve("../../../backend/tests/support/fakeApi.js"),
);

/** The in-memory API in a process of its own, since this one imitates a phone. Its clock stands at `time`. */
export async function startFakeServer(time = Date.now()) {
  const program = `
    import { startFakeApi } from "${FAKE_API}";
    console.log((await startFakeApi({ clock: { now: () => ${time} } })).url);
    process.stdin.resume().on("end", () => process.exit());`;
  const child = spawn(
    process.execPath,
    ["--input-type=module", "--eval", program],
    {
      stdio: ["pipe", "pipe", "inherit"],
    },
  );
  const [line] = await once(child.stdout, "data");
  return {
    url: String(line).trim(),
    async close() {
      child.stdin.end();
      await once(child, "exit");
    },
  };
}
