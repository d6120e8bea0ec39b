export default function createPlacesControllers({ places }) {
  return {
    search(req, res) {
      const { q, lat, lng } = req.valid.query;
      res.json(places.search(q, lat === undefined ? null : { lat, lng }));
    },

    reverse(req, res) {
      const { lat, lng } = req.valid.query;
      res.json({ name: places.nameAt({ lat, lng }), lat, lng });
    },
  };
}
