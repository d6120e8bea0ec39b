import { existsSync, statSync } from "node:fs";
import { HelperEnded, createHelper } from "../src/lib/helperProcess.js";
import ImportError from "./region/ImportError.js";
import { freeMegabytes } from "./region/memoryNeeded.js";
import planImport from "./region/planImport.js";
import { locateSource } from "./region/source.js";

// Thrift saves a third of a small import's memory, and costs a third more time.
const SMALL_BYTES = 20e6;
const AMPLE_MB = 8000;

/** The import has a process of its own, so that the server keeps none of its memory. */
async function importApart(job, extract) {
  const haveMb = job.memoryMb ?? freeMegabytes();
  // A download's size is not known yet.
  const isSmall =
    !extract || (existsSync(extract) && statSync(extract).size < SMALL_BYTES);
  const helper = createHelper(new URL("importProcess.js", import.meta.url), {
    thrifty: isSmall || haveMb < AMPLE_MB,
    heapMb: AMPLE_MB,
  });
  try {
    const { info, refusal } = await helper.ask(job);
    if (refusal) throw new ImportError(refusal);
    return info;
  } catch (error) {
    if (!(error instanceof HelperEnded)) throw error;
    throw new ImportError(
      `It was stopped (${error.how}), which most often means that memory ran out.`,
    );
  } finally {
    await helper.close();
  }
}

/** Imports the extract named, if any, or else builds what is missing. Gives the region's description, with `isNew` if it was built. */
export default async function prepareRegion(config, wanted) {
  const { dataDir, workDir, importMemoryMb: memoryMb } = config;
  const source =
    wanted === undefined ? undefined : locateSource(wanted, workDir);
  try {
    const plan = await planImport(dataDir, source);
    const { ready, identity, why } = plan;
    if (ready) return ready;
    const heading = why
      ? `${why}\nBuilding maps, search and routing: ${identity.name}`
      : `Building maps, search and routing from ${source}`;
    const info = await importApart(
      { dataDir, source, memoryMb, heading },
      plan.source,
    );
    return { ...info, isNew: true };
  } catch (error) {
    if (!(error instanceof ImportError)) throw error;
    if (!source) throw new Error(`Couldn't build the region: ${error.message}`);
    const { ready } = await planImport(dataDir).catch(() => ({}));
    const kept = ready
      ? "\nThe previous region is untouched. Start without --region to serve it."
      : "";
    throw new Error(`Couldn't import ${source}: ${error.message}${kept}`);
  }
}
