import { StyleSheet, Text } from "react-native";
import { space, type } from "@/constants/theme";

/** Small print. With `inset`, it brings a panel's margins. */
export default function Hint({ inset, children }) {
  return <Text style={[styles.hint, inset && styles.inset]}>{children}</Text>;
}

const styles = StyleSheet.create({
  hint: { ...type.caption, fontWeight: "400" },
  inset: { paddingHorizontal: space.lg, paddingBottom: space.sm },
});
