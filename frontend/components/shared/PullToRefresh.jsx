import { RefreshControl } from "react-native";
import { colors } from "@/constants/theme";

export default function PullToRefresh(props) {
  return <RefreshControl tintColor={colors.primary} {...props} />;
}
