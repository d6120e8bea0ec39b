// Usage: npm run dev [-- --region FILE_OR_URL]
// One address for the real server, which restarts when its code changes, and for
// Expo's development server, which reloads the web app.
import { spawn } from "node:child_process";
import { once } from "node:events";
import http from "node:http";
import net from "node:net";
import path from "node:path";
import { pipeline } from "node:stream";
import readSettings from "../backend/scripts/readSettings.js";
import { listen } from "../backend/src/lib/httpServer.js";
import freePort from "../backend/tests/support/freePort.js";
import expo from "../frontend/scripts/expo.js";
import { ROOT } from "./hashFiles.js";

// The app's page, and what Metro gives it: scripts, assets and its sockets.
const IS_METROS =
  /^\/(app\/|assets[/?]|_expo\/|hot|message|symbolicate)|^[^?]*\.(bundle|map)(\?|$)/;

const config = readSettings();
const front = await listen(config);
const serverPort = await freePort();
const metroPort = await freePort();

const targetOf = ({ url }) =>
  IS_METROS.test(url)
    ? { host: "localhost", port: metroPort, path: url.replace(/^\/app\//, "/") }
    : { host: "127.0.0.1", port: serverPort, path: url };

front.on("request", (req, res) => {
  const { method, headers } = req;
  const onward = http.request({ ...targetOf(req), method, headers }, (reply) =>
    pipeline(reply, res.writeHead(reply.statusCode, reply.headers), () => {}),
  );
  onward.on("error", () => {
    if (res.headersSent) return res.destroy();
    res.writeHead(503, { refresh: "1" }).end("Starting…");
  });
  res.on("close", () => onward.destroy());
  req.pipe(onward);
});

front.on("upgrade", (req, socket, head) => {
  const { host, port } = targetOf(req);
  const onward = net.connect(port, host);
  const headers = Object.entries(req.headers).map((pair) => pair.join(": "));
  onward.write([`GET ${req.url} HTTP/1.1`, ...headers, "", ""].join("\r\n"));
  onward.write(head);
  pipeline(socket, onward, socket, () => {});
});

const children = [
  spawn(
    process.execPath,
    [
      "--watch",
      "--watch-preserve-output",
      path.join(ROOT, "bin/ride-organizer.js"),
      ...process.argv.slice(2),
    ],
    {
      stdio: ["ignore", "inherit", "inherit"],
      env: {
        ...process.env,
        HOST: "127.0.0.1",
        PORT: serverPort,
        PUBLIC_URL: config.publicUrl.replace(/:0$/, `:${front.address().port}`),
      },
    },
  ),
  expo.startExpo(["start", "--localhost", "--port", metroPort], {
    // Unless headless, Expo downloads a desktop debugger.
    env: { WEB_BASE_PATH: "/app", EXPO_UNSTABLE_HEADLESS: "1" },
  }),
];

const stop = () => children.forEach((child) => child.kill());
for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, stop);
const exits = children.map((child) => once(child, "exit"));
const [code] = await Promise.race(exits);
stop();
await Promise.all(exits);
process.exit(code ?? 0);
