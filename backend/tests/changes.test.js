import {
  MINUTE,
  completionTimeOf,
  finishTimeOf,
  newsOf,
  newsText,
  shareText,
} from "#rules";
import { PLACES, bodyOf } from "./support/client.js";
import { createTestClock } from "./support/clock.js";
import {
  EDITED_AT,
  EDITED_RIDE,
  EDIT_SEQUENCES,
} from "./support/editSequences.js";
import { startTestServer } from "./support/testServer.js";

let server, organizer, isMailHeld;
beforeAll(async () => {
  const mails = [];
  async function send(mail) {
    if (isMailHeld) throw new Error("The relay is down");
    mails.push(mail);
  }
  server = await startTestServer({
    clock: createTestClock(EDITED_AT),
    mails,
    mailer: { isLocal: true, send },
  });
  organizer = await server.signIn();
});
afterAll(() => server.close());

const textOfPage = (html) =>
  html
    .split("<body>")[1]
    .replace(/<[^>]+>/g, "")
    .replace(/&lt;/g, "<")
    .replace(/&gt;/g, ">")
    .replace(/&amp;/g, "&");

const escaped = (line) => line.replace(/[.*+?^${}()|[\]\\]/g, "\\$&");

// The app's own screen is held to the same table in the app's tests.
test.each(EDIT_SEQUENCES)("when the organizer %s", async (_, edits, lines) => {
  let ride = await organizer.postRide(EDITED_RIDE);
  const rider = await server.signIn();
  await rider.join(ride);
  isMailHeld = true;
  for (const edit of edits) {
    server.clock.advance(12_000);
    ride = await bodyOf(organizer.patch(`/rides/${ride.id}`, edit));
  }
  await server.services.notices.deliverDue();
  isMailHeld = false;
  server.clock.advance(5 * MINUTE);
  await server.services.notices.deliverDue();

  const link = (path) => bodyOf(server.guest.get(`${path}/${ride.shareSlug}`));
  const { notices } = await bodyOf(rider.get("/me/notices"));
  const mail = server.mails.findLast(
    ({ to, code }) => to === rider.email && !code,
  );
  expect(newsOf(ride).map(newsText)).toEqual(lines);
  expect(newsOf(await link("/public/rides")).map(newsText)).toEqual(lines);
  expect(JSON.stringify(ride)).not.toContain("555 0100");
  if (lines.length === 0) {
    expect([notices, mail]).toEqual([[], undefined]);
    return;
  }
  const inOrder = expect.stringMatching(
    new RegExp(lines.map(escaped).join("[^]*")),
  );
  expect({
    page: textOfPage(await link("/r")),
    notices: notices.map(({ body }) => body),
    mail: mail.text,
    shared: shareText(ride, { update: true }),
  }).toEqual({
    page: inOrder,
    notices: [inOrder],
    mail: inOrder,
    shared: inOrder,
  });
});

test("a message is refused past 200 characters, and on a new ride", async () => {
  const ride = await organizer.postRide();
  const send = (message) => organizer.patch(`/rides/${ride.id}`, { message });
  expect((await send("x".repeat(201))).status).toBe(400);
  expect((await send(" ")).body.revision).toBe(ride.revision);
  expect(
    (await organizer.post("/rides", { ...EDITED_RIDE, message: "Hi" })).status,
  ).toBe(400);
});

test.each([
  ["its completion", 0, completionTimeOf],
  ["the end of a timetable with long pauses", 300, finishTimeOf],
])(
  "after kickoff a message, and nothing else, can be sent until %s",
  async (_, pauseMinutes, endOf) => {
    const ride = await organizer.postRide({
      stops: [{ ...PLACES.peel, pauseMinutes }],
    });
    const rider = await server.signIn();
    await rider.join(ride);
    const edit = (body, as = organizer) => as.patch(`/rides/${ride.id}`, body);
    const message = "Puncture, 30 minutes late";
    server.clock.set(endOf(ride) - 1);
    expect((await edit({ message, notes: "" })).body.code).toBe("rideStarted");
    expect((await edit({ message }, rider)).status).toBe(403);
    const sent = await bodyOf(edit({ message, requestId: "once" }));
    expect(sent.changes).toMatchObject([{ message }]);

    server.clock.advance(MINUTE);
    expect((await edit({ message, requestId: "once" })).body.changes).toEqual(
      sent.changes,
    );
    expect((await edit({ message })).status).toBe(409);
    await server.services.notices.deliverDue();
    expect(
      server.mails.findLast(({ to }) => to === rider.email).text,
    ).toContain(message);
    expect((await bodyOf(rider.get("/me/notices"))).notices).toMatchObject([
      { body: `From the organizer: “${message}”` },
    ]);
  },
);
