import { LIMITS, MINUTE, decodePolyline, planOf } from "#rules";
import { REPLIES } from "../src/apiDocs.js";
import { PLACES, bodyOf } from "./support/client.js";
import { describeOnBoth } from "./support/postgres.js";
import { AT_SEA } from "./support/straightLineRouting.js";
import { startTestServer } from "./support/testServer.js";

const { douglas, peel, ramsey } = PLACES;
const plan = {
  points: [douglas, { ...peel, purpose: "food", pauseMinutes: 45 }, ramsey],
  style: "twisty",
  noRetrace: true,
};

describeOnBoth("Saved routes", (database) => {
  let server, a;
  beforeAll(async () => {
    server = await startTestServer({ env: await database() });
  });
  beforeEach(async () => {
    a = await server.signIn();
  });
  afterAll(() => server.close());

  const save = (body) =>
    bodyOf(a.post("/me/routes", { name: "West coast", plan, ...body }));
  const list = async (rider = a) =>
    (await bodyOf(rider.get("/me/routes"))).routes;

  test("are kept whole, with figures and a sketch, the latest first", async () => {
    const first = await save();
    expect(REPLIES.SavedRoute.validate(first).error).toBeUndefined();
    expect(first).toMatchObject({
      name: "West coast",
      plan: planOf(plan),
      distanceMeters: 38_718,
    });
    expect(decodePolyline(first.sketch)).toHaveLength(3);
    server.clock.advance(MINUTE);
    const second = await save({ name: "Copy" });
    expect(await list()).toEqual([second, first]);
  });

  test("open with their line, for their owner alone", async () => {
    const { id } = await save();
    const whole = await bodyOf(a.get(`/me/routes/${id}`));
    expect(REPLIES.WholeSavedRoute.validate(whole).error).toBeUndefined();
    expect(decodePolyline(whole.polyline)).toHaveLength(3);
    expect(whole.plan.heldLines).toHaveLength(2);
    expect(JSON.stringify(await list())).not.toContain("heldLines");
    const other = await server.signIn();
    expect((await other.get(`/me/routes/${id}`)).status).toBe(404);
  });

  test("take one of two updates from the same revision, and its repeat", async () => {
    const { id, revision } = await save();
    const put = (name) => a.put(`/me/routes/${id}`, { name, revision });
    const replies = await Promise.all(["Desk", "Phone"].map(put));
    const [won, lost] = replies.sort((x, y) => x.status - y.status);
    expect(lost).toMatchObject({ status: 409, body: { code: "staleRoute" } });
    expect(won.body.revision).toBe(revision + 1);
    expect(await bodyOf(put(won.body.name))).toEqual(won.body);
    expect(await list()).toEqual([won.body]);
  });

  test("are renamed, replaced and removed", async () => {
    const { id, distanceMeters } = await save();
    const put = (body) => bodyOf(a.put(`/me/routes/${id}`, body));
    expect(await put({ name: "Renamed" })).toMatchObject({
      name: "Renamed",
      distanceMeters,
    });
    expect(await put({ plan: { points: [douglas, ramsey] } })).toMatchObject({
      name: "Renamed",
      plan: { style: "fastest" },
      distanceMeters: 20_117,
    });
    await bodyOf(a.delete(`/me/routes/${id}`));
    expect(await list()).toEqual([]);
  });

  test("export as GPX, where a name stays text", async () => {
    const { id } = await save({ name: "A <b> & C" });
    const { body, headers } = await a.get(`/me/routes/${id}/route.gpx`);
    expect(headers.get("content-disposition")).toBe(
      "attachment; filename=a-b-c.gpx",
    );
    expect(body).toContain("<name>A &lt;b&gt; &amp; C</name>");
    expect([/<wpt /g, /<trkpt /g].map((tag) => body.match(tag).length)).toEqual(
      [3, 3],
    );
  });

  test("keep a plan that has no road yet", async () => {
    const { id, sketch } = await save({ plan: { points: [douglas, AT_SEA] } });
    expect(sketch).toBeUndefined();
    expect((await a.get(`/me/routes/${id}/route.gpx`)).status).toBe(422);
  });

  test("are saved once when the request is repeated", async () => {
    const [first, again] = await Promise.all(
      [1, 2].map(() => save({ requestId: "once" })),
    );
    expect([again.id, (await list()).length]).toEqual([first.id, 1]);
  });

  test("are their owner's alone", async () => {
    const { id } = await save();
    const other = await server.signIn();
    const replies = [
      await other.put(`/me/routes/${id}`, { name: "Mine" }),
      await other.get(`/me/routes/${id}/route.gpx`),
      await other.delete(`/me/routes/${id}`),
    ];
    expect(replies.map(({ status }) => status)).toEqual([404, 404, 404]);
    expect([await list(other), await list()]).toMatchObject([
      [],
      [{ name: "West coast" }],
    ]);
  });

  test("stop at the limit, however they race", async () => {
    for (let i = 0; i < LIMITS.savedRoutes - 2; i++) await save();
    const replies = await Promise.all(
      [1, 2, 3, 4].map(() => a.post("/me/routes", { name: "More", plan })),
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([
      201, 201, 409, 409,
    ]);
  });
});
