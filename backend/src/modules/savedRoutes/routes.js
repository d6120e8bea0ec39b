import validate from "../../middleware/validate.js";
import createControllers from "./controllers.js";
import { newRoute, routeEdit } from "./validators.js";

export default ({ services, guards: { signedIn, limit, json } }) => {
  const routes = createControllers(services);
  const read = [signedIn, limit("read")];
  const write = [signedIn, limit("route"), json];
  return [
    ["get", "/me/routes", read, routes.list],
    ["post", "/me/routes", write, validate(newRoute), routes.add],
    ["get", "/me/routes/:id", read, routes.open],
    ["put", "/me/routes/:id", write, validate(routeEdit), routes.update],
    ["delete", "/me/routes/:id", signedIn, limit("write"), routes.remove],
    ["get", "/me/routes/:id/route.gpx", read, routes.download],
  ];
};
