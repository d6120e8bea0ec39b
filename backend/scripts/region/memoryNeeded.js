import { readFileSync } from "node:fs";
import { freemem, totalmem } from "node:os";
import ImportError from "./ImportError.js";
import { asImportError } from "./osm/blocks.js";
import readOsm from "./osm/readOsm.js";

/**
 * A little above the peaks in docs/regions.md, which `npm run bench -- importMemory`
 * measures. The builders' caches fill over the first few million nodes.
 */
export function megabytesToImport(nodes) {
  const millions = nodes / 1e6;
  const caches = Math.min(300, 90 * millions);
  return 10 * Math.ceil((200 + caches + 75 * millions) / 10);
}

function freeSwap() {
  if (process.platform !== "linux") return 0;
  const info = readFileSync("/proc/meminfo", "utf8");
  return 1024 * (/^SwapFree: +(\d+)/m.exec(info)?.[1] ?? 0);
}

/**
 * Megabytes that an import could have: free memory and swap, within the limit of
 * a container or service. Only Linux says how much of its caches it would give up.
 */
export function freeMegabytes(system = {}) {
  const {
    free = process.platform === "linux" ? freemem() : totalmem(),
    swap = freeSwap(),
    limit = process.constrainedMemory(),
  } = system;
  return Math.floor(Math.min(free + swap, limit || Infinity) / 2 ** 20);
}

export async function countNodes(file) {
  let nodes = 0;
  await readOsm(file, { position: () => nodes++ }).catch((error) => {
    throw asImportError(error);
  });
  return nodes;
}

/** Refuses an extract that there is not the memory to import. */
export default async function requireMemoryFor(file, haveMb = freeMegabytes()) {
  const nodes = await countNodes(file);
  const needMb = megabytesToImport(nodes);
  if (needMb <= haveMb) return;
  throw new ImportError(
    `Its ${nodes.toLocaleString("en")} nodes need about ${needMb} MB of memory, and ${haveMb} MB is to be had. Cut a smaller extract with osmium, or import it on a larger machine: docs/regions.md says how. To try anyway, set IMPORT_MEMORY_MB=${needMb}.`,
  );
}
