import { fork } from "node:child_process";
import { once } from "node:events";
import { fileURLToPath } from "node:url";
import { signInHelper } from "./client.js";
import { createTestClock } from "./clock.js";

const MAIN = fileURLToPath(new URL("childServerMain.js", import.meta.url));

/** The test server in a process of its own, mailing through `smtp`. `close()` is `kill -9`. */
export async function startChildServer(smtp, env) {
  const child = fork(MAIN, {
    env: { ...env, SMTP_URL: smtp.url },
    execArgv: [],
  });
  const exited = once(child, "exit");
  const [url] = await Promise.race([once(child, "message"), exited]);
  if (typeof url !== "string") throw new Error("The server did not start.");
  const clock = createTestClock();
  return {
    url,
    clock,
    signIn: signInHelper({ url, clock, codeFor: smtp.codeFor }),
    close: () => child.kill("SIGKILL") && exited,
  };
}
