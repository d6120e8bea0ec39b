import { useRef } from "react";
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  Text,
  View,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, column, size, space, type } from "@/constants/theme";
import useFocusedFieldInView from "@/hooks/useFocusedFieldInView";
import Footer from "./Footer";
import Frame from "./Frame";
import IconButton from "./IconButton";

/**
 * A centred title over a scrolling column, with `footer` pinned above the
 * keyboard. With `scroll` off, the children fill the screen themselves. In a
 * wide window, give it a `map` to stand beside.
 */
export default function Screen({
  title,
  subtitle,
  action,
  footer,
  map,
  scroll = true,
  scrollRef,
  onBack,
  children,
}) {
  const insets = useSafeAreaInsets();
  const ownRef = useRef(null);
  const ref = scrollRef ?? ownRef;
  const fieldInView = useFocusedFieldInView(ref);
  return (
    <Frame map={map}>
      <KeyboardAvoidingView behavior="padding" style={styles.screen}>
        <View style={[styles.header, { paddingTop: insets.top + space.md }]}>
          <View style={styles.side}>
            {onBack ? (
              <IconButton icon="chevron-back" label="Back" onPress={onBack} />
            ) : null}
          </View>
          <View style={styles.titles}>
            <Text
              role="heading"
              aria-level={1}
              style={[type.title, styles.centered]}
            >
              {title}
            </Text>
            {subtitle ? (
              <Text style={[type.detail, styles.centered]}>{subtitle}</Text>
            ) : null}
          </View>
          <View style={styles.side}>{action}</View>
        </View>
        {scroll ? (
          <ScrollView
            ref={ref}
            {...fieldInView}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.body}
          >
            {children}
          </ScrollView>
        ) : (
          children
        )}
        {footer ? <Footer>{footer}</Footer> : null}
      </KeyboardAvoidingView>
    </Frame>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.ground },
  header: { flexDirection: "row", alignItems: "center", padding: space.sm },
  side: { width: size.touch, minHeight: size.touch },
  titles: { flex: 1 },
  centered: { textAlign: "center" },
  body: {
    ...column,
    gap: space.md,
    paddingTop: space.xs,
    paddingBottom: space.xl,
  },
});
