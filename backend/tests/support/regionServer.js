import { openRegion } from "../../src/region/open.js";
import { bodyOf } from "./client.js";
import { testRegionDir } from "./regions.js";
import { startTestServer } from "./testServer.js";

/**
 * Serves a region for the enclosing `describe`. The object fills in before the
 * tests run: `server`, `region`, a signed-in `rider`, and calls that must succeed.
 */
export default function serveRegion(findDir, options) {
  const stage = {
    route: (points, rest) =>
      bodyOf(stage.rider.post("/route", { points, ...rest })),
    search: (q, near) =>
      bodyOf(
        stage.server.guest.get(
          `/geocode?${new URLSearchParams({ q, ...near })}`,
        ),
      ),
    async find(q) {
      const [{ name, lat, lng }] = await stage.search(q);
      return { name, lat, lng };
    },
    async importGpx(bytes, query = "") {
      const reply = await fetch(`${stage.server.url}/route/gpx${query}`, {
        method: "POST",
        headers: {
          authorization: `Bearer ${stage.rider.token}`,
          "content-type": "application/gpx+xml",
        },
        body: bytes,
      });
      return { status: reply.status, body: await reply.json() };
    },
  };
  beforeAll(async () => {
    stage.region = await openRegion(
      await (typeof findDir === "function"
        ? findDir()
        : testRegionDir(findDir)),
    );
    stage.server = await startTestServer({ region: stage.region, ...options });
    stage.rider = await stage.server.signIn();
  }, 180_000);
  afterAll(async () => {
    await stage.server?.close();
    stage.region?.close();
  });
  return stage;
}
