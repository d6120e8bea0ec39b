import { positionOf, viewOf } from "./mapCamera";
import placeAt from "./placeAt";

/** A thumb wobbles. Within this many pixels it is still a tap or a hold. */
export const STEADY_PIXELS = 7;
const HOLD_MS = 500;
/** How long a tap waits, in case it is half of a double tap to zoom. */
const DOUBLE_TAP_MS = 250;

/**
 * Follows a mouse that holds the line, over panels and out of the window too,
 * until it lets go or Escape is pressed. Returns a function that cancels it.
 */
function followPull(map, pressedAt, { onPull, onRelease }) {
  const listening = new AbortController();
  const listen = (type, listener) =>
    window.addEventListener(type, listener, {
      signal: listening.signal,
      capture: true,
    });
  let pulledTo = null;
  function end(droppedAt) {
    if (listening.signal.aborted) return;
    listening.abort();
    if (pulledTo) onRelease(droppedAt);
  }
  listen("mousemove", ({ clientX, clientY }) => {
    const { left, top } = map.getContainer().getBoundingClientRect();
    const [x, y] = [clientX - left, clientY - top];
    if (!pulledTo && pressedAt.dist({ x, y }) < STEADY_PIXELS) return;
    pulledTo = positionOf(map.unproject([x, y]));
    onPull(pulledTo);
  });
  listen("mouseup", ({ target }) =>
    end(map.getContainer().contains(target) ? pulledTo : null),
  );
  listen("keydown", (event) => {
    if (event.key !== "Escape") return;
    event.stopPropagation();
    end(null);
  });
  return () => end(null);
}

/**
 * Reports taps, holds and hovers as mapTouches.js takes them, and returns a
 * function that stops it. MapLibre gives a finger's hold and a right click as
 * `contextmenu`, in iOS Safari too; a held mouse button is timed here. Where
 * `grab(touch)` gives a spot, the mouse pulls that and the map stays still.
 */
export default function watchGestures(map, on) {
  let holdTimer;
  let tapTimer;
  let pressedAt = null;
  let isAnswered = false;
  let isMouse = false;
  let cancelPull;

  const touchOf = ({ lngLat, point }) => ({
    position: positionOf(lngLat),
    view: viewOf(map),
    isMouse,
    place: placeAt(map, point, isMouse),
  });
  const stopHold = () => clearTimeout(holdTimer);
  const stopTap = () => clearTimeout(tapTimer);

  function hold(event) {
    if (isAnswered) return;
    isAnswered = true;
    on.onHold(touchOf(event));
  }

  function begin() {
    isAnswered = false;
    stopTap();
    on.onTouch();
  }

  const isOnCanvas = ({ originalEvent }) =>
    originalEvent.target === map.getCanvas();

  function press(event) {
    if (event.originalEvent.button !== 0 || !isOnCanvas(event)) return;
    pressedAt = event.point;
    const grabbedAt = isMouse && on.grab(touchOf(event));
    if (!grabbedAt) {
      holdTimer = setTimeout(() => hold(event), HOLD_MS);
      return;
    }
    event.preventDefault();
    cancelPull = followPull(map, pressedAt, {
      onPull(to) {
        isAnswered = true;
        on.onPull(grabbedAt, to);
      },
      onRelease: (to) => on.onRelease(grabbedAt, to),
    });
  }

  function move(event) {
    if (pressedAt?.dist(event.point) > STEADY_PIXELS) stopHold();
    if (!isMouse || event.originalEvent.buttons > 0) return;
    on.onHover(isOnCanvas(event) && !map.isMoving() ? touchOf(event) : null);
  }

  const subscriptions = [
    map.on("contextmenu", hold),
    map.on("mousedown", press),
    map.on("mousemove", move),
    map.on("mouseup", stopHold),
    map.on("mouseout", ({ originalEvent }) => {
      stopHold();
      if (originalEvent.buttons === 0) on.onHover(null);
    }),
    map.on("movestart", () => on.onHover(null)),
    map.on("dblclick", stopTap),
    map.on("zoomstart", ({ originalEvent }) => originalEvent && stopTap()),
    map.on("click", (event) => {
      if (isAnswered || event.originalEvent.detail > 1) return;
      const touch = touchOf(event);
      tapTimer = setTimeout(() => on.onTap(touch), DOUBLE_TAP_MS);
    }),
  ];
  const listening = new AbortController();
  const listen = (types, listener) =>
    types.forEach((type) =>
      map.getCanvasContainer().addEventListener(type, listener, {
        signal: listening.signal,
        passive: true,
      }),
    );
  listen(["pointerdown", "wheel", "keydown"], begin);
  // A tap is followed by mouse events, so only the pointer's own tell the two apart.
  listen(["pointerdown", "pointermove"], ({ pointerType }) => {
    isMouse = pointerType === "mouse";
  });

  return () => {
    stopHold();
    stopTap();
    cancelPull?.();
    listening.abort();
    for (const subscription of subscriptions) subscription.unsubscribe();
  };
}
