import { StyleSheet, Text, View } from "react-native";
import { formatRecent, newsText } from "#rules";
import Icon from "@/components/shared/Icon";
import LinkedText from "@/components/shared/LinkedText";
import { READER } from "@/config/reader";
import { colors, radius, space, type } from "@/constants/theme";

/** Each kind's icon, and whether missing it would strand a rider. */
const LOOKS = {
  kickoff: ["time-outline", true],
  start: ["location-outline", true],
  meet: ["people-outline", true],
  message: ["chatbubble-ellipses-outline"],
  route: ["trail-sign-outline"],
  finish: ["flag-outline"],
  notes: ["document-text-outline"],
};

/** Every change that still stands. `news` is the ride's `newsOf`, and isn't empty. */
export default function RideNews({ ride, news, now }) {
  return (
    <View style={styles.panel}>
      <Text role="heading" aria-level={2} style={styles.title}>
        Updated {formatRecent(ride.changes[0].at, now, ride.zone, READER)}
      </Text>
      <View role="list" aria-label="What changed" style={styles.list}>
        {news.map((item, index) => {
          const [icon, isGrave] = LOOKS[item.kind] ?? LOOKS.notes;
          return (
            <View key={index} role="listitem" style={styles.item}>
              <Icon name={icon} color={colors.cautionText} />
              <Text
                selectable
                testID="news"
                style={[isGrave ? type.strong : type.body, styles.words]}
              >
                <LinkedText text={newsText(item)} />
              </Text>
            </View>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.cautionTint,
  },
  title: { ...type.label, color: colors.cautionText },
  list: { gap: space.sm },
  item: { flexDirection: "row", gap: space.sm },
  words: { flex: 1 },
});
