/** Logs the route's pattern, never the address, which may hold a position or a search. */
export default function logRequests(logger) {
  return (req, res, next) => {
    const started = performance.now();
    res.on("finish", () =>
      logger.http("request", {
        method: req.method,
        route: req.route?.path,
        status: res.statusCode,
        ms: Math.round(performance.now() - started),
      }),
    );
    next();
  };
}
