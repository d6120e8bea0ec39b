import pLimit from "p-limit";
import { HOUR } from "#rules";
import { transact } from "../../lib/database/index.js";
import createOutbox from "../../lib/outbox.js";

const RIDES_A_MAIL = 50;

const commandOf = (name, { shareUrl }) =>
  `npm run operator -- ${name} ${shareUrl}`;

export const takeDownCommandOf = (ride) => commandOf("take-down", ride);

// Each stranger's text is one line behind a mark, so none can pass for a command.
const paragraphOf = (ride, reasons) =>
  [
    `Ride: "${ride.title}" by ${ride.organizer.displayName}`,
    ride.shareUrl,
    ...reasons.map((reason) => `> ${reason || "(No reason given)"}`),
    "To block its organizer, first:",
    `  ${commandOf("block", ride)}`,
    "To take it down:",
    `  ${takeDownCommandOf(ride)}`,
  ].join("\n");

const CLOSING =
  'Lines that start with ">" are the reporters\' own words. Run a command in the server\'s folder, with its settings. In an installed package, "npx ride-organizer" stands for "npm run operator --".\n';

/** Gathers the waiting reports into at most one mail in each hour of the clock. */
export default function createReportMail(deps) {
  const { db, clock, config, mailer, rides } = deps;
  const passes = pLimit(1);

  async function compose({ id }) {
    const reports = await db("reports")
      .where({ mailId: id })
      .orderBy(["createdAt", "id"]);
    const reported = await rides.findMany(reports.map(({ rideId }) => rideId));
    if (reported.length === 0) return null;
    const reasonsOf = (ride) =>
      reports.flatMap((each) => (each.rideId === ride.id ? each.reason : []));
    return {
      id,
      to: config.contactEmail,
      subject:
        reported.length === 1
          ? "A ride was reported"
          : `${reported.length} rides were reported`,
      text: [
        ...reported.map((ride) => paragraphOf(ride, reasonsOf(ride))),
        CLOSING,
      ].join("\n\n"),
    };
  }

  // An outbox gives up on an unknown mailbox, but this one is a setting to mend.
  const send = (mail) =>
    mailer.send(mail).catch((error) => {
      throw new Error(`To CONTACT_EMAIL: ${error.message}`);
    });
  const outbox = createOutbox({
    ...deps,
    table: "reportMails",
    mailer: { send },
    compose,
  });

  /** The hour is the mail's id, so that servers side by side make only one. */
  async function gather(trx, id) {
    await trx("reportMails").whereNull("mailAt").whereNot({ id }).delete();
    if (await trx("reportMails").first("id")) return;
    const made = await trx("reportMails")
      .insert({ id, mailAt: clock.now() })
      .onConflict("id")
      .ignore()
      .returning("id");
    if (made.length === 0) return;
    const longestWaiting = trx("reports")
      .select("rideId")
      .groupBy("rideId")
      .orderByRaw("min(??)", ["createdAt"])
      .limit(RIDES_A_MAIL);
    await trx("reports")
      .whereIn("rideId", longestWaiting)
      .update({ mailId: id });
  }

  async function deliverDue() {
    if (!config.contactEmail || !(await db("reports").first("id"))) return;
    const id = `reports-${Math.floor(clock.now() / HOUR)}`;
    await transact(db, (trx) => gather(trx, id));
    await outbox.sendDue();
    const sent = db("reportMails").select("id").whereNull("mailAt");
    await db("reports").whereIn("mailId", sent).delete();
  }

  return { deliverDue: () => passes(deliverDue), close: outbox.close };
}
