import { StyleSheet, View } from "react-native";
import Button from "@/components/shared/Button";
import Row from "@/components/shared/Row";
import { space } from "@/constants/theme";
import Checkbox from "../parts/Checkbox";
import Hint from "../parts/Hint";
import { roadText, stillRiddenText } from "../routeWords";
import AvoidField from "./AvoidField";
import StyleSegments from "./StyleSegments";

const STYLE_HINTS = {
  fastest: "The quickest way.",
  noMotorways: "The quickest way that keeps off motorways.",
  twisty: "Good open roads and few turns, for a group.",
  extraTwisty: "More bends, by small lanes and more turns.",
};

/** The options of the whole plan. `plan` is what `usePlan` returns. */
export default function RoadOptions({ plan, actions }) {
  const { noRetrace } = plan.draft.plan;
  return (
    <View style={styles.all}>
      <StyleSegments
        label="Route style"
        value={plan.style}
        onChange={actions.setStyle}
      />
      <Hint>
        {STYLE_HINTS[plan.style] ??
          "The legs differ in style. Choosing one here sets them all."}
      </Hint>
      <AvoidField plan={plan} actions={actions} />
      {(plan.comesBack || plan.rows.length > 2 || noRetrace) && (
        <Checkbox
          text="A different way back"
          isOn={noRetrace}
          onPress={() => actions.setOptions({ noRetrace: !noRetrace })}
        />
      )}
      {plan.avoided.map((avoided, index) => (
        <Row
          key={index}
          icon="ban"
          label={`Avoiding ${roadText(avoided.road)}`}
          detail={stillRiddenText(avoided)}
        >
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

const styles = StyleSheet.create({ all: { gap: space.sm } });
