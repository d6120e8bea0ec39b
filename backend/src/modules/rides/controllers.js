import { refuse } from "../../utils/refusals.js";
import { RIDE_NOT_FOUND } from "./refusals.js";

const sendRide = (res, ride) => res.json(ride ?? refuse(RIDE_NOT_FOUND));

export default ({ rides }) => ({
  async discover(req, res) {
    res.json(await rides.discover(req.valid.query));
  },

  async show(req, res) {
    sendRide(res, await rides.findById(req.params.id));
  },

  async showBySlug(req, res) {
    sendRide(res, await rides.findBySlug(req.params.slug));
  },

  async post(req, res) {
    const { id, isNew } = await rides.post(req.user.id, req.valid.body);
    sendRide(res.status(isNew ? 201 : 200), await rides.findById(id));
  },

  async edit({ params, user, valid }, res) {
    await rides.edit(params.id, user.id, valid.body);
    sendRide(res, await rides.findById(params.id));
  },

  async cancel({ params, user, valid }, res) {
    await rides.cancel(params.id, user.id, valid.body.reason);
    sendRide(res, await rides.findById(params.id));
  },

  async setRsvp({ params, user, valid }, res) {
    res.json(await rides.setRsvp(params.id, user.id, valid.body.state));
  },

  async listMine(req, res) {
    res.json(await rides.listFor(req.user.id));
  },

  async showStats(req, res) {
    res.json(await rides.statsFor(req.user.id));
  },
});
