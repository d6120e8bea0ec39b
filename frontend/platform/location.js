import * as Location from "expo-location";

const rounded = (degrees) => Math.round(degrees * 100) / 100;

/**
 * Asks for permission and gives `{lat, lng}` to two decimals, or null when it
 * is denied or there is no fix. It stays pending while the prompt is unanswered.
 */
export async function currentPosition() {
  try {
    const { granted } = await Location.requestForegroundPermissionsAsync();
    if (!granted) return null;
    const { coords } = await Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Low,
    });
    return { lat: rounded(coords.latitude), lng: rounded(coords.longitude) };
  } catch {
    return null;
  }
}
