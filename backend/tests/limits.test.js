import { LIMITS } from "#rules";
import { JSON_BODY_BYTES } from "../src/config/limits.js";
import { startChildServer } from "./support/childServer.js";
import { closeAfterEach, tempDirFor } from "./support/cleanup.js";
import { PLACES, rideBody } from "./support/client.js";
import { startMailServer } from "./support/mailServer.js";
import { openSocket } from "./support/sockets.js";
import { waitFor } from "./support/waitFor.js";

const WIDEST = "🏍";

describe("Limits, in a server with a 128 MB heap", () => {
  const keep = closeAfterEach();
  let server, rider;
  beforeEach(async () => {
    const smtp = await keep(startMailServer());
    const env = {
      DATA_DIR: await tempDirFor(keep),
      NODE_OPTIONS: "--max-old-space-size=128",
    };
    server = await keep(startChildServer(smtp, env));
    rider = await server.signIn();
  });

  const post = (fields) => rider.post("/rides", rideBody(server.clock, fields));
  const many = (count, item) => Array(count).fill(item);

  test("each limit takes its most, and refuses one more", async () => {
    const cancel = async (reason) =>
      rider.post(`/rides/${(await rider.postRide()).id}/cancel`, { reason });
    const edges = [
      [
        LIMITS.displayName.max,
        (n) => rider.patch("/me", { displayName: WIDEST.repeat(n) }),
      ],
      [LIMITS.title.max, (n) => post({ title: WIDEST.repeat(n) })],
      [LIMITS.notes.max, (n) => post({ notes: WIDEST.repeat(n) })],
      [LIMITS.cancelReason.max, (n) => cancel(WIDEST.repeat(n))],
      [
        LIMITS.placeName.max,
        (n) => post({ endPoint: { ...PLACES.peel, name: WIDEST.repeat(n) } }),
      ],
      [LIMITS.stops, (n) => post({ stops: many(n, PLACES.peel) })],
      [
        LIMITS.shapingPoints,
        (n) =>
          post({ shapingPoints: many(n, { lat: 54.2, lng: -4.5, leg: 0 }) }),
      ],
      [
        LIMITS.pauseMinutes,
        (n) => post({ stops: [{ ...PLACES.peel, pauseMinutes: n }] }),
      ],
      [100, (n) => rider.get(`/rides?lat=90&lng=180&radiusKm=${n}`)],
      [
        200,
        (n) =>
          rider.post("/me/notices/ack", {
            reminderIds: many(n, "x".repeat(100)),
          }),
      ],
    ];
    for (const [most, call] of edges) {
      const [at, over] = [await call(most), await call(most + 1)];
      expect([most, at.status < 300, over.status]).toEqual([most, true, 400]);
    }
  });

  test("bursts of the heaviest bodies are refused, and the server goes on", async () => {
    const filling = (item) =>
      many(
        Math.floor(JSON_BODY_BYTES / (JSON.stringify(item).length + 1)) - 50,
        item,
      );
    const bodies = [
      [400, "/route", { points: filling({ lat: 0, lng: 0 }) }],
      [400, "/me/notices/ack", { noticeIds: filling("a") }],
      [400, "/route", { points: filling({}) }],
      [413, "/rides", { notes: "x".repeat(2 ** 21) }],
    ];
    for (const [status, path, body] of bodies) {
      const replies = await Promise.all(
        many(40).map(() => rider.post(path, body)),
      );
      expect(replies.map((reply) => reply.status)).toEqual(many(40, status));
    }
    expect((await post()).status).toBe(201);
  });

  test("a socket that sends too much is dropped", async () => {
    const { socket } = await keep(openSocket(server.url, { not: "a token" }));
    let dropped = false;
    socket.on("disconnect", () => (dropped = true));
    socket.emit("watch", "x".repeat(3000));
    await waitFor(() => dropped);
    expect((await post()).status).toBe(201);
  });
});
