import { setTimeout as sleep } from "node:timers/promises";

/** Polls until `read()` gives something truthy, and returns that. */
export async function waitFor(read, timeoutMs = 30_000) {
  const deadline = Date.now() + timeoutMs;
  for (;;) {
    const value = await read();
    if (value) return value;
    if (Date.now() > deadline) throw new Error(`Gave up waiting for ${read}`);
    await sleep(20);
  }
}
