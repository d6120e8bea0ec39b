import validate from "../../middleware/validate.js";
import createControllers from "./controllers.js";
import { newStop } from "./validators.js";

export default ({ services, guards: { signedIn, limit, json } }) => {
  const fitting = createControllers(services);
  return [
    [
      "post",
      "/route/stop",
      signedIn,
      limit("route"),
      json,
      validate(newStop),
      fitting.addStop,
    ],
  ];
};
