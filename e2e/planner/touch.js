import { RADIANS } from "#rules";

// Real touches, sent through Chromium's input pipeline: Playwright only taps.

const HOLD_MS = 900;
const DRAG_STEPS = 12;

async function withFinger(page, start, gesture) {
  const session = await page.context().newCDPSession(page);
  const send = (type, ...touchPoints) =>
    session.send("Input.dispatchTouchEvent", { type, touchPoints });
  await send("touchStart", start);
  await gesture((at) => send("touchMove", at));
  await send("touchEnd");
  await session.detach();
}

/** Waits by the page's own timers, which a busy machine delays with the app's. */
const waitInPage = (page, millis) =>
  page.evaluate((ms) => new Promise((done) => setTimeout(done, ms)), millis);

export const hold = (page, at) =>
  withFinger(page, at, () => waitInPage(page, HOLD_MS));

export const drag = (page, from, to) =>
  withFinger(page, from, async (moveTo) => {
    await waitInPage(page, 100);
    for (let step = 1; step <= DRAG_STEPS; step++) {
      const share = step / DRAG_STEPS;
      await moveTo({
        x: from.x + (to.x - from.x) * share,
        y: from.y + (to.y - from.y) * share,
      });
    }
    await waitInPage(page, 100);
  });

/** Two taps, with no pause for the page to answer the first. */
export async function doubleTap(page, { x, y }) {
  await page.touchscreen.tap(x, y);
  await page.touchscreen.tap(x, y);
}

/** The middle of an element, once it has stopped moving. */
export async function centreOf(locator) {
  let last;
  for (;;) {
    const { x, y, width, height } = await locator.boundingBox();
    const centre = { x: x + width / 2, y: y + height / 2 };
    if (centre.x === last?.x && centre.y === last.y) return centre;
    last = centre;
    await locator.evaluate(async () => {
      await new Promise((done) => setTimeout(done, 300));
      await new Promise(requestAnimationFrame);
    });
  }
}

const mercator = ({ lat, lng }) => ({
  x: lng * RADIANS,
  y: -Math.asinh(Math.tan(lat * RADIANS)),
});

/**
 * A function from a position to its pixel, worked out from two markers on the
 * screen, each `[locator, position]`. It holds until the camera moves.
 */
export async function projectionBy([markerA, placeA], [markerB, placeB]) {
  const [pixelA, pixelB] = [await centreOf(markerA), await centreOf(markerB)];
  const [a, b] = [mercator(placeA), mercator(placeB)];
  const scale =
    Math.hypot(pixelB.x - pixelA.x, pixelB.y - pixelA.y) /
    Math.hypot(b.x - a.x, b.y - a.y);
  return (position) => {
    const { x, y } = mercator(position);
    return { x: pixelA.x + (x - a.x) * scale, y: pixelA.y + (y - a.y) * scale };
  };
}
