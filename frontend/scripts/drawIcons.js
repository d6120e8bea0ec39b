// Draws the PNG icons from public/favicon.svg. Run it after changing that file.
const { Buffer } = require("node:buffer");
const { readFileSync } = require("node:fs");
const path = require("node:path");
const sharp = require("sharp");
const { APP_DIR } = require("./expo");

const SIZES = {
  "assets/icon.png": 1024,
  "public/apple-touch-icon.png": 180,
  "public/icon-192.png": 192,
  "public/icon-512.png": 512,
};

// iOS rounds the corners itself, and refuses transparency.
const square = readFileSync(
  path.join(APP_DIR, "public/favicon.svg"),
  "utf8",
).replace(/ rx="\d+"/, "");

for (const [file, size] of Object.entries(SIZES)) {
  sharp(Buffer.from(square))
    .resize(size)
    .removeAlpha()
    .png({ compressionLevel: 9 })
    .toFile(path.join(APP_DIR, file));
}
