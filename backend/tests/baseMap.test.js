import { gunzipSync } from "node:zlib";
import { VectorTile } from "@mapbox/vector-tile";
import { PbfReader } from "pbf";
import { METERS_PER_DEGREE, decodePolyline, resample } from "#rules";
import BendyRoads from "../scripts/region/map/BendyRoads.js";
import { lineStyleOf, throughRoadOf } from "../scripts/region/map/classes.js";
import landOf from "../scripts/region/map/coast.js";
import { landmarkOf } from "../scripts/region/map/landmarks.js";
import { project, ringHolds } from "../scripts/region/map/shapes.js";
import styleOf from "../src/modules/map/style.js";
import { needs } from "./support/needs.js";
import serveRegion from "./support/regionServer.js";

function tileOf(stage, point, z) {
  const [x, y] = project(point).map((share) => share * 2 ** z);
  const bytes = gunzipSync(
    stage.server.services.map.tile(z, Math.floor(x), Math.floor(y)),
  );
  const { layers } = new VectorTile(new PbfReader(bytes));
  const featuresOf = (name) =>
    Array.from({ length: layers[name]?.length ?? 0 }, (_, i) =>
      layers[name].feature(i),
    );
  const covers = (name) =>
    featuresOf(name).some((feature) =>
      ringHolds(
        feature
          .loadGeometry()[0]
          .map((at) => [at.x / feature.extent, at.y / feature.extent]),
        [x % 1, y % 1],
      ),
    );
  return {
    ground: covers("land") ? "land" : covers("sea") && "sea",
    /** The tags of a layer's features that pass within 4 pixels of the point. */
    tagsHere: (name) =>
      featuresOf(name)
        .filter((feature) =>
          feature
            .loadGeometry()
            .flat()
            .some(
              (at) =>
                Math.hypot(
                  at.x / feature.extent - (x % 1),
                  at.y / feature.extent - (y % 1),
                ) <
                4 / 512,
            ),
        )
        .map((feature) => feature.properties),
    tagsOf: (name) => featuresOf(name).map((feature) => feature.properties),
  };
}

describe("land from a coastline that the extract cuts", () => {
  const isLand = (land, point) => land.some((ring) => ringHolds(ring, point));
  // y grows southward, so going north has the west on its left.
  const eastCoast = [
    [5, 10],
    [6, 6],
    [5, 4],
    [5, 0],
  ];
  const towns = [
    [0, 1],
    [1, 9],
    [4, 5],
  ];

  test.each([
    ["whole", [eastCoast]],
    ["in pieces out of order", [eastCoast.slice(2), eastCoast.slice(0, 3)]],
    [
      "with a gap",
      [
        [
          [5, 10],
          [6, 6],
        ],
        [
          [5.9, 5.9],
          [5, 4],
          [5, 0],
        ],
      ],
    ],
  ])("%s", (_, coastlines) => {
    const island = [
      [7, 5],
      [8, 5],
      [8, 4],
      [7, 5],
    ];
    const land = landOf([...coastlines, island], [...towns, [7.8, 4.8]]);
    expect(
      [
        [1, 5],
        [5.5, 6],
        [7.8, 4.8],
        [6.5, 5],
        [6, 1],
      ].map((point) => isLand(land, point)),
    ).toEqual([true, true, true, false, false]);
  });

  test("two coasts have the land between them", () => {
    const land = landOf(
      [
        eastCoast,
        [
          [-2, 0],
          [-2, 10],
        ],
      ],
      towns,
    );
    expect(
      [
        [-2.5, 5],
        [1, 5],
        [6.5, 5],
      ].map((point) => isLand(land, point)),
    ).toEqual([false, true, false]);
  });

  test("a sliver of land at the edge, cut crookedly, floods nothing", () => {
    const sliver = [
      [9.9, 5.2],
      [9.5, 5.1],
      [10, 5],
    ];
    const land = landOf([eastCoast, sliver], towns);
    expect(
      [
        [1, 5],
        [7.5, 2],
        [7.5, 8],
      ].map((point) => isLand(land, point)),
    ).toEqual([true, false, false]);
  });

  test("a coast that would drown the towns is ignored", () => {
    expect(
      landOf(
        [
          [
            [7, 5],
            [8, 5],
            [8, 4],
            [7, 5],
          ],
        ],
        towns,
      ),
    ).toBeNull();
  });
});

describe("the roads that are coloured by their bends", () => {
  const ORIGIN = { lat: 45, lng: 20 };
  /** Three kilometres eastward, swinging `aside` metres each way every 300. */
  const wave = (aside) =>
    Array.from({ length: 301 }, (_, i) =>
      project({
        lat:
          ORIGIN.lat +
          (aside * Math.sin((i * Math.PI) / 15)) / METERS_PER_DEGREE,
        lng: ORIGIN.lng + (10 * i) / METERS_PER_DEGREE / Math.SQRT1_2,
      }),
    );

  function classesOf(tags, shapes) {
    const roads = new BendyRoads();
    const road = throughRoadOf(tags);
    for (const shape of shapes) roads.add(lineStyleOf(tags, road), road, shape);
    const drawn = [];
    roads.drawOn({ add: (style) => drawn.push(style.tags.class) });
    return drawn;
  }

  test.each([
    [{ highway: "secondary" }, 30, ["road 3"]],
    [{ highway: "unclassified" }, 30, ["lane 3"]],
    [{ highway: "secondary" }, 3, []],
    [{ highway: "secondary", surface: "gravel" }, 30, []],
    [{ highway: "secondary", maxspeed: "30" }, 30, []],
    [{ highway: "motorway" }, 30, []],
  ])("%j, swinging %i m", (tags, aside, classes) => {
    expect(classesOf(tags, [wave(aside)])).toEqual(classes);
  });

  test("a road that the extract cuts into short ways is judged whole", () => {
    const line = wave(30);
    const pieces = Array.from({ length: 60 }, (_, i) =>
      line.slice(5 * i, 5 * i + 6),
    );
    expect(classesOf({ highway: "secondary" }, pieces.reverse())).toEqual([
      "road 3",
    ]);
  });
});

test.each([
  [
    { mountain_pass: "yes", name: "Coll", ele: "1980.4" },
    "pass",
    "Coll\n1980 m",
  ],
  [{ natural: "peak", name: "Knob", ele: "1000 ft" }, "peak", "Knob\n305 m"],
  [{ natural: "peak", name: "Knob", ele: "1,234" }, "peak", "Knob"],
  [{ natural: "peak", name: "Knob", ele: "high" }, "peak", "Knob"],
  [{ amenity: "fuel", brand: "Shell" }, "fuel", "Shell"],
  [{ amenity: "parking" }, "parking", undefined],
  [{ amenity: "parking", access: "private" }, undefined, undefined],
  [{ amenity: "fuel", access: "private" }, undefined, undefined],
  [{ natural: "peak" }, undefined, undefined],
])("the landmark %j", (tags, kind, label) => {
  const landmark = landmarkOf(tags);
  expect([landmark?.class, landmark?.label]).toEqual([kind, label]);
});

test("the style has the route's layers, and every icon that it names", () => {
  const style = JSON.parse(JSON.stringify(styleOf({ regionId: "any" })));
  const named = style.layers
    .map(({ layout }) => layout?.["icon-image"])
    .filter((name) => typeof name === "string" && !name.startsWith("room "));
  expect(new Set(named)).toEqual(new Set(Object.keys(style.metadata.icons)));
  const ids = style.layers.map(({ id }) => id);
  expect(new Set(ids).size).toBe(ids.length);
  expect(ids).toEqual(
    expect.arrayContaining(["route", "route-posts", "route-arrows"]),
  );
});

needs("shared")("Andorra's base map", () => {
  const stage = serveRegion("andorra");

  test("the overview has the road passes with their heights, hairpins and rock", () => {
    const tile = tileOf(stage, { lat: 42.556, lng: 1.572 }, 9);
    const labels = tile.tagsOf("landmarks").map(({ label }) => label);
    expect(labels).toContain("Coll d'Ordino\n1980 m");
    // It is higher, but only a footpath crosses it.
    expect(labels.join()).not.toContain("Port de Siguer");
    const classesOf = (layer) => tile.tagsOf(layer).map((tags) => tags.class);
    expect(classesOf("roads")).toContain("minor");
    expect(classesOf("bends")).toContain("road 3");
    expect(classesOf("cover")).toEqual(
      expect.arrayContaining(["moor", "rock"]),
    );
  });
});

needs("shared")("the Isle of Man's base map", () => {
  const stage = serveRegion("isle-of-man");

  const tileAt = (point, z) => tileOf(stage, point, z);

  test.each([3, 6, 7, 9, 10, 13])(
    "land and sea are told apart at zoom %i",
    (z) => {
      const grounds = [
        [54.26, -4.46],
        [54.1, -4.3],
        [50, -20],
      ].map(([lat, lng]) => tileAt({ lat, lng }, z).ground);
      expect(grounds).toEqual(["land", "sea", "sea"]);
    },
  );

  test("towns show from afar, and street names close up", () => {
    const peel = { lat: 54.222, lng: -4.691 };
    expect(tileAt(peel, 8).tagsOf("towns")).toContainEqual(
      expect.objectContaining({ name: "Peel", class: "town" }),
    );
    expect(
      tileAt(peel, 8)
        .tagsOf("roads")
        .some((road) => road.name),
    ).toBe(false);
    expect(tileAt(peel, 13).tagsOf("roads")).toContainEqual(
      expect.objectContaining({ name: "Derby Road", ref: "A20" }),
    );
  });

  test("Snaefell is named from afar on tinted ground, and fuel shows closer up", () => {
    const snaefell = { lat: 54.2634, lng: -4.4617 };
    expect(tileAt(snaefell, 8).tagsHere("landmarks")).toEqual([
      { class: "peak", name: "Snaefell", label: "Snaefell\n621 m", rank: 621 },
    ]);
    expect(tileAt(snaefell, 10).tagsHere("hills")).toHaveLength(1);
    const classesAt = (z) =>
      new Set(
        tileAt({ lat: 54.152, lng: -4.485 }, z)
          .tagsOf("landmarks")
          .map((tags) => tags.class),
      );
    expect(classesAt(9)).toEqual(new Set(["peak"]));
    expect([...classesAt(13)]).toEqual(
      expect.arrayContaining(["fuel", "cafe", "parking"]),
    );
  });

  test("a twisty route keeps to coloured roads far more than the fastest does", async () => {
    const points = await Promise.all(["Port Erin", "Ramsey"].map(stage.find));
    const colouredShareOf = async (style) => {
      const { polyline } = await stage.route(
        points.map(({ lat, lng }) => ({ lat, lng })),
        { style },
      );
      const spots = resample(decodePolyline(polyline), 1000);
      return (
        spots.filter((spot) => tileAt(spot, 10).tagsHere("bends").length > 0)
          .length / spots.length
      );
    };
    expect(await colouredShareOf("twisty")).toBeGreaterThan(
      1.3 * (await colouredShareOf("fastest")),
    );
  });

  test("the style's tiles and library are served from here, to keep", async () => {
    const { body: style } = await stage.server.guest.get("/map/style.json");
    const tile = style.sources.region.tiles[0].replace("{z}/{x}/{y}", "0/0/0");
    for (const address of [
      tile,
      `${style.metadata.libraryUrl}maplibre-gl.mjs`,
      `${style.metadata.libraryUrl}createMap.mjs`,
    ]) {
      const { status, headers } = await stage.server.guest.get(address);
      expect([status, headers.get("cache-control")]).toEqual([
        200,
        expect.stringContaining("immutable"),
      ]);
    }
    expect(
      (
        await stage.server.guest.get(
          `${style.metadata.libraryUrl}..%2Fpackage.json`,
        )
      ).status,
    ).toBe(400);
  });
});
