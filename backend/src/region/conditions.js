// The conditions of OpenStreetMap's conditional restrictions, as they bear on
// a group of motorcycles that is passing through.

/** Tonnes, metres and counts, for a laden motorcycle. */
const MOTORCYCLE = {
  weight: 0.5,
  weightrating: 0.6,
  axleload: 0.35,
  length: 2.5,
  width: 1,
  height: 1.6,
  wheels: 2,
  axles: 2,
};
const UNITS = {
  "": 1,
  t: 1,
  st: 0.907,
  kg: 0.001,
  lbs: 0.00045,
  m: 1,
  ft: 0.3,
};

const MEASURE =
  /^(?:max)?([a-z]+)\s*([<>]=?|=)\s*(\d+(?:[.,]\d+)?)\s*([a-z]*)$/;
const OTHER_TRAFFIC =
  /^(destination|delivery|customers?|agricultural|forestry|residents?|private|permits?|permit_holder|disabled|doctor|emergency|hazmat(:\w+)?|trailer|caravan|hgv|goods|bus|psv|taxi)$/;

/** True or false for a condition about the vehicle or its errand. Undefined for any other. */
function holdsForUs(condition) {
  if (condition.split(/\s*[,;]\s*/).every((word) => OTHER_TRAFFIC.test(word)))
    return false;
  const [, property, sign, figure, unit] = MEASURE.exec(condition) ?? [];
  if (!Object.hasOwn(MOTORCYCLE, property) || !Object.hasOwn(UNITS, unit))
    return undefined;
  const over =
    MOTORCYCLE[property] - Number(figure.replace(",", ".")) * UNITS[unit];
  return sign.includes(over === 0 ? "=" : over > 0 ? ">" : "<");
}

/** Text without the brackets that enclose all of it. */
export function unbracketed(text) {
  const [, inner] = /^\(((?:[^()]|\([^()]*\))*)\)$/.exec(text.trim()) ?? [];
  return (inner ?? text).trim();
}

/**
 * The parts of a condition that depend on the day, all of which must hold. Null
 * when it is about other traffic, and so never holds.
 */
export function datedPartsOf(condition) {
  const parts = condition.split(/\s+AND\s+/i).map(unbracketed);
  return parts.some((part) => holdsForUs(part) === false)
    ? null
    : parts.filter((part) => !holdsForUs(part));
}
