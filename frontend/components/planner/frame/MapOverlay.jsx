import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, radius, shadow, space } from "@/constants/theme";

const HALF = "52%";
const SIZES = {
  // For a form or a menu, which has less need of the map.
  tall: { maxHeight: "72%" },
  // For a list that comes later, and must not move the buttons above it from under a thumb.
  steady: { height: HALF },
};

/**
 * What lies over the map: `top`, and `buttons` floating above the `bottom` sheet.
 * `onCover` reports the heights that they hide, as `{top}` or `{bottom}`. A sheet fits
 * what it holds, unless its `size` is one of `SIZES`.
 */
export default function MapOverlay({ top, buttons, bottom, size, onCover }) {
  const safe = useSafeAreaInsets();
  const measure = (side) => (event) =>
    onCover({ [side]: Math.round(event.nativeEvent.layout.height) });
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.overlay}>
      <View
        onLayout={measure("top")}
        style={[styles.top, { paddingTop: safe.top + space.sm }]}
      >
        {top}
      </View>
      <View style={styles.gap} />
      {buttons}
      <View
        onLayout={measure("bottom")}
        style={[
          styles.sheet,
          { paddingBottom: safe.bottom },
          SIZES[size],
          !bottom && styles.empty,
        ]}
      >
        {bottom}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  overlay: { ...StyleSheet.absoluteFill, pointerEvents: "box-none" },
  top: {
    flexShrink: 1,
    paddingHorizontal: space.sm,
    pointerEvents: "box-none",
  },
  // Never less than the map's credit needs.
  gap: { flexGrow: 1, minHeight: space.xxl, pointerEvents: "none" },
  sheet: {
    flexShrink: 1,
    maxHeight: HALF,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.ground,
    ...shadow.raised,
  },
  empty: { opacity: 0 },
});
