import { MINUTE } from "#rules";
import { closeAfterEach } from "./support/cleanup.js";
import { bodyOf, clientOf, rideBody } from "./support/client.js";
import { createTestClock } from "./support/clock.js";
import { describeWithPostgres } from "./support/postgres.js";
import { openSocket } from "./support/sockets.js";
import { startTestServer } from "./support/testServer.js";
import { waitFor } from "./support/waitFor.js";

describeWithPostgres(
  "Three servers started at once on one database",
  (postgres) => {
    const keep = closeAfterEach();
    let clock, mails, servers, organizer, ride;
    beforeEach(async () => {
      clock = createTestClock("2027-03-01T12:00:00Z");
      mails = [];
      const env = { DATABASE_URL: await postgres().createDatabase() };
      servers = await Promise.all(
        [1, 2, 3].map(() => keep(startTestServer({ env, clock, mails }))),
      );
      organizer = await servers[0].signIn();
      ride = await organizer.postRide();
    });

    /** Edits on the first server until a watcher on the last hears of it. */
    async function expectRingAcross({ rings }) {
      let edits = 0;
      rings.length = 0;
      await waitFor(async () => {
        await organizer.patch(`/rides/${ride.id}`, {
          title: `Edit ${++edits}`,
        });
        return rings.includes(ride.id);
      });
    }
    async function watchOnLast() {
      const watcher = await keep(openSocket(servers[2].url, organizer.token));
      watcher.socket.emit("watch", ride.id);
      return watcher;
    }

    test("a session holds on all of them, and ends on all of them", async () => {
      const elsewhere = clientOf(servers[1].url, organizer.token);
      expect((await elsewhere.get("/me")).body.id).toBe(organizer.id);
      await elsewhere.post("/auth/sign-out");
      expect((await organizer.get("/me")).status).toBe(401);
    });

    test("a code works on any of them, and its tries are counted across them", async () => {
      const email = "rider-a@example.test";
      const verify = (i, code) =>
        servers[i % 3].guest.post("/auth/verify", { email, code });
      for (const [guesses, status] of [
        [[0, 1, 2, 3], 200],
        [[0, 1, 2, 3, 4], 400],
      ]) {
        await servers[0].guest.post("/auth/code", { email });
        await Promise.all(guesses.map((i) => verify(i, "1")));
        expect((await verify(1, servers[0].codeFor(email))).status).toBe(
          status,
        );
      }
    });

    test("a ring reaches a socket on another server", async () => {
      const watcher = await watchOnLast();
      await expectRingAcross(watcher);
      await (await servers[1].signIn()).join(ride);
      await waitFor(() => watcher.rings.includes("sync"));
    });

    test("the public view shows another server's write on the very next request", async () => {
      const view = () =>
        bodyOf(servers[2].guest.get(`/public/rides/${ride.shareSlug}`));
      expect((await view()).goingCount).toBe(0);
      await (await servers[1].signIn()).join(ride);
      expect((await view()).goingCount).toBe(1);
      await organizer.post(`/rides/${ride.id}/cancel`);
      expect((await view()).status).toBe("canceled");
    });

    test("each notice is mailed once between them", async () => {
      for (let i = 0; i < 30; i++)
        await (
          await servers[i % 3].signIn(`Joiner ${i}`)
        ).join(await organizer.postRide());
      clock.advance(MINUTE);
      await Promise.all(
        servers.map((server) => server.services.notices.deliverDue()),
      );
      const subjects = mails
        .filter((mail) => !mail.code)
        .map((mail) => mail.subject);
      expect([subjects.length, new Set(subjects).size]).toEqual([30, 30]);
    });

    test("an outage is a 503, and all of it recovers with no restart", async () => {
      const watcher = await watchOnLast();
      await expectRingAcross(watcher);
      const calls = () =>
        Promise.all([
          servers[1].guest.get("/health"),
          servers[1].guest.get("/rides?lat=54&lng=-4"),
          servers[2].guest.get(`/public/rides/${ride.shareSlug}`),
          organizer.get("/me"),
          organizer.post("/rides", rideBody(clock)),
        ]).then((replies) => replies.map((reply) => reply.status));

      await postgres().stop();
      const during = await calls().finally(postgres().start);
      expect(during).toEqual([503, 503, 503, 503, 503]);
      expect(await calls()).toEqual([200, 200, 200, 200, 201]);
      await expectRingAcross(watcher);
    });
  },
);
