import { answerJobs } from "../../src/lib/helperProcess.js";

const JOBS = {
  pid: () => process.pid,
  bytes: () => Buffer.from(process.argv[2]),
  fail: () => Promise.reject(new Error("No good")),
  crash: () => process.exit(3),
  hang: () => new Promise(() => {}),
};

answerJobs((name) => JOBS[name]());
