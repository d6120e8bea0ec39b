import { StyleSheet, Switch, View } from "react-native";
import { colors } from "@/constants/theme";

/** Only shows a value: the row around it takes the tap. */
export default function Toggle({ value }) {
  return (
    <View aria-hidden style={styles.inert}>
      <Switch value={value} trackColor={{ true: colors.primary }} />
    </View>
  );
}

const styles = StyleSheet.create({
  inert: { pointerEvents: "none" },
});
