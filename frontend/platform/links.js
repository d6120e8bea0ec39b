import { Linking, Platform } from "react-native";
import { applePlatformOf } from "#rules";

/** Whose maps app the rules' links are to open. */
export const MAPS_PLATFORM = applePlatformOf(Platform.Version);

/** The props that make a text or a touchable open an address outside the app. */
export const linkTo = (url) => ({
  role: "link",
  onPress: () => Linking.openURL(url).catch(() => {}),
});
