import { MemoryStore, ipKeyGenerator } from "express-rate-limit";
import { RATE_LIMITS } from "../config/limits.js";
import HttpError from "../utils/HttpError.js";

function tooMany(res, resetTime) {
  const seconds = Math.max(1, Math.ceil((resetTime - Date.now()) / 1000));
  res.setHeader("Retry-After", seconds);
  const wait = seconds > 90 ? `${Math.ceil(seconds / 60)} minutes` : "a minute";
  return new HttpError({
    status: 429,
    code: "tooManyRequests",
    message: `Too many requests. Try again in ${wait}`,
  });
}

// The package's store is used without its middleware, which counts a request
// before its status is known and so would take a crowd of readers for misses.
export default function createRateLimiter({ enabled, identify }) {
  const stores = new Map();

  function storeOf(kind) {
    if (!stores.has(kind)) {
      stores.set(kind, new MemoryStore());
      stores.get(kind).init(RATE_LIMITS[kind]);
    }
    return stores.get(kind);
  }

  async function callerOf(req) {
    const user =
      req.headers.authorization && (await identify(req).catch(() => null));
    return user ? user.id : ipKeyGenerator(req.ip ?? "");
  }

  /** Counts a call, and gives the refusal for it once its kind's limit is passed. */
  async function count(kind, req, res) {
    const { totalHits, resetTime } = await storeOf(kind).increment(
      await callerOf(req),
    );
    return totalHits > RATE_LIMITS[kind].limit
      ? tooMany(res, resetTime)
      : undefined;
  }

  return {
    limit: (kind) =>
      enabled
        ? async (req, res, next) => next(await count(kind, req, res))
        : (_req, _res, next) => next(),

    /**
     * Goes after a handler that takes a link's slug. Only a miss is ever refused
     * for missing too often, so a good link opens whatever its neighbours tried.
     */
    async countMisses(error, req, res, next) {
      const refusal =
        enabled && error.status === 404 && (await count("pageMiss", req, res));
      next(refusal ? Object.assign(refusal, { cause: error }) : error);
    },

    close: () => stores.forEach((store) => store.shutdown()),
  };
}
