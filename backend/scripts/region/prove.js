import { openRegion } from "../../src/region/open.js";
import { GRAPHS } from "../../src/region/files.js";
import createPlacesService from "../../src/modules/places/services.js";
import ImportError from "./ImportError.js";

async function routesAlongAny(graph, lines) {
  for (const line of lines) {
    const end = line[Math.ceil(line.length / 2)];
    if (await graph.route(line[0], end, {})) return true;
  }
  return false;
}

/** Opens a finished region as the server will, and asks it for a route and a place. */
export default async function prove(dir, { proofLines, bestKnown }) {
  const region = await openRegion(dir);
  try {
    for (const name of GRAPHS) {
      if (!(await routesAlongAny(region.graphs[name], proofLines))) {
        throw new ImportError("The road graph came out with no usable route.");
      }
    }
    const places = createPlacesService({ region });
    if (bestKnown && places.search(bestKnown.name).length === 0) {
      throw new ImportError(`The place index cannot find "${bestKnown.name}".`);
    }
  } finally {
    region.close();
  }
}
