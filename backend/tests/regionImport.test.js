import { once } from "node:events";
import { readFileSync, readdirSync, writeFileSync } from "node:fs";
import http from "node:http";
import path from "node:path";
import { gzipSync, inflateSync } from "node:zlib";
import fc from "fast-check";
import { PbfReader, PbfWriter } from "pbf";
import importRegion from "../scripts/region/importRegion.js";
import { freeMegabytes } from "../scripts/region/memoryNeeded.js";
import { regionNameOf } from "../scripts/region/source.js";
import survey from "../scripts/region/survey.js";
import {
  currentRegionDir,
  readRegionJson,
  regionsDirOf,
} from "../src/region/files.js";
import { writeExtract } from "./support/madeUpRegion.js";
import { makeTempDir, removeDir } from "./support/testServer.js";

const ROADS = {
  ways: [[{ highway: "primary", name: "Main Road" }, [0, 0], [1, 0], [2, 1]]],
  nodes: [[{ place: "town", name: "Testville" }, [0, 0]]],
};

/** The same file with its blocks stored uncompressed, so that a changed byte reaches the parser. */
function uncompressed(bytes) {
  const parts = [];
  for (let at = 0; at < bytes.length;) {
    const fieldsOf = (length) =>
      new PbfReader(bytes.subarray(at, (at += length))).readFields(
        (field, found, pbf) =>
          (found[field] = pbf.type === 2 ? pbf.readBytes() : pbf.readVarint()),
        {},
      );
    const header = fieldsOf(bytes.readUInt32BE((at += 4) - 4));
    const [blob, head] = [new PbfWriter(), new PbfWriter()];
    blob.writeBytesField(1, inflateSync(fieldsOf(header[3])[3]));
    head.writeBytesField(1, header[1]);
    head.writeVarintField(3, blob.pos);
    parts.push(Buffer.of(0, 0, 0, head.pos), head.finish(), blob.finish());
  }
  return Buffer.concat(parts);
}

describe("importing a region", () => {
  let dataDir, good, first;
  const fileOf = (name, bytes) => {
    writeFileSync(path.join(dataDir, name), bytes);
    return path.join(dataDir, name);
  };
  const servedId = () => readRegionJson(currentRegionDir(dataDir), "info").id;

  beforeAll(async () => {
    dataDir = await makeTempDir();
    good = writeExtract(path.join(dataDir, "test-land-latest.osm.pbf"), ROADS);
    first = await importRegion(dataDir, { source: good });
  });
  afterAll(() => removeDir(dataDir));

  test("the same file, or none, keeps the region without building", async () => {
    expect(first).toMatchObject({ name: "Test Land", sample: false });
    expect(await importRegion(dataDir, { source: good })).toEqual(first);
    expect(await importRegion(dataDir)).toEqual(first);
  });

  test.each([
    ["missing", () => path.join(dataDir, "nothing.pbf"), /no such file/],
    ["a folder", () => dataDir, /folder/],
    ["empty", () => fileOf("a.pbf", ""), /empty/],
    [
      "XML",
      () => fileOf("b.osm", "<?xml version='1.0'?><osm/>"),
      /not an OpenStreetMap .osm.pbf.*osmium cat/,
    ],
    [
      "gzipped",
      () => fileOf("c.pbf", gzipSync(readFileSync(good))),
      /not an OpenStreetMap/,
    ],
    [
      "cut off",
      () => fileOf("d.pbf", readFileSync(good).subarray(0, -9)),
      /cut off/,
    ],
    [
      "damaged",
      () =>
        fileOf(
          "e.pbf",
          readFileSync(good).fill(7, readFileSync(good).length - 20),
        ),
      /damaged/,
    ],
    [
      "roadless",
      () =>
        writeExtract(path.join(dataDir, "f.pbf"), {
          ways: [[{ highway: "footway" }, [0, 0], [1, 0]]],
        }),
      /no roads/,
    ],
  ])(
    "a file that is %s is named as such, and the region stays",
    async (_, source, message) => {
      await expect(
        importRegion(dataDir, { source: source() }),
      ).rejects.toMatchObject({
        name: "ImportError",
        message: expect.stringMatching(message),
      });
      expect(servedId()).toBe(first.id);
      expect(readdirSync(regionsDirOf(dataDir)).sort()).toEqual(
        [first.id, "current"].sort(),
      );
    },
  );

  test("an extract too large for the memory is refused before anything is built", async () => {
    const source = fileOf("large.pbf", readFileSync(good));
    const steps = [];
    await expect(
      importRegion(dataDir, {
        source,
        memoryMb: 100,
        progress: (step) => steps.push(step),
      }),
    ).rejects.toThrow(
      /3 nodes need about \d+ MB.*100 MB.*osmium.*IMPORT_MEMORY_MB/,
    );
    expect([steps, servedId()]).toEqual([[], first.id]);
  });

  test.each([
    [{ free: 400, swap: 100, limit: 0 }, 500],
    [{ free: 400, swap: 0, limit: 2 ** 44 }, 400],
    [{ free: 9000, swap: 1000, limit: 512 }, 512],
  ])("a machine with %j megabytes has %i for an import", (machine, have) => {
    const inBytes = Object.entries(machine).map(([name, mb]) => [
      name,
      mb * 2 ** 20,
    ]);
    expect(freeMegabytes(Object.fromEntries(inBytes))).toBe(have);
  });

  test("a mangled file is read or refused, and never breaks the reader", async () => {
    const plain = uncompressed(readFileSync(good));
    expect(
      (await survey(fileOf("plain.pbf", plain), () => {})).settlements,
    ).toMatchObject([{ name: "Testville" }]);
    const edits = fc.array(fc.tuple(fc.nat(plain.length - 1), fc.nat(255)), {
      minLength: 1,
      maxLength: 5,
    });
    await fc.assert(
      fc.asyncProperty(edits, (changes) => {
        const bytes = Buffer.from(plain);
        for (const [index, value] of changes) bytes[index] = value;
        return survey(fileOf("mangled.pbf", bytes), () => {}).then(
          () => true,
          (error) => error.name === "ImportError",
        );
      }),
      { seed: 1, numRuns: 300 },
    );
  });

  test("a URL is downloaded with progress, and a failed download is named", async () => {
    const host = http.createServer((req, res) =>
      req.url === "/far-away.osm.pbf"
        ? res.end(readFileSync(good))
        : res.writeHead(404).end(),
    );
    await once(host.listen(0, "127.0.0.1"), "listening");
    const url = `http://127.0.0.1:${host.address().port}`;
    const finished = new Set();
    const progress = (label, share) => share === 1 && finished.add(label);
    try {
      await expect(
        importRegion(dataDir, { source: `${url}/gone.osm.pbf` }),
      ).rejects.toThrow(/answered 404/);
      const info = await importRegion(dataDir, {
        source: `${url}/far-away.osm.pbf`,
        progress,
      });
      expect(info).toMatchObject({ name: "Far Away", id: servedId() });
      expect([...finished].sort()).toEqual([
        "Base map",
        "Downloading",
        "Places",
        "Reading",
        "Roads",
        "Routing graphs",
      ]);
    } finally {
      host.close().closeAllConnections();
    }
  });

  test.each([
    ["maps/isle-of-man-latest.osm.pbf", "Isle of Man"],
    ["https://example.test/europe/andorra-250101.osm.pbf?x=1", "Andorra"],
  ])("%s is called %s", (source, name) =>
    expect(regionNameOf(source)).toBe(name),
  );
});
