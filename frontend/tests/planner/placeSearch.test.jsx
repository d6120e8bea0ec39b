import { act, renderHook, waitFor } from "@testing-library/react-native";
import usePlaceSearch from "@/hooks/usePlaceSearch";
import { PEEL, RAMSEY } from "./fixtures";
import { holdServer } from "./heldServer";

let callsTo, onPick, hook;

const searches = () => callsTo("GET /geocode");
const submit = () => act(() => hook.result.current.submit());

/** Waits for the nth search to be sent, and gives it its reply. */
async function reply(nth, how) {
  await waitFor(async () => expect(await searches()).toHaveLength(nth));
  await act(async () => how((await searches())[nth - 1]));
}

beforeEach(() => {
  callsTo = holdServer();
  onPick = jest.fn();
  hook = renderHook((typed) => usePlaceSearch(typed, null, onPick), {
    initialProps: "Peel",
  });
});

test("Enter picks the best match for what is typed, not for what was", async () => {
  await reply(1, (call) => call.answer([PEEL]));
  hook.rerender("Ramsey");
  submit();
  expect(onPick).not.toHaveBeenCalled();
  await reply(2, (call) => call.answer([RAMSEY, PEEL]));
  expect(onPick.mock.calls).toEqual([[RAMSEY]]);
});

test("Enter picks at once when the match is in, and typing on takes it back", async () => {
  submit();
  hook.rerender("Ramsey");
  await reply(1, (call) => call.answer([RAMSEY]));
  expect(onPick).not.toHaveBeenCalled();
  submit();
  expect(onPick.mock.calls).toEqual([[RAMSEY]]);
});

test("a failed search is asked again by Retry or by Enter, and its error goes", async () => {
  await reply(1, (call) => call.timeOut());
  expect(hook.result.current.error.timedOut).toBe(true);
  act(() => hook.result.current.retry());
  expect(hook.result.current).toMatchObject({ loading: true, error: null });
  await reply(2, (call) => call.timeOut());
  submit();
  await reply(3, (call) => call.answer([PEEL]));
  expect(onPick.mock.calls).toEqual([[PEEL]]);
});
