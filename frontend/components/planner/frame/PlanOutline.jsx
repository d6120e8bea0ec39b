import { StyleSheet, Text, View } from "react-native";
import { space, type } from "@/constants/theme";
import Hint from "../parts/Hint";
import RoadOptions from "../roads/RoadOptions";
import StopList from "../stops/StopList";

/** What a wide window has in sight while no tool is open: stops, legs and options. */
export default function PlanOutline({ plan, actions, hasMouse }) {
  return (
    <StopList plan={plan} actions={actions}>
      <View style={styles.options}>
        <Text role="heading" aria-level={2} style={type.label}>
          Roads
        </Text>
        <RoadOptions plan={plan} actions={actions} />
        {hasMouse && (
          <Hint>
            Click the map to start, stop or end there. Ctrl+Z undoes, and Delete
            removes the marker that you have clicked.
          </Hint>
        )}
      </View>
    </StopList>
  );
}

const styles = StyleSheet.create({
  options: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
});
