import { makeTempDir, removeDir } from "./testServer.js";

/**
 * Call inside a suite. Gives `keep(opening)`, which awaits something that has a
 * `close()`, and closes it after the test, last opened first.
 */
export function closeAfterEach() {
  const open = [];
  afterEach(async () => {
    while (open.length > 0) await open.pop().close();
  });
  return async (opening) => {
    const opened = await opening;
    open.push(opened);
    return opened;
  };
}

/** A new folder, removed after the test by `keep`. */
export async function tempDirFor(keep) {
  const dir = await makeTempDir();
  await keep({ close: () => removeDir(dir) });
  return dir;
}
