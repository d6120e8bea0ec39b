import ImportError from "../ImportError.js";
import buildNetwork from "../network/buildNetwork.js";
import { NodeStore } from "../osm/NodeStore.js";
import findBuiltUp from "./builtUp.js";
import findFlows from "./flows.js";
import { BarredArms, markSmallRings } from "./junctions.js";
import readRoads from "./readRoads.js";
import RoadMesh from "./RoadMesh.js";
import writeWays from "./writeWays.js";

const READING_SHARE = 0.5;

/** Writes the road table, the sources of the routing graphs, and the network that loops are searched on. */
export default async function buildRoads({ file, dir, found, progress }) {
  const store = new NodeStore(found.nodes);
  const barredArms = new BarredArms(store);
  const ways = await readRoads(
    { file, found, progress: (share) => progress(READING_SHARE * share) },
    store,
    barredArms,
  );
  if (ways.every(({ road }) => road.ferry))
    throw new ImportError(
      "The extract has no roads that a motorcycle may use.",
    );
  markSmallRings(ways, store);
  const mesh = new RoadMesh(ways, store, found.roadSigns, barredArms);
  findFlows(mesh);
  findBuiltUp(mesh);
  const { prices, ...written } = await writeWays(mesh, {
    dir,
    found,
    progress: (share) => progress(READING_SHARE + (1 - READING_SHARE) * share),
  });
  buildNetwork(mesh, { dir, found, prices });
  return written;
}
