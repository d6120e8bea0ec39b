#!/usr/bin/env node
import path from "node:path";
import { parseArgs } from "node:util";
import dotenv from "dotenv";
import { COMMANDS } from "../backend/scripts/operator/index.js";
import serve from "../backend/scripts/serve.js";
import { loadConfig } from "../backend/src/config/settings.js";

const USAGE = [
  [
    "[--region FILE_OR_URL]",
    "Serve, first importing an .osm.pbf extract if one is named",
  ],
  ...Object.values(COMMANDS).map(({ usage, summary }) => [usage, summary]),
]
  .map(([usage, summary]) => `ride-organizer ${usage}\n    ${summary}`)
  .join("\n");

async function main(args) {
  dotenv.config({
    path: path.resolve(process.env.INIT_CWD ?? "", ".env"),
    quiet: true,
  });
  if (Object.hasOwn(COMMANDS, args[0])) {
    return COMMANDS[args[0]].run(args.slice(1), loadConfig(process.env));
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
  await serve(loadConfig(process.env), values.region);
}

// A log that can't be written, as on a full disk, loses lines and stops nothing.
for (const log of [process.stdout, process.stderr]) log.on("error", () => {});

main(process.argv.slice(2)).catch((error) => {
  // A plain Error is a message written for the operator; any other is a fault of ours.
  console.error(error.name === "Error" || error.code ? error.message : error);
  process.exit(1);
});
