import { StyleSheet, Text, View } from "react-native";
import {
  PURPOSE_LABELS,
  drawingOf,
  formatMinutes,
  legTextsOf,
  meetText,
  placeDetailOf,
  placesOfRide,
  rideClockOf,
  timetableOf,
} from "#rules";
import Tag from "@/components/shared/Tag";
import { READER } from "@/config/reader";
import { colors, radius, space, type } from "@/constants/theme";

const MARKER = 24;

const legText = ({ distance, duration, roads }) =>
  [distance, duration, roads].filter(Boolean).join(" · ");

/** What happens at a stop, such as "Fuel · 15 min pause, leave 10:05". */
const stopText = ({ place, leaveAt }, clock) =>
  [
    PURPOSE_LABELS[place.purpose],
    place.pauseMinutes > 0 &&
      `${formatMinutes(place.pauseMinutes)} pause, leave ${clock(leaveAt)}`,
  ]
    .filter(Boolean)
    .join(" · ");

/**
 * The start, each stop and the finish, lettered as on the map. It needs a
 * kickoff. Under way, `current` is the row that the group is at or riding to.
 */
export default function Timetable({ ride, current }) {
  const rows = timetableOf(ride);
  const { markers } = drawingOf({ points: placesOfRide(ride) });
  const clock = rideClockOf(ride, READER);
  const legs = legTextsOf(ride.legs, READER);
  return (
    <View role="list">
      {rows.map((row, index) => {
        const { place, arriveAt, leaveAt } = row;
        const marker = markers[index] ?? markers[0];
        const onward = legs[index];
        const detail = placeDetailOf(place);
        const doing =
          index === 0 ? meetText(ride, READER) : stopText(row, clock);
        return (
          <View key={index} role="listitem" style={styles.row}>
            <View aria-hidden style={styles.rail}>
              <View style={[styles.marker, { backgroundColor: marker.color }]}>
                <Text allowFontScaling={false} style={styles.markerLabel}>
                  {marker.label}
                </Text>
              </View>
              {onward && <View style={styles.line} />}
            </View>
            <View style={styles.words}>
              <View style={styles.headline}>
                <Text style={styles.time}>{clock(arriveAt ?? leaveAt)}</Text>
                <Text style={styles.name}>{place.name}</Text>
              </View>
              {detail ? <Text style={type.detail}>{detail}</Text> : null}
              {doing ? <Text style={styles.doing}>{doing}</Text> : null}
              {index === current && (
                <View style={styles.current}>
                  <Tag label="The group is due here" tone="success" />
                </View>
              )}
              {onward && <Text style={styles.leg}>{legText(onward)}</Text>}
            </View>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: space.md },
  rail: { alignItems: "center" },
  marker: {
    width: MARKER,
    height: MARKER,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.round,
  },
  markerLabel: { ...type.caption, color: colors.ground },
  line: { flex: 1, width: 2, backgroundColor: colors.border },
  words: { flex: 1 },
  // A name that doesn't fit beside its time gets the whole of the next line.
  headline: { flexDirection: "row", flexWrap: "wrap", columnGap: space.sm },
  name: { ...type.strong, flexShrink: 1 },
  time: { ...type.strong, color: colors.deep, fontVariant: ["tabular-nums"] },
  current: { alignItems: "flex-start", paddingTop: space.xxs },
  doing: { ...type.detail, color: colors.text },
  leg: { ...type.detail, paddingTop: space.xs, paddingBottom: space.md },
});
