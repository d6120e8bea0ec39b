// The page takes no input. A click on Join leaves a one-use note for the web app,
// which shares this origin, and the app's session tells whether the reader is going.

const WORDS = {
  going: ["You're going", "See who else is, or cancel"],
  organizer: ["You're the organizer", "Open the ride to change it"],
};

const joinLink = () => document.querySelector(".join");

// Private browsing may block the store, and then the app asks for one more tap.
function withStore(action) {
  try {
    return action(localStorage);
  } catch {
    return undefined;
  }
}

const tokenNow = () =>
  withStore((store) => JSON.parse(store.getItem("session"))?.token);

let known = {};
let asked = 0;

const roleNow = () => (known.token === tokenNow() ? known.role : null) ?? "";

function paint() {
  const [link, role] = [joinLink(), roleNow()];
  if (!link || (link.dataset.role ?? "") === role) return;
  const [label, hint] = WORDS[role] ?? ["Join this ride"];
  link.dataset.role = role;
  link.textContent = label;
  if (hint) {
    const small = document.createElement("small");
    small.textContent = hint;
    link.append(" ", small);
  }
}

async function fetchRole(slug, token) {
  const reply = await fetch(`/me/role/${slug}`, {
    headers: { Authorization: `Bearer ${token}` },
  });
  if (reply.status === 401) return null;
  if (!reply.ok) throw new Error(`The server answered ${reply.status}`);
  return (await reply.json()).role;
}

async function learnRole() {
  paint();
  const [link, token, turn] = [joinLink(), tokenNow(), ++asked];
  if (!link || !token) return;
  // With no answer, the last one stands, under the page's warning of its age.
  const role = await fetchRole(link.dataset.slug, token).catch(roleNow);
  if (turn !== asked) return;
  known = { token, role };
  paint();
}

document.addEventListener("click", ({ target }) => {
  const link = target.closest(".join");
  if (!link || link.dataset.role) return;
  const intent = { slug: link.dataset.slug, at: Date.now() };
  withStore((store) => store.setItem("joinIntent", JSON.stringify(intent)));
});
document.addEventListener("pagechecked", learnRole);
addEventListener("storage", ({ key }) => {
  if (key === "session" || key === null) learnRole();
});
learnRole();
