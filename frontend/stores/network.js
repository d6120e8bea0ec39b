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

httpHooks.isOnline = isOnline;
httpHooks.onReply = () => setOnline(true);

export async function watchNetwork() {
  const follow = ({ isConnected }) => setOnline(isConnected !== false);
  addNetworkStateListener(follow);
  follow(await getNetworkStateAsync());
}

/** Runs `action`, or says that the device is offline. */
export const ifOnline = (action) =>
  isOnline() ? action() : showFailure({ message: MESSAGES.offline });
