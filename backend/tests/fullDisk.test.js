import { cpSync, readFileSync, rmSync } from "node:fs";
import path from "node:path";
import { regionsDirOf } from "../src/region/files.js";
import { bodyOf, clientOf, signInHelper } from "./support/client.js";
import runCommand from "./support/command.js";
import { writeExtract } from "./support/madeUpRegion.js";
import { needs } from "./support/needs.js";
import { SAMPLE_PLACES, testRegionDir } from "./support/regions.js";
import mountSmallDisk from "./support/smallDisk.js";
import { makeTempDir, removeDir } from "./support/testServer.js";
import { waitFor } from "./support/waitFor.js";

// One installation, with its data and its log on one disk, step by step.
needs("mount")("on a full disk", () => {
  let disk, elsewhere, server, token, ride;
  let backups = 0;

  const run = (args, via = []) =>
    runCommand({
      args,
      env: { DATA_DIR: disk.dir, LOG_LEVEL: "http" },
      via: [...disk.via, ...via],
    });
  const logSize = () => readFileSync(path.join(disk.outside, "log")).length;

  async function start() {
    server = run([], ["sh", "-c", 'exec "$@" 2>>"$0/log"', disk.dir]);
    return clientOf(await server.ready(), token);
  }

  const save = async (rider, notes) =>
    (await rider.patch(`/rides/${ride.id}`, { notes })).status;
  const notesFor = async (rider) =>
    (await bodyOf(rider.get(`/rides/${ride.id}`))).notes;

  async function backUp() {
    const { stdout, stderr } = await run([
      "backup",
      path.join(elsewhere, `${++backups}.sqlite`),
    ]).exited;
    expect(stdout + stderr).toContain("(accounts: 1, rides: 3)");
  }

  beforeAll(async () => {
    [disk, elsewhere] = await Promise.all([mountSmallDisk(48), makeTempDir()]);
    cpSync(
      path.dirname(await testRegionDir("sample")),
      regionsDirOf(disk.outside),
      { recursive: true },
    );
  }, 180_000);
  afterAll(async () => {
    await server?.stop();
    await Promise.all([disk.close(), removeDir(elsewhere)]);
  });

  test("the server goes on reading, refuses writes, and can be backed up", async () => {
    await start();
    const rider = await signInHelper({
      url: await server.ready(),
      clock: Date,
      codeFor: server.codeFor,
    })();
    token = rider.token;
    ride = await rider.postRide({
      startPoint: SAMPLE_PLACES.Figment,
      endPoint: SAMPLE_PLACES.Mockford,
      notes: "First",
    });
    disk.fill();
    // Enough lines to run past the log's last block.
    for (let i = 0; i < 60; i++) expect(await notesFor(rider)).toBe("First");
    expect(await save(rider, "Second")).toBe(503);
    await backUp();
  });

  test.each(["SIGKILL", "SIGTERM", "SIGTERM"])(
    "after %s it can be backed up, and starts again",
    async (signal) => {
      await server.stop(signal);
      disk.fill();
      await backUp();
      const rider = await start();
      expect(await notesFor(rider)).toBe("First");
      await bodyOf(rider.get(`/r/${ride.shareSlug}`));
    },
  );

  test("a backup or an import onto that disk says why it fails", async () => {
    disk.fill();
    const extract = writeExtract(path.join(elsewhere, "a.osm.pbf"), {
      ways: [[{ highway: "primary" }, [0, 0], [1, 0]]],
    });
    expect(
      (await run(["backup", path.join(disk.dir, "backup")]).exited).stderr,
    ).toContain("There is no room");
    expect((await run(["import-region", extract]).exited).stderr).toContain(
      "The disk is full",
    );
  });

  test("room brings back writes and the log, with no restart", async () => {
    const rider = clientOf(await server.ready(), token);
    for (let i = 0; i < 3; i++) await notesFor(rider);
    const before = logSize();
    disk.makeRoom();
    expect(await save(rider, "Third")).toBe(200);
    await waitFor(() => logSize() > before);
  });

  test("with no space in reserve, a start names the cause and a backup still works", async () => {
    await server.stop();
    rmSync(path.join(disk.outside, "reserved-space"));
    disk.fill();
    expect((await run([]).exited).stderr).toContain("the disk is full");
    await backUp();
  });
});
