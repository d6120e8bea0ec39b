import { readdirSync } from "node:fs";
import { request } from "node:http";
import { text as textOf } from "node:stream/consumers";
import { gzipSync } from "node:zlib";
import fc from "fast-check";
import { LIMITS } from "#rules";
import { JSON_BODY_BYTES } from "../src/config/limits.js";
import { openRegion } from "../src/region/open.js";
import { allEndpoints } from "./support/endpoints.js";
import { describeOnBoth } from "./support/postgres.js";
import { SAMPLE_PLACES, testRegionDir } from "./support/regions.js";
import { startTestServer } from "./support/testServer.js";

const SEED = Number(process.env.FUZZ_SEED ?? 1);
const RUNS = Number(process.env.FUZZ_RUNS ?? 25);

const NEVER_TEXT = ["a\0b", "ab\ud800", "\udfffab", "x".repeat(9000)];
const AWKWARD = [
  ...NEVER_TEXT,
  ...[
    "",
    " ",
    "'\"<b>&{{#label}}",
    "%",
    "%00",
    "../..",
    "__proto__",
    "🏍️",
    "\r\n",
    "*",
    "1e999",
  ],
  ...[
    "0000-01-01T00:00",
    "2199-12-31T23:59:59Z",
    "2027-02-30T09:00:00Z",
    "-0",
    "constructor",
  ],
  ...[
    null,
    true,
    0,
    -1,
    0.5,
    90,
    -90,
    180,
    2 ** 31,
    1e308,
    5e-324,
    [],
    [null],
    [[]],
    {},
  ],
  JSON.parse('{"__proto__": {"title": 1}, "toString": 1, "length": 1e9}'),
];
const anyValue = fc.oneof(
  { weight: 3, arbitrary: fc.constantFrom(...AWKWARD) },
  fc.jsonValue({ maxDepth: 2, stringUnit: "binary" }),
);

const isBranch = (value) => typeof value === "object" && value !== null;
const pathsIn = (value) => [
  [],
  ...Object.entries(isBranch(value) ? value : {}).flatMap(([key, child]) =>
    pathsIn(child).map((rest) => [key, ...rest]),
  ),
];
const replaced = (value, [key, ...rest], by) =>
  key === undefined
    ? by
    : Object.assign(structuredClone(value), {
        [key]: replaced(value[key], rest, by),
      });
const at = (value, path) => path.reduce((part, key) => part[key], value);

// Half a surrogate pair has no encoding, so it goes as the bytes it would be.
const inUrl = (value) => {
  const text = typeof value === "string" ? value : JSON.stringify(value);
  return text.isWellFormed()
    ? encodeURIComponent(text.slice(0, 3000))
    : "%ED%A0%80";
};

// Each file there gives a good request for each of one module's calls.
const CALLS_DIR = new URL("support/validCalls/", import.meta.url);
const callLists = [];
for (const name of readdirSync(CALLS_DIR)) {
  callLists.push((await import(`./support/validCalls/${name}`)).default);
}

function validCalls({ clock, services }, ride) {
  const { startPoint: place, endPoint } = ride;
  const { lat, lng } = endPoint;
  const plan = {
    points: [
      place,
      {
        ...endPoint,
        pauseMinutes: 5,
        purpose: "food",
        detail: "Mock Road",
        style: "fastest",
      },
      { lat, lng, shaping: true },
      place,
    ],
    style: "twisty",
    avoid: ["tolls"],
    avoidRoads: [
      { lat: SAMPLE_PLACES.Figment.lat, lng: SAMPLE_PLACES.Figment.lng },
    ],
    noRetrace: true,
  };
  const params = {
    id: ride.id,
    slug: ride.shareSlug,
    version: "1",
    region: services.map.info.id,
    z: 0,
    x: 0,
    y: 0,
    file: "maplibre-gl.css",
  };
  const lists = callLists.map((list) => list({ clock, ride, place, plan }));
  return Object.assign({ params }, ...lists);
}

let region;
beforeAll(async () => {
  region = await openRegion(await testRegionDir("sample"));
}, 300_000);
afterAll(() => region.close());

describeOnBoth("Bad input", (database) => {
  let server;
  beforeAll(async () => {
    server = await startTestServer({ region, env: await database() });
  });
  afterAll(() => server.close());

  // node:http sends what fetch would tidy or refuse.
  const send = (method, path, headers, bytes) =>
    new Promise((resolve, reject) => {
      const options = { method, path, headers, agent: false };
      request(server.url, options, (res) =>
        textOf(res).then(
          (text) =>
            resolve({
              status: res.statusCode,
              text,
              type: res.headers["content-type"],
            }),
          reject,
        ),
      )
        .on("error", reject)
        .end(bytes);
    });

  /** Runs `attack({endpoint, valid, call})` on each endpoint, with a new rider and ride. */
  async function forEachEndpoint(attack, which = () => true) {
    const { Sampleton: startPoint, Mockford: endPoint } = SAMPLE_PLACES;
    for (const endpoint of allEndpoints(server).filter(which)) {
      const { method, path, schemas } = endpoint;
      const rider = await server.signIn();
      const calls = validCalls(
        server,
        await rider.postRide({ startPoint, endPoint }),
      );
      const names = [...path.matchAll(/\{(\w+)\}/g)].map(([, name]) => name);
      const params = Object.fromEntries(
        names.map((name) => [name, calls.params[name] ?? "1"]),
      );
      const valid = { params, query: {}, ...calls[`${method} ${path}`] };
      if (schemas.body)
        expect([path, valid.body]).toEqual([path, expect.anything()]);

      async function call(
        { params, query, body },
        headers,
        bytes = JSON.stringify(body),
      ) {
        const search = Object.entries(query).map(
          ([key, value]) => `${key}=${inUrl(value)}`,
        );
        const url = `${path.replace(/\{(\w+)\}/g, (_, name) => inUrl(params[name]))}?${search.join("&")}`;
        const usual = {
          authorization: `Bearer ${rider.token}`,
          "content-type": "application/json",
        };
        const reply = await send(method, url, { ...usual, ...headers }, bytes);
        const faults = server.logs.splice(0);
        if (reply.status >= 500)
          throw new Error(
            `${method} ${url}: ${reply.status} ${JSON.stringify(faults)}`,
          );
        if (reply.status >= 400 && !reply.type.includes("html")) {
          expect(JSON.parse(reply.text)).toMatchObject({
            success: false,
            code: expect.any(String),
            message: expect.stringMatching(/^[^]{5,300}$/),
          });
        }
        return reply.status;
      }
      await attack({ endpoint, valid, call });
    }
  }
  const takesJson = ({ schemas }) => schemas.body;

  test("any value in any field of any endpoint is never a 5xx", async () => {
    await forEachEndpoint(async ({ valid, call }) => {
      const { body, ...inAddress } = valid;
      const paths = [
        ...pathsIn(inAddress).filter((path) => path.length === 2),
        ...(body ? pathsIn(body).map((path) => ["body", ...path]) : []),
        ["query", "unknown"],
      ];
      const property = fc.asyncProperty(
        fc.constantFrom(...paths),
        anyValue,
        async (path, value) => {
          await call(replaced(valid, path, value));
        },
      );
      const numRuns = Math.ceil((RUNS * Math.min(paths.length, 12)) / 4);
      await fc.assert(property, { seed: SEED, numRuns, endOnFailure: true });
    });
  }, 600_000);

  test("NUL, broken Unicode, endless text and wrong types are a 400 in every field", async () => {
    await forEachEndpoint(async ({ endpoint, valid, call }) => {
      for (const path of pathsIn(valid.body).filter(
        (each) => !isBranch(at(valid.body, each)),
      )) {
        const isText =
          typeof at(valid.body, path) === "string" &&
          path[0] !== "identityToken";
        for (const value of [{}, [], ...(isText ? [7, ...NEVER_TEXT] : [])]) {
          const status = await call(replaced(valid, ["body", ...path], value));
          expect([endpoint.path, path, value, status]).toEqual([
            endpoint.path,
            path,
            value,
            400,
          ]);
        }
      }
    }, takesJson);
  }, 180_000);

  test("unknown fields, deep nesting, bad JSON and odd encodings are a 400, and too much a 413", async () => {
    const nested = "[".repeat(40_000) + "]".repeat(40_000);
    const tooMuch = " ".repeat(JSON_BODY_BYTES + 1);
    await forEachEndpoint(async ({ endpoint, valid, call }) => {
      const json = JSON.stringify(valid.body);
      const refusals = [
        [400, {}, JSON.stringify({ ...valid.body, organizerId: "someone" })],
        [400, {}, nested],
        ...Object.keys(valid.body).map((key) => [
          400,
          {},
          `${json.slice(0, -1)},"${key}":${nested}}`,
        ]),
        [400, {}, json.slice(0, -1)],
        [400, {}, "null"],
        [400, {}, Buffer.from([0xff, 0xfe, 0, 0x7b])],
        [400, { "content-type": "text/plain" }, json],
        [400, { "content-type": "application/json; charset=nonsense" }, json],
        [400, { "content-encoding": "gzip" }, gzipSync(json)],
        [413, {}, tooMuch],
        [413, { "transfer-encoding": "chunked" }, tooMuch],
      ];
      const statuses = [];
      for (const [, headers, bytes] of refusals)
        statuses.push(await call(valid, headers, bytes));
      expect([endpoint.path, statuses]).toEqual([
        endpoint.path,
        refusals.map(([status]) => status),
      ]);
    }, takesJson);
  }, 180_000);

  test("odd headers are never a 5xx", async () => {
    const names = [
      "authorization",
      "accept-encoding",
      "accept-language",
      "content-type",
      "if-none-match",
      "origin",
      "range",
      "user-agent",
      "x-forwarded-for",
    ];
    const headers = fc.dictionary(
      fc.constantFrom(...names),
      fc.string({ maxLength: 30 }),
      { minKeys: 2 },
    );
    await forEachEndpoint(({ valid, call }) =>
      fc.assert(
        fc.asyncProperty(headers, async (odd) => void (await call(valid, odd))),
        { seed: SEED, numRuns: Math.ceil(RUNS / 5), endOnFailure: true },
      ),
    );
  }, 600_000);

  test("bytes that are not GPX are a 4xx, and too many a 413", async () => {
    await forEachEndpoint(
      async ({ valid, call }) => {
        for (const bytes of ["", "\0", "{}", "<gpx>", "<a>".repeat(100_000)]) {
          expect(await call(valid, {}, bytes)).toBeGreaterThanOrEqual(400);
        }
        expect(
          await call(valid, { "content-length": LIMITS.gpxBytes + 1 }, ""),
        ).toBe(413);
      },
      ({ path }) => path === "/route/gpx",
    );
  });
});
