import { createHash } from "node:crypto";
import { gzipSync } from "node:zlib";

/** A short name for some content, safe in an address. */
export const fingerprintOf = (content) =>
  createHash("sha256").update(content).digest("hex").slice(0, 16);

/**
 * Text made ready to send many times. It is compressed on the spot, because
 * libuv's pool may be full of routes and pictures.
 */
export function pack(text) {
  const plain = Buffer.from(String(text));
  return {
    plain,
    // Copied, or each small result would keep zlib's whole 16 KB buffer alive.
    gzipped: Buffer.from(gzipSync(plain)),
    etag: `W/"${fingerprintOf(plain)}"`,
  };
}

export function sendPacked(req, res, { plain, gzipped, etag }, headers) {
  res.setHeader("ETag", etag);
  for (const name in headers) res.setHeader(name, headers[name]);
  if (req.fresh) return res.status(304).end();
  const gzip = req.headers["accept-encoding"] && req.acceptsEncodings("gzip");
  if (gzip) res.setHeader("Content-Encoding", "gzip");
  const body = gzip ? gzipped : plain;
  res.setHeader("Content-Length", body.length);
  return res.end(body);
}
