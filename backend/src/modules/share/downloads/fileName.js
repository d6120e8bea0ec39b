import anyAscii from "any-ascii";
import { toLocalText } from "#rules";

const MAX_TITLE = 40;

/** "2027-03-28-sunday-loop": safe in a header and on any sat nav's disk. */
export default function fileStemOf({ title, kickoffAt, zone }) {
  const words = anyAscii(title.replace(/[\p{So}\p{Sk}'’]/gu, ""))
    .toLowerCase()
    .replace(/[^a-z0-9]+/g, "-")
    .slice(0, MAX_TITLE)
    .replace(/^-|-$/g, "");
  return `${toLocalText(kickoffAt, zone).slice(0, 10)}-${words || "ride"}`;
}
