// A drawing as GeoJSON, for the sources that the MapLibre style keeps empty for it.

const lngLatOf = ({ lat, lng }) => [lng, lat];

const collectionOf = (features) => ({ type: "FeatureCollection", features });

const featureOf = (type, coordinates, properties) => ({
  type: "Feature",
  properties,
  geometry: { type, coordinates },
});

/** For the sources "route", "route-course", "route-leaders" and "route-pull". */
export const strokeFeaturesOf = (strokes) =>
  collectionOf(
    strokes.map(({ line, kind, color, width, opacity = 1 }) =>
      featureOf("LineString", line.map(lngLatOf), {
        kind,
        color,
        width,
        opacity,
      }),
    ),
  );

/** For "route-pins": what `spreadOut` placed, so that labels keep clear of it, and each `title`. */
export function pinFeaturesOf(placed) {
  // A place that is visited twice is named once.
  const isRepeat = (pin) =>
    pin.shownAt &&
    placed.some((other) => !other.shownAt && other.title === pin.title);
  return collectionOf(
    placed.map((pin) => {
      const { title = "", radius, stretch = 0, shownAt } = pin;
      return featureOf("Point", lngLatOf(shownAt ?? pin), {
        title: isRepeat(pin) ? "" : title,
        room: `room ${2 * (radius + stretch)} ${2 * radius}`,
      });
    }),
  );
}
