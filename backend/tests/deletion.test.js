import { readFile, readdir } from "node:fs/promises";
import path from "node:path";
import { DAY } from "#rules";
import { loadConfig } from "../src/config/settings.js";
import createMailer from "../src/lib/mailer.js";
import { bodyOf } from "./support/client.js";
import { SAMPLE_PLACES } from "./support/regions.js";
import serveRegion from "./support/regionServer.js";
import { closeAfterEach, tempDirFor } from "./support/cleanup.js";
import { startTestServer } from "./support/testServer.js";

const { Sampleton, Figment, Mockford } = SAMPLE_PLACES;
const PRIVATE = /My house|555 0100|Aunt|Key under/;

describe("a deleted account's rides", () => {
  const stage = serveRegion("sample");

  test("keep their dates, states and figures, and nothing else", async () => {
    const { server, rider } = stage;
    const leaver = await server.signIn();
    const home = {
      name: "My house",
      detail: "My house's road",
      lat: Sampleton.lat + 0.002,
      lng: Sampleton.lng,
    };
    const post = (days) =>
      leaver.postRide({
        title: "From My house",
        notes: "Ring 555 0100",
        kickoffAt: new Date(server.clock.now() + days * DAY).toISOString(),
        startPoint: home,
        stops: [{ ...Figment, name: "Aunt's", pauseMinutes: 30 }],
        endPoint: Mockford,
      });
    const rides = [await post(1), await post(9)];
    for (const { id, shareSlug } of rides) {
      await rider.join({ id });
      await bodyOf(
        leaver.patch(`/rides/${id}`, {
          message: "Key under the mat",
          startPoint: { ...home, name: "My house 2" },
        }),
      );
      await bodyOf(server.guest.get(`/r/${shareSlug}`));
    }
    await bodyOf(
      leaver.post("/me/routes", {
        name: "Home",
        plan: { points: [home, Mockford] },
      }),
    );
    server.clock.advance(2 * DAY);
    await bodyOf(leaver.delete("/me"));

    const town = await stage.find("Sampleton");
    for (const [i, ride] of rides.entries()) {
      const { kickoffAt, distanceMeters, durationSeconds, shareSlug } = ride;
      expect(await bodyOf(rider.get(`/rides/${ride.id}`))).toMatchObject({
        ...{ kickoffAt, distanceMeters, durationSeconds },
        status: ["completed", "canceled"][i],
        title: "Ride from Sampleton",
        organizer: { displayName: "Former rider" },
        startPoint: town,
        endPoint: town,
        startGeo: { lat: town.lat, lng: town.lng },
        ...{ routePolyline: "", notes: "", cancelReason: null },
        ...{ stops: [], shapingPoints: [], changes: [], cues: [] },
      });
      const page = await bodyOf(server.guest.get(`/r/${shareSlug}`));
      const picture = /og:image" content="https?:\/\/[^/]+([^"]+)/.exec(
        page,
      )[1];
      for (const address of [
        `/r/${shareSlug}`,
        `/public/rides/${shareSlug}`,
        `/r/${shareSlug}/ride.ics`,
        picture,
      ]) {
        expect(
          JSON.stringify(await bodyOf(server.guest.get(address))),
        ).not.toMatch(PRIVATE);
      }
      for (const file of ["route.gpx", "garmin.gpx"]) {
        expect((await server.guest.get(`/r/${shareSlug}/${file}`)).status).toBe(
          404,
        );
      }
    }
    expect((await bodyOf(rider.get("/me/notices"))).notices).toMatchObject([
      {
        title: "Canceled: Ride from Sampleton",
        body: expect.stringContaining("deleted their account"),
      },
    ]);
    expect(JSON.stringify(await server.db("notices"))).not.toMatch(PRIVATE);
    expect(await server.db("savedRoutes")).toEqual([]);
  });
});

describe("a deleted account's address", () => {
  const keep = closeAfterEach();

  test("is in no file of the data folder, when several leave at once, and other riders' mail stays", async () => {
    const env = { DATA_DIR: await tempDirFor(keep) };
    const folder = createMailer(loadConfig(env));
    const mails = [];
    const send = ({ code, ...mail }) =>
      mails.push({ ...mail, code }) && folder.send(mail);
    const server = await keep(
      startTestServer({ env, mails, mailer: { ...folder, send } }),
    );
    const leavers = [];
    for (let i = 0; i < 8; i++)
      leavers.push(await server.signIn("Leaver", `${i}-leaver@example.test`));
    await server.signIn("Stayer", "stayer@example.test");
    await leavers[0].postRide({ notes: "Ring 555 0100" });
    await Promise.all(leavers.map((leaver) => bodyOf(leaver.delete("/me"))));

    const holding = async (pattern) => {
      const files = await readdir(env.DATA_DIR, {
        recursive: true,
        withFileTypes: true,
      });
      const texts = await Promise.all(
        files
          .filter((file) => file.isFile())
          .map((file) =>
            readFile(path.join(file.parentPath, file.name), "latin1"),
          ),
      );
      return texts.filter((text) => pattern.test(text)).length;
    };
    expect(await holding(/leaver@|555 0100/)).toBe(0);
    expect(await holding(/^To: stayer@/m)).toBe(1);
  });
});
