import callerOf from "../../middleware/caller.js";

export default ({ fitting }) => ({
  async addStop(req, res) {
    res.json(await fitting.withStop(req.valid.body, callerOf(req, res)));
  },
});
