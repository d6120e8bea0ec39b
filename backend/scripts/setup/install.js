import { mkdir } from "node:fs/promises";
import path from "node:path";
import runChecks from "../check/index.js";
import { waitUntilReached } from "../check/reaching.js";
import listAffectedRides from "../listAffectedRides.js";
import { backUpNightly, nightlyBackupsIn } from "../operator/nightlyBackups.js";
import { hasInstallation } from "../operator/opening.js";
import keepingOwner from "../operator/keepingOwner.js";
import prepareRegion from "../prepareRegion.js";
import { sendTestMail } from "../tryMail.js";
import addSite from "./caddy.js";
import { replaceFile } from "./files.js";
import stageProgram from "./program.js";
import writeUnits from "./units.js";

async function makePrivateDir(dir) {
  await mkdir(path.dirname(dir), { recursive: true });
  await mkdir(dir, { recursive: true, mode: 0o700 });
}

async function stopForUpgrade(system, config) {
  if (hasInstallation(config)) {
    console.log("Backing up before the upgrade");
    // The old release makes a backup that it could open again. It may no longer
    // run, as after a change of Node.
    await system.backUp().catch(() => backUpNightly(config));
  }
  await system.stopServer();
}

async function startAndCheck(system, config) {
  console.log("Starting the server, and waiting for its certificate\n");
  await system.startAll();
  await waitUntilReached(config);
  if (nightlyBackupsIn(config.backupDir).length === 0)
    await system.backUp().catch(({ message }) => console.log(message));
  return runChecks(config);
}

/**
 * Sets a server up as `config` says. Each step that may refuse comes before the
 * first that touches a running server. With no `system`, it only writes files.
 * Gives whether the result `isSound`, and `notes` for the operator.
 */
export default async function install(
  { layout, config, settingsText, region },
  system,
) {
  console.log(`Sending a test mail to ${config.contactEmail}`);
  await sendTestMail(config).catch((cause) => {
    throw new Error(`${cause.message}\nNothing was installed or changed.`);
  });

  await makePrivateDir(layout.dataDir);
  await makePrivateDir(layout.backupDir);
  const { isNew } = await keepingOwner(config, () =>
    prepareRegion(config, region),
  );

  console.log(`Copying the program to ${layout.programDir}`);
  const program = await stageProgram(layout);

  console.log("Setting up Caddy, the service and its nightly backup");
  await system?.installCaddy();
  const caddyNote = await addSite(layout, config);
  if (system && program.isUpgrade) await stopForUpgrade(system, config);
  await system?.addUser(layout);
  await replaceFile(layout.settings, settingsText, 0o600);
  await writeUnits(layout, program);
  await program.putInPlace();

  const isSound = !system || (await startAndCheck(system, config));
  // Opening the ride data migrates it, so this waits until the old release has stopped.
  if (isNew) await listAffectedRides(config);
  return { isSound, notes: caddyNote ? [caddyNote] : [] };
}
