import { offerMail } from "../tryMail.js";
import { checkPublicAddress, checkServer } from "./reaching.js";
import { checkBackup, checkDisk, checkRegion } from "./storage.js";

/**
 * What a check gives when it does not fail. One that fails throws, saying what to do.
 *
 * @typedef {{ok: string} | {warn: string}} Finding
 */

async function checkMail(config) {
  if (!config.smtpUrl)
    return { warn: "None is sent. Run ride-organizer setup, or set SMTP_URL." };
  await offerMail(config);
  return {
    ok: `${new URL(config.smtpUrl).host} accepts mail from ${config.mailFrom}.`,
  };
}

const CHECKS = {
  Server: checkServer,
  "Public address": checkPublicAddress,
  Mail: checkMail,
  Region: checkRegion,
  Backup: checkBackup,
  Disk: checkDisk,
};

/** Prints a line for each check, and gives whether none failed. */
export default async function runChecks(config) {
  let isSound = true;
  for (const [name, check] of Object.entries(CHECKS)) {
    const finding = await check(config).catch(({ message }) => {
      isSound = false;
      return { FAIL: message.replace(/\s+/g, " ") };
    });
    const [[status, words]] = Object.entries(finding);
    console.log(`${status.padEnd(5)} ${`${name}:`.padEnd(16)}${words}`);
  }
  return isSound;
}
