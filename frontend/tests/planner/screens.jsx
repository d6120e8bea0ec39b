import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from "@testing-library/react-native";
import { editDraft, forgetDrafts } from "@/stores/planner/drafts";
import { pointsFrom } from "@/stores/planner/points";
import { useSessionStore } from "@/stores/session";
import { DOUGLAS, PEEL, RAMSEY } from "./fixtures";
import { holdServer } from "./heldServer";

let callsTo, answered;

/** Each test starts signed in, with Douglas to Ramsey by way of Peel. */
export const setUpScreens = () =>
  beforeEach(() => {
    callsTo = holdServer();
    answered = new Set();
    forgetDrafts();
    useSessionStore.setState({ token: "t", user: { displayName: "Rider A" } });
    editDraft({ plan: { points: pointsFrom([DOUGLAS, PEEL, RAMSEY]) } });
  });

export const show = (Screen) => render(<Screen navigation={{}} />);

export function press(name, role = "button") {
  fireEvent.press(screen.getByRole(role, { name }));
  expectNoLooseText();
}

/** Waits for a new call of that name, lets `how` reply to it, and gives it. */
export async function reply(name, how) {
  const call = await waitFor(
    async () => {
      const last = (await callsTo(name)).at(-1);
      if (!last || answered.has(last)) throw new Error(`No new ${name}`);
      return last;
    },
    { timeout: 20_000 },
  );
  answered.add(call);
  await act(async () => how(call));
  expectNoLooseText();
  return call;
}

export const answer = (name, data) => reply(name, (call) => call.answer(data));

export const answerRoute = (fields) =>
  reply("POST /route", (call) => call.answerRoute(fields));

const looseTextOf = ({ type, children }) =>
  (type === "Text" ? [] : (children ?? [])).flatMap((child) =>
    typeof child === "string" ? [child] : looseTextOf(child),
  );

/** Text outside a Text is harmless in a browser, and an error on the phone. */
const expectNoLooseText = () =>
  expect(looseTextOf(screen.toJSON())).toEqual([]);
