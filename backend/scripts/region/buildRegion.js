import { writeFile } from "node:fs/promises";
import path from "node:path";
import { Worker } from "node:worker_threads";
import { isInBounds, metersBetween } from "#rules";
import { GRAPHS, REGION_FILES, REGION_FORMAT } from "../../src/region/files.js";
import ImportError from "./ImportError.js";
import prove from "./prove.js";
import buildGraph from "./roads/buildGraph.js";
import survey from "./survey.js";

const runWorker = (part, job, progress) =>
  new Promise((resolve, reject) => {
    new Worker(new URL("buildWorker.js", import.meta.url), {
      workerData: { part, ...job },
      execArgv: [],
    })
      .on("message", ({ share, result }) =>
        result ? resolve(result) : progress(share),
      )
      .on("error", (error) =>
        reject(
          error.name === "ImportError" ? new ImportError(error.message) : error,
        ),
      );
  });

/** Fails only when all have ended, so that nothing still writes to a folder being thrown away. */
async function allOnceSettled(builds) {
  await Promise.allSettled(builds);
  return Promise.all(builds);
}

/** Ways that cross an extract's edge trail far outside it, so its own box trims them. */
function trimBounds(bounds, declared) {
  const trimmed = bounds.map((side, i) =>
    (i < 2 ? Math.max : Math.min)(side, declared?.[i] ?? side),
  );
  return trimmed[0] < trimmed[2] && trimmed[1] < trimmed[3] ? trimmed : bounds;
}

function centerOf(bounds, settlements) {
  const middle = {
    lat: (bounds[1] + bounds[3]) / 2,
    lng: (bounds[0] + bounds[2]) / 2,
  };
  const { lat, lng } = settlements
    .filter((settlement) => isInBounds(settlement, bounds))
    .reduce(
      (best, next) =>
        best !== middle &&
        metersBetween(middle, best) <= metersBetween(middle, next)
          ? best
          : next,
      middle,
    );
  return { lat, lng };
}

/** Builds and proves a region in `dir`, from the source file that lies there. */
export default async function buildRegion(dir, identity, progress) {
  const file = path.join(dir, REGION_FILES.source);
  const found = await survey(file, (share) => progress("Reading", share));

  const job = { file, dir, found };
  const build = async (part, label) => {
    const result = await runWorker(part, job, (share) =>
      progress(label, 0.99 * share),
    );
    progress(label, 1);
    return result;
  };
  async function buildGraphs() {
    for (const [i, graph] of GRAPHS.entries()) {
      progress("Routing graphs", i / GRAPHS.length);
      await buildGraph(dir, graph);
    }
    progress("Routing graphs", 1);
  }
  const roadsBuilt = build("roads", "Roads");
  const [roads, places] = await allOnceSettled([
    roadsBuilt,
    build("places", "Places"),
    build("map", "Base map"),
    roadsBuilt.then(buildGraphs),
  ]);

  const bounds = trimBounds(roads.bounds, found.declaredBounds);
  const info = {
    format: REGION_FORMAT,
    ...identity,
    bounds,
    center: centerOf(bounds, found.settlements),
  };
  await writeFile(path.join(dir, REGION_FILES.info), JSON.stringify(info));
  await prove(dir, { ...roads, ...places });
  return info;
}
