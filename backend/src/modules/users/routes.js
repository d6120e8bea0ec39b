import validate from "../../middleware/validate.js";
import createControllers from "./controllers.js";
import { profileEdit } from "./validators.js";

export default ({ services, guards: { signedIn, limit, json } }) => {
  const me = createControllers(services);
  return [
    ["get", "/me", signedIn, limit("read"), me.show],
    [
      "patch",
      "/me",
      signedIn,
      limit("write"),
      json,
      validate(profileEdit),
      me.update,
    ],
    ["delete", "/me", signedIn, me.remove],
    ["get", "/accounts/:id", limit("read"), me.showState],
  ];
};
