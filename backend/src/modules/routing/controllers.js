export default function createRoutingControllers({ routing }) {
  return {
    route: async (req, res) => res.json(await routing.preview(req.valid.body)),
    places: async (req, res) =>
      res.json(await routing.offersAlong(req.valid.body)),
    gpx: async (req, res) =>
      res.json(await routing.importGpx(req.body ?? Buffer.alloc(0))),
  };
}
