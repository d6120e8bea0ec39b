import { readFile, readdir, writeFile } from "node:fs/promises";
import path from "node:path";
import { jest } from "@jest/globals";
import { COMMANDS } from "../scripts/operator/index.js";
import { loadConfig } from "../src/config/settings.js";
import { TABLES } from "../src/migrations/index.js";
import { closeAfterEach, tempDirFor } from "./support/cleanup.js";
import { bodyOf, clientOf } from "./support/client.js";
import { describeOnBoth, describeWithPostgres } from "./support/postgres.js";
import { startTestServer } from "./support/testServer.js";

const keep = closeAfterEach();

/** Runs a command, and gives what it printed. */
async function operate(env, name, ...args) {
  const print = jest.spyOn(console, "log").mockImplementation(() => {});
  try {
    await COMMANDS[name].run(args, loadConfig(env));
    return print.mock.calls.join("\n");
  } finally {
    print.mockRestore();
  }
}

/** A server with a ride, a rider going, a device and notices. */
async function startClub(env) {
  const server = await keep(startTestServer({ env }));
  const [a, b] = [
    await server.signIn("Rider A"),
    await server.signIn("Rider B"),
  ];
  const ride = await a.postRide({ title: "Café 🏍️ run" });
  await b.join(ride);
  await b.patch("/me", { pushEnabled: { joins: false } });
  await b.put("/me/device", { token: "device-1", platform: "ios" });
  return { server, a, b, ride };
}

/** All that a rider sees, less what names the server's address. */
async function seenBy({ token }, { url }, ride) {
  const paths = [
    "/me",
    "/me/rides",
    "/me/notices",
    `/rides/${ride.id}`,
    "/rides?lat=54.15&lng=-4.48",
  ];
  const seen = await Promise.all(
    paths.map((each) => bodyOf(clientOf(url, token).get(each))),
  );
  return JSON.stringify(seen).replaceAll(url, "");
}

test("the list of tables to copy is the whole schema", async () => {
  const { db } = await keep(startTestServer());
  const names = await db("sqlite_master")
    .where({ type: "table" })
    .pluck("name");
  expect(names.filter((name) => !/^(knex|sqlite)_/.test(name)).sort()).toEqual(
    [...TABLES].sort(),
  );
});

test("a wrong call, or a wrong DATA_DIR, is refused with the cure", async () => {
  const env = { DATA_DIR: await tempDirFor(keep) };
  await expect(operate(env, "backup")).rejects.toThrow("Usage: backup FILE");
  await expect(operate(env, "restore", "x", "--force")).rejects.toThrow(
    "Usage",
  );
  await expect(operate(env, "backup", "x")).rejects.toThrow("Set DATA_DIR");
  await expect(operate(env, "move-to-postgres")).rejects.toThrow(
    "Set DATABASE_URL",
  );
  expect(await readdir(env.DATA_DIR)).toEqual([]);
});

describeOnBoth("Operator commands", (database) => {
  const installation = async () => ({
    ...(await database()),
    DATA_DIR: await tempDirFor(keep),
  });
  let env, server, a, b, ride, file;
  beforeEach(async () => {
    env = await installation();
    file = path.join(await tempDirFor(keep), "club.backup");
    ({ server, a, b, ride } = await startClub(env));
  });

  test("a backup taken while serving restores to a new installation", async () => {
    const before = await seenBy(b, server, ride);
    const far = { startPoint: { name: "Far", lat: 50, lng: 8 } };
    const [printed] = await Promise.all([
      operate(env, "backup", file),
      a.postRide(far),
      a.postRide(far),
    ]);
    expect(printed).toContain("accounts: 2");
    expect(await readdir(path.dirname(file))).toEqual(["club.backup"]);
    await expect(operate(env, "backup", file)).rejects.toThrow("exists");

    const fresh = await installation();
    await operate(fresh, "restore", file);
    const restored = await keep(startTestServer({ env: fresh }));
    expect(await seenBy(b, restored, ride)).toBe(before);
    expect((await restored.signIn("Rider A", a.email)).id).toBe(a.id);
  });

  test("a restore erases present data only when told to, and never for a bad file", async () => {
    const before = await seenBy(b, server, ride);
    await operate(env, "backup", file);
    await b.leave(ride);
    await expect(operate(env, "restore", file)).rejects.toThrow("--replace");
    const whole = await readFile(file);
    for (const bytes of [
      "",
      "not a database",
      whole.subarray(0, whole.length / 2),
    ]) {
      await writeFile(`${file}.bad`, bytes);
      await expect(
        operate(env, "restore", `${file}.bad`, "--replace"),
      ).rejects.toThrow("not a backup");
    }
    expect((await b.get("/me/stats")).body.joined).toBe(0);

    await operate(env, "restore", file, "--replace");
    expect(await seenBy(b, server, ride)).toBe(before);
  });

  test("a ride taken down is gone at once, and its riders are told", async () => {
    const paths = [`/rides/${ride.id}`, `/public/rides/${ride.shareSlug}`];
    await server.guest.get(paths[1]);
    await operate(env, "take-down", `${ride.shareUrl}?v=2`);
    for (const each of paths)
      expect((await server.guest.get(each)).status).toBe(404);
    expect((await b.get("/me/notices")).body).toMatchObject({
      notices: [{ kind: "cancel", title: "Canceled: a ride you joined" }],
      reminders: [],
    });
    await expect(operate(env, "take-down", ride.shareSlug)).rejects.toThrow(
      "No ride",
    );
  });

  test("a blocked account is signed out and kept out, until unblocked", async () => {
    expect(await operate(env, "block", ride.shareUrl)).toMatch(
      new RegExp(`Blocked ${a.email}.*${ride.shareSlug}`, "s"),
    );
    expect((await a.get("/me")).status).toBe(401);
    await expect(server.signIn("Rider A", a.email)).rejects.toThrow("403");
    await operate(env, "unblock", a.email.toUpperCase());
    expect((await server.signIn("Rider A", a.email)).id).toBe(a.id);
    await expect(operate(env, "block", "nobody@example.test")).rejects.toThrow(
      "No account",
    );
  });
});

describeWithPostgres("Moving to PostgreSQL", (postgres) => {
  test("keeps everything, from a stopped server into an empty database", async () => {
    const DATA_DIR = await tempDirFor(keep);
    const { server, b, ride } = await startClub({ DATA_DIR });
    const before = await seenBy(b, server, ride);
    const env = { DATA_DIR, DATABASE_URL: await postgres().createDatabase() };
    await expect(operate(env, "move-to-postgres")).rejects.toThrow(
      "Stop it first",
    );
    await server.close();

    expect(await operate(env, "move-to-postgres")).toContain(
      "accounts: 2, rides: 1",
    );
    expect(await seenBy(b, await keep(startTestServer({ env })), ride)).toBe(
      before,
    );
    await expect(operate(env, "move-to-postgres")).rejects.toThrow(
      "already has accounts",
    );
  });
});
