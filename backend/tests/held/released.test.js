import { copyFile, readFile } from "node:fs/promises";
import path from "node:path";
import { heldPlanOfRide } from "#rules";
import { openRegion } from "../../src/region/open.js";
import { bodyOf, clientOf } from "../support/client.js";
import { createTestClock } from "../support/clock.js";
import { testRegionDir } from "../support/regions.js";
import {
  makeTempDir,
  removeDir,
  startTestServer,
} from "../support/testServer.js";

// Twisty's prices have changed since these were stored.

describe.each(["0.1.0", "0.2.0"])("what release %s stored", (version) => {
  const file = (name) =>
    new URL(`../released/${version}/${name}`, import.meta.url);
  let dataDir, region, server, before, rider;
  beforeAll(async () => {
    before = JSON.parse(await readFile(file("replies.json"), "utf8"));
    dataDir = await makeTempDir();
    await copyFile(file("rides.sqlite"), path.join(dataDir, "rides.sqlite"));
    region = await openRegion(await testRegionDir("sample"));
    server = await startTestServer({
      region,
      clock: createTestClock(before.now),
      env: { DATA_DIR: dataDir },
    });
    rider = clientOf(server.url, Object.values(before.tokens)[0]);
  }, 180_000);
  afterAll(async () => {
    await server.close();
    region.close();
    await removeDir(dataDir);
  });

  test("opens on exactly its line", async () => {
    const rides = Object.values(before.replies).filter(
      (reply) => reply.id && reply.routePolyline,
    );
    const stored = [];
    for (const { id, routePolyline } of rides) {
      const ride = await bodyOf(rider.get(`/rides/${id}`));
      stored.push({ plan: heldPlanOfRide(ride), polyline: routePolyline });
    }
    for (const { id, polyline } of before.savedRoutes ?? []) {
      const { plan } = await bodyOf(rider.get(`/me/routes/${id}`));
      stored.push({ plan, polyline });
    }
    expect(stored.length).toBeGreaterThan(1);
    for (const { plan, polyline } of stored) {
      expect(await bodyOf(rider.post("/route", plan))).toMatchObject({
        polyline,
        rerouted: [],
      });
    }
  });
});
