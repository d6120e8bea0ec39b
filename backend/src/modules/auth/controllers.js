export default ({ auth }) => ({
  methods: (_req, res) => res.json(auth.methods()),

  async requestCode(req, res) {
    await auth.requestCode(req.valid.body.email);
    res.status(202).json({ success: true });
  },

  async verifyCode(req, res) {
    res.json(await auth.signInWithCode(req.valid.body));
  },

  async verifyApple(req, res) {
    res.json(await auth.signInWithApple(req.valid.body));
  },

  async signOut(req, res) {
    await auth.signOut(req.user);
    res.json({ success: true });
  },
});
