import fc from "fast-check";
import { putRsvp } from "@/api/rides";
import { useNetworkStore } from "@/stores/network";
import { useRidesStore } from "@/stores/rides";
import { setRsvp, useRsvpStore, withRsvp } from "@/stores/rsvp";
import { useSessionStore } from "@/stores/session";
import { useToastStore } from "@/stores/toast";

jest.mock("@/api/rides");

const RIDER = { id: "b", displayName: "Rider B" };
const RIDE = {
  id: "r",
  revision: 1,
  organizerId: "a",
  goingCount: 0,
  attendees: [],
  isGoing: false,
};

let calls;

const shown = () =>
  withRsvp(
    useRidesStore.getState().byId.r,
    RIDER,
    useRsvpStore.getState().wanted.r,
  );
const messages = () =>
  useToastStore
    .getState()
    .toasts.flatMap(({ title, text }) => [title, text].filter(Boolean));
const tick = () => new Promise((resolve) => setImmediate(resolve));

function reset() {
  calls = [];
  putRsvp.mockImplementation(
    (_id, going) =>
      new Promise((resolve, reject) => {
        const answer = () =>
          resolve({
            goingCount: Number(going),
            attendees: going ? [RIDER] : [],
          });
        calls.push({ going, answer, reject });
      }),
  );
  useRidesStore.setState({ byId: { r: RIDE } });
  useSessionStore.setState({ token: "t", user: RIDER, prompt: null });
  useNetworkStore.setState({ online: true });
  useToastStore.setState({ toasts: [] });
}
beforeEach(reset);

test("however taps and answers interleave, one request is in flight and the last tap wins", () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fc.constantFrom("tap", "answer"), { maxLength: 12 }),
      async (steps) => {
        reset();
        let wanted = false;
        let saved = false;
        const answer = async () => {
          saved = calls[0].going;
          calls.shift().answer();
          await tick();
        };
        for (const step of steps) {
          if (step === "tap") setRsvp({ id: "r" }, (wanted = !wanted));
          else if (calls.length > 0) await answer();
          expect(calls.length).toBeLessThanOrEqual(1);
          expect(shown()).toMatchObject({
            goingCount: Number(wanted),
            attendees: wanted ? [RIDER] : [],
          });
        }
        while (calls.length > 0) await answer();
        expect(saved).toBe(wanted);
      },
    ),
    { seed: 5, numRuns: 60 },
  ));

test("a refusal rolls back with the message", async () => {
  const saving = setRsvp({ id: "r" }, true);
  expect(shown().goingCount).toBe(1);
  calls[0].reject({ status: 409, message: "This ride is canceled" });
  await saving;
  expect(shown()).toEqual(RIDE);
  expect(messages()).toEqual(["Couldn't update RSVP", "This ride is canceled"]);
});

test("offline, nothing is sent", async () => {
  useNetworkStore.setState({ online: false });
  await setRsvp({ id: "r" }, true);
  expect(calls).toEqual([]);
  expect(messages()).toEqual(["You're offline"]);
});

test("a guest who turns out to be the organizer sends nothing", async () => {
  useSessionStore.setState({ token: null, user: null });
  await setRsvp({ id: "r" }, true);
  useSessionStore.setState({
    token: "t",
    user: { id: "a", displayName: "Rider A" },
  });
  await useSessionStore.getState().prompt.then();
  expect(calls).toEqual([]);
  expect(messages()).toEqual([]);
});
