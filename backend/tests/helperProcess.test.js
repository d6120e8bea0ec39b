import { HelperEnded, createHelper } from "../src/lib/helperProcess.js";
import { closeAfterEach } from "./support/cleanup.js";
import { waitFor } from "./support/waitFor.js";

const FILE = new URL("support/childHelper.js", import.meta.url);
const keep = closeAfterEach();
const helperWith = (options) => keep(createHelper(FILE, options));

function isRunning(pid) {
  try {
    return process.kill(pid, 0);
  } catch {
    return false;
  }
}

test("a helper answers overlapping jobs, and outlives one that fails", async () => {
  const { ask } = await helperWith({ args: ["abc"] });
  const [pid, bytes, fault] = await Promise.all([
    ask("pid"),
    ask("bytes"),
    ask("fail").catch((error) => error),
  ]);
  expect([String(bytes), fault.message]).toEqual(["abc", "No good"]);
  expect(await ask("pid")).toBe(pid);
});

test("a crash fails the jobs under way, and the next job starts afresh", async () => {
  const { ask } = await helperWith({});
  const pid = await ask("pid");
  const results = await Promise.allSettled([ask("hang"), ask("crash")]);
  for (const { reason } of results) expect(reason).toBeInstanceOf(HelperEnded);
  expect(await ask("pid")).not.toBe(pid);
});

test("a job past its time limit ends the process", async () => {
  const { ask } = await helperWith({ timeLimitMs: 50 });
  await expect(ask("hang")).rejects.toThrow(HelperEnded);
});

test("an idle helper goes, and closing ends a busy one", async () => {
  const { ask, close } = await helperWith({ idleMs: 10 });
  const pid = await ask("pid");
  await waitFor(() => !isRunning(pid));
  const hanging = ask("hang").catch((error) => error);
  await close();
  expect(await hanging).toBeInstanceOf(HelperEnded);
});
