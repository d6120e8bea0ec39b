import { useEffect, useEffectEvent, useState } from "react";
import { createPortal } from "react-dom";
import { positionOf } from "./mapCamera";

/** Holds `children` at a position on a MapLibre map. */
export default function MapPin({
  gl,
  position: { lat, lng },
  label,
  layer,
  onPress,
  onMove,
  children,
}) {
  const [marker] = useState(
    () => new gl.library.Marker({ element: document.createElement("div") }),
  );
  const isPressable = Boolean(onPress);
  const isDraggable = Boolean(onMove);

  const handleDragEnd = useEffectEvent(() => {
    onMove(positionOf(marker.getLngLat()));
  });
  const handlePress = useEffectEvent(() => onPress?.());

  useEffect(() => {
    marker.setLngLat([lng, lat]);
  }, [marker, lat, lng]);

  useEffect(() => {
    const listening = new AbortController();
    const element = marker.getElement();
    const listen = (type, listener) =>
      element.addEventListener(type, listener, { signal: listening.signal });
    // Lifting the finger after a drag, or after the hold that dropped this pin, is no press.
    let isPressed = false;
    const dragEnd = marker.on("dragend", () => {
      isPressed = false;
      handleDragEnd();
    });
    listen("pointerdown", ({ pointerId }) => {
      isPressed = true;
      // Otherwise a mouse let go over a panel never ends the drag.
      element.setPointerCapture(pointerId);
    });
    listen("click", (event) => {
      event.stopPropagation();
      if (isPressed || event.detail === 0) handlePress();
    });
    listen("keydown", ({ key }) => {
      if (key === "Enter" || key === " ") handlePress();
    });
    marker.addTo(gl.map);
    return () => {
      dragEnd.unsubscribe();
      listening.abort();
      marker.remove();
    };
  }, [marker, gl]);

  useEffect(() => {
    const element = marker.getElement();
    marker.setDraggable(isDraggable);
    Object.assign(element.style, {
      zIndex: layer,
      // The corners of its box belong to the map.
      borderRadius: "22px",
      cursor: isDraggable ? "grab" : "pointer",
      pointerEvents: isPressable || isDraggable ? "auto" : "none",
      webkitTouchCallout: "none",
    });
    element.setAttribute("aria-label", label);
    element.setAttribute("role", isPressable ? "button" : "img");
    if (isPressable) element.setAttribute("tabindex", "0");
  }, [marker, label, layer, isPressable, isDraggable]);

  return createPortal(children, marker.getElement());
}
