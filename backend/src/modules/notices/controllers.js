export default ({ notices }) => ({
  async list(req, res) {
    res.json(await notices.listFor(req.user.id));
  },

  async acknowledge(req, res) {
    await notices.acknowledge(req.user, req.valid.body);
    res.json({ success: true });
  },

  async registerDevice(req, res) {
    await notices.registerDevice(req.user, req.valid.body);
    res.json({ success: true });
  },
});
