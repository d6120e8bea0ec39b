import sharp from "sharp";
import { PALETTE } from "#rules";

const TRIES = 60;

/** Hides everything but the map's own canvas. */
const ONLY_THE_CANVAS =
  "* { visibility: hidden } canvas { visibility: visible }";

async function pixelsOf(page, color) {
  const picture = await page.screenshot({ style: ONLY_THE_CANVAS });
  const data = await sharp(picture).removeAlpha().raw().toBuffer();
  const wanted = parseInt(PALETTE[color].slice(1), 16);
  let count = 0;
  for (let i = 0; i < data.length; i += 3) {
    if (data.readUIntBE(i, 3) === wanted) count++;
  }
  return count;
}

/** Waits until the map has drawn at least `least` pixels in a colour of the palette. */
export async function seeOnMap(page, color, least) {
  for (let tries = 0; tries < TRIES; tries++) {
    if ((await pixelsOf(page, color)) >= least) return;
    await page.waitForTimeout(250);
  }
  throw new Error(`The map never drew ${least} pixels of "${color}".`);
}
