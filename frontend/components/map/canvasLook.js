export const CREDIT_HEIGHT = 20;

const ROLES = {
  start: "Start",
  loop: "Start and finish",
  finish: "Destination",
  shaping: "Shaping point",
};

export const roleOf = ({ kind, label }) => ROLES[kind] ?? `Stop ${label}`;

/** "Stop 2: Peel", for screen readers. */
export function describeMarker(marker) {
  const { name, faulty } = marker;
  return `${roleOf(marker)}${name ? `: ${name}` : ""}${faulty ? ", can't be reached" : ""}`;
}
