import { symlinkSync } from "node:fs";
import path from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { setFlagsFromString } from "node:v8";
import { runInNewContext } from "node:vm";
import { openGraph } from "../src/region/valhalla.js";
import { importMadeUp, km } from "./support/madeUpRegion.js";
import { makeTempDir, removeDir } from "./support/testServer.js";

test("a graph never answers from one that was opened and dropped before it", async () => {
  setFlagsFromString("--expose-gc");
  const collectGarbage = runInNewContext("gc");
  const dataDirs = [
    await makeTempDir(),
    await makeTempDir(),
    await makeTempDir(),
  ];
  const regionDirs = await Promise.all(
    dataDirs.map((dir, i) =>
      importMadeUp(dir, {
        ways: [[{ highway: "primary" }, [0, 10 * i], [1, 10 * i], [2, 10 * i]]],
      }),
    ),
  );
  for (let round = 0; round < 60; round++) {
    const i = round % 3;
    const link = path.join(dataDirs[i], `link-${round}`);
    symlinkSync(path.join(regionDirs[i], "direct"), link);
    // Often enough to reach each of the engine's threads.
    const waysFrom = async (graph) => {
      const found = await Promise.all(
        Array.from({ length: 8 }, () => graph.locate([km(0.5, 10 * i)])),
      );
      return found.map(([spots]) => spots[0]?.way);
    };
    expect(await waysFrom(openGraph(link))).toEqual(Array(8).fill(1));
    collectGarbage();
    await sleep(5);
  }
  await Promise.all(dataDirs.map(removeDir));
});
