import { StyleSheet, Text, View } from "react-native";
import { BEND_COLORS, MAP_CREDIT } from "#rules";
import IconButton from "@/components/shared/IconButton";
import { colors, radius, shadow, size, space } from "@/constants/theme";
import MapCallout from "./MapCallout";
import MapScale from "./MapScale";
import { zoomed } from "./camera";

const ZOOMS = [
  { icon: "add", label: "Zoom in", steps: 1 },
  { icon: "remove", label: "Zoom out", steps: -1 },
];

const NOTES_WIDTH = 160;
const NOTE_HEIGHT = 18;
/** As wide as a row of three buttons. */
const BUTTONS_WIDTH = 3 * size.touch + space.sm;

const zoomLiftOf = ({ buttons }) => buttons && buttons + space.lg;

/** What this and the planner's buttons cover, in the corners of the open map. */
export function cornersOf({ region, insets, controls, interactive }) {
  const lift = zoomLiftOf(insets);
  const notes = [true, region?.sample, controls, interactive].filter(Boolean);
  const zoomHeight = controls ? lift + 2 * size.touch + space.sm : 0;
  return [
    {
      at: "bottom left",
      width: NOTES_WIDTH,
      height: notes.length * NOTE_HEIGHT,
    },
    { at: "bottom right", width: BUTTONS_WIDTH, height: lift },
    {
      at: "bottom right",
      width: size.touch + space.sm,
      height: zoomHeight,
    },
    { at: "top right", width: BUTTONS_WIDTH, height: insets.topButtons },
  ];
}

function BendsKey() {
  return (
    <View style={[styles.note, styles.key]}>
      {BEND_COLORS.map((backgroundColor) => (
        <View
          key={backgroundColor}
          style={[styles.dash, { backgroundColor }]}
        />
      ))}
      <Text style={styles.text} maxFontSizeMultiplier={1.2}>
        {" Bends"}
      </Text>
    </View>
  );
}

/**
 * What lies over either twin's map: the credit, the scale, the zoom buttons and
 * the callout. `view` and `camera` are null until the map is ready.
 */
export default function MapFurniture({ canvas, view, camera, hasBendsKey }) {
  const { region, insets, controls, callout, onTouch } = canvas;
  const { top, bottom, left, right } = insets;

  function zoom(steps) {
    onTouch?.();
    camera.moveTo(zoomed(camera.view(), insets, steps));
  }

  return (
    <>
      <View style={[styles.open, { top, bottom, left, right }]}>
        <View style={styles.notes}>
          {controls && view && <MapScale view={view} />}
          {hasBendsKey && <BendsKey />}
          <Text style={[styles.note, styles.text]} maxFontSizeMultiplier={1.2}>
            {region?.sample ? `Sample region\n${MAP_CREDIT}` : MAP_CREDIT}
          </Text>
        </View>
        {controls && view && (
          <View style={[styles.zoom, { marginBottom: zoomLiftOf(insets) }]}>
            {ZOOMS.map(({ steps, ...button }) => (
              <IconButton key={steps} {...button} onPress={() => zoom(steps)} />
            ))}
          </View>
        )}
      </View>
      {callout && view && (
        <MapCallout callout={callout} view={view} insets={insets} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  open: { position: "absolute", pointerEvents: "box-none" },
  notes: {
    position: "absolute",
    left: 6,
    bottom: 3,
    gap: 3,
    alignItems: "flex-start",
    pointerEvents: "none",
  },
  note: {
    paddingHorizontal: 4,
    paddingVertical: 1,
    borderRadius: 4,
    overflow: "hidden",
    backgroundColor: `${colors.ground}cc`,
  },
  text: { fontSize: 10, color: colors.slate },
  key: { flexDirection: "row", alignItems: "center" },
  dash: { width: 11, height: 3 },
  zoom: {
    position: "absolute",
    right: space.sm,
    bottom: space.sm,
    width: size.touch,
    borderRadius: radius.round,
    backgroundColor: colors.ground,
    pointerEvents: "auto",
    ...shadow.raised,
  },
});
