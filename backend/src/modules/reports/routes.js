import validate from "../../middleware/validate.js";
import createControllers from "./controllers.js";
import { newReport } from "./validators.js";

export default ({ services, guards: { limit, json } }) => [
  [
    "post",
    "/rides/:id/report",
    limit("report"),
    json,
    validate(newReport),
    createControllers(services).add,
  ],
];
