import callerOf from "../../middleware/caller.js";

export default ({ routing }) => ({
  async route(req, res) {
    res.json(await routing.preview(req.valid.body, callerOf(req, res)));
  },
});
