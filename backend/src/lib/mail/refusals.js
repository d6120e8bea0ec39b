// The enhanced status codes of RFC 3463. Subjects 1 and 2 are the address and
// the mailbox, but 1.7 and 1.8 blame the sender, and so does Postfix's 1.0.
const STATUS = /^\d{3}[ -]([45]\.\d+\.\d+)/;
const OF_THE_MAILBOX = /^.\.(1\.([1-46]|10)|2\.[12])$/;
const MAY_PASS = /^4|^5\.2\.2$/;

// For servers that give no such code, such as Exim. Their 550 is also the
// answer to a lost password, so only plain words about the mailbox count.
const NO_SUCH_MAILBOX =
  /no such|unknown|not (exist|found)|unroute?able|mailbox unavailable|invalid (recipient|mailbox|address)/i;
const OF_THE_SENDER = /sender|relay|auth|client|helo|host/i;

const withoutAddresses = (text) => text.replace(/\S+@\S+/g, "…");

/**
 * Whose fault a failed send is: `"noMailbox"` for an address that will never
 * take mail, `"mailbox"` for one that may later, and otherwise `"relay"`.
 */
export function faultOf({ command, response = "", responseCode }) {
  if (command !== "RCPT TO") return "relay";
  const status = STATUS.exec(response)?.[1];
  if (status) {
    if (!OF_THE_MAILBOX.test(status)) return "relay";
    return MAY_PASS.test(status) ? "mailbox" : "noMailbox";
  }
  const words = withoutAddresses(response);
  if (!NO_SUCH_MAILBOX.test(words) || OF_THE_SENDER.test(words)) return "relay";
  return responseCode >= 500 ? "noMailbox" : "mailbox";
}

/** What the log may say of a failed send. A server's words tend to quote the address. */
export function logFieldsOf(error) {
  const { code, command, responseCode, message } = error;
  const cause = faultOf(error) === "relay" ? message : "The mailbox refused it";
  return { code, command, responseCode, cause: withoutAddresses(cause) };
}
