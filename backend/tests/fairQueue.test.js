import { setImmediate as nextTurn } from "node:timers/promises";
import createFairQueue, { pauseFor } from "../src/lib/fairQueue.js";
import createKeptResults from "../src/modules/routing/line/keptResults.js";

/** A queue whose jobs run until the test finishes them. */
function stagedQueue(limits) {
  const turnsOf = createFairQueue({
    atOnce: 2,
    atOnceAlone: 2,
    mostEach: 24,
    busyMessage: "Busy",
    ...limits,
  });
  const [started, running] = [[], []];
  const work = (name) => () => {
    started.push(name);
    return new Promise((resolve) => running.push(() => resolve(name)));
  };
  const settle = () => nextTurn().then(nextTurn);
  return {
    turnsOf,
    work,
    started,
    settle,
    /** One request's jobs, which resolve to their account or a status. */
    ask(accountId, count, signal) {
      const inTurn = turnsOf({ accountId, signal });
      return Array.from({ length: count }, () =>
        inTurn(work(accountId)).catch(({ status }) => status),
      );
    },
    async finish(count) {
      for (let i = 0; i < count; i++) {
        await settle();
        running.shift()();
      }
      await settle();
    },
  };
}

test("however many requests one account makes, another's work starts at once", async () => {
  const { ask, started, settle } = stagedQueue();
  for (let request = 0; request < 24; request++) ask("hog", 1);
  ask("rider", 1);
  await settle();
  expect(started).toEqual(["hog", "rider"]);
});

test("a lone request may use every place, and gives up the first that is free", async () => {
  const { ask, started, finish } = stagedQueue();
  ask("captain", 70);
  ask("rider", 1);
  await finish(1);
  expect(started).toEqual(["captain", "captain", "rider"]);
});

test("guests share one turn", async () => {
  const { ask, started, settle } = stagedQueue();
  for (let guest = 0; guest < 10; guest++) ask(undefined, 5);
  ask("rider", 1);
  await settle();
  expect(started).toEqual([undefined, "rider"]);
});

test("a job that waits too long is refused, and one that has started is not", async () => {
  const { ask, finish, started } = stagedQueue({ atOnce: 1, waitMs: 1 });
  const [[first], [late]] = [ask("a", 1), ask("b", 1)];
  expect(await late).toBe(503);
  await finish(1);
  expect([await first, started]).toEqual(["a", ["a"]]);
});

test("a crowded queue takes one request from each account, and a full one none", async () => {
  const { ask, finish } = stagedQueue({ crowdedAt: 2, most: 3 });
  const jobs = ["a", "a", "a", "b", "c"].flatMap((account) => ask(account, 1));
  await finish(3);
  expect(await Promise.all(jobs)).toEqual(["a", "a", 503, "b", 503]);
});

test("long work stops at its next pause once the caller has hung up", async () => {
  const control = new AbortController();
  const pause = pauseFor(control);
  await pause();
  control.abort();
  await expect(pause()).rejects.toMatchObject({ status: 499 });
});

test("busy accounts take turns", async () => {
  const { ask, started, finish } = stagedQueue();
  for (const account of ["a", "b", "c"]) ask(account, 20);
  await finish(16);
  const turns = ["a", "b", "c"].map(
    (account) => started.slice(3).filter((name) => name === account).length,
  );
  expect(turns).toEqual([5, 5, 5]);
});

test("work is dropped when its caller hangs up, and the account can ask again", async () => {
  const { ask, started, finish } = stagedQueue();
  const control = new AbortController();
  const jobs = ask("rider", 4, control.signal);
  control.abort();
  await finish(2);
  expect(await Promise.all(jobs)).toEqual(["rider", "rider", 499, 499]);
  expect(await ask("rider", 1, control.signal)[0]).toBe(499);
  const [again] = ask("rider", 1);
  await finish(1);
  expect([await again, started.length]).toEqual(["rider", 3]);
});

test("only the account with too many requests is told that the planner is busy", async () => {
  const { ask, finish } = stagedQueue();
  for (let request = 0; request < 24; request++) ask("hog", 1);
  const [[refused], [other]] = [ask("hog", 1), ask("rider", 1)];
  await finish(3);
  expect([await refused, await other]).toEqual([503, "rider"]);
});

test("a failed job frees its place", async () => {
  const inTurn = stagedQueue().turnsOf();
  const fail = () => {
    throw new Error("No");
  };
  for (let i = 0; i < 5; i++) await expect(inTurn(fail)).rejects.toThrow("No");
  expect(await inTurn(() => "Yes")).toBe("Yes");
});

test("a result that another account is still waiting for is not waited for", async () => {
  const { ask, turnsOf, settle } = stagedQueue();
  const kept = createKeptResults(10);
  const control = new AbortController();
  ask("hog", 1);
  const hogs = kept(
    "road",
    turnsOf({ accountId: "hog", signal: control.signal }),
    () => "hog's",
  ).catch(({ status }) => status);
  const riders = kept("road", turnsOf({ accountId: "rider" }), () => "found");
  await settle();
  control.abort();
  expect([await hogs, await riders]).toEqual([499, "found"]);
});
