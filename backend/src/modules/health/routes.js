export default ({ services }) => [
  [
    "get",
    "/health",
    async (_req, res) => {
      await services.health.check();
      res.json({ status: "ok" });
    },
  ],
];
