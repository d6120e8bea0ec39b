import { existsSync, readFileSync } from "node:fs";
import fc from "fast-check";
import { metersBetween } from "#rules";
import { bodyOf } from "./support/client.js";
import { importMadeUp, km } from "./support/madeUpRegion.js";
import { needs, sharedFile } from "./support/needs.js";
import { SAMPLE_PLACES as at } from "./support/regions.js";
import serveRegion from "./support/regionServer.js";
import { makeTempDir, removeDir } from "./support/testServer.js";

const street = (name, ref, ...course) => [
  { highway: "secondary", name, ref },
  ...course,
];
const house = (number, name, rest) => ({
  "addr:housenumber": number,
  "addr:street": name,
  ...rest,
});

const TOWNS = {
  ways: [
    street("West Birch Avenue", "B7", [0, 0], [1, 0], [2, 0], [6, 0], [7, 0]),
    street("Kiln Road", "B9", [1, -1], [1, 0], [1, 1]),
    street("Oakby Road", "C1", [7, 0], [7, 1]),
    street("Färberstraße", "C2", [2, 0], [2, 1]),
    street("Bonner Straße", "C3", [2, 0], [2, -1]),
    street("Black Glen Road", "A9", [7, 1], [7, 4]),
    street("Black Glen Road", "A9", [7, 4], [7, 6]),
    street("Black Glen Road", "A9", [7, 6], [7, 7], [7, 8]),
    street("Black Glen Road", "A9", [7, 8], [7, 10]),
    street("Fell Lane", "A9", [7, 10], [7, 13]),
    street("Black Glen Road", "C8", [20, 0], [20, 4]),
    [{ highway: "path" }, [7, 7], [9, 7]],
  ],
  nodes: [
    [{ place: "village", name: "Black" }, [7, 12]],
    [{ place: "locality", name: "Glendale" }, [7.2, 12]],
    [{ mountain_pass: "yes", name: "Windy Gap" }, [7, 7]],
    [{ mountain_pass: "yes", name: "Goat Gap" }, [9, 7]],
    [{ place: "town", name: "Oakby" }, [0.5, 0.2]],
    [{ place: "town", name: "Elmham" }, [7, 0.4]],
    [{ place: "village", name: "Pas de Loup" }, [4, 3]],
    [
      house("41", "West Birch Avenue", { "addr:postcode": "55012" }),
      [1.5, 0.02],
    ],
    [house("9b", "Färberstraße"), [2.02, 0.5]],
    [house("5", "Bonner Straße"), [2.02, -0.5]],
    [
      house("90", "West Birch Avenue", {
        "addr:postcode": "55012",
        shop: "mall",
        name: "Oakby Mall",
      }),
      [0.2, 0.05],
    ],
    [{ amenity: "fuel", brand: "Glugg" }, [1.02, 0.8]],
    [{ amenity: "fuel", brand: "Glugg" }, [7.02, 0.8]],
    [{ amenity: "fuel", name: "Airport Garage" }, [6, 0.02]],
    [{ aeroway: "aerodrome", iata: "OKB", name: "Shire Airport" }, [5, -2]],
    [{ tourism: "attraction", name: "Grandstand" }, [1.03, -0.6]],
    [
      {
        amenity: "cafe",
        name: "Kiln & Birch",
        "contact:phone": "+1 555 0100",
        website: "example.com",
      },
      [0.97, -0.9],
    ],
    [{ tourism: "hotel", name: "El Refugi" }, [4, 3.1]],
  ],
};

describe("searching as people type and paste", () => {
  let dir;
  const stage = serveRegion(async () =>
    importMadeUp((dir = await makeTempDir()), TOWNS),
  );
  afterAll(() => removeDir(dir));

  test.each([
    ["41 W Birch Ave", [1.5, 0.02]],
    ["41 Birch Ave Oakby", [1.5, 0.02]],
    ["41, West Birch Avenue", [1.5, 0.02]],
    ["Flat 90, 41 West Birch Avenue, Oakby", [1.5, 0.02]],
    ["41 West Birch Avenue, Oakby, MN 55012, United States", [1.5, 0.02]],
    ["41 West Birch Avenue Oakby MN 55012-1234", [1.5, 0.02]],
    ["Not On The Map Ltd, 41 West Birch Avenue, Oakby", [1.5, 0.02]],
    ["45 West Birch Avenue", [1.5, 0]],
    ["Färberstr. 9b", [2.02, 0.5]],
    ["Faerber Straße 9 b, Oakby", [2.02, 0.5]],
    ["Bonnerstr. 5", [2.02, -0.5]],
    ["Birch Ave & Kiln Rd", [1, 0]],
    ["corner of Kiln Road and Birch Avenue, Oakby", [1, 0]],
    ["B7/B9", [1, 0]],
    ["The Kiln and Birch Cafe, Oakby", [0.97, -0.9]],
    ["kiln and birch", [0.97, -0.9]],
    ["glugg elmham", [7.02, 0.8]],
    ["gas station Oakby", [1.02, 0.8]],
    ["Glugg, Oakby Road", [7.02, 0.8]],
    ["fuel near Pas de Loup", [6, 0.02]],
    ["TT Grandstand", [1.03, -0.6]],
    ["El Pas de Loup", [4, 3]],
    ["Oakby town centre", [0.5, 0.2]],
    ["airport", [5, -2]],
  ])("%s", async (q, where) => {
    const [found] = await stage.search(q);
    expect(metersBetween(found, km(...where))).toBeLessThan(15);
  });

  test.each([
    "43 West Birch Avenue, Oakby, MN 55012",
    "43 West Birch Avenue Oakby MN 55012",
    "West Birch Avenue, Oakby, 55012",
  ])("%s gives the street, not a mall on it", async (q) => {
    expect((await stage.search(q))[0].name).toBe("West Birch Avenue");
  });

  test.each(["Nowhere Road", "Pas Encore", "12 Larch Avenue", "ZZ9 9ZZ"])(
    "%s shares only a common word with a place, and finds nothing",
    async (q) => expect(await stage.search(q)).toEqual([]),
  );

  test("a place has its street and town, and says what a stop there is for", async () => {
    expect((await stage.search("glugg oakby"))[0]).toMatchObject({
      address: "Kiln Road, Oakby",
      detail: "Fuel · Kiln Road, Oakby",
      purpose: "fuel",
    });
    expect((await stage.search("oakby mall"))[0].address).toBe(
      "90 West Birch Avenue, Oakby",
    );
    expect((await stage.search("pas de loup"))[0]).toMatchObject({
      address: "",
      detail: expect.stringMatching(/^Village · near /),
    });
    const { lat, lng } = km(1, 0.79);
    expect(
      await bodyOf(
        stage.server.guest.get(`/geocode/reverse?lat=${lat}&lng=${lng}`),
      ),
    ).toMatchObject({
      name: "Glugg, Oakby",
      address: "Kiln Road, Oakby",
      purpose: "fuel",
    });
  });

  test.each([
    ["Black Glen Road", "Black Glen Road", [7, 7]],
    ["black glen", "Black Glen Road", [7, 7]],
    ["the A9", "A9", [7, 7]],
    ["A 9", "A9", [7, 7]],
  ])("%s is one road, found amid its open country", async (q, name, where) => {
    const found = await stage.search(q, km(7, 1));
    expect(found[0]).toMatchObject({ name, kind: "road" });
    expect(found[0].detail).toMatch(/^Road · .*Black to Elmham$/);
    expect(metersBetween(found[0], km(...where))).toBeLessThan(15);
    expect(found.filter(({ kind }) => kind === "street")).toEqual([]);
  });

  test("a namesake is another road, and a town picks out its own part", async () => {
    expect(await stage.search("Black Glen Road")).toMatchObject([
      { kind: "road" },
      { kind: "road" },
    ]);
    expect((await stage.search("Black Glen Road, Elmham"))[0].detail).toMatch(
      /^Street · .*Elmham$/,
    );
  });

  test("only a pass that a road crosses is called one", async () => {
    expect((await stage.search("Windy Gap"))[0].kind).toBe("pass");
    expect((await stage.search("Goat Gap"))[0].kind).toBe("sight");
  });

  test("a café has its phone and website in a search, under a pin and along a route", async () => {
    const contact = { phone: "+1 555 0100", website: "https://example.com/" };
    const [{ lat, lng, ...found }] = await stage.search("kiln and birch");
    const pin = await bodyOf(
      stage.server.guest.get(`/geocode/reverse?lat=${lat}&lng=${lng}`),
    );
    const [passed] = await bodyOf(
      stage.rider.post("/route/places", { points: [km(1, -1), km(1, 1)] }),
    );
    expect([found, pin, passed]).toMatchObject([contact, contact, contact]);
    expect((await stage.search("glugg"))[0]).not.toHaveProperty("phone");
  });

  test("any mix of the map's words and others gives a list", () => {
    const words = fc.constantFrom(
      ...'41 9 b W Birch Ave & and , / the of Oakby fuel 55012 Straße # " * own: AND NEAR( §street 蚌'.split(
        " ",
      ),
    );
    fc.assert(
      fc.property(fc.array(words, { maxLength: 20 }), (some) => {
        const found = stage.server.services.places.search(
          some.join(" "),
          km(0, 0),
        );
        return found.length <= 8 && found.every(({ name, lat }) => name && lat);
      }),
      { seed: 3, numRuns: 400 },
    );
  });
});

describe("the sample region", () => {
  const stage = serveRegion("sample");

  test("a dropped pin is named for a landmark, a street or a town", async () => {
    const nameAt = async ({ lat, lng }) =>
      (await stage.server.guest.get(`/geocode/reverse?lat=${lat}&lng=${lng}`))
        .body.name;
    expect(await nameAt(await stage.find("tall tale pass"))).toMatch(
      /^Tall Tale Pass, near /,
    );
    expect(await nameAt(at.Mockford)).toMatch(/^High (Street|Lane), Mockford$/);
    expect(await nameAt(at["Nowhere Isle"])).toMatch(/^Near /);
    expect(await nameAt({ lat: 0, lng: 0 })).toBe("0.00000, 0.00000");
  });

  test.each([
    '"',
    "NEAR(a b)",
    "*",
    "words:x",
    "§0y1x1",
    "\u200b",
    "",
    "ﷺ".repeat(200),
  ])("search syntax stays text: %j", async (q) =>
    expect((await stage.search(q)).length).toBeLessThan(9),
  );
});

needs("shared")("faults that other searches have had", () => {
  describe.each(["cases", "cases/signs"])("%s", (folder) => {
    const stage = serveRegion(folder);
    const file = sharedFile(`${folder}/searches.json`);
    const cases = existsSync(file)
      ? JSON.parse(readFileSync(file))
      : [{ q: file }];

    test.each(cases)("$q", async ({ q, bias, expect: want }) => {
      const found = await stage.search(q, bias);
      if (want.empty) expect(found).toEqual([]);
      else
        expect(metersBetween(found[0], want.near)).toBeLessThan(
          want.withinMeters,
        );
    });
  });
});

const REAL_SEARCHES = {
  "isle-of-man": [
    ["ramsay", "Ramsey", "Town"],
    ["castle town", "Castletown", "Town"],
    ["Douglas, Isle of Man", "Douglas", "Town"],
    ["port saint mary", "Port St Mary", "Village"],
    ["cregnybaa", "Creg-ny-baa", "Locality"],
    ["im11eq", "IM1 1EQ", "Postal code"],
    ["999 bucks rd", "Bucks Road", "Street"],
    ["petrol ramsey", "Raymotors", "Fuel · Parliament Square, Ramsey"],
    ["victoria road castletown", "Victoria Road", "Street · Castletown"],
    [
      "victoria road",
      "Victoria Road",
      "Street · Douglas",
      { lat: 54.16, lng: -4.47 },
    ],
    ["fuel", "Raymotors", "Ramsey", { lat: 54.321, lng: -4.386 }],
    ["TT Grandstand", "Grandstand", "Douglas"],
    ["The Sound", "Calf Sound", "Sight"],
    ["airport", "Isle of Man Airport", "Airport"],
    ["A1 & A3", "A1 & A3", "Junction · Ballacraine"],
  ],
  andorra: [["El Pas de la Casa", "Pas de la Casa", "Village"]],
  harrisburg: [
    [
      "3401 Paxton St, Harrisburg, PA 17111",
      "Paxton Street",
      "Street · Paxtang",
    ],
  ],
  "faroe-islands": [
    ["niels finsens gota 12", "12 Niels Finsens gøta", "Address · Tórshavn"],
    ["FO-100", "100", "Postal code · Tórshavn"],
  ],
  anhui: ["蚌埠", "蚌埠市", "bengbu"].map((q) => [q, "蚌埠市", "City"]),
};

for (const [region, searches] of Object.entries(REAL_SEARCHES)) {
  needs("shared")(`searching ${region}`, () => {
    const stage = serveRegion(region);
    test.each(searches)("%s finds %s", async (...[q, name, detail, near]) => {
      expect((await stage.search(q, near))[0]).toMatchObject({
        name,
        detail: expect.stringContaining(detail),
      });
    });
  });
}
