export default () => ({
  "POST /auth/code": { body: { email: "rider-z@example.test" } },
  "POST /auth/verify": { body: { email: "rider-z@example.test", code: "1" } },
  "POST /auth/apple": {
    body: {
      identityToken: "a.b.c",
      nonce: "once",
      authorizationCode: "c1.0.a",
    },
  },
});
