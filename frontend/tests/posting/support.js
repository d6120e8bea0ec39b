import AsyncStorage from "@react-native-async-storage/async-storage";
import { useNetworkStore } from "@/stores/network";
import {
  currentDraft,
  editDraft,
  emptyDraft,
  restoreDrafts,
  useDraftStore,
} from "@/stores/planner/drafts";
import { pointsFrom } from "@/stores/planner/points";
import { watchRoute } from "@/stores/planner/routing";
import { useSessionStore } from "@/stores/session";
import { useToastStore } from "@/stores/toast";
import { holdServer, settle } from "../planner/heldServer";

let heldCalls;

export const callsTo = (name) => heldCalls(name);
export const lastCall = async (name) => (await callsTo(name)).at(-1);
export const answerRoute = async () =>
  (await lastCall("POST /route")).answerRoute();
export const plan = (...places) =>
  editDraft({ plan: { points: pointsFrom(places) } });
export const names = () =>
  currentDraft().plan.points.map((point) => point?.name);
export const lastToast = () => useToastStore.getState().toasts.at(-1)?.text;

export async function signInAs(id) {
  useSessionStore.setState(
    id
      ? { token: `token-${id}`, user: { id, displayName: id } }
      : { token: null, user: null },
  );
  await settle();
}

const quit = () =>
  useDraftStore.setState({ draft: emptyDraft(), shelf: [], isRestored: false });

/** Starts the stores again from what is stored, or from what `tamper` makes of the open draft's text. */
export async function restart(tamper) {
  await settle();
  const key = `draft.${currentDraft().slot}`;
  if (tamper)
    await AsyncStorage.setItem(key, tamper(await AsyncStorage.getItem(key)));
  quit();
  return { restored: restoreDrafts() };
}

/** Each test gets rider A with no drafts, and a server that answers when told. */
export function setUpDrafts() {
  let stopWatching;
  beforeEach(async () => {
    heldCalls = holdServer();
    await signInAs(null);
    await AsyncStorage.clear();
    quit();
    await signInAs("rider-a");
    useNetworkStore.setState({ online: true });
    stopWatching = watchRoute();
  });
  afterEach(() => stopWatching());
}
