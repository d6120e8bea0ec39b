import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";

let isPicking = false;

/**
 * The file that the rider chooses, with `size` and `arrayBuffer()`, or null.
 * Any file is offered, since iOS greys out a type that no installed app declares.
 */
export async function pickGpxFile() {
  // iOS throws at a second picker, which a double tap would ask for.
  if (isPicking) return null;
  isPicking = true;
  try {
    const { canceled, assets } = await getDocumentAsync({ type: "*/*" });
    return canceled ? null : new File(assets[0].uri);
  } finally {
    isPicking = false;
  }
}
