import { useEffect, useState } from "react";
import { worldPixelsAt, zoomOf } from "#rules";

const FRAME_MAX_ZOOM = 15;
const FRAME_MS = 450;
const MOVE_MS = 300;

export const positionOf = (lngLat) => {
  const { lat, lng } = lngLat.wrap();
  return { lat, lng };
};

export function viewOf(map, zoom = map.getZoom()) {
  const { clientWidth: width, clientHeight: height } = map.getContainer();
  const center = positionOf(map.getCenter());
  return { width, height, center, worldPixels: worldPixelsAt(zoom) };
}

/** A MapLibre map as `useFraming` drives it. */
export function cameraOf(map) {
  // A second press of a zoom button goes on from where the first was heading.
  let heading = null;
  map.on("moveend", () => (heading = null));
  return {
    view: () => heading ?? viewOf(map),
    fit(bounds, padding, isAnimated) {
      map.resize().fitBounds(bounds, {
        padding,
        maxZoom: FRAME_MAX_ZOOM,
        linear: true,
        duration: isAnimated ? FRAME_MS : 0,
      });
    },
    moveTo(view) {
      const zoom = zoomOf(view);
      if (zoom > map.getMaxZoom() + 0.99) return;
      map.easeTo({ center: view.center, zoom, duration: MOVE_MS });
      if (map.isMoving()) heading = view;
    },
  };
}

/** What `read(map)` gives, read again whenever the camera moves. */
export function useMapReading(map, read) {
  const [reading, setReading] = useState(null);
  useEffect(() => {
    if (!map) return undefined;
    const update = () => setReading(read(map));
    update();
    return map.on("move", update).unsubscribe;
  }, [map, read]);
  return map ? reading : null;
}
