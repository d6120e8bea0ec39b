import { copyFile, readFile } from "node:fs/promises";
import path from "node:path";
import { fileURLToPath } from "node:url";
import Database from "better-sqlite3";
import knex from "knex";
import { HOUR, MINUTE } from "#rules";
import { backUp, restore } from "../scripts/operator/backups.js";
import { loadConfig } from "../src/config/settings.js";
import { postgresSettings } from "../src/lib/database/postgres.js";
import migrationSource, { TABLES } from "../src/migrations/index.js";
import { openRegion } from "../src/region/open.js";
import { closeAfterEach, tempDirFor } from "./support/cleanup.js";
import { bodyOf, clientOf } from "./support/client.js";
import { createTestClock } from "./support/clock.js";
import { describeOnBoth } from "./support/postgres.js";
import { testRegionDir } from "./support/regions.js";
import { createStraightLineRouting } from "./support/straightLineRouting.js";
import { startTestServer } from "./support/testServer.js";

/** What a release wrote in the sample region, and the replies that it gave for it. */
async function releaseOf(version, { migrations, backup }) {
  const file = (name) =>
    fileURLToPath(new URL(`released/${version}/${name}`, import.meta.url));
  const before = JSON.parse(await readFile(file("replies.json"), "utf8"));
  return {
    data: file("rides.sqlite"),
    backup: file(backup),
    migrations,
    before,
  };
}

const FIRST = await releaseOf("0.1.0", {
  migrations: 1,
  backup: "rides.sqlite",
});
const SECOND = await releaseOf("0.2.0", {
  migrations: 3,
  backup: "backup.sqlite",
});

const wholeRidesOf = ({ before }) =>
  Object.values(before.replies).filter((reply) => reply.attendees);

/** Lays the data out as that release had it: its SQLite file, or the same rows in PostgreSQL. */
async function layOut({ DATA_DIR, DATABASE_URL }, { data, migrations }) {
  const file = path.join(
    DATA_DIR,
    DATABASE_URL ? "source.sqlite" : "rides.sqlite",
  );
  await copyFile(data, file);
  if (!DATABASE_URL) return;
  const [from, to] = [new Database(file), knex(postgresSettings(DATABASE_URL))];
  for (let done = 0; done < migrations; done++)
    await to.migrate.up({ migrationSource });
  for (const table of TABLES) {
    if (!(await to.schema.hasTable(table))) continue;
    for (const row of from.prepare(`select * from "${table}"`).all()) {
      await to(table).insert(row);
    }
  }
  from.close();
  await to.destroy();
}

const WAYS_IN = [
  ["its data folder", layOut],
  ["its backup", (env, { backup }) => restore(backup, loadConfig(env), {})],
];

/** Gives the function that starts a server on a release's data, with clients for its two riders. */
function opener(release, database) {
  const keep = closeAfterEach();
  const { before } = release;
  return async (load, overrides, region) => {
    const env = {
      ...(await database()),
      DATA_DIR: await tempDirFor(keep),
      PUBLIC_URL: "http://127.0.0.1:4000",
    };
    await load(env, release);
    const clock = createTestClock(before.now);
    const server = await keep(
      startTestServer({ env, clock, overrides, region }),
    );
    const [a, b] = Object.values(before.tokens).map((token) =>
      clientOf(server.url, token),
    );
    return { server, a, b };
  };
}

describeOnBoth("Data of release 0.1.0", (database) => {
  const open = opener(FIRST, database);
  const { before } = FIRST;
  const [loop, closed] = wholeRidesOf(FIRST);

  test.each(WAYS_IN)("%s gives every field that it gave", async (_, load) => {
    const { b } = await open(load);
    for (const [address, reply] of Object.entries(before.replies)) {
      expect(await bodyOf(b.get(address))).toMatchObject(reply);
    }
    const { marks } = await bodyOf(b.get(`/rides/${loop.id}`));
    expect(marks.map((mark) => mark.lineIndex)).toEqual(before.lineIndexes);
  });

  test("riders still get what they were owed, and an edit leaves the line alone", async () => {
    const { server, a, b } = await open(layOut);
    const { notices, reminders } = await bodyOf(b.get("/me/notices"));
    const idsOf = (list) => list.map(({ id }) => id);
    expect(idsOf(reminders)).toEqual(idsOf(before.notices.reminders));
    const isCancel = ({ kind }) => kind === "cancel";
    const [ofDeletedAccount, other] = before.notices.notices.filter(isCancel);
    expect(notices.filter(isCancel)).toEqual([
      { ...ofDeletedAccount, title: "Canceled: Ride from an unnamed place" },
      other,
    ]);
    expect(notices.filter(({ kind }) => kind === "change")).toMatchObject([
      {
        body: expect.stringMatching(
          /^Now leaves 09:30, was 09:00\nThe notes changed\n/,
        ),
      },
    ]);
    server.clock.advance(MINUTE);
    await server.services.notices.deliverDue();
    expect(server.mails.map(({ subject }) => subject)).toContain(
      "Updated: Loop over the pass",
    );

    server.clock.advance(HOUR);
    for (const { id, routePolyline, stops, shapingPoints } of [loop, closed]) {
      const edited = await bodyOf(
        a.patch(`/rides/${id}`, { stops, message: "Still on" }),
      );
      expect(edited).toMatchObject({ routePolyline, shapingPoints });
      expect(Object.keys(edited.changes[0])).toEqual([
        "at",
        "kickoffAt",
        "message",
      ]);
    }
  });

  test("a ride gains its roads and turns once, with no new revision", async () => {
    const cues = [{ atMeters: 9, lat: 1, lng: 2, turn: "left", road: "B3" }];
    const asked = [];
    const withDirections = async (route) => {
      asked.push(route.polyline);
      return {
        ...route,
        cues,
        departures: [],
        legs: route.legs.map((leg) => ({ ...leg, roads: ["B3"] })),
      };
    };
    const { server, b } = await open(layOut, {
      routing: { ...createStraightLineRouting(), withDirections },
    });
    await server.services.rides.addDirections();
    const { going } = await bodyOf(b.get("/me/rides"));
    expect(going[0].legs[0].roads).toEqual(["B3"]);
    asked.length = 0;
    expect(await bodyOf(b.get(`/rides/${loop.id}`))).toMatchObject({
      ...loop,
      cues,
    });
    expect(asked).toEqual([]);
  });

  test.each(WAYS_IN)(
    "in %s, the ride of an account that was already deleted is erased",
    async (_, load) => {
      const settlementAt = () => ({ name: "Mockford", lat: 46.3, lng: 3 });
      const { b } = await open(load, { places: { settlementAt } });
      const ride = await bodyOf(
        b.get(`/rides/${before.deletedAccountsRide.id}`),
      );
      expect(ride).toMatchObject({
        title: "Ride from Mockford",
        routePolyline: "",
      });
      expect(JSON.stringify(ride)).not.toMatch(/house|555|Aunt/);
    },
  );
});

describeOnBoth("Data of release 0.2.0", (database) => {
  const open = opener(SECOND, database);
  const keep = closeAfterEach();
  const { before } = SECOND;

  test.each(WAYS_IN)("%s gives every field that it gave", async (_, load) => {
    const { a, b } = await open(load);
    for (const [address, reply] of Object.entries(before.replies)) {
      expect(await bodyOf(b.get(address))).toMatchObject(reply);
    }
    expect(await bodyOf(a.get("/me/page"))).toEqual(before.page);
    const saved = before.savedRoutes.map(({ polyline, ...listed }) => listed);
    expect((await bodyOf(a.get("/me/routes"))).routes).toMatchObject(
      saved.reverse(),
    );
  });

  test("coming rides have their cues read again on their own line, and gain a character", async () => {
    const region = await keep(openRegion(await testRegionDir("sample")));
    const { server, b } = await open(layOut, undefined, region);
    await server.services.rides.addDirections();
    const { going } = await bodyOf(b.get("/me/rides"));
    expect(going).toHaveLength(2);
    for (const { id, character } of going) {
      const { routePolyline, revision, changes, legs } =
        before.replies[`/rides/${id}`];
      const ride = await bodyOf(b.get(`/rides/${id}`));
      expect(ride).toMatchObject({ routePolyline, revision, changes });
      expect(ride.departures).toHaveLength(legs.length);
      expect(ride.cues).toHaveLength(character.turns);
    }
  }, 180_000);

  test("riders still get what they were owed", async () => {
    const { a, b } = await open(layOut);
    const { notices, reminders } = await bodyOf(b.get("/me/notices"));
    const [change, cancel] = before.notices.notices;
    expect(reminders).toEqual(before.notices.reminders);
    expect(notices[0].body.split("\n").sort()).toEqual(
      change.body.split("\n").sort(),
    );
    expect(notices[1]).toEqual(cancel);
    expect((await bodyOf(a.get("/me/notices"))).notices).toMatchObject([
      { title: "Rider B and Rider C joined Twisty run" },
      { title: "Rider B joined Suggested loop" },
    ]);
  });

  test.each(WAYS_IN)(
    "in %s, a deleted account's words leave its notices, and the next backup",
    async (_, load) => {
      const { server, b } = await open(load);
      await server.services.notices.deliverDue();
      const { notices } = await bodyOf(b.get("/me/notices"));
      expect(notices).toContainEqual(
        expect.objectContaining({
          kind: "cancel",
          rideId: before.deletedAccountsRide.id,
        }),
      );
      const file = path.join(server.config.dataDir, "next.sqlite");
      await backUp(file, server.config);
      const all =
        JSON.stringify([notices, server.mails]) +
        (await readFile(file, "latin1"));
      expect(all.match(/My house|555 0100|Aunt/g)).toBeNull();
    },
  );
});
