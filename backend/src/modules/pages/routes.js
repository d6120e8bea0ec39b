import validate from "../../middleware/validate.js";
import createControllers from "./controllers.js";
import { pageEdit } from "./validators.js";

export default ({ services, guards: { signedIn, limit, json } }) => {
  const page = createControllers(services);
  const write = [signedIn, limit("write")];
  return [
    ["get", "/me/page", signedIn, limit("read"), page.show],
    ["put", "/me/page", write, json, validate(pageEdit), page.save],
    ["delete", "/me/page", write, page.remove],
  ];
};
