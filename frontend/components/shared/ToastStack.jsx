import { StyleSheet, View } from "react-native";
import { column, size, space } from "@/constants/theme";
import useToasts from "@/hooks/useToasts";
import Toast from "./Toast";

/** The passing messages, at `place`: offsets from the window's edges. */
export default function ToastStack({ cover, place }) {
  const { toasts, handlers } = useToasts(cover);
  return (
    <View style={[styles.band, place]}>
      <View style={styles.stack}>
        {toasts.map((toast) => (
          <Toast key={toast.id} toast={toast} {...handlers} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  band: { position: "absolute", left: 0, right: 0, pointerEvents: "box-none" },
  stack: {
    ...column,
    maxWidth: 0.9 * size.column,
    gap: space.sm,
    pointerEvents: "box-none",
  },
});
