import { parseArgs } from "node:util";
import { COMMANDS } from "./operator/index.js";
import readSettings from "./readSettings.js";
import serve from "./serve.js";

const USAGE = [
  [
    "[--region FILE_OR_URL]",
    "Serve, first importing an .osm.pbf extract if one is named",
  ],
  ...Object.values(COMMANDS).map(({ usage, summary }) => [usage, summary]),
]
  .map(([usage, summary]) => `ride-organizer ${usage}\n    ${summary}`)
  .join("\n");

export default async function runCommandLine(args) {
  if (Object.hasOwn(COMMANDS, args[0])) {
    return COMMANDS[args[0]].run(args.slice(1), readSettings());
  }
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      region: { type: "string" },
      help: { type: "boolean", short: "h" },
    },
  });
  if (values.help) return console.log(USAGE);
  if (positionals.length > 0)
    throw new Error(`Unknown command "${positionals[0]}".\n\n${USAGE}`);
  await serve(readSettings(), values.region);
}
