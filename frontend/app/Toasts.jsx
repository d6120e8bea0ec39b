import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast from "@/components/shared/Toast";
import { column, size, space } from "@/constants/theme";
import { openNotice } from "@/stores/notices";
import { hideToast, useToastStore } from "@/stores/toast";

/** Clear of the screen's main action: the planner's fill its foot, and the lists' floats. */
function placeOn(screen, insets) {
  if (screen === "PlanRoute") return { top: insets.top + space.sm };
  const floating = ["Discover", "MyRides"].includes(screen) ? size.control : 0;
  return { bottom: insets.bottom + size.tabBar + floating + space.xl };
}

export default function Toasts({ screen }) {
  const insets = useSafeAreaInsets();
  const toasts = useToastStore((state) => state.toasts);
  // Notices take turns, and the answer to a tap never waits behind them.
  const notice = toasts.find(({ rideId }) => rideId);
  const shown = toasts.filter((toast) => toast === notice || !toast.rideId);
  return (
    <View style={[styles.stack, placeOn(screen, insets)]}>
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
    maxWidth: 0.9 * size.column,
    position: "absolute",
    gap: space.sm,
    pointerEvents: "box-none",
  },
});
