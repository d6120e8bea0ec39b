import { RADIANS, resample, wrapLng } from "#rules";

export const STEP_METERS = 20;
const CORNERING = 0.2 * 9.81;
const ACCELERATION = 1.4;
const BEND_RADIUS = 175;
const BEND_STEP_METERS = 2 * STEP_METERS;

/** The angle turned at each sample, between the samples `reach` before and after it. */
function turnsOf(samples, reach) {
  const turns = new Float64Array(samples.length);
  for (let i = reach; i + reach < samples.length; i += reach) {
    const [a, b, c] = [samples[i - reach], samples[i], samples[i + reach]];
    const scale = Math.cos(b.lat * RADIANS);
    const [ax, ay] = [wrapLng(b.lng - a.lng) * scale, b.lat - a.lat];
    const [bx, by] = [wrapLng(c.lng - b.lng) * scale, c.lat - b.lat];
    turns[i] = Math.abs(Math.atan2(ax * by - ay * bx, ax * bx + ay * by));
  }
  return turns;
}

/**
 * Rides a line, one sample every `STEP_METERS`: no faster than the road allows
 * or its bends permit, braking and accelerating smoothly. `speedAt(meters)`
 * gives km/h and is asked in rising order. Returns, from the start to each
 * sample, the `seconds` ridden and the `bendMeters` spent in bends.
 */
export function rideProfile(line, along, speedAt) {
  const samples = resample(line, STEP_METERS, along);
  const count = samples.length;
  const turns = turnsOf(samples, 1);
  const speeds = new Float64Array(count + 1);
  const reachable = (speed) =>
    Math.sqrt(speed * speed + 2 * ACCELERATION * STEP_METERS);
  for (let i = 0; i < count; i++) {
    speeds[i] = Math.min(
      speedAt(i * STEP_METERS) / 3.6,
      Math.sqrt((CORNERING * STEP_METERS) / turns[i]),
      i > 0 ? reachable(speeds[i - 1]) : Infinity,
    );
  }
  speeds[count] = speeds[count - 1];
  for (let i = count - 2; i >= 0; i--) {
    speeds[i] = Math.min(speeds[i], reachable(speeds[i + 1]));
  }

  const wideTurns = turnsOf(samples, 2);
  const seconds = new Float32Array(count + 1);
  const bendMeters = new Float32Array(count + 1);
  for (let i = 0, ridden = 0, bent = 0; i < count; i++) {
    seconds[i + 1] = ridden += (2 * STEP_METERS) / (speeds[i] + speeds[i + 1]);
    if (wideTurns[i] > BEND_STEP_METERS / BEND_RADIUS) bent += BEND_STEP_METERS;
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
