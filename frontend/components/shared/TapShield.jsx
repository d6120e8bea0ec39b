import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";

const DOUBLE_TAP_MS = 400;

/** Covers its parent for a moment, so that the second half of a double tap presses nothing that has just appeared. */
export default function TapShield() {
  const [isUp, setUp] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setUp(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return isUp && <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
