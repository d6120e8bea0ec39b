import { MINUTE } from "#rules";
import { openDatabase } from "../src/lib/database/index.js";
import { startChildServer } from "./support/childServer.js";
import { closeAfterEach, tempDirFor } from "./support/cleanup.js";
import { bodyOf, clientOf, rideBody } from "./support/client.js";
import { startMailServer } from "./support/mailServer.js";
import { describeOnBoth } from "./support/postgres.js";
import { openSocket } from "./support/sockets.js";
import { createStraightLineRouting } from "./support/straightLineRouting.js";
import { startTestServer } from "./support/testServer.js";
import { waitFor } from "./support/waitFor.js";

const keep = closeAfterEach();

describeOnBoth("kill -9", (database) => {
  let smtp, env;
  beforeEach(async () => {
    smtp = await keep(startMailServer());
    env = {
      ...(await database()),
      DATA_DIR: await tempDirFor(keep),
    };
  });

  const startChild = (extra) =>
    keep(startChildServer(smtp, { ...env, ...extra }));

  test("during posts and RSVPs loses nothing acknowledged, and leaves nothing half done", async () => {
    const first = await startChild();
    const [organizer, ...riders] = await Promise.all(
      [1, 2, 3, 4].map(() => first.signIn()),
    );
    const posted = [];
    const joined = [];
    async function postAndJoin(rider) {
      for (;;) {
        const ride = await organizer.postRide();
        posted.push(ride.id);
        await rider.join(ride);
        joined.push([ride.id, rider.id]);
      }
    }
    const writing = Promise.allSettled(riders.map(postAndJoin));
    await waitFor(() => joined.length >= 30);
    await first.close();
    await writing;

    const after = clientOf((await startChild()).url, organizer.token);
    const stored = (await bodyOf(after.get("/me/rides"))).posted;
    expect(stored.map((ride) => ride.id)).toEqual(
      expect.arrayContaining(posted),
    );
    const going = [];
    for (const { id, goingCount } of stored) {
      const { attendees } = await bodyOf(after.get(`/rides/${id}`));
      expect(attendees).toHaveLength(goingCount);
      going.push(...attendees.map((rider) => [id, rider.id]));
    }
    expect(going).toEqual(expect.arrayContaining(joined));

    const db = await openDatabase({
      databaseUrl: env.DATABASE_URL,
      dataDir: env.DATA_DIR,
    });
    await keep({ close: () => db.destroy() });
    expect(await db("notices")).toHaveLength(3 * going.length);
  });

  test("during a mail's sending sends it again, under the same Message-ID", async () => {
    const first = await startChild();
    const [organizer, rider] = [await first.signIn(), await first.signIn()];
    const ride = await organizer.postRide();
    await rider.join(ride);
    const cancels = () =>
      smtp.mails.filter((mail) => mail.subject.startsWith("Canceled"));
    smtp.accept = () => new Promise(() => {});
    await organizer.post(`/rides/${ride.id}/cancel`);
    await waitFor(() => cancels().length === 1);
    await first.close();

    smtp.accept = async () => {};
    await startChild({ CLOCK_AHEAD_MS: 3 * MINUTE });
    await waitFor(() => cancels().length === 2);
    expect(cancels()[1].messageId).toBe(cancels()[0].messageId);
  });
});

test("a full disk is a 503 for writes, reads go on, and room brings writes back", async () => {
  const server = await keep(startTestServer());
  const rider = await server.signIn();
  const post = () =>
    rider.post("/rides", rideBody(server.clock, { notes: "x".repeat(1000) }));
  const ride = await rider.postRide();

  // SQLite refuses to grow past this, with the error that a full disk gives.
  await server.db.raw("pragma max_page_count = 1");
  let accepted = 1;
  let reply;
  while ((reply = await post()).status === 201) accepted += 1;
  expect([reply.status, reply.body.code]).toEqual([503, "unavailable"]);
  expect((await rider.get(`/rides/${ride.id}`)).status).toBe(200);

  await server.db.raw("pragma max_page_count = 1000000");
  expect((await post()).status).toBe(201);
  expect((await rider.get("/me/stats")).body.posted).toBe(accepted + 1);
});

test("closing answers the requests under way, takes no more, and hangs up sockets", async () => {
  const straight = createStraightLineRouting();
  let finishRouting;
  const route = (request) =>
    new Promise((resolve) => (finishRouting = resolve)).then(() =>
      straight.route(request),
    );
  const server = await keep(
    startTestServer({ overrides: { routing: { ...straight, route } } }),
  );
  const rider = await server.signIn();
  const { socket } = await keep(openSocket(server.url, rider.token));
  const posting = rider.postRide({ title: "Last one" });
  await waitFor(() => finishRouting);

  const closing = server.close();
  await waitFor(() =>
    server.guest.get("/health").then(
      () => false,
      () => true,
    ),
  );
  finishRouting();
  expect((await posting).title).toBe("Last one");
  await closing;
  await waitFor(() => socket.disconnected);
  expect(socket.active).toBe(true);
});

test("a port in use stops the start, naming the cure", async () => {
  const { config } = await keep(startTestServer());
  await expect(
    startTestServer({ env: { PORT: `${config.port}` } }),
  ).rejects.toThrow("Set PORT");
});
