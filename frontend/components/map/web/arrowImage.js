import { colors } from "@/constants/theme";

export const ARROW_PIXEL_RATIO = 3;
const SIDE = 14;

/** A chevron on a disc, pointing north, as DirectionArrow draws it on the phone. */
export function arrowImage(color) {
  const pixels = SIDE * ARROW_PIXEL_RATIO;
  const canvas = document.createElement("canvas");
  Object.assign(canvas, { width: pixels, height: pixels });
  const pen = canvas.getContext("2d");
  pen.scale(ARROW_PIXEL_RATIO, ARROW_PIXEL_RATIO);
  Object.assign(pen, {
    fillStyle: color,
    strokeStyle: colors.ground,
    lineWidth: 2,
    lineCap: "round",
    lineJoin: "round",
  });
  pen.arc(SIDE / 2, SIDE / 2, SIDE / 2, 0, 2 * Math.PI);
  pen.fill();
  pen.stroke(new Path2D("M4 8.3 7 5l3 3.3"));
  return pen.getImageData(0, 0, pixels, pixels);
}
