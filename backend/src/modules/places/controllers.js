export default function createPlacesControllers({ places }) {
  return {
    search(req, res) {
      const { q, lat, lng, answers } = req.valid.query;
      const near = lat === undefined ? null : { lat, lng };
      res.json(places.search(q, near, answers?.split(",")));
    },

    reverse(req, res) {
      res.json(places.placeAt(req.valid.query));
    },
  };
}
