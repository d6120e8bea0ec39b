import { splitLinks } from "#rules";
import { markup } from "../../../utils/markup.js";

/** An organizer's words, with their web addresses and phone numbers as links. */
export default function linkedText(words) {
  return splitLinks(words).map(({ text, url }) =>
    url ? markup`<a href="${url}" rel="nofollow ugc">${text}</a>` : text,
  );
}
