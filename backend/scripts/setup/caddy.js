import { mkdir, rm, writeFile } from "node:fs/promises";
import path from "node:path";
import { PRODUCT_NAME } from "#rules";
import { localUrlOf } from "../../src/config/settings.js";
import runProgram, { unlessMissing } from "../runProgram.js";
import { WRITTEN_BY_SETUP, textIn } from "./files.js";

const siteOf = (config) => `${WRITTEN_BY_SETUP}
${new URL(config.publicUrl).host} {
	reverse_proxy ${new URL(localUrlOf(config)).host}

	# Caddy logs a failed request, with its visitor and its search, unless the site handles it.
	handle_errors {
		respond "${PRODUCT_NAME} is not answering. Try again in a minute." 502
	}
}
`;

const LOG_OPTIONS = `${WRITTEN_BY_SETUP}
# Caddy logs who broke off a download. Only a global option can leave that out.
log without_visitors {
	include http.handlers.reverse_proxy
	format filter {
		wrap json
		fields {
			request delete
			error regexp "->\\S+" "->visitor:"
		}
	}
}
`;

const importOf = (file) => `import "${file}"`;
const withoutComments = (text) => text.replace(/^\s*#.*/gm, "").trim();
const imports = (text, file) => withoutComments(text).includes(file);

/** The Caddyfile with lines added before and after it, and none changed. */
function withImports(text, { caddySite, caddyLogOptions }) {
  // Caddy takes one block of global options, at the top. An import there may hold it.
  const mayHaveOptions = /^(\{|import)\s/.test(withoutComments(text));
  const before = mayHaveOptions
    ? ""
    : `{\n\t${importOf(caddyLogOptions)}\n}\n\n`;
  const after = imports(text, caddySite) ? "" : `\n${importOf(caddySite)}\n`;
  return before + text + after;
}

/**
 * Adds the site to Caddy's files, or leaves them as they were if Caddy refuses
 * the result. Gives what the operator must still do by hand, if anything.
 */
export default async function addSite(layout, config) {
  const caddyfile = withImports(textIn(layout.caddyfile) ?? "", layout);
  const changes = [
    [layout.caddySite, siteOf(config)],
    [layout.caddyLogOptions, LOG_OPTIONS],
    [layout.caddyfile, caddyfile],
  ].map(([file, text]) => ({ file, text, before: textIn(file) }));
  await mkdir(path.dirname(layout.caddySite), { recursive: true });
  try {
    // Written in place, so that the Caddyfile keeps its owner, its mode and any link to it.
    for (const { file, text } of changes) await writeFile(file, text);
    // Unlike `caddy validate`, this opens no other site's log file as root.
    await runProgram(["caddy", "adapt", "--config", layout.caddyfile]).catch(
      unlessMissing,
    );
  } catch (cause) {
    for (const { file, before } of changes) {
      if (before === null) await rm(file, { force: true });
      else await writeFile(file, before);
    }
    throw new Error(
      `Caddy can't take the site beside what is in ${layout.caddyfile}, which is unchanged. Each site there needs its braces, and none may have this domain.\n${cause.message}`,
      { cause },
    );
  }
  if (imports(caddyfile, layout.caddyLogOptions)) return null;
  return `Caddy logs the address of a visitor who breaks off a download. To stop that, add this line to your global options in ${layout.caddyfile}:\n  ${importOf(layout.caddyLogOptions)}`;
}
