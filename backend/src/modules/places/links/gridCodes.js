// Some short links hold their position, as letters whose bits halve the world
// east to west and north to south, turn about.

const OSM_DIGITS =
  "ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789_~";
const GEOHASH_DIGITS = "0123456789bcdefghjkmnpqrstuvwxyz";

/** A spot in a code's cell: its south-west corner for a `share` of 0, and its middle for 0.5. */
function pointOfCode(code, digits, share) {
  const bits = [...code].flatMap((letter) => [
    ...digits
      .indexOf(letter)
      .toString(2)
      .padStart(Math.log2(digits.length), "0"),
  ]);
  const [east, north] = [0, 1].map((turn) => {
    const own = bits.filter((_, i) => i % 2 === turn);
    return (parseInt(own.join(""), 2) + share) / 2 ** own.length;
  });
  return { lat: north * 180 - 90, lng: east * 360 - 180 };
}

export const pointOfOsmCode = (code) =>
  pointOfCode(code.replaceAll("@", "~"), OSM_DIGITS, 0);

export const pointOfGeohash = (code) => pointOfCode(code, GEOHASH_DIGITS, 0.5);
