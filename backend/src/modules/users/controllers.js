export default ({ users }) => ({
  async show(req, res) {
    res.json(await users.find(req.user.id));
  },

  async update(req, res) {
    res.json(await users.update(req.user.id, req.valid.body));
  },

  async showState(req, res) {
    res.json({ deleted: await users.isDeleted(req.params.id) });
  },

  async remove(req, res) {
    await users.remove(req.user.id);
    res.json({ success: true });
  },
});
