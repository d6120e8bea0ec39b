import { ActivityIndicator, StyleSheet } from "react-native";
import { colors, space } from "@/constants/theme";

export default function Loading({ label = "Loading" }) {
  return (
    <ActivityIndicator
      aria-label={label}
      size="large"
      color={colors.primary}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { flexGrow: 1, padding: space.xxl },
});
