// Swaps the still map for an interactive one, which loads only when asked for.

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

/** The server has placed the markers for each zoom, so that none hides another. */
function addMarkers({ Marker }, map, { markers, placings }) {
  const added = markers.map((marker) => {
    const node = element("div", {
      className: `marker marker-${marker.label}`,
      textContent: marker.label,
      title: marker.name,
      role: "img",
      ariaLabel: `${marker.label}: ${marker.name}`,
    });
    return new Marker({ element: node }).setLngLat(marker).addTo(map);
  });
  let shown;
  function place() {
    const placing =
      placings.findLast(({ fromZoom }) => fromZoom <= map.getZoom()) ??
      placings[0];
    if (placing === shown) return;
    shown = placing;
    placing.positions.forEach((position, i) => added[i].setLngLat(position));
    for (const [name, data] of Object.entries(placing.data)) {
      map.getSource(name).setData(data);
    }
  }
  map.once("style.load", () => {
    place();
    map.on("zoom", place);
  });
}

/** The route is drawn from its own data, so it stays right when tiles fail. */
function reportFailedTiles(map, container) {
  const failed = [];
  const note = element("p", { className: "tiles", role: "status" });
  const retry = element("button", {
    type: "button",
    textContent: "Try again",
    onclick() {
      note.replaceChildren();
      // Each is named: asked to refresh a whole source, MapLibre leaves failed tiles waiting.
      for (const { sourceId, tile } of failed.splice(0)) {
        map.refreshTiles(sourceId, [tile.tileID.canonical]);
      }
    },
  });
  map.on("error", ({ tile, sourceId }) => {
    if (!tile) return;
    if (failed.length === 0)
      note.append("Some of the map didn't load. ", retry);
    failed.push({ sourceId, tile });
  });
  container.append(note);
}

async function openMap(card, container) {
  const { library } = card.dataset;
  const [maplibre, { default: createMap }, style, drawing] = await Promise.all([
    import(`${library}maplibre-gl.mjs`),
    import(`${library}createMap.mjs`),
    fetchJson("/map/style.json"),
    fetchJson(card.dataset.drawing),
    loadStyles(`${library}maplibre-gl.css`),
  ]);
  for (const [name, data] of Object.entries(drawing.data)) {
    style.sources[name].data = data;
  }
  card.querySelector("picture").after(container);
  const { map, cover } = createMap(maplibre, {
    container,
    style,
    bounds: drawing.bounds,
    fitBoundsOptions: { padding: 48, maxZoom: 15 },
    attributionControl: { compact: false },
  });
  map.addControl(new maplibre.NavigationControl({ showCompass: false }));
  // The zoom buttons and the credit, which labels keep clear of.
  cover({
    corners: [
      { at: "top right", width: 56, height: 100 },
      { at: "bottom right", width: 200, height: 22 },
    ],
  });
  addMarkers(maplibre, map, drawing);
  reportFailedTiles(map, container);
  return map;
}

let live = null;
let isLoading = false;

function closeMap() {
  live.remove();
  live.getContainer().remove();
  live = null;
}

/** When the route changes, its card is replaced, and the old route's map goes with it. */
function dropOldMap() {
  if (live && !live.getContainer().isConnected) closeMap();
}

async function toggleMap(card) {
  const say = (text) =>
    (card.querySelector(".explore span").textContent = text);
  if (isLoading) return;
  if (live) {
    closeMap();
    say("Explore the map");
    return;
  }
  const container = element("div", { className: "live" });
  isLoading = true;
  say("Loading the map…");
  try {
    live = await openMap(card, container);
    say("Back to the overview");
    card.scrollIntoView({ block: "nearest" });
    live.getCanvas().focus({ preventScroll: true });
    dropOldMap();
  } catch {
    container.remove();
    say("Couldn't load the map. Try again");
  } finally {
    isLoading = false;
  }
}

document.addEventListener("click", ({ target }) => {
  if (target.closest(".explore, .map picture"))
    toggleMap(target.closest(".map"));
});
document.addEventListener("pagechecked", dropOldMap);
