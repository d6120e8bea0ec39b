import fc from "fast-check";
import {
  directionsUrlsOf,
  readerOf,
  splitWebLinks,
  tidyLinkPath,
  waysToNavigateOf,
} from "#rules";

describe("web addresses in text", () => {
  it.each([
    ["See https://club.example/a?b=1&c=2.", ["https://club.example/a?b=1&c=2"]],
    ["(http://club.example/ride_(long))", ["http://club.example/ride_(long)"]],
    [
      "Menu: www.cafe.im, or cafe.im/menu",
      ["https://www.cafe.im", "https://cafe.im/menu"],
    ],
    ["Book at example.co.uk!", ["https://example.co.uk"]],
    ["Meet at nine.Be early.No excuses", []],
    ["Write to captain@example.com", []],
    ["javascript:alert(1) data:text/html,x ftp://a.example mailto:a@b.org", []],
  ])("in %j are %j", (text, urls) => {
    expect(splitWebLinks(text).flatMap(({ url }) => url ?? [])).toEqual(urls);
  });

  it("lose no text, and lead only to what they show", () => {
    const piece = fc.oneof(
      fc.webUrl(),
      fc.domain(),
      fc.constantFrom(" ", "\n", ".", "@", "//", "javascript:", "www.", '"'),
      fc.string({ unit: "binary", maxLength: 3 }),
    );
    fc.assert(
      fc.property(fc.array(piece), (parts) => {
        const pieces = splitWebLinks(parts.join(""));
        expect(pieces.map(({ text }) => text).join("")).toBe(parts.join(""));
        for (const { text, url } of pieces.filter((each) => each.url)) {
          expect(url).toMatch(/^https?:\/\//i);
          expect([text, `https://${text}`]).toContain(url);
        }
      }),
      { seed: 14, numRuns: 300 },
    );
  });
});

describe("directions for a maps app", () => {
  const points = [1, 2, 3, 4].map((i) => ({ lat: 54 + i / 10, lng: -i }));
  const queryOf = (url) => [...new URL(url).searchParams];

  it("give the ends and the points between, in order", () => {
    const { url, appleUrl } = directionsUrlsOf(points);
    expect(queryOf(url)).toEqual([
      ["api", "1"],
      ["origin", "54.10000,-1.00000"],
      ["destination", "54.40000,-4.00000"],
      ["waypoints", "54.20000,-2.00000|54.30000,-3.00000"],
      ["travelmode", "driving"],
    ]);
    expect(queryOf(appleUrl)).toEqual([
      ["source", "54.10000,-1.00000"],
      ["destination", "54.40000,-4.00000"],
      ["waypoint", "54.20000,-2.00000"],
      ["waypoint", "54.30000,-3.00000"],
      ["mode", "driving"],
    ]);
  });

  it("have no waypoint when none is needed", () => {
    expect(JSON.stringify(directionsUrlsOf(points.slice(2)))).not.toContain(
      "waypoint",
    );
  });
});

describe("the ways to navigate", () => {
  const linksOf = (mapsLinks, reader) =>
    Object.fromEntries(
      waysToNavigateOf({ shareUrl: "/r/a", mapsLinks }, reader).map((way) => [
        way.id,
        way.links,
      ]),
    );

  it("have their files before the maps links are known", () => {
    expect(linksOf(undefined)).toMatchObject({
      google: null,
      apple: null,
      garmin: [{ url: "/r/a/garmin.gpx" }],
      tomtom: [{ url: "/r/a/route.gpx" }],
      phoneApp: [{ url: "/r/a/route.gpx" }],
      paper: [{ url: "/r/a/roadbook" }],
    });
  });

  it("number the parts, and measure them in the reader's units", () => {
    const parts = [
      {
        url: "g1",
        appleUrl: "a1",
        fromMeters: 0,
        toMeters: 16_900,
        endsAt: "Peel",
      },
      {
        url: "g2",
        appleUrl: "a2",
        fromMeters: 16_900,
        toMeters: 33_800,
        endsNear: "Sulby",
      },
    ];
    expect(linksOf(parts, readerOf("en-GB")).apple).toEqual([
      { label: "Part 1 of 2", detail: "11 mi to Peel", url: "a1" },
      { label: "Part 2 of 2", detail: "10 mi, ends near Sulby", url: "a2" },
    ]);
    expect(linksOf(parts.slice(0, 1)).google).toEqual([
      { label: "Open in Google Maps", detail: "17 km to Peel", url: "g1" },
    ]);
  });
});

describe("a link's path", () => {
  it.each([
    ["/r/AbCdEfGh23.", "/r/AbCdEfGh23"],
    ["r/AbCdEfGh23),", "r/AbCdEfGh23"],
    ["/r/AbCdEfGh23%E2%80%9D%20", "/r/AbCdEfGh23"],
    ["/r/AbCdEfGh23%", "/r/AbCdEfGh23"],
    ["/r/AbCdEfGh23_/?v=2", "/r/AbCdEfGh23?v=2"],
    ["/p/AbCdEfGh23/rides.ics!", "/p/AbCdEfGh23/rides.ics"],
    ["/rides/by-slug/AbCdEfGh23。", "/rides/by-slug/AbCdEfGh23"],
  ])("%s loses its punctuation", (path, tidy) => {
    expect(tidyLinkPath(path)).toBe(tidy);
  });

  it.each([
    "/r/AbCdEfGh23",
    "/r/AbCdEfGh234.",
    "/r/AbCdEfGh23/roadbook",
    "/r/AbCdEfGh23/large-map.0a1b.webp",
    "/geocode?q=Peel.",
    "/geocode?q=/r/AbCdEfGh23.",
  ])("%s stays as it is", (path) => {
    expect(tidyLinkPath(path)).toBe(path);
  });
});
