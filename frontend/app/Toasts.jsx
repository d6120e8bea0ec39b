import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast from "@/components/shared/Toast";
import { column, size, space } from "@/constants/theme";
import { openNotice } from "@/stores/notices";
import { hideToast, useToastStore } from "@/stores/toast";

/** Above the tab bar and a screen's main action, unless the screen's controls fill its foot. */
export default function Toasts({ atTop }) {
  const insets = useSafeAreaInsets();
  const toasts = useToastStore((state) => state.toasts);
  // Notices take turns, and the answer to a tap never waits behind them.
  const notice = toasts.find(({ rideId }) => rideId);
  const shown = toasts.filter((toast) => toast === notice || !toast.rideId);
  return (
    <View
      style={[
        styles.stack,
        atTop
          ? { top: insets.top + space.sm }
          : { bottom: insets.bottom + size.tabBar + space.xl },
      ]}
    >
      {shown.map((toast) => (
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
