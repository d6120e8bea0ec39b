import { useEffect, useEffectEvent, useMemo, useRef } from "react";
import { boundsOf } from "#rules";
import {
  boxInside,
  boxOfBounds,
  framePadding,
  holds,
  revealing,
} from "./camera";

/** The bounds to keep in view: by default those of what is drawn, or else the region's. */
export function useFrame({ frame, drawing, choices, region }) {
  const drawn = useMemo(() => {
    const offered = choices.flatMap(({ line }) => line);
    if (offered.length === 0) return drawing.bounds;
    return boundsOf([...offered, ...drawing.line, ...drawing.markers]);
  }, [drawing, choices]);
  return frame === undefined ? (drawn ?? region?.bounds ?? null) : frame;
}

const boundsAt = ({ lat, lng }) => [lng, lat, lng, lat];

/**
 * Drives a twin's `camera`, which is null until its map is ready:
 * `{view(), fit(bounds, padding, isAnimated), moveTo(view)}`.
 */
export default function useFraming(props, frame, size, camera) {
  const { drawing, selectedIndex, insets } = props;
  const padding = framePadding(size, props);
  const hasFramed = useRef(false);

  const fit = useEffectEvent(() => {
    if (!camera || !frame || !padding) return;
    camera.fit(frame, padding, hasFramed.current);
    hasFramed.current = true;
  });
  const framing = JSON.stringify([frame, padding, size.width, size.height]);
  const isReady = Boolean(camera);
  useEffect(() => fit(), [isReady, framing]);

  const marker = drawing.markers.find(({ index }) => index === selectedIndex);
  const selectedAt = useRef(null);
  const remember = useEffectEvent(() => {
    selectedAt.current = marker;
  });
  useEffect(() => remember(), [selectedIndex]);

  const lastInsets = useRef(insets);
  const uncover = useEffectEvent(() => {
    // A search's suggestions cover the top for a moment only, so it never counts.
    const before = { ...lastInsets.current, top: insets.top };
    lastInsets.current = insets;
    const view = camera?.view();
    if (!view || frame || !padding || !drawing.bounds) return;
    const room = boxInside(view, padding);

    const route = boxOfBounds(view, drawing.bounds);
    const isWhole = (sides) => holds(boxInside(view, sides), route);
    if (isWhole(before) && !isWhole(insets)) {
      camera.moveTo(revealing(view, route, room));
      return;
    }
    // Once the selected marker is dragged this stops, as a drag never moves the camera.
    const { lat, lng } = selectedAt.current ?? {};
    if (!marker || marker.lat !== lat || marker.lng !== lng) return;
    const spot = boxOfBounds(view, boundsAt(marker));
    const whole = { left: 0, top: 0, right: view.width, bottom: view.height };
    if (holds(whole, spot) && !holds(room, spot))
      camera.moveTo(revealing(view, spot, room));
  });
  useEffect(
    () => uncover(),
    [selectedIndex, insets.bottom, insets.left, insets.right],
  );
}
