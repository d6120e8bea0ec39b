import { METERS_PER_DEGREE, RADIANS, wrapLng } from "#rules";

const STEP_METERS = 20;
const BEND_RADIUS = 175;
const GRAVITY = 9.81;

// A road's own speed is at most 95% of its limit, so brisk stays under that.
// Corners are in g, and braking and acceleration in m/s².
const RIDING = {
  relaxed: { openRoad: 0.86, slowRoad: 0.95, corners: 0.16, acceleration: 1 },
  steady: { openRoad: 1, slowRoad: 1, corners: 0.2, acceleration: 1.4 },
  brisk: { openRoad: 1.05, slowRoad: 1, corners: 0.25, acceleration: 2 },
};
/** A road no faster than this is a town street or a lane. */
const SLOW_ROAD_SPEED = 50;

/** Metres east and north of the start at each sample, as flat lists: a long ride has many. */
function samplesOf(line, along) {
  const count = Math.floor(along.at(-1) / STEP_METERS) + 1;
  const [xs, ys] = [new Float64Array(count), new Float64Array(count)];
  for (let i = 1, next = 1, x = 0, y = 0; i < line.length; i++) {
    const a = line[i - 1];
    const dx =
      wrapLng(line[i].lng - a.lng) *
      Math.cos(a.lat * RADIANS) *
      METERS_PER_DEGREE;
    const dy = (line[i].lat - a.lat) * METERS_PER_DEGREE;
    for (; next < count && next * STEP_METERS <= along[i]; next++) {
      const share =
        (next * STEP_METERS - along[i - 1]) / (along[i] - along[i - 1]);
      xs[next] = x + dx * share;
      ys[next] = y + dy * share;
    }
    x += dx;
    y += dy;
  }
  return { count, xs, ys };
}

/** The radius of the bend through a sample and those `reach` before and after it. */
function radiusAt({ count, xs, ys }, i, reach) {
  if (i < reach || i + reach >= count) return Infinity;
  const x = xs[i - reach] - 2 * xs[i] + xs[i + reach];
  const y = ys[i - reach] - 2 * ys[i] + ys[i + reach];
  return (reach * STEP_METERS) ** 2 / Math.sqrt(x * x + y * y);
}

/**
 * Rides a line, one sample every `STEP_METERS`: no faster than the road allows
 * or its bends permit, braking and accelerating smoothly. `speedAt(meters)`
 * gives km/h, and `paceAt(meters)` the pace. Both are asked in rising order.
 * Returns, from the start to each sample, the
 * `seconds` ridden and the `bendMeters` spent in bends.
 */
export function rideProfile(line, along, speedAt, paceAt = () => "steady") {
  const samples = samplesOf(line, along);
  const { count } = samples;
  const speeds = new Float64Array(count + 1);
  const accelerations = new Float64Array(count);
  const reachable = (speed, i) =>
    Math.sqrt(speed * speed + 2 * accelerations[i] * STEP_METERS);
  for (let i = 0; i < count; i++) {
    const speed = speedAt(i * STEP_METERS);
    const riding = RIDING[paceAt(i * STEP_METERS)];
    const share = speed > SLOW_ROAD_SPEED ? riding.openRoad : riding.slowRoad;
    accelerations[i] = riding.acceleration;
    speeds[i] = Math.min(
      (share * speed) / 3.6,
      Math.sqrt(riding.corners * GRAVITY * radiusAt(samples, i, 1)),
      i > 0 ? reachable(speeds[i - 1], i) : Infinity,
    );
  }
  speeds[count] = speeds[count - 1];
  for (let i = count - 2; i >= 0; i--) {
    speeds[i] = Math.min(speeds[i], reachable(speeds[i + 1], i));
  }

  const seconds = new Float32Array(count + 1);
  const bendMeters = new Float32Array(count + 1);
  for (let i = 0, ridden = 0, bent = 0; i < count; i++) {
    seconds[i + 1] = ridden += (2 * STEP_METERS) / (speeds[i] + speeds[i + 1]);
    if (i % 2 === 0 && radiusAt(samples, i, 2) < BEND_RADIUS)
      bent += 2 * STEP_METERS;
    bendMeters[i + 1] = bent;
  }
  return { seconds, bendMeters };
}

/** A profile's running total at any distance. */
export function totalAt(totals, meters) {
  const step = Math.min(Math.floor(meters / STEP_METERS), totals.length - 2);
  const share = meters / STEP_METERS - step;
  return totals[step] + (totals[step + 1] - totals[step]) * share;
}

/** One road's km/h with its bends allowed for, and the share of it that bends. */
export function paceOf(line, along, speed) {
  const meters = along.at(-1);
  if (meters < 2 * STEP_METERS) return { pace: speed, bendShare: 0 };
  const { seconds, bendMeters } = rideProfile(line, along, () => speed);
  return {
    pace: (3.6 * meters) / totalAt(seconds, meters),
    bendShare: totalAt(bendMeters, meters) / meters,
  };
}
