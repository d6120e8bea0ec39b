import { contentPolicy } from "../../middleware/headers.js";
import createMapControllers from "./controllers.js";
import { validateLibraryFile, validateTile } from "./validators.js";

// MapLibre's worker runs under the policy of its own reply.
const workerPolicy = contentPolicy({
  scriptSrc: ["'self'"],
  connectSrc: ["'self'"],
});

export default function createMapRoutes({ services, guards }) {
  const controllers = createMapControllers(services);
  const limit = guards.limit("tile");
  return [
    ["get", "/region", controllers.region],
    ["get", "/map/style.json", limit, controllers.style],
    [
      "get",
      "/map/tiles/:region/:z/:x/:y",
      limit,
      validateTile,
      controllers.tile,
    ],
    [
      "get",
      "/map/lib/:version/:file",
      limit,
      validateLibraryFile,
      workerPolicy,
      controllers.library,
    ],
  ];
}
