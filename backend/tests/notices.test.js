import { DAY, HOUR, MINUTE, toIso } from "#rules";
import { closeAfterEach } from "./support/cleanup.js";
import { PLACES, bodyOf } from "./support/client.js";
import { createTestClock } from "./support/clock.js";
import { describeOnBoth } from "./support/postgres.js";
import { openSocket } from "./support/sockets.js";
import { startTestServer } from "./support/testServer.js";
import { waitFor } from "./support/waitFor.js";

const KICKOFF = Date.parse("2027-03-07T09:00:00Z");

describeOnBoth("Notices", (database) => {
  const keep = closeAfterEach();
  let server, clock, a, b, ride;
  beforeEach(async () => {
    clock = createTestClock(KICKOFF - 3 * DAY);
    server = await keep(startTestServer({ clock, env: await database() }));
    a = await server.signIn("Rider A");
    b = await server.signIn("Rider B");
    ride = await a.postRide({ title: "Sunday loop" });
  });

  const sync = (rider) => bodyOf(rider.get("/me/notices"));
  const kindsFor = async (rider) =>
    (await sync(rider)).notices.map((notice) => notice.kind);
  const remindersOf = async (rider) =>
    (await sync(rider)).reminders.map(({ kind, sendAt }) => [
      kind,
      KICKOFF - Date.parse(sendAt),
    ]);
  const edit = (body) => bodyOf(a.patch(`/rides/${ride.id}`, body));
  const cancel = () =>
    bodyOf(
      a.post(`/rides/${ride.id}/cancel`, { reason: "Ice on the mountain" }),
    );

  /** Syncs as a phone does: shows every notice, holds every reminder, and says so. */
  async function takeAll(rider) {
    const { notices, reminders } = await sync(rider);
    const [noticeIds, reminderIds] = [notices, reminders].map((list) =>
      list.map(({ id }) => id),
    );
    await bodyOf(
      rider.post("/me/notices/ack", {
        deviceToken: rider.id,
        noticeIds,
        reminderIds,
      }),
    );
  }

  async function mailedAt(time, rider) {
    clock.set(time);
    await server.services.notices.deliverDue();
    return server.mails
      .filter((mail) => mail.to === rider.email && !mail.code)
      .map((mail) => mail.subject);
  }
  const mailedAfter = (millis, rider) => mailedAt(clock.now() + millis, rider);

  test("the first join tells the organizer, and a rejoin only after ten minutes", async () => {
    const rejoinAfter = async (millis) => {
      clock.advance(millis);
      await b.leave(ride);
      await b.join(ride);
    };
    await b.join(ride);
    expect((await sync(a)).notices).toMatchObject([
      {
        kind: "join",
        rideId: ride.id,
        title: "Rider B joined Sunday loop",
        body: "1 going on Sun 7 Mar, 09:00 GMT.",
      },
    ]);
    await rejoinAfter(10 * MINUTE - 1);
    expect(await kindsFor(a)).toEqual(["join"]);
    await rejoinAfter(1);
    clock.advance(HOUR);
    await b.join(ride);
    expect(await kindsFor(a)).toEqual(["join", "join"]);
    expect(await kindsFor(b)).toEqual([]);
  });

  test("a new kickoff, route or notes tells going riders what changed, and a title does not", async () => {
    const gone = await server.signIn();
    await gone.join(ride);
    await gone.leave(ride);
    await b.join(ride);
    for (const body of [
      { title: "Renamed" },
      { kickoffLocal: "2027-03-07T10:15" },
      { stops: [PLACES.peel] },
      { notes: "Full tanks" },
    ]) {
      await edit(body);
      clock.advance(1);
    }
    const { notices, reminders } = await sync(b);
    expect(notices.map((notice) => notice.body)).toEqual([
      "Sun 7 Mar, 10:15 GMT: leaves 10:15, was 09:00.",
      "Sun 7 Mar, 10:15 GMT: the route changed, download the GPX again.",
      "Sun 7 Mar, 10:15 GMT: the notes changed.",
    ]);
    expect(reminders).toMatchObject([
      { sendAt: "2027-03-06T10:15:00.000Z" },
      { sendAt: "2027-03-07T09:15:00.000Z" },
    ]);
    expect(await sync(gone)).toEqual({ notices: [], reminders: [] });
  });

  test("a reminder keeps its id through a rejoin and a new title", async () => {
    await b.join(ride);
    const before = (await sync(b)).reminders;
    await b.leave(ride);
    expect(await remindersOf(b)).toEqual([]);
    await b.join(ride);
    await edit({ title: "Renamed" });
    expect((await sync(b)).reminders).toEqual(
      before.map((each) => ({ ...each, title: "Reminder: Renamed" })),
    );
    expect(before[0].body).toBe(
      "Planned for Sun 7 Mar, 09:00 GMT from Douglas. Open to check.",
    );
  });

  test("a reminder whose time has passed at the RSVP is skipped", async () => {
    clock.set(KICKOFF - 23 * HOUR);
    await b.join(ride);
    expect(await remindersOf(b)).toEqual([["remind1h", HOUR]]);
    expect(await mailedAfter(HOUR, b)).toEqual([]);
  });

  test("a cancel tells going riders and ends their reminders", async () => {
    await b.join(ride);
    await cancel();
    expect(await sync(b)).toMatchObject({
      notices: [
        {
          kind: "cancel",
          body: "The ride on Sun 7 Mar, 09:00 GMT is off. Ice on the mountain",
        },
      ],
      reminders: [],
    });
    await mailedAt(KICKOFF - DAY, b);
    expect(await mailedAt(KICKOFF - HOUR, b)).toEqual([
      "Canceled: Sunday loop",
    ]);
  });

  test("a notice is mailed once, when no device has acknowledged it in 30 seconds", async () => {
    await b.join(ride);
    expect(await mailedAfter(29_999, a)).toEqual([]);
    expect(await mailedAfter(1, a)).toEqual(["Rider B joined Sunday loop"]);
    expect(server.mails.at(-1).text).toContain(ride.shareUrl);

    await (await server.signIn()).join(ride);
    await takeAll(a);
    expect(await kindsFor(a)).toEqual([]);
    expect(await mailedAfter(HOUR, a)).toHaveLength(1);
  });

  test("a new kickoff and a cancel are mailed even when acknowledged", async () => {
    await b.join(ride);
    for (const step of [
      () => edit({ notes: "Quiet" }),
      () => edit({ kickoffAt: toIso(KICKOFF + HOUR) }),
      cancel,
    ]) {
      await step();
      await takeAll(b);
      await mailedAfter(MINUTE, b);
    }
    expect(await mailedAfter(0, b)).toEqual([
      "Updated: Sunday loop",
      "Canceled: Sunday loop",
    ]);
  });

  test("one rider can't acknowledge another's notice", async () => {
    await b.join(ride);
    await b.post("/me/notices/ack", {
      noticeIds: [(await sync(a)).notices[0].id],
    });
    expect(await kindsFor(a)).toEqual(["join"]);
  });

  test("a due reminder is mailed unless a signed-in device holds it", async () => {
    await b.join(ride);
    await takeAll(b);
    await b.put("/me/device", { token: b.id, platform: "ios" });
    expect(await mailedAt(KICKOFF - DAY, b)).toEqual([]);
    expect(await remindersOf(b)).toEqual([["remind1h", HOUR]]);
    await b.post("/auth/sign-out");
    expect(await mailedAt(KICKOFF - HOUR, b)).toEqual([
      "Reminder: Sunday loop",
    ]);
  });

  test("a device that holds only the old time does not stop the new reminder's mail", async () => {
    await b.join(ride);
    await takeAll(b);
    await edit({ kickoffAt: toIso(KICKOFF + HOUR) });
    await mailedAfter(MINUTE, b);
    expect(await mailedAt(KICKOFF - 23 * HOUR, b)).toEqual([
      "Updated: Sunday loop",
      "Reminder: Sunday loop",
    ]);
  });

  test("after a long stop, only a reminder that is still of use is mailed", async () => {
    await b.join(ride);
    expect(await mailedAt(KICKOFF - 30 * MINUTE, b)).toEqual([
      "Reminder: Sunday loop",
    ]);
  });

  test("a toggle that is off at send time stops both notice and mail", async () => {
    const toggle = (rider, pushEnabled) =>
      bodyOf(rider.patch("/me", { pushEnabled }));
    await b.join(ride);
    await toggle(a, { joins: false });
    await toggle(b, { changes: false, cancels: false, reminders: false });
    await edit({ notes: "Unheard" });
    expect([await kindsFor(a), await sync(b)]).toEqual([
      [],
      { notices: [], reminders: [] },
    ]);
    expect([await mailedAt(KICKOFF - DAY, a), await mailedAfter(0, b)]).toEqual(
      [[], []],
    );

    await toggle(b, { changes: true, reminders: true });
    expect(await kindsFor(b)).toEqual([]);
    await mailedAt(KICKOFF - HOUR, b);
    await cancel();
    expect(await mailedAfter(MINUTE, b)).toEqual(["Reminder: Sunday loop"]);
  });

  test("deleting an account tells its riders, and drops what named it", async () => {
    const other = await b.postRide();
    await b.join(ride);
    await a.join(other);
    await a.delete("/me");
    expect(await sync(b)).toMatchObject({
      notices: [{ kind: "cancel", rideId: ride.id }],
      reminders: [],
    });
    expect(await mailedAt(KICKOFF - HOUR, a)).toEqual([]);
  });

  test("old notices are pruned, and reminders to come are not", async () => {
    await b.join(await a.postRide({ kickoffAt: toIso(KICKOFF + 30 * DAY) }));
    clock.advance(8 * DAY);
    await server.services.notices.prune();
    expect(await server.db("notices").orderBy("sendAt").pluck("kind")).toEqual([
      "remind24h",
      "remind1h",
    ]);
  });

  test("a socket rings its own user, and whoever watches a ride", async () => {
    const organizer = await keep(openSocket(server.url, a.token));
    const guest = await keep(openSocket(server.url, "not-a-token"));
    guest.socket.emit("watch", { not: "an id" });
    guest.socket.emit("watch", ride.id);
    let edits = 0;
    await waitFor(
      async () =>
        (await edit({ title: `Edit ${++edits}` })) && guest.rings.length > 0,
    );
    expect(organizer.rings).toEqual([]);

    await b.join(ride);
    await waitFor(() => organizer.rings.length > 0);
    expect(organizer.rings).toEqual(["sync"]);
    expect(new Set(guest.rings)).toEqual(new Set([ride.id]));
  });
});
