import { StyleSheet, Text, View } from "react-native";
import { formatKickoff } from "#rules";
import DateTile from "@/components/ride/DateTile";
import Card from "@/components/shared/Card";
import { READER } from "@/config/reader";
import { space, type } from "@/constants/theme";

/** The ride that signing in will join. It keeps its room while that loads, so the field never moves. */
export default function JoiningRide({ ride }) {
  return (
    <Card style={styles.card}>
      {ride && (
        <>
          <DateTile ride={ride} />
          <View style={styles.words}>
            <Text numberOfLines={1} style={type.heading}>
              {ride.title}
            </Text>
            <Text style={type.detail}>
              {formatKickoff(ride.kickoffAt, ride.zone, READER)}
            </Text>
          </View>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 84,
    flexDirection: "row",
    alignItems: "center",
    padding: space.md,
  },
  words: { flex: 1, gap: space.xxs },
});
