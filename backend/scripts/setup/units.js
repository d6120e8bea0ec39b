import { PRODUCT_NAME } from "#rules";
import { WRITTEN_BY_SETUP, replaceFile } from "./files.js";
import { SERVICE } from "./layout.js";

const quoted = (word) => (word.includes(" ") ? `"${word}"` : word);
const wordsOf = (words) => words.map(quoted).join(" ");
const assignmentsOf = (env) =>
  wordsOf(Object.entries(env).map((pair) => pair.join("=")));

const serviceSection = (layout, { command, env }, args, writable) => `[Service]
User=${SERVICE}
WorkingDirectory=${layout.dataDir}
Environment=${assignmentsOf({ NODE_ENV: "production", ...env })}
EnvironmentFile=${layout.settings}
ExecStart=${wordsOf([...command, ...args])}
UMask=0077
NoNewPrivileges=yes
ProtectSystem=strict
ReadWritePaths=${wordsOf(writable)}
ProtectHome=yes
PrivateTmp=yes`;

const serverUnit = (layout, program) => `${WRITTEN_BY_SETUP}
[Unit]
Description=${PRODUCT_NAME}
After=network-online.target
Wants=network-online.target

${serviceSection(layout, program, [], [layout.dataDir])}
Restart=on-failure
RestartSec=3
KillMode=mixed
TimeoutStopSec=60

[Install]
WantedBy=multi-user.target
`;

// SQLite writes an index beside a database even to read it, so the data's folder is writable too.
const backupUnit = (layout, program) => `${WRITTEN_BY_SETUP}
[Unit]
Description=${PRODUCT_NAME}'s nightly backup

${serviceSection(layout, program, ["nightly-backup"], [layout.dataDir, layout.backupDir])}
Type=oneshot
Nice=10
`;

const BACKUP_TIMER = `${WRITTEN_BY_SETUP}
[Unit]
Description=${PRODUCT_NAME}'s nightly backup

[Timer]
OnCalendar=*-*-* 04:10:00
Persistent=true

[Install]
WantedBy=timers.target
`;

const commandScript = (layout, { command, env }) => `#!/bin/sh
${WRITTEN_BY_SETUP}
export ${assignmentsOf({ SETTINGS_FILE: layout.settings, ...env })}
exec ${wordsOf(command)} "$@"
`;

/** Writes all that starts the program: systemd's units, and the operator's command. */
export default async function writeUnits(layout, program) {
  await replaceFile(layout.serverUnit, serverUnit(layout, program));
  await replaceFile(layout.backupUnit, backupUnit(layout, program));
  await replaceFile(layout.backupTimer, BACKUP_TIMER);
  await replaceFile(layout.command, commandScript(layout, program), 0o755);
}
