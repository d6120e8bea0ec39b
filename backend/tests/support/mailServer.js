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
 * a function that waits or throws, to stall or refuse a mail once read. Set
 * `refusalOf(command, address)` to give a reply such as "550 5.1.1 No such user"
 * to a "MAIL", a "RCPT" or a "DATA". With a `password` it needs a login, and
 * lists each one in `logins`. With a `certificate` it offers STARTTLS, or speaks
 * only TLS if `secure`.
 */
export async function startMailServer({ password, certificate, secure } = {}) {
  let smtp;
  let port = 0;
  const codesRead = new Set();
  function errorOf(command, address) {
    const reply = server.refusalOf(command, address);
    return (
      reply &&
      Object.assign(new Error(reply.slice(4)), {
        responseCode: parseInt(reply),
      })
    );
  }
  const server = {
    mails: [],
    logins: [],
    refusalOf: () => null,
    accept: async () => {},

    async start() {
      smtp = new SMTPServer({
        disabledCommands: [
          !password && "AUTH",
          !certificate && "STARTTLS",
        ].filter(Boolean),
        ...certificate,
        secure,
        allowInsecureAuth: true,
        disableReverseLookup: true,
        closeTimeout: 1,
        onAuth(login, session, done) {
          server.logins.push({ encrypted: Boolean(session.secure) });
          if (login.password === password) done(null, { user: login.username });
          else done(new Error("Wrong password"));
        },
        onMailFrom: ({ address }, _session, done) =>
          done(errorOf("MAIL", address)),
        onRcptTo: ({ address }, _session, done) =>
          done(errorOf("RCPT", address)),
        async onData(stream, { envelope }, done) {
          const to = envelope.rcptTo.map(({ address }) => address).join();
          const mail = readMail(await text(stream), to);
          const refusal = errorOf("DATA", to);
          if (refusal) return done(refusal);
          server.mails.push(mail);
          server.accept().then(() => done(), done);
        },
      });
      // A sender that is killed resets its connection.
      smtp.on("error", () => {});
      await once(smtp.listen(port, "127.0.0.1"), "listening");
      port = smtp.server.address().port;
      const login = password ? `club:${encodeURIComponent(password)}@` : "";
      server.url = `${secure ? "smtps" : "smtp"}://${login}127.0.0.1:${port}`;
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
