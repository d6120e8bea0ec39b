import fc from "fast-check";
import {
  directionsUrlsOf,
  isInAppBrowser,
  readerOf,
  splitLinks,
  tidyLinkPath,
  waysToNavigateOf,
} from "#rules";

describe("links in text", () => {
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
    expect(splitLinks(text).flatMap(({ url }) => url ?? [])).toEqual(urls);
  });

  it.each([
    ["Ring Sam on 07700 900123.", ["07700900123"]],
    ["+44 (0)1632 960123 or +376 123 456", ["+441632960123", "+376123456"]],
    ["(717) 555-0123, 717.555.0124", ["7175550123", "7175550124"]],
    ["Sam (+1 717-555-0123)", ["+17175550123"]],
    ["06 39 98 12 34 / 06.39.98.12.35", ["0639981234", "0639981235"]],
    [
      "07700 900123 9.30am, 07700 900124 10 min before",
      ["07700900123", "07700900124"],
    ],
    ["07700 900123 07700 900124", ["07700900123", "07700900124"]],
    [
      "07700 900123 2 bikes, 717-555-0123 12 riders",
      ["07700900123", "7175550123"],
    ],
    [
      "0171/3920012, 030 / 23125 001, 07700–900123",
      ["01713920012", "03023125001", "07700900123"],
    ],
    ["Open 0900–1730, or 0900/1730, in 2026–2027", []],
    ["Lost? Call the cafe on 960123", ["960123"]],
    ["电话13800138000。", ["13800138000"]],
    ["Odometer 123456, 30 minutes late", []],
    ["2027-06-06 09:15, 06.06.2027, 6/6/2027, 06-06-2027", []],
    ["Open 0900-1730, 09.00-17.30, 09:00-17:30, in 2026-2027", []],
    ["At 54.22383, -4.42051 or 54.2238312 -4.4205123", []],
    ["Roads 10 14 22 31 36", []],
    ["Account no. 12345678, sort code 12-34-56, ref 87654321, AB12345678", []],
    ["4000 0000 0000 0002, 07700900123@example.com", []],
  ])("in %j dial %j", (text, numbers) => {
    expect(splitLinks(text).flatMap(({ url }) => url ?? [])).toEqual(
      numbers.map((number) => `tel:${number}`),
    );
  });

  it("lose no text, and lead only to what they show", () => {
    const piece = fc.oneof(
      fc.webUrl(),
      fc.domain(),
      fc.stringMatching(/^[\d +()-]{4,12}$/),
      fc.constantFrom(" ", "\n", ".", "@", "//", "javascript:", "www.", '"'),
      fc.string({ unit: "binary", maxLength: 3 }),
    );
    fc.assert(
      fc.property(fc.array(piece), (parts) => {
        const pieces = splitLinks(parts.join(""));
        expect(pieces.map(({ text }) => text).join("")).toBe(parts.join(""));
        for (const { text, url } of pieces.filter((each) => each.url)) {
          expect(url).toMatch(/^(https?:\/\/|tel:\+?\d+$)/i);
          const dialed = text.replace(/[^\d+]/g, "");
          expect([text, `https://${text}`, `tel:${dialed}`]).toContain(url);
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

  it("can start from where the rider is, and avoid what each app knows of", () => {
    const { fromHere } = directionsUrlsOf(points.slice(2), [
      "ferries",
      "motorways",
    ]);
    expect(fromHere).toEqual({
      url: "https://www.google.com/maps/dir/?api=1&destination=54.40000%2C-4.00000&travelmode=driving&avoid=ferries%2Chighways&dir_action=navigate",
      appleUrl:
        "https://maps.apple.com/directions?destination=54.40000%2C-4.00000&mode=driving&avoid=highways",
    });
  });

  it("have no waypoint when none is needed", () => {
    expect(JSON.stringify(directionsUrlsOf(points.slice(2)))).not.toContain(
      "waypoint",
    );
  });
});

it.each([
  [
    "(iPhone; CPU iPhone OS 18_6) AppleWebKit/605 Version/26.0 Mobile/15E148 Safari/604.1",
    false,
  ],
  ["(iPhone; CPU iPhone OS 18_6) AppleWebKit/605 Mobile/15E148", true],
  [
    "(iPhone; CPU iPhone OS 18_6) AppleWebKit/605 Safari/604.1 [FBAN/FBIOS]",
    true,
  ],
  [
    "(Linux; Android 14; K) AppleWebKit/537 Chrome/140 Mobile Safari/537",
    false,
  ],
  ["(Linux; Android 14; Pixel 8; wv) AppleWebKit/537 Mobile Safari/537", true],
])("%s is inside another app: %s", (userAgent, isInApp) => {
  expect(isInAppBrowser(userAgent)).toBe(isInApp);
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
      calimoto: [{ url: "/r/a/track.gpx" }],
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
