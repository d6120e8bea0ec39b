/**
 * The props of `RouteCanvas`, in both twins. All but `drawing` are optional.
 *
 * @typedef {object} CanvasProps
 * @property {object} drawing From `drawingOf` in rules.
 * @property {{bounds: number[], sample: boolean}} [region]
 * @property {boolean} [interactive] The reader can pan and zoom.
 * @property {boolean} [controls] Shows zoom buttons and a scale.
 * @property {boolean} [dimmed] The line is out of date.
 * @property {number[] | null} [frame] The bounds to keep in view. By default those of the
 *   drawing and the choices. With null the camera moves only to keep the selected marker,
 *   or a route that was wholly in view, from under a sheet that grows.
 * @property {Insets} [insets]
 * @property {number} [selectedIndex] The `index` of the selected marker.
 * @property {Spot[]} [spots]
 * @property {string | number} [selectedSpotId]
 * @property {import("#rules").Choice[]} [choices] Drawn afresh for each new array.
 * @property {Position & {content: import("react").ReactNode}} [callout] A bubble at a spot.
 * @property {import("react-native").ViewStyle} [style]
 * @property {() => void} [onTouch] The reader took hold of the map.
 * @property {(center: Position) => void} [onCenterChange]
 * @property {(position: Position, touch: Touch) => void} [onPress]
 * @property {(position: Position, touch: Touch) => void} [onLongPress] A hold or a right click.
 * @property {(onLine: Position, touch: Touch) => void} [onLinePress]
 * @property {(grabbedAt: Position, droppedAt: Position) => void} [onLineDrag] Lets a mouse drag the line.
 * @property {(index: number) => void} [onMarkerPress]
 * @property {(index: number, position: Position) => void} [onMarkerMove] Lets markers be dragged.
 * @property {(spot: Spot) => void} [onSpotPress]
 * @property {(id: string | number) => void} [onChoicePress]
 */

/** @typedef {import("#rules").Position} Position */

/**
 * How much of each side something covers. `buttons` is the height of any that
 * float at the right above the bottom, and `topButtons` of any below the top.
 *
 * @typedef {{top?: number, bottom?: number, left?: number, right?: number, buttons?: number, topButtons?: number}} Insets
 */

/**
 * Something beside the route that is not one of its points: a café, or a road to avoid.
 *
 * @typedef {Position & {id: string | number, icon: string, label: string, tone?: "caution" | "danger" | "success"}} Spot
 */

/**
 * `place` is what was hit on our own base map, so the phone's map never has one.
 *
 * @typedef {{isMouse: boolean, place?: Position & {name: string, kind: string}}} Touch
 */

const NONE = [];
const INSETS = ["top", "bottom", "left", "right", "buttons", "topButtons"];

/** @param {CanvasProps} props */
export const withDefaults = (props) => ({
  ...props,
  interactive: props.interactive ?? false,
  spots: props.spots ?? NONE,
  choices: props.choices ?? NONE,
  insets: Object.fromEntries(
    INSETS.map((name) => [name, props.insets?.[name] ?? 0]),
  ),
});
