import { DAY, HOUR, MINUTE, platformOf, readerOf, toIso } from "#rules";
import { KICKOFF, PLACES, SLUG, rideOf, shareOf, textOf } from "./fixtures.js";

const SATURDAY_EVENING = Date.parse("2027-06-05T17:40:00Z");

async function pageOf(
  fields,
  { now = SATURDAY_EVENING, kind = "page", openWay, ...reader } = {},
) {
  const share = shareOf({
    rides: { findBySlug: async () => rideOf(fields) },
    now,
  });
  const { plain } = await share.ride[kind](
    SLUG,
    {
      units: "km",
      platform: "web",
      ...reader,
    },
    openWay,
  );
  await share.close();
  const html = plain.toString();
  return {
    html,
    text: textOf(html),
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
  });

  it("says what kind of ride it is, in its preview too, or nothing where that is unknown", async () => {
    const character = {
      turns: 14,
      openBendShare: 0.1,
      laneShare: 0,
      townShare: 0.1,
      via: ["Sulby"],
    };
    const { text, tag } = await pageOf({ character, pace: "relaxed" });
    expect(text).toContain(
      "Relaxed pace. Sweeping main roads, 14 turns. By Sulby.",
    );
    expect(tag("description")).toContain(
      "Sweeping main roads, 14 turns, relaxed pace.",
    );
    expect((await pageOf()).text).not.toMatch(/%|\d turns|pace/);
  });

  it("gives the meeting time first, and once", async () => {
    const { text } = await pageOf({ meetMinutes: 30 });
    expect(text.match(/\d\d:\d\d/g).lastIndexOf("08:45")).toBe(0);
  });

  it("says how to reach a real browser, only inside a chat app", async () => {
    const reader = { platform: "apple", isInApp: true };
    expect((await pageOf({}, reader)).text).toMatch(
      /Downloads may not work inside this app.*Open in Safari/,
    );
    expect((await pageOf()).text).not.toContain("inside this app");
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

  it("follows the reader's clock and date order, but not in its preview", async () => {
    const { text, html, tag } = await pageOf(
      { meetMinutes: 30 },
      readerOf("en-US"),
    );
    expect(text).toContain("Sun, Jun 6 Meet 8:45 AM, leave 9:15 AM BST");
    expect(text).not.toMatch(/:\d\d(?! [AP]M)|6 Jun/);
    expect(html).toContain("<title>Sun, Jun 6, 9:15 AM");
    expect(tag("title")).toContain("Sun 6 Jun, 09:15");
    expect(tag("description")).toMatch(/^Meet 08:45, leave 09:15\. 47 km/);
  });

  it("names its host, each place's street and town, and each leg's roads", async () => {
    const { douglas, peel, ramsey } = PLACES;
    const places = [
      { ...douglas, name: "Sea Terminal", detail: "Loch Promenade, Douglas" },
      { ...peel, detail: "Shore Road, Peel", purpose: "fuel" },
      ramsey,
    ];
    const legs = rideOf().legs.map((leg) => ({ ...leg, roads: ["A5", "A31"] }));
    const { text, html } = await pageOf({
      host: "Sunday riders",
      places,
      legs,
    });
    expect(text).toContain("Hosted by Sunday riders");
    expect(text).toContain("From Sea Terminal, Loch Promenade, Douglas");
    expect(html).toContain('query=54.15230,-4.48610"><bdi>Sea Terminal');
    expect(text).toContain("30 min · A5, A31 09:45 1 Peel Shore Road Fuel");
  });

  it("has its notes before the timetable, with their web addresses as links", async () => {
    const notes =
      'Menu: https://cafe.example/?a=1&b=2. <a href="x">javascript:x</a>';
    const { text, html } = await pageOf({ notes });
    expect(text).toMatch(/Notes Menu: .*Timetable/);
    expect(html).toContain(
      'Menu: <a href="https://cafe.example/?a=1&amp;b=2" rel="nofollow ugc">https://cafe.example/?a=1&amp;b=2</a>. &lt;a href=&quot;x&quot;&gt;javascript:x',
    );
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
    [
      "Mozilla/5.0 (iPhone; CPU iPhone OS 18_4)",
      "https://maps.apple.com/directions?destination=54.22210,-4.69120",
    ],
    [
      "Mozilla/5.0 (Macintosh; Intel Mac OS X 10_15_7) Version/17.6",
      "?daddr=54.22210,-4.69120",
    ],
    [
      "Mozilla/5.0 (Macintosh; Intel Mac OS X 10_15_7) Chrome/140",
      "/place?coordinate=54.15230,-4.48610&amp;name=Douglas",
    ],
    ["Mozilla/5.0 (Linux; Android 14; K)", "geo:54.22210,-4.69120"],
    ["Mozilla/5.0 (Linux; Android 14; wv)", "destination=54.22210,-4.69120"],
    [undefined, "destination=54.22210,-4.69120"],
  ])("links a stop to the maps app of %s", async (userAgent, link) => {
    const { html } = await pageOf({}, { platform: platformOf(userAgent) });
    expect(html).toContain(link);
  });
});

describe("the links to a maps app", () => {
  async function linksOf(fields, now) {
    const { html } = await pageOf(fields, { now, openWay: "google" });
    return html
      .match(/https:[^"]+travelmode[^"]+/g)
      .map((url) => new URL(url.replaceAll("&amp;", "&")).searchParams);
  }

  it.each([
    ["the evening before", SATURDAY_EVENING, true],
    ["that morning", KICKOFF - 5 * HOUR, false],
    ["under way", KICKOFF + HOUR, false],
    ["running late", KICKOFF + 3 * HOUR, false],
    ["a day later", KICKOFF + DAY, true],
  ])("have an origin, except on the day: %s", async (_, now, hasOrigin) => {
    for (const query of await linksOf({}, now)) {
      expect(query.has("origin")).toBe(hasOrigin);
      expect(query.has("dir_action")).toBe(!hasOrigin);
    }
  });

  it("avoid what each leg was planned to", async () => {
    const { douglas, peel, ramsey } = PLACES;
    const places = [douglas, { ...peel, style: "twisty" }, ramsey];
    const links = await linksOf({ places, avoid: ["tolls"] });
    expect([links[0], links.at(-1)].map((query) => query.get("avoid"))).toEqual(
      ["highways,tolls", "tolls"],
    );
  });
});

describe("road warnings", () => {
  const stretch = (kind, place, fromIndex = 1) => ({
    ...PLACES.douglas,
    kind,
    place,
    distanceMeters: 2000,
    fromIndex,
    toIndex: fromIndex + 8,
  });

  it("lead with a closure, total a kind that has many stretches, and say where", async () => {
    const tolls = ["Peel", "Laxey", "Peel"].map((place, i) =>
      stretch("toll", place, [0, 200, 391][i]),
    );
    const { text } = await pageOf({
      warnings: [...tolls, stretch("closed", "Sulby")],
    });
    expect(text).toContain(
      "Closed on the ride&#39;s date: 2.0 km near Sulby At 0.1 km from the startToll: 6.0 km in 3 stretches, near Peel, Laxey At 0.0, ",
    );
    expect(text).toMatch(/At 0\.0, 1[89]\.\d and 4[56]\.\d km from the start/);
  });

  it.each(["ford", "narrow"])(
    "leave no all-clear beside a %s",
    async (kind) => {
      expect((await pageOf()).text).toContain("No gravel");
      const { text } = await pageOf({ warnings: [stretch(kind, "Peel")] });
      expect(text).toMatch(/(Ford|Single-track road).* near Peel/);
      expect(text).not.toContain("No gravel");
    },
  );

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
      "The route changed. If you have its GPX, download it again Updated Fri 28 May, 18:40",
    );
  });

  it("drop the meeting time once the group has left", async () => {
    const textAt = async (now) =>
      (await pageOf({ changes: [moved], meetMinutes: 15 }, { now })).text;
    expect(await textAt(KICKOFF - MINUTE)).toMatch(/Now leaves.*Now meets/);
    expect(await textAt(KICKOFF)).toMatch(/Now leaves(?!.*Now meets)/);
  });

  it("put the organizer's message above the notes and the timetable", async () => {
    const changes = [{ at: moved.at, message: "Ice: meet at Peel" }];
    const { text } = await pageOf({ changes, notes: "Full tanks" });
    expect(text).toMatch(
      /From the organizer: “Ice: meet at Peel” Sent Sat 18:40.*Full tanks.*Timetable/,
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

  it("a late group's message outlasts the timetable, and its number can be tapped", async () => {
    const changes = [
      { at: toIso(KICKOFF + HOUR), message: "Puncture. Ring 07700 900123" },
      { at: toIso(SATURDAY_EVENING), message: "Bring cash", route: true },
    ];
    const { text, html } = await pageOf(
      { changes },
      { now: KICKOFF + 2 * HOUR },
    );
    expect(text).toMatch(/Puncture.*a late group may still be out/);
    expect(text).not.toMatch(/Bring cash|route changed/);
    expect(html).toContain('href="tel:07700900123"');
  });
});
