import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { startServer } from "../../server.js";
import { loadConfig } from "../../src/config/settings.js";
import { pinsByShape } from "../../src/modules/fitting/services.js";
import { clientOf, signInHelper } from "./client.js";
import { createTestClock } from "./clock.js";
import { createStraightLineRouting } from "./straightLineRouting.js";

export const makeTempDir = () => mkdtemp(path.join(tmpdir(), "ride-test-"));
export const removeDir = (dir) => rm(dir, { recursive: true, force: true });

// With no region there is nothing to search or draw, and roads are straight.
const withoutRegion = () => ({
  routing: createStraightLineRouting(),
  places: { settlementAt: () => null },
  along: {},
  fitting: { pinsOf: async (ride) => pinsByShape(ride) },
  suggestions: {},
  map: {
    info: { id: "none", name: "None", bounds: [0, 0, 0, 0], sample: false },
    libraryUrl: "/map/lib/none",
    tile: () => null,
  },
});

function recordingLogger(logs) {
  const levels = ["error", "warn", "info", "http", "debug"];
  const record = (level) => (message, fields) =>
    logs.push({ level, message, ...fields });
  return Object.fromEntries(levels.map((level) => [level, record(level)]));
}

/**
 * The real server on a free port, with a movable clock and rate limits off.
 * Mail lands in `mails` unless `env.SMTP_URL` is set, and logs in `logs`. Its
 * data is thrown away on `close()` unless `env.DATA_DIR` names a folder.
 * `config` replaces settings that no variable sets.
 */
export async function startTestServer(options = {}) {
  const { env = {}, clock = createTestClock(), region, overrides } = options;
  const dataDir = env.DATA_DIR ?? (await makeTempDir());
  const mails = options.mails ?? [];
  const logs = [];
  const settings = { PORT: "0", RATE_LIMITS: "off", DATA_DIR: dataDir, ...env };
  const server = await startServer({
    config: { ...loadConfig(settings), ...options.config },
    clock,
    region: region ?? {},
    overrides: { ...(!region && withoutRegion()), ...overrides },
    logger: recordingLogger(logs),
    mailer:
      options.mailer ??
      (env.SMTP_URL
        ? undefined
        : { isLocal: true, send: async (mail) => mails.push(mail) }),
  });

  const lastCodeFor = (email) =>
    mails.findLast((mail) => mail.to === email && mail.code)?.code;
  const codeFor = options.codeFor ?? lastCodeFor;
  return {
    ...server,
    clock,
    mails,
    logs,
    codeFor,
    guest: clientOf(server.url),
    signIn: signInHelper({ url: server.url, clock, codeFor }),
    async close() {
      await server.close();
      if (!env.DATA_DIR) await removeDir(dataDir);
    },
  };
}
