import { MINUTE, newsOf, newsText, shareText } from "#rules";
import { bodyOf } from "./support/client.js";
import { createTestClock } from "./support/clock.js";
import {
  EDITED_AT,
  EDITED_RIDE,
  EDIT_SEQUENCES,
} from "./support/editSequences.js";
import { startTestServer } from "./support/testServer.js";

let server, organizer;
beforeAll(async () => {
  server = await startTestServer({ clock: createTestClock(EDITED_AT) });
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
  for (const edit of edits) {
    server.clock.advance(12_000);
    ride = await bodyOf(organizer.patch(`/rides/${ride.id}`, edit));
    await server.services.notices.deliverDue();
  }
  server.clock.advance(MINUTE);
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

test("a message is refused after kickoff, past 200 characters, and on a new ride", async () => {
  const ride = await organizer.postRide();
  const send = (message) => organizer.patch(`/rides/${ride.id}`, { message });
  expect((await send("x".repeat(201))).status).toBe(400);
  expect((await send(" ")).body.revision).toBe(ride.revision);
  expect(
    (await organizer.post("/rides", { ...EDITED_RIDE, message: "Hi" })).status,
  ).toBe(400);
  server.clock.set(ride.kickoffAt);
  expect((await send("Too late")).body.code).toBe("rideStarted");
});
