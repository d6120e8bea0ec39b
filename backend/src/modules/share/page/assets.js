import { createHash } from "node:crypto";
import { readFileSync } from "node:fs";
import { PALETTE } from "#rules";
import { fingerprintOf, pack } from "../packed.js";

const read = (name) => readFileSync(new URL(name, import.meta.url), "utf8");

const colors = Object.entries(PALETTE).map(
  ([name, color]) => `--${name}:${color}`,
);

/** Inlined, so that the page's first paint waits for no second request. */
export const STYLES =
  `:root{${colors.join(";")}}${read("screen.css")}${read("print.css")}`
    .replace(/\/\*.*?\*\//gs, "")
    .replace(/\s*\n\s*/g, " ");

export const SCRIPT = pack(read("browser.js"));
export const SCRIPT_URL = `/share/page.js?v=${fingerprintOf(SCRIPT.plain)}`;

/** The page shares an origin with the web app's session, so nothing inline may run. */
export const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  "script-src 'self'",
  `style-src 'self' 'sha256-${createHash("sha256").update(STYLES).digest("base64")}'`,
  "img-src 'self' data:",
  "connect-src 'self'",
  "worker-src 'self'",
  "base-uri 'none'",
  "form-action 'none'",
  "frame-ancestors 'none'",
].join("; ");
