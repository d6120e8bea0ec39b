export default ({ plan }) => ({
  "POST /route": { body: { ...plan, kickoffLocal: "2027-03-28T09:00" } },
});
