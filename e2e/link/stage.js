import { createRequire } from "node:module";
import { jest } from "@jest/globals";
import { LIMITS } from "#rules";
import { bodyOf } from "../../backend/tests/support/client.js";
import serveRegion from "../../backend/tests/support/regionServer.js";
import { SAMPLE_PLACES } from "../../backend/tests/support/regions.js";
import { launchBrowser, openProfile } from "../support/browser.js";

const { source: axeSource } = createRequire(import.meta.url)("axe-core");
const { Sampleton, Figment, Mockford, Whimsy } = SAMPLE_PLACES;

/** The fields of a ride that is as long as the limits allow. */
export const LONGEST = {
  title: "Annual Memorial Weekend Marathon Over Every Mountain We Know",
  notes: `${"https://club.example.test/".repeat(6)}\n${"Full tanks.\n".repeat(70)}`,
  stops: Array.from({ length: LIMITS.stops }, (_, i) => ({
    ...(i % 2 ? Whimsy : Figment),
    name: `Stop${i}`.repeat(24),
    pauseMinutes: 150,
  })),
};

jest.setTimeout(120_000);

/**
 * One server on the sample region and one browser, for the enclosing `describe`.
 * A test fails on any console error, unless its page has a `report` of its own.
 */
export default function setUpLinkStage() {
  const stage = serveRegion("sample");
  let browser, contexts, problems;

  beforeAll(async () => {
    browser = await launchBrowser();
  });
  afterAll(() => browser?.close());
  beforeEach(() => {
    [contexts, problems] = [[], []];
  });
  afterEach(async () => {
    const seen = [...problems];
    await Promise.all(contexts.map((context) => context.close()));
    stage.server.clock.set(Date.now());
    expect(seen).toEqual([]);
  });

  return Object.assign(stage, {
    postRide: (fields) =>
      stage.rider.postRide({
        title: "Sunday run",
        notes: "Full tanks.\nBring cash.",
        startPoint: Sampleton,
        stops: [{ ...Figment, pauseMinutes: 30 }],
        endPoint: Mockford,
        ...fields,
      }),
    edit: (ride, body) => bodyOf(stage.rider.patch(`/rides/${ride.id}`, body)),
    cancel: (ride) =>
      bodyOf(stage.rider.post(`/rides/${ride.id}/cancel`, { reason: "Fog" })),
    pageUrl: async () =>
      (await bodyOf(stage.rider.put("/me/page", { title: "Sunday riders" })))
        .url,

    /** `prepare` gets the page before it loads. The rest are `openProfile`'s options. */
    async open(url, { prepare, ...options } = {}) {
      const context = await openProfile(browser, {
        origin: stage.server.url,
        report: (problem) => problems.push(problem),
        ...options,
      });
      contexts.push(context);
      const page = await context.newPage();
      await prepare?.(page);
      await page.goto(url);
      return page;
    },
  });
}

/** Passes axe, and does not scroll sideways. */
export async function expectAccessible(page) {
  await page.evaluate(axeSource);
  const { violations } = await page.evaluate("axe.run()");
  expect(violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`)).toEqual(
    [],
  );
  expect(await page.evaluate("document.documentElement.scrollWidth")).toBe(
    page.viewportSize().width,
  );
}

/** The addresses of all that the browser keeps for when there is no signal. */
export const keptFilesOf = (page) =>
  page.evaluate(async () => {
    const kept = await Promise.all(
      (await caches.keys()).map(async (name) =>
        (await caches.open(name)).keys(),
      ),
    );
    return kept.flat().map(({ url }) => url);
  });
