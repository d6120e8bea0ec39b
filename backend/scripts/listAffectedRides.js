import { createHelper } from "../src/lib/helperProcess.js";

const HEADING =
  "These coming rides use roads that this map has changed. They stay as posted, and each organizer sees the stretch, and any way round, under Edit.";

// Titles and road names are other people's text, which must not steer the terminal.
const printable = (line) => line.replace(/\p{Cc}/gu, " ");

/**
 * Prints the coming rides that a newly built region affects, if any. That takes
 * a process of its own, so that a server goes on answering. It never fails.
 */
export default async function listAffectedRides(config) {
  const { dataDir, databaseUrl, publicUrl } = config;
  const helper = createHelper(
    new URL("affectedRidesProcess.js", import.meta.url),
    {},
  );
  try {
    const rides = await helper.ask({ dataDir, databaseUrl });
    const lines = rides.flatMap(({ title, shareSlug, problems }) => [
      `  "${title}" ${publicUrl}/r/${shareSlug}`,
      ...problems.map((problem) => `    ${problem}`),
    ]);
    if (lines.length > 0)
      console.log([HEADING, ...lines.map(printable)].join("\n"));
  } catch ({ message }) {
    console.error(`Couldn't try the coming rides on the new map: ${message}`);
  } finally {
    await helper.close();
  }
}
