// Anyone can edit the map, and these values become links that a rider taps. So
// only what is plainly a phone number, or a public web address, is kept.
import { valuesOf } from "../osm/tagValues.js";

const PHONE_KEYS = ["phone", "contact:phone", "mobile", "contact:mobile"];
const WEBSITE_KEYS = ["website", "contact:website", "url"];

const PHONE = /^\(?\+?[\d ()./-]{5,30}$/;
/** More digits than any one number has are two numbers run together. */
const PHONE_DIGITS = { min: 5, max: 15 };
const PUBLIC_HOST = /\.(?!(local|localhost|internal)$)([a-z]{2,}|xn--[\w-]+)$/;
const HAS_SCHEME = /^[a-z][a-z\d+-]*:/i;

function phoneOf(text) {
  const phone = text
    .split(/,| or | \/ (?=[+0])/)[0]
    .replace(/\p{Pd}/gu, "-")
    // The 0 of "+44 (0)1624" is left out when the country's code is dialled.
    .replace(/^(\+\d+)\s*\(0\)/, "$1 ")
    .replace(/\s+/g, " ")
    .trim();
  const digits = phone.replace(/\D/g, "").length;
  const isOne = digits >= PHONE_DIGITS.min && digits <= PHONE_DIGITS.max;
  return isOne && PHONE.test(phone) ? phone : null;
}

function websiteOf(text) {
  const whole = HAS_SCHEME.test(text) ? text : `https://${text}`;
  if (/\s/.test(whole) || !URL.canParse(whole)) return null;
  const { protocol, username, password, hostname, href } = new URL(whole);
  const isSafe =
    /^https?:$/.test(protocol) &&
    !username &&
    !password &&
    PUBLIC_HOST.test(hostname);
  return isSafe ? href : null;
}

const firstOf = (tags, keys, read) =>
  keys
    .flatMap((key) => valuesOf(tags[key]))
    .map(read)
    .find(Boolean) ?? null;

/** A place's `{phone, website}`, each null where the map has no sound one. */
export const contactOf = (tags) => ({
  phone: firstOf(tags, PHONE_KEYS, phoneOf),
  website: firstOf(tags, WEBSITE_KEYS, websiteOf),
});
