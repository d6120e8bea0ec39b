// For the app's tests: serves the sample region until its input ends, and prints what a client needs.
import { DAY, toIso } from "#rules";
import { openRegion } from "../../src/region/open.js";
import { SAMPLE_PLACES, testRegionDir } from "./regions.js";
import { startTestServer } from "./testServer.js";

const region = await openRegion(await testRegionDir("sample"));
const server = await startTestServer({ region });
const rider = await server.signIn("Rider A");
console.log(
  JSON.stringify({
    url: server.url,
    session: { token: rider.token, user: (await rider.get("/me")).body },
    towns: ["Sampleton", "Figment", "Mockford", "Fable Cross"].map(
      (name) => SAMPLE_PLACES[name],
    ),
    kickoffLocal: toIso(server.clock.now() + 7 * DAY).slice(0, 11) + "10:00",
  }),
);
process.stdin
  .resume()
  .on("end", () => server.close().then(() => process.exit()));
