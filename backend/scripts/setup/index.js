import path from "node:path";
import { parseArgs } from "node:util";
import dotenv from "dotenv";
import { PRODUCT_NAME } from "#rules";
import { loadConfig } from "../../src/config/settings.js";
import { currentRegionDir } from "../../src/region/files.js";
import { hasInstallation } from "../operator/opening.js";
import { descriptionOf } from "../region/manifest.js";
import { WRITTEN_BY_SETUP, textIn } from "./files.js";
import install from "./install.js";
import { layoutUnder } from "./layout.js";
import askOperator from "./questions.js";
import withSettings from "./settingsFile.js";
import { requireRootAndSystemd, systemOf } from "./system.js";
import openTerminal from "./terminal.js";

const FLAGS = Object.fromEntries(
  ["domain", "email", "smtp", "from", "region", "root"].map((name) => [
    name,
    { type: "string" },
  ]),
);

/** Taking over a server whose data is elsewhere would start it again with none. */
function requireNoOtherServer(layout, stored) {
  if (textIn(layout.serverUnit)?.startsWith(WRITTEN_BY_SETUP) === false) {
    throw new Error(
      `Setup did not write ${layout.serverUnit}. To let it take over, stop that service, have its data in ${layout.dataDir} and its settings in ${layout.settings}, and remove the unit.`,
    );
  }
  for (const [name, dir] of Object.entries(foldersOf(layout))) {
    if (!stored[name] || path.resolve(stored[name]) === dir) continue;
    throw new Error(
      `${layout.settings} sets ${name} to ${stored[name]}, and setup uses ${dir}. Move the folder there, or make that a link to it, and remove the line.`,
    );
  }
}

const foldersOf = ({ dataDir, backupDir }) => ({
  DATA_DIR: dataDir,
  BACKUP_DIR: backupDir,
});

/** Settles what is to be installed, from the flags, the stored settings and the operator. It writes nothing. */
export async function planSetup(layout, flags, ask) {
  const storedText = textIn(layout.settings);
  const stored = dotenv.parse(storedText ?? "");
  requireNoOtherServer(layout, stored);
  const regionDir = currentRegionDir(layout.dataDir);
  const regionName = regionDir && (await descriptionOf(regionDir))?.name;
  const { settings, region } = await askOperator(ask, {
    flags,
    stored,
    regionName,
  });
  const { PORT, INIT_CWD } = process.env;
  const settingsText = withSettings(storedText, {
    ...settings,
    ...foldersOf(layout),
    ...(PORT && PORT !== "0" && { PORT }),
  });
  const config = loadConfig({ ...dotenv.parse(settingsText), INIT_CWD });
  return { layout, config, settingsText, region };
}

function notesOnTrialData(config) {
  const dataDir = path.join(config.workDir, "data");
  if (hasInstallation(config) || !hasInstallation({ dataDir })) return [];
  return [
    `The rides in ${dataDir} were not brought along. To bring them:\n  npx ride-organizer backup trial.sqlite\n  sudo ride-organizer restore trial.sqlite`,
  ];
}

export default async function setUp(args) {
  const { root, ...flags } = parseArgs({ args, options: FLAGS }).values;
  if (root === "") throw new Error("Give --root a folder.");
  const isLive = root === undefined;
  if (isLive) requireRootAndSystemd();
  // The service's user and Caddy's must be able to read what root writes.
  process.umask(0o022);

  const layout = layoutUnder(
    path.resolve(process.env.INIT_CWD ?? "", root ?? "/"),
  );
  const { ask, close } = openTerminal();
  const plan = await planSetup(layout, flags, ask).finally(close);
  const { config } = plan;

  const system = systemOf(process.env);
  const conflicts = await system.portConflicts(
    config,
    isLive && (await system.serverPid()),
  );
  if (isLive && conflicts.length > 0)
    throw new Error(
      `${conflicts.join("\n")}\nNothing was installed or changed.`,
    );

  const trialNotes = notesOnTrialData(config);
  const { isSound, notes } = await install(plan, isLive ? system : null);
  for (const note of [...conflicts, ...notes, ...trialNotes])
    console.log(`\n${note}`);

  const address = `${config.publicUrl}/app/`;
  if (!isSound) {
    throw new Error(
      `\n${PRODUCT_NAME} is installed for ${address}, but a check failed. Mend that, then run: sudo ride-organizer check`,
    );
  }
  console.log(
    isLive
      ? `\n${PRODUCT_NAME} is at ${address}`
      : `\nThe files for ${address} are under ${root}. No user was made, and nothing was started.`,
  );
}
