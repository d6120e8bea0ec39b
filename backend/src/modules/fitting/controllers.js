export default ({ fitting }) => ({
  async importFile(req, res) {
    res.json(await fitting.importFile(req.body ?? Buffer.alloc(0)));
  },
});
