import { gunzipSync } from "node:zlib";
import { VectorTile } from "@mapbox/vector-tile";
import { PbfReader } from "pbf";
import landOf from "../scripts/region/map/coast.js";
import { project, ringHolds } from "../scripts/region/map/shapes.js";
import { needs } from "./support/needs.js";
import serveRegion from "./support/regionServer.js";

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

needs("shared")("the Isle of Man's base map", () => {
  const stage = serveRegion("isle-of-man");

  function tileAt(point, z) {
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
      tagsOf: (name) => featuresOf(name).map((feature) => feature.properties),
    };
  }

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

  test("the style's tiles and library are served from here, to keep", async () => {
    const { body: style } = await stage.server.guest.get("/map/style.json");
    const tile = style.sources.region.tiles[0].replace("{z}/{x}/{y}", "0/0/0");
    for (const address of [
      tile,
      `${style.metadata.libraryUrl}maplibre-gl.mjs`,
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
