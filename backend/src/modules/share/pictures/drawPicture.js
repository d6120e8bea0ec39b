import sharp from "sharp";
import { BASE_LAYERS } from "../../map/services.js";
import { PICTURES } from "./kinds.js";
import pagePreview from "./pagePreview.js";
import previewPanel from "./previewPanel.js";
import stillMap from "./stillMap.js";

// Each picture is drawn once, so libvips' cache would only hold memory, and one
// thread leaves the other cores to answer requests.
sharp.cache(false);
sharp.concurrency(1);

const FORMAT_OPTIONS = {
  webp: { effort: 3 },
  jpeg: { chromaSubsampling: "4:4:4" },
};

// `[share of the width, quality, the least that it weighs against the first]`,
// best first. Past a point, fewer pixels look better than worse ones; a preview
// has to keep its size.
const ATTEMPTS = {
  webp: [
    [1, 78, 1],
    [1, 55, 0.72],
    [1, 42, 0.64],
    [1, 30, 0.5],
    [0.67, 55, 0.35],
    [0.67, 20, 0],
    [0.4, 20, 0],
  ],
  jpeg: [
    [1, 88, 1],
    [1, 75, 0],
    [1, 55, 0],
    [1, 30, 0],
  ],
};

async function contentOf(job) {
  const { width, height, panelWidth = 0 } = PICTURES[job.kind];
  if (job.page) return pagePreview(job.page, { width, height });
  const map = await stillMap({ ...job, layers: BASE_LAYERS });
  const panel = job.words
    ? await previewPanel(job.words, { width: panelWidth, height })
    : "";
  return `<g transform="translate(${panelWidth})">${map.svg}</g>${panel}`;
}

async function svgOf(job) {
  const { width, height, scale } = PICTURES[job.kind];
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width * scale}" height="${height * scale}" viewBox="0 0 ${width} ${height}">${await contentOf(job)}</svg>`;
}

/** A picture's bytes, at the best quality that keeps within its weight. */
export default async function drawPicture(job) {
  const { format, maxBytes } = PICTURES[job.kind];
  const svg = Buffer.from(await svgOf(job));
  // The SVG is our own, and a city's streets can pass librsvg's size limit.
  const { data, info } = await sharp(svg, { unlimited: true })
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  let bytes;
  let heaviest = 0;
  for (const [share, quality, weight] of ATTEMPTS[format]) {
    if (heaviest * weight > maxBytes) continue;
    bytes = await sharp(data, { raw: info })
      .resize(Math.round(info.width * share))
      .toFormat(format, { ...FORMAT_OPTIONS[format], quality })
      .toBuffer();
    if (bytes.length <= maxBytes) break;
    heaviest ||= bytes.length;
  }
  return bytes;
}
