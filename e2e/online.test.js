import { execFileSync, spawnSync } from "node:child_process";
import { once } from "node:events";
import fs from "node:fs";
import http from "node:http";
import https from "node:https";
import path from "node:path";
import { jest } from "@jest/globals";
import { layoutUnder } from "../backend/scripts/setup/layout.js";
import {
  startCaddy,
  startProgram,
  startUnit,
} from "../backend/tests/online/installation.js";
import {
  bodyOf,
  clientOf,
  signInHelper,
} from "../backend/tests/support/client.js";
import runCommand from "../backend/tests/support/command.js";
import freePort from "../backend/tests/support/freePort.js";
import { startMailServer } from "../backend/tests/support/mailServer.js";
import { needs } from "../backend/tests/support/needs.js";
import { makeTempDir, removeDir } from "../backend/tests/support/testServer.js";
import { finishRide, planRoute } from "./planner/steps.js";
import { launchBrowser, openProfile } from "./support/browser.js";
import { attendee, notice } from "./support/rides.js";
import { see, signIn, tap } from "./support/screen.js";

jest.setTimeout(300_000);

const OPERATOR = "secretary@example.test";
// Root has nobody stand in for the service's user, who may read only what anyone may.
const SERVICE_USER = process.getuid() === 0 ? { uid: 65534, gid: 65534 } : null;

// One installation's life, step by step.
needs(
  "browser",
  "caddy",
  "systemd-analyze",
)("a server made by setup", () => {
  let dir, root, layout, mail, origin, local, otherSite, otherUrl;
  let server, caddy, browser, ride;

  async function setUp(args, env) {
    const { exited } = runCommand({
      cwd: dir,
      args: ["setup", "--root", root, ...args],
      env: { NODE_EXTRA_CA_CERTS: "", ...env },
    });
    expect(await exited).toMatchObject({ code: 0, stderr: "" });
    return (await exited).stdout;
  }

  /** Runs the command that setup installs. */
  async function operate(...args) {
    const command = startProgram([layout.command, ...args], {
      env: { PATH: process.env.PATH, NODE_EXTRA_CA_CERTS: caddy.authority },
    });
    return { code: await command.exited, output: command.output };
  }

  function startServer() {
    server = startUnit(layout.serverUnit, SERVICE_USER);
    return server.printed(`is at ${origin}/app/`);
  }

  /** Asks through Caddy from an address that nothing else uses. */
  async function visit(address) {
    const request = https.get(origin + address, {
      ca: fs.readFileSync(caddy.authority),
      localAddress: "127.0.0.77",
      family: 4,
    });
    return (await once(request, "response"))[0];
  }

  const get = (address) => bodyOf(clientOf(local).get(address));

  beforeAll(async () => {
    dir = await makeTempDir();
    fs.chmodSync(dir, 0o755);
    root = path.join(dir, "new server");
    layout = layoutUnder(root);
    mail = await startMailServer({ password: `p@ss/w#rd %41 $x "'` });
    origin = `https://localhost:${await freePort()}`;
    local = `http://127.0.0.1:${await freePort()}`;
    otherUrl = `http://127.0.0.1:${await freePort()}`;
    otherSite = `${otherUrl} {\n\trespond "The club shop"\n}\n`;
    fs.mkdirSync(path.dirname(layout.caddyfile), { recursive: true });
    fs.writeFileSync(layout.caddyfile, otherSite);
  });
  afterAll(async () => {
    for (const each of [browser, server, caddy, mail]) await each?.close();
    await removeDir(dir);
  });

  test("setup mails the operator, builds the region, and writes units that systemd accepts", async () => {
    const printed = await setUp(
      ["--domain", origin, "--email", OPERATOR, "--smtp", mail.url],
      { PORT: new URL(local).port },
    );
    expect(printed).toMatch(
      /test mail[^]*Base map 100%[^]*nothing was started/,
    );
    expect(mail.mails).toMatchObject([{ to: OPERATOR }]);
    for (const secret of [layout.settings, layout.dataDir, layout.backupDir])
      expect(fs.statSync(secret).mode & 0o077).toBe(0);
    const units = [layout.serverUnit, layout.backupUnit, layout.backupTimer];
    const verified = spawnSync("systemd-analyze", ["verify", ...units]);
    expect(String(verified.stderr)).not.toContain("ride-organizer");
    expect(verified.status).toBe(0);
  });

  test("Caddy serves it beside its other site, and redirects plain HTTP", async () => {
    if (SERVICE_USER)
      execFileSync("chown", [
        "-R",
        "65534:65534",
        layout.dataDir,
        layout.backupDir,
      ]);
    await startServer();
    caddy = await startCaddy(layout.caddyfile, path.join(dir, "caddy"));
    await caddy.printed("certificate obtained successfully");
    expect(await bodyOf(clientOf(otherUrl).get("/"))).toBe("The club shop");
    const plain = await clientOf(`http://localhost:${caddy.httpPort}`).get(
      "/app/",
    );
    expect(plain.headers.get("location")).toMatch(
      /^https:\/\/localhost.*\/app\/$/,
    );
    expect(await get("/privacy")).toContain("14 days");
  });

  test("through Caddy a browser signs in, posts a ride and sees a join arrive", async () => {
    const problems = [];
    browser = await launchBrowser();
    const profile = await openProfile(browser, {
      origin,
      report: (problem) => problems.push(problem),
      ignoreHTTPSErrors: true,
      permissions: ["clipboard-read", "clipboard-write"],
    });
    const page = await profile.newPage();
    const heard = [];
    page.on("websocket", (socket) =>
      socket.on("framereceived", ({ payload }) => heard.push(payload)),
    );
    await page.goto("/app/");
    await tap(page, "Post a ride");
    await signIn(page, mail, { email: "a@example.test", name: "Rider A" });
    await planRoute(page, { from: "Sampleton", to: "Fable Cross" });
    const id = await finishRide(page, { title: "First ride online" });
    ride = await get(`/rides/${id}`);
    await see(page, `${origin}/r/${ride.shareSlug}`);

    const rider = await signInHelper({
      url: local,
      clock: Date,
      codeFor: mail.codeFor,
    })("Rider B");
    await rider.join(ride);
    await attendee(page, "Rider B").waitFor();
    await notice(page, "Rider B").waitFor();
    expect(heard.join()).toContain('"sync"');

    const whoCanOpen =
      "This link opens only on the computer that runs the server";
    await see(page, whoCanOpen);
    await tap(page, "Share");
    await notice(page, whoCanOpen).waitFor();
    expect(problems).toEqual([]);
    await browser.close();

    const html = await get(`/r/${ride.shareSlug}`);
    await get(/"og:image" content="https:\/\/[^/]+([^"]+)"/.exec(html)[1]);
  });

  test("check passes once the timer's command has made a backup, which restores", async () => {
    expect(await operate("check")).toEqual({
      code: 1,
      output: expect.stringMatching(/^FAIL +Backup: +There is none/m),
    });
    expect(await startUnit(layout.backupUnit, SERVICE_USER).exited).toBe(0);
    expect(await operate("check")).toEqual({
      code: 0,
      output: expect.stringContaining("reaches this server, sockets included"),
    });

    await operate("take-down", ride.shareUrl);
    await expect(get(`/rides/${ride.id}`)).rejects.toThrow("404");
    const [name, ...others] = fs.readdirSync(layout.backupDir);
    expect(others).toEqual([]);
    await operate("restore", path.join(layout.backupDir, name), "--replace");
    expect((await get(`/rides/${ride.id}`)).goingCount).toBe(1);
  });

  test("Caddy's log names no visitor or search, when the server is down or a download breaks off", async () => {
    await server.close();
    expect((await visit("/geocode?q=secret")).resume().statusCode).toBe(502);

    const large = http.createServer((_req, res) => res.end(Buffer.alloc(50e6)));
    await once(large.listen(new URL(local).port, "127.0.0.1"), "listening");
    (await visit("/geocode?q=secret")).destroy();
    await caddy.printed("incomplete response").finally(() => large.close());
    expect(caddy.output).not.toMatch(/127\.0\.0\.77|secret/);
  });

  test("setup again changes one setting, and keeps the rest and all data", async () => {
    fs.appendFileSync(layout.settings, "APPLE_CLIENT_ID=test.example.rides\n");
    const caddyfile = fs.readFileSync(layout.caddyfile, "utf8");
    expect(await setUp(["--email", "chair@example.test"])).not.toContain(
      "Building",
    );
    expect(fs.readFileSync(layout.caddyfile, "utf8")).toBe(caddyfile);
    await startServer();
    expect(await get("/privacy")).toContain("chair@example.test");
    expect(await get("/auth/methods")).toMatchObject({ apple: true });
    expect((await get(`/rides/${ride.id}`)).title).toBe("First ride online");
  });
});
