import { existsSync } from "node:fs";
import { parseArgs } from "node:util";
import { COMMANDS } from "./operator/index.js";
import readSettings from "./readSettings.js";
import serve from "./serve.js";
import { layoutUnder } from "./setup/layout.js";

/** Commands that choose for themselves which settings to read. The server has no need of their code. */
const SERVICE_COMMANDS = {
  setup: {
    usage:
      "setup [--domain NAME] [--email ADDRESS] [--smtp URL] [--from ADDRESS] [--region FILE_OR_URL] [--root DIR]",
    summary:
      "Put this Debian or Ubuntu server online, asking for what it needs; --root only writes the files, under DIR",
    run: async (args) => (await import("./setup/index.js")).default(args),
  },
  check: {
    usage: "check",
    summary:
      "Check the server, its address, mail, region, backup and disk; exits with 1 if one fails",
    async run(args) {
      if (args.length > 0) throw new Error("Usage: check");
      const { settings } = layoutUnder("/");
      const config = readSettings(existsSync(settings) && settings);
      const { default: runChecks } = await import("./check/index.js");
      if (!(await runChecks(config))) process.exitCode = 1;
    },
  },
};

const USAGE = [
  [
    "[--region FILE_OR_URL]",
    "Serve, first importing an .osm.pbf extract if one is named",
  ],
  ...Object.values({ ...SERVICE_COMMANDS, ...COMMANDS }).map(
    ({ usage, summary }) => [usage, summary],
  ),
]
  .map(([usage, summary]) => `ride-organizer ${usage}\n    ${summary}`)
  .join("\n");

export default async function runCommandLine(args) {
  if (args.includes("--help") || args.includes("-h")) return console.log(USAGE);
  const [name, ...rest] = args;
  if (Object.hasOwn(SERVICE_COMMANDS, name))
    return SERVICE_COMMANDS[name].run(rest);
  if (Object.hasOwn(COMMANDS, name))
    return COMMANDS[name].run(rest, readSettings());
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: { region: { type: "string" } },
  });
  if (positionals.length > 0)
    throw new Error(`Unknown command "${positionals[0]}".\n\n${USAGE}`);
  await serve(readSettings(), values.region);
}
