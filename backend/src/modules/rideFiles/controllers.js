import callerOf from "../../middleware/caller.js";

export default ({ rideFiles }) => ({
  async importFile(req, res) {
    const request = { ...req.valid.query, bytes: req.body ?? Buffer.alloc(0) };
    res.json(await rideFiles.importFile(request, callerOf(req, res)));
  },
});
