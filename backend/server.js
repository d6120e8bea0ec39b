import { HOUR } from "#rules";
import createApp from "./src/app.js";
import { httpUrlOf } from "./src/config/settings.js";
import { openDatabase } from "./src/lib/database/index.js";
import { keepReserve } from "./src/lib/database/reserve.js";
import { drain, listen } from "./src/lib/httpServer.js";
import createLogger from "./src/lib/logger.js";
import createMailer from "./src/lib/mailer.js";
import repeat from "./src/lib/repeat.js";
import createSockets from "./src/lib/socket.js";
import createGuards from "./src/middleware/guards.js";
import { holdRegion } from "./src/region/inUse.js";
import { openCurrentRegion } from "./src/region/open.js";
import { closeServices, createServices } from "./src/services.js";

const jobsOf = (
  { auth, notices, pages, reports, rides, users },
  { mailer, config },
) => [
  {
    name: "Checking the mail server",
    everyMs: 5000,
    run: async () => mailer.checkRelay?.(),
  },
  { name: "Mailing notices", everyMs: 5000, run: notices.deliverDue },
  { name: "Mailing codes", everyMs: 5000, run: auth.deliverDue },
  { name: "Mailing reports", everyMs: 5000, run: reports.deliverDue },
  { name: "Settling with Apple", everyMs: 5000, run: auth.settleWithApple },
  { name: "Pruning notices", everyMs: HOUR, run: notices.prune },
  { name: "Pruning sessions", everyMs: HOUR, run: auth.prune },
  { name: "Pruning pages", everyMs: HOUR, run: pages.prune },
  { name: "Finishing deletions", everyMs: 10_000, run: users.finishDeletions },
  { name: "Adding directions", everyMs: HOUR, run: rides.addDirections },
  {
    name: "Reserving disk space",
    everyMs: HOUR,
    run: async () => config.databaseUrl ?? keepReserve(config.dataDir),
  },
];

/** Opens each part in turn, and tells `onClose` how to close it. */
async function start(options, onClose) {
  const { clock = { now: Date.now }, overrides } = options;
  const logger = options.logger ?? createLogger(options.config);

  const db = await openDatabase(options.config);
  onClose(() => db.destroy());

  const region =
    options.region ?? (await openCurrentRegion(options.config.dataDir));
  if (!options.region) {
    onClose(holdRegion(region.dir));
    onClose(() => region.close());
  }

  const sockets = await createSockets({ db, config: options.config });
  onClose(sockets.close);

  // Nothing is awaited between this and the request handler, so none is missed.
  const server = await listen(options.config);
  onClose(() => server.close());

  // With PORT=0 the system has only now chosen the port.
  const { port } = server.address();
  const publicUrl = options.config.publicUrl.replace(/:0$/, `:${port}`);
  const config = { ...options.config, port, publicUrl };

  const mailer = options.mailer ?? createMailer(config, { clock, logger });
  const deps = { db, region, sockets, mailer, config, clock, logger };
  const services = createServices(deps, overrides);
  const stops = jobsOf(services, deps).map((job) => repeat(job, logger));
  onClose(() =>
    Promise.all([...stops.map((stop) => stop()), closeServices(services)]),
  );

  const guards = createGuards({ auth: services.auth, config });
  onClose(guards.close);

  const app = createApp({ services, guards, config, clock, logger });
  const prepared = services.users
    .finishDeletions()
    .catch((error) =>
      logger.warn("Deletions were put off", { error: error.message }),
    )
    .then(() => options.prepare?.(services));
  server.on("request", (req, res) =>
    prepared.then(
      () => app(req, res),
      () => res.destroy(),
    ),
  );
  sockets.attach(server, services.auth);
  onClose(() => Promise.all([drain(server), sockets.hangUp()]));

  await prepared;
  return { url: httpUrlOf(config.host, port), config, services, db };
}

/**
 * Builds the real dependencies and listens. `clock`, `region`, `mailer`,
 * `logger` and `overrides` (services by name) replace the real ones, and a
 * region passed in is the caller's to close. Requests wait for
 * `prepare(services)`, if given. `close()` drains first.
 */
export async function startServer(options) {
  const closers = [];
  let closing;
  async function closeInReverse() {
    while (closers.length > 0) await closers.pop()();
  }
  const close = () => (closing ??= closeInReverse());
  try {
    return { ...(await start(options, (step) => closers.push(step))), close };
  } catch (error) {
    await close();
    throw error;
  }
}
