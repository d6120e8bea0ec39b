export default ({ place: { name, lat, lng } }) => ({
  "GET /geocode": { query: { q: name, lat, lng } },
  "GET /geocode/reverse": { query: { lat, lng } },
});
