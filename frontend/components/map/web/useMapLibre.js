import { useEffect, useRef, useState } from "react";
import loadMapLibre from "./loadMapLibre";
import { cameraOf } from "./mapCamera";
import { STEADY_PIXELS } from "./watchGestures";

/**
 * Puts a map in `container` (a ref). `gl` is `{library, map, camera, cover}`
 * once its style is ready. `bounds` are only where it starts.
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
      .then(({ library, createMap, style }) => {
        if (isGone) return;
        const made = createMap(library, {
          container: container.current,
          style,
          interactive,
          bounds: startBounds.current,
          attributionControl: false,
          clickTolerance: STEADY_PIXELS,
        });
        map = made.map;
        map.once("style.load", () =>
          setGl({ ...made, library, camera: cameraOf(map) }),
        );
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
