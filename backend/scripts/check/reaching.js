import { setTimeout as sleep } from "node:timers/promises";
import { io } from "socket.io-client";
import { reachOfUrl } from "#rules";
import { localUrlOf } from "../../src/config/settings.js";
import { INSTANCE_HEADER } from "../../src/modules/health/services.js";

const ANSWER_MS = 10_000;
const START_MS = 90_000;

const SEE_LOG = "See why with: journalctl -u ride-organizer";

/** What to do about each way in which the public address can't be reached. */
const CURES = [
  [
    /ENOTFOUND|EAI_AGAIN/,
    "Give the domain a DNS record that points at this server.",
  ],
  [
    /CERT|SSL|TLS|SIGNATURE/,
    "It has no good certificate. Caddy gets one once the domain points here and ports 80 and 443 are open. See: journalctl -u caddy",
  ],
  [
    /^/,
    "Check that the proxy runs, that the domain points at this server, and that the firewall opens ports 80 and 443.",
  ],
];

/** `{instance, status, message}` from a reply to `/health`, or the `fault` that prevented one. */
async function askHealth(origin) {
  try {
    const reply = await fetch(`${origin}/health`, {
      redirect: "manual",
      signal: AbortSignal.timeout(ANSWER_MS),
    });
    const body = await reply.json().catch(() => null);
    return {
      instance: reply.headers.get(INSTANCE_HEADER),
      status: reply.status,
      message: body?.message,
    };
  } catch (error) {
    return { fault: error.cause?.code ?? (error.cause ?? error).message };
  }
}

/** Connects as the app does. */
function opensSocket(origin) {
  const socket = io(origin, {
    transports: ["websocket"],
    reconnection: false,
    timeout: ANSWER_MS,
  });
  return new Promise((resolve) => {
    socket.on("connect", () => resolve(true));
    for (const event of ["connect_error", "disconnect"])
      socket.on(event, () => resolve(false));
  }).finally(() => socket.close());
}

export async function checkServer(config) {
  const url = localUrlOf(config);
  const { fault, instance, status, message } = await askHealth(url);
  if (fault) {
    throw new Error(
      `Nothing answers at ${url} (${fault}). Start it with: systemctl start ride-organizer. ${SEE_LOG}`,
    );
  }
  if (!instance) {
    throw new Error(
      `Another program, or an older release, answers at ${url}. Stop it, and start this server.`,
    );
  }
  if (status !== 200)
    throw new Error(`It answers ${status}: ${message}. ${SEE_LOG}`);
  return { ok: `It answers at ${url}.` };
}

export async function checkPublicAddress(config) {
  const { publicUrl, databaseUrl } = config;
  const [outside, inside] = await Promise.all(
    [publicUrl, localUrlOf(config)].map(askHealth),
  );
  if (!inside.instance) {
    throw new Error(
      `${publicUrl} can't reach a server that is down. Start it first.`,
    );
  }
  if (outside.fault) {
    const [, cure] = CURES.find(([pattern]) => pattern.test(outside.fault));
    throw new Error(
      `${publicUrl} can't be reached (${outside.fault}). ${cure}`,
    );
  }
  const isThisServer = outside.instance === inside.instance;
  // Only on PostgreSQL can several servers share one address.
  if (!isThisServer && !(databaseUrl && outside.instance)) {
    throw new Error(
      `${publicUrl} answers ${outside.status}, but not from this server. Point the domain here, and the proxy at ${localUrlOf(config)}.`,
    );
  }
  if (!(await opensSocket(publicUrl))) {
    throw new Error(
      `${publicUrl} passes pages but not sockets. Let the proxy pass WebSockets.`,
    );
  }
  if (!isThisServer) {
    return {
      warn: `${publicUrl} reached another server. Unless that one shares this database, point the domain here.`,
    };
  }
  const reaches = `${publicUrl} reaches this server, sockets included`;
  return reachOfUrl(publicUrl) === "internet"
    ? { ok: `${reaches}.` }
    : {
        warn: `${reaches}, but is private. To go online, run ride-organizer setup with a public domain.`,
      };
}

/** Gives a new server the time to start, and Caddy the time to get its certificate. */
export async function waitUntilReached(config) {
  const deadline = Date.now() + START_MS;
  while (Date.now() < deadline) {
    if (await checkPublicAddress(config).catch(() => false)) return;
    await sleep(1000);
  }
}
