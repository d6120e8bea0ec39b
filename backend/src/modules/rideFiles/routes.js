import { Router } from "express";
import validate from "../../middleware/validate.js";
import createControllers from "./controllers.js";
import { fileChoice, gpxBody } from "./validators.js";

export default ({ services, guards: { signedIn, limit, json } }) => {
  const rideFiles = createControllers(services);
  return Router().post(
    "/route/gpx",
    signedIn,
    limit("gpx"),
    validate(fileChoice),
    gpxBody,
    rideFiles.importFile,
  );
};
