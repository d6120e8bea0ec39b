import { isIP } from "node:net";
import path from "node:path";
import { fileURLToPath } from "node:url";
import Joi from "joi";
import parseAddresses from "nodemailer/lib/addressparser";
import { FIELDS, PRODUCT_NAME, check, reachOfUrl } from "#rules";
import { APPLE_ISSUER, readAppleKey } from "./apple.js";

const DEFAULT_WEB_APP = fileURLToPath(
  new URL("../../../frontend/dist", import.meta.url),
);
const LOG_LEVELS = ["error", "warn", "info", "http"];
const PROXY_NAMES = ["loopback", "linklocal", "uniquelocal"];
const SENDER = Joi.string()
  .email({ tlds: false, minDomainSegments: 1 })
  .required();

export const httpUrlOf = (host, port) =>
  `http://${isIP(host) === 6 ? `[${host}]` : host}:${port}`;

/** Where a program on the same machine finds the server. */
export const localUrlOf = ({ host, port }) =>
  httpUrlOf(["0.0.0.0", "::"].includes(host) ? "127.0.0.1" : host, port);

export function isLoopback(host) {
  const url = httpUrlOf(host, 80);
  return URL.canParse(url) && reachOfUrl(new URL(url).origin) === "machine";
}

function readPort({ PORT }) {
  if (!PORT) return 4000;
  if (/^\d+$/.test(PORT) && Number(PORT) <= 65535) return Number(PORT);
  throw new Error(`Set PORT to a number up to 65535, not "${PORT}".`);
}

function readMegabytes(env, name) {
  if (!env[name]) return undefined;
  if (/^[1-9]\d*$/.test(env[name])) return Number(env[name]);
  throw new Error(`Set ${name} to a number of megabytes, not "${env[name]}".`);
}

function readChoice(env, name, choices, fallback) {
  if (!env[name] || choices.includes(env[name])) return env[name] || fallback;
  throw new Error(`Set ${name} to one of ${choices.join(", ")}.`);
}

// The value may hold a password, so the message never repeats it.
function readUrl(env, name, schemes) {
  if (!env[name]) return null;
  const scheme = URL.canParse(env[name]) && new URL(env[name]).protocol;
  if (schemes.some((each) => `${each}:` === scheme)) return env[name];
  const starts = schemes.map((each) => `${each}://`).join(" or ");
  throw new Error(`Set ${name} to an address that starts with ${starts}`);
}

function readPublicUrl(env, host, port) {
  if (!readUrl(env, "PUBLIC_URL", ["https", "http"])) {
    if (isLoopback(host)) return httpUrlOf(host, port);
    throw new Error(
      `HOST is ${host}, so set PUBLIC_URL to the address that riders will open, like http://192.168.1.20:${port} or https://rides.example.org.`,
    );
  }
  const url = new URL(env.PUBLIC_URL);
  if (url.href !== `${url.origin}/`) {
    throw new Error(`Set PUBLIC_URL to an origin alone, like ${url.origin}.`);
  }
  if (reachOfUrl(url.origin) !== "internet") return url.origin;
  const cures = [
    url.protocol !== "https:" && "set PUBLIC_URL to an https:// address",
    !env.SMTP_URL && "set SMTP_URL so that sign-in codes reach riders",
  ].filter(Boolean);
  if (cures.length === 0) return url.origin;
  throw new Error(
    `${url.host} is a public address, so ${cures.join(", and ")}.`,
  );
}

function isSubnet(text) {
  const [, address = "", bits = 1] = /^([^/]+)(?:\/(\d+))?$/.exec(text) ?? [];
  const widest = { 4: 32, 6: 128 }[isIP(address)];
  return PROXY_NAMES.includes(text) || (bits >= 1 && bits <= widest);
}

function readTrustProxy({ TRUST_PROXY }, publicUrl) {
  // The server itself speaks only plain HTTP, so https means a proxy.
  if (!TRUST_PROXY) return publicUrl.startsWith("https:") ? 1 : false;
  if (TRUST_PROXY === "off") return false;
  if (/^\d+$/.test(TRUST_PROXY)) return Number(TRUST_PROXY);
  const subnets = TRUST_PROXY.split(",").map((each) => each.trim());
  if (subnets.every(isSubnet)) return subnets;
  throw new Error(
    "Set TRUST_PROXY to a hop count like 1, or a subnet like 10.0.0.0/8.",
  );
}

function readMailFrom({ MAIL_FROM }, publicUrl) {
  const { hostname } = new URL(publicUrl);
  const domain = /^[\d.]+$|:/.test(hostname) ? "localhost" : hostname;
  if (!MAIL_FROM) return `${PRODUCT_NAME} <rides@${domain}>`;
  // The parser mends what it can, such as a missing bracket, and would hide a slip.
  const isWellFormed = /^([^<>\p{Cc}]*<[^<>\s]+>|[^<>\s]+)$/u.test(
    MAIL_FROM.trim(),
  );
  const [sender, ...others] = parseAddresses(MAIL_FROM);
  const { error } = SENDER.validate(sender?.address);
  if (isWellFormed && !error && others.length === 0) return MAIL_FROM.trim();
  throw new Error(
    `Set MAIL_FROM to one address, like rides@example.org or Our Club <rides@example.org>, not ${JSON.stringify(MAIL_FROM)}.`,
  );
}

function readContactEmail({ CONTACT_EMAIL }) {
  if (!CONTACT_EMAIL) return null;
  const { value, message } = check(FIELDS.email, CONTACT_EMAIL);
  if (!message) return value;
  throw new Error(
    `Set CONTACT_EMAIL to one bare address, like club@example.org, not ${JSON.stringify(CONTACT_EMAIL)}.`,
  );
}

function readAppleUrl(env) {
  const given = readUrl(env, "APPLE_URL", ["https", "http"]);
  const url = new URL(given ?? APPLE_ISSUER);
  if (url.protocol === "https:" || isLoopback(url.hostname)) return url.origin;
  throw new Error(
    "APPLE_URL is sent secrets, so set it to an https:// address.",
  );
}

function readDataDir(env, workDir) {
  const dataDir = path.resolve(workDir, env.DATA_DIR || "data");
  if (!dataDir.split(path.sep).includes("node_modules")) return dataDir;
  throw new Error(
    `An install would erase ${dataDir}. Set DATA_DIR to a folder outside node_modules.`,
  );
}

/** The settings in `env`. Throws, saying what to set, when one is wrong or unsafe. */
export function loadConfig(env) {
  const workDir = env.INIT_CWD ?? process.cwd();
  const host = env.HOST || "127.0.0.1";
  const port = readPort(env);
  const publicUrl = readPublicUrl(env, host, port);
  const appleUrl = readAppleUrl(env);
  return {
    host,
    port,
    publicUrl,
    workDir,
    dataDir: readDataDir(env, workDir),
    backupDir: env.BACKUP_DIR ? path.resolve(workDir, env.BACKUP_DIR) : null,
    webAppDir: path.resolve(workDir, env.WEB_APP_DIR || DEFAULT_WEB_APP),
    databaseUrl: readUrl(env, "DATABASE_URL", ["postgres", "postgresql"]),
    smtpUrl: readUrl(env, "SMTP_URL", ["smtps", "smtp"]),
    mailFrom: readMailFrom(env, publicUrl),
    contactEmail: readContactEmail(env),
    appleClientId: env.APPLE_CLIENT_ID || null,
    appleAppId: env.APPLE_APP_ID || null,
    appleKey: readAppleKey(env, workDir),
    appleUrl,
    appleKeysUrl: `${appleUrl}/auth/keys`,
    trustProxy: readTrustProxy(env, publicUrl),
    importMemoryMb: readMegabytes(env, "IMPORT_MEMORY_MB"),
    rateLimits: readChoice(env, "RATE_LIMITS", ["on", "off"], "on") === "on",
    logLevel: readChoice(env, "LOG_LEVEL", LOG_LEVELS, "info"),
  };
}
