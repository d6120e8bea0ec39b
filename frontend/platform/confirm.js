import { Alert } from "react-native";

/** Asks before something that is hard to undo, and resolves to the answer. */
export const confirm = ({
  title,
  message,
  confirmLabel,
  cancelLabel = "Cancel",
}) =>
  new Promise((resolve) =>
    Alert.alert(title, message, [
      { text: cancelLabel, style: "cancel", onPress: () => resolve(false) },
      {
        text: confirmLabel,
        style: "destructive",
        onPress: () => resolve(true),
      },
    ]),
  );
