// Courses and outlines, as lists of kilometres east and north.

const FULL_SWEEP_KM = 14;

export const range = (count) => Array.from({ length: count }, (_, i) => i);
export const shifted = ([x, y], dx, dy) => [x + dx, y + dy];

/** A road's course: wide sweeps, with tighter bends the more `winding` it is. */
export function courseOf(from, to, winding) {
  const [dx, dy] = [to[0] - from[0], to[1] - from[1]];
  const km = Math.hypot(dx, dy);
  const steps = Math.round(km * (4 + 46 * winding));
  const sweep = (0.3 + winding) * Math.min(1, km / FULL_SWEEP_KM) ** 2;
  return range(steps + 1).map((step) => {
    const share = step / steps;
    const at = share * km;
    const aside =
      Math.sin(Math.PI * share) ** 0.7 *
      (sweep * Math.sin(at / 3.7 + km) +
        winding * 0.3 * Math.sin(at * 1.3) +
        winding * 0.09 * Math.sin(at * 11 + 2 * Math.sin(at)));
    return shifted(
      from,
      dx * share - (dy / km) * aside,
      dy * share + (dx / km) * aside,
    );
  });
}

export const outlineOf = ({ at, radii }) =>
  range(61).map((step) => {
    const angle = ((step % 60) * Math.PI) / 30;
    const reach =
      1 + 0.07 * Math.sin(3 * angle + at[0]) + 0.04 * Math.sin(7 * angle);
    return shifted(
      at,
      radii[0] * reach * Math.cos(angle),
      radii[1] * reach * Math.sin(angle),
    );
  });
