export default ({ reports }) => ({
  async add(req, res) {
    await reports.add(req.params.id, req.valid.body.reason);
    res.status(202).json({ success: true, isMailed: reports.areMailed });
  },
});
