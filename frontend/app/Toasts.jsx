import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast from "@/components/shared/Toast";
import { column, size, space } from "@/constants/theme";
import { openNotice } from "@/stores/notices";
import { hideToast, useToastStore } from "@/stores/toast";

const SHOWN_AT_ONCE = 3;

/** Above the tab bar and a screen's main action, and clear of Back. */
export default function Toasts() {
  const insets = useSafeAreaInsets();
  const toasts = useToastStore((state) => state.toasts);
  return (
    <View
      style={[styles.stack, { bottom: insets.bottom + size.tabBar + space.xl }]}
    >
      {toasts.slice(0, SHOWN_AT_ONCE).map((toast) => (
        <Toast
          key={toast.id}
          toast={toast}
          onOpen={openNotice}
          onHide={hideToast}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: {
    ...column,
    position: "absolute",
    gap: space.sm,
    pointerEvents: "box-none",
  },
});
