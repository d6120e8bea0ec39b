import { StyleSheet, Text, View } from "react-native";
import { navigateUrlOf, placeDetailOf, placeUrlOf } from "#rules";
import Button from "@/components/shared/Button";
import Card from "@/components/shared/Card";
import Row from "@/components/shared/Row";
import { colors, space, type } from "@/constants/theme";
import { MAPS_PLATFORM, linkTo } from "@/platform/links";

/** Where the ride starts, and the ways to be there. Under way, Navigate leads to where the group is due. */
export default function MeetingPoint({ ride, progress }) {
  const { startPoint } = ride;
  const navigateTo = (place) => ({
    icon: "navigate-outline",
    variant: "secondary",
    compact: true,
    style: styles.button,
    ...linkTo(navigateUrlOf(place, MAPS_PLATFORM)),
  });
  return (
    <Card style={styles.card}>
      <Row
        icon="location-outline"
        label={`From ${startPoint.name}`}
        detail={placeDetailOf(startPoint)}
        {...linkTo(placeUrlOf(startPoint, MAPS_PLATFORM))}
      >
        <Text style={styles.map}>Map</Text>
      </Row>
      {progress.phase === "upcoming" && (
        <View style={styles.buttons}>
          <Button label="Navigate" {...navigateTo(startPoint)} />
          <Button
            label="Add to calendar"
            icon="calendar-outline"
            variant="secondary"
            compact
            style={styles.button}
            {...linkTo(`${ride.shareUrl}/ride.ics`)}
          />
        </View>
      )}
      {progress.phase === "underWay" && (
        <Button
          label={`Navigate to ${progress.place.name}`}
          {...navigateTo(progress.place)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: space.xs, paddingHorizontal: space.md },
  map: { ...type.label, color: colors.deep, textDecorationLine: "underline" },
  buttons: { flexDirection: "row", flexWrap: "wrap", columnGap: space.sm },
  button: { flexGrow: 1, marginBottom: space.sm },
});
