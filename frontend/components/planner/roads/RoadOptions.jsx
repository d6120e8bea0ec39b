import { StyleSheet, Text, View } from "react-native";
import { AVOIDABLE } from "#rules";
import Button from "@/components/shared/Button";
import Icon from "@/components/shared/Icon";
import Row from "@/components/shared/Row";
import Touchable from "@/components/shared/Touchable";
import { size, space, type } from "@/constants/theme";
import Hint from "../parts/Hint";
import StyleSegments from "./StyleSegments";
import { roadText } from "../routeWords";

function Option({ label, isOn, onPress }) {
  return (
    <Touchable
      role="checkbox"
      aria-checked={isOn}
      onPress={onPress}
      style={styles.option}
    >
      <Icon name={isOn ? "checkbox" : "square-outline"} size={24} />
      <Text style={styles.optionText}>{label}</Text>
    </Touchable>
  );
}

/** The options of the whole plan. `plan` is what `usePlan` returns. */
export default function RoadOptions({ plan, actions }) {
  const { avoid, noRetrace } = plan.draft.plan;
  const toggle = (toggled) =>
    actions.setOptions({
      avoid: AVOIDABLE.filter(
        (kind) => avoid.includes(kind) !== (kind === toggled),
      ),
    });
  return (
    <View style={styles.all}>
      <StyleSegments
        label="Route style"
        value={plan.style}
        onChange={actions.setStyle}
      />
      {!plan.style && (
        <Hint>The legs differ in style. Choosing one here sets them all.</Hint>
      )}
      <View style={styles.options}>
        {AVOIDABLE.map((kind) => (
          <Option
            key={kind}
            label={`Avoid ${kind}`}
            isOn={avoid.includes(kind)}
            onPress={() => toggle(kind)}
          />
        ))}
        {(plan.comesBack || plan.rows.length > 2 || noRetrace) && (
          <Option
            label="A different way back"
            isOn={noRetrace}
            onPress={() => actions.setOptions({ noRetrace: !noRetrace })}
          />
        )}
      </View>
      {plan.avoided.map(({ road }, index) => (
        <Row key={index} icon="ban" label={`Avoiding ${roadText(road)}`}>
          <Button
            label="Allow"
            variant="secondary"
            compact
            onPress={() => actions.allowRoad(index)}
          />
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  all: { gap: space.xs },
  options: { flexDirection: "row", flexWrap: "wrap" },
  option: {
    flexGrow: 1,
    maxWidth: "100%",
    minHeight: size.touch,
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
  },
  optionText: { ...type.body, flexShrink: 1 },
});
