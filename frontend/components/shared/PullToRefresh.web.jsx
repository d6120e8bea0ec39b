import { useRef, useState } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { colors } from "@/constants/theme";

const TRIGGER = 56;
const DRAG = 0.5;

/** react-native-web's RefreshControl does nothing. A list puts its scrolling element in here. */
export default function PullToRefresh({ refreshing, onRefresh, children }) {
  const startY = useRef(null);
  const [pulled, setPulled] = useState(0);

  function start({ currentTarget, nativeEvent }) {
    const atTop = currentTarget.lastElementChild.scrollTop <= 0;
    startY.current = atTop ? nativeEvent.touches[0].clientY : null;
  }

  function move({ nativeEvent }) {
    if (startY.current === null) return;
    const distance = (nativeEvent.touches[0].clientY - startY.current) * DRAG;
    setPulled(Math.max(0, Math.min(distance, TRIGGER)));
  }

  function end() {
    if (pulled === TRIGGER) onRefresh();
    setPulled(0);
  }

  const height = refreshing ? TRIGGER : pulled;
  return (
    <View
      style={styles.frame}
      onTouchStart={start}
      onTouchMove={move}
      onTouchEnd={end}
      onTouchCancel={end}
    >
      {height > 0 && (
        <ActivityIndicator
          aria-label="Refreshing"
          color={colors.primary}
          style={{ height, opacity: height / TRIGGER }}
        />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
});
