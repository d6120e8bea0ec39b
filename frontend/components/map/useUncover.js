import { useEffect, useEffectEvent, useRef } from "react";
import { frameOf } from "./canvasLook";

/**
 * Calls `uncover(marker)` when a marker is selected, and as its panel grows.
 * Once that marker is dragged it stops, as a drag never moves the camera.
 */
export default function useUncover(props, uncover) {
  const { drawing, selectedIndex, insets } = props;
  const marker = drawing.markers.find(({ index }) => index === selectedIndex);
  const selectedAt = useRef(null);

  const remember = useEffectEvent(() => {
    selectedAt.current = marker;
  });
  const check = useEffectEvent(() => {
    if (!marker || frameOf(props)) return;
    const { lat, lng } = selectedAt.current ?? {};
    if (marker.lat === lat && marker.lng === lng) uncover(marker);
  });

  useEffect(() => remember(), [selectedIndex]);
  useEffect(() => check(), [selectedIndex, insets?.bottom]);
}
