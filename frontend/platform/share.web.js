export async function shareMessage(text) {
  if (!navigator.share) return false;
  return navigator.share({ text }).then(
    () => true,
    (error) => error.name === "AbortError",
  );
}

/** Browsers refuse to share a GPX file, so it downloads. */
export async function shareGpx({ name, text }) {
  const href = URL.createObjectURL(
    new Blob([text], { type: "application/gpx+xml" }),
  );
  Object.assign(document.createElement("a"), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), 60_000);
}
