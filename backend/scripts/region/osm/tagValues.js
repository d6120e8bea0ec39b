// A tag may hold several values. Every reader parts them here.

/** Those of a tag of free text, such as a name, a road number or a phone number. */
export const valuesOf = (tag = "") =>
  tag
    .split(";")
    .map((value) => value.trim())
    .filter(Boolean);

/** Those of a tag of fixed words, which mappers also write as "Lift gate, lights" or "asphalt/gravel". */
export const keywordsOf = (tag = "") =>
  valuesOf(tag.toLowerCase().replace(/[,/]/g, ";")).map((value) =>
    value.replaceAll(" ", "_"),
  );

export const hasKeyword = (tag, pattern) =>
  Boolean(tag) && keywordsOf(tag).some((word) => pattern.test(word));
