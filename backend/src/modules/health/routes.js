import { INSTANCE_HEADER } from "./services.js";

export default ({ services }) => [
  [
    "get",
    "/health",
    async (_req, res) => {
      res.set(INSTANCE_HEADER, services.health.instance);
      await services.health.check();
      res.json({ status: "ok" });
    },
  ],
];
