import { SERVER_URL } from "@/config/server";

/** An address on our server, which serves the library, the style and the tiles. */
const onServer = (path) => new URL(path, SERVER_URL).href;

const loadStylesheet = (href) =>
  new Promise((onload, onerror) => {
    const link = document.createElement("link");
    Object.assign(link, { rel: "stylesheet", href, onload, onerror });
    document.head.append(link);
  });

let attempts = 0;

async function load() {
  const reply = await fetch(onServer("/map/style.json"));
  if (!reply.ok) throw new Error(`The map style answered ${reply.status}`);
  const style = await reply.json();
  const folder = style.metadata.libraryUrl.replace(/\/?$/, "/");
  // A browser remembers a failed import, so a retry needs another address.
  const retry = attempts++ > 0 ? `?attempt=${attempts}` : "";
  const importFile = (name) =>
    import(/* @metro-ignore */ onServer(`${folder}${name}${retry}`));
  const [library, { default: createMap }] = await Promise.all([
    importFile("maplibre-gl.mjs"),
    importFile("createMap.mjs"),
    loadStylesheet(onServer(`${folder}maplibre-gl.css`)),
  ]);
  return { library, createMap, style };
}

let loading = null;

/** `{library, createMap, style}`, fetched when the first map shows. A failure is not kept. */
export default function loadMapLibre() {
  loading ??= load().catch((error) => {
    loading = null;
    throw error;
  });
  return loading;
}
