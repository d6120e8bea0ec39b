import compression from "compression";

// Below this a reply fits a packet or two as it is.
const COMPRESS_FROM_BYTES = 2048;

/**
 * Keeps an app's JSON out of caches, and compresses its large replies. Done as
 * a reply is sent, so that small and ready-compressed ones pay nothing.
 */
export default function tuneReplies(app) {
  const compress = compression();
  const { json, send } = app.response;

  app.response.json = function (value) {
    if (!this.hasHeader("Cache-Control")) {
      this.setHeader("Cache-Control", "no-store");
    }
    return json.call(this, value);
  };

  app.response.send = function (body) {
    if (
      body?.length >= COMPRESS_FROM_BYTES &&
      this.req.headers["accept-encoding"] &&
      !this.hasHeader("Content-Encoding")
    ) {
      compress(this.req, this, () => {});
    }
    return send.call(this, body);
  };
}
