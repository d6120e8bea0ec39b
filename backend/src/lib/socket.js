import { Server } from "socket.io";
import { isId } from "../utils/ids.js";

const MAX_SOCKETS = 10_000;
const MAX_ROOMS = 32;

function followRides(socket) {
  socket.on("watch", (id) => {
    if (isId(id) && socket.rooms.size < MAX_ROOMS) socket.join(`ride:${id}`);
  });
  socket.on("unwatch", (id) => {
    if (isId(id)) socket.leave(`ride:${id}`);
  });
}

/** Tells open apps that something changed. They ask over HTTP what it was. */
export default async function createSockets({ db, config: { databaseUrl } }) {
  const shared =
    databaseUrl &&
    (await import("./database/socketAdapter.js")).default(db, databaseUrl);
  const io = new Server({
    ...(shared && { adapter: shared.adapter }),
    serveClient: false,
    transports: ["websocket"],
    maxHttpBufferSize: 2048,
    allowRequest: (_req, answer) =>
      answer(null, io.engine.clientsCount < MAX_SOCKETS),
  });

  return {
    emitSync: (id) => io.to(`user:${id}`).emit("sync"),
    emitRideChanged: (id) => io.to(`ride:${id}`).emit("ride", id),

    attach(server, auth) {
      io.use(async (socket, next) => {
        // A token that can't be checked makes a guest, who may still watch rides.
        socket.data.user = await auth
          .userOfToken(socket.handshake.auth.token)
          .catch(() => null);
        next();
      });
      io.on("connection", (socket) => {
        if (socket.data.user) socket.join(`user:${socket.data.user.id}`);
        followRides(socket);
      });
      io.attach(server);
    },

    /** Drops every socket in a way that makes its app reconnect. */
    hangUp: () => io.engine.close(),

    async close() {
      await io.of("/").adapter.close();
      if (shared) await shared.close();
    },
  };
}
