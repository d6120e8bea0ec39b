import { newId } from "../src/utils/ids.js";
import { clientOf, rideBody } from "./support/client.js";
import { describeOnBoth } from "./support/postgres.js";
import { startTestServer } from "./support/testServer.js";

const times = (count, make) =>
  Promise.all(Array.from({ length: count }, (_, i) => make(i)));
const statusesOf = (replies) =>
  [...new Set(replies.map((reply) => reply.status))].sort();

describeOnBoth("Racing writes", (database) => {
  let server, organizer, ride;
  beforeEach(async () => {
    server = await startTestServer({ env: await database() });
    organizer = await server.signIn();
    ride = await organizer.postRide();
  });
  afterEach(async () => {
    await server.close();
    expect(server.logs).toEqual([]);
  });

  const signUp = (count) => times(count, () => server.signIn());
  const rsvp = (rider, state = "going", { id } = ride) =>
    rider.put(`/rides/${id}/rsvp`, { state });
  const storedCount = async ({ id } = ride) =>
    (await server.db("rides").where({ id }).first()).goingCount;
  const told = async (kind, column = "userId") =>
    (await server.db("notices").where({ kind }).pluck(column)).sort();
  const idsOf = (riders) => riders.map((rider) => rider.id).sort();

  /** Sends everyone's RSVP with `rival` in the midst of them, and gives who got in. */
  async function raceRsvps(riders, rival) {
    const half = riders.length / 2;
    const early = riders.slice(0, half).map((rider) => rsvp(rider));
    await Promise.race(early);
    const rivalReply = rival();
    const replies = await Promise.all([
      ...early,
      ...riders.slice(half).map((rider) => rsvp(rider)),
    ]);
    expect((await rivalReply).status).toBe(200);
    expect([200, 409]).toEqual(expect.arrayContaining(statusesOf(replies)));
    return riders.filter((_, i) => replies[i].status === 200);
  }

  test("200 RSVPs give an exact count and one notice of them all", async () => {
    const riders = await signUp(200);
    const replies = await Promise.all(riders.map((rider) => rsvp(rider)));
    const counts = replies
      .map(({ body }) => body.goingCount)
      .sort((x, y) => x - y);
    expect(counts).toEqual(riders.map((_, i) => i + 1));
    expect(await storedCount()).toBe(200);
    const joins = (await told("join", "news")).map((news) =>
      JSON.parse(news).riderIds.sort(),
    );
    expect(joins).toEqual([idsOf(riders)]);
    expect(await told("remind1h")).toEqual(idsOf(riders));
  }, 180_000);

  test("one rider's many taps count once", async () => {
    const [rider] = await signUp(1);
    await times(30, (i) => rsvp(rider, i % 3 ? "going" : "canceled"));
    await times(5, () => rsvp(rider));
    expect([
      await storedCount(),
      await told("join"),
      await told("remind24h"),
    ]).toEqual([1, [organizer.id], [rider.id]]);
  });

  test.each([
    ["a cancel", () => organizer.post(`/rides/${ride.id}/cancel`)],
    ["the organizer's deletion", () => organizer.delete("/me")],
  ])(
    "whoever gets in ahead of %s is told of it, and keeps no reminder",
    async (_name, rival) => {
      const joined = await raceRsvps(await signUp(30), rival);
      expect(await storedCount()).toBe(joined.length);
      expect(await told("cancel")).toEqual(idsOf(joined));
      expect(await told("remind1h")).toEqual([]);
    },
  );

  test("RSVPs racing a new kickoff are counted, and all reminded of the new time", async () => {
    const kickoff = Date.parse(ride.kickoffAt) + 3_600_000;
    const move = () =>
      organizer.patch(`/rides/${ride.id}`, { kickoffAt: new Date(kickoff) });
    await raceRsvps(await signUp(30), move);
    expect(await storedCount()).toBe(30);
    expect(await told("remind1h", "sendAt")).toEqual(
      Array(30).fill(kickoff - 3_600_000),
    );
  });

  test("riders who delete their accounts while joining each other's rides leave nothing", async () => {
    const riders = await signUp(10);
    const rides = [
      ride,
      ...(await Promise.all(riders.map((rider) => rider.postRide()))),
    ];
    const replies = await Promise.all(
      riders.flatMap((rider) => [
        ...rides.map((each) => rsvp(rider, "going", each)),
        rider.delete("/me"),
        rsvp(rider),
        rider.post("/rides", rideBody(server.clock)),
      ]),
    );
    expect(statusesOf(replies).at(-1)).toBeLessThan(500);
    expect([await server.db("rsvps"), await server.db("notices")]).toEqual([
      [],
      [],
    ]);
    expect(await server.db("rides").distinct().pluck("goingCount")).toEqual([
      0,
    ]);
    expect(
      await server.db("rides").whereNull("canceledAt").pluck("id"),
    ).toEqual([ride.id]);
  });

  test("a double-tapped Post makes one ride", async () => {
    const fields = { requestId: newId() };
    const posted = await times(10, () => organizer.postRide(fields));
    expect(new Set(idsOf(posted)).size).toBe(1);
  });

  test("of edits from one revision, one wins; with no revision, each applies", async () => {
    const edit = (body) => organizer.patch(`/rides/${ride.id}`, body);
    const replies = await times(6, (i) =>
      edit({ title: `Edit ${i}`, revision: ride.revision }),
    );
    expect(replies.map((reply) => reply.status).sort()).toEqual([
      200, 409, 409, 409, 409, 409,
    ]);

    await Promise.all([edit({ title: "Both" }), edit({ notes: "Both" })]);
    const { body } = await clientOf(server.url).get(`/rides/${ride.id}`);
    expect(body).toMatchObject({
      title: "Both",
      notes: "Both",
      revision: ride.revision + 3,
    });
  });
});
