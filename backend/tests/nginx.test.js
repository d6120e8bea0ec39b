import { spawn } from "node:child_process";
import { once } from "node:events";
import { chmodSync, writeFileSync } from "node:fs";
import https from "node:https";
import path from "node:path";
import { text } from "node:stream/consumers";
import { io } from "socket.io-client";
import { LIMITS } from "#rules";
import { RATE_LIMITS } from "../src/config/limits.js";
import makeCertificate from "./support/certificate.js";
import exampleIn from "./support/docExamples.js";
import freePort from "./support/freePort.js";
import { findProgram, needs } from "./support/needs.js";
import {
  makeTempDir,
  removeDir,
  startTestServer,
} from "./support/testServer.js";
import { waitFor } from "./support/waitFor.js";

const TEMP_PATHS = ["client_body", "proxy", "fastcgi", "uwsgi", "scgi"];

needs("nginx", "openssl")("behind the manual's nginx", () => {
  let dir, certificate, origin, server, nginx, rider, ride;

  async function call(address, { body, ...options } = {}) {
    const request = https.request(origin + address, {
      ca: certificate.cert,
      ...options,
    });
    const [reply] = await once(request.end(body), "response");
    return {
      status: reply.statusCode,
      headers: reply.headers,
      body: await text(reply),
    };
  }

  beforeAll(async () => {
    dir = await makeTempDir();
    // Started as root, nginx works as another user.
    chmodSync(dir, 0o711);
    certificate = makeCertificate(dir);
    origin = `https://127.0.0.1:${await freePort()}`;
    server = await startTestServer({
      env: { PUBLIC_URL: origin, RATE_LIMITS: "on" },
    });
    const site = exampleIn("operating.md", "proxy_pass")
      .replace("listen 443", `listen ${new URL(origin).host}`)
      .replace(/\S+fullchain\.pem/, certificate.certFile)
      .replace(/\S+privkey\.pem/, certificate.keyFile)
      .replace("http://127.0.0.1:4000", server.url);
    const temps = TEMP_PATHS.map((name) => `${name}_temp_path ${name};`);
    const file = path.join(dir, "nginx.conf");
    writeFileSync(
      file,
      `daemon off; pid pid; events {} http { access_log off; ${temps.join(" ")} ${site} }`,
    );
    nginx = spawn(
      findProgram("nginx"),
      ["-p", dir, "-c", file, "-e", "stderr"],
      { stdio: ["ignore", "ignore", "inherit"] },
    );
    await waitFor(() => call("/health").catch(() => false));
    rider = await server.signIn();
    ride = await rider.postRide();
  });
  afterAll(async () => {
    if (nginx?.kill()) await once(nginx, "exit");
    await server?.close();
    await removeDir(dir);
  });

  test("a ride's link opens over https", async () => {
    const { status, headers, body } = await call(
      ride.shareUrl.replace(origin, ""),
    );
    expect([status, body]).toEqual([200, expect.stringContaining(ride.title)]);
    expect(headers).toHaveProperty("strict-transport-security");
  });

  test("a WebSocket hears of a change", async () => {
    const socket = io(origin, {
      transports: ["websocket"],
      ca: certificate.cert,
      auth: { token: rider.token },
    });
    const heard = [];
    socket.onAny((event) => heard.push(event));
    try {
      await waitFor(() => socket.connected);
      await (await server.signIn()).join(ride);
      await waitFor(() => heard.includes("sync"));
    } finally {
      socket.close();
    }
  });

  test("the largest GPX file arrives whole", async () => {
    const sizes = [];
    server.services.rideFiles.importFile = async ({ bytes }) => ({
      size: sizes.push(bytes.length),
    });
    const { status } = await call("/route/gpx", {
      method: "POST",
      headers: { authorization: `Bearer ${rider.token}` },
      body: Buffer.alloc(LIMITS.gpxBytes),
    });
    expect([status, sizes]).toEqual([200, [LIMITS.gpxBytes]]);
  });

  test("each guest has an allowance of their own, and can't claim another's", async () => {
    const ask = async (localAddress, claimed) => {
      const headers = { "x-forwarded-for": claimed };
      return (
        await call("/auth/code", { method: "POST", localAddress, headers })
      ).status;
    };
    for (let i = 0; i < RATE_LIMITS.code.limit; i++) {
      expect(await ask("127.0.0.2", `192.0.2.${i}`)).not.toBe(429);
    }
    expect(await ask("127.0.0.2", "127.0.0.3")).toBe(429);
    expect(await ask("127.0.0.3", "127.0.0.2")).not.toBe(429);
  });
});
