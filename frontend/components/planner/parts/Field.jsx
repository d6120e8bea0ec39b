import { StyleSheet, Text, View } from "react-native";
import { space, type } from "@/constants/theme";
import Hint from "./Hint";

/** A control under its label, with any small print `aside`. */
export default function Field({ label, aside, children }) {
  return (
    <View style={styles.field}>
      <View style={styles.words}>
        <Text numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {aside ? <Hint>{aside}</Hint> : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  words: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    columnGap: space.sm,
  },
  label: { ...type.label, flexShrink: 1 },
});
