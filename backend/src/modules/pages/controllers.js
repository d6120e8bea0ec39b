export default ({ pages }) => ({
  async show({ user }, res) {
    res.json(await pages.find(user.id));
  },

  async save({ user, valid }, res) {
    res.json(await pages.save(user.id, valid.body.title));
  },

  async remove({ user }, res) {
    await pages.remove(user.id);
    res.json({ success: true });
  },
});
