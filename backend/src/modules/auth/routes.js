import validate from "../../middleware/validate.js";
import createControllers from "./controllers.js";
import { appleToken, codeAnswer, codeRequest } from "./validators.js";

export default ({ services, guards: { signedIn, limit, json } }) => {
  const auth = createControllers(services);
  return [
    ["get", "/auth/methods", limit("read"), auth.methods],
    [
      "post",
      "/auth/code",
      limit("code"),
      json,
      validate(codeRequest),
      auth.requestCode,
    ],
    [
      "post",
      "/auth/verify",
      limit("signIn"),
      json,
      validate(codeAnswer),
      auth.verifyCode,
    ],
    [
      "post",
      "/auth/apple",
      limit("signIn"),
      json,
      validate(appleToken),
      auth.verifyApple,
    ],
    ["post", "/auth/sign-out", signedIn, auth.signOut],
  ];
};
