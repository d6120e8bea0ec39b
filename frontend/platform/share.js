import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";

/** Opens the system's share sheet, and resolves to whether there is one. */
export async function shareMessage(message) {
  await Share.share({ message });
  return true;
}

export async function shareGpx({ name, text }) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { UTI: "com.topografix.gpx" });
}
