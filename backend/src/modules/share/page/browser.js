// Runs in the reader's browser. The page is complete without it.

const card = document.querySelector(".map");
const explore = card.querySelector(".explore");
const print = document.querySelector(".print");

const say = (text) => (explore.querySelector("span").textContent = text);

const element = (tag, properties) =>
  Object.assign(document.createElement(tag), properties);

async function fetchJson(url) {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`${url} answered ${response.status}`);
  return response.json();
}

const loadStyles = (href) =>
  new Promise((onload, onerror) =>
    document.head.append(
      element("link", { rel: "stylesheet", href, onload, onerror }),
    ),
  );

function addMarkers({ Marker }, map, { arrows, markers }) {
  const add = (point, node, options) => {
    new Marker({ element: node, ...options }).setLngLat(point).addTo(map);
  };
  for (const arrow of arrows) {
    const node = element("div", { className: "arrow", ariaHidden: "true" });
    add(arrow, node, { rotation: arrow.bearing });
  }
  for (const marker of [...markers].reverse()) {
    const node = element("div", {
      className: `marker marker-${marker.label}`,
      textContent: marker.label,
      title: marker.name,
      role: "img",
      ariaLabel: `${marker.label}: ${marker.name}`,
    });
    add(marker, node);
  }
}

async function openMap(container) {
  const { library } = card.dataset;
  const [maplibre, style, drawing] = await Promise.all([
    import(`${library}maplibre-gl.mjs`),
    fetchJson("/map/style.json"),
    fetchJson(card.dataset.drawing),
    loadStyles(`${library}maplibre-gl.css`),
  ]);
  Object.assign(style.sources, drawing.sources);
  const firstLabel = style.layers.findIndex(({ type }) => type === "symbol");
  style.layers.splice(firstLabel, 0, ...drawing.lineLayers);
  style.layers.push(...drawing.labelLayers);
  maplibre.setWorkerUrl(`${library}maplibre-gl-worker.mjs`);
  card.querySelector("picture").after(container);
  const map = new maplibre.Map({
    container,
    style,
    bounds: drawing.bounds,
    fitBoundsOptions: { padding: 48, maxZoom: 15 },
    attributionControl: { compact: false },
    dragRotate: false,
    touchPitch: false,
    transformRequest: (url) => ({ url: new URL(url, location.origin).href }),
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  map.addControl(new maplibre.NavigationControl({ showCompass: false }));
  addMarkers(maplibre, map, drawing);
  return map;
}

let live = null;
let isLoading = false;

async function toggleMap() {
  if (isLoading) return;
  if (live) {
    live.remove();
    live.getContainer().remove();
    live = null;
    say("Explore the map");
    return;
  }
  const container = element("div", { className: "live" });
  isLoading = true;
  say("Loading the map…");
  try {
    live = await openMap(container);
    say("Back to the overview");
    card.scrollIntoView({ block: "nearest" });
    live.getCanvas().focus({ preventScroll: true });
  } catch {
    container.remove();
    say("Couldn't load the map. Try again");
  } finally {
    isLoading = false;
  }
}

explore.addEventListener("click", toggleMap);
card.querySelector("img").addEventListener("click", toggleMap);
print.addEventListener("click", () => window.print());
explore.hidden = false;
print.hidden = false;
