import * as Haptics from "expo-haptics";
import { Fragment, useMemo, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import MapView, { Marker, Polyline } from "react-native-maps";
import { colors } from "@/constants/theme";
import DirectionArrow from "./DirectionArrow";
import MapFurniture from "./MapFurniture";
import { CREDIT_HEIGHT } from "./canvasLook";
import { withDefaults } from "./canvasProps";
import { answerHold, answerTap } from "./mapTouches";
import {
  regionOfBounds,
  regionOfView,
  toCoordinate,
  toPosition,
  viewOfRegion,
} from "./nativeRegions";
import useFraming, { useFrame } from "./useFraming";
import useScene from "./useScene";

const CENTRED = { x: 0.5, y: 0.5 };
const SCALE_HEIGHT = 20;

const alphaOf = (opacity = 1) =>
  opacity < 1 ? Math.round(opacity * 255).toString(16) : "";

const polylinesOf = (strokes) =>
  strokes.map(({ line, color, width, opacity, dash }, i) => (
    <Polyline
      key={i}
      coordinates={line.map(toCoordinate)}
      strokeColor={color + alphaOf(opacity)}
      strokeWidth={width}
      lineDashPattern={dash?.map((widths) => widths * width)}
      lineCap="round"
      lineJoin="round"
    />
  ));

/**
 * Apple Maps has no order for lines: the last one added or changed lies on top.
 * So when any changes, all are made anew, bottom first.
 */
function Strokes({ strokes }) {
  const [drawn, setDrawn] = useState({ strokes, edition: 0 });
  if (drawn.strokes !== strokes)
    setDrawn({ strokes, edition: drawn.edition + 1 });
  return useMemo(
    () => <Fragment key={drawn.edition}>{polylinesOf(drawn.strokes)}</Fragment>,
    [drawn],
  );
}

function Pin({ pin, onDragStart }) {
  const { label, layer, badge, onPress, onMove } = pin;
  return (
    <Marker
      coordinate={toCoordinate(pin.shownAt ?? pin)}
      anchor={CENTRED}
      zIndex={layer}
      draggable={Boolean(onMove)}
      stopPropagation
      onPress={() => onPress?.()}
      onDragStart={() => onDragStart?.()}
      onDragEnd={({ nativeEvent }) =>
        onMove(toPosition(nativeEvent.coordinate))
      }
    >
      {/* The marker's own view is never put on the screen, so a label there is lost. */}
      <View
        accessible
        collapsable={false}
        role={onPress ? "button" : "img"}
        aria-label={label}
        onAccessibilityTap={onPress && (() => onPress())}
      >
        {badge}
      </View>
    </Marker>
  );
}

/**
 * Draws a route on Apple Maps.
 *
 * @param {import("./canvasProps").CanvasProps} given
 */
export default function RouteCanvas(given) {
  const props = withDefaults(given);
  const { drawing, interactive, insets, onTouch } = props;
  const frame = useFrame(props);
  const map = useRef(null);
  const [initialRegion] = useState(() =>
    frame ? regionOfBounds(frame) : undefined,
  );
  const [isReady, setReady] = useState(false);
  const [size, setSize] = useState({ width: 0, height: 0 });
  // Apple Maps reports no region until it first moves.
  const [settled, setSettled] = useState(initialRegion);
  const [moving, setMoving] = useState(null);
  const viewOf = (region) =>
    region?.longitudeDelta > 0 && size.width > 0
      ? viewOfRegion(region, size)
      : null;
  const view = viewOf(settled);

  const camera = {
    view: () => view,
    fit: ([west, south, east, north], edgePadding, animated) =>
      map.current.fitToCoordinates(
        [
          { latitude: south, longitude: west },
          { latitude: north, longitude: east },
        ],
        { edgePadding, animated },
      ),
    moveTo: (next) => map.current.animateToRegion(regionOfView(next)),
  };
  useFraming(props, frame, size, isReady ? camera : null);
  const { strokes, leaders, pins } = useScene(props, view);

  const answer = (how, { nativeEvent }) =>
    view &&
    how(props, pins, {
      position: toPosition(nativeEvent.coordinate),
      view,
      isMouse: false,
    });

  function handleSettled(region) {
    setSettled(region);
    setMoving(null);
    props.onCenterChange?.(toPosition(region));
  }

  const aboveNotes = {
    left: insets.left + 10,
    bottom: insets.bottom + CREDIT_HEIGHT + (props.controls ? SCALE_HEIGHT : 0),
  };

  return (
    <View
      style={[styles.canvas, !interactive && styles.still, props.style]}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      testID="route-map"
    >
      <View style={StyleSheet.absoluteFill} onTouchStart={() => onTouch?.()}>
        <MapView
          ref={map}
          style={StyleSheet.absoluteFill}
          initialRegion={initialRegion}
          scrollEnabled={interactive}
          zoomEnabled={interactive}
          rotateEnabled={false}
          pitchEnabled={false}
          toolbarEnabled={false}
          moveOnMarkerPress={false}
          userInterfaceStyle="light"
          appleLogoInsets={aboveNotes}
          legalLabelInsets={{ ...aboveNotes, left: aboveNotes.left + 60 }}
          onMapReady={() => setReady(true)}
          onRegionChange={(region) => props.callout && setMoving(region)}
          onRegionChangeComplete={handleSettled}
          onPress={(event) => answer(answerTap, event)}
          onLongPress={(event) =>
            answer(answerHold, event) && Haptics.selectionAsync()
          }
        >
          <Strokes strokes={strokes} />
          {polylinesOf(leaders)}
          {!props.dimmed &&
            drawing.arrows.map((arrow, i) => (
              <Marker
                key={`arrow ${i}`}
                coordinate={toCoordinate(arrow)}
                anchor={CENTRED}
              >
                <DirectionArrow bearing={arrow.bearing} />
              </Marker>
            ))}
          {pins.map((pin) => (
            <Pin
              // A dragged marker stays where it fell, and a pill keeps its size, until made anew.
              key={`${pin.key} ${pin.lat} ${pin.lng} ${pin.stretch}`}
              pin={pin}
              onDragStart={onTouch}
            />
          ))}
        </MapView>
      </View>
      <MapFurniture
        canvas={props}
        view={viewOf(moving) ?? view}
        camera={camera}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { overflow: "hidden", backgroundColor: colors.field },
  still: { pointerEvents: "none" },
});
