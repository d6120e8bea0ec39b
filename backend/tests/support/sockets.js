import { io } from "socket.io-client";
import { waitFor } from "./waitFor.js";

/** A socket as the app opens it. `rings` lists what it heard: "sync" or a ride's id. */
export async function openSocket(url, token) {
  const socket = io(url, {
    transports: ["websocket"],
    auth: { token },
    forceNew: true,
  });
  const rings = [];
  socket.onAny((event, rideId) => rings.push(rideId ?? event));
  await waitFor(() => socket.connected);
  return { socket, rings, close: () => socket.close() };
}
