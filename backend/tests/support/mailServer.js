import { once } from "node:events";
import { text } from "node:stream/consumers";
import { SMTPServer } from "smtp-server";
import { waitFor } from "./waitFor.js";

function readMail(raw, to) {
  const split = raw.indexOf("\r\n\r\n");
  const head = raw.slice(0, split).replace(/\r\n[ \t]+/g, " ");
  const header = (name) => new RegExp(`^${name}: (.*)`, "im").exec(head)?.[1];
  const body = raw.slice(split + 4).replace(/=\r\n/g, "");
  return {
    to,
    head,
    subject: header("Subject"),
    messageId: header("Message-ID"),
    text: body,
    code: /sign-in code is (\d+)/.exec(body)?.[1],
  };
}

/**
 * A real SMTP server on loopback. `mails` is what it has read. Set `accept` to
 * a function that waits or throws, to stall or refuse a mail once read, and add
 * to `unknown` the addresses to refuse for good.
 */
export async function startMailServer() {
  let smtp;
  let port = 0;
  const codesRead = new Set();
  const server = {
    mails: [],
    unknown: new Set(),
    accept: async () => {},

    async start() {
      smtp = new SMTPServer({
        disabledCommands: ["AUTH", "STARTTLS"],
        disableReverseLookup: true,
        closeTimeout: 1,
        onRcptTo: ({ address }, _session, done) =>
          done(server.unknown.has(address) ? new Error(`No ${address}`) : null),
        async onData(stream, { envelope }, done) {
          const to = envelope.rcptTo.map(({ address }) => address).join();
          server.mails.push(readMail(await text(stream), to));
          server.accept().then(() => done(), done);
        },
      });
      // A sender that is killed resets its connection.
      smtp.on("error", () => {});
      await once(smtp.listen(port, "127.0.0.1"), "listening");
      port = smtp.server.address().port;
      server.url = `smtp://127.0.0.1:${port}`;
    },

    close: () => new Promise((resolve) => smtp.close(resolve)),

    /** The next code to reach an address. */
    async codeFor(email) {
      const isNew = (mail) =>
        mail.to === email && mail.code && !codesRead.has(mail);
      const mail = await waitFor(() => server.mails.findLast(isNew));
      codesRead.add(mail);
      return mail.code;
    },
  };
  await server.start();
  return server;
}
