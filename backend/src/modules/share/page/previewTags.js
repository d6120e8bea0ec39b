import { PRODUCT_NAME, updateUrlOf } from "#rules";
import { markup } from "../../../utils/markup.js";
import { PICTURES } from "../pictures/kinds.js";
import { cancelText, kickoffText, marked, summaryText } from "../wording.js";

/** Day and time come first, because a chat cuts a long title short. */
export const headlineOf = (view, reader) =>
  marked(view, `${kickoffText(view, reader)} · ${view.title}`);

/** What a chat shows of a link. `image` is the address of a preview picture. */
export function previewTags({ title, description, url, image, imageText }) {
  const { width, height, scale, format } = PICTURES.preview;
  const tags = {
    type: "website",
    site_name: PRODUCT_NAME,
    title,
    description,
    url,
    image,
    "image:type": `image/${format}`,
    "image:width": width * scale,
    "image:height": height * scale,
    "image:alt": imageText,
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

/** For the ride's page, or for the one whose address has the `ending`. */
export const ridePreviewTags = ({ view, pictures }, ending = "") =>
  previewTags({
    title: headlineOf(view),
    description: view.canceledAt ? cancelText(view) : summaryText(view),
    // A chat keeps one preview for each og:url, whatever link was pasted.
    url:
      view.revision > 1
        ? updateUrlOf({ ...view, shareUrl: view.shareUrl + ending })
        : view.shareUrl + ending,
    image: `${view.shareUrl}/${pictures.preview.file}`,
    imageText: `Map of the route of ${view.title}`,
  });
