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
    await takeAll(a);
    await rejoinAfter(10 * MINUTE - 1);
    expect(await kindsFor(a)).toEqual([]);
    await rejoinAfter(1);
    clock.advance(HOUR);
    await b.join(ride);
    expect(await kindsFor(a)).toEqual(["join"]);
    expect(await kindsFor(b)).toEqual([]);
  });

  test("a join undone before anyone heard is dropped, and starts no quiet minutes", async () => {
    await b.join(ride);
    clock.advance(5000);
    await b.leave(ride);
    expect([await kindsFor(a), await mailedAfter(MINUTE, a)]).toEqual([[], []]);
    await b.join(ride);
    expect(await mailedAfter(MINUTE, a)).toEqual([
      "Rider B joined Sunday loop",
    ]);
    await b.leave(ride);
    expect(await kindsFor(a)).toEqual([]);
    await b.join(ride);
    expect(await mailedAfter(MINUTE, a)).toHaveLength(1);
  });

  test("a notice is worded from the ride as it is when sent", async () => {
    await b.join(ride);
    clock.advance(1);
    await (await server.signIn("Rider C")).join(ride);
    await b.patch("/me", { displayName: "Renamed rider" });
    await edit({ title: "Monday loop", kickoffAt: toIso(KICKOFF + DAY) });
    expect((await sync(a)).notices).toContainEqual(
      expect.objectContaining({
        title: "Renamed rider and Rider C joined Monday loop",
        body: "2 going on Mon 8 Mar, 09:00 GMT.",
      }),
    );
  });

  test.each([
    [
      "a new kickoff",
      () => edit({ kickoffAt: toIso(KICKOFF + HOUR) }),
      /leaves 10:00[^]*Full tanks/,
    ],
    ["a cancel", () => cancel(), /is off/],
  ])(
    "%s absorbs news not yet mailed, so the last mail is true",
    async (_, step, words) => {
      await b.join(ride);
      await edit({ notes: "Full tanks" });
      clock.advance(12_000);
      await step();
      await mailedAfter(0, b);
      expect(await mailedAfter(HOUR, b)).toHaveLength(1);
      expect(server.mails.findLast(({ to }) => to === b.email).text).toMatch(
        words,
      );
      expect(await kindsFor(b)).toHaveLength(1);
    },
  );

  test("a moved kickoff is still mailed when a smaller change absorbs it", async () => {
    await b.join(ride);
    await edit({ kickoffAt: toIso(KICKOFF + HOUR) });
    await edit({ notes: "Full tanks" });
    await takeAll(b);
    expect(await mailedAfter(0, b)).toEqual(["Updated: Sunday loop"]);
  });

  test("edits in a row don't put the mail off, and no message is lost among them", async () => {
    await b.join(ride);
    for (const message of ["One", "Two", "Three", "Four", "Five"]) {
      await edit({ message });
      clock.advance(6000);
    }
    expect(await mailedAfter(0, b)).toHaveLength(1);
    expect(server.mails.findLast(({ to }) => to === b.email).text).toMatch(
      /Five[^]*Four[^]*Three[^]*Two[^]*One/,
    );
  });

  const lastMailTo = (rider) =>
    server.mails.findLast(({ to }) => to === rider.email).text;

  test.each([
    ["mailed", () => mailedAfter(MINUTE, b)],
    ["shown", () => takeAll(b)],
  ])(
    "a notice says only what changed since the last was %s",
    async (_, tell) => {
      await b.join(ride);
      await edit({
        kickoffLocal: "2027-03-07T10:30",
        message: "Frost, so later",
      });
      await tell();
      await edit({ kickoffLocal: "2027-03-07T08:00" });
      const body =
        "Now leaves 08:00, was 10:30\nSun 7 Mar, 08:00 GMT from Douglas";
      expect((await sync(b)).notices).toMatchObject([{ body }]);
      await mailedAfter(0, b);
      expect(lastMailTo(b)).toContain(`\n\n${body}\n\n`);
    },
  );

  test("a rider with no address is told of every message, or of how many more there were", async () => {
    await b.join(ride);
    await server.db("users").where({ id: b.id }).update({ email: null });
    for (let count = 1; count <= 23; count++) {
      await edit({ message: `Word ${count}` });
      await edit({ notes: `Try ${count}` });
      await mailedAfter(MINUTE, b);
    }
    const [{ body }] = (await sync(b)).notices;
    expect(body.match(/(?<=Word )\d+/g).join()).toBe(
      "23,22,21,20,19,18,17,16,15,14",
    );
    expect(body).toContain("And 13 earlier messages");
  });

  test("a sentence taken out of the notes is announced, with what is left", async () => {
    await b.join(ride);
    await edit({ notes: "Lunch is booked. Bring cash." });
    await takeAll(b);
    await edit({ notes: "Bring cash." });
    expect((await sync(b)).notices[0].body).toMatch(
      /^Something was removed from the notes\nThe notes now say: “Bring cash.”/,
    );
  });

  test("twelve joins in a minute are two mails, and none waits a minute", async () => {
    for (let count = 1; count <= 12; count++) {
      await (await server.signIn(`No. ${count}`)).join(ride);
      await mailedAfter(5000, a);
    }
    expect(await mailedAfter(0, a)).toEqual([
      "No. 1, No. 2 and 4 others joined Sunday loop",
      "No. 7, No. 8 and 4 others joined Sunday loop",
    ]);
    expect(await kindsFor(a)).toEqual(["join"]);
  });

  test("a rider is not told what changed before they joined, or after they left", async () => {
    await edit({ kickoffAt: toIso(KICKOFF + HOUR) });
    clock.advance(MINUTE);
    await b.join(ride);
    await edit({ message: "Full tanks" });
    expect((await sync(b)).notices[0].body).not.toMatch(/was 09:00/);
    await b.leave(ride);
    expect([await kindsFor(b), await mailedAfter(HOUR, b)]).toEqual([[], []]);
  });

  test("news of a ride that has finished is dropped", async () => {
    const other = await a.postRide();
    await b.join(ride);
    await b.join(other);
    await edit({ notes: "Full tanks" });
    await bodyOf(a.post(`/rides/${other.id}/cancel`));
    clock.set(KICKOFF + 3 * HOUR);
    for (const rider of [a, b]) {
      expect([await kindsFor(rider), await mailedAfter(0, rider)]).toEqual([
        [],
        [],
      ]);
    }
  });

  test("a device that has been silent for a week holds no reminder", async () => {
    await edit({ kickoffAt: toIso(KICKOFF + 5 * DAY) });
    await b.join(ride);
    await takeAll(b);
    expect(await mailedAt(KICKOFF + 4 * DAY, b)).toEqual([
      "Reminder: Sunday loop",
    ]);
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
      [
        "Now leaves 10:15, was 09:00",
        "The route changed. If you have its GPX, download it again",
        "Now arrives about 10:58, was 10:37",
        "New in the notes: “Full tanks”",
        "Sun 7 Mar, 10:15 GMT from Douglas",
      ].join("\n"),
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
      before.map((each) => ({
        ...each,
        title: each.title.replace("Sunday loop", "Renamed"),
      })),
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
      "Reminder: Sunday loop starts soon",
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
      "Reminder: Sunday loop starts soon",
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
    expect(await mailedAfter(MINUTE, b)).toEqual([
      "Reminder: Sunday loop starts soon",
    ]);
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
