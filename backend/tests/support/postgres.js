import { execFileSync, spawn } from "node:child_process";
import { once } from "node:events";
import { chown } from "node:fs/promises";
import pg from "pg";
import freePort from "./freePort.js";
import { findProgram, needs } from "./needs.js";
import { makeTempDir, removeDir } from "./testServer.js";
import { waitFor } from "./waitFor.js";

const NOBODY = 65534;

/** A throwaway PostgreSQL on loopback, which can be stopped and started again. */
export async function startPostgres() {
  const dir = await makeTempDir();
  const port = await freePort();
  const urlOf = (name) => `postgres://test@127.0.0.1:${port}/${name}`;
  const options = { cwd: dir, stdio: "ignore" };
  // PostgreSQL refuses to run as root.
  if (process.getuid() === 0) {
    Object.assign(options, { uid: NOBODY, gid: NOBODY });
    await chown(dir, NOBODY, NOBODY);
  }
  const initFlags = "-U test -A trust -E UTF8 --locale=C --no-sync".split(" ");
  execFileSync(findProgram("initdb"), ["-D", dir, ...initFlags], options);

  async function run(sql) {
    const client = new pg.Client(urlOf("postgres"));
    await client.connect();
    return client.query(sql).finally(() => client.end());
  }

  let child;
  let databases = 0;
  const postgres = {
    async start() {
      const flags = ["-D", dir, "-h", "127.0.0.1", "-p", port, "-k", "", "-F"];
      child = spawn(findProgram("postgres"), flags, options);
      await waitFor(() => run("select 1").catch(() => false));
    },
    /** Stops as a crash would, cutting every connection. */
    async stop() {
      if (child.kill("SIGQUIT")) await once(child, "exit");
    },
    /** The address of a new, empty database. */
    async createDatabase() {
      const name = `test${++databases}`;
      await run(`create database ${name}`);
      return urlOf(name);
    },
    async close() {
      await postgres.stop();
      await removeDir(dir);
    },
  };
  await postgres.start();
  return postgres;
}

/** A suite with a PostgreSQL of its own. `body` gets a function that gives it. */
export function describeWithPostgres(title, body) {
  needs("postgres")(title, () => {
    let postgres;
    beforeAll(async () => {
      postgres = await startPostgres();
    });
    afterAll(() => postgres.close());
    body(() => postgres);
  });
}

/** Runs a suite on each database. `body` gets a function that gives a new one's settings. */
export function describeOnBoth(title, body) {
  describe(`${title} (SQLite)`, () => body(async () => ({})));
  describeWithPostgres(`${title} (PostgreSQL)`, (postgres) =>
    body(async () => ({ DATABASE_URL: await postgres().createDatabase() })),
  );
}
