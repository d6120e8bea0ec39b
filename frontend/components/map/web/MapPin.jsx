import { useEffect, useEffectEvent, useState } from "react";
import { createPortal } from "react-dom";

/** Holds `children` at a position on a MapLibre map. */
export default function MapPin({
  gl,
  position: { lat, lng },
  label,
  layer = 0,
  onPress,
  onMove,
  children,
}) {
  const [marker] = useState(
    () => new gl.library.Marker({ element: document.createElement("div") }),
  );
  const element = marker.getElement();
  const isPressable = Boolean(onPress);
  const isDraggable = Boolean(onMove);

  const handleDragEnd = useEffectEvent(() => {
    const dropped = marker.getLngLat().wrap();
    onMove({ lat: dropped.lat, lng: dropped.lng });
  });
  const handlePress = useEffectEvent((event) => {
    if (event.type === "keydown" && !["Enter", " "].includes(event.key)) return;
    event.stopPropagation();
    onPress?.();
  });

  useEffect(() => {
    marker.setLngLat([lng, lat]);
  }, [marker, lat, lng]);

  useEffect(() => {
    const element = marker.getElement();
    const press = (event) => handlePress(event);
    const dragEnd = marker.on("dragend", () => handleDragEnd());
    element.addEventListener("click", press);
    element.addEventListener("keydown", press);
    marker.addTo(gl.map);
    return () => {
      dragEnd.unsubscribe();
      element.removeEventListener("click", press);
      element.removeEventListener("keydown", press);
      marker.remove();
    };
  }, [marker, gl]);

  useEffect(() => {
    const element = marker.getElement();
    marker.setDraggable(isDraggable);
    Object.assign(element.style, {
      zIndex: layer,
      cursor: isDraggable ? "grab" : "pointer",
      pointerEvents: isPressable ? "auto" : "none",
      webkitTouchCallout: "none",
    });
    if (!label) return element.setAttribute("aria-hidden", "true");
    element.setAttribute("aria-label", label);
    element.setAttribute("role", isPressable ? "button" : "img");
    if (isPressable) element.setAttribute("tabindex", "0");
  }, [marker, label, layer, isPressable, isDraggable]);

  return createPortal(children, element);
}
