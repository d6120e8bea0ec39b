import {
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  StyleSheet,
  Text,
  View,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import {
  colors,
  column,
  radius,
  shrinking,
  size,
  space,
  type,
} from "@/constants/theme";
import useIsWide from "@/hooks/useIsWide";
import Cover from "./Cover";
import IconButton from "./IconButton";

/** A panel from the foot of the screen, or in the middle of a wide window. */
export default function Sheet({ visible = true, title, onClose, children }) {
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  if (!visible) return null;
  return (
    <Cover transparent label={title} onClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, isWide && styles.centered]}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <View
          style={[
            styles.sheet,
            {
              marginTop: insets.top + space.xl,
              paddingBottom: insets.bottom + space.lg,
            },
            isWide && styles.dialog,
          ]}
        >
          <View style={styles.header}>
            <Text role="heading" aria-level={2} style={styles.title}>
              {title}
            </Text>
            <IconButton
              icon="close"
              label="Close"
              color={colors.muted}
              onPress={onClose}
            />
          </View>

          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.body}
          >
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Cover>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: "flex-end", backgroundColor: colors.scrim },
  centered: { justifyContent: "center" },
  sheet: {
    flexShrink: 1,
    width: "100%",
    maxWidth: size.column,
    alignSelf: "center",
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.ground,
  },
  dialog: {
    marginBottom: space.xl,
    paddingBottom: space.xl,
    borderRadius: radius.sheet,
  },
  header: {
    flexDirection: "row",
    alignItems: "center",
    padding: space.sm,
    paddingLeft: space.sm + size.touch,
  },
  title: {
    ...type.heading,
    ...shrinking,
    flex: 1,
    paddingVertical: space.sm,
    textAlign: "center",
  },
  body: { ...column, gap: space.md },
});
