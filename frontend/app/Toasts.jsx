import { useSafeAreaInsets } from "react-native-safe-area-context";
import ToastStack from "@/components/shared/ToastStack";
import { size, space } from "@/constants/theme";
import useIsWide from "@/hooks/useIsWide";

const BESIDE_A_MAP = ["PlanRoute", "PlanDetails", "RideDetail"];
/** The planner's tools fill it, and Sign-in's keyboard. */
const WITH_A_FULL_FOOT = ["PlanRoute", "SignIn"];
const WITH_A_FLOATING_BUTTON = ["Discover", "MyRides"];

/** Clear of the screen's main action: over the map where there is room, and otherwise above the foot. */
function placeOn(screen, isWide, insets) {
  if (isWide && BESIDE_A_MAP.includes(screen)) {
    return { left: size.panel, bottom: insets.bottom + size.tabBar };
  }
  if (WITH_A_FULL_FOOT.includes(screen)) return { top: insets.top + space.sm };
  const floating = WITH_A_FLOATING_BUTTON.includes(screen) ? size.control : 0;
  return { bottom: insets.bottom + size.tabBar + floating + space.xl };
}

export default function Toasts({ screen }) {
  return (
    <ToastStack place={placeOn(screen, useIsWide(), useSafeAreaInsets())} />
  );
}
