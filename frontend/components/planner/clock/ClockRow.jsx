import { StyleSheet, Text } from "react-native";
import {
  finishTimeOf,
  formatMinutes,
  formatWeekdayClock,
  rideClockOf,
} from "#rules";
import Icon from "@/components/shared/Icon";
import Touchable from "@/components/shared/Touchable";
import { READER } from "@/config/reader";
import { colors, size, space, type } from "@/constants/theme";

/** When the group leaves and finishes, in one line that opens the clock. */
export default function ClockRow({ plan, onPress }) {
  const { timedRide: ride, minutesLate, isLoop } = plan;
  const leave = formatWeekdayClock(ride.kickoffAt, ride.zone, READER);
  const finish = rideClockOf(ride, READER)(finishTimeOf(ride));
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <Icon name="time-outline" size={18} />
      <Text style={styles.words}>
        Leave {leave}, {isLoop ? "back" : "arrive"} {finish}
        {minutesLate > 0 && (
          <Text style={styles.late}> · {formatMinutes(minutesLate)} late</Text>
        )}
      </Text>
      <Icon name="chevron-forward" size={16} color={colors.deep} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.touch,
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingHorizontal: space.lg,
  },
  words: { ...type.label, flex: 1, color: colors.deep },
  late: { fontWeight: "400", color: colors.cautionText },
});
