import { decodePolyline, metersBetween, planOf } from "#rules";
import seededRandom from "../src/utils/seededRandom.js";
import { MANX_TOWNS, RUTLAND_TOWNS } from "./support/lineMeasures.js";
import { needs, sharedFile } from "./support/needs.js";
import serveRegion from "./support/regionServer.js";
import { sourceOf } from "./support/regions.js";
import riderOf from "./support/riderByCues.js";

const ANDORRAN_TOWNS = [
  "Ordino",
  "Canillo",
  "Encamp",
  "Pal",
  "Arinsal",
  "El Serrat",
  "Pas de la Casa",
  "Sant Julià de Lòria",
  "Fontaneda",
];
const STYLES = ["fastest", "twisty", "extraTwisty"];
const RIDES = 24;
const NEAR_METERS = 50;

/** Where a road's number turns a corner on the Isle of Man, and another road goes straight on. */
const MANX_CORNERS = [
  [54.22383, -4.42051, "right", "B12"],
  [54.18531, -4.49823, "left", "A22"],
  [54.20507, -4.51142, "left", "B21"],
  [54.32465, -4.53208, "left", "C31"],
];

const sumOf = (items, numberOf) =>
  items.reduce((sum, item) => sum + numberOf(item), 0);

needs("shared", "osmium")("real routes, judged from the extract alone", () =>
  describe.each([
    ["isle-of-man", MANX_TOWNS, MANX_CORNERS],
    ["rutland", RUTLAND_TOWNS, []],
    ["andorra", ANDORRAN_TOWNS, []],
  ])("%s", (extract, names, corners) => {
    const stage = serveRegion(extract);
    const rides = [];
    let flow;

    async function routeOf(points, style) {
      const { routing } = stage.server.services;
      return routing.route(planOf({ points, style }));
    }
    const directionsOf = (route) =>
      stage.server.services.routing.withDirections(route);

    beforeAll(async () => {
      flow = await import(sharedFile("tools/flow.mjs"));
      const judge = flow.judgeOf(sourceOf(extract));
      const towns = await Promise.all(names.map(stage.find));
      const random = seededRandom(1);
      const oneOf = (items) => items[Math.floor(random() * items.length)];
      for (let i = 0; i < RIDES; i++) {
        const start = oneOf(towns);
        const end = oneOf(towns.filter((town) => town !== start));
        const route = await routeOf([start, end], STYLES[i % STYLES.length]);
        const line = decodePolyline(route.polyline).map(({ lat, lng }) => [
          lat,
          lng,
        ]);
        const { cues } = await directionsOf(route);
        rides.push({ route, line, cues, judged: judge(line) });
      }
    }, 180_000);

    test("a rider with only the cues never leaves the line, and one with none does", () => {
      const strayingOn = riderOf(flow, sourceOf(extract));
      expect(rides.flatMap(({ line, cues }) => strayingOn(line, cues))).toEqual(
        [],
      );
      const lost = rides.filter(({ line }) => strayingOn(line, []).length > 0);
      expect(lost.length).toBeGreaterThan(0.8 * RIDES);
    }, 180_000);

    test("98% of the judge's turns have a cue, and the character counts the cues", () => {
      const areTold = rides.flatMap(({ cues, judged }) =>
        judged.turns.map(({ atMetres, lastMetres }) =>
          cues.some(
            ({ atMeters }) =>
              atMeters > atMetres - NEAR_METERS &&
              atMeters < lastMetres + NEAR_METERS,
          ),
        ),
      );
      expect(sumOf(areTold, Number) / areTold.length).toBeGreaterThanOrEqual(
        0.98,
      );
      expect(rides.map(({ route }) => route.character.turns)).toEqual(
        rides.map(({ cues }) => cues.length),
      );
    });

    test.each([
      ["openBendShare", "openBendMetres"],
      ["laneShare", "laneMetres"],
    ])("%s is within two points of the judge's", (share, meters) => {
      const excess = sumOf(
        rides,
        ({ route, judged }) =>
          route.character[share] * judged.metres - judged[meters],
      );
      expect(
        Math.abs(excess) / sumOf(rides, ({ judged }) => judged.metres),
      ).toBeLessThan(0.02);
    });

    if (corners.length === 0) return;
    test("a road's number that turns a corner is told", async () => {
      const arms = [...flow.readRoads(sourceOf(extract)).arms.values()].flat();
      for (const [lat, lng, turn, road] of corners) {
        const ends = arms
          .filter(
            ({ way, index }) =>
              way.tags.ref === road &&
              flow.metres(way.points[index], [lat, lng]) < 2,
          )
          .map(
            ({ way, index, step }) =>
              way.points[index + 3 * step] ?? way.points[index + step],
          )
          .map((point) => ({ lat: point[0], lng: point[1] }));
        const told = [];
        for (const points of [ends, ends.toReversed()]) {
          const { cues } = await directionsOf(await routeOf(points, "fastest"));
          told.push(
            ...cues.filter((cue) => metersBetween(cue, { lat, lng }) < 5),
          );
        }
        expect(told).toContainEqual(expect.objectContaining({ turn, road }));
      }
    }, 60_000);
  }),
);
