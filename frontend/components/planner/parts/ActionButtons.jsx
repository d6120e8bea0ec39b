import { StyleSheet, View } from "react-native";
import Button from "@/components/shared/Button";
import { space } from "@/constants/theme";

/** A row of buttons that wraps. `actions` are Button's props, and one with no `onPress` is left out. */
export default function ActionButtons({ actions }) {
  return (
    <View style={styles.actions}>
      {actions
        .filter(({ onPress }) => onPress)
        .map((action) => (
          <Button
            key={action.label}
            variant="secondary"
            compact
            style={styles.action}
            {...action}
          />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  action: { flexGrow: 1, paddingHorizontal: space.sm },
});
