import { execFileSync } from "node:child_process";
import { writeFileSync } from "node:fs";
import path from "node:path";
import importRegion from "../scripts/region/importRegion.js";
import { currentRegionDir } from "../src/region/files.js";
import exampleIn from "./support/docExamples.js";
import { needs } from "./support/needs.js";
import serveRegion from "./support/regionServer.js";
import { makeTempDir, removeDir } from "./support/testServer.js";

// Two neighbours' extracts, in osmium's text format, round the manual's own box.
// Both hold the bridge, and the newer has it under a new name.
const at = (lng, lat = 53.1) => ({ lat, lng });
const node = (id, { lat, lng }, town) =>
  `n${id} v1 t2024-01-01T00:00:00Z x${lng} y${lat} T${town ? `place=town,name=${town}` : ""}`;
const way = (id, version, name, nodes) =>
  `w${id} v${version} t2024-0${version}-01T00:00:00Z Thighway=primary,name=${name} N${nodes.map((each) => `n${each}`)}`;
const BRIDGE_ENDS = [node(3, at(-2.95)), node(4, at(-2.9))];
const EXTRACTS = {
  wales: [
    node(1, at(-4.5), "Faraway"),
    node(2, at(-3.1), "Westham"),
    ...BRIDGE_ENDS,
    node(6, at(-4.4)),
    way(1, 1, "Farway", [1, 6]),
    way(2, 1, "Westway", [2, 3]),
    way(3, 1, "Oldbridge", [3, 4]),
  ],
  cheshire: [
    ...BRIDGE_ENDS,
    node(5, at(-2.7), "Eastham"),
    way(3, 2, "Newbridge", [3, 4]),
    way(4, 1, "Eastway", [4, 5]),
  ],
};

needs("osmium")("the manual's commands for cutting and merging", () => {
  let cwd;
  const run = (script) =>
    execFileSync("sh", ["-ec", script], { cwd, stdio: "pipe" });

  const stage = serveRegion(async () => {
    cwd = await makeTempDir();
    for (const [name, lines] of Object.entries(EXTRACTS)) {
      writeFileSync(path.join(cwd, `${name}.opl`), `${lines.join("\n")}\n`);
      run(`osmium cat ${name}.opl -o ${name}-latest.osm.pbf`);
    }
    run(exampleIn("regions.md", "osmium merge"));
    run(exampleIn("regions.md", "osmium extract"));
    await importRegion(cwd, { source: path.join(cwd, "our-roads.osm.pbf") });
    return currentRegionDir(cwd);
  });
  afterAll(() => removeDir(cwd));

  test("give a region whose routes cross the border", async () => {
    const towns = [await stage.find("Westham"), await stage.find("Eastham")];
    const { distanceMeters } = await stage.route(towns);
    expect(Math.round(distanceMeters / 1000)).toBe(27);
  });

  test("keep the newer of a road that both hold, and nothing outside the box", async () => {
    const has = async (name) =>
      (await stage.search(name)).some((place) => place.name.startsWith(name));
    expect(
      await Promise.all(["Newbridge", "Oldbridge", "Faraway"].map(has)),
    ).toEqual([true, false, false]);
  });
});
