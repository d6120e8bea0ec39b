import { createTestClock } from "./clock.js";
import { startTestServer } from "./testServer.js";

const clock = createTestClock();
clock.advance(Number(process.env.CLOCK_AHEAD_MS ?? 0));
const server = await startTestServer({ env: process.env, clock });
process.send(server.url);
process.on("disconnect", server.close);
