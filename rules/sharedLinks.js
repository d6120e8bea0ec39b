// A ride's or a page's path, with the name of a file under it, and then whatever
// punctuation a sentence or a chat's formatting stuck to it, plain or escaped.
const PUNCTUATED =
  /^(\/?(?:r|p|public\/rides|rides\/by-slug)\/[0-9a-z]{10}(?:\/[a-z]+(?:\.[a-z]+)?)?)(?:%[0-9a-f]{2}|[^0-9a-z?])+(?=\?|$)/i;

/** "/r/SLUG" for "/r/SLUG)." and the like. Any other path comes back as it is. */
export const tidyLinkPath = (path) => path.replace(PUNCTUATED, "$1");

export const PAGE_REVEALS =
  "Whoever has your page's address sees the rides listed on it. Its title shows on all your rides as the host, but its address never does.";
