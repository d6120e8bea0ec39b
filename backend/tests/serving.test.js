import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";
import { brotliCompressSync, gzipSync } from "node:zlib";
import { OPERATIONS } from "../src/apiDocs.js";
import { closeAfterEach, tempDirFor } from "./support/cleanup.js";
import { allEndpoints } from "./support/endpoints.js";
import { startTestServer } from "./support/testServer.js";

const keep = closeAfterEach();

describe("The web app", () => {
  const INDEX = "<!doctype html>App";
  const SCRIPT = "start();";
  let get;
  beforeEach(async () => {
    const root = await tempDirFor(keep);
    const files = {
      "secret.txt": "Secret",
      "dist/index.html": INDEX,
      "dist/_expo/app.js": SCRIPT,
      "dist/_expo/app.js.br": brotliCompressSync(SCRIPT),
      "dist/_expo/app.js.gz": gzipSync(SCRIPT),
    };
    await mkdir(path.join(root, "dist/_expo"), { recursive: true });
    for (const [name, bytes] of Object.entries(files))
      await writeFile(path.join(root, name), bytes);
    const { url } = await keep(
      startTestServer({ env: { WEB_APP_DIR: path.join(root, "dist") } }),
    );
    get = (address, headers) =>
      fetch(url + address, { headers, redirect: "manual" });
  });

  test("the root leads to it, and any of its paths gives its page", async () => {
    expect((await get("/")).headers.get("location")).toBe("/app/");
    for (const address of [
      "/app/",
      "/app/r/abc",
      "/app/plan/details/",
      "/app/..%2Fsecret.txt",
      "/app/a%00b",
    ]) {
      const reply = await get(address);
      expect([await reply.text(), reply.headers.get("cache-control")]).toEqual([
        INDEX,
        "no-cache",
      ]);
      expect(reply.headers.get("content-security-policy")).toContain(
        "script-src 'self';",
      );
    }
  });

  test.each([
    ["gzip, br", "br"],
    ["gzip", "gzip"],
    ["identity", null],
  ])(
    "a hashed file is kept for good, and sent as %s allows",
    async (accepted, encoding) => {
      const reply = await get("/app/_expo/app.js", {
        "accept-encoding": accepted,
      });
      expect([
        await reply.text(),
        reply.headers.get("content-encoding"),
      ]).toEqual([SCRIPT, encoding]);
      expect(reply.headers.get("content-type")).toContain("javascript");
      expect(reply.headers.get("cache-control")).toContain("immutable");
    },
  );

  test("a missing script, a broken address and a bad range are 4xx", async () => {
    expect((await get("/app/_expo/old.js")).status).toBe(404);
    expect((await get("/app/%E0%A4%A")).status).toBe(400);
    expect(
      (await get("/app/_expo/app.js", { range: "bytes=999-" })).status,
    ).toBe(416);
  });
});

test("large replies are compressed, and small ones are not", async () => {
  const rider = await (await keep(startTestServer())).signIn();
  const ride = await rider.postRide({ notes: "🏍".repeat(1000) });
  const encodingOf = async (address) =>
    (await rider.get(address)).headers.get("content-encoding");
  expect([
    await encodingOf(`/rides/${ride.id}`),
    await encodingOf("/me"),
  ]).toEqual(["gzip", null]);
});

describe("/api-docs", () => {
  test("describes every route but those that feed the map and the page", async () => {
    const server = await keep(startTestServer());
    const { paths } = (await server.guest.get("/api-docs/openapi.json")).body;
    const described = Object.entries(paths).flatMap(([address, methods]) =>
      Object.keys(methods).map(
        (method) => `${method.toUpperCase()} ${address}`,
      ),
    );
    expect(described.sort()).toEqual(Object.keys(OPERATIONS).sort());
    const leftOut = allEndpoints(server).filter(
      (each) => !OPERATIONS[`${each.method} ${each.path}`],
    );
    for (const each of leftOut)
      expect(each.path).toMatch(/^\/(map|share|r|p|\.well-known)\//);
  });

  test("takes its inputs from the validators", async () => {
    const { guest } = await keep(startTestServer());
    const { get, post } = (await guest.get("/api-docs/openapi.json")).body
      .paths["/rides"];
    expect([get.security, post.security]).toEqual([[], [{ session: [] }]]);
    expect(get.parameters[0]).toMatchObject({
      name: "lat",
      required: true,
      schema: { minimum: -90, maximum: 90 },
    });
    const body = post.requestBody.content["application/json"].schema;
    expect(body.required.toSorted()).toEqual([
      "endPoint",
      "startPoint",
      "title",
    ]);
    expect(body).toMatchObject({
      additionalProperties: false,
      properties: { stops: { maxItems: 8 } },
    });
  });

  test("serves all that its page loads", async () => {
    const { guest } = await keep(startTestServer());
    const loaded = [
      ...(await guest.get("/api-docs")).body.matchAll(/(?:src|href)="([^"]+)/g),
    ];
    expect(loaded).toHaveLength(3);
    for (const [, address] of loaded)
      expect((await guest.get(address)).status).toBe(200);
  });
});
