import fs from "node:fs";
import path from "node:path";
import { jest } from "@jest/globals";
import {
  backUpNightly,
  nightlyBackupsIn,
} from "../../scripts/operator/nightlyBackups.js";
import addSite from "../../scripts/setup/caddy.js";
import { replaceFile, textIn } from "../../scripts/setup/files.js";
import { planSetup } from "../../scripts/setup/index.js";
import install from "../../scripts/setup/install.js";
import { layoutUnder } from "../../scripts/setup/layout.js";
import packageFilesOf from "../../scripts/setup/packageFiles.js";
import { systemOf } from "../../scripts/setup/system.js";
import { loadConfig } from "../../src/config/settings.js";
import { closeAfterEach, tempDirFor } from "../support/cleanup.js";
import { writeExtract } from "../support/madeUpRegion.js";
import { startMailServer } from "../support/mailServer.js";
import { findProgram, needs } from "../support/needs.js";
import { startTestServer } from "../support/testServer.js";

const keep = closeAfterEach();

let root, layout;
beforeEach(async () => {
  root = await tempDirFor(keep);
  layout = layoutUnder(root);
});

/**
 * The system, with nothing on its PATH but stand-ins. Each records its call,
 * then runs its line of `scripts`.
 */
async function standInSystem(scripts) {
  const [PATH, log] = ["stand-ins", "calls"].map((name) =>
    path.join(root, name),
  );
  for (const name of ["apt-get", "chown", "id", "ss", "systemctl", "useradd"]) {
    const script = `#!/bin/sh\necho ${name} "$@" >> "${log}"\n${scripts[name] ?? ""}\n`;
    await replaceFile(path.join(PATH, name), script, 0o755);
  }
  fs.writeFileSync(log, "");
  const calls = () => textIn(log).replaceAll(root, "").trim().split("\n");
  return { system: systemOf({ PATH }), calls };
}

needs("caddy")("installing", () => {
  test("a new server gets Caddy, a user and its services, and an upgrade is backed up and stopped first", async () => {
    const print = jest.spyOn(console, "log").mockImplementation(() => {});
    await keep({ close: () => print.mockRestore() });
    // The stand-ins start nothing, so this server is there for the checks to find.
    const { config } = await keep(
      startTestServer({
        env: {
          SMTP_URL: (await keep(startMailServer())).url,
          CONTACT_EMAIL: "club@example.test",
          DATA_DIR: layout.dataDir,
          BACKUP_DIR: layout.backupDir,
        },
      }),
    );
    const region = writeExtract(path.join(root, "tiny.osm.pbf"), {
      ways: [[{ highway: "primary" }, [0, 0], [1, 0], [2, 1]]],
    });
    const plan = { layout, config, settingsText: "", region };
    const starting = [
      "chown -hR ride-organizer: /var/lib/ride-organizer/ /var/backups/ride-organizer/",
      "systemctl daemon-reload",
      "systemctl enable ride-organizer caddy",
      "systemctl restart ride-organizer",
      "systemctl reload-or-restart caddy",
      "systemctl enable --now ride-organizer-backup.timer",
    ];

    const fresh = await standInSystem({
      id: "exit 1",
      systemctl: '[ "$1" != cat ]',
    });
    // No backup was really made, which the check notices.
    expect(await install(plan, fresh.system)).toEqual({
      isSound: false,
      notes: [],
    });
    expect(fresh.calls()).toEqual([
      "systemctl cat caddy.service",
      expect.stringMatching(/^apt-get .* update$/),
      expect.stringMatching(/^apt-get .* install caddy$/),
      "id ride-organizer",
      expect.stringMatching(/^useradd --system .*nologin .* ride-organizer$/),
      ...starting,
      "systemctl start ride-organizer-backup.service",
    ]);

    await backUpNightly(config);
    const installed = path.join(layout.programDir, "current");
    fs.writeFileSync(path.join(installed, "digest"), "an older release");
    fs.writeFileSync(path.join(installed, "retired.js"), "");
    const broken = await standInSystem({ systemctl: '[ "$1" != start ]' });
    expect((await install(plan, broken.system)).isSound).toBe(true);
    expect(broken.calls()).toEqual([
      "systemctl cat caddy.service",
      "systemctl start ride-organizer-backup.service",
      "systemctl stop ride-organizer",
      "id ride-organizer",
      ...starting,
    ]);
    expect(nightlyBackupsIn(layout.backupDir)).toHaveLength(2);
    expect(fs.readdirSync(installed)).toEqual(["digest", "package"]);
  }, 300_000);

  describe("beside Caddy's other sites", () => {
    const config = loadConfig({ PUBLIC_URL: "https://rides.localhost" });

    test.each([
      ["a site with the same domain", "rides.localhost {\n\trespond ours\n}\n"],
      ["a lone site with no braces", "shop.localhost\nrespond ours"],
    ])("%s is refused, and nothing is changed", async (_name, caddyfile) => {
      await replaceFile(layout.caddyfile, caddyfile);
      await expect(addSite(layout, config)).rejects.toThrow("unchanged");
      expect([layout.caddyfile, layout.caddySite].map(textIn)).toEqual([
        caddyfile,
        null,
      ]);
    });

    test("the operator's global options are left to them, with the line to add", async () => {
      const caddyfile = "# Ours\n{\n\temail club@example.test\n}\n";
      await replaceFile(layout.caddyfile, caddyfile);
      const line = (await addSite(layout, config)).split("\n").at(-1);
      expect(textIn(layout.caddyfile).startsWith(caddyfile)).toBe(true);
      await replaceFile(layout.caddyfile, caddyfile.replace("}", `${line}\n}`));
      expect(await addSite(layout, config)).toBeNull();
    });
  });
});

needs("ss")("ports", () => {
  test("held by any program but Caddy and the service are named, with the program", async () => {
    const { port } = (await keep(startTestServer())).config;
    const { system } = await standInSystem({
      ss: `case "$2" in
        *:80) echo 'LISTEN 0 511 0.0.0.0:80 0.0.0.0:* users:(("nginx",pid=7,fd=6))';;
        *:443) echo 'LISTEN 0 4096 *:443 *:* users:(("caddy",pid=8,fd=7))';;
        *) ${findProgram("ss")} "$@";;
      esac`,
    });
    const config = { publicUrl: "https://rides.localhost", port };
    const nginx = expect.stringContaining("nginx (process 7) holds port 80");
    expect(await system.portConflicts(config, `${process.pid}`)).toEqual([
      nginx,
    ]);
    expect(await system.portConflicts(config, "0")).toEqual([
      nginx,
      expect.stringContaining(`(process ${process.pid}) holds port ${port}`),
    ]);
  });
});

test("a server that was set up by hand is not taken over without its data", async () => {
  await replaceFile(layout.settings, "DATA_DIR=/srv/rides\n");
  await expect(planSetup(layout, {})).rejects.toThrow("DATA_DIR to /srv/rides");
  await replaceFile(layout.serverUnit, "[Service]\n");
  await expect(planSetup(layout, {})).rejects.toThrow("Setup did not write");
});

test("an installed package is copied with what it runs on, wherever npm put that", async () => {
  const manifests = {
    ours: {
      files: [],
      dependencies: { a: "2", b: "1" },
      devDependencies: { tool: "1" },
    },
    "ours/node_modules/a": {},
    a: {},
    b: { dependencies: { a: "1" }, optionalDependencies: { absent: "1" } },
    tool: {},
  };
  for (const [name, manifest] of Object.entries(manifests))
    await replaceFile(
      path.join(root, "node_modules", name, "package.json"),
      JSON.stringify(manifest),
    );
  const files = packageFilesOf(path.join(root, "node_modules/ours"));
  expect(files.map(([, name]) => path.dirname(name))).toEqual([
    "package",
    "package/node_modules/a",
    "node_modules/b",
    "node_modules/a",
  ]);
});
