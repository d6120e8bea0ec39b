import { useMemo, useState } from "react";
import { Modal, StyleSheet, View } from "react-native";
import { drawingOf, placesOfRide } from "#rules";
import RouteCanvas from "@/components/map/RouteCanvas";
import Button from "@/components/shared/Button";
import Screen from "@/components/shared/Screen";
import { colors, radius } from "@/constants/theme";

/** The route on a still map that scrolls with the page, and opens to one that can be explored. */
export default function RouteOverview({ ride, region }) {
  const [exploring, setExploring] = useState(false);
  // An RSVP replaces the ride but not its route, and must not move the camera.
  const route = JSON.stringify({
    points: placesOfRide(ride),
    polyline: ride.routePolyline,
    warnings: ride.warnings,
  });
  const drawing = useMemo(() => drawingOf(JSON.parse(route)), [route]);
  const close = () => setExploring(false);
  return (
    <View style={styles.frame}>
      <RouteCanvas
        drawing={drawing}
        region={region}
        interactive={false}
        style={styles.preview}
      />
      <Button
        label="Explore the map"
        icon="expand-outline"
        variant="quiet"
        compact
        onPress={() => setExploring(true)}
      />
      {exploring && (
        <Modal
          animationType="fade"
          aria-label="Route map"
          onRequestClose={close}
        >
          <Screen
            title="Route"
            subtitle={ride.title}
            scroll={false}
            onBack={close}
          >
            <RouteCanvas
              drawing={drawing}
              region={region}
              interactive
              style={styles.map}
            />
          </Screen>
        </Modal>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    overflow: "hidden",
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
  },
  map: { flex: 1 },
  preview: { height: 250 },
});
