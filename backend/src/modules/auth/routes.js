import validate from "../../middleware/validate.js";
import createControllers from "./controllers.js";
import createCookies, { RECOVERY_PATH } from "./cookies.js";
import { appleToken, codeAnswer, codeRequest } from "./validators.js";

export default ({ services, config, guards: { signedIn, limit, json } }) => {
  const cookies = createCookies(config);
  const auth = createControllers(services, cookies);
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
    [
      "post",
      "/auth/remember",
      signedIn,
      limit("write"),
      cookies.sameOrigin,
      auth.remember,
    ],
    ["post", RECOVERY_PATH, limit("signIn"), cookies.sameOrigin, auth.recover],
    ["post", "/auth/sign-out", signedIn, auth.signOut],
  ];
};
