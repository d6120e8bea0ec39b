import { HelperEnded, createHelper } from "../src/lib/helperProcess.js";
import ImportError from "./region/ImportError.js";
import planImport from "./region/planImport.js";
import { locateSource } from "./region/source.js";

/** The import has a process of its own, so that the server keeps none of its memory. */
async function importApart(job) {
  const helper = createHelper(new URL("importProcess.js", import.meta.url), {
    thrifty: false,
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

/** Imports the extract named, if any, or else builds what is missing. Gives the region's description. */
export default async function prepareRegion(config, wanted) {
  const { dataDir, workDir, importMemoryMb: memoryMb } = config;
  const source =
    wanted === undefined ? undefined : locateSource(wanted, workDir);
  try {
    const { ready, identity, why } = await planImport(dataDir, source);
    if (ready) return ready;
    const heading = why
      ? `${why}\nBuilding maps, search and routing: ${identity.name}`
      : `Building maps, search and routing from ${source}`;
    return await importApart({ dataDir, source, memoryMb, heading });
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
