import { Router } from "express";
import createControllers from "./controllers.js";
import { gpxBody } from "./validators.js";

export default ({ services, guards: { signedIn, limit } }) => {
  const fitting = createControllers(services);
  return Router().post(
    "/route/gpx",
    signedIn,
    limit("gpx"),
    gpxBody,
    fitting.importFile,
  );
};
