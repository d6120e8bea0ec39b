import { launch, press, startPhone } from "./support/wholeApp";
import { Share } from "react-native";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import * as rides from "@/api/rides";
import { keepRides, useRidesStore } from "@/stores/rides";
import { useSessionStore } from "@/stores/session";
import { shareUpdate } from "@/stores/sharing";
import { useToastStore } from "@/stores/toast";
import {
  EDITED_AT,
  EDITED_RIDE,
  EDIT_SEQUENCES,
} from "../../backend/tests/support/editSequences";

let server, organizer, share;

beforeAll(async () => {
  const ahead = Date.parse(EDITED_AT) - Date.now();
  const realNow = Date.now;
  jest.spyOn(Date, "now").mockImplementation(() => realNow() + ahead);
  server = await startPhone();
  organizer = await server.sessionOf("rider-a@example.test", "Rider A");
  useSessionStore.setState({ token: organizer.token, user: organizer.user });
});

beforeEach(() => {
  share = jest.spyOn(Share, "share").mockClear().mockResolvedValue({});
});

afterAll(() => server.close());

async function rideAfter(edits) {
  let { data: ride } = await organizer.api.post("/rides", EDITED_RIDE);
  for (const edit of edits) {
    ({ data: ride } = await organizer.api.patch(`/rides/${ride.id}`, edit));
  }
  return ride;
}

const textOf = (node) =>
  typeof node === "string" ? node : node.children.map(textOf).join("");

const newsShown = () => screen.queryAllByTestId("news").map(textOf);

/** The shared text between its title, departure and meeting time, and its link. */
const newsShared = () =>
  share.mock.lastCall[0].message
    .split("\n")
    .slice(2, -1)
    .filter((line) => !line.startsWith("Meet "));

test.each(EDIT_SEQUENCES)("when the organizer %s", async (_, edits, lines) => {
  const ride = await rideAfter(edits);
  keepRides([ride]);
  launch(`rideorganizer://rides/${ride.id}`);
  await screen.findByText("Timetable");

  expect(newsShown()).toEqual(lines);
  if (lines.length === 0) {
    expect(screen.queryByText("Share what changed")).toBeNull();
    return;
  }
  fireEvent.press(screen.getByText("Share what changed"));
  await waitFor(() => expect(newsShared()).toEqual(lines));
});

test("an update is never shared from a card, which holds no news", async () => {
  const [, edits, lines] = EDIT_SEQUENCES[0];
  const { id } = await rideAfter(edits);
  const { posted } = (await organizer.api.get("/me/rides")).data;
  const card = posted.find((each) => each.id === id);
  expect(card).not.toHaveProperty("changes");

  jest.spyOn(rides, "fetchRide").mockRejectedValueOnce(new Error("No signal"));
  await shareUpdate(card);
  expect(share).not.toHaveBeenCalled();
  expect(useToastStore.getState().toasts.at(-1).text).toBe("No signal");

  await shareUpdate(card);
  expect(newsShared()).toEqual(lines);
});

test("a message is sent once through a double tap and a lost reply, and can be sent again on purpose", async () => {
  const { id } = await rideAfter([]);
  const { patchRide } = rides;
  const patch = jest
    .spyOn(rides, "patchRide")
    .mockImplementationOnce(async (...call) => {
      await patchRide(...call);
      throw new Error("Can't reach the server");
    });
  const messages = () =>
    useRidesStore.getState().byId[id].changes.map(({ message }) => message);
  async function write(words) {
    await press("Message riders");
    const field = await screen.findByLabelText("Message");
    expect(field.props.value).toBe("");
    fireEvent.changeText(field, words);
  }
  launch(`rideorganizer://rides/${id}`);

  await write("  ");
  await press("Send");
  await screen.findByText("Write your message first");
  fireEvent.changeText(screen.getByLabelText("Message"), "Frost");
  const send = screen.getByRole("button", { name: "Send" });
  fireEvent.press(send);
  fireEvent.press(send);
  await screen.findByText("Can't reach the server");
  expect(patch).toHaveBeenCalledTimes(1);
  await press("Send");
  await press("Share update");
  expect(messages()).toEqual(["Frost"]);
  expect(newsShared()).toEqual(["From the organizer: “Frost”"]);

  await write("Frost");
  await press("Send");
  await waitFor(() => expect(messages()).toEqual(["Frost", "Frost"]));
});
