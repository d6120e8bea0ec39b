import { PRODUCT_NAME, updateUrlOf } from "#rules";
import { markup } from "../../../utils/markup.js";
import { PICTURES } from "../pictures/kinds.js";
import { cancelText, kickoffText, marked, summaryText } from "../wording.js";

/** Day and time come first, because a chat cuts a long title short. */
export const headlineOf = (view) =>
  marked(view, `${kickoffText(view)} · ${view.title}`);

export function previewTags({ view, pictures }) {
  const { width, height, scale, format } = PICTURES.preview;
  const description = view.canceledAt ? cancelText(view) : summaryText(view);
  const tags = {
    type: "website",
    site_name: PRODUCT_NAME,
    title: headlineOf(view),
    description,
    // A chat keeps one preview for each og:url, whatever link was pasted.
    url: view.revision > 1 ? updateUrlOf(view) : view.shareUrl,
    image: `${view.shareUrl}/${pictures.preview.file}`,
    "image:type": `image/${format}`,
    "image:width": width * scale,
    "image:height": height * scale,
    "image:alt": `Map of the route of ${view.title}`,
  };
  return [
    Object.entries(tags).map(
      ([name, content]) =>
        markup`<meta property="og:${name}" content="${content}">\n`,
    ),
    markup`<meta name="twitter:card" content="summary_large_image">
      <meta name="description" content="${description}">`,
  ];
}
