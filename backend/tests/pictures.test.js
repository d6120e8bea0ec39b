import sharp from "sharp";
import { PALETTE, toPixel, worldPixelsAt } from "#rules";
import liveDrawingOf from "../src/modules/share/page/liveDrawing.js";
import { PICTURES } from "../src/modules/share/pictures/kinds.js";
import createPictureRenderer from "../src/modules/share/pictures/pictureRenderer.js";
import { subjectOf } from "../src/modules/share/pictures/subjects.js";
import { PLACES, emptyMap, rideOf } from "./share/fixtures.js";

const { douglas, ramsey } = PLACES;
const renderer = createPictureRenderer({ map: emptyMap() });
afterAll(() => renderer.close());

/** How many of a picture's pixels are near a colour. */
async function pixelsNear(picture, color) {
  const data = await sharp(await picture.draw())
    .raw()
    .toBuffer();
  const wanted = Buffer.from(color.slice(1), "hex");
  let count = 0;
  for (let i = 0; i < data.length; i += 3) {
    if (wanted.every((value, j) => Math.abs(data[i + j] - value) < 20)) count++;
  }
  return count;
}

test("an erased ride's picture shows no start, where a whole ride's does", async () => {
  const erased = rideOf({
    routePolyline: "",
    startPoint: douglas,
    endPoint: douglas,
    stops: [],
  });
  const startOn = (ride) =>
    pixelsNear(renderer.picturesOf(ride).map, PALETTE.success);
  expect(await startOn(rideOf())).toBeGreaterThan(300);
  expect(await startOn(erased)).toBe(0);
  expect(subjectOf("preview", erased).words.start).toBeNull();
  expect(liveDrawingOf(erased)).toMatchObject({
    markers: [],
    bounds: expect.any(Array),
  });
});

test("the meeting time and the host redraw the preview, and not the map", async () => {
  const [plain, ...others] = [
    {},
    { meetMinutes: 15 },
    { host: "Manx Riders" },
  ].map((fields) =>
    renderer.picturesOf(rideOf({ meetMinutes: 0, host: null, ...fields })),
  );
  for (const { map, preview } of others) {
    expect(map.version).toBe(plain.map.version);
    expect((await preview.draw()).equals(await plain.preview.draw())).toBe(
      false,
    );
  }
});

test("an organizer's page has a preview of the size that chats want", async () => {
  const [short, long] = ["Manx Riders", "W".repeat(60)].map((title) =>
    renderer.pagePictureOf({ title }),
  );
  expect(short.file).not.toBe(long.file);
  const bytes = await long.draw();
  expect(await sharp(bytes).metadata()).toMatchObject({
    format: "jpeg",
    width: 1200,
    height: 630,
  });
  expect(bytes.length).toBeLessThan(PICTURES.preview.maxBytes);
});

test("the live map keeps the markers of one place apart at every zoom", () => {
  const { placings } = liveDrawingOf(
    rideOf({ places: [douglas, ramsey, douglas, ramsey] }),
  );
  for (let zoom = 4; zoom <= 18; zoom += 0.3) {
    const { positions } = placings.findLast(({ fromZoom }) => fromZoom <= zoom);
    const view = {
      width: 0,
      height: 0,
      center: douglas,
      worldPixels: worldPixelsAt(zoom),
    };
    const pixels = positions.map((position) => toPixel(view, position));
    const gaps = pixels.flatMap((a, i) =>
      pixels.slice(0, i).map((b) => Math.hypot(a.x - b.x, a.y - b.y)),
    );
    expect(Math.min(...gaps)).toBeGreaterThanOrEqual(30);
  }
});
