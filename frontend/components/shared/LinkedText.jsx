import { StyleSheet, Text } from "react-native";
import { splitLinks } from "#rules";
import { colors } from "@/constants/theme";
import { linkTo } from "@/platform/links";

/** Keeps a phone number on one line. */
const unbroken = (text) => text.replaceAll(" ", "\u00a0");

/** A rider's words, in which web addresses and phone numbers are links. It goes inside a Text. */
export default function LinkedText({ text }) {
  return splitLinks(text).map((piece, index) =>
    piece.url ? (
      <Text key={index} style={styles.link} {...linkTo(piece.url)}>
        {unbroken(piece.text)}
      </Text>
    ) : (
      piece.text
    ),
  );
}

const styles = StyleSheet.create({
  link: { color: colors.deep, textDecorationLine: "underline" },
});
