export default ({ plan, place }) => ({
  "POST /route/stop": {
    body: { plan, stop: { ...place, purpose: "fuel" }, alongMeters: 1000 },
  },
});
