// Has copyWorker.js keep this link for when there is no signal. A browser allows
// that only over HTTPS, and some never do.

const main = document.querySelector("main");

function wishOf(version) {
  const { maps = [], wideMedia, ...copy } = JSON.parse(main.dataset.copy);
  // The size that this screen shows, which the browser therefore has already.
  const map = maps[wideMedia && matchMedia(wideMedia).matches ? 1 : 0];
  return { ...copy, map, version };
}

async function keep(version) {
  const registration = await registering;
  const worker =
    registration?.active ?? registration?.waiting ?? registration?.installing;
  worker?.postMessage(wishOf(version));
}

const registering =
  main.dataset.copy &&
  navigator.serviceWorker
    ?.register("/share/worker.js", { scope: location.pathname.slice(0, 3) })
    .catch(() => null);

document.addEventListener("pagechecked", ({ detail }) => {
  if (detail.isAnswered) keep(detail.version);
});
if (!main.dataset.checkedAt) keep(`loaded ${Date.now()}`);
