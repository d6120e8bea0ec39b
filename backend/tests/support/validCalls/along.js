export default ({ plan }) => ({
  "POST /route/places": { body: { ...plan, kickoffLocal: "2027-03-28T09:00" } },
});
