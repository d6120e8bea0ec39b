const DECIMAL = "(-?\\d{1,3}\\.\\d+)";
// "54.15, -4.48", alone or inside a link to a map
const PLAIN_PAIR = new RegExp(
  `(?:^\\(?|[@=:/])${DECIMAL}°?(?:\\s*[,;/]\\s*|\\s+|%2C)${DECIMAL}°?(?:\\)?$|[,&?/;])`,
  "i",
);
const COMMA_PAIR = /^(-?\d{1,3},\d+)[,;]?\s+(-?\d{1,3},\d+)$/;
const WHOLE_PAIR = /^(-?\d{1,3}(?:\.\d+)?)\s*,\s*(-?\d{1,3}(?:\.\d+)?)$/;

// "54°09'00.0"N 4°28'48.0"W", "N 54° 9.0' W 4° 28.8'" or "54.15° N, 4.48° W"
const PART = "\\d+(?:\\.\\d+)?";
const ANGLE = `(${PART})°?(?:\\s*(${PART})['′’](?:\\s*(${PART})(?:["″”]|''))?)?`;
const SIDE_AFTER = new RegExp(
  `^${ANGLE}\\s*([NS])[,;\\s]*${ANGLE}\\s*([EW])$`,
  "i",
);
const SIDE_BEFORE = new RegExp(
  `^([NS])\\s*${ANGLE}[,;\\s]*([EW])\\s*${ANGLE}$`,
  "i",
);

const degreesOf = (side, degrees, minutes = 0, seconds = 0) =>
  (/[SW]/i.test(side) ? -1 : 1) * (+degrees + minutes / 60 + seconds / 3600);

function readPair(text) {
  const pair =
    PLAIN_PAIR.exec(text) ?? COMMA_PAIR.exec(text) ?? WHOLE_PAIR.exec(text);
  if (pair) return pair.slice(1).map((number) => +number.replace(",", "."));
  const before = SIDE_BEFORE.exec(text);
  if (before) {
    return [degreesOf(...before.slice(1, 5)), degreesOf(...before.slice(5))];
  }
  const after = SIDE_AFTER.exec(text);
  return (
    after && [
      degreesOf(after[4], ...after.slice(1, 4)),
      degreesOf(after[8], ...after.slice(5, 8)),
    ]
  );
}

/** `{lat, lng}` of pasted coordinates, or null for any other text. */
export function parseCoordinates(text) {
  const [lat, lng] = readPair(text.trim().replaceAll("−", "-")) ?? [];
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : null;
}

export const coordinatesText = ({ lat, lng }) =>
  `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
