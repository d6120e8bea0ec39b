import { addNetworkStateListener, getNetworkStateAsync } from "expo-network";
import { create } from "zustand";
import { MESSAGES } from "#rules";
import { httpHooks } from "@/api/http";
import { showFailure } from "./toast";

export const useNetworkStore = create(() => ({ online: true }));

export const isOnline = () => useNetworkStore.getState().online;

function setOnline(online) {
  if (online !== isOnline()) useNetworkStore.setState({ online });
}

const follow = ({ isConnected }) => setOnline(isConnected !== false);
const askDevice = async () => follow(await getNetworkStateAsync());

httpHooks.isOnline = isOnline;
httpHooks.onReply = () => setOnline(true);
// The device's own event can come late, or just before a last reply.
httpHooks.onNoReply = askDevice;

export function watchNetwork() {
  addNetworkStateListener(follow);
  return askDevice();
}

/** Runs `action`, or says that the device is offline. */
export const ifOnline = (action) =>
  isOnline() ? action() : showFailure({ message: MESSAGES.offline });
