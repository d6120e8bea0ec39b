import { LRUCache } from "lru-cache";
import { encode } from "uqr";
import { markup } from "../../../utils/markup.js";

/** A QR code as SVG, with one stroke for each run of dark modules. */
function qrCode(url) {
  const { data, size } = encode(url, { ecc: "M", border: 4 });
  const runs = data.flatMap((row, y) =>
    [...row.map(Number).join("").matchAll(/1+/g)].map(
      (run) => `M${run.index} ${y}h${run[0].length}`,
    ),
  );
  return markup`<svg class="qr" viewBox="0 -.5 ${size} ${size}" role="img" aria-label="QR code of the link"><path d="${runs.join("")}"/></svg>`;
}

// A code costs as much as the rest of its page, which is made anew for each RSVP.
const codes = new LRUCache({ max: 300, memoMethod: (url) => qrCode(url) });

/** The way back to a link from paper, or from a desk to a phone. */
export default function scanCard(url) {
  return markup`<p class="card scan">${codes.memo(url)}
    <span><b>For the latest, scan or open</b> <small>${url}</small></span></p>`;
}
