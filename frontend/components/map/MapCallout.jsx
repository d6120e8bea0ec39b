import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { toPixel } from "#rules";
import { colors, radius, shadow, space } from "@/constants/theme";
import { boxInside, clamp } from "./camera";

/** Clear of a marker or a place's icon on the same spot. */
const GAP = 18;
const DOT = 12;

/** Above its spot, or else below or beside it, and always inside `room`. */
function calloutCorner({ x, y }, { width, height }, room) {
  const isAbove = y - GAP - height >= room.top;
  const isBelow = y + GAP + height <= room.bottom;
  const isRight = x + GAP + width <= room.right;
  let [left, top] = [x - width / 2, isAbove ? y - GAP - height : y + GAP];
  if (!isAbove && !isBelow)
    [left, top] = [isRight ? x + GAP : x - GAP - width, y - height / 2];
  return {
    left: clamp(left, room.left, room.right - width),
    top: clamp(top, room.top, room.bottom - height),
  };
}

/** The planner's own element, in a bubble at a spot of the map. */
export default function MapCallout({ callout, view, insets }) {
  const [size, setSize] = useState(null);
  const spot = toPixel(view, callout);
  const room = boxInside(view, {
    top: insets.top + insets.topButtons + space.sm,
    bottom: insets.bottom + insets.buttons + space.lg,
    left: insets.left + space.sm,
    right: insets.right + space.sm,
  });
  // Moved by a transform, so that the map's edge never squeezes its text.
  const { left, top } = size ? calloutCorner(spot, size, room) : room;
  const transform = [
    { translateX: Math.round(left) },
    { translateY: Math.round(top) },
  ];
  const maxWidth = room.right - room.left;
  return (
    <>
      <View
        style={[styles.dot, { left: spot.x - DOT / 2, top: spot.y - DOT / 2 }]}
      />
      <View
        testID="map-callout"
        style={[styles.bubble, { transform, maxWidth, opacity: size ? 1 : 0 }]}
        onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      >
        {callout.content}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  dot: {
    position: "absolute",
    width: DOT,
    height: DOT,
    borderRadius: DOT / 2,
    borderWidth: 2,
    borderColor: colors.ground,
    backgroundColor: colors.slate,
    pointerEvents: "none",
  },
  bubble: {
    position: "absolute",
    left: 0,
    top: 0,
    borderRadius: radius.card,
    backgroundColor: colors.ground,
    ...shadow.raised,
  },
});
