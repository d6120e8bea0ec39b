import { Readable } from "node:stream";
import { promisify } from "node:util";
import nodemailer from "nodemailer";
import parseAddresses from "nodemailer/lib/addressparser";
import SMTPConnection from "nodemailer/lib/smtp-connection";
import { PRODUCT_NAME } from "#rules";
import { envelopeOf, smtpSettingsOf } from "../src/lib/mailer.js";
import { newId } from "../src/utils/ids.js";

/** Each pattern is tried on nodemailer's code, command and message, in that order. */
const CAUSES = [
  [
    /^E(NO)?AUTH/,
    "refused the user or the password. Check both: some providers want an app password",
  ],
  [/^EDNS/, "was not found. Check its name"],
  [/ECONNREFUSED/, "refused the connection. Check its name and port"],
  [
    /^ETIMEDOUT/,
    "did not answer. Check its port, and that your host lets mail out on it",
  ],
  [
    /^\w+ MAIL FROM/,
    "refused the sender. Give one that the account may send as (--from, or MAIL_FROM)",
  ],
  [
    /^\w+ RCPT TO/,
    "refused mail to your address. Check it, the login and the sender (--from, or MAIL_FROM)",
  ],
  [
    /^\w+ DATA/,
    "refused the mail. Check that the account may send, and as this sender (--from, or MAIL_FROM)",
  ],
  [
    /certificate/i,
    "has a certificate that can't be trusted. Check its name, or set NODE_EXTRA_CA_CERTS",
  ],
  [
    /TLS|SSL/,
    "offers no encryption that works on this port. Try 465 (smtps://) or 587 (smtp://)",
  ],
  [/^/, "can't be used. Check its name and port"],
];

/** Runs `work(transport)`, and words a failure for the operator. */
async function withTransport({ smtpUrl }, work) {
  const transport = nodemailer.createTransport(smtpSettingsOf(smtpUrl));
  try {
    await work(transport);
  } catch (cause) {
    const { code, command, message } = cause;
    const [, words] = CAUSES.find(([pattern]) =>
      pattern.test(`${code} ${command} ${message}`),
    );
    throw new Error(
      `The mail server ${new URL(smtpUrl).host} ${words}. (${message.replace(/\s+/g, " ").trim()})`,
      { cause },
    );
  } finally {
    transport.close();
  }
}

export function sendTestMail(config) {
  const mail = {
    id: newId(),
    to: config.contactEmail,
    subject: `A test from ${PRODUCT_NAME}`,
    text: `This mail account works, so riders at ${config.publicUrl} will get their sign-in codes.\n\nIf this went to spam, so will those. Ask your mail provider about SPF and DKIM.\n`,
  };
  return withTransport(config, (transport) =>
    transport.sendMail(envelopeOf(mail, config)),
  );
}

// nodemailer has no call that stops after the sender and the recipient. By its own
// calls we could only hang up in mid-mail, which SMTP forbids and servers log as a fault.
class EnvelopeOnlyConnection extends SMTPConnection {
  _sendCommand(command, ...rest) {
    super._sendCommand(command === "DATA" ? "NOOP" : command, ...rest);
  }
}

/**
 * Logs in and offers a mail to the operator, but sends none. So it proves the
 * sender too, and a monitor fills no inbox.
 */
export const offerMail = (config) =>
  withTransport(config, ({ transporter }) => {
    const connection = new EnvelopeOnlyConnection(transporter.options);
    const call = (step, ...args) =>
      promisify(connection[step]).call(connection, ...args);
    const [{ address: from }] = parseAddresses(config.mailFrom);
    async function offer(onAccepted) {
      await call("connect");
      const login = transporter.getAuth();
      if (login && connection.allowsAuth) await call("login", login);
      const text = new Readable({ read: onAccepted });
      await call("send", { from, to: config.contactEmail ?? from }, text);
    }
    return new Promise((resolve, reject) => {
      connection.on("error", reject);
      connection.on("end", () => reject(new Error("Connection closed")));
      offer(resolve).catch(reject);
    }).finally(() => {
      connection.quit();
      connection.close();
    });
  });
