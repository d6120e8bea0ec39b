import { existsSync } from "node:fs";
import path from "node:path";
import { jest } from "@jest/globals";
import { openRegion } from "../../backend/src/region/open.js";
import { testRegionDir } from "../../backend/tests/support/regions.js";
import { startTestServer } from "../../backend/tests/support/testServer.js";
import { ROOT } from "../../scripts/hashFiles.js";
import { launchBrowser, openProfile } from "./browser.js";

const WEB_APP_DIR = path.resolve(
  process.env.WEB_APP_DIR ?? path.join(ROOT, "frontend/dist"),
);
const REGION_IMPORT_MS = 600_000;

// Chromium draws the map in software here, which is slow on a small machine.
jest.setTimeout(180_000);

async function storageOf(rider, origin) {
  const { body: user } = await rider.get("/me");
  const value = JSON.stringify({ token: rider.token, user });
  return {
    cookies: [],
    origins: [{ origin, localStorage: [{ name: "session", value }] }],
  };
}

/**
 * Call it inside `describe`. Each test then has `stage.server`, a real server
 * of its own on a test region, and fails on any console error or request to
 * another host. `serverOptions()` adds to those of `startTestServer`.
 */
export function setUpStage({
  region: regionName = "sample",
  serverOptions,
} = {}) {
  let browser, region, contexts, problems, expected, clockIsSet;

  const stage = {
    server: null,

    /**
     * Opens the app in a fresh profile and gives the page. `as` is a rider from
     * `server.signIn()`; `at` is the phone's position, without which location is
     * denied; `prepare` gets the page before it loads. The rest are Playwright's
     * context options.
     */
    async open({
      path: address = "/app/",
      as: rider,
      at,
      prepare,
      ...options
    } = {}) {
      const { url: origin, clock } = stage.server;
      const context = await openProfile(browser, {
        origin,
        report: (problem) => problems.push(problem),
        ...(rider && { storageState: await storageOf(rider, origin) }),
        ...(at && {
          permissions: ["geolocation"],
          geolocation: { latitude: at.lat, longitude: at.lng },
        }),
        ...options,
      });
      contexts.push(context);
      if (clockIsSet) await context.clock.install({ time: clock.now() });
      const page = await context.newPage();
      await prepare?.(page);
      await page.goto(address);
      return page;
    },

    /** Sets the server's clock, and that of every page opened from now on. */
    setTime(time) {
      stage.server.clock.set(time);
      clockIsSet = true;
    },

    /** After `setTime`: moves every clock on, and has the server send what fell due. */
    async advance(millis) {
      // Pages go first: a sync from a server that is ahead would drop their due reminders.
      for (const context of contexts) {
        if (context.pages().length > 0) await context.clock.fastForward(millis);
      }
      stage.server.clock.advance(millis);
      await stage.server.services.notices.deliverDue();
    },

    /** Starts the app again with no network but its own files, as on a phone that has it installed. */
    async restartOffline(page) {
      await page.route("**/app/**", async (route) =>
        route.fulfill({ response: await route.fetch() }),
      );
      await page.context().setOffline(true);
      await page.reload();
    },

    /** Lets through console errors that the test causes, such as Chromium's line for a 422. */
    allow: (pattern) => expected.push(pattern),
  };

  beforeAll(async () => {
    if (!existsSync(path.join(WEB_APP_DIR, "index.html"))) {
      throw new Error(
        "Build the web app first: node frontend/scripts/buildWeb.js",
      );
    }
    region = await openRegion(await testRegionDir(regionName));
    browser = await launchBrowser();
  }, REGION_IMPORT_MS);

  beforeEach(async () => {
    [contexts, problems, expected, clockIsSet] = [[], [], [], false];
    const options = await serverOptions?.();
    stage.server = await startTestServer({
      region,

      ...options,
      env: { WEB_APP_DIR, ...options?.env },
    });
  });

  afterEach(async () => {
    const unexpected = problems.filter(
      (problem) => !expected.some((pattern) => pattern.test(problem)),
    );
    await Promise.all(contexts.map((context) => context.close()));
    await stage.server.close();
    expect(unexpected).toEqual([]);
  });

  afterAll(async () => {
    await browser?.close();
    await region?.close();
  });

  return stage;
}
