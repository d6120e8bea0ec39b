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

  const countCalls = (store, limit) => async (req, res, next) => {
    const { totalHits, resetTime } = await store.increment(await callerOf(req));
    next(totalHits > limit ? tooMany(res, resetTime) : undefined);
  };

  const countMisses = (store, limit) => async (req, res, next) => {
    const caller = await callerOf(req);
    const misses = await store.get(caller);
    if (misses?.totalHits >= limit && misses.resetTime > Date.now()) {
      throw tooMany(res, misses.resetTime);
    }
    res.on("finish", () => res.statusCode === 404 && store.increment(caller));
    next();
  };

  return {
    limit(kind) {
      const { limit } = RATE_LIMITS[kind];
      if (!enabled) return (_req, _res, next) => next();
      const count = kind === "pageMiss" ? countMisses : countCalls;
      return count(storeOf(kind), limit);
    },
    close: () => stores.forEach((store) => store.shutdown()),
  };
}
