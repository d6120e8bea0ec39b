import { StyleSheet, Text, View } from "react-native";
import {
  characterWordsOf,
  formatDistance,
  formatDuration,
  formatKickoff,
  progressOf,
} from "#rules";
import Card from "@/components/shared/Card";
import Fact from "@/components/shared/Fact";
import Tag from "@/components/shared/Tag";
import Touchable from "@/components/shared/Touchable";
import { READER } from "@/config/reader";
import { colors, space, type } from "@/constants/theme";
import DateTile from "./DateTile";

/** `away` says how far off the start is, such as "12 km away". */
export default function RideCard({ ride, now, away, onPress }) {
  const { phase, label } = progressOf(ride, now);
  const upcoming = phase === "upcoming";
  const character = characterWordsOf(ride, READER);
  return (
    <Touchable onPress={onPress}>
      <Card>
        <View style={styles.top}>
          <DateTile ride={ride} faded={!upcoming} />
          <View style={styles.words}>
            <Text style={type.heading}>{ride.title}</Text>
            <Text style={styles.kickoff}>
              {formatKickoff(ride.kickoffAt, ride.zone, READER)}
            </Text>
            <Text style={type.detail}>
              {[`From ${ride.startPoint.name}`, away]
                .filter(Boolean)
                .join(" · ")}
            </Text>
          </View>
        </View>
        {character && <Text style={styles.character}>{character.text}</Text>}
        <View style={styles.facts}>
          <Fact
            icon="trail-sign-outline"
            text={formatDistance(ride.distanceMeters, READER)}
          />
          <Fact
            icon="time-outline"
            text={formatDuration(ride.durationSeconds)}
          />
          <Fact icon="people-outline" text={`${ride.goingCount} going`} />
          {!upcoming && (
            <Tag label={label} tone={ride.canceledAt ? "danger" : "success"} />
          )}
          {upcoming && ride.isGoing && (
            <Tag label="You're going" tone="success" />
          )}
          {upcoming && ride.audience !== "nearby" && (
            <Tag label="Not in Discover" />
          )}
          {ride.sample && <Tag label="Sample" tone="caution" />}
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: "row", gap: space.md },
  words: { flex: 1, gap: space.xxs },
  kickoff: { ...type.label, color: colors.deep },
  character: { ...type.detail, color: colors.text },
  facts: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: space.md,
    rowGap: space.sm,
    paddingTop: space.md,
    borderTopWidth: 1,
    borderColor: colors.field,
  },
});
