// Runs in the reader's browser, for the web app and for the public page. It is
// served beside MapLibre, and makes the images that the style names.

const PIXEL_RATIO = 3;
/** Labels are kept from the edges by unseen posts, too close for one to pass between. */
const POST = { size: 8, spacing: 20 };

const onServer = (path) => new URL(path, import.meta.url).href;

function drawIcon({ size, shapes }) {
  const pixels = size * PIXEL_RATIO;
  const canvas = document.createElement("canvas");
  Object.assign(canvas, { width: pixels, height: pixels });
  const pen = canvas.getContext("2d");
  pen.scale(PIXEL_RATIO, PIXEL_RATIO);
  Object.assign(pen, { lineJoin: "round", lineCap: "round" });
  for (const { path, fill, stroke, width } of shapes) {
    Object.assign(pen, {
      fillStyle: fill,
      strokeStyle: stroke,
      lineWidth: width,
    });
    if (stroke) pen.stroke(new Path2D(path));
    if (fill) pen.fill(new Path2D(path));
  }
  return pen.getImageData(0, 0, pixels, pixels);
}

/** An icon of the style, or for "room 30 20" a clear image of that size. */
function addImage(map, icons, name) {
  if (icons[name]) {
    map.addImage(name, drawIcon(icons[name]), { pixelRatio: PIXEL_RATIO });
    return;
  }
  const [width, height] = name.split(" ").slice(1).map(Number);
  map.addImage(name, new ImageData(width, height));
}

/** The pixels of the posts that fill a box. */
function postsIn([left, top, right, bottom]) {
  const [columns, rows] = [right - left, bottom - top].map((length) =>
    Math.max(0, Math.ceil(length / POST.spacing)),
  );
  return Array.from({ length: columns * rows }, (_, i) => [
    left + (((i % columns) + 0.5) * (right - left)) / columns,
    top + ((Math.floor(i / columns) + 0.5) * (bottom - top)) / rows,
  ]);
}

/** Keeps labels from being cut by the map's edge, or by what lies over it. */
function fence(map, { insets, corners }) {
  const { clientWidth: width, clientHeight: height } = map.getContainer();
  const [left, top] = [insets.left, insets.top];
  const [right, bottom] = [width - insets.right, height - insets.bottom];
  function cornerBoxOf(corner) {
    const x = corner.at.endsWith("left") ? left : right - corner.width;
    const y = corner.at.startsWith("top") ? top : bottom - corner.height;
    return [x, y, x + corner.width, y + corner.height];
  }
  // Each side takes in the edge itself. A post beyond it might lie in a tile that is not drawn.
  const coordinates = [
    [0, 0, width, top + 1],
    [0, bottom - 1, width, height],
    [0, top, left + 1, bottom],
    [right - 1, top, width, bottom],
    ...corners.map(cornerBoxOf),
  ]
    .flatMap(postsIn)
    .map((pixel) => map.unproject(pixel).toArray());
  map.getSource("fence")?.setData({
    type: "Feature",
    properties: { room: `room ${POST.size} ${POST.size}` },
    geometry: { type: "MultiPoint", coordinates },
  });
}

/**
 * A map that stays north up and flat, from MapLibre and the options of its
 * `Map`, with our style among them. `cover({insets, corners})` says what lies
 * over it: the pixels of each side, and `{at, width, height}` for a corner such as
 * "top right".
 */
export default function createMap(library, options) {
  library.setWorkerUrl(onServer("maplibre-gl-worker.mjs"));
  const map = new library.Map({
    maxZoom: 18,
    maxPitch: 0,
    dragRotate: false,
    touchPitch: false,
    transformRequest: (url) => ({ url: onServer(url) }),
    ...options,
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  // A tile that fails leaves a blank square, and is asked for again on a move.
  map.on("error", () => {});
  map.setMissingStyleImageResolver((name) => {
    if (!map.hasImage(name)) addImage(map, options.style.metadata.icons, name);
  });

  let covered = {
    insets: { top: 0, bottom: 0, left: 0, right: 0 },
    corners: [],
  };
  for (const type of ["style.load", "moveend"])
    map.on(type, () => fence(map, covered));
  return {
    map,
    cover(parts) {
      covered = { ...covered, ...parts };
      fence(map, covered);
    },
  };
}
