import { once } from "node:events";
import { createServer } from "node:http";
import { HOUR, MINUTE } from "#rules";
import { closeAfterEach } from "../../backend/tests/support/cleanup.js";
import { bodyOf } from "../../backend/tests/support/client.js";
import { needs } from "../../backend/tests/support/needs.js";
import { startTestServer } from "../../backend/tests/support/testServer.js";
import { waitFor } from "../../backend/tests/support/waitFor.js";
import setUpLinkStage, { keptFilesOf } from "./stage.js";

needs("browser")("a link with no signal", () => {
  const stage = setUpLinkStage();
  const keep = closeAfterEach();

  /** A ride on a server of its own, and a browser that has been to its page once. */
  async function visitOnce() {
    const server = await startTestServer();
    let stopping;
    const stop = () => (stopping ??= server.close());
    await keep({ close: stop });
    const organizer = await server.signIn();
    const ride = await organizer.postRide({ title: "Coast run" });
    const page = await stage.open(`${ride.shareUrl}?v=1`, {
      origin: server.url,
      report: () => {},
    });
    await waitFor(async () => /\.webp/.test(await keptFilesOf(page)));
    return { server, stop, organizer, ride, page };
  }

  const untilKept = (page, url, words) =>
    waitFor(async () =>
      (
        await page.evaluate(
          async (address) =>
            (await caches.match(address, { ignoreVary: true }))?.text(),
          url,
        )
      )?.includes(words),
    );

  it("opens its page, still map and roadbook with the server stopped, and says how old they are", async () => {
    const { stop, ride, page } = await visitOnce();
    await stop();
    const devTools = await page.context().newCDPSession(page);
    await devTools.send("Network.clearBrowserCache");
    await page.clock.install({ time: Date.now() + 2 * HOUR + MINUTE });
    const age = page.getByText(/Can't reach the server.* from 2 hours ago/);
    const mapWidth = () =>
      page.locator(".map img").evaluate((image) => image.naturalWidth);

    await page.reload();
    await age.waitFor();
    expect(await page.locator("h1").innerText()).toBe("Coast run");
    expect(await mapWidth()).toBeGreaterThan(0);
    await page.goto(`${ride.shareUrl}/roadbook`);
    await age.waitFor();
    expect(await page.title()).toMatch(/^Roadbook/);

    await page.setViewportSize({ width: 844, height: 390 });
    await page.goto(`${ride.shareUrl}.`);
    expect(await mapWidth()).toBeGreaterThan(0);
  });

  it("is fresh online, and opens as last seen behind a failing proxy or a dead line", async () => {
    const { server, stop, organizer, ride, page } = await visitOnce();
    const { url } = await bodyOf(organizer.put("/me/page", { title: "Club" }));
    await bodyOf(organizer.post(`/rides/${ride.id}/cancel`, { reason: "Fog" }));
    expect(await (await page.reload()).text()).toContain("was canceled");
    await untilKept(page, `${ride.shareUrl}/roadbook`, "was canceled");
    await page.goto(url);
    await untilKept(page, url, "Coast run");
    await stop();

    const proxy = createServer((req, res) => {
      if (req.url.startsWith("/p/")) res.writeHead(502).end();
    }).listen(new URL(server.url).port, "127.0.0.1");
    await keep({ close: () => proxy.close().closeAllConnections() });
    if (!proxy.listening) await once(proxy, "listening");
    await page.reload();
    await page.getByRole("link", { name: "Coast run" }).tap();
    await page.getByText("This ride was canceled").waitFor();
    await page.getByText("may be out of date").waitFor();
  });

  it.each([
    ["erased", ({ organizer }) => bodyOf(organizer.delete("/me"))],
    [
      "taken down",
      ({ server, ride }) => server.services.rides.takeDown(ride.id),
    ],
  ])(
    "drops its copy at the next visit to a ride that was %s",
    async (_, end) => {
      const visit = await visitOnce();
      await end(visit);
      await visit.page.reload();
      await waitFor(async () => (await keptFilesOf(visit.page)).length === 0);
      await visit.stop();
      await expect(visit.page.reload()).rejects.toThrow("net::ERR");
    },
  );
});
