import { StyleSheet, View } from "react-native";
import { colors, radius, space } from "@/constants/theme";
import Icon from "./Icon";

/** A large icon on a disc, heading a screen that has little else. */
export default function Emblem({ icon }) {
  return (
    <View style={styles.disc}>
      <Icon name={icon} size={36} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignSelf: "center",
    marginVertical: space.sm,
    padding: space.xl,
    borderRadius: radius.round,
    backgroundColor: colors.tint,
  },
});
