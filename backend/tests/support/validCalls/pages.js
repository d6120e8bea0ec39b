export default () => ({
  "PUT /me/page": { body: { title: "Sunday riders" } },
});
