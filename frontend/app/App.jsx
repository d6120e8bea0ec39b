import { StatusBar } from "expo-status-bar";
import { StyleSheet, View } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { useStartupStore } from "@/stores/startup";
import Navigation from "./Navigation";

export default function App() {
  const ready = useStartupStore((state) => state.ready);
  return (
    <SafeAreaProvider>
      <StatusBar style="dark" />
      <View role="main" style={styles.app}>
        {ready && <Navigation />}
      </View>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1, overflow: "hidden" },
});
