import { StyleSheet, View } from "react-native";
import { AVOIDABLE } from "#rules";
import { space } from "@/constants/theme";
import Checkbox from "../parts/Checkbox";
import Field from "../parts/Field";

const LABELS = {
  tolls: "Tolls",
  ferries: "Ferries",
  singleTrack: "Single track",
};

/** The kinds of road that the whole plan keeps off, in one row. */
export default function AvoidField({ plan, actions }) {
  const { avoid } = plan.draft.plan;
  const toggle = (toggled) =>
    actions.setOptions({
      avoid: AVOIDABLE.filter(
        (kind) => avoid.includes(kind) !== (kind === toggled),
      ),
    });
  return (
    <Field label="Avoid">
      <View style={styles.row}>
        {AVOIDABLE.map((kind) => (
          <Checkbox
            key={kind}
            text={LABELS[kind]}
            label={`Avoid ${LABELS[kind].toLowerCase()}`}
            isOn={avoid.includes(kind)}
            onPress={() => toggle(kind)}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: space.lg,
    marginVertical: -space.xs,
  },
});
