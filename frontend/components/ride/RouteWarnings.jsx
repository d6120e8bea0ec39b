import { StyleSheet, View } from "react-native";
import { cautionsOf } from "#rules";
import Banner from "@/components/shared/Banner";
import { READER } from "@/config/reader";
import { space } from "@/constants/theme";

const ICONS = {
  closed: "remove-circle-outline",
  ferry: "boat-outline",
  toll: "cash-outline",
  ford: "water-outline",
  fuel: "speedometer-outline",
  dark: "moon-outline",
};

/** Road warnings, long gaps between fuel, and a finish in the dark once there is a kickoff. */
export default function RouteWarnings({ ride }) {
  const cautions = cautionsOf(ride, READER);
  if (cautions.length === 0) return null;
  return (
    <View style={styles.list}>
      {cautions.map(({ kind, text }, index) => (
        <Banner
          key={index}
          tone={kind === "closed" ? "danger" : "caution"}
          icon={ICONS[kind]}
          text={text}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm },
});
