import { useIsFocused } from "@react-navigation/native";
import { Modal } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { space } from "@/constants/theme";
import { useCover } from "@/hooks/useToasts";
import TapShield from "./TapShield";
import ToastStack from "./ToastStack";

/** It would hide the toasts, so it draws them itself. */
function OpenCover({ label, transparent, onClose, children }) {
  const cover = useCover();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent={transparent}
      animationType="fade"
      aria-label={label}
      onRequestClose={onClose}
    >
      {children}
      <TapShield />
      <ToastStack cover={cover} place={{ top: insets.top + space.sm }} />
    </Modal>
  );
}

/** A modal. It steps aside for a screen that a link or a notice opens, which it would cover too. */
export default function Cover(props) {
  return useIsFocused() && <OpenCover {...props} />;
}
