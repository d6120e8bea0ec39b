import path from "node:path";
import { promisify } from "node:util";
import { gunzip } from "node:zlib";
import { LIBRARY_VERSION, libraryFile } from "./library.js";

/** An address from another server's region or release is answered, but not kept. */
async function sendGzipped(req, res, { bytes, type, lasting }) {
  res.type(type).vary("Accept-Encoding");
  res.set(
    "Cache-Control",
    lasting ? "public, max-age=31536000, immutable" : "no-store",
  );
  if (req.acceptsEncodings("gzip"))
    res.set("Content-Encoding", "gzip").end(bytes);
  else res.end(await promisify(gunzip)(bytes));
}

export default function createMapControllers({ map }) {
  return {
    region: (_req, res) => res.json(map.info),
    style: (_req, res) => res.set("Cache-Control", "no-cache").json(map.style),

    tile(req, res) {
      const { region, z, x, y } = req.valid.params;
      return sendGzipped(req, res, {
        bytes: map.tile(z, x, y),
        type: "application/vnd.mapbox-vector-tile",
        lasting: region === map.info.id,
      });
    },

    async library(req, res) {
      const { version, file } = req.valid.params;
      await sendGzipped(req, res, {
        bytes: await libraryFile(file),
        type: path.extname(file),
        lasting: version === LIBRARY_VERSION,
      });
    },
  };
}
