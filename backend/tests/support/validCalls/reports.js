export default () => ({
  "POST /rides/{id}/report": { body: { reason: "It's an advert" } },
});
