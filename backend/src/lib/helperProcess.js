import { fork } from "node:child_process";
import { once } from "node:events";
import { fileURLToPath } from "node:url";

// Left alone, glibc keeps a heap for each thread, and holds on to large blocks
// once they are freed. It reads these only as a process starts.
const THRIFTY_MALLOC = {
  MALLOC_ARENA_MAX: "1",
  MALLOC_MMAP_THRESHOLD_: String(2 ** 19),
  MALLOC_TRIM_THRESHOLD_: String(2 ** 21),
};
const THRIFTY_HEAP = ["--max-semi-space-size=2", "--heap-growing-percent=20"];

/** A helper's process died, or was stopped, before it answered. */
export class HelperEnded extends Error {
  name = "HelperEnded";

  constructor(how) {
    super(`A helper process ended (${how}).`);
    this.how = how;
  }
}

/**
 * Work in a child process, whose memory all comes back when it has been idle
 * for `idleMs`. It starts at the first `ask(job)`, and again after it ends.
 * `file` is the URL of a module that calls `answerJobs`. Jobs may overlap, and
 * one that outlasts `timeLimitMs` ends the process, and so the others too.
 * Unless `thrifty` is false, it gives up a little speed to hold less memory.
 */
export function createHelper(file, options) {
  const {
    args = [],
    idleMs,
    timeLimitMs,
    heapMb = 512,
    thrifty = true,
  } = options;
  let current = null;
  let idleTimer;
  let jobCount = 0;

  function start() {
    const child = fork(fileURLToPath(file), args, {
      env: { ...(thrifty && THRIFTY_MALLOC), ...process.env },
      execArgv: thrifty
        ? [...THRIFTY_HEAP, `--max-old-space-size=${heapMb}`]
        : [],
      serialization: "advanced",
    });
    const jobs = new Map();
    const ended = once(child, "exit")
      .then(
        ([code, signal]) => signal ?? `exit ${code}`,
        (error) => error.message,
      )
      .then((how) => {
        if (current?.child === child) current = null;
        const error = new HelperEnded(how);
        for (const { reject } of jobs.values()) reject(error);
      });
    child.on("message", ({ id, result, fault }) =>
      fault ? jobs.get(id)?.reject(fault) : jobs.get(id)?.resolve(result),
    );
    return { child, jobs, ended };
  }

  function stop(helper = current) {
    if (helper === current) current = null;
    helper?.child.kill("SIGKILL");
    return helper?.ended;
  }

  async function ask(job) {
    clearTimeout(idleTimer);
    const helper = (current ??= start());
    const id = ++jobCount;
    const deadline = timeLimitMs && setTimeout(stop, timeLimitMs, helper);
    try {
      return await new Promise((resolve, reject) => {
        helper.jobs.set(id, { resolve, reject });
        helper.child.send({ id, job }, (error) => error && stop(helper));
      });
    } finally {
      clearTimeout(deadline);
      helper.jobs.delete(id);
      if (idleMs && helper === current && helper.jobs.size === 0) {
        idleTimer = setTimeout(stop, idleMs, helper).unref();
      }
    }
  }

  return { ask, close: async () => stop() };
}

/**
 * The child's side: `answer(job)` gives each result. What it throws reaches the
 * asker with its message and stack only, so return a refusal as a value.
 */
export function answerJobs(answer) {
  process.on("message", async ({ id, job }) => {
    try {
      process.send({ id, result: await answer(job) });
    } catch (fault) {
      process.send({ id, fault });
    }
  });
  // Ctrl-C reaches the whole group, and the server finishes its requests first.
  for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => {});
  process.on("disconnect", () => process.exit());
}
