import fc from "fast-check";
import plusCodes from "pluscodes";
import { LIMITS, check, metersBetween, planSchema } from "#rules";
import { SAMPLE_PLACES as at } from "./support/regions.js";
import serveRegion from "./support/regionServer.js";

const GOOGLE = "https://www.google.com/maps";
const VIEW = "@46.1,2.1,12z";
const PIN = { lat: 46.5, lng: 2.25 };
const pair = ({ lat, lng }) => `${lat},${lng}`;
const codeOf = ({ lat, lng }, digits) =>
  plusCodes.encode({ latitude: lat, longitude: lng }, digits);

/** A group of Google's `data=`, which counts all the items inside it. */
function group(field, ...parts) {
  const inside = parts.join("");
  return `!${field}m${inside.split("!").length - 1}${inside}`;
}
const spot = (field, { lat, lng }) => group(field, `!1d${lng}!2d${lat}`);
const googleStop = (point, ...dragged) =>
  group(
    1,
    point ? group(1, "!1s0x1:0x2") + spot(2, point) : "",
    ...dragged.map((via) => group(3, spot(1, via), "!3s0x3:0x4")),
  );
const googleData = (...stops) =>
  `data=!3m1!4b1${group(4, group(4, ...stops, "!3e0"))}?entry=ttu`;

describe("pasting into the search", () => {
  const stage = serveRegion("sample");
  const refusalOf = async (q, more) => {
    const { status, body } = await stage.server.guest.get(
      `/geocode?${new URLSearchParams({ q, ...more })}`,
    );
    return { status, ...body };
  };

  test.each([
    "46.5, 2.25",
    "46.5 2.25",
    "46,5 2,25",
    "(46.500, 2.250)",
    "46°30'00.0\"N 2°15'00.0\"E",
    "N 46° 30.0' E 2° 15.0'",
    "46.5° N, 2.25° E",
    "N46 30.000 E2 15.000",
    "46 30.000, 2 15.000",
    "N46° 30,000 E002° 15,000",
    "46 30 00.0 N, 2 15 00.0 E",
    "https://waze.com/ul?ll=46.5%2C2.25&z=10",
    "kurviger.com/en/plan?point=46.5%2C2.25",
    "geo:46.5,2.25",
    "geo:46.5,2.25,300;u=10",
    "geo:0,0?q=46.5,2.25(Home)",
    "https://maps.example/place/@46.5,2.25,14z",
    `${GOOGLE}/place/Ada's+Caf%C3%A9/${VIEW}/data=!3m1!4b1!4m6!3m5!1s0x1:0x2!8m2!3d46.5!4d2.25!16s%2Fg%2F1`,
    `${GOOGLE}/place/X/${VIEW}/data=!4m10!1m3!8m2!3d40.1!4d1.1!3m4!1s0x1:0x2!8m2!3d46.5!4d2.25`,
    `Meet here: google.co.uk/maps/place/46%C2%B030'00.0%22N+2%C2%B015'00.0%22E/${VIEW} at nine`,
    `${GOOGLE}/search/46.5,+2.25/${VIEW}`,
    `${GOOGLE}/search/?api=1&query=46.5%2C2.25`,
    "https://maps.google.com/?ll=46.1,2.1&q=loc:46.5,2.25",
    `${GOOGLE}/dir//Home/${VIEW}/${googleData(googleStop(), googleStop(PIN))}`,
    "https://maps.apple.com/?sll=46.1,2.1&ll=46.5,2.25&q=Figment",
    "https://maps.apple.com/place?address=Figment&coordinate=46.5%2C2.25&name=Home",
    "https://maps.apple.com/?daddr=46.5,2.25&dirflg=d",
    "https://www.openstreetmap.org/?mlat=46.5&mlon=2.25#map=12/46.1/2.1",
    "https://www.openstreetmap.org/#map=17/46.50000/2.25000",
    "https://www.openstreetmap.org/directions?from=&to=46.5%2C2.25#map=9/46.1/2.1",
    codeOf(PIN, 11),
    codeOf(PIN, 11).toLowerCase().slice(4),
    `${codeOf(PIN, 11).slice(4)} Figment, France`,
    `${GOOGLE}/place/${encodeURIComponent(codeOf(PIN, 11))}/${VIEW}`,
  ])("%s is one pin", async (q) => {
    const found = await stage.search(q);
    expect(found).toMatchObject([{ kind: "coordinates" }]);
    expect(metersBetween(found[0], PIN)).toBeLessThan(3);
  });

  test("OpenStreetMap's short link holds its own position", async () => {
    const [found] = await stage.search("https://osm.org/go/0EEQjE--");
    expect(metersBetween(found, { lat: 51.511, lng: 0.055 })).toBeLessThan(200);
  });

  test("so does Waze's", async () => {
    const [found] = await stage.search("https://waze.com/ul/hu4pruydqqvj");
    expect(metersBetween(found, { lat: 57.64911, lng: 10.40744 })).toBeLessThan(
      1,
    );
  });

  test("south and west are negative, and what is no angle is no position", async () => {
    expect(await stage.search("S54 13.374 W4 41.742")).toMatchObject([
      { lat: -54.2229, lng: -4.6957 },
    ]);
    expect(await stage.search("-0° 13.374', -4° 41.742'")).toMatchObject([
      { lat: -0.2229, lng: -4.6957 },
    ]);
    for (const q of ["N54 73.374 W4 41.742", "N54.2 13 W4 41"])
      expect(await stage.search(q)).toEqual([]);
  });

  test("a pin keeps the link's name, and a link with only a name is searched", async () => {
    const nameOf = async (q) => (await stage.search(q))[0].name;
    expect(
      await nameOf(
        `${GOOGLE}/place/Ada's+Caf%C3%A9%00,+Mockford/data=!3d46.5!4d2.25`,
      ),
    ).toBe("Ada's Café");
    expect(await nameOf(`${GOOGLE}/search/Whimsy/${VIEW}`)).toBe("Whimsy");
    expect(await nameOf("https://maps.apple.com/?q=Whimsy")).toBe("Whimsy");
  });

  test("a link with no pin says that it gives the middle of its map", async () => {
    const [found] = await stage.search(`${GOOGLE}/place/Zzyzx/${VIEW}`);
    expect(found.detail).toBe("Middle of the link's map · 46.10000, 2.10000");
  });

  const [A, B, C] = [at.Sampleton, at.Figment, at.Mockford];
  test.each([
    `${GOOGLE}/dir/Sampleton,+France/${pair(B)}/Zzyzx/${VIEW}/${googleData(googleStop(A), googleStop(), googleStop(C))}`,
    `${GOOGLE}/dir/Sampleton/Figment/Mockford/`,
    `${GOOGLE}/dir/?api=1&origin=${pair(A)}&destination=Mockford&waypoints=${pair(B)}`,
    `https://maps.google.com/maps?saddr=${pair(A)}&daddr=${pair(B)}+to:${pair(C)}`,
    `https://maps.apple.com/directions?source=${pair(A)}&destination=${pair(C)}&waypoint=Figment`,
    `https://www.openstreetmap.org/directions?route=${[A, B, C].map(pair).join("%3B")}`,
    `https://consent.google.com/ml?continue=${encodeURIComponent(`${GOOGLE}/dir/Sampleton,+Frankreich/Figment/Mockford/${VIEW}`)}&gl=DE`,
    `https://www.google.com/url?q=${encodeURIComponent(`${GOOGLE}/dir/Sampleton/Figment/Mockford`)}&sa=D`,
    `https://kurviger.de/?${[A, B, C].map((each) => `point=${pair(each)}`).join("&")}&vehicle=motorcycle`,
    `https://brouter.de/brouter-web/#map=9/46.1/2.1/standard&lonlats=${[A, B, C].map(({ lat, lng }) => `${lng},${lat}`).join(";")}&profile=car-eco`,
  ])("%s is a plan with its stop", async (q) => {
    const found = await stage.search(q);
    expect(found).toMatchObject([{ kind: "route", detail: "Route · 1 stop" }]);
    const { points } = found[0];
    [A, B, C].forEach((place, i) => {
      expect(metersBetween(points[i], place)).toBeLessThan(1);
      expect(points[i].name).toEqual(expect.any(String));
    });
    expect((await stage.route(points)).legs).toHaveLength(2);
  });

  test("Waze's directions run from `from`, and a planner's many taps shape the line", async () => {
    const [waze] = await stage.search(
      `https://www.waze.com/live-map/directions?to=ll.${pair(C)}&from=ll.${pair(A)}`,
    );
    expect(waze.name).toMatch(/Sampleton to .*Mockford$/);
    const [tapped] = await stage.search(
      `https://kurviger.de/?pname.3=Lunch${`&point=${pair(B)}`.repeat(30)}`,
    );
    expect(tapped.detail).toBe("Route · 1 stop");
    expect([tapped.points.length, tapped.points[3].name]).toEqual([
      30,
      "Lunch",
    ]);
  });

  test.each([
    [`${GOOGLE}/dir//Figment/${VIEW}`, "finish"],
    [`${GOOGLE}/dir/My+Location/Figment`, "finish"],
    [`${GOOGLE}/dir/?api=1&destination=Figment`, "finish"],
    [`https://maps.apple.com/?daddr=${pair(B)}`, "finish"],
    [`https://www.openstreetmap.org/directions?route=%3B${pair(B)}`, "finish"],
    [`https://waze.com/ul?ll=${pair(B)}&navigate=yes`, "finish"],
    [`${GOOGLE}/dir/Figment//${VIEW}`, undefined],
    [`${GOOGLE}/place/Figment`, undefined],
  ])("%s has the role %s", async (q, role) => {
    const [found] = await stage.search(q);
    expect(found.role).toBe(role);
    expect(metersBetween(found, B)).toBeLessThan(1);
  });

  test.each([
    "Yarn",
    "Mock",
    "Figmint",
    "High Street",
    "Figment, Ohio",
    "Figment, OH",
    "Prodigal",
    "High Street, Paris",
    "fuel",
  ])("directions to %s are asked about", async (name) => {
    const { status, message, choices } = await refusalOf(
      `${GOOGLE}/dir/Whimsy/${encodeURIComponent(name)}`,
    );
    expect([status, choices.length > 0]).toEqual([400, true]);
    expect(message).toContain(`“${name}”`);
  });

  test("each name in doubt is asked about once, and may be chosen or left out", async () => {
    const q = `${GOOGLE}/dir/Home/High+St,+Mockford/Yarn/Home`;
    expect(await refusalOf(q)).toMatchObject({
      message: expect.stringContaining("“Home”"),
      canLeaveOut: true,
    });
    expect((await refusalOf(q, { answers: "skip" })).choices[0].name).toBe(
      "High Yarn",
    );
    expect(await stage.search(q, { answers: "skip,0" })).toMatchObject([
      { name: "High Street to High Yarn" },
    ]);
    expect(
      await refusalOf(`${GOOGLE}/dir/Home/Yarn`, { answers: "skip,skip" }),
    ).toMatchObject({ canLeaveOut: false });
  });

  test("a dragged line becomes shaping points, and so do stops beyond the limit", async () => {
    const [dragged] = await stage.search(
      `${GOOGLE}/dir/Home/Away/${googleData(googleStop(A, B, PIN), googleStop(C))}`,
    );
    expect(dragged.name).toBe("Home to Away");
    expect(dragged.points.slice(1, -1)).toMatchObject([
      { shaping: true },
      { ...PIN, shaping: true },
    ]);

    const many = Array(LIMITS.stops + 4).fill(B);
    const [long] = await stage.search(
      `${GOOGLE}/dir/${many.map(() => "A+long+name,+and+its+town").join("/")}/${googleData(...many.map((each) => googleStop(each)))}`,
    );
    expect(long.detail).toBe(
      "Route · 8 of its 10 stops, and by way of the rest",
    );
    expect(check(planSchema, { points: long.points }).message).toBeNull();
  });

  test.each([
    ["https://maps.app.goo.gl/AbC123", "shortLink", /paste the long address/],
    ["Ada's Café goo.gl/maps/AbC123", "shortLink", /paste the long address/],
    ["https://maps.apple/p/AbC123", "shortLink", /paste the long address/],
    ["https://kurv.gr/AbC12", "shortLink", /paste the long address/],
    [
      "https://www.waze.com/live-map/directions?to=place.w.28841.28644",
      "unreadableLink",
      /Paste its name/,
    ],
    ["https://maps.google.com/?cid=123", "unreadableLink", /Paste its name/],
    [
      "https://www.openstreetmap.org/node/1",
      "unreadableLink",
      /Paste its name/,
    ],
    [`${GOOGLE}/dir/Figment/Zzyzx/${VIEW}`, "unreadableLink", /find “Zzyzx”/],
  ])("%s is refused with what to do", async (q, code, message) => {
    expect(await refusalOf(q)).toMatchObject({
      status: 400,
      code,
      message: expect.stringMatching(message),
    });
  });

  test("a short Plus Code in a town that the map lacks is not guessed", async () => {
    expect(await stage.search("G722+22 Zzyzx")).toEqual([]);
  });

  test("a mangled link is read or refused, and any plan from it is valid", () => {
    const link = `${GOOGLE}/dir/Home/${pair(B)}/Away/${VIEW}/${googleData(googleStop(A, PIN), googleStop(), googleStop(C))}`;
    const edits = fc.array(
      fc.tuple(
        fc.nat(link.length - 1),
        fc.constantFrom(..."%/!m9@,?&=-'", "", "%ff"),
      ),
      { minLength: 1, maxLength: 6 },
    );
    fc.assert(
      fc.property(edits, (changes) => {
        const letters = [...link];
        for (const [index, letter] of changes) letters[index] = letter;
        try {
          const [{ points } = {}] = stage.server.services.places.search(
            letters.join(""),
          );
          return !points || !check(planSchema, { points }).message;
        } catch (error) {
          return error.status === 400;
        }
      }),
      { seed: 2, numRuns: 500 },
    );
  });
});
