import {
  MESSAGES,
  decodePolyline,
  distancesAlong,
  metersBetween,
  pointAlong,
} from "#rules";
import { flowAmong, flowJudgeOf } from "./support/flow.js";
import {
  MANX_TOWNS,
  RUTLAND_TOWNS,
  keptShareOf,
  riddenTwiceOf,
  bendShareOf,
  briskSecondsOf,
} from "./support/lineMeasures.js";
import { needs } from "./support/needs.js";
import serveRegion from "./support/regionServer.js";

const MILE = 1609.344;
const kindsOf = (route) => route.warnings.map((warning) => warning.kind);

const testFlow = (stage, extract, names, mostLanes) =>
  needs("osmium")("from town to town", () =>
    test("twisty has far more open bends than fastest and no more turns, and extra twisty more bends still", async () => {
      const { fastest, twisty, extraTwisty } = await flowAmong(
        await Promise.all(names.map(stage.find)),
        await flowJudgeOf(extract),
        async ({ points, ...options }) => {
          const route = await stage.route(points, options);
          expect(kindsOf(route)).not.toContain("unpaved");
          return route;
        },
      );
      expect(twisty.turnsPer100Km).toBeLessThanOrEqual(fastest.turnsPer100Km);
      expect(twisty.openBends / fastest.openBends).toBeGreaterThanOrEqual(1.9);
      expect(twisty.km / fastest.km).toBeLessThanOrEqual(1.3);
      expect(twisty.lanes).toBeLessThanOrEqual(mostLanes);
      expect(extraTwisty.openBends / twisty.openBends).toBeGreaterThanOrEqual(
        1.1,
      );
    }, 180_000),
  );

function serveRoutes(name) {
  const stage = serveRegion(name);
  stage.between = async (names, options) =>
    stage.route(await Promise.all(names.map(stage.find)), options);
  return stage;
}

needs("shared")("the Isle of Man", () => {
  const stage = serveRoutes("isle-of-man");

  test.each([
    ["Douglas", "Peel", 11],
    ["Douglas", "Laxey", 8],
    ["Douglas", "Castletown", 10],
    ["Ramsey", "Peel", 16],
    ["Douglas", "Kirk Michael", 15],
  ])("%s to %s is the published %i miles", async (from, to, miles) => {
    const route = await stage.between([from, to]);
    expect(Math.abs(route.distanceMeters / MILE - miles)).toBeLessThan(1);
    expect(route.timezone).toBe("Europe/Isle_of_Man");
  });

  test("a TT lap is 60.72 km, in one leg whose line is that long", async () => {
    const grandstand = { lat: 54.16759, lng: -4.47779 };
    const course = [
      [54.15798, -4.49748],
      [54.19268, -4.58925],
      [54.23841, -4.60972],
      [54.31618, -4.51001],
      [54.3207, -4.39661],
      [54.30103, -4.39368],
      [54.22527, -4.47371],
      [54.17781, -4.47138],
    ].map(([lat, lng]) => ({ lat, lng, shaping: true }));
    const route = await stage.route([grandstand, ...course, grandstand]);
    const line = decodePolyline(route.polyline);
    expect(Math.abs(route.distanceMeters / 60_720 - 1)).toBeLessThan(0.01);
    expect(distancesAlong(line).at(-1)).toBeCloseTo(route.distanceMeters, -1);
    expect(route.legs).toHaveLength(1);
    for (const point of route.points)
      expect(metersBetween(point, line[point.lineIndex])).toBeLessThan(50);

    expect(route.legs[0].roads).toEqual(["A1", "A3", "A18"]);
    const { cues } = await stage.server.services.routing.withDirections(route);
    expect(cues.length).toBeLessThanOrEqual(20);
    expect(cues).toContainEqual(
      expect.objectContaining({
        turn: "right",
        road: "A3",
        place: "Ballacraine",
        toward: "Ramsey",
      }),
    );
  });

  describe.each(["fastest", "twisty"])("%s", (style) => {
    test("avoiding the middle of Douglas to Ramsey keeps under half of it", async () => {
      const towns = ["Douglas", "Ramsey"];
      const usual = await stage.between(towns, { style });
      const line = decodePolyline(usual.polyline);
      const { lat, lng } = pointAlong(line, usual.distanceMeters / 2);
      const { polyline, avoided } = await stage.between(towns, {
        style,
        avoidRoads: [{ lat, lng }],
      });
      expect(keptShareOf(line, decodePolyline(polyline))).toBeLessThan(0.5);
      expect(avoided).toMatchObject([{ isRidden: false }]);
    });

    test.each(["Peel", "Ramsey", "Port Erin", "Castletown", "Laxey"])(
      "from Douglas to %s and a different way back, a tenth at most is ridden twice",
      async (town) => {
        const { polyline } = await stage.between(["Douglas", town, "Douglas"], {
          style,
          noRetrace: true,
        });
        expect(riddenTwiceOf(decodePolyline(polyline))).toBeLessThan(0.1);
      },
    );
  });

  test("a start on the Calf of Man is blamed, and not Douglas", async () => {
    const points = [
      { lat: 54.0535, lng: -4.8205 },
      await stage.find("Douglas"),
    ];
    const { body } = await stage.rider.post("/route", { points });
    expect(body).toMatchObject({ pointIndex: 0, reason: "notConnected" });
  });

  test("a pin in a bay says how far it was moved", async () => {
    const bay = { lat: 54.156, lng: -4.465 };
    const { points } = await stage.route([bay, await stage.find("Peel")]);
    expect(points[0].offMeters).toBeGreaterThan(400);
    expect(points[1].offMeters).toBeLessThan(50);
  });

  testFlow(stage, "isle-of-man", MANX_TOWNS, 12);

  test("a route's bend share is that of its line", async () => {
    const route = await stage.between(["Peel", "Ramsey"], { style: "twisty" });
    const share = bendShareOf(decodePolyline(route.polyline));
    expect(Math.abs(route.bendShare - share)).toBeLessThan(0.03);
  });

  test.each([
    [
      "in Douglas Bay, by the ferry's track",
      { lat: 54.14, lng: -4.43 },
      "noRoadNear",
    ],
    ["off the west coast", { lat: 54.3, lng: -4.75 }, "noRoadNear"],
    ["in the Atlantic", { lat: 50, lng: -20 }, "outsideRegion"],
    ["at the pole", { lat: 90, lng: 180 }, "outsideRegion"],
  ])("a pin %s is refused and named", async (_, pin, reason) => {
    const { status, body } = await stage.rider.post("/route", {
      points: [await stage.find("Peel"), pin],
    });
    expect([status, body]).toMatchObject([
      422,
      { message: MESSAGES.noRoute, pointIndex: 1, reason },
    ]);
  });
});

needs("shared")("Rutland", () => {
  const stage = serveRoutes("rutland");

  testFlow(stage, "rutland", RUTLAND_TOWNS, 25);

  test("twisty from Uppingham to Cottesmore does not zigzag through Oakham", async () => {
    const oakham = await stage.find("Oakham");
    const { cues } = await stage.server.services.routing.withDirections(
      await stage.between(["Uppingham", "Cottesmore"], { style: "twisty" }),
    );
    const inTown = cues.filter((cue) => metersBetween(cue, oakham) < 1500);
    expect(
      inTown.filter(({ turn }) => turn !== "roundabout").length,
    ).toBeLessThanOrEqual(1);
    expect(inTown.filter(({ road }) => !/^[AB]\d/.test(road))).toEqual([]);
  });
});

needs("shared")("Andorra", () => {
  const stage = serveRoutes("andorra");

  test.each([
    ["Canillo", "Coll d'Ordino"],
    ["La Massana", "Port de Cabús"],
    ["Encamp", "port envalira"],
    ["Pal", "Coll de la Botella"],
    ["Sant Julià de Lòria", "La Rabassa"],
  ])("%s to %s takes 1 to 1.8 times the brisk time", async (from, to) => {
    const route = await stage.between([from, to]);
    const ratio =
      route.durationSeconds / briskSecondsOf(decodePolyline(route.polyline));
    expect(ratio).toBeGreaterThan(1);
    expect(ratio).toBeLessThan(1.8);
  });

  test("avoiding tolls takes the pass instead of the tunnel", async () => {
    const towns = ["Soldeu", "Pas de la Casa"];
    expect(kindsOf(await stage.between(towns))).toEqual(["toll"]);
    expect(kindsOf(await stage.between(towns, { avoid: ["tolls"] }))).toEqual(
      [],
    );
  });
});

needs("shared")("the Faroe Islands", () => {
  const stage = serveRoutes("faroe-islands");

  test("tolls that cannot be avoided are ridden and named", async () => {
    const route = await stage.between(["sorvagur", "klaksvik"], {
      avoid: ["tolls", "ferries"],
    });
    expect(kindsOf(route)).toEqual(["toll", "toll"]);
    expect(route.distanceMeters).toBeGreaterThan(70_000);
  });

  test("a ferry is warned of, and takes its timetabled time", async () => {
    const route = await stage.between(["Tórshavn", "Tvøroyri"]);
    expect(kindsOf(route)).toContain("ferry");
    expect(route.durationSeconds / 60).toBeGreaterThan(115);
    expect(route.durationSeconds / 60).toBeLessThan(160);
  });
});

needs("shared")("Anhui", () => {
  const stage = serveRoutes("anhui");

  test("a long ride keeps off motorways when asked, and says where fuel is scarce", async () => {
    const cities = ["阜阳", "徐州"];
    expect(kindsOf(await stage.between(cities))).toContain("motorway");
    const route = await stage.between(cities, { style: "noMotorways" });
    expect(kindsOf(route)).not.toContain("motorway");
    expect(route.fuelGaps[0].distanceMeters).toBeGreaterThan(150_000);
  });
});

needs("shared")("Harrisburg, whose objects are not sorted", () => {
  const stage = serveRoutes("harrisburg");

  test("imports, and routes between its streets", async () => {
    const route = await stage.between(["n 2nd st", "Paxtang"]);
    expect(route.points[0].name).toBe("North 2nd Street");
    expect(route.distanceMeters).toBeGreaterThan(
      metersBetween(...route.points),
    );
  });
});
