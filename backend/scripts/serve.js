import path from "node:path";
import { PRODUCT_NAME } from "#rules";
import { startServer } from "../server.js";
import { currentRegionDir } from "../src/region/files.js";
import ImportError from "./region/ImportError.js";
import importRegion from "./region/importRegion.js";
import refreshSampleRides from "./region/sample/sampleRides.js";
import { locateSource } from "./region/source.js";
import showProgress from "./showProgress.js";

async function prepareRegion({ dataDir, workDir }, wanted) {
  const source =
    wanted === undefined ? undefined : locateSource(wanted, workDir);
  const what = source ?? "the region";
  const progress = showProgress(
    `Building maps, search and routing from ${what}`,
  );
  try {
    return await importRegion(dataDir, { source, progress });
  } catch (error) {
    if (!(error instanceof ImportError)) throw error;
    const kept = currentRegionDir(dataDir)
      ? "\nThe previous region is untouched. Start without --region to serve it."
      : "";
    throw new Error(`Couldn't import ${what}: ${error.message}${kept}`);
  } finally {
    progress.end();
  }
}

function bannerOf({ publicUrl, smtpUrl, dataDir }, region) {
  const lines = [
    `${PRODUCT_NAME} is at ${publicUrl}/app/`,
    region.sample
      ? "Region: a made-up sample. For real roads, start with --region FILE_OR_URL (an .osm.pbf)."
      : `Region: ${region.name}`,
    smtpUrl
      ? "To sign in, enter your e-mail address. The code is sent to it."
      : `To sign in, enter any e-mail address. The code appears here, and in ${path.join(dataDir, "mail")}.`,
  ];
  return `\n${lines.join("\n")}\n`;
}

/** Readies the region, serves until a signal, and then drains. */
export default async function serve(config, wantedRegion) {
  const region = await prepareRegion(config, wantedRegion);
  const server = await startServer({
    config,
    prepare: ({ rides }) => refreshSampleRides(rides, region, Date.now()),
  });
  for (const signal of ["SIGINT", "SIGTERM"]) {
    process.on(signal, () => server.close().then(() => process.exit(0)));
  }
  console.log(bannerOf(server.config, region));
}
