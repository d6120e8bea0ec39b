import { DAY, HOUR, MINUTE, toIso } from "#rules";
import createShareService from "../../src/modules/share/services.js";
import { KICKOFF, PLACES, SLUG, emptyMap, rideOf } from "./fixtures.js";
import { platformOf } from "../../src/modules/share/page/mapsLinks.js";

const SATURDAY_EVENING = Date.parse("2027-06-05T17:40:00Z");

async function pageOf(fields, { now = SATURDAY_EVENING, ...reader } = {}) {
  const share = createShareService({
    rides: { stampOf: async () => "1", findBySlug: async () => rideOf(fields) },
    map: emptyMap(),
    clock: { now: () => now },
  });
  const { plain } = await share.page(SLUG, {
    units: "km",
    platform: "web",
    ...reader,
  });
  const html = plain.toString();
  return {
    html,
    text: html
      .split("<body>")[1]
      .replace(/<[^>]+>/g, "")
      .replace(/\s+/g, " "),
    tag: (name) => new RegExp(`"og:${name}" content="([^"]*)"`).exec(html)[1],
  };
}

describe("an upcoming ride", () => {
  it("says whether, when, where, how far, how long and how many", async () => {
    const { text } = await pageOf();
    expect(text).toContain(
      "It’s on Sunday run Sun 6 Jun, 09:15 BST From Douglas 47 km distance 1 h riding Arrives about 11:00 3 going",
    );
    expect(text).toContain("09:45 1 Peel 45 min stop, leave 10:30");
    expect(text).toContain("Curvy 18% bends");
  });

  it("is back, when it is a loop", async () => {
    const { douglas, peel } = PLACES;
    const { text } = await pageOf({ places: [douglas, peel, douglas] });
    expect(text).toContain("Back about 10:15");
  });

  it("gives distances in the reader's units", async () => {
    const { text } = await pageOf({}, { units: "mi" });
    expect(text).toContain("29 mi distance");
    expect(text).not.toContain("km");
  });

  it("is marked when it is a sample", async () => {
    const { text, tag } = await pageOf({ sample: true });
    expect(text).toContain("Sample ride");
    expect(tag("title")).toMatch(/^Sample: /);
  });

  it("has day and time in its preview's title", async () => {
    const { tag } = await pageOf();
    expect(tag("title")).toBe("Sun 6 Jun, 09:15 BST · Sunday run");
    expect(tag("image")).toMatch(
      /^https:\/\/rides.example.test\/r\/AbCdEfGh23\/preview\.\w+\.jpg$/,
    );
  });

  it.each([
    [
      "Mozilla/5.0 (iPhone; CPU iPhone OS 18_0)",
      "https://maps.apple.com/?daddr=54.22210,-4.69120",
    ],
    ["Mozilla/5.0 (Linux; Android 14; K)", "geo:54.22210,-4.69120"],
    ["Mozilla/5.0 (Linux; Android 14; wv)", "destination=54.22210,-4.69120"],
    [undefined, "destination=54.22210,-4.69120"],
  ])("links a stop to the maps app of %s", async (userAgent, link) => {
    const { html } = await pageOf({}, { platform: platformOf(userAgent) });
    expect(html).toContain(link);
  });
});

describe("road warnings", () => {
  const stretch = (kind, place) => ({
    kind,
    place,
    distanceMeters: 2000,
    fromIndex: 1,
    toIndex: 9,
  });

  it("lead with a closure, and total a kind that has many stretches", async () => {
    const tolls = ["Peel", "Laxey", "Peel"].map((place) =>
      stretch("toll", place),
    );
    const { text } = await pageOf({
      warnings: [...tolls, stretch("closed", "Sulby")],
    });
    expect(text).toContain(
      "Closed on the ride&#39;s date: 2.0 km near SulbyToll: 6.0 km in 3 stretches, near Peel, Laxey",
    );
  });

  it("include fuel and darkness", async () => {
    const { text } = await pageOf({
      fuelGaps: [{ fromMeters: 0, distanceMeters: 180_000 }],
      kickoffAt: toIso(KICKOFF + 12 * HOUR),
    });
    expect(text).toContain("No fuel near the route for 180 km");
    expect(text).toContain("Finishes after sunset");
  });
});

describe("changes", () => {
  const moved = {
    at: toIso(SATURDAY_EVENING),
    kickoffAt: toIso(KICKOFF),
    kickoffWas: toIso(KICKOFF - HOUR),
  };

  it("say when and what, with a date once a weekday is not enough", async () => {
    const rerouted = { at: toIso(SATURDAY_EVENING - 8 * DAY), route: true };
    const { text } = await pageOf({ changes: [moved, rerouted] });
    expect(text).toContain("Now leaves 09:15, was 08:15 Updated Sat 18:40");
    expect(text).toContain(
      "The route changed: download the GPX again Updated Fri 28 May, 18:40",
    );
  });

  it("give way to a cancel and its reason", async () => {
    const { text, tag } = await pageOf({
      changes: [moved],
      canceledAt: moved.at,
      cancelReason: "Ice on the mountain",
    });
    expect(text).toContain(
      "This ride was canceled Sat 18:40. Ice on the mountain",
    );
    expect(text).not.toMatch(/Updated|Join this ride/);
    expect(tag("title")).toBe("Canceled: Sun 6 Jun, 09:15 BST · Sunday run");
  });
});

describe("after kickoff", () => {
  it.each([
    [0, "between Douglas and Peel, due there at 09:45", "Peel"],
    [30, "at Peel, leaving at 10:30", "Peel"],
    [75, "between Peel and Ramsey, due there at 11:00", "Ramsey"],
  ])("%i minutes in, the group is %s", async (minutes, where, next) => {
    const { text } = await pageOf({}, { now: KICKOFF + minutes * MINUTE });
    expect(text).toContain("Under way");
    expect(text).toContain(`the timetable puts the group ${where}.`);
    expect(text).toContain(`Navigate to ${next}`);
    expect(text).not.toContain("Join this ride");
  });

  it("the ride has finished when the timetable ends", async () => {
    const { text } = await pageOf({}, { now: KICKOFF + 105 * MINUTE });
    expect(text).toContain("This ride has finished.");
  });
});
