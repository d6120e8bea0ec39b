import { StyleSheet, View } from "react-native";
import Button from "@/components/shared/Button";
import Row from "@/components/shared/Row";
import { space } from "@/constants/theme";
import Panel from "../parts/Panel";
import { answerOf } from "./cautions";

/** Every warning of the route. One that has a place can be shown, and a stretch avoided. */
export default function CautionsPanel({
  cautions,
  subtitle,
  onShow,
  actions,
  onClose,
}) {
  return (
    <Panel title="Warnings" subtitle={subtitle} onClose={onClose}>
      {cautions.length === 0 && (
        <Row icon="checkmark-circle-outline" label="None on this route" />
      )}
      {cautions.map((caution, index) => (
        <View
          key={index}
          role="group"
          aria-label={caution.text}
          style={styles.row}
        >
          <View style={styles.words}>
            <Row
              icon="warning-outline"
              label={caution.text}
              danger={caution.isClosure}
              onPress={
                caution.lat === undefined
                  ? undefined
                  : () => onShow(index, caution)
              }
            />
          </View>
          {answerOf(caution) && (
            <Button
              label={answerOf(caution).label}
              variant="secondary"
              compact
              onPress={() => actions[answerOf(caution).action](caution)}
            />
          )}
        </View>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: space.sm },
  words: { flex: 1 },
});
