import { getNetworkStateAsync } from "expo-network";
import http from "@/api/http";
import { isOnline, useNetworkStore } from "@/stores/network";

jest.mock("expo-network", () => ({ getNetworkStateAsync: jest.fn() }));

beforeEach(() => {
  useNetworkStore.setState({ online: true });
  http.defaults.adapter = async (config) => {
    throw Object.assign(new Error(), { config, code: "ERR_NETWORK" });
  };
});

test.each([
  [false, "You're offline"],
  [true, "Can't reach the server"],
])(
  "a call with no reply asks the device, and connected %s gives: %s",
  async (isConnected, message) => {
    getNetworkStateAsync.mockResolvedValue({ isConnected });
    await expect(http.patch("/me")).rejects.toMatchObject({ message });
    expect(isOnline()).toBe(isConnected);
  },
);
