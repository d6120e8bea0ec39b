import nodemailer from "nodemailer";
import { DAY, MINUTE } from "#rules";
import { smtpSettingsOf } from "../src/lib/mailer.js";
import makeCertificate from "./support/certificate.js";
import { startChildServer } from "./support/childServer.js";
import { closeAfterEach, tempDirFor } from "./support/cleanup.js";
import { bodyOf } from "./support/client.js";
import { createTestClock } from "./support/clock.js";
import { startMailServer } from "./support/mailServer.js";
import { needs } from "./support/needs.js";
import { startTestServer } from "./support/testServer.js";
import { waitFor } from "./support/waitFor.js";

const PASSWORD = "p@ss/wörd #1";
const keep = closeAfterEach();

const RELAY_FAULTS = [
  ["RCPT", "554 5.7.1 <ADDRESS>: Relay access denied"],
  ["RCPT", "553 5.7.1 Sender address rejected: not owned by user"],
  ["RCPT", "550 5.4.5 Daily user sending quota exceeded"],
  ["RCPT", "550 5.1.0 Sender address rejected: User unknown"],
  ["RCPT", "550 5.1.8 Access denied, bad outbound sender"],
  ["RCPT", "550 relay not permitted"],
  ["RCPT", "550 Sender verify failed: Unrouteable address"],
  ["RCPT", "550 Administrative prohibition"],
  ["RCPT", "451 4.3.0 Temporary lookup failure"],
  ["MAIL", "530 5.7.0 Authentication required"],
  ["DATA", "554 5.7.1 Message rejected"],
];
const MAILBOX_FAULTS = [
  ["RCPT", "552 5.2.2 Mailbox full"],
  ["RCPT", "450 4.1.2 <ADDRESS>: Domain not found"],
];
const BAD_MAILBOXES = [
  ["RCPT", "550 5.1.1 <ADDRESS>: User unknown in relay recipient table"],
  ["RCPT", "556 5.1.10 Domain does not accept mail"],
  ["RCPT", "550 5.2.1 The account is disabled"],
  ["RCPT", "550 No such user here"],
];

let smtp, server, clock;

async function start(env) {
  clock = createTestClock("2027-03-01T12:00:00Z");
  server = await keep(
    startTestServer({
      clock,
      env: { SMTP_URL: smtp.url, ...env },
      codeFor: smtp.codeFor,
    }),
  );
}

function refuse(step, reply, isRefused = () => true) {
  smtp.refusalOf = (command, address) =>
    command === step && isRefused(address) && reply.replace("ADDRESS", address);
}
const mend = () => (smtp.refusalOf = () => null);
const failures = () =>
  server.logs.filter((log) => /not sent/.test(log.message));
const askForCode = (name) =>
  server.guest.post("/auth/code", { email: `${name}@example.test` });

/** Asks for a code that will fail, and waits until it has. */
async function askInVain(name) {
  const before = failures().length;
  const { status, body } = await askForCode(name);
  await waitFor(() => failures().length > before);
  return { status, body };
}

describe("a relay that refuses", () => {
  beforeEach(async () => {
    smtp = await keep(startMailServer());
    await start();
  });

  /** Cancels a ride, and gives a function that counts its rider's mails some time later. */
  async function cancelRide(step, reply) {
    const [organizer, rider] = await Promise.all([
      server.signIn(),
      server.signIn(),
    ]);
    const ride = await organizer.postRide();
    await rider.join(ride);
    refuse(step, reply);
    await bodyOf(organizer.post(`/rides/${ride.id}/cancel`));
    return async (millis) => {
      clock.advance(millis);
      await server.services.notices.deliverDue();
      return smtp.mails.filter((mail) => /^Canceled/.test(mail.subject)).length;
    };
  }

  test.each([
    ...[...RELAY_FAULTS, ...MAILBOX_FAULTS].map((fault) => [...fault, 1]),
    ...BAD_MAILBOXES.map((fault) => [...fault, 0]),
  ])(
    "after %s got %s, a cancellation arrives %i times",
    async (step, reply, count) => {
      const mailedAfter = await cancelRide(step, reply);
      expect(await mailedAfter(MINUTE)).toBe(0);
      mend();
      expect(await mailedAfter(15 * MINUTE)).toBe(count);
      expect(JSON.stringify(server.logs)).not.toContain("@");
    },
  );

  test("retries go on for days, and end with the notice's life", async () => {
    const mailedAfter = await cancelRide(...RELAY_FAULTS[0]);
    for (const millis of [MINUTE, DAY, DAY]) {
      const before = failures().length;
      await mailedAfter(millis);
      expect(failures().length).toBeGreaterThan(before);
    }
    mend();
    expect(await mailedAfter(2 * DAY)).toBe(0);
  });

  test.each([RELAY_FAULTS[0], ...RELAY_FAULTS.slice(-2)])(
    "while every %s gets %s, sign-in says so to everyone, and recovers",
    async (step, reply) => {
      const { email } = await server.signIn("Rider A", "known@example.test");
      refuse(step, reply);
      for (const name of ["first", "second"]) await askInVain(name);
      const answer = await askInVain("known");
      expect(answer).toMatchObject({
        status: 503,
        body: { code: "mailFailing" },
      });
      expect(await askInVain("stranger")).toEqual(answer);

      mend();
      await waitFor(async () => {
        clock.advance(1000);
        await server.services.auth.deliverDue();
        return smtp.mails.length === 5;
      });
      const code = await smtp.codeFor(email);
      await bodyOf(server.guest.post("/auth/verify", { email, code }));
      expect((await askForCode("stranger")).status).toBe(202);
    },
  );

  test("with no mail left to try, the verdict lapses", async () => {
    refuse(...RELAY_FAULTS[0]);
    for (const name of ["first", "second"]) await askInVain(name);
    mend();
    clock.advance(11 * MINUTE);
    expect((await askForCode("third")).status).toBe(202);
  });

  test("bad mailboxes, and one address that the relay won't take, change no answer", async () => {
    for (const [i, fault] of [...BAD_MAILBOXES, ...MAILBOX_FAULTS].entries()) {
      refuse(...fault);
      expect((await askInVain(`bad-${i}`)).status).toBe(202);
    }
    refuse(...RELAY_FAULTS[0], (address) => address.startsWith("barred"));
    for (let i = 0; i < 3; i++)
      expect((await askInVain("barred")).status).toBe(202);
    await server.signIn();
  });

  test("old mail that stays stuck doesn't stop sign-in", async () => {
    refuse(...RELAY_FAULTS[0], (address) => address.startsWith("barred"));
    for (const name of ["barred-a", "barred-b"]) {
      await askInVain(name);
      await server.signIn();
    }
    clock.advance(MINUTE);
    await server.services.auth.deliverDue();
    expect(failures()).toHaveLength(4);
    await server.signIn();
  });
});

describe("a relay that can't be used", () => {
  const complaint = () =>
    waitFor(() =>
      server.logs.find((log) => /SMTP_URL can't/.test(log.message)),
    );

  test("is reported at the start, and sign-in recovers unprompted", async () => {
    smtp = await keep(startMailServer());
    await smtp.close();
    await start();
    expect((await complaint()).cause).toContain("ECONNREFUSED");
    expect((await server.guest.get("/health")).status).toBe(200);
    expect((await askInVain("first")).status).toBe(503);

    await smtp.start();
    clock.advance(DAY);
    await waitFor(() =>
      server.logs.some((log) => /works again/.test(log.message)),
    );
    await server.signIn();
  });

  test("for a wrong password is reported without the password", async () => {
    smtp = await keep(startMailServer({ password: "right" }));
    await start({ SMTP_URL: smtp.url.replace("right", "mistyped") });
    expect(await complaint()).toMatchObject({ code: "EAUTH" });
    expect((await askInVain("first")).status).toBe(503);
    expect(JSON.stringify(server.logs)).not.toContain("mistyped");
  });
});

needs("openssl")("a password", () => {
  const withCertificate = async () => makeCertificate(await tempDirFor(keep));

  test.each([false, true])(
    "goes over TLS (from the first byte: %s)",
    async (secure) => {
      const certificate = await withCertificate();
      smtp = await keep(
        startMailServer({ password: PASSWORD, certificate, secure }),
      );
      const child = await keep(
        startChildServer(smtp, {
          DATA_DIR: await tempDirFor(keep),
          NODE_EXTRA_CA_CERTS: certificate.certFile,
        }),
      );
      await child.signIn();
      expect(new Set(smtp.logins.map((login) => login.encrypted))).toEqual(
        new Set([true]),
      );
    },
  );

  test("is not given to a server whose certificate is unknown", async () => {
    smtp = await keep(
      startMailServer({
        password: PASSWORD,
        certificate: await withCertificate(),
      }),
    );
    await start();
    await askInVain("first");
    expect(smtp.logins).toEqual([]);
  });

  test.each([
    "",
    "?requireTLS=false",
    "?ignoreTLS=true",
    "?opportunisticTLS=true",
  ])(
    "is not given in clear to another machine, with the options '%s'",
    async (options) => {
      smtp = await keep(startMailServer({ password: PASSWORD }));
      const url = smtp.url + options;
      // The settings for a distant host, used on the server here.
      const distant = smtpSettingsOf(
        url.replace("127.0.0.1", "mail.example.test"),
      );
      await expect(
        nodemailer.createTransport({ ...distant, url }).verify(),
      ).rejects.toMatchObject({ code: "ETLS" });
      expect(smtp.logins).toEqual([]);
    },
  );

  test("may go in clear on loopback", async () => {
    smtp = await keep(startMailServer({ password: PASSWORD }));
    await start();
    await server.signIn();
    expect(smtp.logins).toContainEqual({ encrypted: false });
  });
});
