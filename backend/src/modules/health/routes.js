import { Router } from "express";

export default ({ services }) =>
  Router().get("/health", async (_req, res) => {
    await services.health.check();
    res.json({ status: "ok" });
  });
