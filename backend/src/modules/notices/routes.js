import validate from "../../middleware/validate.js";
import createControllers from "./controllers.js";
import { acknowledgement, device } from "./validators.js";

export default ({ services, guards: { signedIn, limit, json } }) => {
  const notices = createControllers(services);
  const syncing = [signedIn, limit("sync")];
  return [
    ["get", "/me/notices", syncing, notices.list],
    [
      "post",
      "/me/notices/ack",
      syncing,
      json,
      validate(acknowledgement),
      notices.acknowledge,
    ],
    [
      "put",
      "/me/device",
      syncing,
      json,
      validate(device),
      notices.registerDevice,
    ],
  ];
};
