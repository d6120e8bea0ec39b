import { existsSync } from "node:fs";
import { chromium } from "playwright-core";
import { findBrowser } from "../../backend/tests/support/needs.js";

const PHONE = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  isMobile: true,
  locale: "en-IE",
  timezoneId: "UTC",
};

export const DESKTOP = {
  viewport: { width: 1280, height: 800 },
  hasTouch: false,
  isMobile: false,
};

const WAIT_MS = 30_000;

// Where Mesa is installed, it draws the map in half the time of Chromium's own emulator.
const MESA_FLAGS = existsSync("/usr/share/glvnd/egl_vendor.d/50_mesa.json")
  ? ["--use-angle=gl-egl", "--ignore-gpu-blocklist"]
  : [];

export const launchBrowser = () =>
  chromium.launch({
    executablePath: findBrowser(),
    // With no graphics card, every frame would go through an emulated one. Now only the map's do.
    args: ["--disable-gpu-compositing", ...MESA_FLAGS],
  });

/**
 * A fresh browser profile, a phone unless `options` says otherwise. Console
 * errors, uncaught errors and requests to any host but `origin` go to `report`.
 */
export async function openProfile(browser, { origin, report, ...options }) {
  const context = await browser.newContext({
    ...PHONE,
    baseURL: origin,
    ...options,
  });
  context.setDefaultTimeout(WAIT_MS);
  const checkHost = (address) => {
    const { protocol, host } = new URL(address);
    if (/^(http|ws)/.test(protocol) && host !== new URL(origin).host) {
      report(`Request to another host: ${address}`);
    }
  };
  context.on("request", (request) => checkHost(request.url()));
  context.on("page", (page) =>
    page.on("websocket", (socket) => checkHost(socket.url())),
  );
  context.on("weberror", (error) => report(`Uncaught: ${error.error().stack}`));
  context.on("console", (message) => {
    if (message.type() === "error")
      report(`Console: ${message.text()} ${message.location().url}`);
  });
  return context;
}
