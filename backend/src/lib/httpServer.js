import { once } from "node:events";
import { createServer } from "node:http";

const DRAIN_MS = 15_000;

const LISTEN_FAULTS = {
  EADDRINUSE: "is in use. Set PORT to a free port",
  EACCES: "needs more rights. Set PORT to 1024 or above",
  EADDRNOTAVAIL: "is not this machine's. Set HOST to one of its addresses",
  ENOTFOUND: "is not known. Set HOST to one of this machine's addresses",
};

export async function listen({ host, port }) {
  const server = createServer({
    headersTimeout: 20_000,
    requestTimeout: 120_000,
    // Longer than proxies keep an idle connection, so they never reuse a closed one.
    keepAliveTimeout: 65_000,
  });
  try {
    await once(server.listen(port, host), "listening");
    return server;
  } catch (cause) {
    const fault = LISTEN_FAULTS[cause.code];
    throw fault ? new Error(`${host}:${port} ${fault}.`, { cause }) : cause;
  }
}

/** Stops listening, and resolves when the requests under way have been answered. */
export async function drain(server) {
  const sockets = new Promise((resolve) => server.close(resolve));
  server.prependListener("request", (_req, res) => {
    res.setHeader("Connection", "close");
  });
  const sweep = setInterval(() => server.closeIdleConnections(), 50);
  const deadline = setTimeout(() => server.closeAllConnections(), DRAIN_MS);
  await sockets;
  clearInterval(sweep);
  clearTimeout(deadline);
}
