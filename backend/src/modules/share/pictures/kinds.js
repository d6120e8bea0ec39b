// What a first visit's 70 KB leaves for a map, after the page, its scripts and
// the copy of the roadbook.
const WEBP = { format: "webp", extension: "webp", maxBytes: 42_000 };
const JPEG = { format: "jpeg", extension: "jpg", maxBytes: 280_000 };

/** Each picture's size in layout pixels, which `scale` multiplies. */
export const PICTURES = {
  map: { ...WEBP, width: 380, height: 290, scale: 2 },
  "large-map": { ...WEBP, width: 620, height: 580, scale: 1.5 },
  preview: { ...JPEG, width: 750, height: 393.75, scale: 1.6, panelWidth: 335 },
};
