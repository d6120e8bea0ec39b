import validate from "../../middleware/validate.js";
import createControllers from "./controllers.js";
import { fileChoice, gpxBody } from "./validators.js";

export default ({ services, guards: { signedIn, limit } }) => {
  const rideFiles = createControllers(services);
  return [
    [
      "post",
      "/route/gpx",
      signedIn,
      limit("gpx"),
      validate(fileChoice),
      gpxBody,
      rideFiles.importFile,
    ],
  ];
};
