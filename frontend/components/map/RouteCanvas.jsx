import * as Haptics from "expo-haptics";
import { useEffect, useMemo, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import MapView, { Marker, Polyline } from "react-native-maps";
import { METERS_PER_DEGREE } from "#rules";
import { colors } from "@/constants/theme";
import DirectionArrow from "./DirectionArrow";
import MapCredit from "./MapCredit";
import PointBadge from "./PointBadge";
import SpotBadge from "./SpotBadge";
import {
  CREDIT_HEIGHT,
  DIMMED_OPACITY,
  NO_INSETS,
  describeMarker,
  frameOf,
  framePadding,
  liftFor,
} from "./canvasLook";
import { answerHold, answerTap } from "./mapTouches";
import useUncover from "./useUncover";

const CENTRED = { x: 0.5, y: 0.5 };
const DIMMED_ALPHA = Math.round(DIMMED_OPACITY * 255).toString(16);

const toCoordinate = ({ lat, lng }) => ({ latitude: lat, longitude: lng });
const toPosition = ({ latitude, longitude }) => ({
  lat: latitude,
  lng: longitude,
});

const viewOf = ([west, south, east, north]) => ({
  latitude: (south + north) / 2,
  longitude: (west + east) / 2,
  latitudeDelta: north - south,
  longitudeDelta: east - west,
});

/**
 * Draws a route (`drawing`, from rules' `drawingOf`). The web twin takes the
 * same props, and all but `drawing` are optional.
 *
 * - `interactive` lets the reader pan and zoom, and `onTouch` says that they did.
 * - The camera keeps `frame` (bounds) in view. It is the drawing's by default,
 *   and null leaves the camera where it is.
 * - `insets` are the heights of what covers the map: `{top, bottom}`, and any
 *   `buttons` floating above the bottom one.
 * - The marker at `selectedIndex` is lifted from under the bottom inset.
 * - `spots` are `{id, lat, lng, icon, label}`, drawn beside the route.
 * - Markers can be dragged when there is an `onMarkerMove(index, position)`.
 */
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
    onTouch,
    onCenterChange,
    onMarkerPress,
    onMarkerMove,
    onSpotPress,
  } = props;
  const frame = frameOf(props);
  const map = useRef(null);
  const hasFramed = useRef(false);
  const [initialView] = useState(() => (frame ? viewOf(frame) : undefined));
  const view = useRef(initialView);
  const [isReady, setReady] = useState(false);
  const [height, setHeight] = useState(0);

  const [west, south, east, north] = frame ?? [];
  const { top, bottom, buttons } = insets;
  useEffect(() => {
    if (!isReady || height === 0 || west === undefined) return;
    const corners = [
      { latitude: south, longitude: west },
      { latitude: north, longitude: east },
    ];
    map.current.fitToCoordinates(corners, {
      edgePadding: framePadding({ top, bottom, buttons }),
      animated: hasFramed.current,
    });
    hasFramed.current = true;
  }, [isReady, height, west, south, east, north, top, bottom, buttons]);

  const degreesPerPixel = () =>
    (view.current?.latitudeDelta ?? 0) / (height || 1);

  useUncover(props, (marker) => {
    if (!view.current) return;
    const { latitude, longitude } = view.current;
    const y = height / 2 + (latitude - marker.lat) / degreesPerPixel();
    const lift = liftFor(y, height, insets) * degreesPerPixel();
    if (lift === 0) return;
    map.current.animateCamera({
      center: { latitude: latitude - lift, longitude },
    });
  });

  const touchOf = ({ nativeEvent }) => ({
    position: toPosition(nativeEvent.coordinate),
    metersPerPixel: degreesPerPixel() * METERS_PER_DEGREE,
  });

  function handleLongPress(event) {
    Haptics.selectionAsync();
    answerHold(props, touchOf(event));
  }

  function handleViewChange(shown) {
    view.current = shown;
    onCenterChange?.(toPosition(shown));
  }

  const lines = useMemo(
    () =>
      drawing.strokes.map((layer) => ({
        ...layer,
        line: layer.line.map(toCoordinate),
      })),
    [drawing],
  );
  const aboveCredit = { left: 10, bottom: bottom + CREDIT_HEIGHT };

  return (
    <View
      style={[styles.canvas, !interactive && styles.still, style]}
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
      onTouchStart={onTouch}
      testID="route-map"
    >
      <MapView
        ref={map}
        style={StyleSheet.absoluteFill}
        initialRegion={initialView}
        scrollEnabled={interactive}
        zoomEnabled={interactive}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        userInterfaceStyle="light"
        appleLogoInsets={aboveCredit}
        legalLabelInsets={{ ...aboveCredit, left: 70 }}
        onMapReady={() => setReady(true)}
        onRegionChangeComplete={handleViewChange}
        onPress={(event) => answerTap(props, touchOf(event))}
        onLongPress={handleLongPress}
      >
        {lines.map(({ line, color, width }, layer) => (
          <Polyline
            key={layer}
            coordinates={line}
            strokeColor={dimmed ? color + DIMMED_ALPHA : color}
            strokeWidth={width}
            lineCap="round"
            lineJoin="round"
            zIndex={layer}
          />
        ))}
        {!dimmed &&
          drawing.arrows.map((arrow, i) => (
            <Marker
              key={`arrow ${i}`}
              coordinate={toCoordinate(arrow)}
              anchor={CENTRED}
              tappable={false}
              accessible={false}
            >
              <DirectionArrow bearing={arrow.bearing} color={colors.primary} />
            </Marker>
          ))}
        {spots.map((spot) => (
          <Marker
            key={`spot ${spot.id}`}
            coordinate={toCoordinate(spot)}
            anchor={CENTRED}
            zIndex={1}
            accessibilityLabel={spot.label}
            stopPropagation
            onPress={() => onSpotPress?.(spot)}
          >
            <SpotBadge spot={spot} selected={spot.id === selectedSpotId} />
          </Marker>
        ))}
        {drawing.markers.map((marker) => (
          <Marker
            // A dragged marker stays where it fell until it is made anew.
            key={`${marker.index} ${marker.lat} ${marker.lng}`}
            coordinate={toCoordinate(marker)}
            anchor={CENTRED}
            zIndex={marker.kind === "shaping" ? 2 : 3}
            accessibilityLabel={describeMarker(marker)}
            draggable={Boolean(onMarkerMove)}
            stopPropagation
            onPress={() => onMarkerPress?.(marker.index)}
            onDragStart={onTouch}
            onDragEnd={({ nativeEvent }) =>
              onMarkerMove(marker.index, toPosition(nativeEvent.coordinate))
            }
          >
            <PointBadge
              marker={marker}
              selected={marker.index === selectedIndex}
            />
          </Marker>
        ))}
      </MapView>
      <MapCredit region={region} bottom={bottom} />
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { overflow: "hidden", backgroundColor: colors.field },
  still: { pointerEvents: "none" },
});
