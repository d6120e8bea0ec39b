export default function createPlacesControllers({ places }) {
  return {
    search(req, res) {
      const { q, lat, lng } = req.valid.query;
      res.json(places.search(q, lat === undefined ? null : { lat, lng }));
    },

    reverse(req, res) {
      res.json(places.placeAt(req.valid.query));
    },
  };
}
