import { StyleSheet, Text, View } from "react-native";
import { AVOIDABLE, ROUTE_STYLES, STYLE_LABELS } from "#rules";
import Icon from "@/components/shared/Icon";
import Segments from "@/components/shared/Segments";
import Touchable from "@/components/shared/Touchable";
import { size, space, type } from "@/constants/theme";
import Panel from "./Panel";

const STYLES = ROUTE_STYLES.map((value) => ({
  value,
  label: STYLE_LABELS[value],
}));

export default function RoadsPanel({
  routeStyle,
  avoid,
  subtitle,
  onChange,
  onClose,
}) {
  const toggle = (toggled) =>
    onChange({
      avoid: AVOIDABLE.filter(
        (kind) => avoid.includes(kind) !== (kind === toggled),
      ),
    });
  return (
    <Panel title="Roads" subtitle={subtitle} onClose={onClose}>
      <Segments
        label="Route style"
        options={STYLES}
        value={routeStyle}
        onChange={(style) => onChange({ style })}
      />
      <View style={styles.avoids}>
        {AVOIDABLE.map((kind) => (
          <Touchable
            key={kind}
            role="checkbox"
            aria-checked={avoid.includes(kind)}
            onPress={() => toggle(kind)}
            style={styles.avoid}
          >
            <Icon
              name={avoid.includes(kind) ? "checkbox" : "square-outline"}
              size={24}
            />
            <Text style={type.body}>Avoid {kind}</Text>
          </Touchable>
        ))}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  avoids: { flexDirection: "row", flexWrap: "wrap" },
  avoid: {
    flexGrow: 1,
    minHeight: size.touch,
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
  },
});
