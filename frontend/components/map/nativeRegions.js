import { fromPixel } from "#rules";

// Between our positions and views, and the coordinates and regions of react-native-maps.

export const toCoordinate = ({ lat, lng }) => ({
  latitude: lat,
  longitude: lng,
});
export const toPosition = ({ latitude, longitude }) => ({
  lat: latitude,
  lng: longitude,
});

export const regionOfBounds = ([west, south, east, north]) => ({
  latitude: (south + north) / 2,
  longitude: (west + east) / 2,
  latitudeDelta: north - south,
  longitudeDelta: east - west,
});

export function regionOfView(view) {
  const latAt = (y) => fromPixel(view, { x: 0, y }).lat;
  return {
    ...toCoordinate(view.center),
    latitudeDelta: latAt(0) - latAt(view.height),
    longitudeDelta: (360 * view.width) / view.worldPixels,
  };
}

export const viewOfRegion = (region, { width, height }) => ({
  width,
  height,
  center: toPosition(region),
  worldPixels: (360 * width) / region.longitudeDelta,
});
