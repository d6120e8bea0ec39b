import { readFile, readdir } from "node:fs/promises";
import path from "node:path";
import { jest } from "@jest/globals";
import { DAY, HOUR, MINUTE, toIso } from "#rules";
import createMailer from "../src/lib/mailer.js";
import { closeAfterEach, tempDirFor } from "./support/cleanup.js";
import { bodyOf } from "./support/client.js";
import { createTestClock } from "./support/clock.js";
import { startMailServer } from "./support/mailServer.js";
import { describeOnBoth } from "./support/postgres.js";
import { startTestServer } from "./support/testServer.js";
import { waitFor } from "./support/waitFor.js";

const KICKOFF = Date.parse("2027-03-07T09:00:00Z");
const keep = closeAfterEach();

test("with no mail server, mail lands in a folder and the code on stdout", async () => {
  const dataDir = await tempDirFor(keep);
  const print = jest.spyOn(console, "log").mockImplementation(() => {});
  const mailer = createMailer({
    dataDir,
    mailFrom: "rides@localhost",
    publicUrl: "http://localhost",
  });
  await mailer.send({
    id: "1",
    to: "rider-a@example.test",
    subject: "Code",
    text: "It is 123456",
    code: "123456",
  });
  expect(print.mock.calls).toEqual([
    ["Sign-in code for rider-a@example.test: 123456"],
  ]);
  print.mockRestore();
  const [name] = await readdir(path.join(dataDir, "mail"));
  expect(await readFile(path.join(dataDir, "mail", name), "utf8")).toMatch(
    /To: rider-a@example.test.*It is 123456/s,
  );
});

describeOnBoth("With the app closed, through SMTP", (database) => {
  let smtp, clock, env, server, a, b, ride;
  const start = () =>
    keep(startTestServer({ clock, env, codeFor: smtp.codeFor }));

  beforeEach(async () => {
    smtp = await keep(startMailServer());
    clock = createTestClock(KICKOFF - 25 * HOUR);
    env = {
      ...(await database()),
      DATA_DIR: await tempDirFor(keep),
      SMTP_URL: smtp.url,
    };
    server = await start();
    a = await server.signIn("Rider A");
    b = await server.signIn("Rider B");
    ride = await a.postRide({
      title: "Sunday loop",
      kickoffAt: toIso(KICKOFF),
    });
  });

  const mailsTo = (rider) =>
    smtp.mails.filter((mail) => mail.to === rider.email && !mail.code);
  async function mailedAt(time, rider) {
    clock.set(time);
    await server.services.notices.deliverDue();
    return mailsTo(rider).map((mail) => mail.subject);
  }
  const mailedAfter = (millis, rider) => mailedAt(clock.now() + millis, rider);
  const moveKickoff = (time) =>
    bodyOf(a.patch(`/rides/${ride.id}`, { kickoffAt: toIso(time) }));
  const UPDATED = "Updated: Sunday loop";
  const REMINDER = "Reminder: Sunday loop";

  test("check 6: the organizer hears of a join within a minute, unprompted", async () => {
    await b.join(ride);
    clock.advance(30_000);
    const mail = await waitFor(() => mailsTo(a)[0]);
    expect(mail.subject).toBe("Rider B joined Sunday loop");
    expect(mail.text).toContain(ride.shareUrl);
  });

  test("check 7: a rider hears of a new kickoff, and the reminders move", async () => {
    await b.join(ride);
    await moveKickoff(KICKOFF + 2 * HOUR);
    expect(await mailedAfter(0, b)).toEqual([UPDATED]);
    expect(mailsTo(b)[0].text).toContain("leaves 11:00, was 09:00");
    expect(await mailedAt(KICKOFF - 22 * HOUR - 1, b)).toEqual([UPDATED]);
    expect(await mailedAfter(1, b)).toEqual([UPDATED, REMINDER]);
  });

  test("check 8: a rider hears of a cancel, and of nothing after it", async () => {
    await b.join(ride);
    await a.post(`/rides/${ride.id}/cancel`, { reason: "Ice" });
    for (const time of [clock.now(), KICKOFF - DAY, KICKOFF - HOUR]) {
      expect(await mailedAt(time, b)).toEqual(["Canceled: Sunday loop"]);
    }
  });

  test("check 9: reminders come at 24 hours and at 1 hour", async () => {
    await b.join(ride);
    const counts = [];
    for (const ahead of [DAY + 1, DAY, HOUR + 1, HOUR, 0]) {
      counts.push((await mailedAt(KICKOFF - ahead, b)).length);
    }
    expect(counts).toEqual([0, 1, 1, 2, 2]);
  });

  test("a rejoin, two moves and restarts at send time give one reminder of each kind", async () => {
    const last = KICKOFF + 3 * HOUR;
    await b.join(ride);
    await b.leave(ride);
    await b.join(ride);
    await moveKickoff(KICKOFF + HOUR);
    await moveKickoff(last);
    const rows = await server
      .db("notices")
      .whereRaw("kind like 'remind%'")
      .orderBy("sendAt");
    expect(rows).toMatchObject([
      { kind: "remind24h", sendAt: last - DAY },
      { kind: "remind1h", sendAt: last - HOUR },
    ]);

    for (const lead of [DAY, HOUR]) {
      for (const kickoff of [KICKOFF, KICKOFF + HOUR, last, last]) {
        clock.set(kickoff - lead);
        await server.close();
        server = await start();
        await server.services.notices.deliverDue();
      }
    }
    expect(await mailedAt(last, b)).toEqual([
      UPDATED,
      REMINDER,
      `${REMINDER} starts soon`,
    ]);
    for (const mail of mailsTo(b).slice(1))
      expect(mail.text).toContain("Sun 7 Mar, 12:00 GMT");
  });

  test("mail for a dead server waits, and goes when it is back", async () => {
    const email = "rider-c@example.test";
    await smtp.close();
    await b.join(ride);
    await bodyOf(server.guest.post("/auth/code", { email }));
    await waitFor(() => server.logs.length > 0);
    expect(await mailedAfter(MINUTE, a)).toEqual([]);

    await smtp.start();
    expect(await mailedAfter(3 * MINUTE, a)).toEqual([
      "Rider B joined Sunday loop",
    ]);
    await server.services.auth.deliverDue();
    await bodyOf(
      server.guest.post("/auth/verify", {
        email,
        code: await smtp.codeFor(email),
      }),
    );
  });

  test("a stalled mail server delays no request", async () => {
    let release;
    const stall = new Promise((resolve) => (release = resolve));
    smtp.accept = () => stall;
    await bodyOf(server.guest.post("/auth/code", { email: b.email }));
    await smtp.codeFor(b.email);
    await b.join(ride);
    await moveKickoff(KICKOFF + HOUR);
    expect(server.logs).toEqual([]);
    release();
  });

  test("an address refused for good is not retried, and not logged", async () => {
    smtp.refusalOf = (command, to) =>
      command === "RCPT" && `550 5.1.1 <${to}>: User unknown`;
    await b.join(ride);
    await mailedAfter(MINUTE, a);
    smtp.refusalOf = () => null;
    expect(await mailedAfter(30 * MINUTE, a)).toEqual([]);
    expect(server.logs).toMatchObject([{ responseCode: 550 }]);
    expect(JSON.stringify(server.logs)).not.toContain(a.email);
  });

  test("a title can't add a mail header", async () => {
    await b.join(
      await a.postRide({ title: "Hi\r\nBcc: rider-c@example.test" }),
    );
    expect(await mailedAfter(MINUTE, a)).toEqual([
      "Rider B joined Hi Bcc: rider-c@example.test",
    ]);
    expect(mailsTo(a)[0].head).not.toMatch(/^Bcc/im);
    expect(mailsTo(a)[0].head).toContain("text/plain");
  });
});
