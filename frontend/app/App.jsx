import { StatusBar } from "expo-status-bar";
import { StyleSheet, View } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { colors, shadow, size } from "@/constants/theme";
import { useStartupStore } from "@/stores/startup";
import Navigation from "./Navigation";

export default function App() {
  const ready = useStartupStore((state) => state.ready);
  return (
    <SafeAreaProvider style={styles.desk}>
      <StatusBar style="dark" />
      <View role="main" style={styles.phone}>
        {ready && <Navigation />}
      </View>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  desk: { backgroundColor: colors.tint },
  phone: {
    flex: 1,
    width: "100%",
    maxWidth: size.column,
    alignSelf: "center",
    overflow: "hidden",
    backgroundColor: colors.ground,
    ...shadow.card,
  },
});
