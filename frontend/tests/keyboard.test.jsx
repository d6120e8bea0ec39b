import { ScrollView, TextInput } from "react-native";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import Screen from "@/components/shared/Screen";
import { addCover } from "@/stores/toast";

/** A screen scrolled by `top`, with a focused field from 400 to 500 of its content. Gives where it scrolls to. */
function showKeyboard({ top = 0, leaving }) {
  jest.spyOn(TextInput.State, "currentlyFocusedInput").mockReturnValue({
    measureLayout: (_content, answer) => answer(0, 400, 300, 100),
  });
  const scrollRef = { current: null };
  render(<Screen title="Form" scrollRef={scrollRef} />);
  const scrollTo = jest.spyOn(scrollRef.current, "scrollTo").mockClear();
  const view = screen.UNSAFE_getByType(ScrollView);
  fireEvent.scroll(view, { nativeEvent: { contentOffset: { y: top } } });
  fireEvent(view, "layout", { nativeEvent: { layout: { height: leaving } } });
  return scrollTo.mock.calls.map(([{ y }]) => y);
}

test("a field that the keyboard would hide is scrolled into view, with its hint", () => {
  expect(showKeyboard({ leaving: 300 })).toEqual([232]);
});

test("a field that is in view is left there", () => {
  expect(showKeyboard({ leaving: 600 })).toEqual([]);
  expect(showKeyboard({ top: 350, leaving: 300 })).toEqual([]);
});

test("a sheet's field doesn't scroll the screen behind it", () => {
  const uncover = addCover("sheet");
  expect(showKeyboard({ leaving: 300 })).toEqual([]);
  act(uncover);
});
