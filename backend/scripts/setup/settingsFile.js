import dotenv from "dotenv";

const HEADING = `# The server's settings, which docs/operating.md lists. Setup keeps lines that you add.
# After a change: systemctl restart ride-organizer
`;

// Both systemd and dotenv read the file, so only quoting that they read alike is used.
function lineOf(name, value) {
  if (/^[\w@%+=:,./-]*$/.test(value)) return `${name}=${value}`;
  if (!/['\\\p{Cc}]/u.test(value)) return `${name}='${value}'`;
  if (!/["\\\p{Cc}]/u.test(value)) return `${name}="${value}"`;
  throw new Error(
    `${name} can't hold a backslash, a line break or both kinds of quotation mark.`,
  );
}

/** A settings file's text with some `settings` changed, and every other line as it was. */
export default function withSettings(text, settings) {
  const stored = dotenv.parse(text ?? "");
  const changed = Object.keys(settings).filter(
    (name) => settings[name] !== (stored[name] ?? ""),
  );
  const isChanged = (line) =>
    changed.some((name) => name in dotenv.parse(line));
  return [
    ...(text ?? HEADING)
      .trimEnd()
      .split("\n")
      .filter((line) => !isChanged(line)),
    ...changed.map((name) => lineOf(name, settings[name])),
    "",
  ].join("\n");
}
