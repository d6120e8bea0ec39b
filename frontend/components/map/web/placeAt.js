/** How far from a place's icon or name a thumb, or a mouse, may land. */
const THUMB_REACH = 10;
const MOUSE_REACH = 2;
const ICON_RADIUS = 10;

const rounded = (degrees) => Number(degrees.toFixed(5));

/** The place of the base map that shows at a pixel. Its layer says what kind it is. */
export default function placeAt(map, point, isMouse) {
  const reach = isMouse ? MOUSE_REACH : THUMB_REACH;
  const [nearest] = map
    .queryRenderedFeatures(
      [
        [point.x - reach, point.y - reach],
        [point.x + reach, point.y + reach],
      ],
      {
        layers: map.getLayersOrder().filter((id) => map.getLayer(id).metadata),
      },
    )
    .map((feature) => ({
      feature,
      distance: map.project(feature.geometry.coordinates).dist(point),
    }))
    .sort((a, b) => a.distance - b.distance);
  if (!nearest) return undefined;
  const { layer, properties, geometry } = nearest.feature;
  const { kind, hasIcon } = layer.metadata;
  const [lng, lat] = geometry.coordinates.map(rounded);
  const isIcon = hasIcon && nearest.distance <= ICON_RADIUS;
  return { name: properties.name, lat, lng, kind, isIcon };
}
