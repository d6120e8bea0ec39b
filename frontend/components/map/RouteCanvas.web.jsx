import { useEffect, useEffectEvent, useRef, useState } from "react";
import { Pressable, StyleSheet, Text, View } from "react-native";
import { colors } from "@/constants/theme";
import MapCredit from "./MapCredit";
import PointBadge from "./PointBadge";
import SpotBadge from "./SpotBadge";
import {
  NO_INSETS,
  describeMarker,
  frameOf,
  framePadding,
  liftFor,
} from "./canvasLook";
import { answerHold, answerTap } from "./mapTouches";
import useUncover from "./useUncover";
import MapPin from "./web/MapPin";
import { drawRoute } from "./web/routeLayers";
import useMapLibre from "./web/useMapLibre";
import watchGestures from "./web/watchGestures";

const FRAME_MAX_ZOOM = 15;
const FRAME_MS = 450;
// Isolated, so that no marker rises over the credit.
const FILL = { position: "absolute", inset: 0, isolation: "isolate" };

/** The twin of RouteCanvas.jsx, which describes the props, on our own base map. */
export default function RouteCanvas(props) {
  const {
    drawing,
    region,
    interactive = false,
    dimmed = false,
    insets = NO_INSETS,
    spots = [],
    selectedIndex,
    selectedSpotId,
    style,
    onMarkerPress,
    onMarkerMove,
    onSpotPress,
  } = props;
  const frame = frameOf(props);
  const container = useRef(null);
  const hasFramed = useRef(false);
  const [size, setSize] = useState({ width: 0, height: 0 });
  const { gl, failed, retry } = useMapLibre(container, {
    interactive,
    bounds: frame ?? drawing.bounds ?? region?.bounds,
  });

  useEffect(() => {
    if (gl) drawRoute(gl.map, drawing, dimmed);
  }, [gl, drawing, dimmed]);

  const [west, south, east, north] = frame ?? [];
  const { top, bottom, buttons } = insets;
  useEffect(() => {
    if (!gl || west === undefined) return;
    const padding = framePadding({ top, bottom, buttons });
    if (size.height <= padding.top + padding.bottom) return;
    gl.map.resize().fitBounds([west, south, east, north], {
      padding,
      maxZoom: FRAME_MAX_ZOOM,
      linear: true,
      duration: hasFramed.current ? FRAME_MS : 0,
    });
    hasFramed.current = true;
  }, [gl, size, west, south, east, north, top, bottom, buttons]);

  useUncover(props, ({ lat, lng }) => {
    const lift =
      gl && liftFor(gl.map.project([lng, lat]).y, size.height, insets);
    if (lift > 0) gl.map.panBy([0, lift], { duration: FRAME_MS });
  });

  const handleTouch = useEffectEvent(() => props.onTouch?.());
  const handleTap = useEffectEvent((touch) => answerTap(props, touch));
  const handleHold = useEffectEvent((touch) => answerHold(props, touch));
  const handleMoved = useEffectEvent(({ lat, lng }) =>
    props.onCenterChange?.({ lat, lng }),
  );
  useEffect(() => {
    if (!gl) return undefined;
    const { map } = gl;
    const moved = map.on("moveend", () => handleMoved(map.getCenter().wrap()));
    const stop = watchGestures(map, {
      onTouch: () => handleTouch(),
      onTap: (touch) => handleTap(touch),
      onHold: (touch) => handleHold(touch),
    });
    return () => {
      moved.unsubscribe();
      stop();
    };
  }, [gl]);

  return (
    <View
      style={[styles.canvas, style]}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      testID="route-map"
    >
      <div ref={container} style={FILL} />
      {gl &&
        spots.map((spot) => (
          <MapPin
            key={spot.id}
            gl={gl}
            position={spot}
            label={spot.label}
            layer={spot.id === selectedSpotId ? 4 : 1}
            onPress={onSpotPress && (() => onSpotPress(spot))}
          >
            <SpotBadge spot={spot} selected={spot.id === selectedSpotId} />
          </MapPin>
        ))}
      {gl &&
        drawing.markers.map((marker) => (
          <MapPin
            key={marker.index}
            gl={gl}
            position={marker}
            label={describeMarker(marker)}
            layer={marker.kind === "shaping" ? 2 : 3}
            onPress={onMarkerPress && (() => onMarkerPress(marker.index))}
            onMove={onMarkerMove && ((to) => onMarkerMove(marker.index, to))}
          >
            <PointBadge
              marker={marker}
              selected={marker.index === selectedIndex}
            />
          </MapPin>
        ))}
      {failed && (
        <Pressable
          role="button"
          style={[styles.failure, { top, bottom }]}
          onPress={retry}
        >
          <Text style={styles.failureText}>
            {"The map didn't load. Tap to try again"}
          </Text>
        </Pressable>
      )}
      <MapCredit region={region} bottom={bottom} />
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
    left: 0,
    right: 0,
    alignItems: "center",
    justifyContent: "center",
  },
  failureText: { color: colors.muted, fontSize: 14 },
});
