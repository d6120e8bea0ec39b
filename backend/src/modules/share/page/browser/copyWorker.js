// The service worker that keeps a copy of each link that the reader has opened,
// and answers with it when the server does not. A link has one cache, named by
// its path, which holds its pages, the script, a still map and the time.

const MOST_LINKS = 30;
const PATIENCE_MS = 4000;
// Longer than stayTrue.js waits, so that a reload which it asked for gets past the copy.
const RELOAD_PATIENCE_MS = 10_000;
const CHECKED_AT = "/checked-at";

const LINK = /^\/[rp]\/[0-9a-z]{10}(?![0-9a-z])/i;

/**
 * What a page asks to have kept. With no `pages`, the copy is to go.
 *
 * @typedef {object} Wish
 * @property {string} link
 * @property {string[]} pages
 * @property {string} script
 * @property {string} [map]
 * @property {string} version Changes with the page.
 */

async function stampOf(link) {
  const stamp = await caches.match(CHECKED_AT, { cacheName: link });
  return stamp?.json();
}

async function forgetOldest() {
  const links = (await caches.keys()).filter((name) => LINK.test(name));
  if (links.length <= MOST_LINKS) return;
  const times = await Promise.all(
    links.map(async (link) => (await stampOf(link))?.at ?? 0),
  );
  await caches.delete(links[times.indexOf(Math.min(...times))]);
}

/** @param {Wish} wish */
async function keep({ link, pages, script, map, version }) {
  if (pages.length === 0) return caches.delete(link);
  const cache = await caches.open(link);
  if ((await stampOf(link))?.version !== version) {
    // All or none, so that one time is true of them all.
    await cache.addAll([...pages, script]);
    const wanted = [...pages, script, map, CHECKED_AT];
    for (const { url } of await cache.keys()) {
      if (!wanted.includes(url.slice(location.origin.length))) {
        await cache.delete(url, { ignoreVary: true });
      }
    }
  }
  const stamp = JSON.stringify({ version, at: Date.now() });
  await cache.put(CHECKED_AT, new Response(stamp));
  await forgetOldest();
  if (map && !(await cache.match(map))) await cache.add(map);
}

/** The copy of a page, which tells stayTrue.js how old it is. */
async function keptPage(link, path) {
  const page = await caches.match(path, { cacheName: link, ignoreVary: true });
  const stamp = await stampOf(link);
  if (!page || !stamp) return undefined;
  const html = (await page.text()).replace(
    "<main ",
    `<main data-checked-at="${stamp.at}" `,
  );
  const headers = new Headers(page.headers);
  headers.delete("Content-Encoding");
  headers.delete("Content-Length");
  return new Response(html, { headers });
}

/** Whichever size was kept, since a phone that is turned asks for the other. */
async function keptMap(link) {
  if (!(await caches.has(link))) return undefined;
  const kept = await (await caches.open(link)).matchAll();
  return kept.find(({ url }) => url.endsWith(".webp"));
}

/** The server's answer. If that fails or is slow, the one that `findCopy` has, if any. */
async function freshOrKept(answer, patienceMs, findCopy) {
  const early = await Promise.race([
    answer.catch(() => null),
    new Promise((resolve) => setTimeout(resolve, patienceMs)),
  ]);
  // A proxy answers for a stopped server with a 5xx.
  if (early && early.status < 500) return early;
  return (await findCopy()) ?? answer;
}

async function fetchPage(request, link) {
  const reply = await fetch(request);
  if (reply.status === 404) await caches.delete(link);
  return reply;
}

/** The answer to a request, or nothing for one that is the browser's own to make. */
function answerOf(request) {
  const { pathname } = new URL(request.url);
  const [link] = LINK.exec(pathname) ?? [];
  const kept = () => caches.match(request.url, { ignoreVary: true });
  // The script's and a map's addresses change with their content.
  if (pathname === "/share/page.js") {
    return kept().then((script) => script ?? fetch(request));
  }
  if (link && request.destination === "image") {
    return kept().then(
      (map) =>
        map ?? freshOrKept(fetch(request), PATIENCE_MS, () => keptMap(link)),
    );
  }
  const isFile = /\.\w/.test(pathname);
  if (!link || request.mode !== "navigate" || isFile) return undefined;
  const roadbook = `${link}/roadbook`;
  return freshOrKept(
    fetchPage(request, link),
    request.cache === "default" ? PATIENCE_MS : RELOAD_PATIENCE_MS,
    () => keptPage(link, pathname.startsWith(roadbook) ? roadbook : link),
  );
}

addEventListener("install", () => self.skipWaiting());

addEventListener("fetch", (event) => {
  const answer = answerOf(event.request);
  if (answer) event.respondWith(answer);
});

// One at a time, so that an older copy never lands on a newer one. The page asks
// again at its next check, which makes up for a failure.
let keeping = Promise.resolve();
addEventListener("message", (event) => {
  keeping = keeping.then(() => keep(event.data)).catch(() => {});
  event.waitUntil(keeping);
});
