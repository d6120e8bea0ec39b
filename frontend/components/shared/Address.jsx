import { StyleSheet, Text } from "react-native";
import { privateLinkWarning } from "#rules";
import { colors, radius, space, type } from "@/constants/theme";
import Banner from "./Banner";

/** A web address to read, select and copy, with a warning if not everyone can open it. */
export default function Address({ url }) {
  const warning = privateLinkWarning(url);
  return (
    <>
      <Text selectable style={styles.address}>
        {url}
      </Text>
      {warning && <Banner tone="caution" {...warning} />}
    </>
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
