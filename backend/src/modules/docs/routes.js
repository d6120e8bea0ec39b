import { createRequire } from "node:module";
import path from "node:path";
import { Router } from "express";
import { PRODUCT_NAME } from "#rules";
import { contentPolicy } from "../../middleware/headers.js";
import { describeApi, endpointsOf } from "./openApi.js";

const SWAGGER_DIR = path.dirname(
  createRequire(import.meta.url).resolve("swagger-ui-dist/package.json"),
);

const PAGE = `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width">
<title>${PRODUCT_NAME} API</title>
<link rel="stylesheet" href="/api-docs/swagger-ui.css">
<main></main>
<script src="/api-docs/swagger-ui-bundle.js"></script>
<script src="/api-docs/start.js"></script>
</html>`;

// Left to itself, Swagger UI sends the document to an outside validator.
const START = `SwaggerUIBundle({ url: "/api-docs/openapi.json", dom_id: "main", validatorUrl: null });`;

const policy = contentPolicy({
  scriptSrc: ["'self'"],
  styleSrc: ["'self'", "'unsafe-inline'"],
  imgSrc: ["'self'", "data:"],
  connectSrc: ["'self'"],
});

export default ({ routes, guards, apiDocs }) => {
  let document;
  const limit = guards.limit("page");
  const router = Router()
    .get("/api-docs", policy, (_req, res) => res.send(PAGE))
    .get("/api-docs/start.js", (_req, res) => res.type("js").send(START))
    .get("/api-docs/openapi.json", limit, (_req, res) => {
      document ??= describeApi(endpointsOf(routes, guards), apiDocs);
      res.json(document);
    });
  for (const file of ["swagger-ui.css", "swagger-ui-bundle.js"]) {
    router.get(`/api-docs/${file}`, limit, (_req, res) =>
      res.sendFile(file, { root: SWAGGER_DIR }),
    );
  }
  return router;
};
