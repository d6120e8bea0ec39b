import { metersBetween, nearestOnLine } from "#rules";

/** Half a 44-point target: how far a thumb may land from what it means. */
const REACH = 22;

function nearestWithin(meters, position, things) {
  let nearest = null;
  let least = meters;
  for (const thing of things) {
    const distance = metersBetween(position, thing);
    if (distance <= least) [nearest, least] = [thing, distance];
  }
  return nearest;
}

/**
 * What a touch on the map means, for both twins. `props` are the canvas's, and
 * a touch is `{position, metersPerPixel}`.
 */
export function answerTap(props, { position, metersPerPixel }) {
  const { drawing, spots = [] } = props;
  const reach = REACH * metersPerPixel;
  const marker = nearestWithin(reach, position, drawing.markers);
  if (marker) return props.onMarkerPress?.(marker.index);
  // A spot answers its own tap, and the phone reports that tap to the map too.
  if (nearestWithin(reach, position, spots)) return undefined;
  const isOnLine =
    drawing.line.length > 1 &&
    nearestOnLine(position, drawing.line).offMeters <= reach;
  return isOnLine ? props.onLinePress?.(position) : props.onPress?.();
}

/** Holding a marker starts its drag, so that drops no pin. */
export function answerHold(props, { position, metersPerPixel }) {
  const reach = REACH * metersPerPixel;
  if (nearestWithin(reach, position, props.drawing.markers)) return;
  props.onLongPress?.(position);
}
