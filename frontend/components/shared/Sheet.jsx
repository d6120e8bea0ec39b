import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  Text,
  View,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, column, radius, size, space, type } from "@/constants/theme";
import IconButton from "./IconButton";

/** A panel from the foot of the screen. */
export default function Sheet({ visible = true, title, onClose, children }) {
  const insets = useSafeAreaInsets();
  if (!visible) return null;
  return (
    <Modal
      transparent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={[styles.outside, { minHeight: insets.top + space.xl }]}
        />
        <View
          style={[styles.sheet, { paddingBottom: insets.bottom + space.lg }]}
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
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  outside: { flexGrow: 1 },
  sheet: {
    flexShrink: 1,
    width: "100%",
    maxWidth: size.column,
    alignSelf: "center",
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.ground,
  },
  header: {
    flexDirection: "row",
    alignItems: "center",
    padding: space.sm,
    paddingLeft: space.sm + size.touch,
  },
  title: {
    ...type.heading,
    flex: 1,
    paddingVertical: space.sm,
    textAlign: "center",
  },
  body: { ...column, gap: space.md },
});
