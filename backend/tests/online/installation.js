import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import dotenv from "dotenv";
import freePort from "../support/freePort.js";
import { waitFor } from "../support/waitFor.js";

const wordsIn = (line) =>
  line.match(/"[^"]*"|\S+/g).map((word) => word.replaceAll('"', ""));

/** A running program: its `output` so far, its exit code in `exited`, and `close()`. */
export function startProgram([name, ...args], options) {
  const child = spawn(name, args, options);
  const exited = once(child, "close").then(([code]) => code);
  const program = {
    output: "",
    exited,
    type: (text) => child.stdin.write(text),
    close: () => (child.kill(), exited),
    printed: (words) =>
      waitFor(() => {
        if (program.output.includes(words)) return program;
        if (child.exitCode !== null) throw new Error(program.output);
      }, 120_000),
  };
  for (const stream of [child.stdout, child.stderr])
    stream.on("data", (text) => (program.output += text));
  return program;
}

/** Runs a unit's command as systemd would: in its folder, with its environment and no other. */
export function startUnit(file, user) {
  const unit = readFileSync(file, "utf8");
  const valueOf = (key) => new RegExp(`^${key}=(.*)`, "m").exec(unit)[1];
  return startProgram(wordsIn(valueOf("ExecStart")), {
    cwd: valueOf("WorkingDirectory"),
    env: {
      PATH: "/usr/bin:/bin",
      ...dotenv.parse(wordsIn(valueOf("Environment")).join("\n")),
      ...dotenv.parse(readFileSync(valueOf("EnvironmentFile"))),
    },
    ...user,
  });
}

/**
 * Real Caddy on a written Caddyfile, with global options added that keep it on
 * loopback, and make it its own authority, whose certificate is `authority`.
 */
export async function startCaddy(caddyfile, home) {
  const httpPort = await freePort();
  const options = `{
    admin off
    local_certs
    skip_install_trust
    default_bind 127.0.0.1
    grace_period 1s
    http_port ${httpPort}`;
  const written = readFileSync(caddyfile, "utf8");
  if (!written.startsWith("{\n")) throw new Error("It has no global options.");
  mkdirSync(home);
  writeFileSync(path.join(home, "Caddyfile"), options + written.slice(1));
  const caddy = startProgram(["caddy", "run"], {
    cwd: home,
    env: { PATH: process.env.PATH, HOME: home, XDG_DATA_HOME: home },
  });
  return Object.assign(caddy, {
    httpPort,
    authority: path.join(home, "caddy/pki/authorities/local/root.crt"),
  });
}
