import { platformOf } from "#rules";

export const MAPS_PLATFORM = platformOf(navigator.userAgent);

/** A real anchor, which can be copied. A new tab keeps the app where it was, but a call would leave it empty. */
export const linkTo = (url) => ({
  role: "link",
  href: url,
  ...(!url.startsWith("tel:") && {
    hrefAttrs: { target: "_blank", rel: "noopener noreferrer" },
  }),
});
