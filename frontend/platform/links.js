import { Linking } from "react-native";

/** Whose maps app the rules' links are to open. */
export const MAPS_PLATFORM = "apple";

/** The props that make a text or a touchable open an address outside the app. */
export const linkTo = (url) => ({
  role: "link",
  onPress: () => Linking.openURL(url).catch(() => {}),
});
