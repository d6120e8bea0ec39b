import { io } from "socket.io-client";
import { SERVER_URL } from "@/config/server";
import { httpHooks } from "./http";

// The socket only rings. What changed is always read over HTTP.
const socket = io(SERVER_URL, {
  autoConnect: false,
  transports: ["websocket"],
  auth: (send) => send({ token: httpHooks.token() ?? undefined }),
});

const watchers = new Set();

const isWatched = (id) => [...watchers].some(({ ids }) => ids.includes(id));

function tell(event, ids) {
  if (socket.connected) for (const id of ids) socket.emit(event, id);
}

socket.on("connect", () => {
  for (const { ids, onChange } of watchers) {
    tell("watch", ids);
    onChange();
  }
});

socket.on("ride", (id) => {
  for (const { ids, onChange } of watchers) if (ids.includes(id)) onChange();
});

/** Calls `onChange` when one of the rides changes, or a ring may have been missed. Returns a stop function. */
export function watchRides(ids, onChange) {
  const watcher = { ids, onChange };
  watchers.add(watcher);
  tell("watch", ids);
  return () => {
    watchers.delete(watcher);
    tell(
      "unwatch",
      ids.filter((id) => !isWatched(id)),
    );
  };
}

export function onSyncRing(handler) {
  socket.on("connect", handler).on("sync", handler);
}

/** Connects afresh, as whoever is signed in now. */
export const reconnect = () => socket.disconnect().connect();

export const disconnect = () => socket.disconnect();
