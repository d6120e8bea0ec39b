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

const isClosure = ({ kind }) => kind === "closed";

/**
 * Road warnings, long gaps between fuel, and a finish in the dark once there is
 * a kickoff. With `onAvoid(warning)`, each closure stands alone and offers it.
 */
export default function RouteWarnings({ ride, onAvoid }) {
  const totalled = cautionsOf(ride, READER);
  const cautions = onAvoid
    ? [
        ...cautionsOf(ride, READER, Infinity).filter(isClosure),
        ...totalled.filter((caution) => !isClosure(caution)),
      ]
    : totalled;
  if (cautions.length === 0) return null;
  return (
    <View style={styles.list}>
      {cautions.map(({ kind, text, warnings }, index) => (
        <Banner
          key={index}
          tone={kind === "closed" ? "danger" : "caution"}
          icon={ICONS[kind]}
          text={text}
          actionLabel={onAvoid && kind === "closed" ? "Avoid" : undefined}
          onAction={() => onAvoid(warnings[0])}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm },
});
