import { parseConnectionUrl } from "nodemailer/lib/shared";
import { FIELDS, check } from "#rules";
import {
  readDomain,
  readEmail,
  readMailHost,
  readMailPort,
  readSender,
  readSmtpUrl,
} from "./answers.js";

// On these a mail server speaks TLS from the start. On others it offers STARTTLS.
const TLS_PORTS = ["465", "2465"];

function accountOf(smtpUrl) {
  if (!smtpUrl) return { port: "587" };
  const { host, port, secure, auth } = parseConnectionUrl(smtpUrl);
  return { host, port: String(port ?? (secure ? 465 : 587)), ...auth };
}

/** Most providers send only from the account's own address. */
function ownSenderOf(smtpUrl) {
  const { user = "" } = accountOf(smtpUrl);
  return check(FIELDS.email, user).message ? "" : readSender(user);
}

/** `smtpUrl` with its user's password, which is asked for if it has none. */
async function withPassword(ask, smtpUrl, fallback) {
  const url = new URL(smtpUrl);
  if (!url.username || url.password) return smtpUrl;
  url.password = encodeURIComponent(
    await ask("Mail password (hidden)", { hidden: true, fallback }),
  );
  return url.href;
}

async function askMailAccount(ask, storedUrl) {
  const stored = accountOf(storedUrl);
  const host = await ask("Mail server (SMTP) that sends riders their codes", {
    fallback: stored.host,
    read: readMailHost,
  });
  // One provider's login is never offered to another.
  const known = host === stored.host ? stored : accountOf();
  const port = await ask("Mail port", {
    fallback: known.port,
    read: readMailPort,
  });
  const user = await ask("Mail user", { fallback: known.user });
  const url = new URL(
    known === stored && port === stored.port
      ? storedUrl
      : `${TLS_PORTS.includes(port) ? "smtps" : "smtp"}://${host}:${port}`,
  );
  Object.assign(url, { username: encodeURIComponent(user), password: "" });
  return withPassword(ask, url.href, user === known.user ? known.pass : "");
}

/**
 * Gives the `settings` that the operator wants, and the `region` to import, if
 * any. With no flags it asks for everything, offering what is `stored`. With
 * flags it asks only for what it can't do without.
 */
export default async function askOperator(ask, { flags, stored, regionName }) {
  const asksAll = Object.keys(flags).length === 0;
  function settle(flag, question, { fallback, read, optional }) {
    if (flag in flags) return read(flags[flag]);
    if (!asksAll && (fallback || optional)) return read(fallback ?? "");
    return ask(question, { fallback, read });
  }

  function settleMailAccount() {
    if ("smtp" in flags) return withPassword(ask, readSmtpUrl(flags.smtp));
    if (!asksAll && stored.SMTP_URL) return stored.SMTP_URL;
    return askMailAccount(ask, stored.SMTP_URL);
  }

  const domain = await settle("domain", "Domain that points at this server", {
    fallback: stored.PUBLIC_URL?.replace(/^https?:\/\//, ""),
    read: readDomain,
  });
  const email = await settle("email", "Your e-mail address, shown to riders", {
    fallback: stored.CONTACT_EMAIL,
    read: readEmail,
  });
  const smtpUrl = await settleMailAccount();
  const choseSender = (stored.MAIL_FROM ?? "") !== ownSenderOf(stored.SMTP_URL);
  const sender = await settle("from", "Sender of the mail (optional)", {
    fallback: choseSender ? stored.MAIL_FROM : ownSenderOf(smtpUrl),
    read: readSender,
    optional: true,
  });
  const region = await settle(
    "region",
    `Region, as an .osm.pbf file or URL [${regionName ?? "Sample region"}]`,
    { read: (answer) => answer || undefined, optional: true },
  );
  return {
    region,
    settings: {
      PUBLIC_URL: `https://${domain}`,
      CONTACT_EMAIL: email,
      SMTP_URL: smtpUrl,
      MAIL_FROM: sender,
    },
  };
}
