import { readerOf, toIso } from "#rules";
import junctionSketch, {
  spreadOut,
} from "../../src/modules/share/page/junctionSketch.js";
import seededRandom from "../../src/utils/seededRandom.js";
import { PLACES, SLUG, rideOf, shareOf, textOf } from "./fixtures.js";

const NOW = Date.parse("2027-06-05T17:40:00Z");
const [, stop] = rideOf().marks;

const cue = (atMeters, turn, road, more) => ({
  ...PLACES.peel,
  atMeters,
  turn,
  road,
  ...more,
});
const TEE = { nodes: [{ angle: 90, arms: [{ angle: -90, kind: "major" }] }] };
const cues = [
  cue(1240, "right", "B3", {
    roadName: "Mill Road",
    junction: "tee",
    sketch: TEE,
    place: "Ballacraine",
    toward: "Kirk Michael",
  }),
  cue(1280, "straight", "", { junction: "crossroads", crosses: "A3" }),
  cue(12_380, "roundabout", "<A1>", { exit: 2 }),
  cue(stop.meters - 1, "uTurn", "A4"),
  cue(stop.meters + 2000, "left", "A18"),
];
const departures = [
  { bearing: 310, road: "A1", toward: "Crosby" },
  { bearing: 95, road: "A4" },
];

async function htmlOf(fields, reader = { units: "km" }) {
  const share = shareOf({
    rides: { findBySlug: async () => rideOf(fields) },
    now: NOW,
  });
  const { plain } = await share.ride.roadbook(SLUG, {
    platform: "web",
    ...reader,
  });
  await share.close();
  return plain.toString();
}

const rowsOf = async (fields, reader) =>
  (await htmlOf(fields, reader))
    .match(/<li class="(stop|turn|hazard)">.*?<\/li>/gs)
    .map((row) => textOf(`<body>${row}`).trim());

it("gives the stops and turns in order, counting from the last stop and from the start", async () => {
  expect(await rowsOf({ cues, departures })).toEqual([
    "0.0 A 0.0 Douglas 09:15 · Start Set off north-west on A1, toward Crosby",
    "1.2 +1.2 1.2 Right B3 Mill Road at the T, near Ballacraine, toward Kirk Michael",
    "1.3 +40 m 1.3 Straight on at the crossroads, over A3",
    "12.4 +11.1 12.4 2nd exit &lt;A1&gt; roundabout",
    "19.0 +6.6 1 19.0 Peel 09:45 · 45 min stop, leave 10:30 Turn round and go east on A4",
    "2.0 +2.0 21.0 Left A18",
    "28.1 +26.1 B 47.2 Ramsey 11:00 · Finish",
  ]);
});

it("says to carry on from a stop where the line does", async () => {
  expect((await rowsOf({ departures }))[1]).toContain("Carry on east on A4");
});

it("still tells an earlier release's cues, which have no departures", async () => {
  const rows = await rowsOf({ cues: [cue(stop.meters, "uTurn", "A4")] });
  expect(rows[2]).toMatch(/^0\.0 .* Turn round A4$/);
});

it("puts hazards among the rows, at their distance", async () => {
  const warning = (kind, fromIndex) => ({
    ...PLACES.douglas,
    kind,
    distanceMeters: 800,
    fromIndex,
    toIndex: fromIndex + 1,
  });
  const warnings = [
    warning("ford", 300),
    warning("unpaved", 100),
    warning("narrow", 5),
  ];
  const rows = await rowsOf({ cues, departures, warnings });
  expect([rows[1], rows[4], rows[8]]).toEqual([
    "0.5 +0.5 0.5 Single-track road for 800 m",
    "9.5 +8.2 9.5 Unpaved for 800 m",
    "14.4 +12.4 33.4 Ford",
  ]);
});

it("counts in the reader's units, and prints its link as text", async () => {
  const text = textOf(await htmlOf({ cues }, readerOf("en-GB")));
  expect(text).toContain("In miles");
  expect(text).toContain("0.8 +40 yd");
  expect(text).toContain(`https://rides.example.test/r/${SLUG}`);
});

it("says when the ride is canceled, and when it has no turns to give", async () => {
  const text = textOf(await htmlOf({ canceledAt: toIso(NOW) }));
  expect(text).toContain("This ride was canceled");
  expect(text).toContain("No turns are listed");
});

describe("a junction's sketch", () => {
  it("is drawn in its row, from the foot to the arrow", async () => {
    expect(await htmlOf({ cues })).toContain(
      '<path class="major" d="M0,0 -20,0"/><path class="course" d="M0,20 0,0 16,0"/>',
    );
  });

  it.each([
    ["clockwise", "0 1 1"],
    ["anticlockwise", "0 0 0"],
  ])("goes %s round a roundabout to its right", (circle, arcFlags) => {
    expect(String(junctionSketch({ ...TEE, circle }))).toContain(
      `A8,8 ${arcFlags} 8,0L16,0`,
    );
  });

  it("keeps any arms apart, and in their order", () => {
    const random = seededRandom(1);
    for (let run = 0; run < 300; run++) {
      const angles = Array.from(
        { length: 1 + (run % 8) },
        () => 360 * random() - 180,
      ).sort((a, b) => a - b);
      const drawn = [-180, ...spreadOut(angles), 180];
      const gaps = drawn.slice(1).map((angle, i) => angle - drawn[i]);
      expect(Math.min(...gaps)).toBeGreaterThan(39);
    }
    expect(spreadOut([90, -90, 0])).toEqual([90, -90, 0]);
  });
});
