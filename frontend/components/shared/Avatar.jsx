import { StyleSheet, Text, View } from "react-native";
import { clipText } from "#rules";
import { colors, radius } from "@/constants/theme";

export default function Avatar({ name, size = 32 }) {
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size }]}>
      <Text
        allowFontScaling={false}
        style={[styles.initial, { fontSize: size * 0.44 }]}
      >
        {clipText(name, 1).toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.round,
    backgroundColor: colors.tint,
  },
  initial: { fontWeight: "700", color: colors.deep },
});
