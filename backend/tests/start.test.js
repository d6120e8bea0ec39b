import { copyFileSync, readdirSync, writeFileSync } from "node:fs";
import path from "node:path";
import { damagedFilesOf } from "../scripts/region/manifest.js";
import { bodyOf, clientOf, signInHelper } from "./support/client.js";
import runCommand from "./support/command.js";
import { writeExtract } from "./support/madeUpRegion.js";
import { SAMPLE_PLACES } from "./support/regions.js";
import { makeTempDir, removeDir } from "./support/testServer.js";
import { waitFor } from "./support/waitFor.js";

// One installation's life, step by step.
describe("the start command", () => {
  let cwd, command, ride;

  async function start(...args) {
    command = runCommand({ cwd, args });
    const url = await command.ready();
    const get = (address) => bodyOf(clientOf(url).get(address));
    const { lat, lng } = SAMPLE_PLACES["Fable Cross"];
    const { rides } = await get(`/rides?lat=${lat}&lng=${lng}`);
    return {
      url,
      get,
      region: await get("/region"),
      samples: rides.filter((each) => each.sample),
    };
  }

  beforeAll(async () => {
    cwd = await makeTempDir();
    writeExtract(path.join(cwd, "tiny.osm.pbf"), {
      ways: [[{ highway: "primary" }, [0, 0], [1, 0], [2, 1]]],
    });
  });
  afterEach(() => command.stop());
  afterAll(() => removeDir(cwd));

  test("first serves a labelled sample, and prints the sign-in code", async () => {
    const { url, region, samples } = await start();
    expect([region.sample, samples.length]).toEqual([true, 2]);
    const rider = await signInHelper({
      url,
      clock: Date,
      codeFor: command.codeFor,
    })();
    ride = await rider.postRide({
      startPoint: SAMPLE_PLACES.Figment,
      endPoint: SAMPLE_PLACES.Mockford,
    });
    expect(await command.stop()).toMatchObject({
      code: 0,
      stderr: "",
      stdout: expect.stringMatching(
        /Base map 100%[^]*made-up sample[^]*To sign in/,
      ),
    });
  });

  test("builds nothing the second time", async () => {
    expect((await start()).samples).toHaveLength(2);
    expect((await command.stop()).stdout).not.toMatch(/Building/);
  });

  test.each([
    [
      { args: ["--region", "nothing.osm.pbf"] },
      /no such file[^]*previous region is untouched/,
    ],
    [
      { args: ["--region", "tiny.osm.pbf"], env: { IMPORT_MEMORY_MB: "64" } },
      /need about \d+ MB of memory[^]*previous region is untouched/,
    ],
    [{ env: { MAIL_FROM: "Our Club" } }, /Set MAIL_FROM/],
    [{ args: ["--regoin", "x"] }, /Unknown option '--regoin'/],
    [{ env: { HOST: "0.0.0.0" } }, /set PUBLIC_URL/],
  ])("refuses %j with the cause and no stack", async (options, message) => {
    command = runCommand({ cwd, ...options });
    const { code, stderr } = await command.exited;
    expect([code, stderr]).toEqual([1, expect.stringMatching(message)]);
    expect(stderr).not.toMatch(/^\s+at /m);
  });

  test("an import killed midway leaves the region that was there", async () => {
    command = runCommand({ cwd, args: ["--region", "tiny.osm.pbf"] });
    await command.printed(/(Reading 100%)/);
    await command.stop("SIGKILL");
    expect((await start()).region.sample).toBe(true);
  });

  test("a real region replaces the sample and its rides, and riders' rides outlive it", async () => {
    const { get, region, samples } = await start("--region", "tiny.osm.pbf");
    expect([region.name, region.sample, samples]).toEqual(["Tiny", false, []]);
    expect(await get(`/rides/${ride.id}`)).toMatchObject({
      routePolyline: ride.routePolyline,
    });
    await command.printed(
      new RegExp(`(coming rides)[^]*"Test ride" .*/r/${ride.shareSlug}`),
    );
    // The pointer, the region and the one before it: the killed import is gone.
    expect(readdirSync(path.join(cwd, "data/regions"))).toHaveLength(3);
  });

  test("imports beside a live server, good or failed, leave it the folder that it serves", async () => {
    const { get, region } = await start();
    const beside = (env, ...args) => runCommand({ cwd, args, env }).exited;
    const { port } = new URL(await command.ready());
    for (const name of ["a.osm.pbf", "tiny-latest.osm.pbf"]) {
      copyFileSync(path.join(cwd, "tiny.osm.pbf"), path.join(cwd, name));
    }
    writeFileSync(path.join(cwd, "bad.osm.pbf"), "no extract");

    expect(
      (await beside({ PORT: port }, "--region", "a.osm.pbf")).stderr,
    ).toMatch(/is in use[^]*A is imported.*restart it/);
    expect((await beside({}, "--region", "bad.osm.pbf")).code).toBe(1);
    expect(
      (await beside({}, "import-region", "tiny-latest.osm.pbf")).stdout,
    ).toContain("Tiny is imported");
    const served = path.join(cwd, "data/regions", region.id);
    expect(await damagedFilesOf(served, { thorough: true })).toEqual([]);
    expect(await get("/health")).toEqual({ status: "ok" });

    await removeDir(served);
    await waitFor(() =>
      get("/health").then(
        () => false,
        (error) => /503.*regionLost/.test(error.message),
      ),
    );
  });

  test("later starts keep that region, and read .env", async () => {
    writeFileSync(
      path.join(cwd, ".env"),
      "APPLE_CLIENT_ID=org.example.rides\n",
    );
    const { get, region } = await start();
    expect(region.name).toBe("Tiny");
    expect(await get("/auth/methods")).toMatchObject({ apple: true });
  });
});
