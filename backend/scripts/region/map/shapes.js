import { toMercator } from "#rules";

// Shapes here are lists of [x, y] on the Web Mercator unit square, y growing southward.

export function project(position) {
  const { x, y } = toMercator(position);
  return [x, y];
}

const keyOf = ([x, y]) => `${x} ${y}`;
export const isClosed = (line) => keyOf(line[0]) === keyOf(line.at(-1));

/** Positive for a ring that runs anticlockwise as seen on a map. */
export function areaOf(ring) {
  const [x0, y0] = ring[0];
  let twice = 0;
  for (let i = 1; i < ring.length; i++) {
    const [a, b] = [ring[i - 1], ring[i]];
    twice += (b[0] - x0) * (a[1] - y0) - (a[0] - x0) * (b[1] - y0);
  }
  return twice / 2;
}

export function boxOf(lines) {
  const box = [Infinity, Infinity, -Infinity, -Infinity];
  for (const line of lines) {
    for (const [x, y] of line) {
      if (x < box[0]) box[0] = x;
      if (y < box[1]) box[1] = y;
      if (x > box[2]) box[2] = x;
      if (y > box[3]) box[3] = y;
    }
  }
  return box;
}

export function ringHolds(ring, [x, y]) {
  let inside = false;
  for (let i = 1; i < ring.length; i++) {
    const [a, b] = [ring[i - 1], ring[i]];
    const crosses = a[1] > y !== b[1] > y;
    if (crosses && x < a[0] + ((y - a[1]) * (b[0] - a[0])) / (b[1] - a[1])) {
      inside = !inside;
    }
  }
  return inside;
}

/**
 * Joins lines that meet end to start. With `turnable`, a line may be reversed to
 * fit. Without `forks`, none are joined where three or more meet.
 */
export function joinLines(lines, { turnable = false, forks = true } = {}) {
  const touching = new Map();
  for (const line of lines) {
    for (const key of [keyOf(line[0]), keyOf(line.at(-1))]) {
      if (touching.has(key)) touching.get(key).push(line);
      else touching.set(key, [line]);
    }
  }
  const unused = new Set(lines);
  // Grows the chain at its last point, by lines that begin there (or end there, going back).
  function grow(chain, backward) {
    while (!isClosed(chain)) {
      const key = keyOf(chain.at(-1));
      if (!forks && touching.get(key).length > 2) break;
      const next = touching
        .get(key)
        .find(
          (line) =>
            unused.has(line) &&
            (turnable || keyOf(line.at(backward ? -1 : 0)) === key),
        );
      if (!next) break;
      unused.delete(next);
      const forward = keyOf(next[0]) === key;
      for (let i = 1; i < next.length; i++)
        chain.push(next.at(forward ? i : -1 - i));
    }
    return chain;
  }
  const chains = [];
  for (const line of unused) {
    unused.delete(line);
    chains.push(grow(grow([...line], false).reverse(), true).reverse());
  }
  return chains;
}
