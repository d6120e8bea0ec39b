import { StyleSheet, Text, View } from "react-native";
import { space, type } from "@/constants/theme";
import PauseStepper from "./PauseStepper";

export default function PauseRow({ label, row, onChange }) {
  return (
    <View style={styles.row}>
      <Text style={styles.label}>{label}</Text>
      <PauseStepper
        name={row.name}
        minutes={row.point.pauseMinutes}
        onChange={onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: space.sm },
  label: { ...type.label, flex: 1 },
});
