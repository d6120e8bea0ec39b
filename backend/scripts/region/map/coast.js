import { areaOf, boxOf, isClosed, joinLines, ringHolds } from "./shapes.js";

// A coastline has the land on its left. An extract cuts it, so each loose end
// is joined to a loose start across a gap, or led round the edge of a frame.

const MARGIN = 0.15;
/** As a share of the frame's side. */
const TANGLE_REACH = 0.05;
const MOST_WITNESSES = 100;

const distance = (a, b) => Math.hypot(a[0] - b[0], a[1] - b[1]);

/** The frame's nearest spot to a point, and how far round it lies: 0 to 4, anticlockwise. */
function exitOf([x, y], [left, top, right, bottom]) {
  const [across, down] = [
    (x - left) / (right - left),
    (y - top) / (bottom - top),
  ];
  return [
    { spot: [left, y], round: down },
    { spot: [x, bottom], round: 1 + across },
    { spot: [right, y], round: 3 - down },
    { spot: [x, top], round: 4 - across },
  ].sort((a, b) => distance(a.spot, [x, y]) - distance(b.spot, [x, y]))[0];
}

/**
 * Round the frame, ends and starts alternate. Two neighbours that were cut at
 * different depths can land in the wrong order, and are then swapped back.
 */
function untangle(exits, entries) {
  const all = [...exits, ...entries].sort((a, b) => a.round - b.round);
  const at = (i) => all.at(i % all.length);
  const isExit = (i) => exits.includes(at(i));
  all.forEach((one, i) => {
    const isTangled =
      isExit(i - 1) === isExit(i) &&
      isExit(i) !== isExit(i + 1) &&
      isExit(i + 1) === isExit(i + 2);
    const other = at(i + 1);
    if (!isTangled || (other.round - one.round + 4) % 4 > TANGLE_REACH) return;
    [one.round, other.round] = [other.round, one.round];
    [all[i], all[(i + 1) % all.length]] = [other, one];
  });
}

function closeChains(chains, box) {
  const margin = MARGIN * Math.max(box[2] - box[0], box[3] - box[1]);
  const frame = box.map((side, i) => side + (i < 2 ? -margin : margin));
  const [left, top, right, bottom] = frame;
  const corners = [
    [left, top],
    [left, bottom],
    [right, bottom],
    [right, top],
  ];

  // chain → the chain that follows it, and the points that lead there
  const links = new Map();
  const freeStarts = new Set(chains);
  const link = (from, to, between) => {
    links.set(from, { to, between });
    freeStarts.delete(to);
  };
  const toEdge = (point) => distance(point, exitOf(point, box).spot);
  const gaps = chains.flatMap((from) => {
    const reach = toEdge(from.at(-1));
    return chains
      .map((to) => ({ from, to, gap: distance(from.at(-1), to[0]) }))
      .filter(({ gap }) => gap < Math.max(reach, margin / 20));
  });
  for (const { from, to } of gaps.sort((a, b) => a.gap - b.gap)) {
    if (!links.has(from) && freeStarts.has(to)) link(from, to, []);
  }
  const exits = chains
    .filter((chain) => !links.has(chain))
    .map((chain) => ({ chain, ...exitOf(chain.at(-1), frame) }));
  const entries = [...freeStarts].map((chain) => ({
    chain,
    ...exitOf(chain[0], frame),
  }));
  untangle(exits, entries);
  for (const exit of exits) {
    const [{ chain: to, spot, turn }] = entries
      .filter(({ chain }) => freeStarts.has(chain))
      .map((entry) => ({ ...entry, turn: (entry.round - exit.round + 4) % 4 }))
      .sort((a, b) => a.turn - b.turn);
    const between = [exit.spot];
    for (
      let corner = Math.floor(exit.round) + 1;
      corner <= exit.round + turn;
      corner++
    ) {
      between.push(corners[corner % 4]);
    }
    link(exit.chain, to, [...between, spot]);
  }

  const rings = [];
  for (const first of links.keys()) {
    const parts = [];
    for (let chain = first; links.has(chain);) {
      const { to, between } = links.get(chain);
      links.delete(chain);
      parts.push(chain, between);
      chain = to;
    }
    rings.push([...parts.flat(), first[0]]);
  }
  return rings;
}

/**
 * The land as rings, or null when the extract has no usable coast. `witnesses`
 * are points known to be dry: a coast that would drown many of them is broken,
 * and no sea is better than a wrong one.
 */
export default function landOf(coastlines, witnesses) {
  if (coastlines.length === 0) return null;
  const chains = joinLines(coastlines);
  const loose = chains.filter((chain) => !isClosed(chain));
  const land = [
    ...chains.filter(isClosed),
    ...closeChains(loose, boxOf([...loose, witnesses])),
  ].filter((ring) => areaOf(ring) > 0);

  const step = Math.ceil(witnesses.length / MOST_WITNESSES);
  const asked = witnesses.filter((_, i) => i % step === 0);
  const dry = asked.filter((point) =>
    land.some((ring) => ringHolds(ring, point)),
  );
  return dry.length >= 0.7 * asked.length ? land : null;
}
