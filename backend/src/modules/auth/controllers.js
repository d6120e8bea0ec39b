import { tokenOf } from "../../middleware/guards.js";

export default ({ auth }, cookies) => ({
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

  async remember(req, res) {
    cookies.give(res, await auth.sealToken(tokenOf(req)));
    res.json({ success: true });
  },

  async recover(req, res) {
    res.json(await auth.recover(cookies.sealedOf(req)));
  },

  async signOut(req, res) {
    await auth.signOut(req.user);
    cookies.clearIfSignedOut(req, res);
    res.json({ success: true });
  },
});
