import createPlacesControllers from "./controllers.js";
import { validatePosition, validateSearch } from "./validators.js";

export default function createPlacesRoutes({ services, guards }) {
  const controllers = createPlacesControllers(services);
  const limit = guards.limit("search");
  return [
    ["get", "/geocode", limit, validateSearch, controllers.search],
    ["get", "/geocode/reverse", limit, validatePosition, controllers.reverse],
  ];
}
