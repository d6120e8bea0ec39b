const DECIMAL = "(-?\\d{1,3}\\.\\d+)";
// "54.15, -4.48", alone or inside a link to a map
const PLAIN_PAIR = new RegExp(
  `(?:^\\(?|[@=:/])${DECIMAL}°?(?:\\s*[,;/]\\s*|\\s+|%2C)${DECIMAL}°?(?:\\)?$|[,&?/;])`,
  "i",
);
const COMMA_PAIR = /^(-?\d{1,3},\d+)[,;]?\s+(-?\d{1,3},\d+)$/;
const WHOLE_PAIR = /^(-?\d{1,3}(?:\.\d+)?)\s*,\s*(-?\d{1,3}(?:\.\d+)?)$/;

// Degrees, minutes and seconds, each followed by its sign or only by a blank.
const NUMBER = "\\d{1,3}(?:[.,]\\d+)?";
const ANGLE = `(${NUMBER})(?:(?:[°º˚] ?| )(${NUMBER})(?:(?:['′’] ?| )(${NUMBER})(?:["″”]|'')?|['′’])?|[°º˚])?`;
// "N54 13.374 W4 41.742" or "N 54° 9.0' W 4° 28.8'"
const SIDE_BEFORE = new RegExp(
  `^([NS]) ?${ANGLE}[,;/ ]*([EW]) ?${ANGLE}$`,
  "i",
);
// "54°09'00.0"N 4°28'48.0"W" or "54.15° N, 4.48° W"
const SIDE_AFTER = new RegExp(`^${ANGLE} ?([NS])[,;/ ]*${ANGLE} ?([EW])$`, "i");
// "54 13.374, -4 41.742", as Google Maps takes it
const SIGNED = new RegExp(`^(?=.*[.°])(-?)${ANGLE}[,;] (-?)${ANGLE}$`);

const numberOf = (text) => Number(text.replace(",", "."));

/** NaN for what is no angle: 60 minutes or more, or a fraction before the last number. */
function degreesOf(side, ...texts) {
  const numbers = texts.filter(Boolean).map(numberOf);
  const [degrees, minutes = 0, seconds = 0] = numbers;
  const isAngle =
    minutes < 60 &&
    seconds <= 60 &&
    numbers.slice(0, -1).every(Number.isInteger);
  const sign = /[SW-]/i.test(side) ? -1 : 1;
  return isAngle ? sign * (degrees + minutes / 60 + seconds / 3600) : NaN;
}

function readPair(text) {
  const pair =
    PLAIN_PAIR.exec(text) ?? COMMA_PAIR.exec(text) ?? WHOLE_PAIR.exec(text);
  if (pair) return pair.slice(1).map(numberOf);
  const before = SIDE_BEFORE.exec(text) ?? SIGNED.exec(text);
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
  const plain = text.trim().replaceAll("−", "-").replace(/\s+/g, " ");
  const [lat, lng] = readPair(plain) ?? [];
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : null;
}

export const coordinatesText = ({ lat, lng }) =>
  `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
