import validate from "../../middleware/validate.js";
import createControllers from "./controllers.js";
import { choices, loops } from "./validators.js";

export default ({ services, guards: { signedIn, limit, json } }) => {
  const suggestions = createControllers(services);
  const guarded = [signedIn, limit("suggest"), json];
  return [
    ["post", "/route/loops", ...guarded, validate(loops), suggestions.loops],
    [
      "post",
      "/route/choices",
      ...guarded,
      validate(choices),
      suggestions.choices,
    ],
  ];
};
