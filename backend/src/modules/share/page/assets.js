import { createHash } from "node:crypto";
import { readFileSync } from "node:fs";
import { PALETTE } from "#rules";
import { fingerprintOf, pack } from "../packed.js";

const read = (name) => readFileSync(new URL(name, import.meta.url), "utf8");

const colors = Object.entries(PALETTE).map(
  ([name, color]) => `--${name}:${color}`,
);

const stylesOf = (...names) =>
  `:root{${colors.join(";")}}${names.map((name) => read(`styles/${name}.css`)).join("")}`
    .replace(/\/\*.*?\*\//gs, "")
    .replace(/\s*\n\s*/g, " ");

/** For each kind of page. Inlined, so that its first paint waits for no second request. */
export const STYLES = {
  ride: stylesOf(
    "base",
    "headline",
    "map",
    "timetable",
    "road",
    "chooser",
    "ride",
    "paper",
    "sheet",
  ),
  roadbook: stylesOf("base", "headline", "paper", "roadbook"),
  organizer: stylesOf("base", "headline", "paper", "organizer"),
  privacy: stylesOf("base", "privacy"),
  problem: stylesOf("base"),
};

/** Without comments or indentation. No string in these files spans lines. */
const scriptOf = (name) =>
  read(`browser/${name}.js`).replace(/^\s*(\/\/[^\n]*|\/\*\*.*?\*\/)?/gms, "");

// One request for all. Each file gets a block of its own, so they share no names.
export const SCRIPT = pack(
  ["stayTrue", "keepCopy", "joining", "liveMap", "buttons"]
    .map((name) => `{\n${scriptOf(name)}}\n`)
    .join(""),
);
export const WORKER = pack(scriptOf("copyWorker"));
export const SCRIPT_URL = `/share/page.js?v=${fingerprintOf(SCRIPT.plain)}`;

/** A page shares an origin with the web app's session, so nothing inline may run. */
export const contentPolicyOf = (look) =>
  [
    "default-src 'none'",
    "script-src 'self'",
    `style-src 'self' 'sha256-${createHash("sha256").update(STYLES[look]).digest("base64")}'`,
    "img-src 'self' data:",
    "connect-src 'self'",
    "worker-src 'self'",
    "base-uri 'none'",
    "form-action 'none'",
    "frame-ancestors 'none'",
  ].join("; ");
