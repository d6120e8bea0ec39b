import plusCodes from "pluscodes";

const DIGIT = "[23456789CFGHJMPQRVWX]";
const CODE = new RegExp(
  `(?<![^\\s,])((?:${DIGIT}{2}){2,4}\\+${DIGIT}{2})(${DIGIT}{0,5})(?![^\\s,])`,
  "i",
);
const FULL_LENGTH = 11;

/**
 * The position of a Plus Code in some text: undefined with no code, and null
 * when it can't be placed. A short one is read as near `locate(the other words)`.
 */
export default function readPlusCode(text, locate) {
  const [whole, coarse, fine] = CODE.exec(text) ?? [];
  if (!whole) return undefined;
  let code = coarse.toUpperCase();
  if (code.length < FULL_LENGTH) {
    const near = locate(text.replace(whole, "").replace(/^[\s,]+/, ""));
    // The library expands only a code with two digits after its sign.
    code =
      near &&
      plusCodes.expand(code, { latitude: near.lat, longitude: near.lng });
  }
  const found = code && plusCodes.decode(code + fine.toUpperCase());
  return found &&
    Math.abs(found.latitude) <= 90 &&
    Math.abs(found.longitude) <= 180
    ? { lat: found.latitude, lng: found.longitude }
    : null;
}
