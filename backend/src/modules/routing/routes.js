import validate from "../../middleware/validate.js";
import createControllers from "./controllers.js";
import { route } from "./validators.js";

export default ({ services, guards: { signedIn, limit, json } }) => {
  const routing = createControllers(services);
  return [
    [
      "post",
      "/route",
      signedIn,
      limit("route"),
      json,
      validate(route),
      routing.route,
    ],
  ];
};
