import { waitFor } from "../../backend/tests/support/waitFor.js";

/** What Chromium logs for a call that a test cuts off, for `stage.allow`. */
export const CUT_OFF = /ERR_INTERNET_DISCONNECTED|ERR_FAILED|WebSocket/;

/** Waits for the icon font first, since a browser reports a font cut off as an uncaught error. */
export async function goOffline(page) {
  await waitFor(() =>
    page.evaluate(() =>
      [...document.fonts].some(({ status }) => status === "loaded"),
    ),
  );
  await page.context().setOffline(true);
}

/**
 * Lets one call reach the server, and loses its reply. With `thenOffline`, the
 * network has gone by the time that the server acts on it.
 */
export async function loseReply(page, method, address, { thenOffline } = {}) {
  let isLost = false;
  await page.route(address, async (route) => {
    if (isLost || route.request().method() !== method) return route.fallback();
    isLost = true;
    if (thenOffline) await goOffline(page);
    await route.fetch();
    await route.abort();
  });
}
