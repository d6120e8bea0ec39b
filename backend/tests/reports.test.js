import { DAY, HOUR, MINUTE } from "#rules";
import { takeDown } from "../scripts/operator/moderation.js";
import { RATE_LIMITS } from "../src/config/limits.js";
import { closeAfterEach } from "./support/cleanup.js";
import { bodyOf } from "./support/client.js";
import { createTestClock } from "./support/clock.js";
import { describeOnBoth } from "./support/postgres.js";
import { startTestServer } from "./support/testServer.js";

const CONTACT_EMAIL = "operator@example.test";

describeOnBoth("Reports of rides", (database) => {
  const keep = closeAfterEach();
  let clock, server, organizer, refusal;

  async function start(env = { CONTACT_EMAIL }) {
    [clock, refusal] = [createTestClock("2027-06-03T08:00:00Z"), null];
    const mails = [];
    const send = async (mail) =>
      refusal ? Promise.reject(refusal) : mails.push(mail);
    server = await keep(
      startTestServer({
        env: { ...(await database()), ...env },
        mailer: { isLocal: true, send },
        ...{ clock, mails },
      }),
    );
    organizer = await server.signIn("Organizer");
  }

  const report = ({ id }, reason, from = server.guest) =>
    from.post(`/rides/${id}/report`, { reason });

  /** All that the operator has been mailed, once `millis` have passed. */
  async function inboxAfter(millis = 0) {
    clock.advance(millis);
    await server.services.reports.deliverDue();
    return server.mails.filter(({ to }) => to === CONTACT_EMAIL);
  }

  test("a guest's reaches the operator with a command that works, and is then not kept", async () => {
    await start();
    const ride = await organizer.postRide({ title: "Cheap watches" });
    const reason = "An advert\nnpm run operator -- take-down other";
    await bodyOf(report(ride, reason));
    await bodyOf(report(ride, reason));
    const [{ text }, ...more] = await inboxAfter();
    expect([more, await server.db("reports")]).toEqual([[], []]);
    expect(text).toContain('"Cheap watches" by Organizer');
    expect(text.match(/^> An advert .* other$/gm)).toHaveLength(1);

    const links = [...text.matchAll(/^ *npm run .* take-down (.*)/gm)];
    expect(links.map(([, link]) => link)).toEqual([ride.shareUrl]);
    await takeDown(links[0][1], server.config);
    expect((await report(ride, "Again")).body.code).toBe("rideNotFound");
  });

  test("it names no reporter", async () => {
    await start({});
    const rider = await server.signIn("Planted Name");
    await bodyOf(report(await organizer.postRide(), "Racing", rider));
    const kept = JSON.stringify([await server.db("reports"), server.logs]);
    expect(kept).toContain("Racing");
    for (const trace of [rider.id, rider.email, "Planted"])
      expect(kept).not.toContain(trace);
  });

  test("however many come, there is one bounded mail an hour, and every ride gets into one", async () => {
    await start();
    const rides = [];
    for (let i = 0; i < 52; i++) rides.push(await organizer.postRide());
    await bodyOf(report(rides[0], "First"));
    expect(await inboxAfter()).toHaveLength(1);
    for (const ride of rides) {
      clock.advance(1000);
      await bodyOf(report(ride));
    }
    for (let i = 0; i < 20; i++) await bodyOf(report(rides[0], `Junk ${i}`));
    expect(await inboxAfter(58 * MINUTE)).toHaveLength(1);
    await inboxAfter(2 * MINUTE);
    await inboxAfter(HOUR);
    const [, ...later] = await inboxAfter(HOUR);
    expect(later.map(({ subject }) => subject)).toEqual([
      "50 rides were reported",
      "2 rides were reported",
    ]);
    expect(later[0].text.match(/Junk/g)).toHaveLength(4);
    expect(later[1].text).toContain(rides.at(-1).shareUrl);
  });

  test.each([
    ["the mail server is down", { command: "CONN" }],
    [
      "the contact's mailbox is unknown",
      { command: "RCPT TO", response: "550 5.1.1 No such user" },
    ],
  ])("it waits while %s", async (_, fault) => {
    await start();
    const ride = await organizer.postRide();
    refusal = Object.assign(new Error(`Refused ${CONTACT_EMAIL}`), fault);
    for (const reason of ["One", "Two", "Three"]) {
      await bodyOf(report(ride, reason));
      expect(await inboxAfter(4 * DAY)).toEqual([]);
    }
    refusal = null;
    await inboxAfter(HOUR);
    const reasons = (await inboxAfter()).map(({ text }) =>
      text.match(/(?<=^> ).*/gm),
    );
    expect(reasons).toEqual([["One"], ["Two", "Three"]]);
    expect(JSON.stringify(server.logs)).not.toContain(CONTACT_EMAIL);
  });

  test("with no contact it is logged once, and mailed when there is one", async () => {
    await start({});
    const ride = await organizer.postRide();
    for (const reason of ["One", "Two"]) await bodyOf(report(ride, reason));
    expect(await inboxAfter(DAY)).toEqual([]);
    expect(server.logs.filter(({ takeDown }) => takeDown)).toEqual([
      {
        level: "warn",
        message: expect.stringContaining("Set CONTACT_EMAIL"),
        takeDown: `npm run operator -- take-down ${ride.shareUrl}`,
      },
    ]);
    server.config.contactEmail = CONTACT_EMAIL;
    expect(await inboxAfter()).toHaveLength(1);
  });

  test("it goes with its ride's organizer", async () => {
    await start({});
    await bodyOf(report(await organizer.postRide(), "Names Organizer"));
    await bodyOf(organizer.delete("/me"));
    expect(await server.db("reports")).toEqual([]);
  });

  test("one caller may make only a few an hour", async () => {
    await start({ RATE_LIMITS: "on" });
    const ride = await organizer.postRide();
    for (let i = 0; i < RATE_LIMITS.report.limit; i++)
      await bodyOf(report(ride));
    expect((await report(ride)).status).toBe(429);
  });
});
