import { Router } from "express";
import { contentPolicy } from "../../middleware/headers.js";
import { NOT_FOUND, refuse } from "../../utils/refusals.js";
import { findBuiltFile } from "./builtFiles.js";

const SELF = "'self'";
// Expo puts a hash of the content in the name of every file in these folders.
const HASHED = /^(_expo|assets)\//;

const NOT_BUILT = {
  status: 503,
  code: "webAppMissing",
  message: "The web app is not built. Start the server with npm start",
};

export default ({ config }) => {
  const policy = contentPolicy({
    scriptSrc: [SELF],
    workerSrc: [SELF, "blob:"],
    // react-native-web writes its styles into the page.
    styleSrc: [SELF, "'unsafe-inline'"],
    imgSrc: [SELF, "data:", "blob:"],
    fontSrc: [SELF, "data:"],
    manifestSrc: [SELF],
    // Older Safari does not count a WebSocket to the same host as 'self'.
    connectSrc: [SELF, config.publicUrl.replace(/^http/, "ws")].filter(
      (source) => !source.includes("["),
    ),
  });

  async function serve(req, res) {
    const accepts = (encoding) => req.acceptsEncodings(encoding);
    const find = (parts) => findBuiltFile(config.webAppDir, parts, accepts);
    const parts = req.params.path ?? [];
    let file = await find(parts);
    if (!file && HASHED.test(parts.join("/"))) refuse(NOT_FOUND);
    file ??= (await find(["index.html"])) ?? refuse(NOT_BUILT);

    res.type(file.type).vary("Accept-Encoding");
    if (file.encoding) res.set("Content-Encoding", file.encoding);
    res.set(
      "Cache-Control",
      HASHED.test(file.name)
        ? "public, max-age=31536000, immutable"
        : "no-cache",
    );
    res.sendFile(file.name, { root: config.webAppDir, etag: true });
  }

  return Router({ strict: true })
    .get(["/", "/app"], (_req, res) => res.redirect("/app/"))
    .get("/favicon.ico", (_req, res) => res.status(204).end())
    .get("/app/{*path}", policy, serve);
};
