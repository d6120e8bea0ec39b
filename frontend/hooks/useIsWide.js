import { useWindowDimensions } from "react-native";
import { size } from "@/constants/theme";

/** Whether the window has room for a map beside a panel. */
export default function useIsWide() {
  return useWindowDimensions().width >= size.wide;
}
