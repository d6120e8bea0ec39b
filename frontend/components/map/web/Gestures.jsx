import { useEffect, useEffectEvent, useState } from "react";
import { colors } from "@/constants/theme";
import PointBadge from "../PointBadge";
import { answerHold, answerTap, targetOf } from "../mapTouches";
import MapPin from "./MapPin";
import { useStrokeSource } from "./sources";
import watchGestures from "./watchGestures";

const HANDLE = { kind: "shaping", color: colors.primary };
const NO_STROKES = [];

/** What the mouse is over, as its cursor and any spot of the line that it could drag. */
function hoverOf(props, pins, touch) {
  const { kind, spot } = targetOf(props, pins, touch);
  if (kind === "line" && props.onLineDrag) return { cursor: "move", spot };
  const answer = {
    line: props.onLinePress,
    choice: props.onChoicePress,
    map: touch.place && props.onPress,
  }[kind];
  return { cursor: answer ? "pointer" : "" };
}

/** Answers touches and the mouse, and shows the handle by which a mouse drags the line. */
export default function Gestures({ gl, canvas, pins }) {
  const [handle, setHandle] = useState(null);
  const [pull, setPull] = useState(NO_STROKES);
  useStrokeSource(gl.map, "route-pull", pull);

  const handleTouch = useEffectEvent(() => canvas.onTouch?.());
  const handleTap = useEffectEvent((touch) => answerTap(canvas, pins, touch));
  const handleHold = useEffectEvent((touch) => answerHold(canvas, pins, touch));
  const hoverAt = useEffectEvent((touch) => hoverOf(canvas, pins, touch));
  const handleDrop = useEffectEvent((from, to) =>
    canvas.onLineDrag?.(from, to),
  );

  useEffect(() => {
    const show = (cursor, spot = null) => {
      gl.map.getCanvas().style.cursor = cursor;
      setHandle(spot);
    };
    return watchGestures(gl.map, {
      onTouch: () => handleTouch(),
      onTap: (touch) => handleTap(touch),
      onHold: (touch) => handleHold(touch),
      onHover(touch) {
        const { cursor = "", spot } = touch ? hoverAt(touch) : {};
        show(cursor, spot);
      },
      grab: (touch) => hoverAt(touch).spot,
      onPull(from, to) {
        show("grabbing", to);
        setPull([{ line: [from, to] }]);
      },
      onRelease(from, to) {
        show("");
        setPull(NO_STROKES);
        if (to) handleDrop(from, to);
      },
    });
  }, [gl]);

  return (
    handle && (
      <MapPin gl={gl} position={handle} label="Drag to shape" layer={2}>
        <PointBadge marker={HANDLE} />
      </MapPin>
    )
  );
}
