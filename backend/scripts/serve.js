import path from "node:path";
import { PRODUCT_NAME } from "#rules";
import { isDatabaseFault } from "../src/lib/database/faults.js";
import listAffectedRides from "./listAffectedRides.js";
import prepareRegion from "./prepareRegion.js";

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
  // Loaded only now, so that an import has the memory.
  const { startServer } = await import("../server.js");
  const { default: refreshSampleRides } =
    await import("./region/sample/sampleRides.js");
  const server = await startServer({
    config,
    // A database that can't be written, as on a full disk, can still be served.
    prepare: ({ rides }) =>
      refreshSampleRides(rides, region, Date.now()).catch((error) => {
        if (!isDatabaseFault(error)) throw error;
      }),
  }).catch((error) => {
    if (wantedRegion && error.cause?.code === "EADDRINUSE") {
      error.message += `\n${region.name} is imported. If that port is this installation's server, restart it to serve the new region.`;
    }
    throw error;
  });
  for (const signal of ["SIGINT", "SIGTERM"]) {
    process.on(signal, () => server.close().then(() => process.exit(0)));
  }
  console.log(bannerOf(server.config, region));
  if (region.isNew && !region.sample) await listAffectedRides(server.config);
}
