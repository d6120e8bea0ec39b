// Keeps an open page true. It asks for itself again, which costs the server a
// 304 while nothing has changed, and replaces the parts that differ.

const EVERY_MS = 20_000;
const RETRY_MS = 10_000;
const TIMEOUT_MS = 8000;
const SLOW_MS = 1500;

const main = document.querySelector("main");
const partsOf = (root) => [...root.querySelectorAll("[data-part]")];

// As the server sent them, before anything here or the reader changed them.
const sent = new Map(partsOf(main).map((part) => [part, part.innerHTML]));

const warning = document.createElement("p");
warning.className = "stale";
warning.setAttribute("role", "status");
main.prepend(warning);

let source = location.pathname;
let shownTag, timer, request;
// copyWorker.js marks a copy that it answers with. Back shows the browser's own
// copy without asking, so the history entry remembers the time too.
const isCopy = "checkedAt" in main.dataset;
let checkedAt = Number(main.dataset.checkedAt) || history.state?.checkedAt;

function markChecked() {
  checkedAt = Date.now();
  history.replaceState({ checkedAt }, "");
  warning.textContent = "";
}

function warnOfAge(lead) {
  const minutes = Math.floor((Date.now() - checkedAt) / 60_000);
  const [unit, length] = [
    ["day", 1440],
    ["hour", 60],
    ["minute", 1],
  ].find(([, each]) => minutes >= each) ?? [null];
  const age = unit
    ? new Intl.RelativeTimeFormat("en").format(
        -Math.floor(minutes / length),
        unit,
      )
    : "under a minute ago";
  const text = `${lead} This page is from ${age}, and may be out of date.`;
  if (warning.textContent !== text) warning.textContent = text;
}

/** Keeps open what was open, and the keyboard's focus where it was. */
function replace(part, fresh) {
  const opened = [...part.querySelectorAll("[open]")].map(({ id }) => id);
  const controls = () => [...part.querySelectorAll("a, button, summary")];
  const focused = controls().indexOf(document.activeElement);
  sent.set(part, fresh.innerHTML);
  for (const details of fresh.querySelectorAll("details")) {
    details.open = opened.includes(details.id);
  }
  part.replaceChildren(...fresh.childNodes);
  controls()[focused]?.focus({ preventScroll: true });
}

function show(page) {
  const fresh = page.querySelector("main");
  // After an upgrade, the new page may need other styles or another script.
  if (fresh.dataset.build !== main.dataset.build) return location.reload();
  document.title = page.title;
  main.className = fresh.className;
  main.dataset.copy = fresh.dataset.copy;
  const parts = partsOf(main);
  partsOf(fresh).forEach((part, i) => {
    if (part.innerHTML !== sent.get(parts[i])) replace(parts[i], part);
  });
}

async function ask(signal) {
  const reply = await fetch(source, { cache: "no-cache", signal });
  const text = await reply.text();
  const tag = reply.headers.get("ETag");
  if (reply.ok && tag && tag === shownTag) return;
  const page = new DOMParser().parseFromString(text, "text/html");
  if (page.querySelector("main.gone")) return location.reload();
  // Anything else is our own fault, a proxy's, or some Wi-Fi's sign-in page.
  if (!page.querySelector("main[data-build]")) throw new Error("No page came");
  show(page);
  shownTag = tag;
}

async function check() {
  clearTimeout(timer);
  request?.abort();
  request = null;
  if (document.hidden) return;
  const own = (request = new AbortController());
  const deadline = setTimeout(() => own.abort(), TIMEOUT_MS);
  // A tab that slept must not pass for fresh while a weak signal answers.
  const hasSlept =
    Date.now() - checkedAt > 3 * EVERY_MS && !warning.textContent;
  if (hasSlept) timer = setTimeout(warnOfAge, SLOW_MS, "Checking for changes.");
  const isAnswered = await ask(own.signal).then(
    () => true,
    () => false,
  );
  clearTimeout(deadline);
  if (request !== own) return;
  clearTimeout(timer);
  if (isAnswered) markChecked();
  else warnOfAge("Can't reach the server.");
  timer = setTimeout(check, isAnswered ? EVERY_MS : RETRY_MS);
  const detail = { isAnswered, version: shownTag ?? checkedAt };
  document.dispatchEvent(new CustomEvent("pagechecked", { detail }));
}

/** An opened way to navigate that has no links yet names the page that waits for them. */
function fetchLinks({ target }) {
  const pending = target.open && target.querySelector(".pending");
  if (!pending || source === pending.pathname) return;
  source = pending.pathname;
  check();
}

document.addEventListener("toggle", fetchLinks, true);
document.addEventListener("visibilitychange", check);
addEventListener("focus", check);
addEventListener("online", check);
addEventListener("offline", check);
addEventListener("pageshow", ({ persisted }) => persisted && check());

if (isCopy) {
  history.replaceState({ checkedAt }, "");
  warnOfAge("Checking for changes.");
}
if (checkedAt) check();
else {
  markChecked();
  timer = setTimeout(check, EVERY_MS);
}
