import { useState } from "react";
import { StyleSheet, Text, View } from "react-native";
import { MESSAGES_SHOWN, formatRecent, newsText } from "#rules";
import Button from "@/components/shared/Button";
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

const isMessage = ({ kind }) => kind === "message";

/** Every change that still stands. `news` is the ride's `newsOf`, and isn't empty. */
export default function RideNews({ ride, news, now }) {
  const [expanded, setExpanded] = useState(false);
  const timeOf = ({ at }) => formatRecent(at, now, ride.zone, READER);
  const updated = timeOf(ride.changes[0]);
  const folded = expanded ? [] : news.filter(isMessage).slice(MESSAGES_SHOWN);
  return (
    <View style={styles.panel}>
      <Text role="heading" aria-level={2} style={styles.title}>
        Updated {updated}
      </Text>
      <View role="list" aria-label="What changed" style={styles.list}>
        {news
          .filter((item) => !folded.includes(item))
          .map((item, index) => {
            const [icon, isGrave] = LOOKS[item.kind] ?? LOOKS.notes;
            return (
              <View key={index} role="listitem" style={styles.item}>
                <Icon name={icon} color={colors.cautionText} />
                <View style={styles.words}>
                  <Text
                    selectable
                    testID="news"
                    style={isGrave ? type.strong : type.body}
                  >
                    <LinkedText text={newsText(item)} />
                  </Text>
                  {isMessage(item) && timeOf(item) !== updated && (
                    <Text style={styles.sent}>{timeOf(item)}</Text>
                  )}
                </View>
              </View>
            );
          })}
      </View>
      {folded.length > 0 && (
        <Button
          label="Show earlier messages"
          variant="quiet"
          compact
          onPress={() => setExpanded(true)}
        />
      )}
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
  sent: { ...type.detail, color: colors.cautionText },
  words: { flex: 1 },
});
