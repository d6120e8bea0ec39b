import { spawn } from "node:child_process";
import { once } from "node:events";
import { rm, writeFile } from "node:fs/promises";
import path from "node:path";
import { graphBuilderPath } from "../../../src/region/valhalla.js";
import {
  CACHE_BYTES,
  valhallaConfig,
} from "../../../src/region/valhallaConfig.js";
import ImportError from "../ImportError.js";
import { graphSourceOf } from "./writeWays.js";
import packTiles from "./packTiles.js";

/** Runs Valhalla's own builder. Its npm wrapper exits 0 when the builder aborts. */
export async function runGraphBuilder(source, tileDir) {
  const configFile = `${tileDir}.json`;
  await writeFile(
    configFile,
    JSON.stringify(valhallaConfig(tileDir, CACHE_BYTES.building)),
  );
  const builder = spawn(graphBuilderPath(), ["-c", configFile, source], {
    stdio: ["ignore", "ignore", "pipe"],
  });
  let complaint = "";
  builder.stderr.on(
    "data",
    (text) => (complaint = (complaint + text).slice(-500)),
  );
  const [code, signal] = await once(builder, "close");
  await rm(configFile);
  if (code !== 0) {
    throw new ImportError(
      `Building the road graph failed (${signal ?? `exit ${code}`}). Check free memory and disk. ${complaint}`.trim(),
    );
  }
  await packTiles(tileDir);
}

export default async function buildGraph(dir, graph) {
  await runGraphBuilder(graphSourceOf(dir, graph), path.join(dir, graph));
  await rm(graphSourceOf(dir, graph));
}
