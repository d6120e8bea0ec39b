const FINEST_STEP = 0.4;

const tenths = (value) => Math.round(value * 10) / 10;

/** Path data for a list of `{x, y}`, less the steps too small to see. */
export default function svgPath(pixels, finestStep = FINEST_STEP) {
  let path = "";
  let last;
  pixels.forEach((pixel, i) => {
    const isTiny =
      last &&
      Math.abs(pixel.x - last.x) + Math.abs(pixel.y - last.y) < finestStep;
    if (isTiny && i < pixels.length - 1) return;
    path += `${last ? " " : "M"}${tenths(pixel.x)} ${tenths(pixel.y)}`;
    last = pixel;
  });
  return path;
}
