import { Piscina } from "piscina";
import HttpError from "../../../utils/HttpError.js";

const MOST_AT_ONCE = 3;

/** Runs GPX imports one at a time on a thread of their own, so that they stall nobody. */
export default function createGpxImports(regionDir) {
  const pool = new Piscina({
    filename: new URL("worker.js", import.meta.url).href,
    workerData: { regionDir },
    execArgv: [],
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: 5 * 60_000,
  });
  let underWay = 0;
  return {
    async run(bytes) {
      if (underWay >= MOST_AT_ONCE) {
        throw new HttpError({
          status: 503,
          code: "busy",
          message: "Other files are being imported. Try again in a moment",
        });
      }
      underWay++;
      const { plan, refusal } = await pool.run(bytes).finally(() => underWay--);
      if (refusal) throw new HttpError(refusal);
      return plan;
    },
    close: () => pool.close(),
  };
}
