import fc from "fast-check";
import { startSampleServer } from "./sampleServer";

jest.mock("axios", () => jest.requireActual("axios/dist/node/axios.cjs"));
jest.mock("expo-network", () => ({
  getNetworkStateAsync: async () => ({ isConnected: true }),
}));

const REGION_IMPORT_MS = 600_000;

let server, clients;

/** The app's real stores, with a storage of their own. While `isDeaf`, its writes arrive and their replies don't. */
function startClient() {
  const client = { isDeaf: false };
  jest.resetModules();
  const http = require("@/api/http").default;
  const send = require("axios").getAdapter("http");
  http.defaults.baseURL = server.url;
  http.defaults.adapter = async (config) => {
    const isWrite = config.method !== "get" && !config.url.startsWith("/route");
    const reply = await send(config);
    if (!client.isDeaf || !isWrite) return reply;
    throw Object.assign(new Error("Lost"), { config, code: "ECONNABORTED" });
  };
  Object.assign(
    client,
    require("@/stores/planner/drafts"),
    require("@/stores/planner/points"),
    require("@/stores/planner/posting"),
    require("@/stores/planner/routing"),
    require("@/stores/planner/savedRoutes"),
  );
  client.read = async (path) => (await http.get(path)).data;
  require("@/stores/session").useSessionStore.setState(server.session);
  client.stop = client.watchRoute();
  return client;
}

/** The line on the client's map, once it has stopped loading. */
async function shownBy(client) {
  for (;;) {
    const { request, route, isAnswered, error } = client.currentRouting();
    if (error) throw error;
    if (!request || isAnswered) return route?.polyline;
    await new Promise((resolve) => setTimeout(resolve, 2));
  }
}

beforeAll(async () => {
  server = await startSampleServer();
  clients = [startClient(), startClient()];
  for (const client of clients) await client.loadDrafts();
}, REGION_IMPORT_MS);

afterAll(async () => {
  for (const client of clients) client.stop();
  await server.close();
});

/** The line of each saved route, by its id. */
async function savedLines({ read }) {
  const { routes } = await read("/me/routes");
  const whole = await Promise.all(
    routes.map(({ id }) => read(`/me/routes/${id}`)),
  );
  return new Map(whole.map(({ id, polyline }) => [id, polyline]));
}

/** In the order made, which unlike the list's own is the same on every run. */
const madeIds = new Set();

/** A row of the list as this client last saw it, which may be out of date. */
function listedBy(client, n) {
  const { routes } = client.useSavedRoutesStore.getState();
  const oldestFirst = [...madeIds].flatMap(
    (id) => routes?.filter((route) => route.id === id) ?? [],
  );
  return oldestFirst[n % Math.min(2, oldestFirst.length)];
}

const seen = { conflicts: 0, questions: 0, posts: 0, updates: 0 };

/**
 * What a captain can do. `client.known` are the lines that they have seen in
 * their saved route or sent to it. `mayGo` takes any route that they mean to lose.
 */
const ACTIONS = {
  plan(client, n) {
    const { towns } = server;
    const from = n % towns.length;
    const to = (from + 1 + ((n >> 4) % (towns.length - 1))) % towns.length;
    client.editDraft({
      plan: { points: client.pointsFrom([towns[from], towns[to]]) },
    });
  },
  list: (client) => client.loadSavedRoutes(),
  async open(client, n, { before }) {
    const route = listedBy(client, n);
    if (!route) return;
    await client.openSavedRoute(route);
    expect(await shownBy(client)).toBe(before.get(route.id));
    client.known = [before.get(route.id)];
  },
  async save(client, n, { shown }) {
    if (!shown) return;
    await client.saveAsNew(`Route ${n % 3}`);
    client.known = [shown];
    await expectSaved(client, shown);
  },
  async update(client, _, { shown, before, mayGo }) {
    const { id } = client.currentDraft().savedRoute ?? {};
    if (!id) return;
    if (client.known.includes(before.get(id))) mayGo.add(id);
    client.known.push(shown);
    await client.saveChanges();
    if (client.currentDraft().savedRoute.isStale) {
      seen.conflicts += 1;
      await client.saveOverOther();
    }
    seen.updates += 1;
    client.known = [shown];
    await expectSaved(client, shown);
  },
  async remove(client, n, { mayGo }) {
    const route = listedBy(client, n);
    mayGo.add(route?.id);
    if (route) await client.removeRoute(route);
  },
  async post(client, n, { shown }) {
    if (!shown) return;
    client.editDraft({ kickoffLocal: server.kickoffLocal });
    const { ride } = await client.saveDraft().catch((error) => {
      if (error.code !== "alreadyPosted") throw error;
      seen.questions += 1;
      return client.saveDraft(
        n % 2 ? { over: error.ride } : { asAnother: true },
      );
    });
    seen.posts += 1;
    expect((await client.read(`/rides/${ride.id}`)).routePolyline).toBe(shown);
  },
};

async function expectSaved(client, shown) {
  const draft = client.currentDraft();
  const { polyline } = await client.read(`/me/routes/${draft.savedRoute.id}`);
  expect([client.isSaved(draft), polyline]).toEqual([true, shown]);
}

const anyStep = fc.record({
  who: fc.nat(1),
  actions: fc.constantFrom(
    ...[
      "list open",
      "open",
      "plan save",
      "remove",
      "plan post",
      "post",
      "update",
    ],
    ...Array(4).fill("plan update"),
    "list open",
  ),
  n: fc.nat(255),
  isDeaf: fc.constantFrom(false, false, true),
});

test("two clients that lose replies never lose a save, nor post a line that was not shown", async () => {
  const steps = [
    // Both start from one route, so that at least one pair of updates clashes.
    ...["plan save", "list open", "plan update", "plan update"].map(
      (actions, n) => ({ who: n % 2, actions, n, isDeaf: false }),
    ),
    ...fc.sample(fc.noBias(anyStep), { seed: 1907, numRuns: 100 }),
  ];
  let before = new Map();
  for (const { who, actions, n, isDeaf } of steps) {
    const client = Object.assign(clients[who], { isDeaf });
    const mayGo = new Set();
    for (const action of actions.split(" ")) {
      const shown = await shownBy(client);
      try {
        await ACTIONS[action](client, n, { shown, before, mayGo });
      } catch (error) {
        if (!error.timedOut && error.status !== 404) throw error;
      }
    }
    const after = await savedLines(client);
    const added = [...after].filter(([id]) => !before.has(id));
    for (const [id] of added) madeIds.add(id);
    const lost = [...before].filter(
      ([id, line]) =>
        after.get(id) !== line &&
        !mayGo.has(id) &&
        !added.some(([, copy]) => copy === line),
    );
    expect(lost).toEqual([]);
    before = after;
  }
  expect(Object.keys(seen).filter((kind) => seen[kind] === 0)).toEqual([]);
}, 300_000);
