import { createHash } from "node:crypto";
import {
  chmodSync,
  constants,
  copyFileSync,
  mkdirSync,
  readFileSync,
  statSync,
} from "node:fs";
import { rename, rm, writeFile } from "node:fs/promises";
import path from "node:path";
import { fileURLToPath } from "node:url";
import runProgram from "../runProgram.js";
import { replaceFile, textIn } from "./files.js";
import packageFilesOf from "./packageFiles.js";

const PACKAGE_DIR = path.resolve(fileURLToPath(import.meta.url), "../../../..");
const ENTRY = "package/bin/ride-organizer.js";

const publicModeOf = (file) => (statSync(file).mode & 0o100 ? 0o755 : 0o644);

/** Changes with the code, a dependency's version, or Node's. */
function digestOf(files) {
  const hash = createHash("sha256").update(process.version);
  for (const [file, name] of files) {
    if (!name.includes("node_modules/") || name.endsWith("/package.json"))
      hash.update(name).update(readFileSync(file));
  }
  return hash.digest("hex");
}

function copyFiles(files, dir) {
  for (const [file, name] of files) {
    const copy = path.join(dir, name);
    mkdirSync(path.dirname(copy), { recursive: true });
    copyFileSync(file, copy, constants.COPYFILE_FICLONE);
    chmodSync(copy, publicModeOf(file));
  }
}

/**
 * Where the service can read a file. The system's own stays in place, to get
 * its updates. Any other, such as a Node in someone's home, is copied.
 */
async function withinReach(file, copy) {
  if (/^\/(usr|etc)\//.test(file) && statSync(file).mode & 0o004) return file;
  await replaceFile(copy, readFileSync(file), publicModeOf(file));
  return copy;
}

/**
 * @typedef {object} Program How the installed copy is run.
 * @property {string[]} command Node, and the program's entry.
 * @property {Record<string, string>} env What Node itself must be told.
 * @property {boolean} isUpgrade Whether it takes the place of other code.
 * @property {() => Promise<void>} putInPlace
 */

/**
 * Copies this program beside the installed one, unless they are the same.
 *
 * @returns {Promise<Program>}
 */
export default async function stageProgram({ programDir }) {
  const at = (...names) => path.join(programDir, ...names);
  const node = await withinReach(process.execPath, at("node"));
  await runProgram([node, "--version"]).catch((cause) => {
    throw new Error(
      `The service can't use ${process.execPath}, which does not run as a copy. Install Node for the whole system, and run setup with that.\n${cause.message}`,
    );
  });
  const env = {};
  if (process.env.NODE_EXTRA_CA_CERTS) {
    env.NODE_EXTRA_CA_CERTS = await withinReach(
      path.resolve(process.env.NODE_EXTRA_CA_CERTS),
      at("authorities.pem"),
    );
  }

  const files = packageFilesOf(PACKAGE_DIR);
  const digest = digestOf(files);
  const installedDigest = textIn(at("current/digest"));
  const isNew = digest !== installedDigest;
  await rm(at("next"), { recursive: true, force: true });
  if (isNew) {
    copyFiles(files, at("next"));
    await writeFile(at("next/digest"), digest);
  }
  return {
    command: [node, at("current", ENTRY)],
    env,
    isUpgrade: isNew && installedDigest !== null,
    async putInPlace() {
      if (!isNew) return;
      // It goes first, so that a copy left half removed never passes as whole.
      await rm(at("current/digest"), { force: true });
      await rm(at("current"), { recursive: true, force: true });
      await rename(at("next"), at("current"));
    },
  };
}
