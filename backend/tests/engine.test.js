import { symlinkSync } from "node:fs";
import path from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { setFlagsFromString } from "node:v8";
import { runInNewContext } from "node:vm";
import { openGraph } from "../src/lib/valhalla.js";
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
  for (let round = 0; round < 18; round++) {
    const i = round % 3;
    const link = path.join(dataDirs[i], `link-${round}`);
    symlinkSync(path.join(regionDirs[i], "direct"), link);
    const [spots] = await openGraph(link).locate([km(0.5, 10 * i)]);
    expect(spots[0]).toMatchObject({ way: 1 });
    collectGarbage();
    await sleep(5);
  }
  await Promise.all(dataDirs.map(removeDir));
});
