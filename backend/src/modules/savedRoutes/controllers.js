import { GPX_TYPE } from "../../lib/gpx.js";

export default ({ savedRoutes }) => ({
  async list(req, res) {
    res.json({ routes: await savedRoutes.list(req.user.id) });
  },

  async open({ user, params }, res) {
    res.json(await savedRoutes.open(user.id, params.id));
  },

  async add({ user, valid }, res) {
    const { route, isNew } = await savedRoutes.add(user.id, valid.body);
    res.status(isNew ? 201 : 200).json(route);
  },

  async update({ user, params, valid }, res) {
    res.json(await savedRoutes.update(user.id, params.id, valid.body));
  },

  async remove({ user, params }, res) {
    await savedRoutes.remove(user.id, params.id);
    res.json({ success: true });
  },

  async download({ user, params }, res) {
    const { fileName, text } = await savedRoutes.gpx(user.id, params.id);
    res.attachment(fileName).type(GPX_TYPE);
    res.set("Cache-Control", "no-store").send(text);
  },
});
