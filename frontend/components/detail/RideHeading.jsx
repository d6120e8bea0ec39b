import { StyleSheet, Text, View } from "react-native";
import { finishText, formatKickoff, isUpcoming } from "#rules";
import DateTile from "@/components/ride/DateTile";
import Fact from "@/components/shared/Fact";
import { READER } from "@/config/reader";
import { colors, space, type } from "@/constants/theme";

export default function RideHeading({ ride, now }) {
  return (
    <View style={styles.heading}>
      <DateTile ride={ride} faded={!isUpcoming(ride, now)} />
      <View style={styles.words}>
        <Text role="heading" aria-level={2} style={styles.title}>
          {ride.title}
        </Text>
        <Text style={styles.kickoff}>
          {formatKickoff(ride.kickoffAt, ride.zone, READER)}
        </Text>
        <Fact icon="location-outline" text={`From ${ride.startPoint.name}`} />
        <Fact icon="flag-outline" text={finishText(ride, READER)} />
        <Fact
          icon="person-outline"
          text={`Organized by ${ride.organizer.displayName}`}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: "row", gap: space.md },
  words: { flex: 1, gap: space.xxs },
  title: { ...type.title, fontWeight: "700", color: colors.slate },
  kickoff: { ...type.strong, marginBottom: space.xxs, color: colors.deep },
});
