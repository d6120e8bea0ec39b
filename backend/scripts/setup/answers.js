import { isIP } from "node:net";
import { FIELDS, PRODUCT_NAME, check, reachOfUrl } from "#rules";

function refuseAnswer(wanted, flag, answer) {
  const given = answer ? `, not ${JSON.stringify(answer)}` : "";
  throw new Error(`Give ${wanted} (${flag})${given}.`);
}

/** "rides.example.org", from that or from a pasted address. A port is kept. */
export function readDomain(answer) {
  const address = `https://${answer.replace(/^https?:\/\//i, "")}`;
  const url = URL.canParse(address) && new URL(address);
  const isName =
    url &&
    url.href === `${url.origin}/` &&
    /^[a-z\d][a-z\d-]*(\.[a-z\d-]+)*$/.test(url.hostname) &&
    // Caddy gets no certificate for a bare address that browsers would trust.
    !(isIP(url.hostname) && reachOfUrl(url.origin) === "internet");
  if (isName) return url.host;
  refuseAnswer("a domain like rides.example.org", "--domain", answer);
}

export function readEmail(answer) {
  const { value, message } = check(FIELDS.email, answer);
  if (!message) return value;
  refuseAnswer("your address, like you@example.org", "--email", answer);
}

/** The address may hold a password, so no message repeats it. */
export function readSmtpUrl(answer) {
  const url = URL.canParse(answer) && new URL(answer);
  const isWhole = url && url.hostname && !url.hash && url.pathname.length < 2;
  if (isWhole && /^smtps?:$/.test(url.protocol)) return answer;
  throw new Error(
    "Give --smtp an address like smtps://USER:PASSWORD@mail.example.org, with the user and the password percent-encoded. Or leave it out, and be asked for each as it is.",
  );
}

export function readMailHost(answer) {
  if (/^([\w.-]+|\[[\da-f:]+\])$/i.test(answer)) return answer;
  refuseAnswer("the mail server's name, like smtp.example.org", "--smtp");
}

export function readMailPort(answer) {
  if (/^[1-9]\d*$/.test(answer) && Number(answer) <= 65535) return answer;
  refuseAnswer("the mail server's port, like 465 or 587", "--smtp", answer);
}

/** Mail from a bare address is given the product's name. */
export const readSender = (answer) =>
  check(FIELDS.email, answer).message ? answer : `${PRODUCT_NAME} <${answer}>`;
