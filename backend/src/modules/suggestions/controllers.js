import callerOf from "../../middleware/caller.js";

export default ({ suggestions }) => ({
  async loops(req, res) {
    res.json(await suggestions.loops(req.valid.body, callerOf(req, res)));
  },
  async choices(req, res) {
    res.json(await suggestions.choices(req.valid.body, callerOf(req, res)));
  },
});
