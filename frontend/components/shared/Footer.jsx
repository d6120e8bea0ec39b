import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, column, space } from "@/constants/theme";
import { useTopCover } from "@/hooks/useToasts";
import TapShield from "./TapShield";

/** A screen's main actions. They appear where the last screen's, or a sheet's, has just been tapped. */
export default function Footer({ children }) {
  const insets = useSafeAreaInsets();
  const cover = useTopCover();
  return (
    <View
      style={[
        styles.footer,
        { paddingBottom: Math.max(insets.bottom, space.md) },
      ]}
    >
      <View style={styles.column}>{children}</View>
      <TapShield key={cover} />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    paddingTop: space.md,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  column: { ...column, gap: space.sm },
});
