import callerOf from "../../middleware/caller.js";

export default ({ along }) => ({
  async list(req, res) {
    res.json(await along.placesAlong(req.valid.body, callerOf(req, res)));
  },
});
