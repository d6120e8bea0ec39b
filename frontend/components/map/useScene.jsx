import { useMemo } from "react";
import {
  DIMMED_OPACITY,
  MARKER_RADIUS,
  choiceDrawingOf,
  leadersOf,
  spreadOut,
} from "#rules";
import ChoiceBadge, { choiceShapeOf } from "./ChoiceBadge";
import PointBadge from "./PointBadge";
import SpotBadge, { SPOT_RADIUS } from "./SpotBadge";
import { describeMarker } from "./canvasLook";

/**
 * What stands on the map, as `spreadOut` places it.
 *
 * @typedef {import("#rules").Standing & object} Pin
 * @property {string} key
 * @property {string} label For screen readers.
 * @property {string} [title] For our own map to write beside it.
 * @property {number} layer
 * @property {import("react").ReactNode} badge
 * @property {() => void} [onPress]
 * @property {(position: import("#rules").Position) => void} [onMove]
 */

/** Enough that one dot's target never covers the middle of the next. */
const DOT_RADIUS = 12;

function markerPinOf(marker, { selectedIndex, onMarkerPress, onMarkerMove }) {
  const { index, lat, lng, color, kind, faulty } = marker;
  const selected = index === selectedIndex;
  const isDot = kind === "shaping" && !faulty;
  return {
    key: `marker ${index}`,
    lat,
    lng,
    color,
    radius: isDot ? DOT_RADIUS : MARKER_RADIUS,
    crowd: isDot && !selected ? "dots" : undefined,
    label: describeMarker(marker),
    title: marker.name,
    layer: isDot ? 2 : 3,
    badge: <PointBadge marker={marker} selected={selected} />,
    onPress: onMarkerPress && (() => onMarkerPress(index)),
    onMove: onMarkerMove && ((position) => onMarkerMove(index, position)),
  };
}

function spotPinOf(spot, { selectedSpotId, onSpotPress }) {
  const selected = spot.id === selectedSpotId;
  return {
    key: `spot ${spot.id}`,
    lat: spot.lat,
    lng: spot.lng,
    radius: SPOT_RADIUS,
    crowd: selected ? undefined : spot.icon,
    label: spot.label,
    layer: selected ? 4 : 1,
    badge: <SpotBadge spot={spot} selected={selected} />,
    onPress: onSpotPress && (() => onSpotPress(spot)),
  };
}

const choicePinOf = (choice, { onChoicePress }) => ({
  key: `choice ${choice.id}`,
  lat: choice.lat,
  lng: choice.lng,
  color: choice.color,
  ...choiceShapeOf(choice),
  label: `On the map: ${choice.label}`,
  layer: 2,
  badge: <ChoiceBadge choice={choice} />,
  onPress: onChoicePress && (() => onChoicePress(choice.id)),
});

/**
 * All that a twin draws at the zoom of `view`: `strokes` and `leaders`, bottom
 * first, and `pins`. `strokes` is a new array only when a line has changed.
 */
export default function useScene(props, view) {
  const { drawing, choices, spots, dimmed } = props;
  const offer = useMemo(
    () => choiceDrawingOf(choices, drawing.line),
    [choices, drawing],
  );
  const strokes = useMemo(() => {
    const opacity = dimmed ? DIMMED_OPACITY : 1;
    const route = drawing.strokes.map((stroke) => ({ ...stroke, opacity }));
    return [...offer.strokes, ...route];
  }, [offer, drawing, dimmed]);

  const markers = drawing.markers.map((marker) => markerPinOf(marker, props));
  const beside = spots.map((spot) => spotPinOf(spot, props));
  const [alone, inCrowds] = [false, true].map(
    (wanted) => (pins) => pins.filter(({ crowd }) => Boolean(crowd) === wanted),
  );
  const ranks = [
    alone(markers),
    alone(beside),
    inCrowds(markers),
    offer.labels.map((choice) => choicePinOf(choice, props)),
    inCrowds(beside),
  ];
  // A screen reader meets them in riding order, whichever was placed first.
  const order = new Map(markers.map(({ key }, i) => [key, i]));
  const placeOf = ({ key }) => order.get(key) ?? order.size;
  const pins = (view ? spreadOut(view, ranks) : ranks.flat()).sort(
    (a, b) => placeOf(a) - placeOf(b),
  );
  return { strokes, pins, leaders: leadersOf(pins) };
}
