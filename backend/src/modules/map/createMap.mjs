// Runs in the reader's browser, for the web app and for the public page. It is
// served beside MapLibre, and makes the images that the style names.

const PIXEL_RATIO = 3;
/** Labels are kept from the edge by a row of unseen posts, too close for one to pass between. */
const POST = 24;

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

/** The pixels of posts just outside a box's sides, or just inside them. */
function postsAround({ left, top, right, bottom }, outward) {
  const by = (outward * POST) / 2;
  const posts = [];
  for (let x = left - by; x < right + by; x += POST)
    posts.push([x, top - by], [x, bottom + by]);
  for (let y = top - by; y < bottom + by; y += POST)
    posts.push([left - by, y], [right + by, y]);
  return posts;
}

/** Keeps labels from being cut by the map's edge, or by what lies over it. */
function fence(map, { insets, corners }) {
  const { clientWidth, clientHeight } = map.getContainer();
  const { left, top } = insets;
  const right = clientWidth - insets.right;
  const bottom = clientHeight - insets.bottom;
  const cornerBoxOf = ({ side, width, height }) => ({
    left: side === "left" ? left : right - width,
    right: side === "left" ? left + width : right,
    top: bottom - height,
    bottom,
  });
  const coordinates = [
    ...postsAround({ left, top, right, bottom }, 1),
    ...corners
      .filter(({ height }) => height > 0)
      .flatMap((corner) => postsAround(cornerBoxOf(corner), -1)),
  ].map((pixel) => map.unproject(pixel).toArray());
  map.getSource("fence")?.setData({
    type: "Feature",
    properties: { room: `room ${POST} ${POST}` },
    geometry: { type: "MultiPoint", coordinates },
  });
}

/**
 * A map that stays north up and flat, from MapLibre and the options of its
 * `Map`, with our style among them. `cover({insets, corners})` says what lies
 * over it: the pixels of each side, and `{side, width, height}` at the lower corners.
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
