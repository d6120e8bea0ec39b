import { addNetworkStateListener, getNetworkStateAsync } from "expo-network";
import { create } from "zustand";
import { httpHooks } from "@/api/http";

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
