import { RATE_LIMITS } from "../src/config/limits.js";
import { SAMPLE_PLACES } from "./support/regions.js";
import serveRegion from "./support/regionServer.js";

const CALLERS = 40;

// Lowered, so that a slow machine reaches each limit within its minute.
for (const kind of ["route", "tile", "picture"]) RATE_LIMITS[kind].limit = 100;

const stage = serveRegion("sample", { env: { RATE_LIMITS: "on" } });
let server, rider, ride, picture;
beforeAll(async () => {
  ({ server, rider } = stage);
  ride = await rider.postRide({
    startPoint: SAMPLE_PLACES.Sampleton,
    endPoint: SAMPLE_PLACES.Mockford,
  });
  const page = await server.guest.get(`/r/${ride.shareSlug}`);
  picture = new URL(/og:image" content="([^"]+)/.exec(page.body)[1]).pathname;
});

const nudged = (place, i) => ({ ...place, lat: place.lat + i * 1e-5 });

test.each([
  [
    "routes",
    (i) =>
      rider.post("/route", {
        points: [nudged(ride.startPoint, i), ride.endPoint],
      }),
  ],
  ["imports", () => rider.post("/route/gpx", "Not GPX")],
  ["tiles", (i) => server.guest.get(`/map/tiles/any/13/${i}/0`)],
  ["pictures", () => server.guest.get(picture)],
])(
  "a flood of %s is shed while Discover and the page answer",
  async (_kind, call) => {
    const statuses = [];
    let sent = 0;
    async function caller() {
      while (sent < 200) statuses.push((await call(sent++)).status);
    }
    const flooding = Promise.all(Array.from({ length: CALLERS }, caller));
    const { lat, lng } = ride.startPoint;
    do {
      expect(
        (await rider.get(`/rides?lat=${lat}&lng=${lng}`)).body.rides,
      ).toHaveLength(1);
      expect((await server.guest.get(`/r/${ride.shareSlug}`)).status).toBe(200);
    } while (sent < 200);
    await flooding;
    expect(statuses).toContain(429);
    expect(
      statuses.filter((status) => status >= 500 && status !== 503),
    ).toEqual([]);
  },
);
