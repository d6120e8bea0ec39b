import { useEffect, useRef, useState } from "react";
import loadMapLibre, { onServer } from "./loadMapLibre";

/** A thumb wobbles. Within this many pixels it is still a tap or a hold. */
export const STEADY_PIXELS = 7;

function createMap({ library, style }, container, { interactive, bounds }) {
  const map = new library.Map({
    container,
    style,
    interactive,
    bounds,
    maxZoom: 18,
    maxPitch: 0,
    dragRotate: false,
    touchPitch: false,
    attributionControl: false,
    clickTolerance: STEADY_PIXELS,
    transformRequest: (url) => ({ url: onServer(url) }),
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  // A tile that fails leaves a blank square, and is asked for again on a move.
  map.on("error", () => {});
  return map;
}

/**
 * Puts a map in `container` (a ref). `gl` is `{library, map}` once its style
 * is ready. `bounds` are only where it starts.
 */
export default function useMapLibre(container, { interactive, bounds }) {
  const [gl, setGl] = useState(null);
  const [failed, setFailed] = useState(false);
  const startBounds = useRef(bounds);

  useEffect(() => {
    startBounds.current = bounds;
  });

  useEffect(() => {
    if (failed) return undefined;
    let map;
    let isGone = false;
    loadMapLibre()
      .then((loaded) => {
        if (isGone) return;
        const options = { interactive, bounds: startBounds.current };
        map = createMap(loaded, container.current, options);
        map.once("style.load", () => setGl({ library: loaded.library, map }));
      })
      .catch(() => isGone || setFailed(true));
    return () => {
      isGone = true;
      setGl(null);
      map?.remove();
    };
  }, [container, interactive, failed]);

  return { gl, failed, retry: () => setFailed(false) };
}
