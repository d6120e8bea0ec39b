import { useMemo } from "react";
import { StyleSheet } from "react-native";
import { drawingOf, placesOfRide } from "#rules";
import RouteCanvas from "@/components/map/RouteCanvas";

/** A ride's line and places. It fills its parent, unless `style` says otherwise. */
export default function RideMap({ ride, style = styles.fill, ...canvas }) {
  // An RSVP replaces the ride but not its route, and must not move the camera.
  const route = JSON.stringify({
    points: placesOfRide(ride),
    polyline: ride.routePolyline,
    warnings: ride.warnings,
  });
  const drawing = useMemo(() => drawingOf(JSON.parse(route)), [route]);
  return <RouteCanvas drawing={drawing} style={style} {...canvas} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
