import { splitWebLinks } from "#rules";
import { markup } from "../../../utils/markup.js";

/** An organizer's words, with their web addresses as links. */
export default function linkedText(words) {
  return splitWebLinks(words).map(({ text, url }) =>
    url ? markup`<a href="${url}" rel="nofollow ugc">${text}</a>` : text,
  );
}
