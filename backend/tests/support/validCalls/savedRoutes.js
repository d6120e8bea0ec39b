export default ({ plan }) => ({
  "POST /me/routes": { body: { name: "Kept", plan, requestId: "once" } },
  "PUT /me/routes/{id}": { body: { name: "Kept", plan } },
});
