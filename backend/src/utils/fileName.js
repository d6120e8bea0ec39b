import anyAscii from "any-ascii";

const MAX_LENGTH = 40;

/** "sunday-loop": safe in a header and on any sat nav's disk. */
export const fileStemOf = (title) =>
  anyAscii(title.replace(/[\p{So}\p{Sk}'’]/gu, ""))
    .toLowerCase()
    .replace(/[^a-z0-9]+/g, "-")
    .slice(0, MAX_LENGTH)
    .replace(/^-|-$/g, "") || "ride";
