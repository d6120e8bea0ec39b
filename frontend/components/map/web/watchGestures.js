import { metersBetween } from "#rules";
import { STEADY_PIXELS } from "./useMapLibre";

const HOLD_MS = 500;
/** How long a tap waits, in case it is half of a double tap to zoom. */
const DOUBLE_TAP_MS = 250;

/**
 * Reports taps and holds as `{position, metersPerPixel}`, and returns a function
 * that stops it. MapLibre gives a finger's hold and a right click as
 * `contextmenu`, in iOS Safari too; a held mouse button is timed here.
 */
export default function watchGestures(map, { onTouch, onTap, onHold }) {
  let holdTimer;
  let tapTimer;
  let pressedAt = null;
  let wasHeld = false;

  const touchOf = ({ lngLat, point }) => ({
    position: { lat: lngLat.lat, lng: lngLat.wrap().lng },
    metersPerPixel: metersBetween(
      lngLat,
      map.unproject([point.x + 1, point.y]),
    ),
  });
  const stopHold = () => clearTimeout(holdTimer);
  const stopTap = () => clearTimeout(tapTimer);

  function hold(event) {
    if (wasHeld) return;
    wasHeld = true;
    onHold(touchOf(event));
  }

  function begin() {
    wasHeld = false;
    stopTap();
    onTouch();
  }

  const subscriptions = [
    map.on("contextmenu", hold),
    map.on("mousedown", (event) => {
      if (event.originalEvent.button !== 0) return;
      pressedAt = event.point;
      holdTimer = setTimeout(() => hold(event), HOLD_MS);
    }),
    map.on("mousemove", ({ point }) => {
      if (pressedAt?.dist(point) > STEADY_PIXELS) stopHold();
    }),
    map.on("mouseup", stopHold),
    map.on("mouseout", stopHold),
    map.on("dblclick", stopTap),
    map.on("zoomstart", ({ originalEvent }) => originalEvent && stopTap()),
    map.on("click", (event) => {
      if (wasHeld || event.originalEvent.detail > 1) return;
      const touch = touchOf(event);
      tapTimer = setTimeout(() => onTap(touch), DOUBLE_TAP_MS);
    }),
  ];
  const listening = new AbortController();
  const options = { signal: listening.signal, passive: true };
  for (const type of ["pointerdown", "wheel", "keydown"]) {
    map.getCanvasContainer().addEventListener(type, begin, options);
  }

  return () => {
    stopHold();
    stopTap();
    listening.abort();
    for (const subscription of subscriptions) subscription.unsubscribe();
  };
}
