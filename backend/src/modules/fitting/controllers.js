import callerOf from "../../middleware/caller.js";

export default ({ fitting }) => ({
  async addStop(req, res) {
    res.json(await fitting.withStop(req.valid.body, callerOf(req, res)));
  },

  async importFile(req, res) {
    const request = { ...req.valid.query, bytes: req.body ?? Buffer.alloc(0) };
    res.json(await fitting.importFile(request, callerOf(req, res)));
  },
});
