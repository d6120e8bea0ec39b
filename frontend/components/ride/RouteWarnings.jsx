import { StyleSheet, View } from "react-native";
import { darknessText, fuelGapText, warningText } from "#rules";
import Banner from "@/components/shared/Banner";
import { UNITS } from "@/config/units";
import { space } from "@/constants/theme";

const ICONS = {
  closed: "remove-circle-outline",
  ferry: "boat-outline",
  toll: "cash-outline",
};

/** Road warnings, long gaps between fuel, and a finish in the dark once there is a kickoff. */
export default function RouteWarnings({ ride }) {
  const darkness = ride.kickoffAt && darknessText(ride);
  const banners = [
    ...(ride.warnings ?? []).map((warning) => ({
      tone: warning.kind === "closed" ? "danger" : "caution",
      icon: ICONS[warning.kind],
      text: warningText(warning, UNITS),
    })),
    ...(ride.fuelGaps ?? []).map((gap) => ({
      icon: "speedometer-outline",
      text: fuelGapText(gap, UNITS),
    })),
    ...(darkness ? [{ icon: "moon-outline", text: darkness }] : []),
  ];
  if (banners.length === 0) return null;
  return (
    <View style={styles.list}>
      {banners.map((banner, index) => (
        <Banner key={index} tone="caution" {...banner} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm },
});
