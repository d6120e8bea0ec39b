import { tidyLinkPath } from "#rules";

/** A link pasted at the end of a sentence is answered as if it had no full stop. */
export default function forgiveLinks(req, _res, next) {
  req.url = tidyLinkPath(req.url);
  next();
}
