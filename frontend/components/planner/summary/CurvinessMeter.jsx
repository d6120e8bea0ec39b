import { StyleSheet, Text, View } from "react-native";
import { curvinessOf } from "#rules";
import { colors, space, type } from "@/constants/theme";
import { curvinessText } from "../routeWords";

const LEVELS = [1, 2, 3, 4];

export default function CurvinessMeter({ route }) {
  const { level } = curvinessOf(route.bendShare);
  return (
    <View style={styles.meter}>
      <View aria-hidden style={styles.bars}>
        {LEVELS.map((bar) => (
          <View
            key={bar}
            style={[
              styles.bar,
              { height: 2 + 3 * bar },
              bar <= level && styles.filled,
            ]}
          />
        ))}
      </View>
      <Text style={styles.text}>{curvinessText(route)}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { flexDirection: "row", alignItems: "center", gap: space.xs + 2 },
  bars: { flexDirection: "row", alignItems: "flex-end", gap: space.xxs },
  bar: { width: 3, borderRadius: 1, backgroundColor: colors.border },
  filled: { backgroundColor: colors.primary },
  text: { ...type.detail, flexShrink: 1 },
});
