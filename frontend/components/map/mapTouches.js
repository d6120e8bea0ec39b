import { gapBetween, metersPerPixelOf, nearestOnLine, toPixel } from "#rules";
import { size } from "@/constants/theme";

// What a touch on the map means, for both twins. A touch is `{position, view,
// isMouse, place?}`, where `place.isIcon` says that its very icon was hit.

/** How far a thumb, or a mouse, may land from what it means. */
const THUMB_REACH = size.touch / 2;
const MOUSE_REACH = 9;
/** A line wins over the ones after it unless they are this much nearer. */
const TIE = 1;

/** A pin answers its own taps and drags, which the phone reports to the map too. */
const isOnPin = (pins, { position, view }) =>
  pins.some((pin) => {
    const target = { ...pin, ...toPixel(view, pin.shownAt ?? pin) };
    const finger = {
      ...toPixel(view, position),
      radius: THUMB_REACH - pin.radius,
    };
    return (pin.onPress || pin.onMove) && gapBetween(finger, target) <= 0;
  });

/** The nearest line in reach: `{spot, choice?}`, with no choice for the route itself. */
function lineNear({ drawing, choices }, { position, view, isMouse }) {
  const metersPerPixel = metersPerPixelOf(view);
  const offered = choices.filter(({ present }) => !present);
  let reach = isMouse ? MOUSE_REACH : THUMB_REACH;
  let nearest = null;
  for (const choice of [
    undefined,
    ...offered.filter(({ selected }) => selected),
    ...offered,
  ]) {
    const { line } = choice ?? drawing;
    if (line.length < 2) continue;
    const { lat, lng, offMeters } = nearestOnLine(position, line);
    if (offMeters > reach * metersPerPixel) continue;
    nearest = { spot: { lat, lng }, choice };
    reach = offMeters / metersPerPixel - TIE;
  }
  return nearest;
}

/** `{kind}` of "pin", "line" (with its `spot`), "choice" (with the `choice`) or "map". */
export function targetOf(props, pins, touch) {
  if (isOnPin(pins, touch)) return { kind: "pin" };
  const near = !touch.place?.isIcon && lineNear(props, touch);
  return near
    ? { kind: near.choice ? "choice" : "line", ...near }
    : { kind: "map" };
}

function detailsOf({ place, isMouse }) {
  if (!place) return { isMouse };
  const { isIcon, ...shown } = place;
  return { isMouse, place: shown };
}

export function answerTap(props, pins, touch) {
  const { kind, spot, choice } = targetOf(props, pins, touch);
  if (kind === "line") props.onLinePress?.(spot, { isMouse: touch.isMouse });
  if (kind === "choice") props.onChoicePress?.(choice.id);
  if (kind === "map") props.onPress?.(touch.position, detailsOf(touch));
}

/** Holding a marker starts its drag, so that drops no pin. Says whether it was answered. */
export function answerHold(props, pins, touch) {
  const movable = pins.filter(({ onMove }) => onMove);
  if (!props.onLongPress || isOnPin(movable, touch)) return false;
  props.onLongPress(touch.position, detailsOf(touch));
  return true;
}
