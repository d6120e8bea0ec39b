const PLAIN_EVERY_MS = 5000;

/**
 * A `progress(label, share)` for steps that run side by side. A terminal gets
 * one line, redrawn; a log gets a line as each step ends and now and then.
 */
export default function showProgress(heading, out = process.stdout) {
  const percents = new Map();
  let shownAt = 0;
  function progress(label, share) {
    const percent = Math.floor(share * 100);
    if (percents.get(label) === percent) return;
    if (percents.size === 0) out.write(`${heading}\n`);
    percents.set(label, percent);
    const line = [...percents]
      .map(([name, value]) => `${name} ${value}%`)
      .join("  ");
    if (out.isTTY) out.write(`\r\x1b[K  ${line.slice(3 - out.columns)}`);
    else if (percent === 100 || Date.now() - shownAt > PLAIN_EVERY_MS) {
      shownAt = Date.now();
      out.write(`  ${label} ${percent}%\n`);
    }
  }
  progress.end = () => out.isTTY && percents.size > 0 && out.write("\n");
  return progress;
}
