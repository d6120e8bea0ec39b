import { setImmediate as nextTurn } from "node:timers/promises";
import createEngineQueue from "../src/modules/routing/engineQueue.js";
import createKeptResults from "../src/modules/routing/line/keptResults.js";

/** A queue whose jobs run until the test finishes them. */
function stagedQueue() {
  const turnsOf = createEngineQueue();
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

test("however much one account asks for, another's work starts at once", async () => {
  const { ask, started, settle } = stagedQueue();
  for (let request = 0; request < 24; request++) ask("hog", 70);
  ask("rider", 1);
  await settle();
  expect(started).toEqual(["hog", "hog", "rider"]);
});

test("busy accounts take turns", async () => {
  const { ask, started, finish } = stagedQueue();
  for (const account of ["a", "b", "c"]) ask(account, 20);
  await finish(15);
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
  const inTurn = createEngineQueue()();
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
  ask("hog", 2);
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
