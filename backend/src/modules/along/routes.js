import validate from "../../middleware/validate.js";
import createControllers from "./controllers.js";
import { route } from "./validators.js";

export default ({ services, guards: { signedIn, limit, json } }) => {
  const along = createControllers(services);
  return [
    [
      "post",
      "/route/places",
      signedIn,
      limit("route"),
      json,
      validate(route),
      along.list,
    ],
  ];
};
