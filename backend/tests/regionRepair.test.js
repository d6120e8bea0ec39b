import {
  cpSync,
  existsSync,
  readFileSync,
  rmSync,
  statSync,
  truncateSync,
  utimesSync,
  writeFileSync,
} from "node:fs";
import path from "node:path";
import { fileURLToPath } from "node:url";
import importRegion from "../scripts/region/importRegion.js";
import planImport from "../scripts/region/planImport.js";
import {
  REGION_FILES,
  REGION_FORMAT,
  currentRegionDir,
  pointerFileOf,
  regionsDirOf,
} from "../src/region/files.js";
import { holdRegion } from "../src/region/inUse.js";
import { closeAfterEach, tempDirFor } from "./support/cleanup.js";
import { writeExtract } from "./support/madeUpRegion.js";
import { testRegionDir } from "./support/regions.js";
import { makeTempDir, removeDir } from "./support/testServer.js";

// Release 0.1.0 built this from an extract of one road.
const RELEASED = fileURLToPath(
  new URL("released/0.1.0/regions", import.meta.url),
);
const keep = closeAfterEach();

let dataDir;
const fileOf = (name) =>
  path.join(currentRegionDir(dataDir), REGION_FILES[name]);
const zero = (file) => writeFileSync(file, Buffer.alloc(statSync(file).size));

async function copyOf(regionsDir) {
  dataDir = await tempDirFor(keep);
  cpSync(regionsDir, regionsDirOf(dataDir), { recursive: true });
}

describe("a stored region", () => {
  let original, source, info;
  beforeAll(async () => {
    original = await makeTempDir();
    source = writeExtract(path.join(original, "test-land.osm.pbf"), {
      ways: [[{ highway: "primary" }, [0, 0], [1, 0], [2, 1]]],
    });
    info = await importRegion(original, { source });
  });
  afterAll(() => removeDir(original));
  beforeEach(() => copyOf(regionsDirOf(original)));

  test("needs nothing after being copied, or without its extract", async () => {
    expect(await planImport(dataDir, source)).toEqual({ ready: info });
    rmSync(fileOf("source"));
    expect(await planImport(dataDir)).toEqual({ ready: info });
  });

  test.each([
    ["a lost file", () => rmSync(fileOf("map"))],
    ["a cut file", () => truncateSync(fileOf("places"), 100)],
    ["a file of zeros", () => zero(fileOf("roads"))],
    ["a broken description", () => writeFileSync(fileOf("info"), "{")],
    ["a broken manifest", () => writeFileSync(fileOf("manifest"), "{")],
    ["a lost pointer", () => rmSync(pointerFileOf(dataDir))],
  ])(
    "with %s is to be rebuilt from its extract, or the one named",
    async (_, harm) => {
      const extract = fileOf("source");
      harm();
      expect(await planImport(dataDir)).toMatchObject({
        identity: { name: "Test Land", sample: false },
        source: extract,
        why: expect.stringContaining("damaged"),
      });
      expect(await planImport(dataDir, source)).toMatchObject({ source });
    },
  );

  test("that is damaged comes back whole by itself", async () => {
    zero(fileOf("map"));
    const mended = await importRegion(dataDir);
    expect(mended).toEqual({ ...info, id: mended.id });
    expect(await planImport(dataDir)).toEqual({ ready: mended });
  });

  test("is read through when its extract is named again", async () => {
    const manifest = JSON.parse(readFileSync(fileOf("manifest")));
    zero(fileOf("map"));
    utimesSync(fileOf("map"), 1, 1);
    manifest.files[REGION_FILES.map].mtimeMs = 1000;
    writeFileSync(fileOf("manifest"), JSON.stringify(manifest));
    expect(await planImport(dataDir)).toHaveProperty("ready");
    expect(await planImport(dataDir, source)).not.toHaveProperty("ready");
  });

  test("whose folder is lost asks for --region, which mends it", async () => {
    await removeDir(currentRegionDir(dataDir));
    await expect(importRegion(dataDir)).rejects.toThrow(
      /lost or damaged.*--region/,
    );
    const mended = await importRegion(dataDir, { source });
    expect(await planImport(dataDir)).toEqual({ ready: mended });
  });

  test("stays while a server holds it, and imports at once take turns", async () => {
    const served = currentRegionDir(dataDir);
    const release = holdRegion(served);
    const other = path.join(dataDir, "other.osm.pbf");
    cpSync(source, other);
    const [first, second] = await Promise.all(
      [1, 2].map(() => importRegion(dataDir, { source: other })),
    );
    expect(second).toEqual(first);

    const failedImport = () =>
      expect(
        importRegion(dataDir, { source: pointerFileOf(original) }),
      ).rejects.toThrow("not an OpenStreetMap");
    await failedImport();
    expect(existsSync(served)).toBe(true);
    release();
    await failedImport();
    expect(existsSync(served)).toBe(false);
  });
});

describe("a region from the last release", () => {
  beforeEach(() => copyOf(RELEASED));

  test("is rebuilt by itself, under its own name", async () => {
    const before = JSON.parse(readFileSync(fileOf("info")));
    const info = await importRegion(dataDir);
    expect(before.format).toBe(1);
    expect(info).toMatchObject({
      format: REGION_FORMAT,
      name: before.name,
      sample: false,
      bounds: before.bounds,
    });
    expect(await planImport(dataDir)).toEqual({ ready: info });
  });

  test("becomes today's sample, if it was the sample", async () => {
    const before = JSON.parse(readFileSync(fileOf("info")));
    writeFileSync(fileOf("info"), JSON.stringify({ ...before, sample: true }));
    expect(await importRegion(dataDir)).toMatchObject({ sample: true });
    const todays = path.join(
      await testRegionDir("sample"),
      REGION_FILES.source,
    );
    expect(readFileSync(fileOf("source")).equals(readFileSync(todays))).toBe(
      true,
    );
  });
});
