import { StyleSheet, Text, View } from "react-native";
import {
  finishText,
  formatKickoff,
  isErasedRide,
  isUpcoming,
  meetText,
} from "#rules";
import DateTile from "@/components/ride/DateTile";
import Fact from "@/components/shared/Fact";
import { READER } from "@/config/reader";
import { colors, space, type } from "@/constants/theme";

export default function RideHeading({ ride, now }) {
  const isOff = Boolean(ride.canceledAt) || isErasedRide(ride);
  const meeting = !isOff && meetText(ride, READER);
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
        {meeting ? (
          <Fact icon="time-outline" text={meeting} style={type.label} />
        ) : null}
        {!isOff && <Fact icon="flag-outline" text={finishText(ride, READER)} />}
        <Fact
          icon="person-outline"
          text={`Organized by ${ride.organizer.displayName}`}
        />
        {ride.host ? (
          <Fact icon="albums-outline" text={`Hosted by ${ride.host}`} />
        ) : null}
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
