import { LIMITS, clipText, tidyLine, visibleText } from "#rules";

/** Text from a map, a link or a file as a name that a plan accepts, or "". */
export function tidyName(text) {
  const name = clipText(tidyLine(text), LIMITS.placeName.max).trim();
  return visibleText(name) && name;
}

/** "Peel Road, Douglas", or "A18, near Laxey" for a `town` that it is not `within`. */
export const addressText = (street, town) =>
  clipText(
    [street, town && `${town.within ? "" : "near "}${town.name}`]
      .filter(Boolean)
      .join(", "),
    LIMITS.placeDetail.max,
  );
