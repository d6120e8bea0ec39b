import { useRef } from "react";
import { TextInput } from "react-native";
import { space } from "@/constants/theme";
import { useTopCover } from "./useToasts";

/** Room for the hint or the error under a field. */
const BELOW = space.xxl;

/**
 * Props for a ScrollView that the keyboard shortens. React Native only resizes
 * it, which would leave a field near its foot out of sight.
 */
export default function useFocusedFieldInView(scrollRef) {
  const content = useRef(null);
  const inView = useRef({ top: 0, height: Infinity });
  // A sheet's field counts as lying inside the screen that opened it.
  const isCovered = Boolean(useTopCover());

  function reveal() {
    if (isCovered) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      content.current,
      (_x, y, _width, height) => {
        const top = y + height + BELOW - inView.current.height;
        if (top > inView.current.top) scrollRef.current?.scrollTo({ y: top });
      },
    );
  }

  return {
    innerViewRef: content,
    onContentSizeChange: reveal,
    onLayout({ nativeEvent }) {
      inView.current.height = nativeEvent.layout.height;
      reveal();
    },
    onScroll({ nativeEvent }) {
      inView.current.top = nativeEvent.contentOffset.y;
    },
  };
}
