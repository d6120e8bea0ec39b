import { parentPort, workerData } from "node:worker_threads";
import buildMap from "./map/buildMap.js";
import buildNetwork from "./network/buildNetwork.js";
import { openRoadSpool } from "./network/roadSpool.js";
import buildPlaces from "./places/buildPlaces.js";
import extractRoads from "./roads/extractRoads.js";

async function buildRoads(job) {
  const spool = openRoadSpool(job.dir);
  const result = await extractRoads({ ...job, onRoad: spool.add });
  spool.close();
  return result;
}

const BUILDERS = {
  roads: buildRoads,
  network: buildNetwork,
  places: buildPlaces,
  map: buildMap,
};

const { part, ...job } = workerData;
const progress = (share) => parentPort.postMessage({ share });
parentPort.postMessage({ result: await BUILDERS[part]({ ...job, progress }) });
