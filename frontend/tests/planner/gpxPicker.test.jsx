import { act, renderHook } from "@testing-library/react-native";
import { getDocumentAsync } from "expo-document-picker";
import useGpxImport from "@/hooks/planner/useGpxImport";
import { useToastStore } from "@/stores/toast";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));

test("a double tap opens one picker, and one that fails says so and can be opened again", async () => {
  getDocumentAsync.mockRejectedValue(new Error("No permission"));
  const { start } = renderHook(() => useGpxImport({})).result.current;
  await act(() => Promise.all([start(), start()]));
  expect(getDocumentAsync).toHaveBeenCalledTimes(1);
  expect(useToastStore.getState().toasts).toMatchObject([
    { text: "Couldn't open that file" },
  ]);
  await act(start);
  expect(getDocumentAsync).toHaveBeenCalledTimes(2);
});
