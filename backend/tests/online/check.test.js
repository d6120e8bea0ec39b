import { once } from "node:events";
import fs from "node:fs";
import http from "node:http";
import path from "node:path";
import { DAY } from "#rules";
import {
  checkPublicAddress,
  checkServer,
} from "../../scripts/check/reaching.js";
import {
  checkBackup,
  checkDisk,
  checkRegion,
} from "../../scripts/check/storage.js";
import {
  backUpNightly,
  nightlyBackupsIn,
} from "../../scripts/operator/nightlyBackups.js";
import { offerMail, sendTestMail } from "../../scripts/tryMail.js";
import { loadConfig } from "../../src/config/settings.js";
import { closeAfterEach, tempDirFor } from "../support/cleanup.js";
import { startMailServer } from "../support/mailServer.js";
import { needs } from "../support/needs.js";
import { testRegionDir } from "../support/regions.js";
import { startTestServer } from "../support/testServer.js";

const keep = closeAfterEach();

const makeOld = (file, ageMs) =>
  fs.utimesSync(file, new Date(), new Date(Date.now() - ageMs));

test("the public address must lead to this very server, and pass sockets", async () => {
  const server = await keep(startTestServer());
  const other = await keep(startTestServer());
  const pagesOnly = http.createServer((req, res) =>
    http.get(server.url + req.url, (reply) =>
      reply.pipe(res.writeHead(reply.statusCode, reply.headers)),
    ),
  );
  await once((await keep(pagesOnly)).listen(0, "127.0.0.1"), "listening");
  const through = (publicUrl) =>
    checkPublicAddress({ ...server.config, publicUrl });

  expect(await checkServer(server.config)).toHaveProperty("ok");
  expect((await through(server.url)).warn).toMatch(
    "sockets included, but is private",
  );
  await expect(through(other.url)).rejects.toThrow("not from this server");
  await expect(
    through(`http://127.0.0.1:${pagesOnly.address().port}`),
  ).rejects.toThrow("pass WebSockets");
  await expect(through(server.url.replace("http", "https"))).rejects.toThrow(
    "no good certificate",
  );
  await other.close();
  await expect(through(other.url)).rejects.toThrow("Check that the proxy runs");
  await expect(checkServer(other.config)).rejects.toThrow("Nothing answers");
});

describe.each([
  ["setup's test mail", sendTestMail, 1],
  ["check's offer of a mail", offerMail, 0],
])("%s", (_name, attempt, delivered) => {
  let mail;
  const tryAt = (SMTP_URL) =>
    attempt(loadConfig({ SMTP_URL, CONTACT_EMAIL: "club@example.test" }));
  beforeEach(async () => {
    mail = await keep(startMailServer({ password: "secret" }));
  });

  test(`delivers ${delivered}`, async () => {
    await tryAt(mail.url);
    await mail.close();
    expect(mail.mails).toHaveLength(delivered);
  });

  test("names the cause of each failure, and never the password", async () => {
    const failsWith = (url, cause) =>
      expect(tryAt(url)).rejects.toThrow(new RegExp(`^(?!.*secret).*${cause}`));
    await failsWith(
      mail.url.replace("secret", "secret2"),
      "user or the password",
    );
    await failsWith(
      mail.url.replace("smtp", "smtps"),
      "no encryption that works",
    );
    for (const [refused, cause] of [
      ["MAIL", "refused the sender"],
      ["RCPT", "refused mail to your address"],
    ]) {
      mail.refusalOf = (command) => command === refused && "550 Its own words";
      await failsWith(mail.url, `${cause}.*Its own words`);
    }
    await mail.close();
    await failsWith(mail.url, "refused the connection");
  });
});

describe("nightly backups", () => {
  let config;
  const inFolder = (name) => path.join(config.backupDir, name);
  beforeEach(async () => {
    const env = { BACKUP_DIR: await tempDirFor(keep) };
    ({ config } = await keep(startTestServer({ env })));
  });

  test("keep the last 14 and the operator's own files, and a failed one removes none", async () => {
    const old = Array.from({ length: 15 }, (_, i) =>
      inFolder(`nightly-2020-01-${10 + i}T041000.000Z.sqlite`),
    );
    for (const file of [...old, inFolder("mine.sqlite")])
      fs.writeFileSync(file, "");
    fs.mkdirSync(inFolder(".partial-killed"));
    makeOld(inFolder(".partial-killed"), DAY);

    await expect(
      backUpNightly({ ...config, dataDir: inFolder("none") }),
    ).rejects.toThrow("no ride data");
    expect(nightlyBackupsIn(config.backupDir)).toEqual(old);
    await backUpNightly(config);
    expect(fs.readdirSync(config.backupDir).map(inFolder)).toEqual([
      inFolder("mine.sqlite"),
      ...old.slice(2),
      expect.stringMatching(/nightly-.*sqlite$/),
    ]);
  });

  test("fail the check when the last is old or damaged", async () => {
    await backUpNightly(config);
    expect((await checkBackup(config)).ok).toMatch("opens");
    const [last] = nightlyBackupsIn(config.backupDir);
    makeOld(last, 3 * DAY);
    await expect(checkBackup(config)).rejects.toThrow("3 days old");
    await expect(checkBackup(config)).rejects.toThrow("3 days old");
    fs.truncateSync(last, 5000);
    await expect(checkBackup(config)).rejects.toThrow("damaged");
  });
});

test("the disk must have room for the next backup", async () => {
  const dataDir = await tempDirFor(keep);
  expect((await checkDisk({ dataDir })).ok).toMatch("GB is free");
  const { blocks, bsize } = fs.statfsSync(dataDir);
  const sparse = path.join(dataDir, "rides.sqlite");
  fs.writeFileSync(sparse, "");
  fs.truncateSync(sparse, blocks * bsize);
  await expect(checkDisk({ dataDir })).rejects.toThrow("Make room");
});

needs("shared")("the region", () => {
  test("is as old as its map, however lately it was built", async () => {
    const dataDir = path.resolve(await testRegionDir("rutland"), "../..");
    expect((await checkRegion({ dataDir })).warn).toMatch(
      /^Rutland, built .* from a map \d+ years old/,
    );
    await expect(
      checkRegion({ dataDir: await tempDirFor(keep) }),
    ).rejects.toThrow("no region yet");
  });
});
