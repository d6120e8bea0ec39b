import { StyleSheet, Text } from "react-native";
import { colors, radius, space, type } from "@/constants/theme";

/** A web address to read, select and copy. */
export default function Address({ url }) {
  return (
    <Text selectable style={styles.address}>
      {url}
    </Text>
  );
}

const styles = StyleSheet.create({
  address: {
    ...type.detail,
    padding: space.md,
    overflow: "hidden",
    borderRadius: radius.control,
    backgroundColor: colors.field,
    color: colors.text,
  },
});
