export function onStoredElsewhere(handler) {
  window.addEventListener("storage", ({ key }) => key && handler(key));
}

// A full or blocked store costs only what would have been remembered.

export function keepInTab(key, value) {
  try {
    sessionStorage.removeItem(key);
    if (value !== null) sessionStorage.setItem(key, JSON.stringify(value));
  } catch {}
}

export function keptInTab(key) {
  try {
    return JSON.parse(sessionStorage.getItem(key));
  } catch {
    return null;
  }
}
