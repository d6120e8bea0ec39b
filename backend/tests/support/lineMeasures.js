// Yardsticks for routes, written apart from the product's own so that they can judge it.

const METERS_PER_DEGREE = 111_195;

function flatten(line, origin = line[0]) {
  const scale = Math.cos((origin.lat * Math.PI) / 180);
  return line.map(({ lat, lng }) => [
    (lng - origin.lng) * scale * METERS_PER_DEGREE,
    (lat - origin.lat) * METERS_PER_DEGREE,
  ]);
}

function evenly(points, step) {
  const samples = [points[0]];
  let wait = step;
  points.slice(1).forEach(([x, y], i) => {
    const [x0, y0] = points[i];
    const length = Math.hypot(x - x0, y - y0);
    for (; wait <= length; wait += step)
      samples.push([
        x0 + ((x - x0) * wait) / length,
        y0 + ((y - y0) * wait) / length,
      ]);
    wait -= length;
  });
  return samples;
}

function radii(line, step) {
  const samples = evenly(flatten(line), step);
  const headings = samples
    .slice(1)
    .map(([x, y], i) => Math.atan2(y - samples[i][1], x - samples[i][0]));
  return headings
    .slice(1)
    .map((heading, i) => step / Math.acos(Math.cos(heading - headings[i])));
}

/** The share of 40 m steps that turn tighter than a 175 m radius. */
export function bendShareOf(line) {
  const all = radii(line, 40);
  return all.filter((radius) => radius < 175).length / all.length;
}

/** Seconds at up to 90 km/h, cornering at 0.25 g, braking and accelerating at 2 m/s². */
export function briskSecondsOf(line) {
  const speeds = [Infinity, ...radii(line, 20), Infinity].map((radius) =>
    Math.min(25, Math.sqrt(0.25 * 9.81 * radius)),
  );
  for (let pass = 0; pass < 2; pass++) {
    for (let i = 1; i < speeds.length; i++)
      speeds[i] = Math.min(speeds[i], Math.sqrt(speeds[i - 1] ** 2 + 80));
    speeds.reverse();
  }
  return speeds
    .slice(1)
    .reduce((sum, speed, i) => sum + 40 / (speed + speeds[i]), 0);
}

const cellOf = (x, y) => Math.floor(x / 30) * 100_003 + Math.floor(y / 30);

/** The share of `points` within 30 m of one of `others` whose index `counts(own, other)`. */
function shareNear(points, others, counts = () => true) {
  const cells = new Map();
  others.forEach((other, i) =>
    cells.set(cellOf(...other), [...(cells.get(cellOf(...other)) ?? []), i]),
  );
  const isNear = ([x, y], own) =>
    [-30, 0, 30].some((dx) =>
      [-30, 0, 30].some((dy) =>
        cells
          .get(cellOf(x + dx, y + dy))
          ?.some(
            (i) =>
              counts(own, i) &&
              Math.hypot(others[i][0] - x, others[i][1] - y) <= 30,
          ),
      ),
    );
  return points.filter(isNear).length / points.length;
}

/** The share of line `a` that lies within 30 m of line `b`. */
export const keptShareOf = (a, b) =>
  shareNear(...[a, b].map((line) => evenly(flatten(line, a[0]), 5)));

/** The lesser of the shares of each line that lie within 30 m of the other. */
export const overlapOf = (a, b) =>
  Math.min(keptShareOf(a, b), keptShareOf(b, a));

/** The share of a line, counting both times, that it passes again over 500 m before or after. */
export function riddenTwiceOf(line) {
  const points = evenly(flatten(line), 10);
  return shareNear(points, points, (own, other) => Math.abs(own - other) > 50);
}

export const trackFileOf = (line) =>
  `<gpx version="1.1" xmlns="http://www.topografix.com/GPX/1/1"><trk><trkseg>${line
    .map(({ lat, lng }) => `<trkpt lat="${lat}" lon="${lng}"/>`)
    .join("")}</trkseg></trk></gpx>`;

export const MANX_TOWNS = [
  "Douglas",
  "Ramsey",
  "Peel",
  "Castletown",
  "Port Erin",
  "Laxey",
  "Kirk Michael",
  "Onchan",
  "Port St Mary",
  "Ballaugh",
  "Andreas",
  "Foxdale",
];

export const RUTLAND_TOWNS = [
  "Oakham",
  "Uppingham",
  "Cottesmore",
  "Ketton",
  "Ryhall",
  "Empingham",
  "Whissendine",
  "Langham",
  "Greetham",
  "North Luffenham",
  "Great Casterton",
  "Edith Weston",
];
