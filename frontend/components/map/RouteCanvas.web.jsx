import { useEffect, useEffectEvent, useMemo, useRef, useState } from "react";
import { Pressable, StyleSheet, Text, View } from "react-native";
import { colors } from "@/constants/theme";
import MapFurniture, { cornersOf } from "./MapFurniture";
import { withDefaults } from "./canvasProps";
import useFraming, { useFrame } from "./useFraming";
import useScene from "./useScene";
import Gestures from "./web/Gestures";
import MapPin from "./web/MapPin";
import { positionOf, useMapReading, viewOf } from "./web/mapCamera";
import { useSceneSources } from "./web/sources";
import useMapLibre from "./web/useMapLibre";

// Isolated, so that no marker rises over the credit.
const FILL = { position: "absolute", inset: 0, isolation: "isolate" };
const ZOOM_STEP = 1 / 8;

/** Pins are placed for a zoom a little short of the map's, and so hold until the next step. */
const steppedZoomOf = (map) =>
  Math.floor(map.getZoom() / ZOOM_STEP) * ZOOM_STEP;

/** Only this follows the camera frame by frame. */
function LiveFurniture({ gl, canvas }) {
  return (
    <MapFurniture
      canvas={canvas}
      view={useMapReading(gl?.map, viewOf)}
      camera={gl?.camera}
      hasBendsKey={Boolean(gl) && canvas.interactive}
    />
  );
}

/**
 * Draws a route on our own base map.
 *
 * @param {import("./canvasProps").CanvasProps} given
 */
export default function RouteCanvas(given) {
  const props = withDefaults(given);
  const { drawing, region, interactive, insets } = props;
  const frame = useFrame(props);
  const container = useRef(null);
  const [size, setSize] = useState({ width: 0, height: 0 });
  const { gl, failed, retry } = useMapLibre(container, {
    interactive,
    bounds: frame ?? drawing.bounds ?? region?.bounds,
  });
  const map = gl?.map;
  useFraming(props, frame, size, gl?.camera);

  const zoom = useMapReading(map, steppedZoomOf);
  const view = useMemo(
    () => (zoom === null ? null : viewOf(map, zoom)),
    [map, zoom],
  );
  const scene = useScene(props, view);
  useSceneSources(map, scene);

  const covered = JSON.stringify({ insets, corners: cornersOf(props) });
  useEffect(() => gl?.cover(JSON.parse(covered)), [gl, covered]);

  const handleMoved = useEffectEvent(() =>
    props.onCenterChange?.(positionOf(map.getCenter())),
  );
  useEffect(() => map?.on("moveend", () => handleMoved()).unsubscribe, [map]);

  const { buttons, topButtons, ...sides } = insets;
  return (
    <View
      style={[styles.canvas, props.style]}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      testID="route-map"
    >
      <div ref={container} style={FILL} />
      {gl &&
        scene.pins.map(({ key, label, layer, onPress, onMove, ...pin }) => (
          <MapPin
            key={key}
            gl={gl}
            position={pin.shownAt ?? pin}
            label={label}
            layer={layer}
            onPress={onPress}
            onMove={onMove}
          >
            {pin.badge}
          </MapPin>
        ))}
      {gl && interactive && (
        <Gestures gl={gl} canvas={props} pins={scene.pins} />
      )}
      {failed && (
        <Pressable
          role="button"
          style={[styles.failure, sides]}
          onPress={retry}
        >
          <Text style={styles.failureText}>
            {"The map didn't load. Tap to try again"}
          </Text>
        </Pressable>
      )}
      <LiveFurniture gl={gl} canvas={props} />
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: {
    overflow: "hidden",
    backgroundColor: colors.field,
    userSelect: "none",
  },
  failure: {
    position: "absolute",
    alignItems: "center",
    justifyContent: "center",
  },
  failureText: { color: colors.muted, fontSize: 14 },
});
